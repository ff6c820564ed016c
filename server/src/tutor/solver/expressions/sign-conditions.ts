import { EXPRESSION_TEXT } from '../../locales/expressions/expressions';
import { createNegation } from '../../math/builders';
import type { Expression, Statement } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { tryParseLine } from '../../math/parse';
import { isOrderOperator } from '../../math/relation-signs';
import {
  containsVariable,
  getChildren,
  getFactors,
  getNodes,
  getVariables,
  isStatement,
  replaceNodes,
} from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { getRelations, getResidual } from '../../verifier/line-features';
import { getCurrentExpression } from '../core/answers';
import { assertSupported } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { CALCULATE, EVALUATE, SIMPLIFY } from '../core/instructions';
import type { MethodResult, Problem } from '../core/method';
import { getOnlyItem } from '../core/only-item';
import { createInstruction } from '../core/phrases';
import { removeAssumptions, separateConditions } from '../core/read-assumptions';
import { createProseReader, getProseText } from '../core/read-prose';
import { createJunction } from '../core/statements';
import { readLinear } from '../equations/standard-form';
import { getDegree } from '../polynomials/polynomial';
import { readPolynomial } from '../polynomials/polynomial-tree';
import { splitPower } from '../polynomials/powers';
import { ROOT_WORDS, TEXTBOOK_WORDS } from './instructions';
import { isVariableMagnitude } from './positive-expressions';
import { getExpressionTopicIds, isAlgebraic, simplifyAlgebraically } from './simplify-expression';

type Sample = Record<string, number>;

const ORDER_SIGN = /[<>≤≥]/;
const MAX_VARIABLE_COUNT = 3;
const MAX_CONDITION_COUNT = 4;
/** Distances from each bound. The close pairs separate variables that a condition only orders. */
const SAMPLE_OFFSETS = [1e-6, 0.7, 0.7001, 1e6];
const RELATIVE_TOLERANCE = 1e-6;

const WITHOUT_BARS = createInstruction(
  `without[ using][ the] absolute value[s| bars| signs| sign| symbols| symbol| notation],
   remove the absolute value[s| bars| signs| sign]`,
);
const REQUESTS = [SIMPLIFY, EVALUATE, CALCULATE];
export const BARS_REQUEST = /\b(?:without|remove)\b.*\babsolute value/i;
const readProse = createProseReader([
  WITHOUT_BARS,
  ROOT_WORDS,
  TEXTBOOK_WORDS,
  createInstruction('assume, assuming, given that'),
]);

function isLinear(expression: Expression): boolean {
  const polynomial = readPolynomial(expression);
  return polynomial !== null && getDegree(polynomial) <= 1;
}

/** Returns points that satisfy the linear `condition`, near each of its bounds and far from them. */
function createSamples(condition: Statement, variables: string[]): Sample[] {
  const relations = getRelations(condition);
  const bounds = relations.flatMap((relation) => {
    const linear = readLinear(getResidual(relation));
    return linear ? linear.constant.div(linear.slope).neg().valueOf() : [];
  });
  const values = [...new Set([0, ...bounds])].flatMap((bound) =>
    SAMPLE_OFFSETS.flatMap((offset) => [bound - offset, bound + offset]),
  );
  const grid = variables.reduce<Sample[]>(
    (samples, name) =>
      samples.flatMap((sample) => values.map((value) => ({ ...sample, [name]: value }))),
    [{}],
  );
  return grid.filter((sample) =>
    relations.every((relation) => {
      const sign = Math.sign(evaluateNumeric(getResidual(relation), sample));
      return sign === ('<≤'.includes(relation.operator) ? -1 : 1);
    }),
  );
}

/** Returns the sign that `expression` has at all `samples`, or null. They settle it for linear factors only. */
function getConstantSign(expression: Expression, samples: Sample[]): 1 | -1 | null {
  if (!getFactors(expression).every((factor) => isLinear(splitPower(factor).base))) return null;
  const values = samples.map((sample) => evaluateNumeric(expression, sample));
  if (values.every((value) => value >= 0)) return 1;
  return values.every((value) => value <= 0) ? -1 : null;
}

function agreeAtSamples(first: Expression, second: Expression, samples: Sample[]): boolean {
  return samples.every((sample) => {
    const [expected, actual] = [evaluateNumeric(first, sample), evaluateNumeric(second, sample)];
    const scale = Math.max(1, Math.abs(expected), ...Object.values(sample).map(Math.abs));
    return Math.abs(expected - actual) <= RELATIVE_TOLERANCE * scale;
  });
}

/** Removes each absolute value of the current line. Returns how many there were. */
function removeMagnitudes(derivation: Derivation, condition: Statement, samples: Sample[]): number {
  const findInnermost = (): Expression | undefined =>
    getNodes(derivation.line).findLast(isVariableMagnitude);
  let count = 0;
  for (let magnitude = findInnermost(); magnitude; magnitude = findInnermost()) {
    const [operand = magnitude] = getChildren(magnitude);
    const sign = getConstantSign(operand, samples);
    assertSupported(sign !== null, 'a condition that settles the sign of each absolute value');
    const replacement = sign > 0 ? operand : createNegation(operand);
    const previous = getCurrentExpression(derivation);
    const line = replaceNodes(previous, (node) => (node === magnitude ? replacement : null));
    derivation.addStep({
      line,
      relation: 'start',
      claim: agreeAtSamples(previous, line, samples),
      changedNodes: [replacement],
      text: sign > 0 ? EXPRESSION_TEXT.keepPositiveOperand : EXPRESSION_TEXT.negateOperand,
      parameters: { condition, operand },
    });
    count += 1;
  }
  return count;
}

function readRequest(text: string): { expression: Expression; condition: Statement } | null {
  const { fragments, hasInstruction } = readProse(separateConditions(text));
  const lines = fragments.map(tryParseLine);
  if (!lines.every((line) => line !== null)) return null;
  const expression = getOnlyItem(lines.filter((line): line is Expression => !isStatement(line)));
  const condition = createJunction('and', lines.filter(isStatement));
  const relations = getRelations(condition);
  const hasLinearBounds =
    relations.length > 0 &&
    relations.length <= MAX_CONDITION_COUNT &&
    relations.every((part) => isOrderOperator(part.operator) && isLinear(getResidual(part)));
  const isRequested = REQUESTS.some(hasInstruction) || BARS_REQUEST.test(text);
  return expression && hasLinearBounds && isRequested && !/\bor\b/i.test(text)
    ? { expression, condition }
    : null;
}

/** Simplifies √((x - 3)²) for x < 3, or |x - 1| + |x - 4| for 1 < x < 4. */
export function simplifyUnderConditions(problem: Problem): MethodResult | null {
  if (!ORDER_SIGN.test(problem.sourceText) || problem.decimalPlaces !== null) return null;
  const text = getProseText(problem);
  const request = readRequest(text);
  if (!request || !containsVariable(request.expression) || !isAlgebraic(request.expression))
    return null;
  const { expression, condition } = request;
  const variables = [...new Set([expression, condition].flatMap(getVariables))];
  if (variables.length > MAX_VARIABLE_COUNT) return null;
  const samples = createSamples(condition, variables).filter((sample) =>
    Number.isFinite(evaluateNumeric(expression, sample)),
  );
  if (samples.length === 0) return null;

  const positiveVariables = variables.filter((name) =>
    samples.every((sample) => (sample[name] ?? 0) > 0),
  );
  const derivation = new Derivation(problem.learner, expression);
  simplifyAlgebraically(derivation, { positiveVariables });
  const magnitudeCount = removeMagnitudes(derivation, condition, samples);
  // The simplification method reads positive variables itself, and follows more requests.
  if (magnitudeCount === 0 && !ORDER_SIGN.test(removeAssumptions(text))) return null;
  // The rules do not add fractions with roots.
  if (magnitudeCount === 0 && derivation.line.kind === 'sum') return null;
  if (magnitudeCount > 0) simplifyAlgebraically(derivation, { positiveVariables });
  if (!agreeAtSamples(expression, getCurrentExpression(derivation), samples)) return null;
  return {
    derivation,
    topicIds: magnitudeCount > 0 ? ['absolute-value'] : getExpressionTopicIds(expression),
    problemMarkup: `${formatTex(expression)},\\quad ${formatTex(condition)}`,
  };
}
