import { getGradeLevel } from '../../learner';
import { COMMON_FACTOR_TEXT } from '../../locales/factors/common-factors';
import { FACTOR_TEXT } from '../../locales/factors/factors';
import { createEquation, createRational } from '../../math/builders';
import { getGcd, getLcm } from '../../math/rational';
import { Derivation } from '../core/derivation';
import { readNumberList } from '../core/number-list';
import { createPhraseMethod } from '../core/phrase-method';
import { createInstruction } from '../core/phrases';
import { LAST_ELEMENTARY_LEVEL } from '../elementary/written-methods';
import {
  createFactorProduct,
  createRange,
  formatNumbersTex,
  getDivisors,
  getPrimeFactors,
  parseWholeNumbers,
} from './primes';

const MAX_NUMBER_COUNT = 6;
const MAX_LISTED_COUNT = 16;

const GCF = createInstruction(
  `gcf, gcd, hcf, h.c.f, greatest common factor (gcf), greatest common divisor (gcd),
   highest common factor (hcf), greatest common factor, greatest common divisor, highest common factor,
   mcd, m.c.d, máximo común divisor, 最大公因数, 最大公约数, महत्तम समापवर्तक, म.स.प, म.स, मसप`,
);
const LCM = createInstruction(
  `lcm, l.c.m, least common multiple (lcm), lowest common multiple (lcm),
   least common multiple, lowest common multiple, mcm, m.c.m, mínimo común múltiplo, 最小公倍数,
   लघुत्तम समापवर्त्य, लघुतम समापवर्त्य, ल.स.प, ल.स, लसप`,
);
const LCD = createInstruction(
  `lcd, least common denominator (lcd),
   least common denominator, lowest common denominator, mínimo común denominador, 最简公分母,
   最小公分母, लघुत्तम समान हर`,
);
const BY_LISTING = createInstruction(
  'listing multiples, listing factors, listing, multiples method, 列举法',
);
const BY_PRIMES = createInstruction(
  'prime factors, prime factorization, prime factorisation, factores primos, 分解质因数, अभाज्य गुणनखंड विधि',
);
const LIST_WORDS = createInstruction(
  `numbers, pair, set, fractions, method, any method, for, between, números, fracciones, entre, 的,
   collection, group, whole numbers`,
);

function addListingSteps(
  derivation: Derivation,
  numbers: number[],
  isGcf: boolean,
  result: number,
): void {
  const lists = numbers.map((number) =>
    isGcf ? getDivisors(number) : createRange(1, result / number).map((index) => index * number),
  );
  const isCommon = (candidate: number): boolean => lists.every((list) => list.includes(candidate));
  for (const [index, list] of lists.entries()) {
    derivation.addStep({
      markup: formatNumbersTex(list),
      text: isGcf ? COMMON_FACTOR_TEXT.listFactors : FACTOR_TEXT.listMultiples,
      parameters: { number: numbers[index] ?? 0, list: list.join(', ') },
    });
  }
  const common = (lists[0] ?? []).filter(isCommon);
  derivation.addStep({
    line: createRational(result),
    relation: 'start',
    claim: common.at(-1) === result,
    markup: formatNumbersTex(common, (number) => number === result),
    text: isGcf ? COMMON_FACTOR_TEXT.pickGreatest : COMMON_FACTOR_TEXT.pickLeast,
    parameters: { list: common.join(', '), result },
  });
}

function addPrimeSteps(
  derivation: Derivation,
  numbers: number[],
  isGcf: boolean,
  result: number,
): void {
  const factorizations = numbers.map(getPrimeFactors);
  for (const number of numbers.filter((candidate) => candidate > 1)) {
    const primes = getPrimeFactors(number);
    const product = createFactorProduct(primes);
    derivation.addStep({
      claim: createEquation(createRational(number), product),
      changedNodes: [product],
      text: primes.length === 1 ? COMMON_FACTOR_TEXT.keepPrime : COMMON_FACTOR_TEXT.factorNumber,
      parameters: { number, product },
    });
  }
  const chosenPrimes = [...new Set(factorizations.flat())]
    .sort((a, b) => a - b)
    .flatMap((prime) => {
      const counts = factorizations.map(
        (primes) => primes.filter((other) => other === prime).length,
      );
      return Array<number>(isGcf ? Math.min(...counts) : Math.max(...counts)).fill(prime);
    });
  const product = createFactorProduct(chosenPrimes);
  const sharedText =
    chosenPrimes.length > 0 ? COMMON_FACTOR_TEXT.takeShared : COMMON_FACTOR_TEXT.shareNone;
  derivation.addStep({
    line: product,
    relation: 'start',
    claim: createEquation(product, createRational(result)),
    text: isGcf ? sharedText : COMMON_FACTOR_TEXT.takeAll,
    parameters: { product },
  });
  if (chosenPrimes.length < 2) return;
  const line = createRational(result);
  derivation.addStep({
    line,
    changedNodes: [line],
    text: COMMON_FACTOR_TEXT.multiplyPrimes,
    parameters: { result },
  });
}

function readDenominators(text: string): string | undefined {
  const numerals = readNumberList(text);
  if (!numerals?.some(({ form }) => form === 'fraction')) return text;
  const hasDecimal = numerals.some(({ form }) => form === 'decimal');
  return hasDecimal ? undefined : numerals.map(({ denominator }) => denominator).join(', ');
}

export const GCF_LCM_METHOD = createPhraseMethod(
  { required: [GCF, LCM, LCD], optional: [BY_LISTING, BY_PRIMES, LIST_WORDS] },
  (reading, { learner }) => {
    if ([GCF, LCM, LCD].filter((instruction) => reading.hasInstruction(instruction)).length > 1)
      return null;
    const isGcf = reading.hasInstruction(GCF);
    const listText = reading.hasInstruction(LCD)
      ? readDenominators(reading.remainder)
      : reading.remainder;
    const numbers = parseWholeNumbers(listText);
    if (numbers.length < 2 || numbers.length > MAX_NUMBER_COUNT) return null;
    const result = Number(numbers.map(BigInt).reduce(isGcf ? getGcd : getLcm));
    if (!Number.isSafeInteger(result)) return null;

    const derivation = new Derivation(learner);
    if (listText !== reading.remainder) {
      derivation.addStep({
        markup: formatNumbersTex(numbers),
        text: COMMON_FACTOR_TEXT.takeDenominators,
        parameters: { list: numbers.join(', ') },
      });
    }
    const listLength = Math.max(
      ...numbers.map((number) => (isGcf ? getDivisors(number).length : result / number)),
    );
    const prefersLists =
      getGradeLevel(learner.grade) <= LAST_ELEMENTARY_LEVEL && !reading.hasInstruction(BY_PRIMES);
    const usesLists = reading.hasInstruction(BY_LISTING)
      ? listLength <= 4 * MAX_LISTED_COUNT
      : prefersLists && listLength <= MAX_LISTED_COUNT;
    (usesLists ? addListingSteps : addPrimeSteps)(derivation, numbers, isGcf, result);
    return { derivation, topicIds: ['gcf-and-lcm'] };
  },
);
