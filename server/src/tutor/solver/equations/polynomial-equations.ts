import { QUADRATIC_TEXT } from '../../locales/equations/quadratics';
import { createEquation, createRational } from '../../math/builders';
import type { Expression, Relation } from '../../math/expression';
import { MathError } from '../../math/math-error';
import { getExactRoot, isZero } from '../../math/rational';
import { containsVariable, isNumber } from '../../math/tree';
import { requireValue } from '../core/assert-supported';
import { countOccurrences } from '../core/inspect-line';
import { applyRules } from '../core/rewrite';
import { createJunction } from '../core/statements';
import { splitTerm } from '../core/term';
import { factorSide } from '../factoring/factorization';
import { getRelation } from '../linear/inverse-operations';
import { isolateTerm } from '../linear/isolate-term';
import { getDegree } from '../polynomials/polynomial';
import { ALGEBRA_RULES } from '../polynomials/rules';
import { isWrittenAlike } from '../symbolic/simplify';
import { solveByCompletingSquare, solveIsolatedPower } from './power-equations';
import { solveQuadraticForm } from './quadratic-form';
import { solveByFormula } from './quadratic-formula';
import { getDiscriminant, readQuadratic, type Quadratic } from './quadratic-roots';
import { readDifference, requirePolynomial, writePrimitiveForm } from './standard-form';
import { solveCases, type EquationContext } from './strategy';

function solveLinear({ derivation, variable }: EquationContext): Expression[] {
  isolateTerm(derivation, variable, ALGEBRA_RULES);
  const { line } = derivation;
  if (line.kind === 'truth' && !line.value) return [];
  if (line.kind === 'relation' && line.left.kind === 'variable') return [line.right];
  throw new MathError('unsupported', 'A branch of the equation has infinitely many roots');
}

/** Solves "product = 0" factor by factor. */
export function solveZeroProduct(
  { left, right }: Relation,
  context: EquationContext,
): Expression[] | null {
  const { coefficient, factors } = splitTerm(left);
  const variableFactors = factors.filter((factor) => containsVariable(factor));
  if (!isNumber(right, 0) || isZero(coefficient) || variableFactors.length < 2) return null;
  const cases = variableFactors
    .map((factor) =>
      factor.kind === 'power' && factor.exponent.kind === 'number' && !isNumber(factor.exponent, 0)
        ? factor.base
        : factor,
    )
    .filter(
      (base, index, bases) => bases.findIndex((other) => isWrittenAlike(other, base)) === index,
    )
    .map((base) => createEquation(base, createRational(0)));
  context.derivation.addStep({
    line: createJunction('or', cases),
    text: QUADRATIC_TEXT.applyZeroProduct,
  });
  return solveCases({ ...context, quadraticMethod: null }, cases);
}

function solveByIsolatingPower(context: EquationContext): Expression[] | null {
  isolateTerm(context.derivation, context.variable);
  return solveIsolatedPower(getRelation(context.derivation), context);
}

function solveByFactoring(context: EquationContext): Expression[] | null {
  factorSide(context.derivation, 'left');
  const equation = getRelation(context.derivation);
  return solveZeroProduct(equation, context) ?? solveIsolatedPower(equation, context);
}

function solveQuadratic(quadratic: Quadratic, context: EquationContext): Expression[] | null {
  const { quadraticMethod } = context;
  const discriminant = getDiscriminant(quadratic);
  const isFactorable = getExactRoot(discriminant, 2) !== null;
  if (quadraticMethod === 'formula') return solveByFormula(quadratic, context);
  if (quadraticMethod === 'factoring' && isFactorable) return solveByFactoring(context);
  if (isZero(quadratic.b)) return solveByIsolatingPower(context);
  if (quadraticMethod === 'completingSquare' || quadraticMethod === 'squareRoot')
    return solveByCompletingSquare(quadratic, context);
  return isFactorable ? solveByFactoring(context) : solveByFormula(quadratic, context);
}

export function solvePolynomialEquation(
  equation: Relation,
  context: EquationContext,
): Expression[] | null {
  const difference = readDifference(equation);
  if (!difference) return null;
  const degree = getDegree(difference);
  if (degree <= 1) return solveLinear(context);

  const { derivation, variable, quadraticMethod, allowsComplexRoots } = context;
  const factoredRoots =
    quadraticMethod === null || quadraticMethod === 'factoring'
      ? solveZeroProduct(equation, context)
      : null;
  if (factoredRoots) return factoredRoots;
  const prefersRoot =
    quadraticMethod !== 'formula' &&
    quadraticMethod !== 'factoring' &&
    (degree === 2 || !allowsComplexRoots);
  const isolatedRoots =
    prefersRoot && countOccurrences(equation, variable) === 1
      ? solveByIsolatingPower(context)
      : null;
  if (isolatedRoots) return isolatedRoots;

  if (quadraticMethod === 'completingSquare' || quadraticMethod === 'squareRoot') {
    applyRules(derivation, ALGEBRA_RULES);
    const expanded = getRelation(derivation);
    const leftSide = readQuadratic(requirePolynomial(expanded.left));
    if (leftSide && !isZero(leftSide.b) && !containsVariable(expanded.right)) {
      return solveByCompletingSquare(leftSide, context);
    }
  }
  const polynomial = writePrimitiveForm(derivation);
  const quadratic = readQuadratic(polynomial);
  const roots = quadratic
    ? solveQuadratic(quadratic, context)
    : (solveByFactoring(context) ??
      solveQuadraticForm(getRelation(derivation), context) ??
      (polynomial.length <= 2 ? solveByIsolatingPower(context) : null));
  return requireValue(roots, 'a polynomial that factors');
}
