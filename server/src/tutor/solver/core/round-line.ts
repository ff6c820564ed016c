import Fraction from 'fraction.js';
import { ROUNDING_TEXT } from '../../locales/core/rounding';
import { createDecimal } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression, Line, Statement } from '../../math/expression';
import { MathError } from '../../math/math-error';
import { roundToPlaces } from '../../math/rational';
import { containsVariable, isStatement } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import type { Derivation } from './derivation';
import { formatTex } from '../../math/format-tex';

/** A double holds about 15 significant digits. */
const MAX_SCALED_MAGNITUDE = 1e13;

/** Returns the value of `expression` rounded to `decimalPlaces`, with trailing zeros kept. */
export function roundExpression(expression: Expression, decimalPlaces: number): Expression {
  const exactValue = getExactValue(expression);
  if (exactValue) return createDecimal(roundToPlaces(exactValue, decimalPlaces), decimalPlaces);
  const scaled = containsVariable(expression)
    ? NaN
    : evaluateNumeric(expression, {}) * 10 ** decimalPlaces;
  if (!(Math.abs(scaled) < MAX_SCALED_MAGNITUDE)) {
    throw new MathError(
      'unsupported',
      `The expression cannot be rounded to ${decimalPlaces} places`,
    );
  }
  const rounded = new Fraction(BigInt(Math.round(scaled)), 10n ** BigInt(decimalPlaces));
  return createDecimal(rounded, decimalPlaces);
}

function isPlainNumber(node: Expression): boolean {
  return (node.kind === 'negation' ? node.operand : node).kind === 'number';
}

function roundStatement(statement: Statement, decimalPlaces: number): Statement {
  if (statement.kind === 'truth') return statement;
  if (statement.kind === 'and' || statement.kind === 'or') {
    return {
      ...statement,
      parts: statement.parts.map((part) => roundStatement(part, decimalPlaces)),
    };
  }
  if (statement.kind !== 'relation' || statement.operator !== '=') {
    throw new MathError('unsupported', 'Only equations can be rounded');
  }
  const right = roundExpression(statement.right, decimalPlaces);
  const exactValue = getExactValue(statement.right);
  const isExact = exactValue !== null && getExactValue(right)?.equals(exactValue) === true;
  if (isExact && isPlainNumber(statement.right)) return statement;
  return { ...statement, operator: isExact ? '=' : '≈', right };
}

/** Adds a step that rounds the current line, a value or solved equations, unless nothing changes. */
export function roundLine(derivation: Derivation, decimalPlaces: number): void {
  const { line } = derivation;
  const rounded: Line = isStatement(line)
    ? roundStatement(line, decimalPlaces)
    : roundExpression(line, decimalPlaces);
  const exactValue = isStatement(line) ? null : getExactValue(line);
  const isSameNumber =
    !isStatement(line) &&
    isPlainNumber(line) &&
    exactValue?.equals(roundToPlaces(exactValue, decimalPlaces));
  if (isSameNumber || formatTex(rounded) === formatTex(line)) return;
  derivation.addStep({
    text: decimalPlaces === 0 ? ROUNDING_TEXT.roundToInteger : ROUNDING_TEXT.roundToPlaces,
    parameters: { decimalPlaces, result: rounded },
    line: rounded,
    relation: 'approximates',
    markup: isStatement(rounded)
      ? undefined
      : `${formatTex(line)} \\approx ${formatTex(rounded, [rounded])}`,
  });
}
