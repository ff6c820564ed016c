import { checkPrimeSync } from 'node:crypto';
import Fraction from 'fraction.js';
import { getContent, getPrimitivePart, getRationalRoots } from '../polynomials/divisibility';
import {
  createMonomial,
  createPolynomial,
  evaluatePolynomial,
  getDegree,
  getExponent,
  getLeadingCoefficient,
  getPolynomialVariables,
  type Polynomial,
} from '../polynomials/polynomial';

const MAX_TESTED_DEGREE = 12;
const TESTED_ARGUMENT_COUNT = 100;
/** Small primes may divide every value of an irreducible polynomial. */
const SMALL_COFACTOR = 720720n;
const SUBSTITUTED_VALUES = [1, 2, 3, 5];

/**
 * At an integer more than d away from every complex root, each non-constant factor exceeds d in
 * magnitude. A value there of d times a prime therefore proves that there is only one such factor.
 */
function hasPrimeValue(polynomial: Polynomial): boolean {
  const leading = getLeadingCoefficient(polynomial);
  const rootBound = polynomial.reduce(
    (sum, { coefficient }) => sum.add(coefficient.div(leading).abs()),
    new Fraction(0),
  );
  for (let distance = 2; distance < TESTED_ARGUMENT_COUNT; distance += 1) {
    const value = evaluatePolynomial(polynomial, rootBound.ceil().add(distance));
    const cofactor = value.gcd(SMALL_COFACTOR);
    if (cofactor.lt(distance) && checkPrimeSync(value.div(cofactor).n)) return true;
  }
  return false;
}

function substituteOtherVariables(
  polynomial: Polynomial,
  variable: string,
  value: number,
): Polynomial {
  const others = getPolynomialVariables(polynomial).filter((name) => name !== variable);
  return createPolynomial(
    polynomial.map((term) =>
      createMonomial(
        others.reduce(
          (product, name, index) =>
            product.mul(new Fraction(value + index).pow(getExponent(term, name))),
          term.coefficient,
        ),
        { [variable]: getExponent(term, variable) },
      ),
    ),
  );
}

/** Returns true only with a proof that `polynomial` has no factors with rational coefficients. */
export function isIrreducible(polynomial: Polynomial): boolean {
  if (getDegree(polynomial) === 1) return true;
  const variables = getPolynomialVariables(polynomial);
  const [variable] = variables.toSorted(
    (first, second) => getDegree(polynomial, first) - getDegree(polynomial, second),
  );
  if (!variable) return false;
  const degree = getDegree(polynomial, variable);
  if (variables.length === 1) {
    if (degree <= 3) return getRationalRoots(polynomial).length === 0;
    return degree <= MAX_TESTED_DEGREE && hasPrimeValue(getPrimitivePart(polynomial));
  }
  // Without content, both factors of a product would contain `variable` and survive a substitution.
  return (
    getDegree(getContent(polynomial, variable)) === 0 &&
    SUBSTITUTED_VALUES.map((value) => substituteOtherVariables(polynomial, variable, value)).some(
      (univariate) => getDegree(univariate) === degree && isIrreducible(univariate),
    )
  );
}
