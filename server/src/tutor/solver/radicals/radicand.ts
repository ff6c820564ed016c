import Fraction from 'fraction.js';
import type { Expression, RootNode } from '../../math/expression';
import { MathError } from '../../math/math-error';
import { isInteger } from '../../math/rational';
import { containsNode } from '../../math/tree';
import { readNumeral } from '../core/numeral';
import { createTerm, splitTerm } from '../core/term';
import { writePower } from '../polynomials/polynomial-tree';
import { areIdentical, splitPower } from '../polynomials/powers';

const MAX_TRIAL_DIVISOR = 100_000n;

export interface IntegerPower {
  base: Expression;
  exponent: number;
}

/** An integer times powers with positive integer exponents. */
interface Radicand {
  coefficient: Fraction;
  powers: IntegerPower[];
}

export function readRadicand(node: Expression): Radicand | null {
  const { coefficient, factors } = splitTerm(node);
  if (!isInteger(coefficient) || factors.some(({ kind }) => kind === 'quotient')) return null;
  const powers = factors.map((factor) => {
    const { base, exponent } = splitPower(factor);
    const numeral = readNumeral(exponent);
    return numeral?.form === 'integer' && numeral.value.gt(0)
      ? { base, exponent: numeral.value.valueOf() }
      : { base: factor, exponent: 1 };
  });
  return { coefficient, powers };
}

export function writeRadicand({ coefficient, powers }: Radicand): Expression {
  const factors = powers.flatMap(({ base, exponent }) =>
    exponent > 0 ? writePower(base, exponent) : [],
  );
  return createTerm({ coefficient, factors });
}

/** Returns each prime factor of the positive `integer` with its exponent. */
export function getPrimePowers(integer: bigint): { prime: bigint; exponent: number }[] {
  const powers = [];
  let rest = integer;
  for (let prime = 2n; prime * prime <= rest; prime += 1n) {
    if (prime > MAX_TRIAL_DIVISOR) {
      throw new MathError('unsupported', `A number has no factor up to ${MAX_TRIAL_DIVISOR}`);
    }
    let exponent = 0;
    for (; rest % prime === 0n; rest /= prime) exponent += 1;
    if (exponent > 0) powers.push({ prime, exponent });
  }
  return rest > 1n ? [...powers, { prime: rest, exponent: 1 }] : powers;
}

/** Applies `transform` to the exponent of every prime and every power, and drops the sign. */
export function mapExponents(
  { coefficient, powers }: Radicand,
  transform: (exponent: number) => number,
): Radicand {
  return {
    coefficient: new Fraction(
      getPrimePowers(coefficient.n).reduce(
        (product, { prime, exponent }) => product * prime ** BigInt(transform(exponent)),
        1n,
      ),
    ),
    powers: powers.map(({ base, exponent }) => ({ base, exponent: transform(exponent) })),
  };
}

function getExponent({ powers }: Radicand, base: Expression): number {
  return powers.find((power) => areIdentical(power.base, base))?.exponent ?? 0;
}

/** Returns the largest product that divides `divisor` and all `terms`, with the sign of `divisor`. */
export function getCommonPart(divisor: Radicand, terms: Radicand[]): Radicand {
  const magnitude = terms.reduce((gcd, term) => gcd.gcd(term.coefficient), divisor.coefficient);
  return {
    coefficient: magnitude.mul(divisor.coefficient.s),
    powers: divisor.powers.map(({ base, exponent }) => ({
      base,
      exponent: Math.min(exponent, ...terms.map((term) => getExponent(term, base))),
    })),
  };
}

/** `divisor` must divide `dividend`. */
export function divideRadicands(dividend: Radicand, divisor: Radicand): Radicand {
  return {
    coefficient: dividend.coefficient.div(divisor.coefficient),
    powers: dividend.powers.map(({ base, exponent }) => ({
      base,
      exponent: exponent - getExponent(divisor, base),
    })),
  };
}

export function isRoot(node: Expression): node is RootNode {
  return node.kind === 'root';
}

export function isEvenRootOrPower(node: Expression): boolean {
  if (node.kind === 'root') return node.index % 2 === 0;
  return node.kind === 'power' && readNumeral(node.exponent)?.value.divisible(2) === true;
}

export function containsRoot(node: Expression): boolean {
  return containsNode(node, isRoot);
}

export function isImaginaryUnit(node: Expression): boolean {
  return node.kind === 'constant' && node.name === 'i';
}

export function containsImaginaryUnit(node: Expression): boolean {
  return containsNode(node, isImaginaryUnit);
}
