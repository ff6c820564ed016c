import { applyReplacements, type Replacement } from '../../input/replacements';
import { ANSWER_WORDS } from '../../locales/equations/answer-words';
import { COEFFICIENT_TEXT } from '../../locales/equations/coefficients';
import {
  createDifference,
  createEquation,
  createRational,
  createVariable,
} from '../../math/builders';
import type { Expression, Relation } from '../../math/expression';
import { containsVariable, getVariables } from '../../math/tree';
import type { TopicId } from '../../topics/topic-catalog';
import { evaluateClosedStatement } from '../../verifier/evaluate-statement';
import { getCurrentExpression, type Answer } from '../core/answers';
import { assertSupported, requireValue } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { joinAnswers, labelAnswer } from '../core/join-answers';
import type { MethodResult, Problem } from '../core/method';
import { getOnlyItem } from '../core/only-item';
import { applyRules } from '../core/rewrite';
import { createJunction, isEquation } from '../core/statements';
import { parseCapture } from '../core/template';
import { RADICAL_RULES } from '../radicals/rules';
import {
  createSubstitutionStep,
  separateAssignments,
  substituteAssignments,
  type Assignments,
} from './assignments';
import type { ProseRequest } from './prose/prose-request';
import { createTokenReader } from './prose/read-tokens';
import { addCoefficientStep } from './quadratic-formula';
import { readQuadratic } from './quadratic-roots';
import { addRootRelation } from './root-sums';
import { readSolvedValues, solveConditions } from './solve-conditions';
import { writeStandardForm } from './standard-form';

type Keyword = 'root' | 'otherRoot' | 'point';

const ROOT = '(root|zero|0|solution)';
const ROOTS = '(roots|zeros|zeroes|solutions)';
const FUNCTION_VALUE =
  /\b(?<name>[a-z])\((?<input>-?[\d./]+)\) ?= ?(?<output>-?\d+(?:[./]\d+)?)(?=[,;.]|$| [a-z]{2})/gi;
const NUMERAL = String.raw`-?\d+(?:[./]\d+)?(?=[,;.]|$| [a-z]{2})`;
const PAIRED_VALUES = [
  String.raw`\b(?:when|if|at) x ?= ?(?<x>${NUMERAL}),? (?:then )?y ?= ?(?<y>${NUMERAL})`,
  String.raw`\by ?= ?(?<y>${NUMERAL}) (?:when|if|at) x ?= ?(?<x>${NUMERAL})`,
].map((source): Replacement => [new RegExp(source, 'gi'), '; passes through ($<x>, $<y>);']);
const REQUEST_CUE =
  /root|zero|solution|\b0 of|satisf|through|\bon the|contains|\d\) ?=|\b(?:when|if|at) x ?=/i;

const REQUESTED_VALUE = new RegExp(
  String.raw`(?: and|(?<=find|determine|calculate)(?: the value of)?) (?<call>[a-z]\((?<input>-?[\d./]+)\))[.?]?$`,
  'i',
);

const readRequest = createTokenReader<Keyword>({
  filler: 'constant[s], system, simultaneous, cubic, line, curve, parabola, graph, point[s]',
  root: `(is|as|be) (a|the|1) ${ROOT}, (are|as|be)[ the][ 2| both] ${ROOTS}, (a|1|one) ${ROOT} (of|is),
    (1|one) of (the|its) ${ROOTS}, (has|have|with)[ a| the| 1] ${ROOT}[ equal to],
    (has|have|with)[ the] ${ROOTS}, the (solution|roots|zeros|zeroes) (of|to), satisfies, satisfy`,
  otherRoot: `[the ](other|second|remaining) (root|zero|0|solution), the other, another (root|zero|0)`,
  point: `[lies |lie ]on the (graph|line|curve|parabola|circle), (passes|pass|goes) through,
    contains the point[s]`,
});

/** Reads "y = 22 when x = 3" as the point (3, 22), and also "f(3) = 22" when `problem` defines f. */
function writeValuesAsPoints(problem: Problem): Problem {
  const { sourceText } = problem;
  const isDefined = (name: string): boolean =>
    new RegExp(String.raw`\b${name}\([a-z]\) ?=`).test(sourceText);
  const pairedText = applyReplacements(sourceText, PAIRED_VALUES);
  const text = pairedText.replace(FUNCTION_VALUE, (match, name: string, input, output) =>
    isDefined(name) ? `; passes through (${input}, ${output});` : match,
  );
  return { ...problem, sourceText: text };
}

/** Returns the equations of `request`. A function equals y beside points, and 0 beside its zeros. */
function readEquations(request: ProseRequest<Keyword>): Relation[] {
  const hasPoints = request.getOperands('tuple').length > 0;
  const value = hasPoints ? createVariable('y') : createRational(0);
  const bodies = [
    ...request.getOperands('function').map(({ body }) => body),
    ...listExpressions(request).filter((expression) => containsVariable(expression)),
  ];
  const { conditions } = separateAssignments(request.statements);
  assertSupported(conditions.every(isEquation), 'only equations');
  return [...conditions, ...bodies.map((body) => createEquation(body, value))];
}

function listExpressions(request: ProseRequest<Keyword>): Expression[] {
  return request.getOperands('expression').map(({ expression }) => expression);
}

/** Returns the given solutions, each with a value for every one of `variables`. */
function readSolutions(request: ProseRequest<Keyword>, variables: string[]): Assignments[] {
  const { assignments } = separateAssignments(request.statements);
  const givenPoints = variables.length > 1 && assignments.length > 0 ? [new Map(assignments)] : [];
  const createPoint = (coordinates: Expression[]): Assignments =>
    new Map(coordinates.map((value, index) => [variables[index] ?? '', value]));
  const numbers = listExpressions(request).filter((expression) => !containsVariable(expression));
  const solutions = [
    ...(variables.length === 1 ? assignments.map((entry) => new Map([entry])) : givenPoints),
    ...numbers.map((number) => createPoint([number])),
    ...request.getOperands('tuple').map(({ coordinates }) => createPoint(coordinates)),
  ];
  assertSupported(
    solutions.every(
      (solution) => [...solution.keys()].sort().join() === variables.toSorted().join(),
    ),
    'a value for each variable',
  );
  return solutions;
}

/** Solves the current line for its `unknowns`. A second solution could make the given equation degenerate. */
function findCoefficients(
  derivation: Derivation,
  unknowns: string[],
  problem: Problem,
): Assignments {
  const exactProblem = { ...problem, sourceText: '', decimalPlaces: null };
  const result = solveConditions(derivation.line, exactProblem);
  derivation.addSteps(requireValue(result, 'conditions that can be solved').derivation.steps);
  const values = readSolvedValues(derivation.line);
  assertSupported(values.size === unknowns.length, 'one value for each coefficient');
  return values;
}

/** Subtracts `root` from the sum of the roots of the current equation, a quadratic. */
function findOtherRoot(derivation: Derivation, root: Expression): Answer {
  const { language } = derivation.learner;
  const quadratic = requireValue(readQuadratic(writeStandardForm(derivation)), 'a quadratic');
  addCoefficientStep(derivation, quadratic);
  addRootRelation(derivation, quadratic, 'sum');
  const sum = getCurrentExpression(derivation);
  derivation.addStep({
    line: createDifference(sum, root),
    relation: 'start',
    text: COEFFICIENT_TEXT.subtractGivenRoot,
    parameters: { sum, root },
  });
  applyRules(derivation, RADICAL_RULES);
  return labelAnswer(ANSWER_WORDS.otherRoot[language], createLineAnswer(derivation.line, language));
}

function listNamedLetters(request: ProseRequest<Keyword>): string[] {
  return [...new Set(request.getOperands('variable').map(({ name }) => name))].sort();
}

/** Returns the letters that are no coefficients. Without a named coefficient, x is the variable. */
function chooseVariables(request: ProseRequest<Keyword>, letters: string[]): string[] {
  const named = listNamedLetters(request);
  const variable = getOnlyItem(request.getOperands('function'))?.variable;
  if (variable) return letters.includes('y') && variable !== 'y' ? [variable, 'y'] : [variable];
  if (named.length > 0) return letters.filter((name) => !named.includes(name));
  return letters.length === 1 ? letters : ['x'];
}

/** Finds unknown coefficients from given roots, points or function values, and a quadratic's other root. */
export function findUnknownCoefficients(problem: Problem): MethodResult | null {
  if (!REQUEST_CUE.test(problem.sourceText)) return null;
  const { call, input } = REQUESTED_VALUE.exec(problem.sourceText)?.groups ?? {};
  const sourceText = problem.sourceText.replace(REQUESTED_VALUE, '');
  const request = readRequest(writeValuesAsPoints({ ...problem, sourceText }));
  if (!request?.hasKeyword('root', 'point') || request.getOperands('interval').length > 0)
    return null;
  const equations = readEquations(request);
  const system = createJunction('and', equations);
  const letters = getVariables(system);
  const variables = chooseVariables(request, letters);
  const unknowns = letters.filter((name) => !variables.includes(name));
  const named = listNamedLetters(request);
  const asksForRoot = request.hasKeyword('otherRoot');
  const hasTarget = named.length > 0 ? named.join() === unknowns.join() : asksForRoot || call;
  if (!hasTarget) return null;
  const solutions = readSolutions(request, variables);
  const conditions = solutions.flatMap((solution) =>
    equations.map((equation) => substituteAssignments(equation, solution)),
  );
  if (conditions.length !== Math.max(unknowns.length, 1)) return null;

  const { language } = problem.learner;
  const givenValues = solutions.flatMap((solution) => [...solution.values()]);
  const condition = createJunction('and', conditions);
  const derivation = new Derivation(problem.learner, system);
  derivation.addStep({
    line: condition,
    relation: 'start',
    claim: unknowns.length > 0 ? undefined : evaluateClosedStatement(condition) === true,
    changedNodes: givenValues,
    text: COEFFICIENT_TEXT.substituteSolutions,
  });
  const values = unknowns.length > 0 ? findCoefficients(derivation, unknowns, problem) : null;
  const topicIds: TopicId[] = ['evaluating-expressions'];
  const answers = named.length > 0 ? [createLineAnswer(derivation.line, language)] : [];
  if (call) {
    const definition = getOnlyItem(request.getOperands('function'));
    if (!definition || definition.name !== call[0] || !values || asksForRoot) return null;
    const inputs = new Map([...values, [definition.variable, parseCapture(input)]]);
    derivation.addStep(createSubstitutionStep(definition.body, inputs));
    applyRules(derivation, RADICAL_RULES);
    const value = createLineAnswer(derivation.line, language);
    const labelledValue = { ...value, text: `${call} = ${value.text}`, markup: null };
    const answer = named.length > 0 ? joinAnswers([...answers, labelledValue]) : undefined;
    return { derivation, topicIds, answer };
  }
  if (!asksForRoot) return { derivation, topicIds };

  const root = getOnlyItem(givenValues);
  if (!root) return null;
  derivation.addStep(
    values
      ? createSubstitutionStep(system, values)
      : { line: system, relation: 'start', text: COEFFICIENT_TEXT.returnToEquation },
  );
  answers.push(findOtherRoot(derivation, root));
  return { derivation, topicIds: ['quadratic-equations'], answer: joinAnswers(answers) };
}
