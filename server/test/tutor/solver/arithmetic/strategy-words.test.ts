import { expect, test } from 'vitest';
import { getSolution, getSolveResult, getStepTitles } from '../solver-helpers';

test.each([
  ['Solve using reciprocals: 8 ÷ 2/3', '12'],
  ['Add by first finding a common denominator: 1/6 + 1/4', '5/12'],
  ['Use a related addition fact to find 13 - 5', '8'],
  ['Subtract. Regroup if you need to. 71 - 38', '33'],
])('finds the value when a strategy is named: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each([
  'Write a related addition fact. 13 - 5',
  'Use the associative property to rewrite (2 + 5) + 4',
  'Find the common denominator: 1/2 + 1/3',
])('refuses a request for the strategy itself: %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test.each([
  'Divide 156 by 12 using partial quotients',
  'Use compensation to add 49 + 26',
  'Use an area model to find 156 ÷ 12',
  "Use Euclid's algorithm to find the LCM of 12 and 18",
  "Find the LCM of 12 and 18 using Euclid's algorithm",
  'Find the LCM of 97 and 89 by listing multiples',
  'Find the cube root of 125 by long division',
])('refuses a strategy that the steps would not use: %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test('splits a factor when the distributive property is named', () => {
  expect(getStepTitles('Use the distributive property to find 6 × 13')).toContain(
    'Split the numbers by place value',
  );
});
