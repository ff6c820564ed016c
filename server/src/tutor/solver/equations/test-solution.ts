import { ROOT_TEXT } from '../../locales/equations/roots';
import { SUBSTITUTION_TEXT } from '../../locales/equations/substitution';
import { createEquation, createRational, createVariable } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type {
  Expression,
  Line,
  Relation,
  RelationOperator,
  Statement,
} from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { containsNode, containsVariable, getVariables } from '../../math/tree';
import type { TopicId } from '../../topics/topic-catalog';
import { evaluateClosedStatement } from '../../verifier/evaluate-statement';
import { getParts, getRelations, hasOnlyEquations } from '../../verifier/line-features';
import { createYesNoAnswer } from '../core/answers';
import { assertSupported } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { joinAnswers, labelAnswer } from '../core/join-answers';
import { joinPatterns } from '../core/join-patterns';
import type { MethodResult, Problem } from '../core/method';
import { applyRules } from '../core/rewrite';
import { createJunction, isSolvedFor } from '../core/statements';
import { getRelation } from '../linear/inverse-operations';
import { RADICAL_RULES } from '../radicals/rules';
import {
  createSubstitutionStep,
  formatAssignments,
  separateAssignments,
  substituteAssignments,
  type Assignments,
} from './assignments';
import { ProseRequest } from './prose/prose-request';
import {
  getRequestedStatement,
  readFunctionBody,
  readSolvingRequest,
  SOLVE_WORD,
  type SolvingRequest,
} from './prose/solving-request';

const NEGATED_OPERATORS: Record<RelationOperator, RelationOperator> = {
  '=': '≠',
  '≈': '≠',
  '≠': '=',
  '<': '≥',
  '≤': '>',
  '>': '≤',
  '≥': '<',
};

const TEST_WORD =
  /solution|\broots?\b|\bzero|\ba 0 of|satisf|\btrue\b|on the (?:graph|line|curve|parabola|circle)|soluci|解|हल/i;

const ZERO_TEST = /\b(?:a|are(?: the)?) (?:zero(?:e?s)?|0|roots?) of\b/i;

const VALUE_REQUEST =
  /\b(?:find|determine|give|state|what (?:is|are)) (?:all |the |its |another )+(?!following|given|ordered|point)/;
const STATEMENT_CHOICE = /\bwhich (?:of the(?:se| following)? )?(?:equation|inequalit)/;
/** In "3 is a root. Find the other" the value is given, and in "Which equation" the statements are choices. */
const OTHER_REQUEST = joinPatterns(VALUE_REQUEST, STATEMENT_CHOICE);

interface SolutionTest {
  statement: Statement;
  candidates: Assignments[];
}

/** The pairs of w = z − 2 are (z, w), as those of y = x − 2 are (x, y). */
function listInputsFirst(statement: Statement, variables: string[]): string[] {
  const isOutput = (name: string): boolean =>
    statement.kind === 'relation' && isSolvedFor(statement, name);
  return variables.toSorted((first, second) => Number(isOutput(first)) - Number(isOutput(second)));
}

/** Bare numbers go to the variables in alphabetical order. A pair is (x, y) even when one of them is absent. */
function assignCoordinates(coordinates: Expression[], statement: Statement): Assignments | null {
  const variables = getVariables(statement);
  const axes = ['x', 'y', 'z'].slice(0, coordinates.length);
  const names = variables.every((name) => axes.includes(name))
    ? axes
    : listInputsFirst(statement, variables);
  if (names.length !== coordinates.length || coordinates.some((value) => containsVariable(value)))
    return null;
  return new Map(coordinates.map((value, index) => [names[index] ?? '', value]));
}

/** Reads the polynomial in "Is 3 a zero of x² - 9?" as an equation with 0. */
function equateFunctionsToZero(request: SolvingRequest): SolvingRequest {
  return new ProseRequest(
    request.tokens.map((token) => {
      const body =
        token.kind === 'keyword' || token.kind === 'statement' ? null : readFunctionBody(token);
      return body && containsVariable(body)
        ? { kind: 'statement', statement: createEquation(body, createRational(0)) }
        : token;
    }),
  );
}

function readSolutionTest(request: SolvingRequest): SolutionTest | null {
  const lists = request.tokens.flatMap((token) => {
    if (token.kind === 'tuple') return [token.coordinates];
    return token.kind === 'expression' ? [[token.expression]] : [];
  });
  if (lists.length > 0) {
    const [definition, ...others] = request.getOperands('function');
    const graph =
      definition && others.length === 0 && request.hasKeyword('onGraph')
        ? createEquation(createVariable('y'), definition.body)
        : null;
    const statement = getRequestedStatement(request) ?? graph;
    const candidates = statement ? lists.map((list) => assignCoordinates(list, statement)) : [];
    return statement && candidates.every((candidate) => candidate !== null)
      ? { statement, candidates }
      : null;
  }
  const { conditions, assignments } = separateAssignments(request.statements);
  const isUnion = conditions.length > 1 && request.hasKeyword('or');
  const statement = isUnion
    ? getRequestedStatement(new ProseRequest(request.tokens.slice(0, -1)))
    : createJunction('and', conditions);
  if (conditions.length === 0 || !statement || (isUnion && assignments.length !== 1)) return null;
  const variables = getVariables(statement);
  const candidates = (
    variables.length === 1 ? assignments.map((entry) => [entry]) : [assignments]
  ).map((entries) => new Map(entries));
  const isComplete = (candidate: Assignments): boolean =>
    [...candidate.keys()].sort().join() === variables.join();
  const hasRepeats = variables.length > 1 && assignments.length > variables.length;
  return candidates.length > 0 && candidates.every(isComplete) && !hasRepeats
    ? { statement, candidates }
    : null;
}

function testRelation(
  derivation: Derivation,
  relation: Relation,
  assignments: Assignments,
): boolean {
  derivation.addStep(createSubstitutionStep(relation, assignments));
  applyRules(derivation, RADICAL_RULES);
  const value = evaluateClosedStatement(getRelation(derivation));
  assertSupported(typeof value === 'boolean', 'a decidable relation');
  return value;
}

function dividesByZero(line: Line): boolean {
  return containsNode(
    line,
    (node) => node.kind === 'quotient' && getExactValue(node.denominator)?.equals(0) === true,
  );
}

function testCandidate(
  derivation: Derivation,
  statement: Statement,
  candidate: Assignments,
): boolean {
  const holds = (relation: Relation): boolean => testRelation(derivation, relation, candidate);
  const substituted = substituteAssignments(statement, candidate);
  if (statement.kind === 'relation' && dividesByZero(substituted)) {
    derivation.addStep({
      markup: formatTex(substituted, [...candidate.values()]),
      text: ROOT_TEXT.rejectUndefined,
      parameters: { value: formatAssignments(candidate) },
    });
    return false;
  }
  assertSupported(
    typeof evaluateClosedStatement(substituted) === 'boolean',
    'a candidate in the domain',
  );
  const isSolution = getParts(statement, 'or').some((part) => getRelations(part).every(holds));
  const last = getRelation(derivation);
  derivation.addStep({
    claim: isSolution ? last : { ...last, operator: NEGATED_OPERATORS[last.operator] },
    text: isSolution ? SUBSTITUTION_TEXT.isSolution : SUBSTITUTION_TEXT.isNotSolution,
    parameters: { statement: last },
  });
  return isSolution;
}

function getTopicId(statement: Statement): TopicId {
  if (!hasOnlyEquations(statement)) return 'inequalities';
  return statement.kind === 'and' ? 'systems-of-equations' : 'linear-equations';
}

/** Tells whether each given value or point satisfies an equation, an inequality or a system. */
export function testSolutions(problem: Problem): MethodResult | null {
  const { sourceText, learner } = problem;
  const isTest =
    TEST_WORD.test(sourceText) && !SOLVE_WORD.test(sourceText) && !OTHER_REQUEST.test(sourceText);
  const request = isTest ? readSolvingRequest(problem) : null;
  const keywords = [
    'decision',
    'question',
    'onGraph',
    'or',
    'zeros',
    'givenRoot',
    'substitution',
    'part',
  ] as const;
  if (
    !request?.hasKeyword('decision', 'question', 'onGraph') ||
    (request.hasKeyword('givenRoot') && !ZERO_TEST.test(sourceText)) ||
    !request.hasOnly(keywords, ['statement', 'function', 'tuple', 'expression'])
  )
    return null;
  const { statement, candidates = [] } =
    readSolutionTest(ZERO_TEST.test(sourceText) ? equateFunctionsToZero(request) : request) ?? {};
  if (!statement) return null;

  const derivation = new Derivation(learner, statement);
  const answers = candidates.map((candidate) => {
    const answer = createYesNoAnswer(
      testCandidate(derivation, statement, candidate),
      learner.language,
    );
    return candidates.length > 1 ? labelAnswer(formatAssignments(candidate), answer) : answer;
  });
  return {
    derivation,
    topicIds: [getTopicId(statement)],
    problemMarkup: formatTex(statement, [], learner.language),
    answer: joinAnswers(answers),
  };
}
