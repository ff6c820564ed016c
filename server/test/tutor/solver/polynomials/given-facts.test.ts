import { describe, expect, test } from 'vitest';
import { getSolution } from '../solver-helpers';

describe('a coefficient from a remainder', () => {
  test.each([
    ['When x^3 + kx + 1 is divided by x - 1 the remainder is 6. Find k.', 'k = 4'],
    ['For what value of k is x^3 + kx - 12 divisible by x - 2?', 'k = 2'],
    ['If x + 2 is a factor of 3x^2 + kx, find the value of k.', 'k = 6'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

describe('a given zero', () => {
  test.each([
    ['Determine whether 4 is a zero of x^2 - 16', 'Yes'],
    ['Is -1 a zero of p(x) = x^3 + 8?', 'No'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

describe('a quadratic from the sum and the product of its zeros', () => {
  test.each([
    [
      'Find a quadratic polynomial, the sum and product of whose zeros are -5 and 4 respectively',
      'x² + 5x + 4',
    ],
    ['Find a quadratic equation whose roots have product 10 and sum 7', 'x² − 7x + 10 = 0'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});
