import { expect, test } from 'vitest';
import { getSolution, getSolveResult, getStepTitles } from '../solver-helpers';

const LEARNER = { grade: '9' } as const;

test.each([
  ['Given that 2 is a root of x^2 - 5x + 6 = 0, find the other root.', 'x = 3'],
  ['Given that 2 is a root of x^2 - 4x + 4 = 0, find the other root.', 'x = 2'],
  ['Find the other zeros of f(x) = x^3 - 7x + 6 given that x - 2 is a factor', 'x = −3 or x = 1'],
  ['Find only the quotient when 17 is divided by 5', '3'],
  ['Find only the remainder of 17 ÷ 5', '2'],
  ['Find the LCD and add: 1/4 + 1/6', 'LCD: 12; Result: 5/12'],
  ['Find the least common denominator, then subtract 3/4 - 1/6', 'LCD: 12; Result: 7/12'],
  ['Identify the coefficients and solve x^2 + 3x = 4', 'x = −4 or x = 1; a = 1, b = 3, c = −4'],
  ['Simplify, then evaluate 3(x+1) - x when x = 4', '2x + 3; 11'],
  ['Write as a perfect square: x^2 + 6x + 9', '(x + 3)²'],
  ['Write log 2 + log 50 as a single logarithm', 'log(100) = 2'],
  ['Solve 2x + 3 = 7. Write the answer in set notation.', '{2}'],
  ['Find the solution set of x^2 = 4', '{−2, 2}'],
  ['Can 6/8 be simplified?', 'Yes'],
])('every part of the request is answered: %s', (text, expected) => {
  expect(getSolution(text, LEARNER).answer.text).toBe(expected);
});

test.each([
  'Given that 2i is a zero of f(x) = x^3 - x^2 + 4x - 4, find the other zeros',
  'Find only the quotient of (x^2+1) ÷ (x-1)',
  'Find the whole number quotient of 17 ÷ 5',
  'Write as a perfect square: x^2 + 6x + 8',
  'Write as a perfect square: x^3 + 2x^2 + x',
  'Can sqrt(12) be simplified?',
  'Is 3x + 2x^2 in standard form?',
])('a request with an unmet part is unsupported: %s', (text) => {
  expect(getSolveResult(text, LEARNER).status).toBe('unsupported');
});

test.each([
  'Use FOIL to multiply (x+2)(x-2)',
  'Factor using the box method: 2x^2 + 7x + 3',
  'Use a number line to add 3 + 5',
  'Solve using the comparison method: x + y = 7, x - y = 3',
  'Use the squeeze theorem to find the limit as x->0 of sin(x)/x',
])('a named aid that no step shows gets a note: %s', (text) => {
  expect(getStepTitles(text, LEARNER)).toContain('Note the method');
});

test.each([
  'Use FOIL to multiply (x+2)(x+3)',
  'Multiply using the box method: (x+2)(x+3)',
  'Use a number line to add -3 + 5',
  'Use the squeeze theorem to find the limit as x->0 of x^2 sin(1/x)',
])('a named aid that a step shows gets no note: %s', (text) => {
  expect(getStepTitles(text, LEARNER)).not.toContain('Note the method');
});
