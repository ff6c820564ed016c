import Fraction from 'fraction.js';
import type { Language } from '../../learner';
import { UNIT_TEXT } from '../../locales/units/conversion';
import { createDecimal, createEquation, createMixedNumber, createSum } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import { formatAscii } from '../../math/format-ascii';
import { countDecimalPlaces, isInteger, isNegative, isZero } from '../../math/rational';
import { removeHeading } from '../arithmetic/heading';
import { createCalculation } from '../arithmetic/steps';
import type { Answer } from '../core/answers';
import { assertSupported } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { createOperation, type Operator } from '../core/facts';
import type { MethodResult, Problem } from '../core/method';
import { roundExpression } from '../core/round-line';
import { getCurrentNumeral } from '../number-forms/form-steps';
import { addEvaluationSteps } from '../percents/percent-steps';
import { addConversionSteps, MAX_SHOWN_DENOMINATOR } from './conversion-steps';
import { addSumSteps, hasAgreedFactor } from './convert-units';
import {
  createQuantity,
  formatQuantityTex,
  getUnitWord,
  nameQuantity,
  nameUnit,
  type Quantity,
} from './quantity';
import { readOutline, readRegrouping, type Outline } from './read-measures';
import { getUnit } from './read-unit';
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

/** Each pattern matches an `Outline.outline`. */
const REQUESTS: [pattern: RegExp, operator: Operator, isReversed?: boolean][] = [
  [/^(?:§(?: ?\+ ?§)+|add § to §|(?:add|sum of):? §(?:, §)*,? and §|suma § y §)$/i, '+'],
  [/^(?:§ ?- ?§|difference of § and §)$/i, '−'],
  [/^(?:subtract § from §|resta § (?:de|a) §)$/i, '−', true],
  [/^(?:§ ?[×*·] ?#|§ ?\(#\)|# ?[×*·]? ?§|multiply § by #|multiplica § × #)$/i, '×'],
  [/^(?:§ ?[÷/] ?#|divide § by #)$/i, '÷'],
];
const SIMPLIFICATION =
  /^(?:(?:simplify|the|denominate|numbers?|measurements?|following)[.: ]+)*§$/i;
const HEADING =
  /^(?:(?:add|subtract|multiply|divide|simplify|denominate|numbers?|and|or|the|fill in|convert|complete|blanks?|appropriately|answers?|if possible|if necessary)[.:, ]+)+(?=\(?\d|_|[a-z]{3,} \d)(?<=[.:] )/i;
const FINAL_SIMPLIFICATION = /,? and simplify.*$/i;

/** As algebra, "1050 m" has nothing to simplify, so its letter is a unit. */
export const LONE_METRIC_MEASURE = /^(?:[Ss]implify:? )?\d+ [gmL]$/;

/** A unit of one letter may be a variable, unless the text names denominate numbers or scales it. */
const UNIT_CUE = /\d [a-z]{2}|denominate|\d [gmlt] [×÷] \d/i;

/** A unit joined to its number, two amounts with units of one letter, or a list of unit names. */
const MIXED_UNIT_CUE = /\d[a-z]{2}|[\d_] [a-z]\b.*[\d_] ?[a-z]\b|\b(?:to|into|in|as) [a-z]+ and /i;

function hasUnitCue(text: string): boolean {
  return UNIT_CUE.test(text) || LONE_METRIC_MEASURE.test(text);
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
  const { language } = derivation.learner;
  const count = amount.div(size).floor();
  const rest = amount.sub(count.mul(size));
  const [amountNode, restNode] = [createDecimal(amount), createDecimal(rest)];
  derivation.addStep({
    claim: createEquation(amountNode, createSum([createCalculation('×', [count, size]), restNode])),
    text: UNIT_TEXT.regroup,
    parameters: {
      largeUnits: nameUnit(large, language),
      large: nameQuantity(createQuantity(new Fraction(1), large), language),
      size: nameQuantity(createQuantity(size, small), language),
      amount: nameQuantity({ node: amountNode, unit: small }, language),
      count: nameQuantity(createQuantity(count, large), language),
      rest: nameQuantity({ node: restNode, unit: small }, language),
    },
  });
  return [
    ...addRegroupingSteps(derivation, count, [large, ...larger]),
    ...(isZero(rest) ? [] : [createQuantity(rest, small)]),
  ];
}

export function convertMeasure(derivation: Derivation, measure: Quantity[], unit: Unit): Fraction {
  const [first] = measure;
  if (first && measure.length === 1) return addConversionSteps(derivation, first, unit).value;
  addSumSteps(
    derivation,
    measure.map((quantity) => ({ ...quantity, isSubtracted: false })),
    unit,
  );
  return getCurrentNumeral(derivation).value;
}

/** Writes 25/3 in as 8 1/3 in, and rounds an amount whose fraction would be hard to read. */
function writeAsMixedQuantity(quantity: Quantity): Quantity {
  const { value, node } = quantity;
  if (countDecimalPlaces(value) !== null) return quantity;
  const isReadable = value.d <= MAX_SHOWN_DENOMINATOR;
  return { ...quantity, node: isReadable ? createMixedNumber(value) : roundExpression(node, 2) };
}

function createMixedAnswer(quantities: Quantity[], values: Fraction[], language: Language): Answer {
  const parts = quantities.map(writeAsMixedQuantity);
  const isExact = parts.every(({ node, value }) => getExactValue(node)?.equals(value));
  const isPlain = !isExact || parts.some((part) => getUnitWord(part, language));
  return {
    values: values.map((value) => formatAscii(createDecimal(value))),
    text: (isExact ? '' : '≈ ') + parts.map((part) => nameQuantity(part, language)).join(' '),
    markup: isPlain ? null : parts.map((part) => formatQuantityTex(part)).join('\\ '),
  };
}

/** Adds the steps for the measure or the calculation of `outline`, and returns its amount in `unit`. */
function addAmountSteps(
  derivation: Derivation,
  { outline, measures, numbers }: Outline,
  unit: Unit,
): Fraction | null {
  if (SIMPLIFICATION.test(outline)) return convertMeasure(derivation, measures.flat(), unit);
  const [, operator, isReversed] = REQUESTS.find(([pattern]) => pattern.test(outline)) ?? [];
  if (!operator) return null;
  const amounts = measures.map((measure) =>
    createDecimal(convertMeasure(derivation, measure, unit)),
  );
  const expression = createOperation(operator, [
    ...(isReversed ? amounts.reverse() : amounts),
    ...numbers,
  ]);
  const { value } = addEvaluationSteps(derivation, expression, {
    text: UNIT_TEXT.operateOnAmounts,
    parameters: { expression, target: nameUnit(unit, derivation.learner.language) },
  });
  return isNegative(value) ? null : value;
}

/** Returns the units, smallest first, for the result of a request that names none. */
function chooseUnits(
  { outline, measures }: Outline,
  writtenUnits: Unit[],
  { text, sourceText }: Problem,
): Unit[] | undefined {
  const [smallest = []] = writtenUnits;
  const hasWrittenUnits = (units: Unit[]): boolean =>
    writtenUnits.every((unit) => units.some((candidate) => isSameUnit(candidate, unit)));
  const series = CUSTOMARY_UNIT_SERIES.find(hasWrittenUnits);
  const asksToSimplify = /simplif/i.test(sourceText);
  if (SIMPLIFICATION.test(outline)) {
    if (!asksToSimplify || !hasUnitCue(text)) return undefined;
    const units = series ?? METRIC_UNIT_SERIES.find(hasWrittenUnits);
    return units?.filter((unit) => isBetween(unit, smallest));
  }
  // "2(3 m)" may be algebra, and single amounts with a sign between them are a plain sum.
  const isMixed = measures.some(({ length }) => length > 1);
  if (!isMixed && (!hasUnitCue(text) || /[-+]/.test(outline))) return undefined;
  const largest = asksToSimplify && isMixed ? series?.at(-1) : writtenUnits.at(-1);
  return series?.filter((unit) => isBetween(unit, smallest, largest)) ?? writtenUnits;
}

/** Calculates with measures in mixed units, and regroups the result into whole larger units. */
export function solveMixedMeasures(problem: Problem): MethodResult | null {
  const { text, learner } = problem;
  if (!hasUnitCue(text) && !MIXED_UNIT_CUE.test(text)) return null;
  const request = removeHeading(text.replace(FINAL_SIMPLIFICATION, '')).replace(HEADING, '');
  const regrouping = readRegrouping(request) ?? readRegrouping(text);
  const isAddition = /^add:? \d.* and \d/i.test(text);
  const outline = readOutline(regrouping?.source ?? (isAddition ? text : request));
  const quantities = outline.measures.flat();
  const writtenUnits = sortUnits(quantities.map(({ unit }) => unit));
  const [smallest] = writtenUnits;
  if (!smallest || isTemperatureScale(smallest) || quantities.some(({ value }) => value.lt(0)))
    return null;
  const fitsSmallest = (unit: Unit): boolean =>
    hasSameDimension(unit, smallest) && hasAgreedFactor(unit, smallest);
  if (![...writtenUnits, ...(regrouping?.units ?? [])].every(fitsSmallest)) return null;
  const units = regrouping
    ? sortUnits(regrouping.units)
    : chooseUnits(outline, writtenUnits, problem);
  if (!units?.[0]) return null;

  const derivation = new Derivation(learner);
  const amount = addAmountSteps(derivation, outline, units[0]);
  if (!amount) return null;
  const parts = addRegroupingSteps(derivation, amount, units);
  // "5 cm in m and km" and "5 km in m and cm" ask for two conversions.
  if (regrouping && !regrouping.hasBlanks) {
    const largest = units.at(-1) ?? smallest;
    const isRegrouped = parts.length > 1 || isBetween(largest, smallest);
    if (regrouping.units[0] !== largest || !isRegrouped) return null;
  }
  const isCalculation = !regrouping && !SIMPLIFICATION.test(outline.outline);
  const values = isCalculation ? [amount] : parts.map(({ value }) => value);
  const answer = createMixedAnswer(parts, values, learner.language);
  return { derivation, topicIds: ['unit-conversion'], problemMarkup: null, answer };
}
