import { createProduct } from '../../math/builders';
import type { Expression } from '../../math/expression';
import type { RuleSteps } from '../core/rewrite';
import type { Polynomial } from '../polynomials/polynomial';
import { writePolynomial } from '../polynomials/polynomial-tree';

export interface Split {
  /** Successive forms of the polynomial, the last being the product of `factors`. */
  steps: RuleSteps;
  factors: Polynomial[];
}

/** Splits a polynomial whose terms have no common factor, or returns null. */
export type Technique = (polynomial: Polynomial) => Split | null;

export function writeFactors(factors: Polynomial[]): Expression {
  return createProduct(factors.map((factor) => writePolynomial(factor)));
}

/** Lists the ways to divide the terms into two groups, of which the first has the leading term. */
export function listPartitions(polynomial: Polynomial): [Polynomial, Polynomial][] {
  return Array.from({ length: 2 ** (polynomial.length - 1) - 1 }, (_item, count) => {
    const isInSecond = (index: number): boolean => (((count + 1) * 2) >> index) % 2 === 1;
    return [
      polynomial.filter((_term, index) => !isInSecond(index)),
      polynomial.filter((_term, index) => isInSecond(index)),
    ];
  });
}
