import Fraction from 'fraction.js';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { MathError } from '../../math/math-error';
import { getTerms } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { getPowerOfTen } from '../core/scientific';

/** Fewer digits than a double holds, so that cos 60° is exactly 0.5. */
const RELIABLE_DIGIT_COUNT = 12;
const RELATIVE_TOLERANCE = 1e-9;

export function sumValues(values: Fraction[]): Fraction {
  return values.reduce((sum, value) => sum.add(value));
}

/** Returns the least and the greatest of `values`, which must not be empty. */
export function getExtremes(values: Fraction[]): [min: Fraction, max: Fraction] {
  return [
    values.reduce((min, value) => (value.lt(min) ? value : min)),
    values.reduce((max, value) => (value.gt(max) ? value : max)),
  ];
}

export function isClose(first: number, second: number, tolerance = RELATIVE_TOLERANCE): boolean {
  return Math.abs(first - second) <= tolerance * Math.max(Math.abs(first), Math.abs(second));
}

/** Parses a decimal with an optional exponent: "6.626e-34". */
export function parseDecimal(text: string): Fraction {
  const [coefficient = '0', exponent = '0'] = text.split('e');
  return new Fraction(coefficient).mul(getPowerOfTen(Number(exponent)));
}

/** Throws an `unsupported` MathError when `expression` has no real value. */
export function computeValue(expression: Expression): Fraction {
  const exactValue = getExactValue(expression);
  if (exactValue) return exactValue;
  const value = evaluateNumeric(expression, {});
  if (!Number.isFinite(value))
    throw new MathError('unsupported', 'The result is not a real number');
  // Terms that cancel, as in cos 60° + cos 120°, leave only a rounding error.
  const scale = Math.max(
    ...getTerms(expression).map((term) => Math.abs(evaluateNumeric(term, {}))),
  );
  if (Math.abs(value) < RELATIVE_TOLERANCE * scale) return new Fraction(0);
  return parseDecimal(value.toExponential(RELIABLE_DIGIT_COUNT - 1));
}
