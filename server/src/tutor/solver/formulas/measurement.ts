import type Fraction from 'fraction.js';
import { createDecimal, createProduct } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatAscii } from '../../math/format-ascii';
import { MathError } from '../../math/math-error';
import { isZero } from '../../math/rational';
import { computeValue } from '../arithmetic/values';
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

/** A named result. `value` is unrounded, and `node` is the number on the board. */
export interface Measurement extends Quantity {
  /** A variable name with an optional subscript: "v₀", "R_x". */
  symbol: string;
  isRounded: boolean;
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
