import { expect, test } from 'vitest';
import { getSolution, getSolveResult } from '../solver-helpers';

test.each([
  ['Classify the following whole numbers as odd or even: 318', 'Even'],
  ['Use the divisibility tests to decide if 714 is divisible by 7', 'Yes'],
  ['Identify the smaller number in each of the following: 2^5 or 5^2', '5²'],
  ['Write these rational numbers in descending order: 0.4, 1/2, 1/3', '1/2, 0.4, 1/3'],
  ['Name the place value of the digit 8 in 1.082', '0.08 (hundredths)'],
  ['Convert the following to meters: 340 cm', '3.4 m'],
])('skips words that only point to the numbers: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each([
  'Determine the number of prime factors of 18',
  'Find the number of ways to write 18 as a product',
  'Identify the greatest prime number: 8, 7',
  'Check the next number is even or odd: 6',
])('keeps a word that changes the question: %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});
