import {
  createPower,
  createProduct,
  createRational,
  createSum,
  createVariable,
} from '../../math/builders';
import type { Expression, Relation } from '../../math/expression';
import { containsVariable, getTerms, mapChildren } from '../../math/tree';
import { createTerm, splitTerm } from '../core/term';
import { writePower } from '../polynomials/polynomial-tree';
import { tryCreateForm } from '../symbolic/create-form';
import { areFormsEqual } from '../symbolic/form';
import type { EquationContext } from './strategy';
import { getSubstituteName, solveBySubstituting } from './substitution';

function areEqual(first: Expression, second: Expression): boolean {
  const [firstForm, secondForm] = [tryCreateForm(first), tryCreateForm(second)];
  return firstForm !== null && secondForm !== null && areFormsEqual(firstForm, secondForm);
}

function getVariablePart(term: Expression): Expression {
  return createProduct(splitTerm(term).factors);
}

/** Solves "a·f² + b·f + c = 0" for f = x², x^(1/3), eˣ, log x and so on, through a new variable. */
export function solveQuadraticForm(
  equation: Relation,
  context: EquationContext,
): Expression[] | null {
  const parts = [equation.left, equation.right]
    .flatMap(getTerms)
    .filter((term) => containsVariable(term))
    .map(getVariablePart);
  const isSquareOf = (square: Expression, base: Expression): boolean =>
    areEqual(square, createPower(base, createRational(2)));
  const expression =
    parts.length === 2
      ? parts.find((base) => parts.some((part) => part !== base && isSquareOf(part, base)))
      : undefined;
  if (!expression || expression.kind === 'variable') return null;

  const name = getSubstituteName(context.variable);
  const replaceTerm = (term: Expression): Expression => {
    if (!containsVariable(term)) return term;
    const power = writePower(
      createVariable(name),
      areEqual(getVariablePart(term), expression) ? 1 : 2,
    );
    return createTerm(
      { coefficient: splitTerm(term).coefficient, factors: [power] },
      context.derivation,
    );
  };
  const line = mapChildren(equation, (side) => createSum(getTerms(side).map(replaceTerm)));
  return solveBySubstituting(line, expression, context);
}
