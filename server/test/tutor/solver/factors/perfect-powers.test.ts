import { expect, test } from 'vitest';
import { getSolution, getSolveResult } from '../solver-helpers';

test.each([
  ['Find the square root of 324 by prime factorization', '18'],
  ['Use prime factorization to find the cube root of 216', '6'],
  ['Express 256 as a power of 4', '4⁴'],
])('works with equal factors: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each(['Express 20 as a power of 2', 'Express 8 as a power of 1'])(
  'refuses a number that is no such power: %s',
  (text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  },
);
