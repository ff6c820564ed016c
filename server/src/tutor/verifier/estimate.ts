/**
 * Floating-point arithmetic with a running error bound. Two values are equal when they differ by
 * less than their own rounding errors, so no fixed tolerance has to suit both 1e-34 and 1e23.
 */
export interface Estimate {
  value: number;
  /** Upper bound on the absolute error of `value`. */
  error: number;
}

/**
 * `undefined` means that the expression has no real value. `unknown` means that it may have one
 * that floating point cannot find: overflow, underflow or a method that did not converge.
 */
export type Evaluation = Estimate | 'undefined' | 'unknown';

export type Comparison = 'equal' | 'different' | 'unknown';

export const ZERO: Estimate = { value: 0, error: 0 };
export const ONE: Estimate = { value: 1, error: 0 };

const ROUNDING_ERROR = 2 * Number.EPSILON;
const MIN_MAGNITUDE = 1e-290;
/** A match with a larger relative error than this is not evidence of equality. */
const MAX_RELATIVE_ERROR = 1e-6;

export function isEstimate(evaluation: Evaluation): evaluation is Estimate {
  return typeof evaluation !== 'string';
}

/** Adds one rounding error to `inheritedError`. A value within its error of 0 becomes exactly 0. */
export function createEstimate(value: number, inheritedError = 0): Evaluation {
  if (Number.isNaN(value)) return 'undefined';
  const magnitude = Math.abs(value);
  const error = inheritedError + magnitude * ROUNDING_ERROR;
  if (!Number.isFinite(error)) return 'unknown';
  return magnitude <= error ? { value: 0, error: error + magnitude } : { value, error };
}

/** Like `createEstimate`, for a result that is known not to be 0 and may have underflowed. */
export function createNonZeroEstimate(value: number, inheritedError: number): Evaluation {
  const magnitude = Math.abs(value);
  if (magnitude < MIN_MAGNITUDE || magnitude <= inheritedError) return 'unknown';
  return createEstimate(value, inheritedError);
}

export function negateEstimate(operand: Evaluation): Evaluation {
  return isEstimate(operand) ? { value: -operand.value, error: operand.error } : operand;
}

export function addEstimates(left: Evaluation, right: Evaluation): Evaluation {
  if (!isEstimate(left)) return left;
  if (!isEstimate(right)) return right;
  if (!Number.isFinite(left.value)) return 'unknown';
  return createEstimate(left.value + right.value, left.error + right.error);
}

export function subtractEstimates(left: Evaluation, right: Evaluation): Evaluation {
  return addEstimates(left, negateEstimate(right));
}

export function multiplyEstimates(left: Evaluation, right: Evaluation): Evaluation {
  if (!isEstimate(left)) return left;
  if (!isEstimate(right)) return right;
  const value = left.value * right.value;
  if (!Number.isFinite(value)) return 'unknown';
  const error =
    Math.abs(left.value) * right.error +
    Math.abs(right.value) * left.error +
    left.error * right.error;
  const hasZeroFactor = left.value === 0 || right.value === 0;
  return hasZeroFactor ? createEstimate(0, error) : createNonZeroEstimate(value, error);
}

export function divideEstimates(numerator: Evaluation, denominator: Evaluation): Evaluation {
  if (!isEstimate(numerator)) return numerator;
  if (!isEstimate(denominator)) return denominator;
  if (denominator.value === 0)
    return denominator.error < MAX_RELATIVE_ERROR ? 'undefined' : 'unknown';
  const magnitude = Math.abs(denominator.value);
  if (magnitude <= denominator.error) return 'unknown';
  const reciprocalError = denominator.error / magnitude / (magnitude - denominator.error);
  return multiplyEstimates(
    numerator,
    createNonZeroEstimate(1 / denominator.value, reciprocalError),
  );
}

/** Applies a function that is monotonic within the error of `argument`. */
export function applyFunction(
  argument: Evaluation,
  compute: (value: number) => number,
): Evaluation {
  if (!isEstimate(argument)) return argument;
  const value = compute(argument.value);
  const below = compute(argument.value - argument.error);
  const above = compute(argument.value + argument.error);
  // A NaN bound lies outside the function's domain and adds no error.
  const error = Math.max(Math.abs(below - value) || 0, Math.abs(above - value) || 0);
  return createEstimate(value, error);
}

export function compareEstimates(left: Estimate, right: Estimate): Comparison {
  if (!Number.isFinite(left.value) || !Number.isFinite(right.value)) {
    return left.value === right.value ? 'equal' : 'different';
  }
  const error = left.error + right.error;
  if (Math.abs(left.value - right.value) > 2 * error) return 'different';
  const scale = Math.max(1, Math.abs(left.value), Math.abs(right.value));
  return error <= MAX_RELATIVE_ERROR * scale ? 'equal' : 'unknown';
}
