import Fraction from 'fraction.js';
import { createPower, createRational, createSum } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { isZero } from '../../math/rational';
import { containsVariable } from '../../math/tree';
import { readNumeral } from '../core/numeral';
import { splitTerm, type Term } from '../core/term';

/** The factors of a product that share one base. */
interface PowerGroup {
  base: Expression;
  exponents: Expression[];
  factors: Expression[];
}

export function areIdentical(first: Expression, second: Expression): boolean {
  return (
    first === second || (first.kind === second.kind && formatText(first) === formatText(second))
  );
}

/** A factor that is not a power has the exponent 1. */
export function splitPower(factor: Expression): { base: Expression; exponent: Expression } {
  return factor.kind === 'power' ? factor : { base: factor, exponent: createRational(1) };
}

/** Groups `factors` by base, in order of first appearance. */
export function groupPowers(factors: Expression[]): PowerGroup[] {
  const groups: PowerGroup[] = [];
  for (const factor of factors) {
    const { base, exponent } = splitPower(factor);
    const group = groups.find((candidate) => areIdentical(candidate.base, base));
    if (group) {
      group.exponents.push(exponent);
      group.factors.push(factor);
    } else groups.push({ base, exponents: [exponent], factors: [factor] });
  }
  return groups;
}

/** Returns the sum of `exponents`, or null unless all are numerals. */
export function addExponents(exponents: Expression[]): Fraction | null {
  return exponents.reduce<Fraction | null>((sum, exponent) => {
    const value = readNumeral(exponent)?.value;
    return sum && value ? sum.add(value) : null;
  }, new Fraction(0));
}

/** Returns the factors that write `base` to the power `exponent`: none for 0, the base for 1. */
export function createPowerFactors(base: Expression, exponent: Fraction): Expression[] {
  if (isZero(exponent)) return [];
  return [exponent.equals(1) ? base : createPower(base, createRational(exponent))];
}

/** Writes the factors of `group` as one power. */
export function mergePowers({ base, exponents, factors }: PowerGroup): Expression[] {
  if (factors.length === 1) return factors;
  const total = addExponents(exponents);
  return total ? createPowerFactors(base, total) : [createPower(base, createSum(exponents))];
}

/** Factors are written in this order: numbers, π, variables, other factors, radicals, i. */
function getSortKey(factor: Expression): string {
  const { base, exponent } = splitPower(factor);
  if (base.kind === 'variable') return `3${base.name}`;
  if (base.kind === 'root') return '5';
  if (base.kind === 'constant' && base.name === 'i') return '6';
  if (containsVariable(base) || containsVariable(exponent)) return '4';
  return base.kind === 'constant' ? '2' : '1';
}

export function sortFactors(factors: Expression[]): Expression[] {
  return factors.toSorted((first, second) =>
    getSortKey(first).localeCompare(getSortKey(second), 'en'),
  );
}

/** Multiplies `nodes` at once, adding the exponents of equal bases. */
export function multiplyTerms(nodes: Expression[]): Term {
  const { coefficient, factors } = splitTerm({ kind: 'product', factors: nodes, notation: 'dot' });
  return { coefficient, factors: sortFactors(groupPowers(factors).flatMap(mergePowers)) };
}
