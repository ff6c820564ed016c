import { describe, expect, test } from 'vitest';
import { getSolution, getSolveResult } from '../solver-helpers';

describe('solutions as a set', () => {
  test.each([
    ['Solve 3x + y = 9, x - y = -1. Write the solution in set notation.', '{(2, 3)}'],
    ['Find the solution set of the system xy = 12, x + y = 7', '{(3, 4), (4, 3)}'],
    ['Solve x^2 = 9. Write the answer in set-builder notation.', '{x | x = −3 or x = 3}'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

describe('an even root in a formula', () => {
  test.each([['Solve for x: sqrt(x - c) = d', 'x = d² + c']])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });

  test.each(['Solve for x: sqrt(x - c) + sqrt(d) = 0', 'Solve for x: sqrt(x - c) + d^2 + 1 = 0'])(
    '%s is unsupported',
    (text) => {
      expect(getSolveResult(text).status).toBe('unsupported');
    },
  );
});
