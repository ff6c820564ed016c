import { COMPARISON_TEXT } from '../../locales/elementary/comparison';
import { createRelation } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { isInteger } from '../../math/rational';
import { createListAnswer, formatListTex } from '../core/answers';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import type { MethodResult, Problem } from '../core/method';
import { readNumberList, splitList } from '../core/number-list';
import type { Numeral } from '../core/numeral';
import { createPhraseMethod } from '../core/phrase-method';
import { createInstruction } from '../core/phrases';
import { parseCapture } from '../core/template';
import {
  addCommonFormSteps,
  compareExpressions,
  createPointDiagram,
  evaluateComparables,
  getComparisonOperator,
} from './comparison';

export const COMPARED_NUMBER_WORDS = createInstruction(
  `number, numbers, fraction, fractions, decimal, decimals, integers, pair, pairs, set, sets, for, collection, list, real numbers, whole numbers, mixed numbers, values, data set, in, each of, two numbers, 2 numbers, números,
   número, fracciones, 数, 各数, संख्या, संख्याओं, में, में से`,
);
export const ORDER = createInstruction(
  'order, in order, in order of size, put, place, them, write down, arrange, sort, list, ordena, ordenar, 排列, 排序, 按, 的顺序, लगाइए, व्यवस्थित',
);

export const ASCENDING = createInstruction(
  `from least to greatest, least to greatest, from smallest to largest, smallest to largest,
   from smallest to biggest, from shortest to longest, from lightest to heaviest,
  from the smallest to the largest, from the least to the most, from lowest to highest, ascending order, increasing order, from smallest to greatest, from least to most, from small to large, from least to largest,
   starting with the smallest, starting with the least, smallest first, beginning with the smallest, from the least to the greatest,
  lowest to highest, from the smallest to the greatest, in ascending order, in increasing order,
   de menor a mayor, 从小到大, आरोही क्रम में, बढ़ते क्रम में`,
);
export const DESCENDING = createInstruction(
  `from greatest to least, greatest to least, from largest to smallest, largest to smallest,
   from biggest to smallest, from longest to shortest, from heaviest to lightest,
  from the largest to the smallest, from highest to lowest, from greatest to smallest, from large to small, starting with the largest, largest first, beginning with the largest, starting with the greatest,
  from the greatest to the least, highest to lowest, from the greatest to the smallest, descending order, decreasing order, in descending order, in decreasing order, de mayor a menor, 从大到小,
   अवरोही क्रम में, घटते क्रम में`,
);
const WHICH = createInstruction(
  'which, which one, select, choose, pick, integer, circle, underline, draw a circle round, draw a circle around, cuál, qué, es, 哪个, 哪个数, 谁, कौन सी, कौन सा, कौन-सी, कौन-सा, कौन',
);
const GREATEST = createInstruction(
  'greater, greatest, more, bigger, biggest, larger, largest, mayor, más grande, 大, 更大, 最大, बड़ी, बड़ा, सबसे बड़ी',
);
const LEAST = createInstruction(
  'less, least, fewer, smaller, smallest, menor, más pequeño, 小, 更小, 最小, छोटी, छोटा, सबसे छोटी',
);

export function sortNumerals(
  derivation: Derivation,
  numerals: Numeral[],
  isDescending: boolean,
): Numeral[] {
  addCommonFormSteps(derivation, numerals);
  const sorted = numerals.toSorted((a, b) => a.value.compare(b.value) * (isDescending ? -1 : 1));
  const nodes = sorted.map(({ node }) => node);
  const parts = nodes.flatMap((node, index) => {
    const next = nodes[index + 1];
    return next ? [createRelation(node, isDescending ? '≥' : '≤', next)] : [];
  });
  derivation.addStep({
    claim: { kind: 'and', parts },
    markup: formatListTex(nodes),
    text: isDescending ? COMPARISON_TEXT.sortDescending : COMPARISON_TEXT.sortAscending,
    parameters: { list: nodes.map((node) => formatText(node)).join(', ') },
    diagram: createPointDiagram(sorted),
  });
  return sorted;
}

/** The comma of "root(8, 3)" does not end an item. */
function splitExpressions(text: string): string[] {
  if (readNumberList(text)) return splitList(text);
  const isSpaceSeparated = !/[,;]| and |\d \d+\/|[-+*×÷^] | [+*×÷^]/.test(text);
  if (isSpaceSeparated) return text.split(/ +/);
  return /[a-z]\(/.test(text) ? text.split(/ ?[,;](?![^()]*\)) ?| and /) : splitList(text);
}

const ANSWER_EXAMPLE = /for example, your answer might look like [-\d <>]+\./i;
/** With no direction named, the order is ascending. */
const PLAIN_ORDER_REQUEST = /^(?:order|sort)\b(?! of)|\bin order\b/i;
const ORDER_SYMBOL = /^use the [<>] symbol to /i;

const CHAIN_REQUEST = /compar|比较|तुलना/i;

/** Writes "−2 < 0.5 = 1/2". `numerals` are the values of `items`. */
function formatChain(items: Expression[], numerals: Numeral[]): string {
  const links = items.map((item, index) => {
    const [previous, current] = [numerals[index - 1], numerals[index]];
    const sign = previous && current && getComparisonOperator(previous.value, current.value);
    return sign ? `${sign} ${formatText(item)}` : formatText(item);
  });
  return links.join(' ');
}

const ORDER_METHOD = createPhraseMethod(
  { required: [ASCENDING, DESCENDING, ORDER], optional: [COMPARED_NUMBER_WORDS] },
  (reading, problem) => {
    const expressions = splitExpressions(reading.remainder).map(parseCapture);
    const isDescending = reading.hasInstruction(DESCENDING);
    const isAscending =
      reading.hasInstruction(ASCENDING) ||
      (!isDescending && PLAIN_ORDER_REQUEST.test(problem.text));
    if (expressions.length < 2 || isDescending === isAscending) return null;
    const derivation = new Derivation(problem.learner);
    const numerals = evaluateComparables(derivation, expressions);
    const sorted = sortNumerals(derivation, numerals, isDescending);
    const items = sorted.flatMap((numeral) => expressions[numerals.indexOf(numeral)] ?? []);
    const list = createListAnswer(items, problem.learner.language);
    const answer = CHAIN_REQUEST.test(problem.sourceText)
      ? { ...list, text: formatChain(items, sorted), markup: null }
      : list;
    return { derivation, topicIds: ['comparing-numbers'], answer };
  },
);

const INTEGER_NOUN = /whole number|integer|natural number/i;

export const EXTREME_METHOD = createPhraseMethod(
  { required: [GREATEST, LEAST], optional: [WHICH, COMPARED_NUMBER_WORDS] },
  (reading, problem) => {
    const expressions = splitExpressions(
      reading.remainder.replace(/,? (?:or|o|या) |还是/, ', ').replace(/ is$/, ''),
    ).map(parseCapture);
    const [first, second, third] = expressions;
    const isGreatest = reading.hasInstruction(GREATEST);
    if (!first || !second || isGreatest === reading.hasInstruction(LEAST)) return null;
    const derivation = new Derivation(problem.learner);
    const numerals = evaluateComparables(derivation, expressions);
    const [extreme, nextNumeral] = sortNumerals(derivation, numerals, isGreatest);
    const result = extreme && expressions[numerals.indexOf(extreme)];
    // "The greatest whole number" may be meant to leave out the other numbers.
    if (INTEGER_NOUN.test(problem.sourceText) && !numerals.every(({ value }) => isInteger(value)))
      return null;
    if (!result || nextNumeral?.value.equals(extreme.value)) return null;
    return {
      derivation: third ? derivation : compareExpressions(first, second, problem)[0],
      topicIds: ['comparing-numbers'],
      answer: createLineAnswer(result, problem.learner.language),
    };
  },
);

export function orderNumbers(problem: Problem): MethodResult | null {
  const text = problem.text.replace(ORDER_SYMBOL, '').replace(ANSWER_EXAMPLE, '');
  return ORDER_METHOD({ ...problem, text });
}
