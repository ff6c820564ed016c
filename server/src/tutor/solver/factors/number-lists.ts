import { COMMON_FACTOR_TEXT } from '../../locales/factors/common-factors';
import { NUMBER_LIST_TEXT } from '../../locales/factors/number-lists';
import { getGcd, getLcm } from '../../math/rational';
import type { TopicId } from '../../topics/topic-catalog';
import { Derivation } from '../core/derivation';
import type { MethodResult, TextMethod } from '../core/method';
import { createTemplateMethod } from '../core/template';
import { addLcmSteps } from './gcf-lcm-steps';
import {
  createNumbersAnswer,
  createRange,
  formatNumbersTex,
  getDivisors,
  getPrimeFactors,
  parseWholeNumber,
  parseWholeNumbers,
} from './primes';

const MAX_MULTIPLE_COUNT = 20;
const MAX_CANDIDATE_COUNT = 100;
const MAX_SIEVED_NUMBER = 1000;

const LIST = '(?:(?:list|write(?: down)?|name|what are) )?(?:all )?(?:the )?';
const NUMBERS = String.raw`(?<numbers>(?:[\d,\s和与]|और)+?)`;
const OF_NUMBERS = '(?:of|for) (?:the (?:following |given )?numbers )?{numbers}';

function createListResult(
  derivation: Derivation,
  numbers: number[],
  topicId: TopicId,
): MethodResult {
  return {
    derivation,
    topicIds: [topicId],
    answer: createNumbersAnswer(numbers, derivation.learner.language),
  };
}

const COMMON_FACTORS_METHOD = createTemplateMethod(
  [
    `${LIST}(?:positive )?common (?:factors|divisors) ${OF_NUMBERS}`,
    'divisores comunes de {numbers}',
    `(?:写出)?${NUMBERS}的(?:所有)?公因数`,
    `${NUMBERS} के सार्व गुणनखंड(?: लिखिए)?`,
  ],
  (captures, { learner }) => {
    const numbers = parseWholeNumbers(captures.numbers);
    if (numbers.length < 2) return null;
    const derivation = new Derivation(learner);
    for (const number of numbers) {
      const divisors = getDivisors(number);
      derivation.addStep({
        markup: formatNumbersTex(divisors),
        text: COMMON_FACTOR_TEXT.listFactors,
        parameters: { number, list: divisors.join(', ') },
      });
    }
    const common = getDivisors(Number(numbers.map(BigInt).reduce(getGcd)));
    derivation.addStep({
      markup: formatNumbersTex(common, () => true),
      claim: common.every((divisor) => numbers.every((number) => number % divisor === 0)),
      text: NUMBER_LIST_TEXT.keepCommonFactors,
      parameters: { list: common.join(', ') },
    });
    return createListResult(derivation, common, 'gcf-and-lcm');
  },
);

const COMMON_MULTIPLES_METHOD = createTemplateMethod(
  [
    `${LIST}first {count} common multiples ${OF_NUMBERS}`,
    '(?:escribe los )?primeros {count} multiplos comunes de {numbers}',
    `(?:写出)?${NUMBERS}的前{count}个公倍数`,
    `${NUMBERS} के पहले {count} सार्व गुणज(?: लिखिए)?`,
  ],
  (captures, { learner }) => {
    const [numbers, count] = [
      parseWholeNumbers(captures.numbers),
      parseWholeNumber(captures.count),
    ];
    const least = Number(numbers.map(BigInt).reduce(getLcm));
    if (numbers.length < 2 || count > MAX_MULTIPLE_COUNT || !Number.isSafeInteger(least * count))
      return null;
    const derivation = new Derivation(learner);
    addLcmSteps(derivation, numbers);
    const multiples = createRange(1, count).map((index) => index * least);
    derivation.addStep({
      markup: formatNumbersTex(multiples),
      text: NUMBER_LIST_TEXT.countByLeastMultiple,
      parameters: { number: least, list: multiples.join(', ') },
    });
    return createListResult(derivation, multiples, 'gcf-and-lcm');
  },
);

const PRIMES = `${LIST}(?:primes|prime numbers)(?: that are)?`;

/** The bounds of "between" and "less than" are left out, and those of "from … to" included. */
const PRIME_LIST_METHOD = createTemplateMethod(
  [
    `${PRIMES} between {lower} and {upper}`,
    `${PRIMES} (?:less than|smaller than|below|under) {upper}`,
    `${PRIMES} (?:from {first} (?:to|through)|up to) {last}`,
    '(?:escribe )?(?:todos )?(?:los )?(?:numeros )?primos (?:entre {lower} y|menores que) {upper}',
    '(?:写出)?{lower}[和与到]{upper}之间的(?:所有)?[质素]数',
    '(?:写出)?{last}以内的(?:所有)?[质素]数',
    '{lower} और {upper} के बीच की (?:सभी )?अभाज्य संख्याएँ(?: लिखिए)?',
  ],
  (captures, { learner }) => {
    const first = Math.max(
      2,
      captures.lower
        ? parseWholeNumber(captures.lower) + 1
        : parseWholeNumber(captures.first ?? '2'),
    );
    const last = captures.upper
      ? parseWholeNumber(captures.upper) - 1
      : parseWholeNumber(captures.last);
    if (last < first || last > MAX_SIEVED_NUMBER || last - first >= MAX_CANDIDATE_COUNT)
      return null;
    const isPrime = (number: number): boolean => getPrimeFactors(number).length === 1;
    const derivation = new Derivation(learner);
    let candidates = createRange(first, last);
    derivation.addStep({
      markup: `${first}, \\ldots, ${last}`,
      text: NUMBER_LIST_TEXT.listCandidates,
      parameters: { first, last },
    });
    const sievingPrimes = createRange(2, Math.floor(Math.sqrt(last))).filter(isPrime);
    for (const prime of sievingPrimes) {
      candidates = candidates.filter((number) => number === prime || number % prime !== 0);
      derivation.addStep({
        markup: formatNumbersTex(candidates) || '\\varnothing',
        claim: prime === sievingPrimes.at(-1) ? candidates.every(isPrime) : undefined,
        text: NUMBER_LIST_TEXT.crossOutMultiples,
        parameters: { prime },
      });
    }
    return createListResult(derivation, candidates, 'factors-and-primes');
  },
);

export const NUMBER_LIST_METHODS: TextMethod[] = [
  COMMON_FACTORS_METHOD,
  COMMON_MULTIPLES_METHOD,
  PRIME_LIST_METHOD,
];
