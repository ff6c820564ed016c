import { COMMON_FACTOR_TEXT } from '../../locales/factors/common-factors';
import { NUMBER_LIST_TEXT } from '../../locales/factors/number-lists';
import type { RuleText } from '../../locales/rule-text';
import { getGcd } from '../../math/rational';
import type { TopicId } from '../../topics/topic-catalog';
import { createYesNoAnswer } from '../core/answers';
import { Derivation } from '../core/derivation';
import type { MethodResult, TextMethod } from '../core/method';
import { createTemplateMethod } from '../core/template';
import {
  createNumbersAnswer,
  createRange,
  formatNumbersTex,
  getDivisors,
  getPrimeFactors,
  NUMBER_LIST,
  parseWholeNumber,
  parseWholeNumbers,
} from './primes';

const MAX_CANDIDATE_COUNT = 100;
const MAX_SIEVED_NUMBER = 1000;

const LIST = '(?:(?:list|write(?: down)?|name|what are) )?(?:all )?(?:the )?';
const COPRIME = '(?<coprime>co-?primes?|relatively prime)(?: numbers)?(?: or not)?';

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

function getCommonFactorText(factorCount: number, asksIfCoprime: boolean): RuleText {
  if (factorCount === 1) return NUMBER_LIST_TEXT.acceptCoprime;
  return asksIfCoprime ? NUMBER_LIST_TEXT.rejectCoprime : NUMBER_LIST_TEXT.keepCommonFactors;
}

const COMMON_FACTORS_METHOD = createTemplateMethod(
  [
    `${LIST}(?:positive )?common (?:factors|divisors) (?:(?:of|for|between) )?{numbers}`,
    `${LIST}factors (?:that are )?common to (?:both )?{numbers}`,
    '(?:what|which) numbers are factors of both {numbers}',
    `(?:are|whether|if) {numbers} (?:are )?${COPRIME}`,
    String.raw`(?:(?:whether|if|which(?: pairs?)?) )?(?:is|are) ${COPRIME}\?? {numbers}`,
    'divisores comunes de {numbers}',
    `(?:写出)?${NUMBER_LIST}的(?:所有)?公因数`,
    `${NUMBER_LIST} के सार्व गुणनखंड(?: लिखिए)?`,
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
      text: getCommonFactorText(common.length, Boolean(captures.coprime)),
      parameters: { list: common.join(', ') },
    });
    if (!captures.coprime) return createListResult(derivation, common, 'gcf-and-lcm');
    const answer = createYesNoAnswer(common.length === 1, learner.language);
    return numbers.length === 2 ? { derivation, topicIds: ['gcf-and-lcm'], answer } : null;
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

export const NUMBER_LIST_METHODS: TextMethod[] = [COMMON_FACTORS_METHOD, PRIME_LIST_METHOD];
