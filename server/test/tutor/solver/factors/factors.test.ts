import fc from 'fast-check';
import { gcd, isPrime, lcm } from 'mathjs';
import { expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult, getStepTitles } from '../solver-helpers';

test.each([
  ['Prime factorization of 360', ['2^3*3^2*5']],
  ['factors of 18', ['1', '2', '3', '6', '9', '18']],
  ['first three multiples of 7', ['7', '14', '21']],
  ['把12分解质因数', ['2^2*3']],
])('factors: %s', (text, expected) => {
  expect(getSolution(text).answer).toMatchObject({ values: expected, verification: 'verified' });
});

test.each([
  ['Is 97 a prime number?', ['true']],
  ['Is 91 prime or composite?', ['composite']],
  ['Is 738 divisible by 9?', ['true']],
  ['Is 1,234 divisible by 4?', ['false']],
  ['Is 6 a factor of 42?', ['true']],
  ['Is 90 divisible by 2, 4 and 5?', ['2', '5']],
  ['Is 17 even or odd?', ['odd']],
])('decides: %s', (text, expected) => {
  expect(getSolution(text).answer).toMatchObject({ values: expected, verification: 'verified' });
});

test.each([
  ['GCF of 24 and 36', ['12']],
  ['GCF of 8 and 15', ['1']],
  ['LCM of 4, 6 and 15', ['60']],
  ['Find the least common multiple (LCM) by listing multiples: 6, 9', ['18']],
  ['Find the LCD of 1/4 and 5/6', ['12']],
  ['mcd de 12 y 18', ['6']],
])('finds the common factor or multiple: %s', (text, expected) => {
  expect(getSolution(text).answer).toMatchObject({ values: expected, verification: 'verified' });
});

test.each([
  'number of prime factors of 12',
  'sum of the factors of 12',
  'smallest prime factor of 15',
  'GCF of 2.5 and 5',
])('does not guess at: %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test('calls 1 neither prime nor composite', () => {
  expect(getSolution('Is 1 prime or composite?').answer.text).toBe('Neither');
});

const wholeNumbers = fc.integer({ min: 2, max: 500 });

test('agrees with mathjs on GCF and LCM', () => {
  fc.assert(
    fc.property(wholeNumbers, wholeNumbers, fc.constantFrom('4', '8'), (first, second, grade) => {
      expect(getAnswerValues(`GCF of ${first} and ${second}`, { grade })).toEqual([
        String(gcd(first, second)),
      ]);
      expect(getAnswerValues(`LCM of ${first} and ${second}`, { grade })).toEqual([
        String(lcm(first, second)),
      ]);
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('agrees with mathjs on primality', () => {
  fc.assert(
    fc.property(wholeNumbers, (number) => {
      expect(getAnswerValues(`Is ${number} prime?`)).toEqual([String(isPrime(number))]);
    }),
    { seed: 1, numRuns: 100 },
  );
});

test('factors each number of a pair into primes', () => {
  expect(getAnswerValues('Write both 60 and 77 as products of prime factors')).toEqual([
    '2^2*3*5',
    '7*11',
  ]);
});

test('picks the divisors of a number from a list', () => {
  expect(getAnswerValues('Which of the digits 2, 3 or 5 divide into 405?')).toEqual(['3', '5']);
});

test.each([
  ['List all ways to write 18 as a product', '1 × 18, 2 × 9, 3 × 6'],
  ['Find the factor pairs of 16', '1 × 16, 2 × 8, 4 × 4'],
  ['Find the prime factorization of 29', '29 (Prime)'],
  ['Is 21 divisible by 3 and 5?', '3: Yes; 5: No'],
  ['Determine if 119 is prime or composite', 'Composite'],
])('answers in the requested form: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test("Euclid's algorithm divides until no remainder is left", () => {
  expect(getStepTitles("Use Euclid's algorithm to find the GCF of 30 and 42")).toEqual([
    'Divide 42 by 30',
    'Divide 30 by 12',
    'Divide 12 by 6',
    'Take the last divisor',
  ]);
});

test.each([
  ['Write the prime factorization of 90.', '2 × 3² × 5'],
  ['Write the prime factorization of each. Do not use exponents. 12', '2 × 2 × 3'],
])('follows the request to write: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});
