import { getGradeLevel } from '../../learner';
import { COMMON_FACTOR_TEXT } from '../../locales/factors/common-factors';
import { COMMON_NUMBER_NAMES } from '../../locales/factors/words';
import { getGcd, getLcm } from '../../math/rational';
import { hasOpenList } from '../arithmetic/open-list';
import { assertSupported } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { createLineAnswer } from '../core/draft-solution';
import { joinAnswers } from '../core/join-answers';
import { readNumberList } from '../core/number-list';
import { createPhraseMethod, type PhraseReading } from '../core/phrase-method';
import { createInstruction } from '../core/phrases';
import { createTemplateMethod } from '../core/template';
import { LAST_ELEMENTARY_LEVEL } from '../elementary/written-methods';
import { addEuclidSteps, addLadderSteps, addListingSteps, addPrimeSteps } from './gcf-lcm-steps';
import { formatNumbersTex, getDivisors, parseWholeNumbers } from './primes';

const MAX_NUMBER_COUNT = 6;
const MAX_DEFAULT_LIST_LENGTH = 16;
const MAX_REQUESTED_LIST_LENGTH = 64;

const GCF = createInstruction(
  `gcf, gcd, g.c.d, g.c.f, hcf, h.c.f, greatest common measure, largest common factor, greatest common factor (gcf), greatest common divisor (gcd),
   highest common factor (hcf), greatest common factor, greatest common divisor, highest common factor,
   mcd, m.c.d, máximo común divisor, 最大公因数, 最大公约数, महत्तम समापवर्तक, म.स.प, म.स, मसप`,
);
const LCM = createInstruction(
  `lcm, l.c.m, smallest common multiple, least common multiple (lcm), lowest common multiple (lcm),
   least common multiple, lowest common multiple, mcm, m.c.m, mínimo común múltiplo, 最小公倍数,
   लघुत्तम समापवर्त्य, लघुतम समापवर्त्य, ल.स.प, ल.स, लसप`,
);
const LCD = createInstruction(
  `lcd, a common denominator, smallest common denominator, least common denominator (lcd),
 
   least common denominator, lowest common denominator, mínimo común denominador, 最简公分母,
   最小公分母, लघुत्तम समान हर`,
);
const BY_LISTING = createInstruction(
  'lists, lists of factors, lists of multiples, listing the factors, listing the multiples, listing multiples, listing factors, listing, multiples method, 列举法',
);
const BY_PRIMES = createInstruction(
  'prime factors, prime factorization of each number, prime factorization, prime factorizations, prime factorisation, factor trees, a factor tree, factores primos, 分解质因数, अभाज्य गुणनखंड विधि',
);
const BY_EUCLID = createInstruction(
  "euclid's algorithm, euclid's division algorithm, euclidean algorithm, continued division, algoritmo de euclides, 辗转相除法, यूक्लिड विभाजन एल्गोरिथ्म",
);
const BY_DIVISION = createInstruction('long division method, division method');
const BY_LADDER = createInstruction(
  'ladder method, cake method, short division, common division, repeated division, 短除法',
);
const LIST_WORDS = createInstruction(
  `numbers, pair, set, denominators, fractions, method, any method, for, between, números, fracciones, entre, 的,
   collection, group, whole numbers, in, each of, pairs, sets, groups, integers, natural numbers, list, both, two numbers, 2 numbers, 3 numbers, case, cases, their, to identify, terms`,
);

function readDenominators(text: string): string | undefined {
  const numerals = readNumberList(text);
  if (!numerals?.some(({ form }) => form === 'fraction')) return text;
  const hasDecimal = numerals.some(({ form }) => form === 'decimal');
  return hasDecimal ? undefined : numerals.map(({ denominator }) => denominator).join(', ');
}

function addCommonNumberSteps(
  derivation: Derivation,
  numbers: number[],
  isGcf: boolean,
  { hasInstruction }: PhraseReading,
): void {
  const result = Number(numbers.map(BigInt).reduce(isGcf ? getGcd : getLcm));
  assertSupported(Number.isSafeInteger(result), 'a safe integer');
  // "The division method" is Euclid's algorithm for a GCF, and the ladder for an LCM.
  if (isGcf && [BY_EUCLID, BY_DIVISION].some(hasInstruction))
    return addEuclidSteps(derivation, numbers);
  if (hasInstruction(BY_LADDER) || hasInstruction(BY_DIVISION))
    return addLadderSteps(derivation, numbers, isGcf, result);
  assertSupported(!hasInstruction(BY_EUCLID), "a GCF for Euclid's algorithm");
  const listLength = Math.max(
    ...numbers.map((number) => (isGcf ? getDivisors(number).length : result / number)),
  );
  const prefersLists =
    getGradeLevel(derivation.learner.grade) <= LAST_ELEMENTARY_LEVEL && !hasInstruction(BY_PRIMES);
  const requiresLists = hasInstruction(BY_LISTING) && !hasInstruction(BY_PRIMES);
  assertSupported(
    !requiresLists || listLength <= MAX_REQUESTED_LIST_LENGTH,
    'lists that fit the board',
  );
  const usesLists = requiresLists || (prefersLists && listLength <= MAX_DEFAULT_LIST_LENGTH);
  (usesLists ? addListingSteps : addPrimeSteps)(derivation, numbers, isGcf, result);
}

export const GCF_LCM_METHOD = createPhraseMethod(
  {
    required: [GCF, LCM, LCD],
    optional: [BY_DIVISION, BY_LADDER, BY_EUCLID, BY_LISTING, BY_PRIMES, LIST_WORDS],
  },
  (reading, problem) => {
    if (hasOpenList(problem)) return null;
    const { learner, text } = problem;
    const requested = [GCF, LCM, LCD].filter((instruction) => reading.hasInstruction(instruction));
    const isPair =
      requested.length === 2 &&
      !requested.includes(LCD) &&
      /\b(?:and|y)\b|[和与]|और/.test(text.replace(reading.remainder, ''));
    if (requested.length > 1 && !isPair) return null;
    const listText = reading.hasInstruction(LCD)
      ? readDenominators(reading.remainder)
      : reading.remainder;
    const numbers = parseWholeNumbers(listText);
    if (numbers.length < 2 || numbers.length > MAX_NUMBER_COUNT) return null;

    const derivation = new Derivation(learner);
    if (listText !== reading.remainder) {
      derivation.addStep({
        markup: formatNumbersTex(numbers),
        text: COMMON_FACTOR_TEXT.takeDenominators,
        parameters: { list: numbers.join(', ') },
      });
    }
    const answers = requested.map((instruction) => {
      addCommonNumberSteps(derivation, numbers, instruction === GCF, reading);
      const answer = createLineAnswer(derivation.line, learner.language);
      const name = COMMON_NUMBER_NAMES[instruction === GCF ? 'gcf' : 'lcm'][learner.language];
      return { ...answer, text: `${name} = ${answer.text}` };
    });
    return {
      derivation,
      topicIds: ['gcf-and-lcm'],
      answer: isPair ? joinAnswers(answers) : undefined,
    };
  },
);

/** "The smallest number that is divisible by 15 and 20" describes their LCM. */
export const DESCRIBED_GCF_LCM_METHOD = createTemplateMethod(
  [
    '(?:smallest|least) (?:positive |natural )?(?:number|integer) (?:(?:that|which) is )?(?:(?:exactly |evenly )?divisible by|a multiple of) (?:both |each of )?{divisors}',
    '(?:largest|greatest|highest) (?:number|integer) (?:that|which) (?:(?:exactly |evenly )?divides|is a (?:factor|divisor) of) (?:both |each of )?{multiples}(?: evenly| without a remainder)?',
  ],
  ({ divisors, multiples }, problem) =>
    GCF_LCM_METHOD({ ...problem, text: divisors ? `lcm ${divisors}` : `gcf ${multiples}` }),
);
