import { FACTOR_TEXT } from '../../locales/factors/factors';
import { PRIMALITY_WORDS } from '../../locales/factors/words';
import { createYesNoAnswer } from '../core/answers';
import { assertSupported } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { createFact } from '../core/facts';
import { getAnswer, joinAnswers } from '../core/join-answers';
import type { MethodResult, Problem } from '../core/method';
import { createPhraseMethod } from '../core/phrase-method';
import { createInstruction } from '../core/phrases';
import { createRemainderFact } from './divisibility';
import { factorIntoPrimes, WHOLE_NUMBER_WORDS } from './factorization';
import {
  createRange,
  formatNumbersTex,
  getDivisors,
  getPrimeFactors,
  parseWholeNumber,
} from './primes';

const MAX_TESTED_PRIME = 10_000;
const PRIME = createInstruction('prime, primo, 质数, 素数, अभाज्य');
const COMPOSITE = createInstruction('composite, compuesto, 合数, भाज्य');
const QUESTION_WORDS = createInstruction(
  `whether, or, identify, as, es, un, o, 是, 是不是, 还是, 吗, क्या, एक, या,
   tell, state, decide, classify, neither, which, are, which are`,
);

/** Adds the trial divisions of `number`, and returns its kind. */
export function addPrimalitySteps(
  derivation: Derivation,
  number: number,
): keyof typeof PRIMALITY_WORDS {
  if (number === 1) {
    derivation.addStep({ markup: '1', text: FACTOR_TEXT.concludeOne });
    return 'neither';
  }
  const [smallest = number] = getPrimeFactors(number);
  assertSupported(smallest <= MAX_TESTED_PRIME, `a prime factor up to ${MAX_TESTED_PRIME}`);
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
    return 'composite';
  }
  derivation.addStep({
    claim: getDivisors(number).length === 2,
    markup: formatNumbersTex([1, number]),
    text: FACTOR_TEXT.concludePrime,
    parameters: { number, next: limit + 1 },
  });
  return 'prime';
}

const PRIMALITY_METHOD = createPhraseMethod(
  { required: [PRIME, COMPOSITE], optional: [WHOLE_NUMBER_WORDS, QUESTION_WORDS] },
  (reading, { learner, sourceText }) => {
    const number = parseWholeNumber(reading.remainder.replace(/ (?:is|as)$/, ''));
    const isQuestion =
      /\b(?:is|es|or|are)\b|是|है/i.test(sourceText) &&
      !/what is|find (?!wh|if|out)/i.test(sourceText);
    if (!isQuestion) return null;
    const derivation = new Derivation(learner);
    const kind = addPrimalitySteps(derivation, number);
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

const FACTORIZATION_REQUEST =
  /[.,?] (?:and )?if (?:it is |the number is )?composite,? (?:then )?(?:write|find|give) (?:its|the) prime factori[sz]ation/i;

/** Tests a number for primality, and factors a composite one when the request goes on to ask for that. */
export function testPrimality(problem: Problem): MethodResult | null {
  const text = problem.text.replace(FACTORIZATION_REQUEST, '');
  const sourceText = problem.sourceText.replace(FACTORIZATION_REQUEST, '');
  const result = PRIMALITY_METHOD({ ...problem, text, sourceText });
  if (!result || text === problem.text) return result;
  const factorization = factorIntoPrimes(parseWholeNumber(/\d+/.exec(text)?.[0]), problem);
  if (!factorization || factorization.derivation.steps.length === 1) return result;
  const { derivation } = result;
  derivation.addSteps(
    factorization.derivation.steps.map((step, index) =>
      index ? step : { ...step, relation: 'start' },
    ),
  );
  return { ...result, answer: joinAnswers([getAnswer(result), getAnswer(factorization)]) };
}
