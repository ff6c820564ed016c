import Fraction from 'fraction.js';
import {
  createDecimal,
  createNegation,
  createPower,
  createProduct,
  createQuotient,
  createRational,
  createRoot,
  createSum,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { countDecimalPlaces, isNegative } from '../../math/rational';
import { containsVariable } from '../../math/tree';
import { getRational, scaleForm, type Factor, type Form, type Monomial } from './form';

const MAX_RADICAL_INDEX = 4;
const FUNCTION_ORDER = ['abs', 'sin', 'cos', 'sec', 'csc', 'tan', 'cot'];

/** Orders factors as in 2π x eˣ (x + 1) sin x. */
function getFactorRank({ base, inner, exponent }: Factor): number {
  const isExponential = getRational(exponent) === null;
  if (isExponential) return 3;
  if (inner) return 4;
  if (base.kind === 'number' || base.kind === 'constant') return base.kind === 'number' ? 0 : 1;
  if (base.kind === 'variable') return 2;
  if (base.kind === 'call' && FUNCTION_ORDER.includes(base.name)) {
    return 5 + FUNCTION_ORDER.indexOf(base.name);
  }
  return containsVariable(base) ? 20 : 21;
}

function compareFactors(first: Factor, second: Factor): number {
  const areVariables = first.base.kind === 'variable' && second.base.kind === 'variable';
  return (
    getFactorRank(first) - getFactorRank(second) ||
    (areVariables ? first.key.localeCompare(second.key) : 0)
  );
}

function writeFactor(factor: Factor, usesDecimals: boolean): Expression {
  const base = factor.inner && usesDecimals ? writeForm(factor.inner, true) : factor.base;
  const exponent = getRational(factor.exponent);
  if (exponent?.equals(1)) return base;
  const isSquareRoot = exponent?.equals(0.5);
  return isSquareRoot
    ? createRoot(base)
    : createPower(base, writeForm(factor.exponent, usesDecimals));
}

/** Joins the roots of numbers by index, so that √2·√3 is √6, and returns the other factors. */
function collectRadicals(factors: readonly Factor[]): [radicals: Expression[], others: Factor[]] {
  const radicands = new Map<number, Fraction>();
  const others = factors.filter(({ base, exponent }) => {
    const power = getRational(exponent);
    if (base.kind !== 'number' || !power || power.d > MAX_RADICAL_INDEX) return true;
    const index = Number(power.d);
    radicands.set(index, base.value.pow(power.n).mul(radicands.get(index) ?? 1));
    return false;
  });
  return [[...radicands].map(([index, value]) => createRoot(createRational(value), index)), others];
}

function writeMonomial({ coefficient, factors }: Monomial, usesDecimals: boolean): Expression {
  const [numerator, others] = collectRadicals(factors);
  const denominator: Expression[] = [];
  for (const factor of others.sort(compareFactors)) {
    const exponent = getRational(factor.exponent);
    if (exponent && isNegative(exponent)) {
      const exponent = scaleForm(factor.exponent, -1);
      denominator.push(writeFactor({ ...factor, exponent }, usesDecimals));
    } else numerator.push(writeFactor(factor, usesDecimals));
  }
  const isDecimal = usesDecimals && countDecimalPlaces(coefficient) !== null;
  const multiplier = isDecimal ? coefficient.abs() : new Fraction(coefficient.n);
  if (!multiplier.equals(1)) numerator.unshift(createDecimal(multiplier));
  if (!isDecimal && coefficient.d !== 1n) denominator.unshift(createRational(coefficient.d));
  const magnitude =
    denominator.length > 0
      ? createQuotient(createProduct(numerator), createProduct(denominator))
      : createProduct(numerator);
  return isNegative(coefficient) ? createNegation(magnitude) : magnitude;
}

/** Writes `form` as a textbook does, with negative powers below a fraction bar. */
export function writeForm(form: Form, usesDecimals = false): Expression {
  return createSum(form.map((term) => writeMonomial(term, usesDecimals)));
}
