import { PARTIAL_FRACTION_TEXT } from '../../../locales/calculus/partial-fractions';
import { createDifference, createProduct, createQuotient, createSum } from '../../../math/builders';
import type { Expression } from '../../../math/expression';
import { containsVariable, getTerms, getVariables, isNumber } from '../../../math/tree';
import { dividePolynomials } from '../../polynomials/divisibility';
import { getDegree, type Polynomial } from '../../polynomials/polynomial';
import { readPolynomial, writePolynomial } from '../../polynomials/polynomial-tree';
import { readCoefficients } from '../../symbolic/coefficients';
import { createForm } from '../../symbolic/create-form';
import { getIntegerExponent, getSingleTerm, isDivisor, type Factor } from '../../symbolic/form';
import {
  factorBrackets,
  factorForm,
  readPolynomialFraction,
  simplifyExpression,
  type PolynomialFraction,
} from '../../symbolic/simplify';
import { writeForm } from '../../symbolic/write-form';
import { computeDerivative } from '../derivatives/rules';
import { createMultiple } from '../expressions';
import { rewriteIntegrand, type Technique } from './technique';

const MAX_DENOMINATOR_DEGREE = 8;

export interface UnivariateFraction extends PolynomialFraction {
  /** The brackets and powers whose product is the denominator. */
  divisors: { polynomial: Polynomial; multiplicity: number }[];
}

export function readUnivariateFraction(expression: Expression): UnivariateFraction | null {
  if (getVariables(expression).length !== 1) return null;
  const form = factorForm(createForm(expression));
  const fraction = readPolynomialFraction(form);
  const degree = fraction ? getDegree(fraction.denominator) : 0;
  if (!fraction || degree < 1 || degree > MAX_DENOMINATOR_DEGREE) return null;
  const divisors = form
    .flatMap(({ factors }) => factors.filter(isDivisor))
    .map((factor) => ({
      polynomial: readPolynomial(factor.base) ?? [],
      multiplicity: -(getIntegerExponent(factor) ?? 0),
    }));
  return { ...fraction, divisors };
}

/** Writes a fraction with its sign and its numeric factor in their usual positions. */
export function writeNormalFraction(numerator: Expression, denominator: Expression): Expression {
  return writeForm(createForm(createQuotient(numerator, denominator)));
}

/** (x - 3)/(x + 2) becomes 1 - 5/(x + 2). */
export const divideImproperFraction: Technique = (integral) => {
  const fraction = readUnivariateFraction(integral.integrand);
  if (!fraction || getDegree(fraction.numerator) < getDegree(fraction.denominator)) return null;
  const { quotient, remainder } = dividePolynomials(fraction.numerator, fraction.denominator);
  const parameters = { quotient: writePolynomial(quotient), remainder: writePolynomial(remainder) };
  const rest =
    remainder.length > 0
      ? [writeNormalFraction(parameters.remainder, writePolynomial(fraction.denominator))]
      : [];
  return rewriteIntegrand(integral, createSum([...getTerms(parameters.quotient), ...rest]), {
    text: PARTIAL_FRACTION_TEXT.divide,
    parameters,
  });
};

/** With letters as coefficients, 1/((x − a)(x − b)) becomes (1/(x − a) − 1/(x − b))/(a − b). */
export const splitLinearFactors: Technique = (integral) => {
  const { integrand, variable } = integral;
  const term = getSingleTerm(factorBrackets(createForm(integrand)));
  const factors = (term?.factors ?? []).filter(({ base }) => containsVariable(base, variable));
  const isLinearDivisor = (factor: Factor): boolean =>
    getIntegerExponent(factor) === -1 &&
    readCoefficients(createForm(factor.base), variable)?.length === 2;
  const [first, second] = factors.map(({ base }) => base);
  if (!first || !second || factors.length > 2 || !factors.every(isLinearDivisor)) return null;
  const [firstSlope, secondSlope] = [
    computeDerivative(first, variable),
    computeDerivative(second, variable),
  ];
  const difference = createDifference(
    createQuotient(firstSlope, first),
    createQuotient(secondSlope, second),
  );
  const divisor = simplifyExpression(
    createDifference(createProduct([firstSlope, second]), createProduct([secondSlope, first])),
  );
  if (isNumber(divisor, 0)) return null;
  const constant = simplifyExpression(
    createQuotient(createProduct([integrand, first, second]), divisor),
  );
  return containsVariable(constant, variable)
    ? null
    : rewriteIntegrand(integral, createMultiple(constant, difference), {
        text: PARTIAL_FRACTION_TEXT.splitLinearFactors,
        parameters: { divisor },
      });
};
