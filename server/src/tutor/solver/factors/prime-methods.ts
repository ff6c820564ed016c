import { FACTOR_TEXT } from '../../locales/factors/factors';
import { PRIMALITY_WORDS } from '../../locales/factors/words';
import { createProduct, createRational } from '../../math/builders';
import { getFactors } from '../../math/tree';
import { createListAnswer, createYesNoAnswer } from '../core/answers';
import { requireValue } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { createFact } from '../core/facts';
import { getAnswer, joinAnswers, labelAnswer } from '../core/join-answers';
import type { MethodResult, Problem, TextMethod } from '../core/method';
import { createPhraseMethod } from '../core/phrase-method';
import { createInstruction } from '../core/phrases';
import { createTemplateMethod } from '../core/template';
import { createRemainderFact } from './divisibility';
import {
  createFactorProduct,
  createPowerProduct,
  createRange,
  formatNumbersTex,
  getDivisors,
  getPrimeFactors,
  getSmallDivisors,
  parseWholeNumber,
  parseWholeNumbers,
} from './primes';

const MAX_TESTED_PRIME = 10_000;
const MAX_MULTIPLE_COUNT = 30;

const NUMBER_WORDS = createInstruction(
  `number, numbers, a, all, list, name, número, todos, todas, escribe, 的, 所有, 全部, 写出, 有哪些, 把, सभी, संख्या,
   whole number, whole numbers, natural number, natural numbers, positive, each of, in, integer, integers, specify, complete set, both`,
);
const PRIME_FACTORIZATION = createInstruction(
  `prime factorization, prime factorisation, prime factorize, prime factorise, prime decomposition,
   prime-power factorization,
   prime factors, as a product of primes, as the product of primes, as a product of as many factors as possible, as a product of prime numbers, until all the factors are prime numbers, as a product of prime factors, as a product of its prime factors,
   as the product of its prime factors, as products of prime factors, as products of primes,
   as the product of powers of primes, as a product of powers of primes, as the product of prime factors, into primes, into prime factors, factor tree, factor, factorize, factorise,
   en factores primos, factores primos, factorización prima, 分解质因数, 质因数分解, अभाज्य गुणनखंडन,
   अभाज्य गुणनखंड, अभाज्य गुणनखण्ड`,
);
const FACTORIZATION_WORDS = createInstruction(
  'method, ladder method, any method, descompón, descomponer, descomposición, factoriza, in index form, exponents, exponential notation, on repeated factors, including repeated factors, do not use 1 as a factor, for repeated factors, a factor tree, composite number, composite numbers, completely, if the number is prime, write "prime, write prime',
);
const FACTORS = createInstruction(
  'factors, divisors, factor pairs, divisores, factores, 因数, 约数, गुणनखंड, गुणनखण्ड',
);
const PRIME = createInstruction('prime, primo, 质数, 素数, अभाज्य');
const COMPOSITE = createInstruction('composite, compuesto, 合数, भाज्य');
const QUESTION_WORDS = createInstruction(
  `whether, or, identify, as, es, un, o, 是, 是不是, 还是, 吗, क्या, एक, या,
   tell, state, decide, classify, neither, which, are, which are`,
);

function factorIntoPrimes(number: number, { learner }: Problem): MethodResult | null {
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
  const result = createPowerProduct(primes);
  derivation.addStep({
    line: result,
    changedNodes: [result],
    text: FACTOR_TEXT.finishFactorization,
    parameters: { last: rest, result },
  });
  return { derivation, topicIds: ['factors-and-primes'] };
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

function listFactors(number: number, { learner }: Problem): MethodResult {
  const derivation = new Derivation(learner);
  for (const divisor of getSmallDivisors(number)) {
    derivation.addStep({
      claim: createFact('×', [divisor, number / divisor], number),
      text: FACTOR_TEXT.findPair,
      parameters: { number, divisor, partner: number / divisor },
    });
  }
  const divisors = getDivisors(number);
  derivation.addStep({
    markup: formatNumbersTex(divisors),
    text: FACTOR_TEXT.listFactors,
    parameters: { number, list: divisors.join(', ') },
  });
  const answer = createListAnswer(divisors.map(createRational), learner.language);
  return { derivation, topicIds: ['factors-and-primes'], answer };
}

/** Adds the trial divisions of `number`, and returns whether it is prime. */
function addPrimalitySteps(derivation: Derivation, number: number): boolean {
  const [smallest = number] = getPrimeFactors(number);
  const limit = Math.floor(Math.sqrt(number));
  for (const prime of createRange(2, Math.min(limit, smallest - 1))) {
    if (getPrimeFactors(prime).length > 1) continue;
    derivation.addStep({
      claim: createRemainderFact(number, prime),
      text: FACTOR_TEXT.rejectDivisor,
      parameters: { number, divisor: prime, remainder: number % prime },
    });
  }
  if (smallest < number) {
    derivation.addStep({
      claim: createFact('×', [smallest, number / smallest], number),
      text: FACTOR_TEXT.concludeComposite,
      parameters: { number, divisor: smallest },
    });
    return false;
  }
  derivation.addStep({
    claim: getDivisors(number).length === 2,
    markup: formatNumbersTex([1, number]),
    text: FACTOR_TEXT.concludePrime,
    parameters: { number, next: limit + 1 },
  });
  return true;
}

const PRIMALITY_METHOD = createPhraseMethod(
  { required: [PRIME, COMPOSITE], optional: [NUMBER_WORDS, QUESTION_WORDS] },
  (reading, { learner, sourceText }) => {
    const number = parseWholeNumber(reading.remainder);
    const isQuestion =
      /\b(?:is|es|or|are)\b|是|है/i.test(sourceText) && !/what is|find (?!wh|if)/i.test(sourceText);
    if (!isQuestion || (getPrimeFactors(number)[0] ?? 0) > MAX_TESTED_PRIME) return null;
    const derivation = new Derivation(learner);
    let kind: keyof typeof PRIMALITY_WORDS = 'neither';
    if (number === 1) derivation.addStep({ markup: '1', text: FACTOR_TEXT.concludeOne });
    else kind = addPrimalitySteps(derivation, number) ? 'prime' : 'composite';
    const [asksPrime, asksComposite] = [
      reading.hasInstruction(PRIME),
      reading.hasInstruction(COMPOSITE),
    ];
    const answer =
      asksPrime && asksComposite
        ? { values: [kind], text: PRIMALITY_WORDS[kind][learner.language], markup: null }
        : createYesNoAnswer(kind === (asksPrime ? 'prime' : 'composite'), learner.language);
    return { derivation, topicIds: ['factors-and-primes'], answer };
  },
);

const EACH_NUMBER = '(?:the|each)(?: (?:of|the|given|following|whole|numbers?))*';

const MULTIPLES_METHOD = createTemplateMethod(
  [
    '(?:(?:list|write(?: down)?|name) )?(?:the )?(?:first {count} )?multiples of {number}',
    '(?:(?:list|write(?: down)?|name) )?(?:all )?(?:the )?multiples of {number} (?:that are )?(?:less than|below|under) {bound}',
    `(?:list )?(?:all )?(?:the )?multiples less than {bound} (?:for|of) ${EACH_NUMBER} {number}`,
    `(?:(?:list|write(?: down)?|name) )?(?:the )?first {count} multiples (?:for|of) ${EACH_NUMBER} {number}`,
    '(?:escribe los )?(?:primeros {count} )?multiplos de {number}',
    '(?:写出)?{number}的前{count}个倍数',
    '{number} के पहले {count} गुणज(?: लिखिए)?',
  ],
  (captures, { learner }) => {
    const number = parseWholeNumber(captures.number);
    const count = captures.bound
      ? Math.floor((parseWholeNumber(captures.bound) - 1) / number)
      : parseWholeNumber(captures.count ?? '10');
    if (count < 1 || count > MAX_MULTIPLE_COUNT) return null;
    const multiples = createRange(1, count).map((index) => index * number);
    const derivation = new Derivation(learner);
    derivation.addStep({
      claim: multiples.every(
        (multiple, index) => multiple - (multiples[index - 1] ?? 0) === number,
      ),
      markup: formatNumbersTex(multiples),
      text: FACTOR_TEXT.listMultiples,
      parameters: { number, list: multiples.join(', ') },
    });
    const answer = createListAnswer(multiples.map(createRational), learner.language);
    return { derivation, topicIds: ['factors-and-primes'], answer };
  },
);

/** "The number of factors of 12" asks for a count, not for the list. */
const COUNT_REQUEST =
  /(?:number|numero) (?:of|de) (?:all |the |los )*(?:prime|factor|divisor)|की संख्या/i;

export const PRIME_METHODS: TextMethod[] = [
  createPhraseMethod(
    { required: [PRIME_FACTORIZATION], optional: [NUMBER_WORDS, FACTORIZATION_WORDS] },
    ({ remainder }, problem) =>
      COUNT_REQUEST.test(problem.text) || /\d(?:,| )\d/.test(remainder)
        ? null
        : factorEachNumber(parseWholeNumbers(remainder), problem),
  ),
  createPhraseMethod({ required: [FACTORS], optional: [NUMBER_WORDS] }, ({ remainder }, problem) =>
    COUNT_REQUEST.test(problem.text) ? null : listFactors(parseWholeNumber(remainder), problem),
  ),
  PRIMALITY_METHOD,
  MULTIPLES_METHOD,
];
