import Fraction from 'fraction.js';
import { CALCULATION_TEXT } from '../../locales/formulas/calculation';
import type { RuleText } from '../../locales/rule-text';
import { createDecimal, createProduct } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { formatAscii } from '../../math/format-ascii';
import { formatTex } from '../../math/format-tex';
import { MathError } from '../../math/math-error';
import { isZero } from '../../math/rational';
import { getChildren, getTerms, isNumber, mapChildren, replaceNodes } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import type { Derivation, StepContent } from '../core/derivation';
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

const OPERATION_TEXT: Partial<Record<Expression['kind'], RuleText>> = {
  power: CALCULATION_TEXT.computePower,
  product: CALCULATION_TEXT.multiply,
  quotient: CALCULATION_TEXT.divide,
  sum: CALCULATION_TEXT.combineTerms,
};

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

function isShort(value: Fraction, digitCount = MAX_EXACT_DIGIT_COUNT): boolean {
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

function createIntermediate(symbol: string, value: Fraction, unit: Unit): Measurement {
  const node = createReadableNumber(roundToSignificantDigits(value, MAX_EXACT_DIGIT_COUNT));
  return { symbol, value, node, unit, isRounded: !isShort(value) };
}

function isWrittenNumber(node: Expression): boolean {
  if (node.kind === 'negation') return isWrittenNumber(node.operand);
  // 10² is more likely the square of a speed of 10 than scientific notation.
  if (node.kind === 'power')
    return isNumber(node.base, 10) && isWrittenNumber(node.exponent) && !isNumber(node.exponent, 2);
  if (node.kind !== 'product') return node.kind === 'number';
  const [coefficient, power, ...rest] = node.factors;
  if (!coefficient || power?.kind !== 'power' || rest.length > 0) return false;
  return (
    ['number', 'negation'].includes(coefficient.kind) &&
    isWrittenNumber(coefficient) &&
    isWrittenNumber(power)
  );
}

/** Lists the operations on plain numbers, left to right. */
function findReadyOperations(node: Expression): Expression[] {
  if (isWrittenNumber(node)) return [];
  const children = getChildren(node);
  return children.every(isWrittenNumber) ? [node] : children.flatMap(findReadyOperations);
}

/** Replaces variables with numbers, and writes the products between them with a sign. */
export function substituteNumbers(
  expression: Expression,
  numbers: ReadonlyMap<string, Expression>,
): Expression {
  if (expression.kind === 'variable') return numbers.get(expression.name) ?? expression;
  const node = mapChildren(expression, (child) => substituteNumbers(child, numbers));
  return node.kind === 'product' ? { ...node, notation: 'cross' } : node;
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

/** Works out inner operations one at a time, as long as their results are exact and short. */
function addInnerSteps(derivation: Derivation, symbolTex: string, start: Expression): void {
  for (let line = start; ;) {
    const operation = findReadyOperations(line).find(
      (node) => node !== line && node.kind in OPERATION_TEXT && isShort(computeValue(node)),
    );
    const text = operation && OPERATION_TEXT[operation.kind];
    if (!text) return;
    const result = createReadableNumber(computeValue(operation));
    line = replaceNodes(line, (node) => (node === operation ? result : null));
    derivation.addStep({
      line,
      markup: `${symbolTex} = ${formatTex(line, [result])}`,
      text,
      parameters: { operation, result },
    });
  }
}

export interface Calculation extends StepContent {
  symbol: string;
  /** Has numbers only. */
  expression: Expression;
  unit: Unit;
  decimalPlaces?: number | null;
  /** The most significant digits that the result shows without being rounded. */
  exactDigitCount?: number;
  /** The result enters a later calculation, so it keeps more digits. */
  isIntermediate?: boolean;
  /** An independent check of the value of `expression`. */
  checkValue?(value: number): boolean;
}

/** Adds a step that writes `expression`, described by the calculation's text, and its arithmetic. */
export function addCalculation(derivation: Derivation, calculation: Calculation): Measurement {
  const {
    symbol,
    expression,
    unit,
    decimalPlaces,
    exactDigitCount,
    isIntermediate,
    checkValue,
    ...content
  } = calculation;
  const value = computeValue(expression);
  const result = isIntermediate
    ? createIntermediate(symbol, value, unit)
    : createMeasurement(symbol, value, unit, decimalPlaces, exactDigitCount);
  const symbolTex = formatSymbolTex(symbol);
  const claim = checkValue?.(value.valueOf());
  if (formatTex(expression) === formatTex(result.node)) {
    derivation.addStep({
      ...content,
      line: result.node,
      relation: 'start',
      markup: formatMeasurementTex(result),
      claim,
    });
    return result;
  }
  derivation.addStep({
    ...content,
    line: expression,
    relation: 'start',
    markup: `${symbolTex} = ${formatTex(expression, content.changedNodes)}`,
    claim,
  });
  addInnerSteps(derivation, symbolTex, expression);
  derivation.addStep({
    line: result.node,
    relation: result.isRounded ? 'approximates' : 'equivalent',
    markup: `\\highlight{${formatMeasurementTex(result)}}`,
    text: result.isRounded ? CALCULATION_TEXT.computeRounded : CALCULATION_TEXT.computeExact,
    parameters: { result: formatQuantity(result) },
  });
  return result;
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
