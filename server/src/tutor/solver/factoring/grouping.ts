import { FACTORING_TEXT } from '../../locales/factoring/techniques';
import { createNegation, createProduct, createSum } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { isNegative } from '../../math/rational';
import type { RuleSteps } from '../core/rewrite';
import { dividePolynomials, getMonomialGcd, getPolynomialGcd } from '../polynomials/divisibility';
import {
  addPolynomials,
  arePolynomialsEqual,
  createPolynomial,
  getLeadingCoefficient,
  getPolynomialVariables,
  negateMonomial,
  type Monomial,
  type Polynomial,
} from '../polynomials/polynomial';
import { writePolynomial } from '../polynomials/polynomial-tree';
import { listPartitions, writeFactors, type Split } from './technique';

const MAX_GROUPED_TERM_COUNT = 6;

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

/** Writes the product with its sign outside. */
function writeMultiple(cofactor: Polynomial, common: Expression): Expression {
  if (isNegative(getLeadingCoefficient(cofactor))) {
    return createNegation(writeMultiple(cofactor.map(negateMonomial), common));
  }
  return createProduct([writePolynomial(cofactor), common]);
}

/** The first of `factors` is the one that the groups have in common. */
function createGroupingSteps(
  groups: Polynomial[],
  multiples: Expression[],
  factors: Polynomial[],
): RuleSteps {
  return [
    {
      result: createSum(groups.map((group) => writePolynomial(group))),
      text: FACTORING_TEXT.groupTerms,
    },
    { result: createSum(multiples), text: FACTORING_TEXT.factorEachGroup },
    {
      result: writeFactors(factors),
      text: FACTORING_TEXT.factorCommonSum,
      parameters: { common: writePolynomial(factors[0] ?? []) },
    },
  ];
}

/** Factors the sum of `groups` when each is a monomial times the same polynomial. */
export function splitGroups(groups: Polynomial[]): Split | null {
  const multipliers = groups.map(getSignedGcd);
  const [common, ...others] = groups.map(
    (group) => dividePolynomials(group, [getSignedGcd(group)]).quotient,
  );
  if (!common || !others.every((other) => arePolynomialsEqual(other, common))) return null;
  const commonNode = writePolynomial(common);
  const factors = [common, createPolynomial(multipliers)];
  const multiples = multipliers.map((multiplier) => writeMultiple([multiplier], commonNode));
  return { factors, steps: createGroupingSteps(groups, multiples, factors) };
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

/** x² - y² + x + y has two groups, of which one is a special product, with the factor x + y. */
export function factorByUnevenGrouping(polynomial: Polynomial): Split | null {
  const isCandidate = polynomial.length >= 4 && polynomial.length <= MAX_GROUPED_TERM_COUNT;
  if (!isCandidate || getPolynomialVariables(polynomial).length < 2) return null;
  for (const groups of listPartitions(polynomial)) {
    const common = groups.every(({ length }) => length > 1) ? getPolynomialGcd(...groups) : [];
    if (common.length < 2) continue;
    const commonNode = writePolynomial(common);
    const cofactors = groups.map((group) => dividePolynomials(group, common).quotient);
    const factors = [common, addPolynomials(...cofactors)];
    const multiples = cofactors.map((cofactor) => writeMultiple(cofactor, commonNode));
    return { factors, steps: createGroupingSteps(groups, multiples, factors) };
  }
  return null;
}
