import Fraction from 'fraction.js';
import { MathError } from '../../math/math-error';
import { isNegative, isZero } from '../../math/rational';
import {
  addPolynomials,
  collectPowers,
  combineExponents,
  createConstantPolynomial,
  createMonomial,
  evaluatePolynomial,
  getCoefficients,
  getDegree,
  getLeadingCoefficient,
  getMonomialRoot,
  getPolynomialVariables,
  multiplyPolynomials,
  raisePolynomial,
  scalePolynomial,
  subtractPolynomials,
  type Monomial,
  type Polynomial,
} from './polynomial';

const MAX_ROOT_TERM_COUNT = 6;

const MAX_FACTORED_INTEGER = 10n ** 10n;
const MAX_ROOT_CANDIDATE_COUNT = 5000;

/** Returns null when the quotient would have a negative exponent. */
function divideMonomials(dividend: Monomial, divisor: Monomial): Monomial | null {
  const exponents = combineExponents(dividend, divisor, (first, second) => first - second);
  if (Object.values(exponents).some((exponent) => exponent < 0)) return null;
  return createMonomial(dividend.coefficient.div(divisor.coefficient), exponents);
}

/** Divides until the leading term of `divisor` no longer divides that of the remainder. */
export function dividePolynomials(
  dividend: Polynomial,
  divisor: Polynomial,
): { quotient: Polynomial; remainder: Polynomial } {
  const [leadingTerm] = divisor;
  if (!leadingTerm) throw new MathError('division_by_zero', 'The divisor is the zero polynomial');
  const quotient: Monomial[] = [];
  for (let remainder = dividend; ;) {
    const term = remainder[0] && divideMonomials(remainder[0], leadingTerm);
    if (!term) return { quotient, remainder };
    quotient.push(term);
    remainder = subtractPolynomials(remainder, multiplyPolynomials([term], divisor));
  }
}

/** Returns the greatest common factor of `monomials`, with a positive coefficient. */
export function getMonomialGcd(monomials: readonly Monomial[]): Monomial {
  return monomials.reduce(
    (common, term) =>
      createMonomial(
        common.coefficient.gcd(term.coefficient),
        combineExponents(common, term, Math.min),
      ),
    monomials[0] ?? createMonomial(1),
  );
}

/** Scales `polynomial` to coprime integer coefficients, the leading one positive. */
export function getPrimitivePart(polynomial: Polynomial): Polynomial {
  const sign = isNegative(getLeadingCoefficient(polynomial)) ? -1 : 1;
  return scalePolynomial(polynomial, getMonomialGcd(polynomial).coefficient.inverse().mul(sign));
}

/** Returns the common factor of the coefficients of `polynomial` as a polynomial in `variable`. */
export function getContent(polynomial: Polynomial, variable: string): Polynomial {
  return collectPowers(polynomial, variable).reduce(getPolynomialGcd, []);
}

function removeContent(polynomial: Polynomial, variable: string): Polynomial {
  if (polynomial.length === 0) return polynomial;
  return getPrimitivePart(dividePolynomials(polynomial, getContent(polynomial, variable)).quotient);
}

function getPseudoRemainder(
  dividend: Polynomial,
  divisor: Polynomial,
  variable: string,
): Polynomial {
  const shift = getDegree(dividend, variable) - getDegree(divisor, variable);
  if (shift < 0) return dividend;
  const getLeadingPart = (polynomial: Polynomial): Polynomial =>
    collectPowers(polynomial, variable).at(-1) ?? [];
  const reduced = subtractPolynomials(
    multiplyPolynomials(dividend, getLeadingPart(divisor)),
    multiplyPolynomials(divisor, getLeadingPart(dividend), [
      createMonomial(1, { [variable]: shift }),
    ]),
  );
  return getPseudoRemainder(reduced, divisor, variable);
}

/** Returns the primitive greatest common divisor, by Euclid's algorithm on pseudo-remainders. */
export function getPolynomialGcd(first: Polynomial, second: Polynomial): Polynomial {
  if (first.length === 0) return getPrimitivePart(second);
  if (second.length === 0) return getPrimitivePart(first);
  const [variable] = getPolynomialVariables([...first, ...second]);
  if (!variable) return createConstantPolynomial(1);

  let [dividend, divisor] = [removeContent(first, variable), removeContent(second, variable)];
  while (divisor.length > 0) {
    const remainder = getPseudoRemainder(dividend, divisor, variable);
    [dividend, divisor] = [divisor, removeContent(remainder, variable)];
  }
  const content = getPolynomialGcd(getContent(first, variable), getContent(second, variable));
  return multiplyPolynomials(content, dividend);
}

/** Returns the polynomial whose `index`th power is `polynomial`, or null when there is none. */
export function getPolynomialRoot(polynomial: Polynomial, index: number): Polynomial | null {
  const leadingTerm = polynomial[0] && getMonomialRoot(polynomial[0], index);
  if (!leadingTerm) return null;
  let root: Polynomial = [leadingTerm];
  const trialDivisor = scalePolynomial(raisePolynomial(root, index - 1), index);
  while (root.length <= MAX_ROOT_TERM_COUNT) {
    const [remainder] = subtractPolynomials(polynomial, raisePolynomial(root, index));
    if (!remainder) return root;
    const { quotient } = dividePolynomials([remainder], trialDivisor);
    if (quotient.length === 0) return null;
    root = addPolynomials(root, quotient);
  }
  return null;
}

/** Returns the positive divisors of the positive `integer` in ascending order. */
export function getDivisors(integer: bigint): bigint[] {
  if (integer > MAX_FACTORED_INTEGER) {
    throw new MathError('unsupported', `A coefficient exceeds ${MAX_FACTORED_INTEGER}`);
  }
  const smallDivisors: bigint[] = [];
  for (let divisor = 1n; divisor * divisor <= integer; divisor += 1n) {
    if (integer % divisor === 0n) smallDivisors.push(divisor);
  }
  const largeDivisors = smallDivisors.map((divisor) => integer / divisor).reverse();
  return [...new Set([...smallDivisors, ...largeDivisors])];
}

/** Returns the distinct rational roots of a polynomial in one variable, in ascending order. */
export function getRationalRoots(polynomial: Polynomial): Fraction[] {
  const coefficients = getCoefficients(getPrimitivePart(polynomial))?.filter(
    (value) => !isZero(value),
  );
  const [lowest, highest] = [coefficients?.[0], coefficients?.at(-1)];
  if (!lowest || !highest) return [];
  const [numerators, denominators] = [getDivisors(lowest.n), getDivisors(highest.n)];
  if (numerators.length * denominators.length > MAX_ROOT_CANDIDATE_COUNT) {
    throw new MathError('unsupported', `There are over ${MAX_ROOT_CANDIDATE_COUNT} possible roots`);
  }
  const magnitudes = numerators.flatMap((numerator) =>
    denominators
      .map((denominator) => new Fraction(numerator, denominator))
      .filter((value) => value.n === numerator),
  );
  return [new Fraction(0), ...magnitudes, ...magnitudes.map((value) => value.neg())]
    .filter((candidate) => isZero(evaluatePolynomial(polynomial, candidate)))
    .sort((first, second) => first.compare(second));
}
