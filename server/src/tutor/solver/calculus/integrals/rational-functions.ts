import Fraction from 'fraction.js';
import { INTEGRAL_TEXT } from '../../../locales/calculus/integrals';
import { createProduct, createQuotient, createRational, createSum } from '../../../math/builders';
import type { Expression, IntegralNode } from '../../../math/expression';
import { isZero } from '../../../math/rational';
import { getTerms, getVariables } from '../../../math/tree';
import { createFactorization, type Factor } from '../../factoring/factorization';
import { getEntry } from '../../matrices/matrix';
import { computeReducedForm } from '../../matrices/row-reduction';
import { dividePolynomials, getPrimitivePart } from '../../polynomials/divisibility';
import {
  createUnivariatePolynomial,
  getCoefficients,
  getDegree,
  multiplyPolynomials,
  raisePolynomial,
  type Polynomial,
} from '../../polynomials/polynomial';
import { readPolynomial, writePolynomial, writePower } from '../../polynomials/polynomial-tree';
import { createForm } from '../../symbolic/create-form';
import {
  isWrittenAlike,
  readPolynomialFraction,
  type PolynomialFraction,
} from '../../symbolic/simplify';
import { writeForm } from '../../symbolic/write-form';
import { computeDerivative } from '../derivatives/rules';
import { rewriteIntegrand, type Technique } from './technique';

const MAX_DENOMINATOR_DEGREE = 6;

function readRationalFunction({ integrand }: IntegralNode): PolynomialFraction | null {
  const fraction =
    getVariables(integrand).length === 1 && readPolynomialFraction(createForm(integrand));
  const degree = fraction ? getDegree(fraction.denominator) : 0;
  return fraction && degree >= 1 && degree <= MAX_DENOMINATOR_DEGREE ? fraction : null;
}

/** Writes a fraction with its sign and its numeric factor in their usual positions. */
function writeFraction(numerator: Expression, denominator: Expression): Expression {
  return writeForm(createForm(createQuotient(numerator, denominator)));
}

/** (x - 3)/(x + 2) becomes 1 - 5/(x + 2). */
export const divideImproperFraction: Technique = (integral) => {
  const fraction = readRationalFunction(integral);
  if (!fraction || getDegree(fraction.numerator) < getDegree(fraction.denominator)) return null;
  const { quotient, remainder } = dividePolynomials(fraction.numerator, fraction.denominator);
  const parameters = { quotient: writePolynomial(quotient), remainder: writePolynomial(remainder) };
  const rest =
    remainder.length > 0
      ? [writeFraction(parameters.remainder, writePolynomial(fraction.denominator))]
      : [];
  return rewriteIntegrand(integral, createSum([...getTerms(parameters.quotient), ...rest]), {
    text: INTEGRAL_TEXT.divide,
    parameters,
  });
};

/** Each unknown coefficient multiplies `numerator` over `factor` to the power `power`. */
interface Unknown {
  numerator: Polynomial;
  factor: Polynomial;
  power: number;
}

/** Over a quadratic factor the numerators are its derivative and 1, which both integrate directly. */
function listUnknowns(factors: Factor[], variable: string): Unknown[] | null {
  const one = createUnivariatePolynomial([1], variable);
  if (factors.some(({ polynomial }) => getDegree(polynomial) > 2)) return null;
  return factors.flatMap(({ polynomial: factor, multiplicity }) => {
    const derivative = readPolynomial(computeDerivative(writePolynomial(factor), variable)) ?? one;
    const numerators = getDegree(factor) === 2 ? [getPrimitivePart(derivative), one] : [one];
    return [...Array(multiplicity).keys()].flatMap((index) =>
      numerators.map((numerator) => ({ numerator, factor, power: index + 1 })),
    );
  });
}

/** 1/(x² - 1) becomes 1/(2(x - 1)) - 1/(2(x + 1)). */
export const splitIntoPartialFractions: Technique = (integral) => {
  const { variable } = integral;
  const fraction = readRationalFunction(integral);
  if (!fraction || getDegree(fraction.numerator) >= getDegree(fraction.denominator)) return null;
  const denominator = writePolynomial(fraction.denominator);
  const factorization = createFactorization(denominator);
  if (!factorization) return null;
  const monomialFactor = {
    polynomial: createUnivariatePolynomial([0, 1], variable),
    multiplicity: getDegree([factorization.monomial]),
  };
  const unknowns = listUnknowns([monomialFactor, ...factorization.factors], variable);
  if (!unknowns) return null;

  const columns = [
    ...unknowns.map(({ numerator, factor, power }) =>
      multiplyPolynomials(
        numerator,
        dividePolynomials(fraction.denominator, raisePolynomial(factor, power)).quotient,
      ),
    ),
    fraction.numerator,
  ].map(getCoefficients);
  const solved = computeReducedForm(
    unknowns.map((_unknown, degree) =>
      columns.map((column) => column?.[degree] ?? new Fraction(0)),
    ),
  );
  const terms = unknowns.flatMap(({ numerator, factor, power }, index) => {
    const coefficient = getEntry(solved, index, unknowns.length);
    const top = createProduct([createRational(coefficient), writePolynomial(numerator)]);
    return isZero(coefficient)
      ? []
      : [writeFraction(top, writePower(writePolynomial(factor), power))];
  });
  const isFactorable = !isWrittenAlike(factorization.result, denominator);
  return rewriteIntegrand(integral, createSum(terms), {
    text: isFactorable ? INTEGRAL_TEXT.partialFractions : INTEGRAL_TEXT.splitNumerator,
    parameters: { factors: factorization.result },
  });
};
