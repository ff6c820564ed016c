import Complex from 'complex.js';
import type { Relation, Statement } from '../math/expression';
import { containsVariable } from '../math/tree';
import type { Verification } from '../solution';
import type { SetRelation } from './compare-on-number-line';
import { compareComplex, evaluateComplex, isComplex } from './evaluate-complex';
import { getParts, getResidual } from './line-features';
import { findComplexRoots } from './polynomial';
import { convertToRationalFunction } from './rational-function';
import { combineVerifications } from './verdicts';

const REAL_AXIS_TOLERANCE = 1e-4;

/** Compares the roots of two polynomial equations, or lists of them, over the complex numbers. */
export function compareComplexRoots(
  previous: Statement,
  current: Statement,
  variable: string,
  relation: SetRelation,
): Verification {
  const previousRoots = findStatementRoots(previous, variable);
  const currentRoots = findStatementRoots(current, variable);
  if (!previousRoots || !currentRoots) return 'unchecked';
  // A line with no complex number may discard the non-real roots.
  const requiredRoots = isComplex(current) ? previousRoots : previousRoots.filter(isReal);
  const verifications = [
    ...requiredRoots.map((root) => findRoot(root, currentRoots)),
    ...(relation === 'equivalent' ? currentRoots.map((root) => findRoot(root, previousRoots)) : []),
  ];
  return verifications.length === 0 && previousRoots.length > 0
    ? 'verified'
    : combineVerifications(verifications);
}

/** True when each statement has a non-real root that the other lacks, as x² = -1 and x² = -4. */
export function hasConflictingComplexRoots(
  previous: Statement,
  current: Statement,
  variable: string,
): boolean {
  const hasExtraRoot = (roots: Complex[], otherRoots: Complex[]): boolean =>
    roots.some((root) => !isReal(root) && findRoot(root, otherRoots) === 'refuted');
  const currentRoots = findStatementRoots(current, variable);
  if (!currentRoots || currentRoots.every(isReal)) return false;
  const previousRoots = findStatementRoots(previous, variable);
  if (!previousRoots) return false;
  return hasExtraRoot(previousRoots, currentRoots) && hasExtraRoot(currentRoots, previousRoots);
}

function isReal(root: Complex): boolean {
  return Math.abs(root.im) <= REAL_AXIS_TOLERANCE * root.abs();
}

function findRoot(root: Complex, roots: Complex[]): Verification {
  const comparisons = roots.map((other) => compareComplex(root, other));
  if (comparisons.includes('equal')) return 'verified';
  return comparisons.includes('unknown') ? 'unchecked' : 'refuted';
}

function findStatementRoots(statement: Statement, variable: string): Complex[] | null {
  if (statement.kind === 'truth') return statement.value ? null : [];
  const roots: Complex[] = [];
  for (const part of getParts(statement, 'or')) {
    const isEquation = part.kind === 'relation' && part.operator === '=';
    const partRoots = isEquation ? findEquationRoots(part, variable) : null;
    if (!partRoots) return null;
    roots.push(...partRoots);
  }
  return roots;
}

function findEquationRoots(equation: Relation, variable: string): Complex[] | null {
  const { left, right } = equation;
  if (left.kind === 'variable' && !containsVariable(right, variable))
    return [evaluateComplex(right, {})];

  const residual = getResidual(equation);
  const rational = convertToRationalFunction(residual, variable, {});
  if (rational) {
    if (rational.numerator.length === 0) return null;
    const poles = findComplexRoots(rational.denominator);
    const roots = findComplexRoots(rational.numerator);
    return roots.filter((root) => findRoot(root, poles) === 'refuted');
  }

  // With complex coefficients, only a linear equation is solved.
  const evaluateAt = (position: Complex): Complex =>
    evaluateComplex(residual, { [variable]: position });
  const intercept = evaluateAt(Complex.ZERO);
  const slope = evaluateAt(Complex.ONE).sub(intercept);
  const probe = new Complex(1.3719043, 0.4318257);
  const isLinear = compareComplex(evaluateAt(probe), slope.mul(probe).add(intercept)) === 'equal';
  return isLinear && !slope.isZero() ? [intercept.neg().div(slope)] : null;
}
