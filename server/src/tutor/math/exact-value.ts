import Fraction from 'fraction.js';
import type { CallNode, Expression } from './expression';
import { MathError } from './math-error';
import { getExactRoot, isInteger, isNegative, isZero } from './rational';

/** About 600 decimal digits. */
const MAX_RESULT_BIT_COUNT = 2000;
const MAX_ROOT_INDEX = 100;
const MAX_FACTORIAL_ARGUMENT = 200;

function computePower(base: Fraction, exponent: Fraction): Fraction | null {
  if (isZero(base) && isZero(exponent)) throw new MathError('undefined_value', '0^0 is undefined');
  if (isZero(base) && isNegative(exponent)) {
    throw new MathError('division_by_zero', '0 is raised to a negative exponent');
  }
  if (exponent.d > MAX_ROOT_INDEX) return null;
  const root = getExactRoot(base, Number(exponent.d));
  if (!root) return null;
  const bitCount = Math.log2(Number(root.n > root.d ? root.n : root.d)) * Number(exponent.n);
  if (!(bitCount <= MAX_RESULT_BIT_COUNT)) {
    throw new MathError('too_large', `The power exceeds ${MAX_RESULT_BIT_COUNT} bits`);
  }
  return root.pow(exponent.s * exponent.n);
}

function computeFactorial(argument: Fraction): Fraction {
  if (!isInteger(argument) || isNegative(argument)) {
    throw new MathError('undefined_value', 'The factorial argument must be a whole number');
  }
  if (argument.gt(MAX_FACTORIAL_ARGUMENT)) {
    throw new MathError('too_large', `The factorial argument exceeds ${MAX_FACTORIAL_ARGUMENT}`);
  }
  let product = 1n;
  for (let factor = 2n; factor <= argument.n; factor += 1n) product *= factor;
  return new Fraction(product);
}

function computeCall({ name, argument }: CallNode): Fraction | null {
  const value = computeExactValue(argument);
  if (!value) return null;
  if (name === 'abs') return value.abs();
  if (name === 'percent') return value.div(100);
  return name === 'factorial' ? computeFactorial(value) : null;
}

function foldValues(
  operands: Expression[],
  combine: (first: Fraction, second: Fraction) => Fraction,
): Fraction | null {
  let result: Fraction | null = null;
  for (const operand of operands) {
    const value = computeExactValue(operand);
    if (!value) return null;
    result = result ? combine(result, value) : value;
  }
  return result;
}

/**
 * Returns the rational value of `expression`, or null when it has a variable or an irrational part.
 * Throws `MathError` when the value is undefined or too large.
 */
export function computeExactValue(expression: Expression): Fraction | null {
  switch (expression.kind) {
    case 'number':
      return expression.value;
    case 'mixedNumber':
      return new Fraction(expression.numerator, expression.denominator).add(expression.whole);
    case 'negation':
      return computeExactValue(expression.operand)?.neg() ?? null;
    case 'sum':
      return foldValues(expression.terms, (first, second) => first.add(second));
    case 'product':
      return foldValues(expression.factors, (first, second) => first.mul(second));
    case 'quotient': {
      const denominator = computeExactValue(expression.denominator);
      if (denominator && isZero(denominator)) {
        throw new MathError('division_by_zero', 'A denominator equals 0');
      }
      return denominator && (computeExactValue(expression.numerator)?.div(denominator) ?? null);
    }
    case 'power': {
      const base = computeExactValue(expression.base);
      const exponent = base && computeExactValue(expression.exponent);
      return base && exponent && computePower(base, exponent);
    }
    case 'root': {
      const radicand = computeExactValue(expression.radicand);
      return radicand && getExactRoot(radicand, expression.index);
    }
    case 'call':
      return computeCall(expression);
    default:
      return null;
  }
}

/** Like `computeExactValue`, but returns null for an undefined or oversized value too. */
export function getExactValue(expression: Expression): Fraction | null {
  try {
    return computeExactValue(expression);
  } catch (error) {
    if (error instanceof MathError) return null;
    throw error;
  }
}
