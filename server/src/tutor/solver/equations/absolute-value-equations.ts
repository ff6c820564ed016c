import { RADICAL_EQUATION_TEXT } from '../../locales/equations/radicals';
import { ROOT_TEXT } from '../../locales/equations/roots';
import { createEquation, createOpposite } from '../../math/builders';
import type { Expression, Relation } from '../../math/expression';
import { containsVariable, isAbsoluteValue, isNumber } from '../../math/tree';
import { evaluateNumeric } from '../../verifier/evaluate';
import { assertSupported } from '../core/assert-supported';
import { getIrrationalParts } from '../core/inspect-line';
import { createJunction } from '../core/statements';
import { createTerm, splitTerm } from '../core/term';
import { concludeImpossible } from './common-steps';
import { isolateIrrationalTerm } from './radical-equations';
import { continueWith, solveCases, type EquationContext } from './strategy';

export function solveAbsoluteValueEquation(
  equation: Relation,
  context: EquationContext,
): Expression[] | null {
  if (!getIrrationalParts(equation).some(isAbsoluteValue)) return null;
  // The rational strategy clears a denominator first.
  if (equation.left.kind === 'quotient' && containsVariable(equation.left.denominator)) return null;
  const { left, right } = isolateIrrationalTerm(context);
  const { coefficient, factors } = splitTerm(left);
  assertSupported(factors.some(isAbsoluteValue), 'an absolute value as a factor');
  const inside = createTerm({
    coefficient,
    factors: factors.map((factor) => (isAbsoluteValue(factor) ? factor.argument : factor)),
  });
  const isNonNegative = coefficient.gt(0) && factors.every(isAbsoluteValue);
  if (isNonNegative && evaluateNumeric(right) < 0)
    return concludeImpossible(context.derivation, ROOT_TEXT.neverNegative);
  if (isNumber(right, 0)) {
    return continueWith(context, {
      line: createEquation(inside, right),
      text: ROOT_TEXT.onlyZero,
      parameters: { expression: inside },
    });
  }
  const value = isAbsoluteValue(right) ? right.argument : right;
  const cases = [value, createOpposite(value)].map((side) => createEquation(inside, side));
  context.derivation.addStep({
    line: createJunction('or', cases),
    relation: containsVariable(value) || !isNonNegative ? 'implies' : 'equivalent',
    text: RADICAL_EQUATION_TEXT.splitAbsoluteValue,
    parameters: { value },
  });
  return solveCases(context, cases);
}
