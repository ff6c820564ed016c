import { FACTOR_TEXT } from '../../locales/factors/factors';
import { NUMBER_LIST_TEXT } from '../../locales/factors/number-lists';
import { getLcm } from '../../math/rational';
import { ORDINAL_SOURCE, parseOrdinal } from '../arithmetic/ordinals';
import { Derivation } from '../core/derivation';
import { createTemplateMethod, type Captures } from '../core/template';
import { addLcmSteps } from './gcf-lcm-steps';
import {
  createNumbersAnswer,
  createRange,
  formatNumbersTex,
  NUMBER_LIST,
  parseWholeNumber,
  parseWholeNumbers,
} from './primes';

const MAX_MULTIPLE_COUNT = 30;
const DEFAULT_MULTIPLE_COUNT = 10;

const LIST = '(?:(?:list|write(?: down)?|name|what are) )?(?:all )?(?:the |any )?';
const MULTIPLES = '(?:positive |non-?zero )?(?<common>common )?multiples';
const OF_NUMBERS = '(?:(?:of|for) )?(?:both )?{numbers}';
const BOUNDS = `(?:(?:that|which) (?:are|lie) )?(?:${[
  '(?:less than|smaller than|below|under) {upper}',
  '(?:between|greater than) {lower} (?:and|(?:and|but) less than) {end}',
  '(?:from {first} (?:to|through)|up to(?: and including)?|through) {last}',
].join('|')})`;

/** Returns the first and the last factor by which `base` is to be multiplied. */
function readMultiplierRange(captures: Captures, base: number): [first: number, last: number] {
  const { count, ordinal, lower, first } = captures;
  if (ordinal) return [1, parseOrdinal(ordinal)];
  const upper = captures.upper ?? captures.end;
  if (!upper && !captures.last)
    return [1, count ? parseWholeNumber(count) : DEFAULT_MULTIPLE_COUNT];
  const least = lower ? parseWholeNumber(lower) + 1 : parseWholeNumber(first ?? '1');
  const greatest = upper ? parseWholeNumber(upper) - 1 : parseWholeNumber(captures.last);
  return [Math.ceil(least / base), Math.floor(greatest / base)];
}

/** Lists the multiples of one number, or the common multiples of several. */
export const MULTIPLES_METHOD = createTemplateMethod(
  [
    `${LIST}(?:(?:first )?{count} )?${MULTIPLES} ${OF_NUMBERS}`,
    `${LIST}${MULTIPLES} ${OF_NUMBERS} ${BOUNDS}`,
    `${LIST}${MULTIPLES} ${BOUNDS} ${OF_NUMBERS}`,
    `${LIST}(?<ordinal>${ORDINAL_SOURCE}) (?<common>common )?multiple ${OF_NUMBERS}`,
    '(?:escribe los )?(?:primeros {count} )?multiplos (?<common>comunes )?de {numbers}',
    `(?:写出)?${NUMBER_LIST}的前{count}个(?<common>公)?倍数`,
    `${NUMBER_LIST} के पहले {count} (?<common>सार्व )?गुणज(?: लिखिए)?`,
  ],
  (captures, { learner }) => {
    const numbers = parseWholeNumbers(captures.numbers);
    const isCommon = Boolean(captures.common);
    if (isCommon !== numbers.length > 1) return null;
    const base = Number(numbers.map(BigInt).reduce(getLcm));
    const [first, last] = readMultiplierRange(captures, base);
    if (last < first || last - first >= MAX_MULTIPLE_COUNT || !Number.isSafeInteger(base * last))
      return null;

    const multiples = createRange(first, last).map((multiplier) => multiplier * base);
    const derivation = new Derivation(learner);
    if (isCommon) addLcmSteps(derivation, numbers);
    derivation.addStep({
      claim: multiples.every((multiple) => numbers.every((number) => multiple % number === 0)),
      markup: formatNumbersTex(multiples),
      text: isCommon ? NUMBER_LIST_TEXT.countByLeastMultiple : FACTOR_TEXT.listMultiples,
      parameters: { number: base, list: multiples.join(', ') },
    });
    return {
      derivation,
      topicIds: [isCommon ? 'gcf-and-lcm' : 'factors-and-primes'],
      answer: createNumbersAnswer(multiples.slice(captures.ordinal ? -1 : 0), learner.language),
    };
  },
);
