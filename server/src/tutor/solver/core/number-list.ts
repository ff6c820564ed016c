import { MathError } from '../../math/math-error';
import { tryParseExpression } from '../../math/parse';
import { readNumeral, type Numeral } from './numeral';

/** Regular-expression source for an integer, decimal, fraction or mixed number with its sign. */
export const NUMERAL_SOURCE = String.raw`-?(?:\d+ \d+/\d+|\d+/\d+|\(\d+/\d+\)|\d+(?:\.\d+)?|\.\d+)`;

const LIST_SEPARATOR =
  /\s*[,;]?\s*(?:(?<![a-z])(?:and|y|e)(?![a-z])|&|和|与|及|और|तथा|एवं)\s*|\s*[,;]\s*/i;

/** Reads `text` as exactly one numeral, or returns null. */
export function readNumeralText(text: string | undefined): Numeral | null {
  const expression = text ? tryParseExpression(text) : null;
  return expression && readNumeral(expression);
}

/** Like `readNumeralText`, but throws an `unsupported` MathError, which rejects a template. */
export function parseNumeral(text: string | undefined): Numeral {
  const numeral = readNumeralText(text);
  if (!numeral) throw new MathError('unsupported', 'A capture is not a numeral');
  return numeral;
}

/** Splits "7, 3, 9 and 12", "{7; 3; 9}" or "7 3 9" into the texts of its items. */
export function splitList(text: string): string[] {
  const content = text
    .trim()
    .replace(/^[{[(]([^()]*)[}\])]$/, '$1')
    .trim();
  const isSpaceSeparated = /^-?[\d.]+(?: -?[\d.]+)+$/.test(content);
  return content.split(isSpaceSeparated ? ' ' : LIST_SEPARATOR);
}

/** Reads `text` as a list of numerals in any language. Returns null when an item is anything else. */
export function readNumberList(text: string | undefined): Numeral[] | null {
  const items = splitList(text ?? '').map(readNumeralText);
  return items.every((item) => item !== null) ? items : null;
}
