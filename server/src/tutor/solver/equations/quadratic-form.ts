import { SUBSTITUTION_TEXT } from '../../locales/equations/substitution';
import {
  createDifference,
  createEquation,
  createPower,
  createProduct,
  createRational,
  createSum,
  createVariable,
} from '../../math/builders';
import type { Expression, Relation } from '../../math/expression';
import { MathError } from '../../math/math-error';
import { containsVariable, getTerms, mapChildren, substituteVariable } from '../../math/tree';
import { verifyStep } from '../../verifier/verify-step';
import { createTerm, splitTerm } from '../core/term';
import { writePower } from '../polynomials/polynomial-tree';
import { tryCreateForm } from '../symbolic/create-form';
import { areFormsEqual } from '../symbolic/form';
import { continueWith, isComplexValue, type EquationContext } from './strategy';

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

  const name = context.variable === 'u' ? 'w' : 'u';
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
  const restored = substituteVariable(line, name, expression);
  const verification = verifyStep(
    createDifference(equation.left, equation.right),
    createDifference(restored.left, restored.right),
    'equivalent',
  );
  const parameters = { name, expression, variable: createVariable(context.variable) };
  const values = continueWith(
    { ...context, variable: name },
    {
      line,
      relation: 'start',
      claim: verification === 'verified',
      text: SUBSTITUTION_TEXT.substituteVariable,
      parameters,
    },
  );
  if (values.some(isComplexValue))
    throw new MathError('unsupported', `A value of ${name} is not real`);
  return values.flatMap((value) =>
    continueWith(context, {
      line: createEquation(expression, value),
      relation: 'start',
      text: SUBSTITUTION_TEXT.substituteBack,
      parameters,
    }),
  );
}
