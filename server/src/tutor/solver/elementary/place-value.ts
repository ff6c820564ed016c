import type Fraction from 'fraction.js';
import type { Localized } from '../../learner';
import { MIN_PLACE_EXPONENT, PLACE_NAMES } from '../../locales/elementary/place-names';
import { MathError } from '../../math/math-error';
import { countDecimalPlaces, formatDecimal } from '../../math/rational';
import { foldAccents } from '../core/phrases';
import { getLeadingExponent, getPowerOfTen } from '../core/scientific';

/** Regular-expression source for the optional first word of a name such as "ten thousand". */
export const PLACE_PREFIX = String.raw`(?:(?:ten|hundred)[-\s](?=thous|[mb]ill))?`;

export function hasPlaceName(exponent: number): boolean {
  return exponent - MIN_PLACE_EXPONENT in PLACE_NAMES;
}

/** Throws an `unsupported` MathError for an exponent that school has no name for. */
export function getPlaceName(exponent: number): Localized {
  const name = PLACE_NAMES[exponent - MIN_PLACE_EXPONENT];
  if (!name) throw new MathError('unsupported', `10^${exponent} has no place name`);
  return name;
}

/** Reduces singular and plural, with or without hyphens and accents, to one spelling. */
function getNameKey(name: string): string {
  return foldAccents(name.toLowerCase())
    .replaceAll('\u093c', '')
    .replace(/(?<=d)es\b|s\b|[- ]/g, '');
}

// prettier-ignore
const OTHER_NAMES: [string, number][] = [
  ['whole number', 0], ['whole', 0], ['integer', 0], ['unit', 0], ['one', 0], ['dollar', 0], ['entero', 0], ['整数', 0],
  ['पूर्णांक', 0], ['cent', -2], ['penny', -2], ['millar', 3], ['unidad de mil', 3], ['millon', 6],
  ['सौ', 2], ['सैकड़े', 2],
];

const EXPONENTS_BY_NAME = new Map(
  [
    ...OTHER_NAMES,
    ...PLACE_NAMES.flatMap((names, index) =>
      Object.values(names).map((name): [string, number] => [name, index + MIN_PLACE_EXPONENT]),
    ),
  ].map(([name, exponent]) => [getNameKey(name), exponent]),
);

/** Reads "hundreds", "centena" or "100" as the exponent 2. */
export function readPlaceName(text = ''): number | undefined {
  if (/^10*$/.test(text)) return text.length - 1;
  if (/^0?\.0*1$/.test(text)) return text.indexOf('.') - text.length + 1;
  return EXPONENTS_BY_NAME.get(getNameKey(text));
}

export function getDigit(value: Fraction, exponent: number): number {
  return Number(value.abs().div(getPowerOfTen(exponent)).floor().n % 10n);
}

/** Returns the exponents of the written digits of a terminating decimal, highest first. */
export function getPlaceExponents(value: Fraction): number[] {
  const highest = Math.max(getLeadingExponent(value), 0);
  const length = highest + 1 + (countDecimalPlaces(value) ?? 0);
  return Array.from({ length }, (_item, index) => highest - index);
}

/** Returns the value of each non-zero digit: 300, 40 and 7 for 347. */
export function getPlaceParts(value: Fraction): Fraction[] {
  return getPlaceExponents(value)
    .map((exponent) => getPowerOfTen(exponent).mul(getDigit(value, exponent)))
    .filter((part) => !part.equals(0));
}

/** Writes `value` in TeX with the digit at `exponent` highlighted. */
export function highlightDigit(value: Fraction, exponent: number): string {
  const decimal = formatDecimal(value, Math.max(countDecimalPlaces(value) ?? 0, -exponent));
  const text = decimal.replace(/\d+/, (whole) => whole.padStart(exponent + 1, '0'));
  const pointIndex = text.includes('.') ? text.indexOf('.') : text.length;
  const digitIndex = pointIndex - exponent - Number(exponent >= 0);
  return text.replace(/\d/g, (digit, index) =>
    index === digitIndex ? `\\highlight{${digit}}` : digit,
  );
}
