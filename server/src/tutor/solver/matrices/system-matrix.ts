import Fraction from 'fraction.js';
import type { Relation } from '../../math/expression';
import { evaluatePolynomial } from '../polynomials/polynomial';
import { getLinearCoefficient, readEquationRow } from '../systems/reduce-system';
import type { Matrix } from './matrix';

interface SystemMatrices {
  coefficients: Matrix;
  /** One column. */
  constants: Matrix;
  augmented: Matrix;
}

/** Returns the matrices of the linear `equations`, with one column per item of `variables`. */
export function createSystemMatrices(equations: Relation[], variables: string[]): SystemMatrices {
  const zero = new Fraction(0);
  const augmented = equations
    .map(readEquationRow)
    .map((row) => [
      ...variables.map((name) => getLinearCoefficient(row, name) ?? zero),
      evaluatePolynomial(row, zero).neg(),
    ]);
  return {
    coefficients: augmented.map((row) => row.slice(0, -1)),
    constants: augmented.map((row) => row.slice(-1)),
    augmented,
  };
}
