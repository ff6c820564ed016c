import type { FunctionName } from '../math/expression';
import {
  ONE,
  applyFunction,
  createEstimate,
  createNonZeroEstimate,
  divideEstimates,
  isEstimate,
  multiplyEstimates,
  type Estimate,
  type Evaluation,
} from './estimate';

const MAX_ANGLE_ERROR = 1e-3;
const MAX_FACTORIAL_ARGUMENT = 170;

export const REAL_FUNCTIONS: Record<FunctionName, (argument: Estimate) => Evaluation> = {
  abs: ({ value, error }) => ({ value: Math.abs(value), error }),
  factorial: computeFactorial,
  percent: (argument) => multiplyEstimates(argument, createEstimate(0.01)),
  degrees: (argument) => multiplyEstimates(argument, createEstimate(Math.PI / 180)),
  sin: computeSine,
  cos: computeCosine,
  tan: (angle) => divideEstimates(computeSine(angle), computeCosine(angle)),
  sec: (angle) => divideEstimates(ONE, computeCosine(angle)),
  csc: (angle) => divideEstimates(ONE, computeSine(angle)),
  cot: (angle) => divideEstimates(computeCosine(angle), computeSine(angle)),
  arcsin: (argument) => applyFunction(clampToUnitInterval(argument), Math.asin),
  arccos: (argument) => applyFunction(clampToUnitInterval(argument), Math.acos),
  arctan: (argument) => applyFunction(argument, Math.atan),
  sinh: (argument) => applyFunction(argument, Math.sinh),
  cosh: (argument) => applyFunction(argument, Math.cosh),
  tanh: (argument) => applyFunction(argument, Math.tanh),
  arcsec: (argument) => applyFunction(argument, (value) => Math.acos(1 / value)),
  arccsc: (argument) => applyFunction(argument, (value) => Math.asin(1 / value)),
  arccot: (argument) => applyFunction(argument, (value) => Math.PI / 2 - Math.atan(value)),
  sech: (argument) => divideEstimates(ONE, applyFunction(argument, Math.cosh)),
  csch: (argument) => divideEstimates(ONE, applyFunction(argument, Math.sinh)),
  coth: (argument) => divideEstimates(ONE, applyFunction(argument, Math.tanh)),
  arcsinh: (argument) => applyFunction(argument, Math.asinh),
  arccosh: (argument) => applyFunction(argument, Math.acosh),
  arctanh: (argument) => applyFunction(argument, Math.atanh),
};

function computeSine({ value, error }: Estimate): Evaluation {
  return error < MAX_ANGLE_ERROR ? createEstimate(Math.sin(value), error) : 'unknown';
}

function computeCosine({ value, error }: Estimate): Evaluation {
  return error < MAX_ANGLE_ERROR ? createEstimate(Math.cos(value), error) : 'unknown';
}

/** Returns ±1 for an argument that exceeds it only by rounding error. */
function clampToUnitInterval(argument: Estimate): Estimate {
  const excess = Math.abs(argument.value) - 1;
  if (excess <= 0 || excess > argument.error) return argument;
  return { value: Math.sign(argument.value), error: 2 * argument.error };
}

/** Returns the integer that `estimate` equals within its error, or null. */
export function getInteger({ value, error }: Estimate): number | null {
  const integer = Math.round(value);
  return Math.abs(value - integer) <= error && error < 1e-6 ? integer : null;
}

function computeFactorial(argument: Estimate): Evaluation {
  const integer = getInteger(argument);
  if (integer === null || integer > MAX_FACTORIAL_ARGUMENT) return 'unknown';
  if (integer < 0) return 'undefined';
  let product = 1;
  for (let factor = 2; factor <= integer; factor++) product *= factor;
  return createEstimate(product, product * integer * Number.EPSILON);
}

export function computeNaturalLogarithm(argument: Evaluation): Evaluation {
  if (!isEstimate(argument)) return argument;
  if (argument.value === 0 && argument.error > 1e-6) return 'unknown';
  return argument.value > 0 ? applyFunction(argument, Math.log) : 'undefined';
}

/** Returns |base| raised to `exponent`. */
export function raiseMagnitude(base: Estimate, exponent: Estimate): Evaluation {
  const magnitude = Math.abs(base.value);
  if (magnitude === 0) {
    if (exponent.value > 0) return createEstimate(0, base.error ** exponent.value);
    return exponent.value < 0 && base.error < 1e-6 ? 'undefined' : 'unknown';
  }
  const value = magnitude ** exponent.value;
  if (!Number.isFinite(value)) return 'unknown';
  const logarithmError =
    (Math.abs(exponent.value) * base.error) / Math.abs(magnitude - base.error) +
    Math.abs(Math.log(magnitude)) * exponent.error;
  return createNonZeroEstimate(value, value * Math.expm1(logarithmError));
}
