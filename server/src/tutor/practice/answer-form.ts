import { getExactValue } from '../math/exact-value';
import type { Expression } from '../math/expression';
import { getGcd } from '../math/rational';
import { containsNode, getChildren, getFactors, getNodes, isNumber } from '../math/tree';
import { removeSign } from '../solver/arithmetic/signs';
import { readNumeral } from '../solver/core/numeral';
import type { TopicId } from '../topics/topic-catalog';

type FormCheck = (typed: Expression, shown: Expression) => boolean;

function countNodes(expression: Expression, predicate: (node: Expression) => boolean): number {
  return getNodes(expression).filter(predicate).length;
}

function countOperands(expression: Expression): number {
  return countNodes(expression, (node) => getChildren(node).length === 0);
}

/** Counts repeated factors too: 2³(x + 1)² has five. */
function countFactors(expression: Expression): number {
  const counts = getFactors(removeSign(expression)).map((factor) => {
    if (factor.kind === 'power') return getExactValue(factor.exponent)?.valueOf() ?? 1;
    return isNumber(factor, 1) ? 0 : 1;
  });
  return counts.reduce((total, count) => total + count, 0);
}

function sumRadicands(expression: Expression): number {
  return getNodes(expression)
    .map((node) =>
      node.kind === 'root' ? (getExactValue(node.radicand)?.abs().valueOf() ?? 0) : 0,
    )
    .reduce((total, radicand) => total + radicand, 0);
}

function hasRootInDenominator(expression: Expression): boolean {
  return containsNode(
    expression,
    (node) =>
      node.kind === 'quotient' && containsNode(node.denominator, ({ kind }) => kind === 'root'),
  );
}

function getScientificMantissa(expression: Expression): Expression | null {
  const [mantissa, power, ...others] = getFactors(removeSign(expression));
  const isPowerOfTen = power?.kind === 'power' && isNumber(power.base, 10);
  return mantissa && isPowerOfTen && others.length === 0 && readNumeral(mantissa) ? mantissa : null;
}

function isInLowestTerms(typed: Expression): boolean {
  const numeral = readNumeral(typed);
  return (
    numeral !== null &&
    numeral.form !== 'decimal' &&
    getGcd(numeral.numerator, numeral.denominator) === 1n
  );
}

/** Nothing is left to work out: a number is one numeral, and an expression is no longer than needed. */
function isWorkedOut(typed: Expression, shown: Expression): boolean {
  const isNumeric = (value: Expression): boolean =>
    Boolean(readNumeral(value) ?? getScientificMantissa(value));
  if (isNumeric(shown)) return isNumeric(typed);
  // "(1/2)x" has one operand more than "x/2".
  return (
    countOperands(typed) <=
    countOperands(shown) + Number(containsNode(typed, (node) => isNumber(node, 1)))
  );
}

const hasSameNumeralForm: FormCheck = (typed, shown) =>
  readNumeral(typed)?.form === readNumeral(shown)?.form && isWorkedOut(typed, shown);
const isFullyFactored: FormCheck = (typed, shown) =>
  countFactors(typed) === countFactors(shown) &&
  (readNumeral(shown) === null || isWorkedOut(typed, shown));
const hasNoBrackets: FormCheck = (typed, shown) =>
  isWorkedOut(typed, shown) &&
  countNodes(typed, ({ kind }) => kind === 'sum') <=
    countNodes(shown, ({ kind }) => kind === 'sum') &&
  typed.kind === shown.kind;
const isNumeralOrPercent: FormCheck = (typed, shown) =>
  isWorkedOut(typed.kind === 'call' && typed.name === 'percent' ? typed.argument : typed, shown);
const hasNoCalculusLeft: FormCheck = (typed) =>
  !containsNode(
    typed,
    ({ kind }) => kind === 'derivative' || kind === 'integral' || kind === 'limit',
  );

/** The topics in which the form of the answer is the point, or in which any form will do. */
const FORM_CHECKS: Partial<Record<TopicId, FormCheck>> = {
  'simplifying-fractions': isInLowestTerms,
  'converting-numbers': hasSameNumeralForm,
  'scientific-notation'(typed, shown) {
    if (!getScientificMantissa(shown)) return readNumeral(typed) !== null;
    const mantissa = getScientificMantissa(typed);
    const magnitude = mantissa && getExactValue(mantissa)?.abs();
    return Boolean(magnitude?.gte(1) && magnitude.lt(10));
  },
  'factors-and-primes': isFullyFactored,
  factoring: isFullyFactored,
  'distributive-property': hasNoBrackets,
  'expanding-polynomials': hasNoBrackets,
  'radical-expressions': (typed, shown) =>
    isWorkedOut(typed, shown) &&
    sumRadicands(typed) <= sumRadicands(shown) &&
    !hasRootInDenominator(typed),
  logarithms: (typed, shown) =>
    countNodes(typed, ({ kind }) => kind === 'logarithm') ===
    countNodes(shown, ({ kind }) => kind === 'logarithm'),
  probability: isNumeralOrPercent,
  genetics: isNumeralOrPercent,
  derivatives: hasNoCalculusLeft,
  'product-and-quotient-rules': hasNoCalculusLeft,
  'chain-rule': hasNoCalculusLeft,
  integrals: hasNoCalculusLeft,
  'integration-by-substitution': hasNoCalculusLeft,
  'integration-by-parts': hasNoCalculusLeft,
};

/** Tests the form of `typed`, whose value is right, against the solver's own answer `shown`. */
export function hasAcceptedForm(topicId: TopicId, typed: Expression, shown: Expression): boolean {
  return (FORM_CHECKS[topicId] ?? isWorkedOut)(typed, shown);
}
