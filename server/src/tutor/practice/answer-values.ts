import { createDecimal } from '../math/builders';
import type { Expression, Line } from '../math/expression';
import { tryParseExpression, tryParseLine } from '../math/parse';
import { parseQuantity } from '../solver/units/quantity';
import { parseUnit } from '../solver/units/read-unit';
import { convertValue } from '../solver/units/temperature';
import { hasSameDimension, isSameUnit } from '../solver/units/unit';

const LIST_SEPARATOR = /^(?:\s*[,;:]\s*(?:and |y (?![-+=]))?| (?:and|or|o|और|या) |或者?|和)/;
const OPENING_BRACKETS = '([{⟨';
const CLOSING_BRACKETS = ')]}⟩';

function splitOutsideBrackets(text: string): string[] {
  const items: string[] = [];
  let depth = 0;
  let itemStart = 0;
  for (let index = 0; index < text.length; index++) {
    if (OPENING_BRACKETS.includes(text.charAt(index))) depth += 1;
    if (CLOSING_BRACKETS.includes(text.charAt(index))) depth -= 1;
    const separator =
      depth === 0 && index >= itemStart ? LIST_SEPARATOR.exec(text.slice(index)) : null;
    if (separator) {
      items.push(text.slice(itemStart, index));
      itemStart = index + separator[0].length;
    }
  }
  return [...items, text.slice(itemStart)].map((item) => item.trim());
}

/** Flattens a list, a point, a vector or a matrix into its entries. "±" gives two entries. */
export function splitEntries(text: string): string[] {
  const items = splitOutsideBrackets(text);
  if (items.length > 1) return items.flatMap(splitEntries);
  const content = /^[([{⟨](.*,.*)[)\]}⟩]$/.exec(text.trim())?.[1];
  if (content && splitOutsideBrackets(content).length > 1) return splitEntries(content);
  if (text.split('±').length === 2) return ['+', '-'].map((sign) => text.replace('±', sign));
  return items;
}

/** Rewrites one of `DraftAnswer.values` in the notation that the solver's parser reads. */
function convertAsciiValue(value: string): string {
  return value
    .replace(/\blog\(([^(),]+), ([^()]+)\)/g, 'log_($2)($1)')
    .replaceAll('log(', 'ln(')
    .replaceAll('log10(', 'log(')
    .replaceAll('nthRoot', 'root')
    .replaceAll('Infinity', '∞')
    .replaceAll('==', '=')
    .replaceAll('!=', '≠')
    .replaceAll('<=', '≤')
    .replaceAll('>=', '≥');
}

/** Returns null when a value is not math, such as a DNA sequence. */
export function parseExpectedValues(values: string[]): Line[] | null {
  const entries = values
    .map(convertAsciiValue)
    .flatMap((value) => (/[<>≤≥≠]/.test(value) ? [value] : splitEntries(value)));
  const lines = entries.flatMap((entry) => tryParseLine(entry) ?? []);
  return lines.length === entries.length ? lines : null;
}

/** "12 R 3" is a quotient and a remainder of a division by `divisor`. */
export function convertRemainder(text: string, divisor: string | undefined): string {
  const parts = /^(\d+) ?(?:r|rem|remainder|resto|residuo|余|शेष|\.{3,})\.? ?(\d+)$/i.exec(text);
  const isProper = parts && divisor && Number(parts[2]) < Number(divisor);
  return isProper ? `${parts[1]} ${parts[2]}/${divisor}` : text;
}

/** The unit in which the solver states its answer. */
export interface AnswerUnit {
  text: string;
  /** Whether an equal quantity in another unit, such as 4 MPa for 4000000 Pa, is the same answer. */
  isConvertible: boolean;
}

function parseEntry(entry: string, answerUnit: AnswerUnit | null): Expression | null {
  const text = entry
    .replace(/^[^=≈]*[=≈]\s*|^\$|\s*\+\s*c$/gi, '')
    .replace(/ ?(?:degrees?|grados?|度|डिग्री)$/i, '°');
  if (!answerUnit) return tryParseExpression(text);

  const unit = parseUnit(answerUnit.text);
  const quantity = unit && parseQuantity(text);
  if (
    quantity &&
    hasSameDimension(quantity.unit, unit) &&
    (answerUnit.isConvertible || isSameUnit(quantity.unit, unit))
  ) {
    return createDecimal(convertValue(quantity.value, quantity.unit, unit));
  }
  const hasUnit = text.toLowerCase().endsWith(answerUnit.text.toLowerCase());
  return tryParseExpression(hasUnit ? text.slice(0, -answerUnit.text.length) : text);
}

/** Returns "ra" for the entry "R_(A) = 15", and '' for an entry without a name. */
function getEntryName(entry: string): string {
  return (/^(\p{L}[\w() ]*)[=≈]/u.exec(entry)?.[1] ?? '').replace(/[_() ]/g, '').toLowerCase();
}

function listEntries(text: string): string[] {
  return splitEntries(
    text
      .replace(/^[^=]*=\s*(?=[([⟨<].*,)/, '')
      .replace(/^<(.*)>$/, '($1)')
      // "x = 1 y = 2" has no separator.
      .replace(/(?<== ?-?[\d./]+) (?=[a-z] ?=)/gi, ', '),
  );
}

/** Returns null unless `entries` are several, each with a name of its own. */
function getDistinctNames(entries: string[]): string[] | null {
  const names = entries.map(getEntryName);
  const areDistinct = !names.includes('') && new Set(names).size === names.length;
  return areDistinct && names.length > 1 ? names : null;
}

/**
 * Puts named entries, which may be typed in any order, in the order of the solver's answer
 * `shownText`. Returns null when that answer names other unknowns.
 */
function orderEntries(entries: string[], shownText: string): string[] | null {
  const names = getDistinctNames(entries);
  if (!names) return entries;
  const expectedNames = getDistinctNames(listEntries(shownText)) ?? names.toSorted();
  if (!names.every((name) => expectedNames.includes(name))) return null;
  return expectedNames.flatMap((name) => entries[names.indexOf(name)] ?? []);
}

/** Reads typed entries without their names ("x ="), their unit or a constant of integration. */
export function parseTypedValues(
  text: string,
  shownText: string,
  answerUnit: AnswerUnit | null,
): Expression[] | null {
  const values = orderEntries(listEntries(text), shownText)?.map((entry) =>
    parseEntry(entry, answerUnit),
  );
  return values?.every((value) => value !== null) ? values : null;
}

/** "1 2 5 10" is a list when the answer has several values. */
export function separateIntegers(text: string, valueCount: number): string {
  return valueCount > 1 && /^-?\d+(?: -?\d+)+$/.test(text) ? text.replaceAll(' ', ', ') : text;
}
