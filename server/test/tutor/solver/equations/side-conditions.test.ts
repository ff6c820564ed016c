import { describe, expect, test } from 'vitest';
import { getSolution, getSolveResult } from '../solver-helpers';

describe('a condition beside a statement', () => {
  test.each([
    ['Solve ax + 2 = 7 - x (a ≠ -1)', 'x = 5/(a + 1)'],
    ['Solve 18/n = -3 (n ≠ 0)', 'n = −6'],
    ['Solve (x-2)/(x+3) ≤ 0, x ≠ -3', '−3 < x ≤ 2'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });

  test.each(['Solve for x: x^2 = a (a < 0)', 'Solve x - 2 ≤ 0, x ≠ -3'])(
    '%s is unsupported',
    (text) => {
      expect(getSolveResult(text).status).toBe('unsupported');
    },
  );
});

describe('a radical in a denominator', () => {
  test.each([['Solve (sqrt(x) + 1)/(sqrt(x) - 1) = (sqrt(x) + 5)/(sqrt(x) + 1)', 'x = 9']])(
    '%s',
    (text, expected) => {
      expect(getSolution(text).answer.text).toBe(expected);
    },
  );
});

describe('the values that an expression allows', () => {
  test.each([
    ['For what values of x is sqrt(x-7) defined?', '[7, ∞)'],
    ['Find the domain of f(x) = 1/(x+4) in set-builder notation', '{x | x ≠ −4}'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

describe('the kind and the form of a solution', () => {
  test.each([
    ['Find the rational solution of x^2 = 3', 'No solution'],
    ['Solve x^4 = 28', 'x = −∜28 or x = ∜28'],
    ['Determine the exact value of the unknown variable. 2^t = 32', 't = 5'],
    ['Solve a given equation for x. 4x = 12', 'x = 3'],
    ['Solve for x or for t: 3t = 12', 't = 4'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });

  test('a multiple of the solution is unsupported', () => {
    expect(getSolveResult('Find the double of the solution of 3x = 12').status).toBe('unsupported');
  });
});
