import { createRange, getPrimeFactors } from '../factors/primes';

const MAX_CANDIDATE = 1000;

const MEMBERSHIP_TESTS: Record<string, (number: number) => boolean> = {
  whole: () => true,
  natural: (number) => number > 0,
  counting: (number) => number > 0,
  positive: (number) => number > 0,
  odd: (number) => number % 2 === 1,
  even: (number) => number > 0 && number % 2 === 0,
  prime: (number) => getPrimeFactors(number).length === 1,
};
const FIRST_NUMBERS = new RegExp(
  String.raw`(?:the )?first (\d+) ((?:(?:${Object.keys(MEMBERSHIP_TESTS).join('|')}) )+)(?:numbers|integers)$`,
  'i',
);

/** Replaces a final "the first 5 prime numbers" with their list. Even numbers start at 2. */
export function listDescribedNumbers(text: string): string {
  return text.replace(FIRST_NUMBERS, (description, count: string, adjectives: string) => {
    const tests = adjectives
      .trim()
      .toLowerCase()
      .split(' ')
      .map((adjective) => MEMBERSHIP_TESTS[adjective]);
    const members = createRange(0, MAX_CANDIDATE).filter((number) =>
      tests.every((isMember) => isMember?.(number)),
    );
    const isKnown = members.length >= Number(count) && !/even whole/i.test(adjectives);
    return isKnown ? members.slice(0, Number(count)).join(', ') : description;
  });
}
