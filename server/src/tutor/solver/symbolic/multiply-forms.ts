import Fraction from 'fraction.js';
import { createCall, createPower, createRational } from '../../math/builders';
import { computeExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { MathError } from '../../math/math-error';
import { getExactRoot, isInteger, isNegative } from '../../math/rational';
import { evaluateNumeric } from '../../verifier/evaluate';
import { readNumeral } from '../core/numeral';
import {
  addForms,
  createFactorForm,
  createRationalForm,
  getFormKey,
  getIntegerExponent,
  getRational,
  getSingleFactor,
  getSingleTerm,
  ONE_FORM,
  scaleForm,
  type Factor,
  type Form,
  type Monomial,
} from './form';
import { writeForm } from './write-form';

const MAX_TERM_COUNT = 200;
const MAX_TRIAL_DIVISOR = 1000n;

export function createAtomForm(key: string, base: Expression): Form {
  return createFactorForm({ key, base, inner: null, exponent: ONE_FORM });
}

/** Returns `form` raised to `exponent` as one factor, without distributing the exponent. */
function createFactor(form: Form, exponent: Form): Factor {
  const factor = getSingleFactor(form);
  if (factor && getIntegerExponent(factor) === 1) return { ...factor, exponent };
  const inner = getRational(form) ? null : form;
  return { key: getFormKey(form), base: writeForm(form), inner, exponent };
}

/** Returns a non-zero `form` as one term, in which a sum is a bracketed factor. */
export function convertToMonomial(form: Form): Monomial {
  return (
    getSingleTerm(form) ?? { coefficient: new Fraction(1), factors: [createFactor(form, ONE_FORM)] }
  );
}

function raiseRational(base: Fraction, exponent: Fraction): Fraction {
  if (exponent.equals(-1) && base.n !== 0n) return base.inverse();
  const power = createPower(createRational(base), createRational(exponent));
  const value = computeExactValue(power);
  if (!value)
    throw new MathError('unsupported', `The exponent ${exponent.toFraction()} is not whole`);
  return value;
}

/** Adds the exponents of equal bases, and moves whole powers of numbers into the coefficient. */
export function multiplyMonomials(...terms: Monomial[]): Monomial {
  let coefficient = terms[0]?.coefficient ?? new Fraction(1);
  for (const term of terms.slice(1)) coefficient = coefficient.mul(term.coefficient);
  const merged = new Map<string, Factor>();
  for (const factor of terms.flatMap(({ factors }) => factors)) {
    const earlier = merged.get(factor.key);
    merged.set(
      factor.key,
      earlier ? { ...earlier, exponent: addForms(earlier.exponent, factor.exponent) } : factor,
    );
  }
  const factors = [...merged.values()].map((factor) => {
    const numeral = readNumeral(factor.base);
    const exponent = numeral && getRational(factor.exponent);
    if (!numeral || !exponent) return factor;
    coefficient = coefficient.mul(raiseRational(numeral.value, exponent.floor()));
    return { ...factor, exponent: createRationalForm(exponent.sub(exponent.floor())) };
  });
  return { coefficient, factors: factors.filter(({ exponent }) => exponent.length > 0) };
}

/** Multiplies without expanding brackets, except that a number distributes over a lone sum. */
export function multiplyForms(...forms: Form[]): Form {
  if (forms.some((form) => form.length === 0)) return [];
  const product = multiplyMonomials(...forms.map(convertToMonomial));
  const [factor, ...others] = product.factors;
  const loneBracket =
    factor && others.length === 0 && getIntegerExponent(factor) === 1 && factor.inner;
  return loneBracket ? scaleForm(loneBracket, product.coefficient) : [product];
}

/** Multiplies every term of `first` by every term of `second`. */
export function distributeForms(first: Form, second: Form): Form {
  if (first.length * second.length > MAX_TERM_COUNT) {
    throw new MathError('unsupported', `The expansion exceeds ${MAX_TERM_COUNT} terms`);
  }
  return addForms(first.flatMap((left) => second.map((right) => multiplyMonomials(left, right))));
}

function hasPositiveBase({ base }: Factor): boolean {
  const isExponentialBase = base.kind === 'number' || base.kind === 'constant';
  return isExponentialBase || evaluateNumeric(base) > 0;
}

/** Tests whether every term of `form` is at least 0 wherever it is defined. */
export function isNonNegative(form: Form): boolean {
  const isNonNegativeFactor = (factor: Factor): boolean => {
    const exponent = getRational(factor.exponent);
    const isEvenPowerOrRoot = exponent !== null && (exponent.n * exponent.d) % 2n === 0n;
    const isAbsolute = factor.base.kind === 'call' && factor.base.name === 'abs';
    return isEvenPowerOrRoot || isAbsolute || hasPositiveBase(factor);
  };
  return form.every(
    (term) => !isNegative(term.coefficient) && term.factors.every(isNonNegativeFactor),
  );
}

export function getAbsoluteForm(form: Form): Form {
  const written = writeForm(form);
  const value = evaluateNumeric(written);
  if (value > 0 || isNonNegative(form)) return form;
  if (value < 0) return scaleForm(form, -1);
  return createAtomForm(`abs${getFormKey(form)}`, createCall('abs', written));
}

/** Returns the powers of primes whose product is `integer` raised to `exponent`. */
function getRadicalFactors(integer: bigint, exponent: Fraction): Factor[] {
  const factors: Factor[] = [];
  const addFactor = (base: Fraction | bigint, power: Fraction): number =>
    factors.push(createFactor(createRationalForm(base), createRationalForm(power)));
  let rest = integer;
  for (let prime = 2n; prime <= MAX_TRIAL_DIVISOR && rest > 1n; prime++) {
    for (; rest % prime === 0n; rest /= prime) addFactor(prime, exponent);
  }
  const root = getExactRoot(new Fraction(rest), Number(exponent.d));
  if (rest > 1n) addFactor(root ?? rest, root ? exponent.mul(exponent.d) : exponent);
  return factors;
}

function raiseFactor(factor: Factor, exponent: Fraction): Factor {
  const [before, raised] = [getRational(factor.exponent), scaleForm(factor.exponent, exponent)];
  // The square root of x² is |x|.
  const losesSign = before && before.n % 2n === 0n && before.mul(exponent).n % 2n === 1n;
  if (!losesSign) return { ...factor, exponent: raised };
  const base = factor.inner ?? createFactorForm({ ...factor, exponent: ONE_FORM });
  return createFactor(getAbsoluteForm(base), raised);
}

function raiseToRational(form: Form, exponent: Fraction): Form {
  const { coefficient, factors } = convertToMonomial(form);
  const isEvenRoot = exponent.d % 2n === 0n;
  if (isEvenRoot && evaluateNumeric(writeForm(form)) < 0) {
    throw new MathError('undefined_value', 'An even root has a negative radicand');
  }
  const countSignedFactors = (): number =>
    factors.filter((factor) => !hasPositiveBase(factor)).length;
  if (isEvenRoot && (isNegative(coefficient) || countSignedFactors() > 1)) {
    return createFactorForm(createFactor(form, createRationalForm(exponent)));
  }
  const raisedFactors = factors.map((factor) => raiseFactor(factor, exponent));
  if (isInteger(exponent)) {
    return multiplyForms([
      { coefficient: raiseRational(coefficient, exponent), factors: raisedFactors },
    ]);
  }
  const sign = isNegative(coefficient) && exponent.n % 2n === 1n ? -1 : 1;
  raisedFactors.push(
    ...getRadicalFactors(coefficient.n, exponent),
    ...getRadicalFactors(coefficient.d, exponent.neg()),
  );
  return multiplyForms([{ coefficient: new Fraction(sign), factors: raisedFactors }]);
}

/** Throws `MathError` when the power has no real value. */
export function raiseForm(form: Form, exponent: Form): Form {
  if (form.length === 0) {
    if (evaluateNumeric(writeForm(exponent)) > 0) return [];
    throw new MathError('division_by_zero', '0 is raised to an exponent that is not positive');
  }
  const rational = getRational(exponent);
  if (rational) return rational.n === 0n ? ONE_FORM : raiseToRational(form, rational);
  if (getRational(form)?.equals(1)) return ONE_FORM;
  const factor = getSingleFactor(form);
  return createFactorForm(
    factor && hasPositiveBase(factor)
      ? { ...factor, exponent: distributeForms(factor.exponent, exponent) }
      : createFactor(form, exponent),
  );
}

/** Rationalizes a denominator such as 1 + √3. */
export function divideForms(numerator: Form, denominator: Form): Form {
  const [first, second, ...others] = denominator;
  if (first && second && others.length === 0) {
    const conjugate = [first, ...scaleForm([second], -1)];
    const isSurd = denominator.every(({ factors }) =>
      factors.every(({ base }) => base.kind === 'number'),
    );
    const norm = isSurd ? getRational(distributeForms(denominator, conjugate)) : null;
    if (norm?.n) return scaleForm(distributeForms(numerator, conjugate), norm.inverse());
  }
  return multiplyForms(numerator, raiseForm(denominator, createRationalForm(-1)));
}
