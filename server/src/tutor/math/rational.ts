import Fraction from 'fraction.js';

export function isInteger(value: Fraction): boolean {
  return value.d === 1n;
}

export function isZero(value: Fraction): boolean {
  return value.n === 0n;
}

export function isNegative(value: Fraction): boolean {
  return value.s < 0n && value.n !== 0n;
}

export function getGcd(first: bigint, second: bigint): bigint {
  return new Fraction(first).gcd(second).n;
}

export function getLcm(first: bigint, second: bigint): bigint {
  return new Fraction(first).lcm(second).n;
}

/** Returns the digit count after the decimal point, or null when the expansion repeats. */
export function countDecimalPlaces(value: Fraction): number | null {
  let denominator = value.d;
  let twoCount = 0;
  let fiveCount = 0;
  for (; denominator % 2n === 0n; denominator /= 2n) twoCount += 1;
  for (; denominator % 5n === 0n; denominator /= 5n) fiveCount += 1;
  return denominator === 1n ? Math.max(twoCount, fiveCount) : null;
}

/** Rounds half away from zero, as school does. Negative `decimalPlaces` round to tens, hundreds, ... */
export function roundToPlaces(value: Fraction, decimalPlaces: number): Fraction {
  const scale = new Fraction(10).pow(decimalPlaces);
  return value.abs().mul(scale).add(1, 2).floor().div(scale).mul(value.s);
}

/** Formats `value` with exactly `decimalPlaces` digits after the point, truncating the rest. */
export function formatDecimal(value: Fraction, decimalPlaces: number): string {
  const sign = isNegative(value) ? '-' : '';
  const digits = ((value.n * 10n ** BigInt(decimalPlaces)) / value.d).toString();
  if (decimalPlaces === 0) return sign + digits;
  const padded = digits.padStart(decimalPlaces + 1, '0');
  return `${sign}${padded.slice(0, -decimalPlaces)}.${padded.slice(-decimalPlaces)}`;
}

/** Returns the largest integer whose `index`th power is at most the non-negative `radicand`. */
export function getFloorRoot(radicand: bigint, index: number): bigint {
  if (radicand < 2n) return radicand;
  const degree = BigInt(index);
  let estimate = 1n << BigInt(Math.ceil(radicand.toString(2).length / index));
  for (;;) {
    const next = ((degree - 1n) * estimate + radicand / estimate ** (degree - 1n)) / degree;
    if (next >= estimate) return estimate;
    estimate = next;
  }
}

/** Returns the real `index`th root of `value`, or null when it is irrational or not real. */
export function getExactRoot(value: Fraction, index: number): Fraction | null {
  if (isNegative(value) && index % 2 === 0) return null;
  const root = new Fraction(value.s * getFloorRoot(value.n, index), getFloorRoot(value.d, index));
  return root.pow(index).equals(value) ? root : null;
}
