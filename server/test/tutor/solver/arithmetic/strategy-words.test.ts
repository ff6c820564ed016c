import { expect, test } from 'vitest';
import { getSolution, getSolveResult } from '../solver-helpers';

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
