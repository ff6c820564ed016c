import Fraction from 'fraction.js';
import type { Numeric } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { isInteger, isNegative, isZero } from '../../math/rational';

/*
 * A normal form for any elementary expression: a sum of products of powers. Topics beyond algebra
 * use it to recognize patterns and to simplify without a step for each rule.
 */

export interface Factor {
  /** Equal bases have equal keys. */
  key: string;
  base: Expression;
  /** The form of a base that is not an atom, such as the sum in (x + 1)². */
  inner: Form | null;
  exponent: Form;
}

export interface Monomial {
  coefficient: Fraction;
  factors: readonly Factor[];
}

/** Unlike terms with non-zero coefficients. The empty form is 0. */
export type Form = readonly Monomial[];

export function createRationalForm(numeric: Numeric): Form {
  const coefficient = new Fraction(numeric);
  return isZero(coefficient) ? [] : [{ coefficient, factors: [] }];
}

export const ONE_FORM = createRationalForm(1);

export function createFactorForm(...factors: Factor[]): Form {
  return [{ coefficient: new Fraction(1), factors }];
}

export function getSingleTerm(form: Form): Monomial | null {
  return form.length === 1 ? (form[0] ?? null) : null;
}

/** Returns the only factor of a form with the coefficient 1. */
export function getSingleFactor(form: Form): Factor | null {
  const term = getSingleTerm(form);
  return term?.coefficient.equals(1) && term.factors.length === 1
    ? (term.factors[0] ?? null)
    : null;
}

export function getRational(form: Form): Fraction | null {
  if (form.length === 0) return new Fraction(0);
  const term = getSingleTerm(form);
  return term?.factors.length === 0 ? term.coefficient : null;
}

export function getIntegerExponent({ exponent }: Factor): number | null {
  const value = getRational(exponent);
  return value && isInteger(value) ? value.valueOf() : null;
}

const monomialKeys = new WeakMap<readonly Factor[], string>();
const formKeys = new WeakMap<Form, string>();

function getMonomialKey({ factors }: Monomial): string {
  if (factors.length === 0) return '';
  const monomialKey =
    monomialKeys.get(factors) ??
    factors
      .map(({ key, exponent }) => `${key}^${getFormKey(exponent)}`)
      .sort()
      .join('*');
  monomialKeys.set(factors, monomialKey);
  return monomialKey;
}

/** Forms that differ only in the order of terms and factors have equal keys. */
export function getFormKey(form: Form): string {
  const cachedKey = formKeys.get(form);
  if (cachedKey) return cachedKey;
  const termKeys = form.map((term) => `${term.coefficient.toFraction()} ${getMonomialKey(term)}`);
  const formKey = `(${termKeys.sort().join('+')})`;
  formKeys.set(form, formKey);
  return formKey;
}

export function areFormsEqual(first: Form, second: Form): boolean {
  return first.length === second.length && getFormKey(first) === getFormKey(second);
}

/** Adds like terms, which keep the order of their first appearance. */
export function addForms(...forms: Form[]): Form {
  const terms = new Map<string, Monomial>();
  for (const term of forms.flat()) {
    const key = getMonomialKey(term);
    const likeTerm = terms.get(key);
    terms.set(
      key,
      likeTerm ? { ...likeTerm, coefficient: likeTerm.coefficient.add(term.coefficient) } : term,
    );
  }
  return [...terms.values()].filter(({ coefficient }) => !isZero(coefficient));
}

export function scaleForm(form: Form, multiplier: Numeric): Form {
  if (isZero(new Fraction(multiplier))) return [];
  return form.map((term) => ({ ...term, coefficient: term.coefficient.mul(multiplier) }));
}

/** Returns the factors of `form`, followed by the factors inside its brackets. */
export function listFactors(form: Form): Factor[] {
  const factors = form.flatMap((term) => term.factors);
  return [...factors, ...factors.flatMap(({ inner }) => (inner ? listFactors(inner) : []))];
}

export function isDivisor({ exponent }: Factor): boolean {
  const value = getRational(exponent);
  return value !== null && isNegative(value);
}
