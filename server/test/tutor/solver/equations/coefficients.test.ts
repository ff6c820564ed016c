import { describe, expect, test } from 'vitest';
import { getSolution, getSolveResult } from '../solver-helpers';

describe('unknown coefficients', () => {
  test.each([
    ['One root of x^2 + kx + 12 = 0 is 2. Find k.', 'k = −8'],
    ['If 3 is a solution of 4x + a = 10, find a.', 'a = −2'],
    ['The equation 3x^2 + px + q = 0 has roots 1 and -2. Find p and q.', 'p = 3, q = −6'],
    ['If f(x) = mx^2 - x + 2 and f(2) = 12, find m.', 'm = 3'],
    ['The line y = ax + b passes through (1, 5) and (3, 9). Find a and b.', 'a = 2, b = 3'],
    ['The system ax + y = 5, x - by = -1 has the solution (2, 1). Find a and b.', 'a = 2, b = 3'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });

  test.each([
    'Find k if x^2 + kx + 9 = 0 has 2 roots',
    'Find k if the sum of the roots of x^2 + kx + 9 = 0 is 7',
    'One root of x^2 + kx + 18 = 0 is twice the other. Find k.',
    'If 0 is a root of (m - 1)x^2 + x + m^2 - 1 = 0, find m',
  ])('%s is unsupported', (text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  });
});

describe('the other root', () => {
  test.each([
    ['One root of x^2 + kx + 12 = 0 is 2. Find k and the other root.', 'k = −8; Other root: 6'],
    ['One root of x^2 - 3x - 10 = 0 is -2. Find the other root.', 'Other root: 5'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });

  test.each(['One root of x^2 - 3x - 10 = 0 is 4. Find the other root.'])(
    '%s is unsupported',
    (text) => {
      expect(getSolveResult(text).status).toBe('unsupported');
    },
  );
});

describe('the sum and the product of the roots', () => {
  test.each([
    ['Find the sum and product of the roots of 3x^2 - 2x - 7 = 0', 'Sum: 2/3; Product: −7/3'],
    ['What is the sum of the solutions of x^2 = 7x - 10?', 'Sum: 7'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });

  test.each([
    'Find the sum of the squares of the roots of x^2 - 7x + 10 = 0',
    'What is the sum of the solutions of x^2 - 6x + 9 = 0?',
  ])('%s is unsupported', (text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  });
});

describe('a condition on the kind of roots', () => {
  test.each([
    ['Find p so that x^2 - 6x + p = 0 has one real solution', 'p = 9'],
    ['For what values of k does x^2 + 2x + k = 0 have two distinct real roots?', 'k < 1'],
    ['For what values of m does x^2 + mx + 4 = 0 have no real roots?', '−4 < m < 4'],
    ['Find the range of values of k for which x^2 + 3x + k = 0 has real roots.', 'k ≤ 9/4'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });

  test.each(['For what values of k does kx^2 + 2x + 1 = 0 have real roots?'])(
    '%s is unsupported',
    (text) => {
      expect(getSolveResult(text).status).toBe('unsupported');
    },
  );
});

describe('an equation from complex roots', () => {
  test.each([
    ['Find a quadratic equation with solutions {±2i}', 'x² + 4 = 0'],
    ['Find a quadratic equation with roots 1 + 2i and 1 - 2i', 'x² − 2x + 5 = 0'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });

  test.each(['Find a quadratic equation with roots 1 and 2i'])('%s is unsupported', (text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  });
});

test('a condition on the roots does not rearrange the equation for its parameter', () => {
  const text = 'Find p if the roots of 9x^2 + px + 4 = 0 are the same';
  expect(getSolveResult(text).status).toBe('unsupported');
});
