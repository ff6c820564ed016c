import { FACTORING_TEXT } from '../../locales/factoring/techniques';
import { createNegation, createProduct, createSum } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { isNegative } from '../../math/rational';
import { dividePolynomials, getMonomialGcd } from '../polynomials/divisibility';
import {
  arePolynomialsEqual,
  createPolynomial,
  getLeadingCoefficient,
  type Monomial,
  type Polynomial,
} from '../polynomials/polynomial';
import { writeMonomial, writePolynomial } from '../polynomials/polynomial-tree';
import { negateMonomial, writeFactors, type Split } from './technique';

/** Term indexes of the ways to divide four or six terms into groups. */
const GROUPINGS = [
  [
    [0, 1],
    [2, 3],
  ],
  [
    [0, 2],
    [1, 3],
  ],
  [
    [0, 1],
    [2, 3],
    [4, 5],
  ],
  [
    [0, 1, 2],
    [3, 4, 5],
  ],
];

/** Returns the greatest common factor of the terms, with the sign of the first. */
export function getSignedGcd(polynomial: Polynomial): Monomial {
  const gcd = getMonomialGcd(polynomial);
  return isNegative(getLeadingCoefficient(polynomial)) ? negateMonomial(gcd) : gcd;
}

/** Factors the sum of `groups` when each is a monomial times the same polynomial. */
export function splitGroups(groups: Polynomial[]): Split | null {
  const multipliers = groups.map(getSignedGcd);
  const [common, ...others] = groups.map(
    (group) => dividePolynomials(group, [getSignedGcd(group)]).quotient,
  );
  if (!common || !others.every((other) => arePolynomialsEqual(other, common))) return null;
  const commonNode = writePolynomial(common);
  const writeGroup = (multiplier: Monomial): Expression =>
    isNegative(multiplier.coefficient)
      ? createNegation(writeGroup(negateMonomial(multiplier)))
      : createProduct([writeMonomial(multiplier), commonNode]);
  const factors = [common, createPolynomial(multipliers)];
  return {
    factors,
    steps: [
      {
        result: createSum(groups.map((group) => writePolynomial(group))),
        text: FACTORING_TEXT.groupTerms,
      },
      { result: createSum(multipliers.map(writeGroup)), text: FACTORING_TEXT.factorEachGroup },
      {
        result: writeFactors(factors),

        text: FACTORING_TEXT.factorCommonSum,
        parameters: { common: commonNode },
      },
    ],
  };
}

export function factorByGrouping(polynomial: Polynomial): Split | null {
  for (const grouping of GROUPINGS) {
    if (grouping.flat().length !== polynomial.length) continue;
    const split = splitGroups(
      grouping.map((indexes) => polynomial.filter((_term, index) => indexes.includes(index))),
    );
    if (split) return split;
  }
  return null;
}
