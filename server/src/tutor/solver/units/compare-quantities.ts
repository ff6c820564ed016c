import { createDecimal } from '../../math/builders';
import { assertSupported, requireValue } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import type { MethodResult } from '../core/method';
import { splitList } from '../core/number-list';
import { readNumeral, type Numeral } from '../core/numeral';
import { createPhraseMethod } from '../core/phrase-method';
import { createInstruction } from '../core/phrases';
import { createTemplateMethod } from '../core/template';
import { addComparisonSteps } from '../elementary/comparison';
import { ASCENDING, DESCENDING, ORDER, sortNumerals } from '../elementary/ordering';
import { getSmallestUnit, hasAgreedFactor } from './convert-units';
import { convertMeasure } from './mixed-measures';
import { nameQuantity } from './quantity';
import { parseMeasure } from './read-measures';
import { isTemperatureScale } from './temperature';

const GREATER = 'greater|larger|bigger|longer|heavier|more|farther|taller|mayor';
const LESSER = 'less|smaller|shorter|lighter|menor';
/** A unit starts with no character of a number, so that the two cannot overlap and backtrack. */
const UNIT = String.raw`[^\d./\s_,<>=][^\d_,<>=]{0,19}?`;
const AMOUNT = String.raw`(?:\d[\d./\s]*${UNIT}){1,3}`;
const SYMBOLS = String.raw`(?:(?:fill in|write|use|using|with)(?: either)? )?[<>=](?:[,;]?\s?(?:or\s)?[<>=]){1,2}`;
const MAX_MEASURE_COUNT = 6;

interface Measures {
  labels: string[];
  /** In the smallest unit that the measures name. */
  amounts: Numeral[];
}

/** Adds the steps that write each measure of `texts` in one unit. */
function convertMeasures(derivation: Derivation, texts: (string | undefined)[]): Measures {
  const measures = texts.map((text) => requireValue(parseMeasure(text ?? ''), 'a measure'));
  const unit = getSmallestUnit(measures.flat());
  assertSupported(
    measures.length <= MAX_MEASURE_COUNT &&
      !isTemperatureScale(unit) &&
      measures.flat().every((quantity) => hasAgreedFactor(quantity.unit, unit)),
    'a few measures with agreed factors',
  );
  const { language } = derivation.learner;
  return {
    labels: measures.map((parts) => parts.map((part) => nameQuantity(part, language)).join(' ')),
    amounts: measures.map((measure) =>
      requireValue(
        readNumeral(createDecimal(convertMeasure(derivation, measure, unit))),
        'a numeral',
      ),
    ),
  };
}

function createComparisonResult(derivation: Derivation, text: string): MethodResult {
  const answer = { values: [text], text, markup: null };
  return { derivation, topicIds: ['unit-conversion', 'comparing-numbers'], answer };
}

export const QUANTITY_COMPARISON_METHOD = createTemplateMethod(
  [
    String.raw`(?:(?:compare|compara|比较大小|तुलना कीजिए|${SYMBOLS}) )*(?<first>${AMOUNT})\s?[_○]\s?(?<second>${AMOUNT})`,
    `(?:compare|compara) (?<first>${AMOUNT}) (?:and|with|y|con) (?<second>${AMOUNT})`,
    String.raw`(?:which is|cual es|que es) (?:(?<greater>${GREATER})|(?<lesser>${LESSER}))\?? (?<first>${AMOUNT}) (?:or|o) (?<second>${AMOUNT})`,
  ],
  ({ first, second, greater, lesser }, { learner }) => {
    const derivation = new Derivation(learner);
    const { labels, amounts } = convertMeasures(derivation, [first, second]);
    const { operator } = addComparisonSteps(derivation, ...(amounts as [Numeral, Numeral]));
    const isChoice = Boolean(greater ?? lesser) && operator !== '=';
    const chosen = labels[(operator === '>') === Boolean(greater) ? 0 : 1] ?? '';
    return createComparisonResult(derivation, isChoice ? chosen : labels.join(` ${operator} `));
  },
);

const MEASURE_WORDS = createInstruction(
  'measures, measurements, lengths, masses, weights, capacities, times, distances',
);

export const QUANTITY_ORDER_METHOD = createPhraseMethod(
  { required: [ASCENDING, DESCENDING], optional: [ORDER, MEASURE_WORDS] },
  ({ remainder, hasInstruction }, { learner }) => {
    const isDescending = hasInstruction(DESCENDING);
    if (isDescending === hasInstruction(ASCENDING)) return null;
    const derivation = new Derivation(learner);
    const { labels, amounts } = convertMeasures(derivation, splitList(remainder));
    const sorted = sortNumerals(derivation, amounts, isDescending);
    const text = sorted.map((amount) => labels[amounts.indexOf(amount)]).join(', ');
    return sorted.length > 1 ? createComparisonResult(derivation, text) : null;
  },
);
