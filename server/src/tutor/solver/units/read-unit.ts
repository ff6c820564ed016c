import { foldAccents } from '../core/phrases';
import { findUnitByWord, raiseUnit, type Unit } from './unit';

const MAX_NAME_LENGTH = 20;
const SQUARE_PREFIX = /^(?:square |sq\.? ?|平方|वर्ग )/i;
const CUBE_PREFIX = /^(?:cubic |cu\.? |立方|घन )/i;
const EXPONENT_SUFFIX = /^(?:\.? ?\^(?:\((-?[1-4])\)|(-?[1-4])))(?!\d)/;
/** "cm2" has an exponent, while "2米3厘米" does not. */
const PLAIN_EXPONENT = /(?<=^[mnst])([23])(?![\w.]\w|\w)/;
const SQUARE_SUFFIX = /^ (?:squared|cuadrad[oa]s?|al cuadrado)/i;
const CUBE_SUFFIX = /^ (?:cubed|cubic[oa]s?)/i;
const DIVISION = /^\.?(?: ?\/ ?| per | an? (?=hour|minute|second|day)| por |每| प्रति )/i;
const MULTIPLICATION = /^(?: ?[*·⋅] ?|-(?=m\b))/;
/** A space multiplies only in these common products, since "in" or "A" may begin the next words. */
const SPACED_PRODUCT = /^(?:N m|kg m|kg K|mol K|N s|J s|L atm)(?![a-z])/;
const SPLIT_WORD = /^(?:[a-zñ][a-zñ']|[\u0900-\u0963]{2})$/i;

export interface UnitMatch {
  unit: Unit;
  /** The index after the unit's last character. */
  end: number;
}

function readWord(text: string, start: number): UnitMatch | null {
  for (let end = Math.min(text.length, start + MAX_NAME_LENGTH); end > start; end -= 1) {
    if (SPLIT_WORD.test(text.slice(end - 1, end + 1))) continue;
    const unit = findUnitByWord(text.slice(start, end));
    if (unit) return { unit, end };
  }
  return null;
}

function readPower(text: string, start: number): UnitMatch | null {
  const square = SQUARE_PREFIX.exec(text.slice(start));
  const prefix = square ?? CUBE_PREFIX.exec(text.slice(start));
  const word = readWord(text, start + (prefix?.[0].length ?? 0));
  if (!word) return null;
  if (prefix) return { unit: raiseUnit(word.unit, square ? 2 : 3), end: word.end };

  const rest = text.slice(word.end);
  const numeric = EXPONENT_SUFFIX.exec(rest) ?? PLAIN_EXPONENT.exec(text.slice(word.end - 1));
  const squared = SQUARE_SUFFIX.exec(rest);
  const suffix = numeric ?? squared ?? CUBE_SUFFIX.exec(rest);
  if (!suffix) return word;
  const wordExponent = squared ? 2 : 3;
  const exponent = numeric ? Number(numeric.slice(1).find(Boolean)) : wordExponent;
  return { unit: raiseUnit(word.unit, exponent), end: word.end + suffix[0].length };
}

function readProduct(text: string, start: number): UnitMatch | null {
  const first = readPower(text, start);
  if (!first) return null;
  const separatorLength = SPACED_PRODUCT.test(text.slice(start))
    ? 1
    : MULTIPLICATION.exec(text.slice(first.end))?.[0].length;
  const rest = separatorLength ? readProduct(text, first.end + separatorLength) : null;
  return rest ? { unit: [...first.unit, ...rest.unit], end: rest.end } : first;
}

function readDivisor(text: string, start: number): UnitMatch | null {
  if (text[start] !== '(') return readProduct(text, start);
  const product = readProduct(text, start + 1);
  return product && text[product.end] === ')' ? { ...product, end: product.end + 1 } : null;
}

/** Reads the longest unit that begins at `start`. Everything after a "/" is in the denominator. */
export function readUnitAt(sourceText: string, start: number): UnitMatch | null {
  const text = foldAccents(sourceText).replaceAll('µ', 'μ').replaceAll('\u2126', 'Ω');
  let match = readProduct(text, start);
  while (match) {
    const division = DIVISION.exec(text.slice(match.end));
    const divisor = division && readDivisor(text, match.end + division[0].length);
    if (!divisor) break;
    match = { unit: [...match.unit, ...raiseUnit(divisor.unit, -1)], end: divisor.end };
  }
  return match;
}

/** Reads all of `text` as a unit, or returns null. */
export function parseUnit(text: string): Unit | null {
  const trimmed = text.trim().replace(/\.$/, '');
  const match = readUnitAt(trimmed, 0);
  return match?.end === trimmed.length ? match.unit : null;
}

/** Returns the unit for `symbols` written in source code, such as "m/s^2" or "J/(kg*K)". */
export function getUnit(symbols: string): Unit {
  const unit = parseUnit(symbols);
  if (!unit) throw new Error(`"${symbols}" is not a unit`);
  return unit;
}
