import { PARTIAL_FRACTION_TEXT } from '../../../locales/calculus/partial-fractions';
import { createQuotient, createSum } from '../../../math/builders';
import type { Expression } from '../../../math/expression';
import { getTerms, getVariables } from '../../../math/tree';
import { dividePolynomials } from '../../polynomials/divisibility';
import { getDegree, type Polynomial } from '../../polynomials/polynomial';
import { readPolynomial, writePolynomial } from '../../polynomials/polynomial-tree';
import { createForm } from '../../symbolic/create-form';
import { getIntegerExponent, isDivisor } from '../../symbolic/form';
import {
  factorForm,
  readPolynomialFraction,
  type PolynomialFraction,
} from '../../symbolic/simplify';
import { writeForm } from '../../symbolic/write-form';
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
