import type Fraction from 'fraction.js';
import type { Language } from '../../learner';
import { UNIT_TEXT } from '../../locales/units/conversion';
import { createDecimal, createEquation, createMixedNumber, createSum } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatAscii } from '../../math/format-ascii';
import { formatText } from '../../math/format-text';
import { countDecimalPlaces, isInteger, isNegative, isZero } from '../../math/rational';
import { removeHeading } from '../arithmetic/heading';
import { createCalculation } from '../arithmetic/steps';
import type { Answer } from '../core/answers';
import { assertSupported } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { createOperation, type Operator } from '../core/facts';
import type { MethodResult, Problem } from '../core/method';
import { getCurrentNumeral } from '../number-forms/form-steps';
import { addEvaluationSteps } from '../percents/percent-steps';
import { addConversionSteps } from './conversion-steps';
import { addSumSteps, hasAgreedFactor } from './convert-units';
import {
  createQuantity,
  findQuantities,
  formatQuantityTex,
  getPluralWord,
  type Quantity,
} from './quantity';
import { getReadings } from './read-conversion';
import { getUnit, parseUnit } from './read-unit';
import { isTemperatureScale } from './temperature';
import { formatUnit, getUnitScale, hasSameDimension, isSameUnit, type Unit } from './unit';

/** The units that a US measure or a time is regrouped into, smallest first. */
const CUSTOMARY_UNIT_SERIES = [
  ['in', 'ft', 'yd', 'mi'],
  ['oz', 'lb', 'ton'],
  ['tsp', 'tbsp'],
  ['fl oz', 'cup', 'pt', 'qt', 'gal'],
  ['s', 'min', 'h', 'day', 'week'],
].map((symbols) => symbols.map(getUnit));

/** A metric measure is regrouped into units that it does not name only on a request to simplify. */
const METRIC_UNIT_SERIES = [
  ['mm', 'cm', 'm', 'km'],
  ['mg', 'g', 'kg'],
  ['mL', 'L', 'kL'],
].map((symbols) => symbols.map(getUnit));

/** "§" stands for one measure such as "3 ft 5 in", and "#" for a plain number. */
const REQUESTS: [pattern: RegExp, operator: Operator, isReversed?: boolean][] = [
  [/^(?:§ ?\+ ?§|add § (?:to|and) §|sum of § and §|suma § y §)$/i, '+'],
  [/^(?:§ ?- ?§|difference of § and §)$/i, '−'],
  [/^(?:subtract § from §|resta § (?:de|a) §)$/i, '−', true],
  [/^(?:§ ?[×*·] ?#|# ?[×*·]? ?§|multiply § by #|multiplica § × #)$/i, '×'],
  [/^(?:§ ?[÷/] ?#|divide § by #)$/i, '÷'],
];
const REGROUPING =
  /^(?:convert|change|write|express|convierte) § (?:to|into|in|as|a|en) (?<units>[^§#]+(?: and | y )[^§#]+)$/i;
const SIMPLIFICATION =
  /^(?:(?:simplify|the|denominate|numbers?|measurements?|following)[.: ]+)*§$/i;
const HEADING =
  /^(?:(?:add|subtract|multiply|divide|simplify|denominate|numbers?|and|or|the|answers?|if possible|if necessary)[.:, ]+)+(?=\(?\d|[a-z]{3,} \d)(?<=[.:] )/i;
const FINAL_SIMPLIFICATION = /,? and simplify.*$/i;

/** As algebra, "1050 m" has nothing to simplify, so its letter is a unit. */
export const LONE_METRIC_MEASURE = /^(?:[Ss]implify:? )?\d+ [gmL]$/;

/** A unit of one letter may be a variable, unless the text names denominate numbers or scales it. */
const UNIT_CUE = /\d [a-z]{2}|denominate|\d [gmlt] [×÷] \d/i;

function hasUnitCue(text: string): boolean {
  return UNIT_CUE.test(text) || LONE_METRIC_MEASURE.test(text);
}

interface Outline {
  outline: string;
  measures: Quantity[][];
  numbers: Expression[];
}

/** Joins neighbouring quantities in descending units of one dimension into one measure. */
function readOutline(text: string): Outline {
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

function sortUnits(units: Unit[]): Unit[] {
  return [...new Map(units.map((unit) => [formatUnit(unit), unit])).values()].sort(
    (first, second) => getUnitScale(first).compare(getUnitScale(second)),
  );
}

function isBetween(unit: Unit, smallest: Unit, largest = unit): boolean {
  const scale = getUnitScale(unit);
  return scale.gte(getUnitScale(smallest)) && scale.lte(getUnitScale(largest));
}

/** Splits `amount` of the first of `units` into whole larger ones. Returns the largest first. */
function addRegroupingSteps(
  derivation: Derivation,
  amount: Fraction,
  [small, large, ...larger]: Unit[],
): Quantity[] {
  if (!small) return [];
  const size = large && getUnitScale(large).div(getUnitScale(small));
  if (!large || !size || amount.lt(size)) return [createQuantity(amount, small)];
  assertSupported(isInteger(size), 'a whole number of small units in a large one');
  const count = amount.div(size).floor();
  const rest = amount.sub(count.mul(size));
  const [amountNode, restNode] = [createDecimal(amount), createDecimal(rest)];
  derivation.addStep({
    claim: createEquation(amountNode, createSum([createCalculation('×', [count, size]), restNode])),
    text: UNIT_TEXT.regroup,
    parameters: {
      large: formatUnit(large),
      small: formatUnit(small),
      size,
      count,
      amount: amountNode,
      rest: restNode,
    },
  });
  return [
    ...addRegroupingSteps(derivation, count, [large, ...larger]),
    ...(isZero(rest) ? [] : [createQuantity(rest, small)]),
  ];
}

function convertMeasure(derivation: Derivation, measure: Quantity[], unit: Unit): Fraction {
  const [first] = measure;
  if (first && measure.length === 1) return addConversionSteps(derivation, first, unit).value;
  addSumSteps(
    derivation,
    measure.map((quantity) => ({ ...quantity, isSubtracted: false })),
    unit,
  );
  return getCurrentNumeral(derivation).value;
}

/** Writes 25/3 in as 8 1/3 in. */
function writeAsMixedQuantity(quantity: Quantity): Quantity {
  const isTerminating = countDecimalPlaces(quantity.value) !== null;
  return isTerminating ? quantity : { ...quantity, node: createMixedNumber(quantity.value) };
}

function createMixedAnswer(quantities: Quantity[], values: Fraction[], language: Language): Answer {
  const parts = quantities.map(writeAsMixedQuantity);
  const words = parts.map((part) => getPluralWord(part, language));
  return {
    values: values.map((value) => formatAscii(createDecimal(value))),
    text: parts
      .map(({ node, unit }, index) => `${formatText(node)} ${words[index] ?? formatUnit(unit)}`)
      .join(' '),
    markup: words.some(Boolean) ? null : parts.map(formatQuantityTex).join('\\ '),
  };
}

/** Calculates with measures in mixed units, and regroups the result into those units. */
export function solveMixedMeasures({ text, sourceText, learner }: Problem): MethodResult | null {
  if (!hasUnitCue(text) && !/\d[a-z]{2}|\d [a-z]\b.*\d [a-z]\b/i.test(text)) return null;
  const { outline, measures, numbers } = readOutline(
    removeHeading(text.replace(FINAL_SIMPLIFICATION, '')).replace(HEADING, ''),
  );
  const quantities = measures.flat();
  const [first] = quantities;
  if (!first || isTemperatureScale(first.unit)) return null;
  if (!quantities.every(({ unit, value }) => hasSameDimension(unit, first.unit) && value.gte(0)))
    return null;
  const writtenUnits = sortUnits(quantities.map(({ unit }) => unit));
  const [smallest = first.unit] = writtenUnits;
  if (!writtenUnits.every((unit) => hasAgreedFactor(unit, smallest))) return null;
  const derivation = new Derivation(learner);
  const result: MethodResult = { derivation, topicIds: ['unit-conversion'], problemMarkup: null };

  const namedUnits = REGROUPING.exec(outline)
    ?.groups?.units?.split(/,? (?:and|y) |, /)
    .map(parseUnit);
  const hasWrittenUnits = (units: Unit[]): boolean =>
    writtenUnits.every((unit) => units.some((candidate) => isSameUnit(candidate, unit)));
  const series = CUSTOMARY_UNIT_SERIES.find(hasWrittenUnits);
  const isSimplification =
    SIMPLIFICATION.test(outline) && /simplif/i.test(sourceText) && hasUnitCue(text);
  const targets =
    namedUnits ??
    (isSimplification
      ? (series ?? METRIC_UNIT_SERIES.find(hasWrittenUnits))?.filter((unit) =>
          isBetween(unit, smallest),
        )
      : undefined);
  if (targets) {
    if (
      !targets.every((unit) => unit !== null) ||
      !targets.every((unit) => hasSameDimension(unit, smallest) && hasAgreedFactor(unit, smallest))
    )
      return null;
    const units = sortUnits(targets);
    const parts = addRegroupingSteps(
      derivation,
      convertMeasure(derivation, quantities, units[0] ?? smallest),
      units,
    );
    // "5 cm in m and km" and "5 km in m and cm" ask for two conversions.
    const isRegrouping =
      !namedUnits ||
      (targets[0] === units.at(-1) &&
        (parts.length > 1 || isBetween(units.at(-1) ?? smallest, smallest)));
    if (!isRegrouping) return null;
    return {
      ...result,
      answer: createMixedAnswer(
        parts,
        parts.map(({ value }) => value),
        learner.language,
      ),
    };
  }

  const [, operator, isReversed] = REQUESTS.find(([pattern]) => pattern.test(outline)) ?? [];
  // "2(3 m)" may be algebra, and single amounts with a sign between them are a plain sum.
  const isMixed = measures.some(({ length }) => length > 1);
  if (!operator || (!isMixed && (!hasUnitCue(text) || /[-+]/.test(outline)))) return null;
  const amounts = measures.map((measure) =>
    createDecimal(convertMeasure(derivation, measure, smallest)),
  );
  const expression = createOperation(operator, [
    ...(isReversed ? amounts.reverse() : amounts),
    ...numbers,
  ]);
  const { value } = addEvaluationSteps(derivation, expression, {
    text: UNIT_TEXT.operateOnAmounts,
    parameters: { expression, target: formatUnit(smallest) },
  });
  if (isNegative(value)) return null;
  const largest = /simplif/i.test(sourceText) && isMixed ? series?.at(-1) : writtenUnits.at(-1);
  const regroupedUnits = series?.filter((unit) => isBetween(unit, smallest, largest));
  const parts = addRegroupingSteps(derivation, value, regroupedUnits ?? writtenUnits);
  return { ...result, answer: createMixedAnswer(parts, [value], learner.language) };
}
