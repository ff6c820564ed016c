import type { Language } from '../../learner';
import { NONE_WORD } from '../../locales/factors/words';
import { createPower, createProduct, createRational } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { MathError } from '../../math/math-error';
import { createListAnswer, formatListTex, type Answer } from '../core/answers';
import { readNumberList } from '../core/number-list';

const MAX_WHOLE_NUMBER = 1e9;

/** Regular-expression source for a list whose numbers a Chinese or Hindi "and" may join. */
export const NUMBER_LIST = String.raw`(?<numbers>(?:[\d,\s和与]|और)+?)`;

/** Reads a list of positive integers. Throws an `unsupported` MathError for any other text. */
export function parseWholeNumbers(text: string | undefined): number[] {
  const numerals = readNumberList(text);
  const isValid = numerals?.every(
    ({ form, value }) => form === 'integer' && value.gte(1) && value.lte(MAX_WHOLE_NUMBER),
  );
  if (!numerals || !isValid) {
    throw new MathError('unsupported', `Expected integers from 1 to ${MAX_WHOLE_NUMBER}`);
  }
  return numerals.map(({ value }) => value.valueOf());
}

export function parseWholeNumber(text: string | undefined): number {
  const [number, ...others] = parseWholeNumbers(text);
  if (number === undefined || others.length > 0)
    throw new MathError('unsupported', 'Expected one integer');
  return number;
}

/** Returns the prime factors of `number` in ascending order, with repetition. */
export function getPrimeFactors(number: number): number[] {
  const primes: number[] = [];
  let rest = number;
  for (let divisor = 2; divisor * divisor <= rest; divisor += 1) {
    for (; rest % divisor === 0; rest /= divisor) primes.push(divisor);
  }
  return rest > 1 ? [...primes, rest] : primes;
}

/** Returns the divisors of `number` up to its square root. */
export function getSmallDivisors(number: number): number[] {
  return createRange(1, Math.floor(Math.sqrt(number))).filter((divisor) => number % divisor === 0);
}

export function getDivisors(number: number): number[] {
  const divisors = getSmallDivisors(number).flatMap((divisor) => [divisor, number / divisor]);
  return [...new Set(divisors)].sort((a, b) => a - b);
}

/** Both bounds are inclusive. */
export function createRange(first: number, last: number): number[] {
  return Array.from({ length: Math.max(0, last - first + 1) }, (_item, index) => first + index);
}

export function createFactorProduct(factors: number[]): Expression {
  return createProduct(factors.map(createRational), 'cross');
}

/** Writes 2, 2, 3 as 2² × 3. */
export function createPowerProduct(primes: number[]): Expression {
  const powers = [...new Set(primes)].map((prime) => {
    const count = primes.filter((other) => other === prime).length;
    return count === 1
      ? createRational(prime)
      : createPower(createRational(prime), createRational(count));
  });
  return createProduct(powers, 'cross');
}

/** Writes `numbers` as a TeX list, highlighting those that `isHighlighted` accepts. */
export function formatNumbersTex(
  numbers: number[],
  isHighlighted: (number: number) => boolean = () => false,
): string {
  const nodes = numbers.map(createRational);
  return formatListTex(
    nodes,
    nodes.filter((_node, index) => isHighlighted(numbers[index] ?? 0)),
  );
}

/** Answers with a list of numbers, or with the word for none. */
export function createNumbersAnswer(numbers: number[], language: Language): Answer {
  return numbers.length > 0
    ? createListAnswer(numbers.map(createRational), language)
    : { values: [], text: NONE_WORD[language], markup: null };
}
