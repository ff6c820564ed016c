import { RATIONAL_EQUATION_TEXT } from '../../locales/equations/fractions';
import { SYSTEM_TEXT } from '../../locales/systems/systems';
import { createEquation, createProduct } from '../../math/builders';
import type { Expression, Relation } from '../../math/expression';
import { containsVariable } from '../../math/tree';
import { readDifference } from '../equations/standard-form';
import {
  getDegree,
  getLeadingCoefficient,
  getPolynomialVariables,
  scalePolynomial,
  subtractPolynomials,
} from '../polynomials/polynomial';
import { addConsequence, isLinearEquation, writeRow, type SystemContext } from './reduce-system';

function crossMultiply(equation: Relation): Relation {
  const splitSide = (
    side: Expression,
  ): { numerator: Expression; denominator: Expression | null } =>
    side.kind === 'quotient' && containsVariable(side.denominator)
      ? side
      : { numerator: side, denominator: null };
  const [left, right] = [splitSide(equation.left), splitSide(equation.right)];
  const multiply = (factor: Expression, divisor: Expression | null): Expression =>
    divisor ? createProduct([factor, divisor]) : factor;
  return createEquation(
    multiply(left.numerator, right.denominator),
    multiply(right.numerator, left.denominator),
  );
}

/** Cross-multiplies proportions such as (x + y)/(x − y) = 3, when that makes all equations linear. */
function clearProportions(context: SystemContext, equations: Relation[]): Relation[] | null {
  const cleared = equations.map(crossMultiply);
  if (!cleared.every(isLinearEquation)) return null;
  addConsequence(context, {
    line: { kind: 'and', parts: cleared },
    text: RATIONAL_EQUATION_TEXT.crossMultiply,
  });
  return cleared;
}

/** Replaces the second of two conics by a line, when their terms of degree 2 are proportional. */
function cancelSquares(context: SystemContext, equations: Relation[]): Relation[] | null {
  const [first, second] = equations;
  const [upper, lower] = equations.map(readDifference);
  if (!first || !second || !upper || !lower || getDegree(upper) !== 2 || getDegree(lower) !== 2)
    return null;
  const multiplier = getLeadingCoefficient(lower).div(getLeadingCoefficient(upper));
  const row = subtractPolynomials(lower, scalePolynomial(upper, multiplier));
  if (getDegree(row) !== 1 || getPolynomialVariables(row).length < 2) return null;
  const line = writeRow(row);
  addConsequence(context, { line, text: SYSTEM_TEXT.cancelSquares, parameters: { multiplier } });
  return [first, line];
}

/** Returns easier equations with all the solutions of the given ones, or those themselves. */
export function simplifySystem(context: SystemContext, equations: Relation[]): Relation[] {
  if (equations.every(isLinearEquation)) return equations;
  return clearProportions(context, equations) ?? cancelSquares(context, equations) ?? equations;
}
