import Fraction from 'fraction.js';
import {
  createConstant,
  createNegation,
  createProduct,
  createQuotient,
  createRational,
  createRoot,
  createSum,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { isNegative, isZero } from '../../math/rational';
import { getFactors, isNumber } from '../../math/tree';
import { createTerm, scaleTerm, splitTerm, type Term } from '../core/term';
import { getCoefficients, type Polynomial } from '../polynomials/polynomial';
import { simplifyExpression } from '../symbolic/simplify';

export interface Quadratic {
  a: Fraction;
  b: Fraction;
  c: Fraction;
}

/** Returns null unless `polynomial` has one variable and degree 2. */
export function readQuadratic(polynomial: Polynomial): Quadratic | null {
  const [c, b, a, ...higher] = getCoefficients(polynomial) ?? [];
  return a && b && c && higher.length === 0 ? { a, b, c } : null;
}

export function getDiscriminant({ a, b, c }: Quadratic): Fraction {
  return b.mul(b).sub(a.mul(c).mul(4));
}

/** Returns the simplified square root of `value`, with the factor i when `value` is negative. */
export function getSquareRootTerm(value: Fraction): Term {
  const { coefficient, factors } = splitTerm(
    simplifyExpression(createRoot(createRational(value.abs()))),
  );
  return { coefficient, factors: isNegative(value) ? [...factors, createConstant('i')] : factors };
}

/** Writes `center` + `offset` as a rational, as (p + q√d)/r, or as a + bi. */
export function writeSurd(center: Fraction, offset: Term): Expression {
  if (offset.factors.length === 0) return createRational(center.add(offset.coefficient));
  const centerTerms = (scale: bigint): Expression[] =>
    isZero(center) ? [] : [createRational(center.mul(scale))];
  const denominator = new Fraction(center.d).lcm(offset.coefficient.d).n;
  const isComplex = offset.factors.some(({ kind }) => kind === 'constant');
  if (isComplex) {
    const magnitude = simplifyExpression(
      createTerm({ coefficient: offset.coefficient.abs(), factors: offset.factors.slice(0, -1) }),
    );
    const imaginaryPart = createProduct([
      ...(isNumber(magnitude, 1) ? [] : getFactors(magnitude)),
      ...offset.factors.slice(-1),
    ]);
    return createSum([
      ...centerTerms(1n),
      isNegative(offset.coefficient) ? createNegation(imaginaryPart) : imaginaryPart,
    ]);
  }
  if (denominator === 1n) return createSum([...centerTerms(1n), createTerm(offset)]);
  if (isZero(center)) return simplifyExpression(createTerm(offset));
  const numerator = createSum([
    ...centerTerms(denominator),
    createTerm(scaleTerm(offset, denominator)),
  ]);
  return createQuotient(numerator, createRational(denominator));
}

/** Returns the distinct roots, complex ones included. Real roots are in ascending order. */
export function getQuadraticRoots(quadratic: Quadratic): Expression[] {
  const doubledLeading = quadratic.a.mul(2);
  const center = quadratic.b.neg().div(doubledLeading);
  const discriminant = getDiscriminant(quadratic);
  if (isZero(discriminant)) return [createRational(center)];
  const offset = scaleTerm(getSquareRootTerm(discriminant), doubledLeading.abs().inverse());
  return [scaleTerm(offset, -1), offset].map((term) => writeSurd(center, term));
}
