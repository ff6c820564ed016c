import Fraction from 'fraction.js';
import type { Numeric } from '../../math/builders';
import { MathError } from '../../math/math-error';
import { getExactRoot, isZero } from '../../math/rational';

const MAX_TERM_PRODUCT_COUNT = 2500;

export interface Monomial {
  coefficient: Fraction;
  /** Positive integer exponents by variable name. */
  exponents: Readonly<Record<string, number>>;
}

/** Non-zero terms in descending order: by total degree, then alphabetically. Zero has no terms. */
export type Polynomial = readonly Monomial[];

export function getExponent(monomial: Monomial, variable: string): number {
  return monomial.exponents[variable] ?? 0;
}

/** Returns the variable names of `polynomial` in alphabetical order. */
export function getPolynomialVariables(polynomial: Polynomial): string[] {
  return [...new Set(polynomial.flatMap(({ exponents }) => Object.keys(exponents)))].sort();
}

function getTotalDegree({ exponents }: Monomial): number {
  return Object.values(exponents).reduce((sum, exponent) => sum + exponent, 0);
}

/** Negative when `first` precedes `second`, and 0 for like terms. */
export function compareMonomials(first: Monomial, second: Monomial): number {
  const degreeDifference = getTotalDegree(second) - getTotalDegree(first);
  if (degreeDifference !== 0) return degreeDifference;
  for (const variable of getPolynomialVariables([first, second])) {
    const difference = getExponent(second, variable) - getExponent(first, variable);
    if (difference !== 0) return difference;
  }
  return 0;
}

/** Creates a monomial, dropping the variables whose exponent is 0. */
export function createMonomial(
  coefficient: Numeric,
  exponents: Monomial['exponents'] = {},
): Monomial {
  return {
    coefficient: new Fraction(coefficient),
    exponents: Object.fromEntries(Object.entries(exponents).filter(([, value]) => value !== 0)),
  };
}

/** Combines like terms and sorts them. */
export function createPolynomial(monomials: readonly Monomial[]): Polynomial {
  const terms: Monomial[] = [];
  for (const monomial of monomials.toSorted(compareMonomials)) {
    const last = terms.at(-1);
    if (last && compareMonomials(last, monomial) === 0) {
      terms[terms.length - 1] = {
        ...last,
        coefficient: last.coefficient.add(monomial.coefficient),
      };
    } else terms.push(monomial);
  }
  return terms.filter(({ coefficient }) => !isZero(coefficient));
}

export function createConstantPolynomial(value: Numeric): Polynomial {
  return createPolynomial([createMonomial(value)]);
}

/** `coefficients[k]` multiplies `variable` to the power k. */
export function createUnivariatePolynomial(
  coefficients: readonly Numeric[],
  variable: string,
): Polynomial {
  return createPolynomial(
    coefficients.map((value, exponent) => createMonomial(value, { [variable]: exponent })),
  );
}

/** Applies `combine` to the two exponents of each variable. */
export function combineExponents(
  first: Monomial,
  second: Monomial,
  combine: (first: number, second: number) => number,
): Monomial['exponents'] {
  return Object.fromEntries(
    getPolynomialVariables([first, second]).map((variable) => [
      variable,
      combine(getExponent(first, variable), getExponent(second, variable)),
    ]),
  );
}

export function multiplyMonomials(first: Monomial, second: Monomial): Monomial {
  return createMonomial(
    first.coefficient.mul(second.coefficient),
    combineExponents(first, second, (left, right) => left + right),
  );
}

export function negateMonomial(monomial: Monomial): Monomial {
  return { ...monomial, coefficient: monomial.coefficient.neg() };
}

/** Returns the monomial whose `index`th power is `monomial`, or null. */
export function getMonomialRoot(
  { coefficient, exponents }: Monomial,
  index: number,
): Monomial | null {
  const root = getExactRoot(coefficient, index);
  const entries = Object.entries(exponents).map(([name, value]) => [name, value / index] as const);
  if (!root || !entries.every(([, value]) => Number.isInteger(value))) return null;
  return createMonomial(root, Object.fromEntries(entries));
}

export function raiseMonomial(monomial: Monomial, exponent: number): Monomial {
  return Array<Monomial>(exponent).fill(monomial).reduce(multiplyMonomials, createMonomial(1));
}

export function scalePolynomial(polynomial: Polynomial, multiplier: Numeric): Polynomial {
  return createPolynomial(
    polynomial.map((term) => ({ ...term, coefficient: term.coefficient.mul(multiplier) })),
  );
}

export function addPolynomials(...polynomials: Polynomial[]): Polynomial {
  return createPolynomial(polynomials.flat());
}

export function subtractPolynomials(minuend: Polynomial, subtrahend: Polynomial): Polynomial {
  return addPolynomials(minuend, scalePolynomial(subtrahend, -1));
}

export function multiplyPolynomials(...polynomials: Polynomial[]): Polynomial {
  return polynomials.reduce((product, factor) => {
    if (product.length * factor.length > MAX_TERM_PRODUCT_COUNT) {
      throw new MathError('too_large', `A product exceeds ${MAX_TERM_PRODUCT_COUNT} terms`);
    }
    return createPolynomial(
      product.flatMap((first) => factor.map((second) => multiplyMonomials(first, second))),
    );
  }, createConstantPolynomial(1));
}

export function raisePolynomial(base: Polynomial, exponent: number): Polynomial {
  return multiplyPolynomials(...Array<Polynomial>(exponent).fill(base));
}

export function arePolynomialsEqual(first: Polynomial, second: Polynomial): boolean {
  return subtractPolynomials(first, second).length === 0;
}

/** Returns the degree in `variable`, or the total degree without one. The degree of zero is -1. */
export function getDegree(polynomial: Polynomial, variable?: string): number {
  return Math.max(
    -1,
    ...polynomial.map((term) => (variable ? getExponent(term, variable) : getTotalDegree(term))),
  );
}

export function getLeadingCoefficient(polynomial: Polynomial): Fraction {
  return polynomial[0]?.coefficient ?? new Fraction(0);
}

/** Element k is the polynomial in the other variables that multiplies `variable` to the power k. */
export function collectPowers(polynomial: Polynomial, variable: string): Polynomial[] {
  return Array.from({ length: getDegree(polynomial, variable) + 1 }, (_item, exponent) =>
    polynomial
      .filter((term) => getExponent(term, variable) === exponent)
      .map((term) => createMonomial(term.coefficient, { ...term.exponents, [variable]: 0 })),
  );
}

/** Element k is the coefficient of degree k. Returns null for more than one variable. */
export function getCoefficients(polynomial: Polynomial): Fraction[] | null {
  const [variable = '', ...otherVariables] = getPolynomialVariables(polynomial);
  if (otherVariables.length > 0) return null;
  return collectPowers(polynomial, variable).map(getLeadingCoefficient);
}

/** Returns the value of `polynomial` when every variable equals `value`. */
export function evaluatePolynomial(polynomial: Polynomial, value: Fraction): Fraction {
  return polynomial.reduce(
    (sum, term) => sum.add(term.coefficient.mul(value.pow(getTotalDegree(term)))),
    new Fraction(0),
  );
}
