import type Fraction from 'fraction.js';
import type { Language } from '../../learner';
import { PLACE_TEXT } from '../../locales/elementary/place-value';
import { WORD_FORM_TEXT } from '../../locales/elementary/word-forms';
import { createDecimal, createEquation, createSum } from '../../math/builders';
import { formatText } from '../../math/format-text';
import { isNegative, isZero } from '../../math/rational';
import { addFactStep, createCalculation } from '../arithmetic/steps';
import { Derivation } from '../core/derivation';
import { OPERATION_INSTRUCTIONS } from '../core/instructions';
import type { MethodResult, Problem } from '../core/method';
import { parseNumeral } from '../core/number-list';
import { readNumeral } from '../core/numeral';
import { createPhraseReader } from '../core/phrase-method';
import { createInstruction } from '../core/phrases';
import { getLeadingExponent, getPowerOfTen } from '../core/scientific';
import { createTemplateMethod, parseCapture } from '../core/template';
import { addEvaluationSteps } from '../percents/percent-steps';
import { compareNumbers } from './comparison-methods';
import { getPlaceName, getPlaceParts, PLACE_PREFIX, readPlaceName } from './place-value';
import { evaluateTranslation } from './word-forms';

const PLACE_NAME = String.raw`${PLACE_PREFIX}(?:one|ten|hundred|thousand|million|tenth|hundredth|thousandth)s\b`;
const PLACE_NAMES = new RegExp(PLACE_NAME, 'gi');
/** Normalization writes "1 ten" as "1 10", "1 one" as "1 1" and "3 hundred" as "300". */
const PLACE_AMOUNT = String.raw`(?:(\d+) (${PLACE_NAME})|(1) (10?)\b|\d+00(?= \d))`;
const PLACE_AMOUNT_PATTERN = new RegExp(PLACE_AMOUNT, 'gi');
const PLACE_AMOUNTS = new RegExp(
  String.raw`(?<![\d./])${PLACE_AMOUNT}(?:(?:,? and |,? )${PLACE_AMOUNT})*`,
  'gi',
);
const NAME_LIST = `${PLACE_NAME}(?:,? (?:and )?${PLACE_NAME})*`;
const BLANK_LIST = String.raw`[_?]\s?${PLACE_NAME}(?: (?:and |\+ )?[_?]\s?${PLACE_NAME})*`;
const NUMBER = String.raw`(?<number>[\d(][^_?=]*?)`;

/** Writes "4 tens 6 ones" as "(4 × 10 + 6 × 1)". */
function expandPlaceAmounts(text: string): string {
  return text.replace(PLACE_AMOUNTS, (amounts) => {
    const terms = [...amounts.matchAll(PLACE_AMOUNT_PATTERN)].map(([amount, ...groups]) => {
      const [count, name] = groups.filter(Boolean);
      const exponent = readPlaceName(name);
      return exponent === undefined ? amount : `${count} × ${getPowerOfTen(exponent).toString()}`;
    });
    return `(${terms.join(' + ')})`;
  });
}

function addValueSteps(derivation: Derivation, text: string): Fraction {
  const expression = parseCapture(expandPlaceAmounts(text));
  if (readNumeral(expression)) return parseNumeral(text).value;
  return addEvaluationSteps(derivation, expression, {
    text: WORD_FORM_TEXT.translate,
    parameters: { expression },
  }).value;
}

function formatPlaceCount(count: Fraction, exponent: number, language: Language): string {
  const [countText, name] = [formatText(createDecimal(count)), getPlaceName(exponent)[language]];
  if (language !== 'en') return `${name}: ${countText}`;
  return `${countText} ${count.equals(1) ? name.slice(0, -1) : name}`;
}

/** Counts as many units as fit at each of the descending `exponents`. Nothing may be left over. */
function countPlaceUnits(
  derivation: Derivation,
  value: Fraction,
  exponents: number[],
): MethodResult | null {
  let rest = value;
  const counts = exponents.map((exponent) => {
    const [amount, unit] = [rest, getPowerOfTen(exponent)];
    const count = amount.div(unit).floor();
    rest = amount.sub(count.mul(unit));
    const product = createCalculation('×', [count, unit]);
    const parts = createSum(isZero(rest) ? [product] : [product, createDecimal(rest)]);
    addFactStep(derivation, createEquation(createDecimal(amount), parts), {
      text: PLACE_TEXT.countUnits,
      parameters: { place: getPlaceName(exponent), unit: createDecimal(unit), count },
    });
    return { count, text: formatPlaceCount(count, exponent, derivation.learner.language) };
  });
  if (isNegative(value) || !isZero(rest)) return null;
  const values = counts.map(({ count }) => count.toString());
  const text = counts.map((count) => count.text).join(', ');
  return { derivation, topicIds: ['place-value'], answer: { values, text, markup: null } };
}

/** "47 = _ tens _ ones", "How many tens are in 350?" and "Write 4,207 in unit form". */
const PLACE_COUNT_METHOD = createTemplateMethod(
  [
    String.raw`${NUMBER}\s?(?:=|is(?: the same as)?|has|equals)\s?(?<names>${BLANK_LIST})`,
    String.raw`(?<names>${BLANK_LIST})\s?(?:=|is|makes?)\s?${NUMBER}`,
    `how many (?!ones are)(?<names>${NAME_LIST}) (?:are (?:there )?in|make|equal) (?:the number )?${NUMBER}`,
    `(?:write|express|rename|regroup) ${NUMBER} (?:as|in|using) (?:unit form|(?<names>${NAME_LIST}))`,
    `(?:write|express) (?:(?:the|each) number )?(?:as|in) (?:unit form|(?<names>${NAME_LIST})) ${NUMBER}`,
  ],
  ({ number = '', names }, { learner }) => {
    const derivation = new Derivation(learner);
    const value = addValueSteps(derivation, number);
    const exponents =
      names?.match(PLACE_NAMES)?.flatMap((name) => readPlaceName(name) ?? []) ??
      getPlaceParts(value).map(getLeadingExponent);
    const descending = [...new Set(exponents)].sort((first, second) => second - first);
    return descending.length === exponents.length
      ? countPlaceUnits(derivation, value, descending)
      : null;
  },
);

/** Writes "34 = 2 tens _ ones" as "34 - 2 tens = _ ones". */
function moveKnownCounts(text: string): string {
  const [left, right = '', other] = text.split('=');
  const known = right.match(PLACE_AMOUNTS);
  if (!known || other !== undefined || !right.includes('_')) return text;
  const blanks = right.replace(PLACE_AMOUNTS, '').replace(/\+|\band\b/g, '');
  return `${[left, ...known].join(' - ')} = ${blanks.trim()}`;
}

const readValuePhrases = createPhraseReader([
  ...OPERATION_INSTRUCTIONS,
  createInstruction(
    'number, numeral, for, that has, as a number, in standard form, as a decimal, in decimal form',
  ),
]);

/** Solves a calculation, a comparison or a renaming whose numbers are counts such as "3 tens". */
export function solveWithPlaceCounts(problem: Problem): MethodResult | null {
  if (problem.text.search(PLACE_NAMES) < 0 && !/unit form/i.test(problem.text)) return null;
  const renaming = PLACE_COUNT_METHOD({ ...problem, text: moveKnownCounts(problem.text) });
  const text = expandPlaceAmounts(problem.text);
  if (renaming || text === problem.text) return renaming;
  return (
    compareNumbers({ ...problem, text }) ??
    evaluateTranslation(parseCapture(readValuePhrases(text).remainder), problem)
  );
}
