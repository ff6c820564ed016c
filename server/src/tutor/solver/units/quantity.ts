import type Fraction from 'fraction.js';
import type { Language } from '../../learner';
import { PLURAL_UNIT_WORDS, SINGULAR_UNIT_WORDS } from '../../locales/units/words';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { formatText } from '../../math/format-text';
import { tryParseExpression } from '../../math/parse';
import { isNumber } from '../../math/tree';
import { NUMERAL_SOURCE } from '../core/number-list';
import { createReadableNumber } from '../core/scientific';
import { readUnitAt } from './read-unit';
import { formatUnit, formatUnitTex, type Unit } from './unit';

export interface Quantity {
  value: Fraction;
  /** The number as it is written on the board. */
  node: Expression;
  /** Empty for a plain number. */
  unit: Unit;
}

export interface QuantityMatch extends Quantity {
  start: number;
  end: number;
}

const POWER_OF_TEN = String.raw`10\^(?:\([-+]?\d+\)|[-+]?\d+)`;
const NUMBER_PATTERN = new RegExp(
  String.raw`(?<![\w.^])(?:${POWER_OF_TEN}|${NUMERAL_SOURCE}(?:[eE][-+]?\d+| ?[×*] ?${POWER_OF_TEN})?)`,
  'g',
);

/** Before these words, "in" is not the inch. */
const PREPOSITION_IN = /^in (?:an?|the|its|each|terms|simplest|lowest|order)\b/;

export function createQuantity(value: Fraction, unit: Unit): Quantity {
  return { value, node: createReadableNumber(value), unit };
}

/** Finds every number in `text`, scientific notation included, with the unit that follows it. */
export function findQuantities(text: string): QuantityMatch[] {
  const quantities: QuantityMatch[] = [];
  for (const { 0: numberText, index: start } of text.matchAll(NUMBER_PATTERN)) {
    const isInsideUnit = start < (quantities.at(-1)?.end ?? 0);
    const node = isInsideUnit ? null : tryParseExpression(numberText);
    const value = node && getExactValue(node);
    if (!node || !value) continue;
    const numberEnd = start + numberText.length;
    const unitStart = numberEnd + Number(/[ -]/.test(text.charAt(numberEnd)));
    const match = PREPOSITION_IN.test(text.slice(unitStart)) ? null : readUnitAt(text, unitStart);
    quantities.push({
      value,
      node: /e/i.test(numberText) ? createReadableNumber(value) : node,
      unit: match?.unit ?? [],
      start,
      end: match?.end ?? numberEnd,
    });
  }
  return quantities;
}

/** Reads all of `text` as one number with an optional unit, or returns null. */
export function parseQuantity(text: string): Quantity | null {
  const trimmed = text.trim().replace(/\.$/, '');
  const [quantity] = findQuantities(trimmed);
  return quantity?.start === 0 && quantity.end === trimmed.length ? quantity : null;
}

/** Returns the symbol of `unit`, or its plural when that symbol is an English word. */
export function nameUnit(unit: Unit, language: Language): string {
  return PLURAL_UNIT_WORDS[formatUnit(unit)]?.[language] ?? formatUnit(unit);
}

export function formatQuantity({ node, unit }: Pick<Quantity, 'node' | 'unit'>): string {
  return `${formatText(node)} ${formatUnit(unit)}`.trim();
}

/** Like `formatQuantity`, but a unit whose symbol is an English word agrees with its number: "3 weeks". */
export function nameQuantity(
  { node, unit }: Pick<Quantity, 'node' | 'unit'>,
  language: Language,
): string {
  const value = getExactValue(node);
  const word = value && getUnitWord({ value, unit }, language);
  return word ? `${formatText(node)} ${word}` : formatQuantity({ node, unit });
}

/** Returns the word for `unit` after `value`, as in "2 days", or undefined when its symbol serves. */
export function getUnitWord(
  { value, unit }: Pick<Quantity, 'value' | 'unit'>,
  language: Language,
): string | undefined {
  const words = value.equals(1) ? SINGULAR_UNIT_WORDS : PLURAL_UNIT_WORDS;
  return words[formatUnit(unit)]?.[language];
}

/** Like `formatUnitTex`, but a unit whose symbol is an English word is translated and agrees with `count`. */
export function formatCountedUnitTex(unit: Unit, count: Expression, language: Language): string {
  const words = isNumber(count, 1) ? SINGULAR_UNIT_WORDS : PLURAL_UNIT_WORDS;
  const word = words[formatUnit(unit)]?.[language];
  return word ? `\\text{${word}}` : formatUnitTex(unit);
}

export function formatQuantityTex(
  { node, unit }: Pick<Quantity, 'node' | 'unit'>,
  language: Language = 'en',
): string {
  return unit.length === 0
    ? formatTex(node)
    : `${formatTex(node)}\\,${formatCountedUnitTex(unit, node, language)}`;
}

/** Removes the unit after each number of `text`, when all numbers that have one share it. */
export function removeSharedUnit(text: string): string {
  const quantities = findQuantities(text).filter(({ unit }) => unit.length > 0);
  if (new Set(quantities.map(({ unit }) => formatUnit(unit))).size !== 1) return text;
  return quantities.reduceRight(
    (result, { start, end }) =>
      result.slice(0, start) +
      (text.slice(start, end).match(NUMBER_PATTERN)?.[0] ?? '') +
      result.slice(end),
    text,
  );
}

const COUNTING_ARTICLE =
  /(?:\b(?<half>half)(?: of)?|(?<fraction>\(?\d+\/\d+\)?) of|(?<=\b(?:of|in|is|en))) (?:an?|una?) (?=[a-z])/gi;

/** Writes "an hour" as "1 hour", and "half an hour" or "1/2 of an hour" as "1/2 hour". */
export function replaceUnitArticles(text: string): string {
  return text.replace(COUNTING_ARTICLE, (words, half?: string, fraction?: string, index = 0) => {
    if (!readUnitAt(text, Number(index) + words.length)) return words;
    return `${half ? '1/2' : (fraction ?? ' 1')} `;
  });
}
