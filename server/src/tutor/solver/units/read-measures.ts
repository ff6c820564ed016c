import type { Expression } from '../../math/expression';
import { findQuantities, type Quantity } from './quantity';
import { getReadings } from './read-conversion';
import { getUnit, parseUnit } from './read-unit';
import { getUnitScale, hasSameDimension, type Unit } from './unit';

export interface Outline {
  /** The text with "§" for each measure such as "3 ft 5 in", and "#" for each plain number. */
  outline: string;
  measures: Quantity[][];
  numbers: Expression[];
}

/** Joins neighbouring quantities in descending units of one dimension into one measure. */
export function readOutline(text: string): Outline {
  const measures: Quantity[][] = [];
  const numbers: Expression[] = [];
  let [outline, end] = ['', 0];
  for (const quantity of findQuantities(text)) {
    const gap = text.slice(end, quantity.start);
    end = quantity.end;
    const previous =
      outline.endsWith('§') && /^\.?,? ?$/.test(gap) ? measures.at(-1)?.at(-1) : undefined;
    const unit = readMeasureUnit(quantity.unit, previous?.unit, text);
    if (
      previous &&
      hasSameDimension(previous.unit, unit) &&
      getUnitScale(unit).lt(getUnitScale(previous.unit))
    ) {
      measures.at(-1)?.push({ ...quantity, unit });
      continue;
    }
    outline += gap + (unit.length > 0 ? '§' : '#');
    if (unit.length > 0) measures.push([{ ...quantity, unit }]);
    else numbers.push(quantity.node);
  }
  return {
    outline: (outline + text.slice(end)).replace(/\(?§\.?\)?/g, '§').trim(),
    measures,
    numbers,
  };
}

/** Beside pounds "T" is the ton, and after a larger volume "oz" is the fluid ounce. */
function readMeasureUnit(unit: Unit, previousUnit: Unit | undefined, text: string): Unit {
  const neighbour = /\blbs?\b|pound/.test(text) ? getUnit('lb') : previousUnit;
  return (
    getReadings(unit).find((reading) => neighbour && hasSameDimension(reading, neighbour)) ?? unit
  );
}

/** Reads all of `text` as one measure, in one unit or in several. */
export function parseMeasure(text: string): Quantity[] | null {
  const { outline, measures } = readOutline(text);
  return outline === '§' ? (measures[0] ?? null) : null;
}

const BLANKS = String.raw`(?<blanks>(?:[_?] ?[^\d_?=]+){2,})`;
const BLANK_PATTERNS = [`^(?<source>[^=]+?) ?= ?${BLANKS}$`, `^${BLANKS}= ?(?<source>[^=]+)$`].map(
  (source) => new RegExp(source),
);
const NAMED_UNITS = '(?<names>[^\\d]+(?: and | y )[^\\d]+?)';
const REGROUPING_VERB = '(?:convert|change|write|express|convierte)';
const REGROUPING_PATTERNS = [
  `^${REGROUPING_VERB} (?<source>\\d.*) (?:to|into|in|as|a|en) ${NAMED_UNITS}$`,
  `^${REGROUPING_VERB} (?:the following |each )?(?:to|into|in|as) ${NAMED_UNITS}[.:] (?<source>\\d.*)$`,
  `^how many ${NAMED_UNITS} (?:are (?:there )?in|is) (?<source>\\d.*)$`,
].map((source) => new RegExp(source, 'i'));

export interface Regrouping {
  /** The measure or the calculation whose value is to be written in `units`. */
  source: string;
  /** In written order. */
  units: Unit[];
  hasBlanks: boolean;
}

/** Reads "135 min = _ h _ min" and "Convert 135 min to hours and minutes". */
export function readRegrouping(text: string): Regrouping | null {
  const { source, blanks, names } =
    [...BLANK_PATTERNS, ...REGROUPING_PATTERNS]
      .map((pattern) => pattern.exec(text)?.groups)
      .find(Boolean) ?? {};
  const unitTexts =
    blanks?.split(/(?:,|\+|and)? ?[_?]/).slice(1) ?? names?.split(/,? (?:and|y) |, /);
  const units = unitTexts?.map(parseUnit);
  if (!source || !units?.every((unit) => unit !== null)) return null;
  return { source, units, hasBlanks: Boolean(blanks) };
}
