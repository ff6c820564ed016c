import { COMMON_FACTOR_TEXT } from '../../locales/factors/common-factors';
import { FACTOR_TEXT } from '../../locales/factors/factors';
import { createEquation, createRational } from '../../math/builders';
import { getGcd, getLcm } from '../../math/rational';
import { addResultStep } from '../arithmetic/steps';
import type { Derivation } from '../core/derivation';
import { createRemainderFact } from './divisibility';
import {
  createFactorProduct,
  createRange,
  formatNumbersTex,
  getDivisors,
  getPrimeFactors,
  parseWholeNumbers,
} from './primes';

export function addListingSteps(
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

export function addPrimeSteps(
  derivation: Derivation,
  numbers: number[],
  isGcf: boolean,
  result: number,
): void {
  const factorizations = numbers.map(getPrimeFactors);
  const isFactored = derivation.steps.some(
    ({ text }) => text === COMMON_FACTOR_TEXT.factorNumber || text === COMMON_FACTOR_TEXT.keepPrime,
  );
  for (const number of numbers.filter((candidate) => candidate > 1 && !isFactored)) {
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
  addResultStep(derivation, createRational(result), {
    text: COMMON_FACTOR_TEXT.multiplyPrimes,
    parameters: { result },
  });
}

/** Adds the steps that find the least common multiple of `numbers` from their prime factors. */
export function addLcmSteps(derivation: Derivation, numbers: number[]): void {
  const validatedNumbers = parseWholeNumbers(numbers.join(', '));
  addPrimeSteps(
    derivation,
    validatedNumbers,
    false,
    Number(validatedNumbers.map(BigInt).reduce(getLcm)),
  );
}

export function addEuclidSteps(derivation: Derivation, numbers: number[]): void {
  const result = numbers.reduce((first, second) => {
    let [number, divisor] = [Math.max(first, second), Math.min(first, second)];
    for (; divisor > 0; [number, divisor] = [divisor, number % divisor]) {
      derivation.addStep({
        claim: createRemainderFact(number, divisor),
        text: COMMON_FACTOR_TEXT.divideWithRemainder,
        parameters: { number, divisor, remainder: number % divisor },
      });
    }
    return number;
  });
  derivation.addStep({
    line: createRational(result),
    relation: 'start',
    claim: numbers.every((number) => number % result === 0),
    text: COMMON_FACTOR_TEXT.takeLastDivisor,
    parameters: { result },
  });
}

/** Divides by one prime a row: by those of all numbers for a GCF, and of any number for an LCM. */
export function addLadderSteps(
  derivation: Derivation,
  numbers: number[],
  isGcf: boolean,
  result: number,
): void {
  const primes = getPrimeFactors(result);
  let row = numbers;
  for (const prime of primes) {
    const nextRow = row.map((number) => (number % prime === 0 ? number / prime : number));
    derivation.addStep({
      markup: `\\begin{array}{r|l}\\highlight{${prime}} & ${row.join(',\\ ')} \\\\ & ${nextRow.join(',\\ ')}\\end{array}`,
      text: COMMON_FACTOR_TEXT.divideRow,
      parameters: { prime, list: nextRow.join(', ') },
    });
    row = nextRow;
  }
  const product = createFactorProduct(primes);
  const isFinished = isGcf
    ? row.map(BigInt).reduce(getGcd) === 1n
    : row.every((number) => number === 1);
  derivation.addStep({
    line: product,
    relation: 'start',
    claim: isFinished,
    text: primes.length > 0 ? COMMON_FACTOR_TEXT.collectDivisors : COMMON_FACTOR_TEXT.shareNone,
    parameters: { product },
  });
  if (primes.length > 1)
    addResultStep(derivation, createRational(result), { text: COMMON_FACTOR_TEXT.multiplyPrimes });
}
