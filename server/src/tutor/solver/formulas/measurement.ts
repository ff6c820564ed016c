import Fraction from 'fraction.js';
import { createDecimal, createProduct } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { formatAscii } from '../../math/format-ascii';
import { MathError } from '../../math/math-error';
import { isZero } from '../../math/rational';
import { getTerms } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import type { MethodResult } from '../core/method';
import { roundExpression } from '../core/round-line';
import {
  createPowerOfTen,
  createReadableNumber,
  getLeadingExponent,
  getPowerOfTen,
  roundToSignificantDigits,
} from '../core/scientific';
import { stackLines } from '../core/stack-lines';
import { formatQuantity, formatQuantityTex, type Quantity } from '../units/quantity';
import type { Unit } from '../units/unit';

export const ROUNDED_DIGIT_COUNT = 4;
const MAX_EXACT_DIGIT_COUNT = 6;
/** Fewer digits than a double holds, so that cos 60° is exactly 0.5. */
const RELIABLE_DIGIT_COUNT = 12;
const RELATIVE_TOLERANCE = 1e-9;

/** A named result. `value` is unrounded, and `node` is the number on the board. */
export interface Measurement extends Quantity {
  /** A variable name with an optional subscript: "v₀", "R_x". */
  symbol: string;
  isRounded: boolean;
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

export function isShort(value: Fraction, digitCount = MAX_EXACT_DIGIT_COUNT): boolean {
  return roundToSignificantDigits(value, digitCount).equals(value);
}

/** Writes `value` with `ROUNDED_DIGIT_COUNT` significant digits, trailing zeros included. */
function createRoundedNumber(value: Fraction): Expression {
  const rounded = roundToSignificantDigits(value, ROUNDED_DIGIT_COUNT);
  const exponent = getLeadingExponent(rounded);
  if (createReadableNumber(rounded).kind !== 'product') {
    return createDecimal(rounded, Math.max(0, ROUNDED_DIGIT_COUNT - 1 - exponent));
  }
  const coefficient = createDecimal(rounded.div(getPowerOfTen(exponent)), ROUNDED_DIGIT_COUNT - 1);
  return createProduct([coefficient, createPowerOfTen(exponent)], 'cross');
}

/** Keeps a short value exact. Rounds any other to `decimalPlaces`, or to significant digits. */
export function createMeasurement(
  symbol: string,
  value: Fraction,
  unit: Unit,
  decimalPlaces: number | null = null,
  exactDigitCount = MAX_EXACT_DIGIT_COUNT,
): Measurement {
  const defaultNode = isShort(value, exactDigitCount)
    ? createReadableNumber(value)
    : createRoundedNumber(value);
  const node =
    decimalPlaces === null ? defaultNode : roundExpression(createDecimal(value), decimalPlaces);
  const shownValue = computeValue(node);
  if (isZero(shownValue) && !isZero(value)) {
    throw new MathError('unsupported', `The result rounds to 0 at ${decimalPlaces} decimal places`);
  }
  return { symbol, value, node, unit, isRounded: !shownValue.equals(value) };
}

export function createIntermediate(symbol: string, value: Fraction, unit: Unit): Measurement {
  const node = createReadableNumber(roundToSignificantDigits(value, MAX_EXACT_DIGIT_COUNT));
  return { symbol, value, node, unit, isRounded: !isShort(value) };
}

/** Converts the Unicode scripts of symbols in `tex`, and sets pH and [H⁺] upright. */
export function convertSymbolsToTex(tex: string): string {
  return tex
    .replace(/[₀-₉ᵢₙₒᵤₜ]+/g, (subscript) => `_{${subscript.normalize('NFKC')}}`)
    .replace(/pO?H|O?H(?=[⁺⁻])/g, '\\text{$&}')
    .replaceAll('⁺', '^+')
    .replaceAll('⁻', '^-');
}

export function formatSymbolTex(symbol: string): string {
  return convertSymbolsToTex(symbol.replace(/_(.+)/, '_{$1}'));
}

export function formatSymbol(symbol: string): string {
  return symbol.replace('_', '');
}

export function formatMeasurement(measurement: Measurement): string {
  return `${formatSymbol(measurement.symbol)} ${measurement.isRounded ? '≈' : '='} ${formatQuantity(measurement)}`;
}

export function formatMeasurementTex(measurement: Measurement): string {
  return `${formatSymbolTex(measurement.symbol)} ${measurement.isRounded ? '\\approx' : '='} ${formatQuantityTex(measurement)}`;
}

export function createMeasurementAnswer(
  measurements: Measurement[],
): NonNullable<MethodResult['answer']> {
  return {
    values: measurements.map(({ node }) => formatAscii(node)),
    text: measurements.map(formatMeasurement).join(', '),
    markup: stackLines(measurements.map(formatMeasurementTex)),
    isRounded: true,
  };
}
