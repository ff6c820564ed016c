import { expect, test } from 'vitest';
import { getSolution, getSolveResult } from '../solver-helpers';

test.each([
  ['List the multiples of 9 between 20 and 50', '27, 36, 45'],
  ['List the common multiples of 6 and 8 up to 72', '24, 48, 72'],
  ['What is the 7th multiple of 6?', '42'],
])('lists the requested multiples: %s', (text, expected) => {
  expect(getSolution(text, { grade: '5' }).answer.text).toBe(expected);
});

test.each([
  ['Which of these numbers are prime? 1, 31, 33, 37', '31, 37'],
  ['Which of the following are factors of 30? 4, 5, 6, 8', '5, 6'],
  ['Circle the odd numbers: 14, 19, 27', '19, 27'],
  ['Is 53 an even number?', 'No'],
])('selects numbers by a property: %s', (text, expected) => {
  expect(getSolution(text, { grade: '5' }).answer.text).toBe(expected);
});

test.each([
  ['How many factors does 28 have?', '6'],
  [
    'Is 57 prime or composite? If it is composite, write its prime factorization.',
    'Composite; 3 × 19',
  ],
  ['Are 9 and 20 relatively prime?', 'Yes'],
  ['Find the common factors of the following pairs of numbers. 18 and 27', '1, 3, 9'],
])('answers a question about factors: %s', (text, expected) => {
  expect(getSolution(text, { grade: '5' }).answer.text).toBe(expected);
});

test.each(['List the common multiples of 6', 'Are 6, 10 and 15 relatively prime?'])(
  'refuses a list that does not fit the request: %s',
  (text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  },
);

test.each([
  ['Find the GCF of 36 and 60 using the ladder method', '12'],
  ['Find the LCM of 8, 12 and 30 by the division method', '120'],
])('divides by one prime a row in the ladder method: %s', (text, expected) => {
  expect(getSolution(text, { grade: '5' }).answer.text).toBe(expected);
});
