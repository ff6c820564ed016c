import { FACTOR_TEXT } from '../../locales/factors/factors';
import { PRIMALITY_WORDS } from '../../locales/factors/words';
import { createProduct, createRational } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { getFactors } from '../../math/tree';
import { addResultStep } from '../arithmetic/steps';
import { createListAnswer } from '../core/answers';
import { requireValue } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { createFact } from '../core/facts';
import { getAnswer, joinAnswers, labelAnswer } from '../core/join-answers';
import type { MethodResult, Problem, TextMethod } from '../core/method';
import { createPhraseMethod } from '../core/phrase-method';
import { createInstruction } from '../core/phrases';
import { createTemplateMethod } from '../core/template';
import {
  createFactorProduct,
  createPowerProduct,
  formatNumbersTex,
  getDivisors,
  getPrimeFactors,
  getSmallDivisors,
  parseWholeNumber,
  parseWholeNumbers,
} from './primes';

export const WHOLE_NUMBER_WORDS = createInstruction(
  `number, numbers, a, all, list, name, número, todos, todas, escribe, 的, 所有, 全部, 写出, 有哪些, 把, सभी, संख्या,
   whole number, whole numbers, natural number, natural numbers, positive, each of, in, integer, integers, specify, complete set, for, in order, write down, show, both`,
);
const PRIME_FACTORIZATION = createInstruction(
  `prime factorization, prime factorisation, prime factorize, prime factorise, prime decomposition,
   prime-power factorization,
   prime factors, as a product of primes, as the product of primes, as a product of as many factors as possible, as a product of prime numbers, until all the factors are prime numbers, as a product of prime factors, as a product of its prime factors,
   as the product of its prime factors, as products of prime factors, as products of primes,
   as the product of powers of primes, as a product of powers of primes, as the product of prime factors, as product of powers of their prime factors,
   as a product of powers of prime factors, as a product of powers of its prime factors, product of primes,
   product of prime factors, product of its prime factors, product of their prime factors, into primes, into prime factors, factor tree, factor, factorize, factorise,
   en factores primos, factores primos, factorización prima, 分解质因数, 质因数分解, अभाज्य गुणनखंडन,
   अभाज्य गुणनखंड, अभाज्य गुणनखण्ड`,
);
const FACTORIZATION_WORDS = createInstruction(
  'as, are, resolve, to write, to express, decompose, method, division method, repeated division, in exponential form, in exponent form, index notation, ladder method, any method, descompón, descomponer, descomposición, factoriza, in index form, exponents, exponential notation, on repeated factors, including repeated factors, do not use 1 as a factor, for repeated factors, any repeated factors, repeated factors, a factor tree, composite number, composite numbers, completely, if the number is prime, write "prime',
);
const FACTORS = createInstruction(
  'factors, divisors, divisores, factores, 因数, 约数, गुणनखंड, गुणनखण्ड',
);

const WITHOUT_EXPONENTS = createInstruction(
  'do not use exponents, without exponents, without using exponents',
);
const FACTOR_PAIRS = createInstruction(
  `factor pairs, pairs of factors, as a product of two factors, as a product of two whole numbers,
   as a product of two numbers, as the product of two factors, as the product of two whole numbers,
   as a multiplication between two factors, as a product, pares de factores, 因数对, गुणनखंड युग्म`,
);
const ALL_WAYS = createInstruction('ways, possible, different, to write, to express, to factor');

export function factorIntoPrimes(number: number, { learner, text }: Problem): MethodResult | null {
  const primes = getPrimeFactors(number);
  if (primes.length === 0) return null;
  const derivation = new Derivation(learner, createRational(number));
  let rest = number;
  for (const [index, prime] of primes.slice(0, -1).entries()) {
    const factors = getFactors(createFactorProduct([...primes.slice(0, index + 1), rest / prime]));
    derivation.addStep({
      line: createProduct(factors, 'cross'),
      changedNodes: factors.slice(-2),
      text: FACTOR_TEXT.splitOffPrime,
      parameters: { number: rest, prime, rest: rest / prime },
    });
    rest /= prime;
  }
  const result = WITHOUT_EXPONENTS.some((phrase) => text.toLowerCase().includes(phrase))
    ? createFactorProduct(primes)
    : createPowerProduct(primes);
  addResultStep(derivation, result, {
    text: FACTOR_TEXT.finishFactorization,
    parameters: { last: rest },
  });
  const answer = createLineAnswer(result, learner.language);
  const remark = primes.length === 1 ? ` (${PRIMALITY_WORDS.prime[learner.language]})` : '';
  return {
    derivation,
    topicIds: ['factors-and-primes'],
    answer: { ...answer, text: answer.text + remark },
  };
}

function factorEachNumber(numbers: number[], problem: Problem): MethodResult | null {
  const results = numbers.map((number) =>
    requireValue(factorIntoPrimes(number, problem), 'a number above 1'),
  );
  if (results.length === 1) return results[0] ?? null;
  const derivation = new Derivation(problem.learner);
  for (const { derivation: part } of results) {
    part.steps.forEach((step, index) =>
      derivation.addStep(index === 0 ? { ...step, relation: 'start' } : step),
    );
  }
  const answers = results.map((result, index) =>
    labelAnswer(String(numbers[index]), getAnswer(result)),
  );
  return { derivation, topicIds: ['factors-and-primes'], answer: joinAnswers(answers) };
}

/** Adds a step for each pair of factors of `number`, and returns the pairs as products. */
function addPairSteps(derivation: Derivation, number: number): Expression[] {
  return getSmallDivisors(number).map((divisor) => {
    const claim = createFact('×', [divisor, number / divisor], number);
    derivation.addStep({
      claim,
      text: FACTOR_TEXT.findPair,
      parameters: { number, divisor, partner: number / divisor },
    });
    return claim.left;
  });
}

function listFactorPairs(number: number, { learner }: Problem): MethodResult {
  const derivation = new Derivation(learner);
  const answer = createListAnswer(addPairSteps(derivation, number), learner.language);
  return { derivation, topicIds: ['factors-and-primes'], answer };
}

function listFactors(number: number, { learner }: Problem): MethodResult {
  const derivation = new Derivation(learner);
  addPairSteps(derivation, number);
  const divisors = getDivisors(number);
  derivation.addStep({
    markup: formatNumbersTex(divisors),
    text: FACTOR_TEXT.listFactors,
    parameters: { number, list: divisors.join(', ') },
  });
  const answer = createListAnswer(divisors.map(createRational), learner.language);
  return { derivation, topicIds: ['factors-and-primes'], answer };
}

/** "The number of factors of 12" asks for a count, not for the list. */
const COUNT_REQUEST =
  /(?:number|numero) (?:of|de) (?:all |the |los )*(?:prime|factor|divisor|pair|way|possible|different)|की संख्या/i;

const FACTOR_COUNT_METHOD = createTemplateMethod(
  [
    'how many (?:positive )?(?:factors|divisors) does {number} have',
    'number of (?:positive )?(?:factors|divisors) of {number}',
  ],
  (captures, problem) => {
    const number = parseWholeNumber(captures.number);
    const { derivation, topicIds } = listFactors(number, problem);
    const count = createRational(getDivisors(number).length);
    derivation.addStep({
      line: count,
      relation: 'start',
      text: FACTOR_TEXT.countFactors,
      parameters: { count },
    });
    return { derivation, topicIds };
  },
);

export const FACTORIZATION_METHODS: TextMethod[] = [
  FACTOR_COUNT_METHOD,
  createPhraseMethod(
    {
      required: [PRIME_FACTORIZATION],
      optional: [WHOLE_NUMBER_WORDS, FACTORIZATION_WORDS, WITHOUT_EXPONENTS],
    },
    ({ remainder }, problem) =>
      COUNT_REQUEST.test(problem.text) || /\d(?:,| )\d/.test(remainder)
        ? null
        : factorEachNumber(parseWholeNumbers(remainder), problem),
  ),
  createPhraseMethod(
    { required: [FACTORS], optional: [WHOLE_NUMBER_WORDS] },
    ({ remainder }, problem) =>
      COUNT_REQUEST.test(problem.text) ? null : listFactors(parseWholeNumber(remainder), problem),
  ),
  createPhraseMethod(
    { required: [FACTOR_PAIRS], optional: [WHOLE_NUMBER_WORDS, ALL_WAYS] },
    ({ remainder }, problem) =>
      COUNT_REQUEST.test(problem.text)
        ? null
        : listFactorPairs(parseWholeNumber(remainder), problem),
  ),
];
