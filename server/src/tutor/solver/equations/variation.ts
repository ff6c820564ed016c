import { VARIATION_TEXT } from '../../locales/equations/variation';
import { createEquation, createProduct, createRational, createVariable } from '../../math/builders';
import type { Expression, Relation } from '../../math/expression';
import { isInteger } from '../../math/rational';
import { getVariables } from '../../math/tree';
import { requireValue } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { countOccurrences } from '../core/inspect-line';
import { joinAnswers } from '../core/join-answers';
import type { MethodResult, Problem } from '../core/method';
import { applyRules } from '../core/rewrite';
import { isSolvedFor } from '../core/statements';
import { createTerm, splitTerm } from '../core/term';
import { getRelation } from '../linear/inverse-operations';
import { writeFraction } from '../polynomials/monomial-fractions';
import { writePower } from '../polynomials/polynomial-tree';
import { RADICAL_RULES } from '../radicals/rules';
import { appendAnswer } from './append-answer';
import {
  createSubstitutionStep,
  separateAssignments,
  substituteAssignments,
  type Assignments,
} from './assignments';
import { findCandidateRoots } from './find-roots';
import type { ProseToken } from './prose/prose-request';
import { createTokenReader } from './prose/read-tokens';
import { solveEquation } from './solve-equation';

const VARIATION_WORD = /var(?:ies|y|ía)|proportional|proporcional|[正反]比|ानुपाती/i;

const VARIATION_WORDS = {
  filler: `then, relate[s], relating, describing, relationship, between, implied, variation, unknown value, given variables, the product of, translate, mathematical,
    direct, inverse, joint, relaciona, 那么, 成`,
  direct: `var(ies|y) (directly|jointly), directly varies, [directly |jointly ]proportional, directly, varía directamente, [directamente ]proporcional,
    成正比, 成正比例, [के ]समानुपाती, [के ]अनुक्रमानुपाती`,
  inverse: `var(ies|y) (inversely|indirectly), inversely[ proportional], varía inversamente, inversamente proporcional, 成反比, 成反比例, [के ]व्युत्क्रमानुपाती`,
  square: 'square of, cuadrado de',
  cube: 'cube of, cubo de',
  find: 'find, determine, calculate, what is, what will, halla, calcula, encuentra, 求',
  constant:
    'constant[ of (variation|proportionality)], (variation|proportionality) constant, constante[ de proporcionalidad], 比例系数, स्थिरांक',
  equation: 'equation[s], formula, model, ecuación, 关系式, 解析式, समीकरण',
};
type Keyword = Exclude<keyof typeof VARIATION_WORDS, 'filler'>;

const readRequest = createTokenReader<Keyword>(VARIATION_WORDS);

interface Variation {
  output: string;
  /** The factors that the output is directly and inversely proportional to. */
  direct: Expression[];
  inverse: Expression[];
}

function readFactor(token: ProseToken<Keyword> | undefined): Expression | null {
  if (token?.kind === 'variable') return createVariable(token.name);
  return token?.kind === 'expression' && getVariables(token.expression).length > 0
    ? token.expression
    : null;
}

/** Reads the clause that names the variation, and returns it with all other tokens. */
function readVariation(
  tokens: readonly ProseToken<Keyword>[],
  sourceText: string,
): { variation: Variation; rest: ProseToken<Keyword>[] } | null {
  const verbIndex = tokens.findIndex((token) => isKeyword(token, 'direct', 'inverse'));
  // Chinese and Hindi name the kind of variation after the factor.
  const outputIndex = verbIndex - (/[正反]比|ानुपाती/.test(sourceText) ? 2 : 1);
  const output = tokens[outputIndex];
  if (output?.kind !== 'variable' || isKeyword(tokens[outputIndex - 1], 'square', 'cube'))
    return null;
  const rest = [
    ...tokens.slice(outputIndex + 1, verbIndex + 1).toReversed(),
    ...tokens.slice(verbIndex + 1),
  ];
  const variation: Variation = { output: output.name, direct: [], inverse: [] };
  let [factors, exponent] = [variation.direct, 1];
  for (let token = rest[0]; token; token = rest[0]) {
    const factor = readFactor(token);
    if (factor) factors.push(writePower(factor, exponent));
    else if (isKeyword(token, 'direct', 'inverse'))
      factors = isKeyword(token, 'direct') ? variation.direct : variation.inverse;
    else if (!isKeyword(token, 'square', 'cube')) break;
    exponent = 1 + Number(isKeyword(token, 'square')) + 2 * Number(isKeyword(token, 'cube'));
    rest.shift();
  }
  return { variation, rest: [...tokens.slice(0, outputIndex), ...rest] };
}

function isKeyword(token: ProseToken<Keyword> | undefined, ...tags: Keyword[]): boolean {
  return token?.kind === 'keyword' && tags.includes(token.tag);
}

function writeVariation({ output, direct, inverse }: Variation, constant: Expression): Relation {
  const { coefficient, factors } = splitTerm(constant);
  const hasDivisor = inverse.length > 0 && !isInteger(coefficient);
  const numerator = createTerm({
    coefficient: hasDivisor ? coefficient.mul(coefficient.d) : coefficient,
    factors: [...factors, ...direct],
  });
  const denominator = createProduct([
    ...(hasDivisor ? [createRational(coefficient.d)] : []),
    ...inverse,
  ]);
  return createEquation(createVariable(output), writeFraction(numerator, denominator));
}

/** Splits the given values into the known case and the case of the question, which follows "find" and its unknown. */
function readCases(
  tokens: ProseToken<Keyword>[],
  variables: string[],
): { known: Assignments; asked: Assignments } | null {
  const [known, asked] = [new Map<string, Expression>(), new Map<string, Expression>()];
  let isQuestion = false;
  for (const [index, token] of tokens.entries()) {
    if (token.kind === 'variable') isQuestion ||= isKeyword(tokens[index - 1], 'find');
    else if (token.kind !== 'keyword') {
      const [assignment] =
        token.kind === 'statement' ? separateAssignments([token.statement]).assignments : [];
      if (!assignment || !variables.includes(assignment[0])) return null;
      const isAsked =
        known.size === variables.length || (isQuestion && asked.size < variables.length - 1);
      const values = isAsked ? asked : known;
      if (values.has(assignment[0])) return null;
      values.set(...assignment);
    }
  }
  const isComplete =
    [0, variables.length].includes(known.size) && [0, known.size - 1].includes(asked.size);
  return isComplete ? { known, asked } : null;
}

/** Writes the equation of a direct, inverse or joint variation, finds its constant and uses it. */
export function solveVariation(problem: Problem): MethodResult | null {
  const request = VARIATION_WORD.test(problem.sourceText) ? readRequest(problem) : null;
  const { variation, rest = [] } =
    (request && readVariation(request.tokens, problem.sourceText)) ?? {};
  if (!request || !variation || variation.direct.length + variation.inverse.length === 0)
    return null;
  const general = writeVariation(variation, createVariable('k'));
  const variables = getVariables(general).filter((name) => name !== 'k');
  const cases = readCases(rest, variables);
  if (
    !cases ||
    countOccurrences(general, 'k') > 1 ||
    rest.some((token) => isKeyword(token, 'direct', 'inverse', 'square', 'cube'))
  )
    return null;
  const derivation = new Derivation(problem.learner);
  const result: MethodResult = { derivation, topicIds: ['proportions'] };
  derivation.addStep({ line: general, relation: 'start', text: VARIATION_TEXT.writeVariation });
  if (cases.known.size === 0) return request.hasKeyword('equation') ? result : null;

  derivation.addStep(createSubstitutionStep(general, cases.known));
  applyRules(derivation, RADICAL_RULES);
  const constant = requireValue(findCandidateRoots(derivation, 'k')[0], 'a constant of variation');
  const equation = writeVariation(variation, constant);
  derivation.addStep({
    line: equation,
    relation: 'start',
    claim: substituteAssignments(equation, cases.known),
    text: VARIATION_TEXT.fillConstant,
    parameters: { constant },
  });
  const lines = [
    ...(request.hasKeyword('constant') ? [createEquation(createVariable('k'), constant)] : []),
    ...(request.hasKeyword('equation') ? [equation] : []),
  ];
  const answers = lines.map((line) => createLineAnswer(line, problem.learner.language));
  if (cases.asked.size === 0)
    return request.hasKeyword('constant') ? { ...result, answer: joinAnswers(answers) } : result;

  derivation.addStep(createSubstitutionStep(equation, cases.asked));
  applyRules(derivation, RADICAL_RULES);
  const line = getRelation(derivation);
  const isSolved =
    isSolvedFor(line, variation.output) ||
    solveEquation(line, problem, { numberSet: 'real' }, derivation) !== null;
  if (!isSolved) return null;
  return answers.length > 0 ? appendAnswer(result, joinAnswers(answers), problem) : result;
}
