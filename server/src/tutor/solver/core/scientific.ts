import Fraction from 'fraction.js';
import { createDecimal, createPower, createProduct, createRational } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { countDecimalPlaces, isZero, roundToPlaces } from '../../math/rational';

const MIN_PLAIN_EXPONENT = -4;
const MAX_PLAIN_EXPONENT = 8;

export function getPowerOfTen(exponent: number): Fraction {
  return new Fraction(10).pow(exponent);
}

/** Returns the exponent of the leading digit of `value`: 2 for 345, -2 for 0.04 and 0 for 0. */
export function getLeadingExponent(value: Fraction): number {
  if (isZero(value)) return 0;
  const estimate = value.n.toString().length - value.d.toString().length;
  return value.abs().lt(getPowerOfTen(estimate)) ? estimate - 1 : estimate;
}

export function roundToSignificantDigits(value: Fraction, digitCount: number): Fraction {
  return roundToPlaces(value, digitCount - 1 - getLeadingExponent(value));
}

export function createPowerOfTen(exponent: number): Expression {
  return createPower(createRational(10), createRational(exponent));
}

/** Writes `value` as a × 10ⁿ with 1 ≤ |a| < 10. */
export function createScientific(value: Fraction): Expression {
  const exponent = getLeadingExponent(value);
  const coefficient = createDecimal(value.div(getPowerOfTen(exponent)));
  return createProduct([coefficient, createPowerOfTen(exponent)], 'cross');
}

/** Writes `value` as a decimal, or in scientific notation when it is very large or very small. */
export function createReadableNumber(value: Fraction): Expression {
  const exponent = getLeadingExponent(value);
  const isPlain = exponent >= MIN_PLAIN_EXPONENT && exponent <= MAX_PLAIN_EXPONENT;
  return isPlain || countDecimalPlaces(value) === null
    ? createDecimal(value)
    : createScientific(value);
}
