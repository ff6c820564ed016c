import type { Expression, NumberNode } from '../math/expression';
import { countDecimalPlaces } from '../math/rational';
import { getChildren } from '../math/tree';
import type { Verification } from '../solution';
import { compareExpressions } from './compare-expressions';
import { compareEstimates, createEstimate, isEstimate, type Estimate } from './estimate';
import { evaluateNode } from './evaluate';
import { isClosed, isIntegerLiteral } from './line-features';
import { combineVerifications, softenRefutation } from './verdicts';

/** The error of a value must be this small a share of the last digit for its rounding to count. */
const MAX_ERROR_SHARE = 0.01;

/** Checks that `rounded` is `exact` as one rounded number, or with each of its numbers rounded. */
export function checkRounding(exact: Expression, rounded: Expression): Verification {
  if (getLastDigitValue(rounded) !== null && isClosed(exact)) {
    const value = evaluateNode(exact, {});
    return isEstimate(value) ? checkRoundedValue(value, rounded) : 'unchecked';
  }
  if (compareExpressions(exact, rounded) === 'verified') return 'verified';
  if (!hasSameOperation(exact, rounded)) return 'unchecked';
  const roundedChildren = getChildren(rounded);
  const verifications = getChildren(exact).map((child, index) => {
    const roundedChild = roundedChildren[index];
    return roundedChild ? checkRounding(child, roundedChild) : 'unchecked';
  });
  return softenRefutation(combineVerifications(verifications));
}

function hasSameOperation(left: Expression, right: Expression): boolean {
  if (left.kind === 'call') return right.kind === 'call' && left.name === right.name;
  if (left.kind === 'root') return right.kind === 'root' && left.index === right.index;
  const isArithmetic = ['negation', 'sum', 'product', 'quotient', 'power'].includes(left.kind);
  return (
    isArithmetic &&
    left.kind === right.kind &&
    getChildren(left).length === getChildren(right).length
  );
}

/** Checks that `rounded` is `exact` rounded half away from zero to the digits that it shows. */
export function checkRoundedValue(exact: Estimate, rounded: Expression): Verification {
  const lastDigitValue = getLastDigitValue(rounded);
  const shown = evaluateNode(rounded, {});
  if (lastDigitValue === null || !isEstimate(shown)) return 'unchecked';
  if (exact.error > MAX_ERROR_SHARE * lastDigitValue) return 'unchecked';

  const distance = Math.abs(exact.value - shown.value);
  const halfDigit = createEstimate(lastDigitValue / 2, exact.error + shown.error);
  if (!isEstimate(halfDigit)) return 'unchecked';
  if (compareEstimates({ value: distance, error: 0 }, halfDigit) !== 'different') {
    // A tie that is rounded towards zero is right under the round-half-to-even convention.
    return Math.abs(shown.value) > Math.abs(exact.value) ? 'verified' : 'unchecked';
  }
  if (distance < lastDigitValue / 2) return 'verified';
  // "0" does not show which place it was rounded to.
  return shown.value === 0 && lastDigitValue === 1 ? 'unchecked' : 'refuted';
}

/** Returns 0.01 for "3.14", 100 for "1200" and 1e21 for "6.02 × 10^23"; null for a non-number. */
export function getLastDigitValue(expression: Expression): number | null {
  switch (expression.kind) {
    case 'number':
      return 10 ** -countShownPlaces(expression);
    case 'negation':
      return getLastDigitValue(expression.operand);
    case 'call': {
      if (expression.name !== 'percent' && expression.name !== 'degrees') return null;
      const unit = expression.name === 'percent' ? 0.01 : Math.PI / 180;
      return scaleLastDigit(expression.argument, unit);
    }
    case 'product': {
      const [mantissa, power, ...rest] = expression.factors;
      if (!mantissa || power?.kind !== 'power' || rest.length > 0) return null;
      const isPowerOfTen = power.base.kind === 'number' && power.base.value.equals(10);
      const scale =
        isPowerOfTen && isIntegerLiteral(power.exponent) ? evaluateNode(power, {}) : null;
      return scale && isEstimate(scale) ? scaleLastDigit(mantissa, scale.value) : null;
    }
    default:
      return null;
  }
}

function scaleLastDigit(expression: Expression, scale: number): number | null {
  const lastDigitValue = getLastDigitValue(expression);
  return lastDigitValue === null ? null : lastDigitValue * scale;
}

/** Negative for an integer's trailing zeros, which may be the result of rounding. */
function countShownPlaces({ value, decimalPlaces }: NumberNode): number {
  if (decimalPlaces) return decimalPlaces;
  if (value.n === 0n) return 0;
  if (value.d === 1n) return String(value.n).replace(/0+$/, '').length - String(value.n).length;
  return countDecimalPlaces(value) ?? 0;
}
