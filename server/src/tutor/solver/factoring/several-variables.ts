import Fraction from 'fraction.js';
import { SPECIAL_PRODUCT_TEXT } from '../../locales/factoring/special-products';
import { FACTORING_TEXT } from '../../locales/factoring/techniques';
import { createSum } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { createTerm } from '../core/term';
import {
  dividePolynomials,
  getContent,
  getPolynomialGcd,
  getPolynomialRoot,
} from '../polynomials/divisibility';
import {
  addPolynomials,
  arePolynomialsEqual,
  collectPowers,
  createMonomial,
  createPolynomial,
  getDegree,
  getLeadingCoefficient,
  getMonomialRoot,
  getPolynomialVariables,
  multiplyMonomials,
  multiplyPolynomials,
  raisePolynomial,
  scalePolynomial,
  subtractPolynomials,
  type Polynomial,
} from '../polynomials/polynomial';
import { writeMonomial, writePolynomial } from '../polynomials/polynomial-tree';
import { writeFactors, type Split } from './technique';

/** Writes `polynomial` in descending powers of `variable`, with each coefficient in brackets. */
export function writeInPowers(polynomial: Polynomial, variable: string): Expression {
  const terms = collectPowers(polynomial, variable).flatMap((coefficient, exponent) => {
    const power = createMonomial(1, { [variable]: exponent });
    if (coefficient.length < 2)
      return coefficient.map((term) => writeMonomial(multiplyMonomials(term, power)));
    const sign = getLeadingCoefficient(coefficient).s;
    const factors = [
      writePolynomial(scalePolynomial(coefficient, sign)),
      ...(exponent > 0 ? [writeMonomial(power)] : []),
    ];
    return createTerm({ coefficient: new Fraction(sign), factors });
  });
  return createSum(terms.reverse());
}

/** Returns a factor of a quadratic in `variable` whose discriminant is the square of a polynomial. */
function findQuadraticFactor(polynomial: Polynomial, variable: string): Polynomial | null {
  const [c, b, a, ...higher] = collectPowers(polynomial, variable);
  if (!a || !b || !c || higher.length > 0) return null;
  const discriminant = subtractPolynomials(
    raisePolynomial(b, 2),
    scalePolynomial(multiplyPolynomials(a, c), 4),
  );
  const root = discriminant.length === 0 ? [] : getPolynomialRoot(discriminant, 2);
  const leading = multiplyPolynomials(a, [createMonomial(2, { [variable]: 1 })]);
  return root && getPolynomialGcd(polynomial, addPolynomials(leading, b, root));
}

/** Collects the powers of one variable, and finds a factor of every coefficient or of the quadratic. */
export function factorInOneVariable(polynomial: Polynomial): Split | null {
  const variables = getPolynomialVariables(polynomial);
  for (const variable of variables.length > 1 ? variables : []) {
    const content = getContent(polynomial, variable);
    const hasContent = getDegree(content) > 0;
    const common = hasContent ? content : findQuadraticFactor(polynomial, variable);
    if (!common) continue;
    const factors = [common, dividePolynomials(polynomial, common).quotient];
    const parameters = { variable, common: writePolynomial(common) };
    const text = hasContent ? FACTORING_TEXT.factorCommonSum : FACTORING_TEXT.factorAsQuadratic;
    return {
      factors,
      steps: [
        {
          result: writeInPowers(polynomial, variable),
          text: FACTORING_TEXT.collectPowers,
          parameters,
        },
        { result: writeFactors(factors), text, parameters },
      ],
    };
  }
  return null;
}

/** a³ + b³ + c³ - 3abc. */
export function factorThreeCubes(polynomial: Polynomial): Split | null {
  for (const product of polynomial.length === 4 ? polynomial : []) {
    const roots = polynomial
      .filter((term) => term !== product)
      .flatMap((term) => getMonomialRoot(term, 3) ?? []);
    const [a, b, c] = roots.map((root) => writeMonomial(root));
    const expected = scalePolynomial(multiplyPolynomials(...roots.map((root) => [root])), -3);
    if (!a || !b || !c || !arePolynomialsEqual(expected, [product])) continue;
    const factors = [roots, dividePolynomials(polynomial, createPolynomial(roots)).quotient];
    return {
      factors,
      steps: [
        {
          result: writeFactors(factors),
          text: SPECIAL_PRODUCT_TEXT.threeCubes,
          parameters: { a, b, c },
        },
      ],
    };
  }
  return null;
}
