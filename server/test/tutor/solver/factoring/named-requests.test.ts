import { describe, expect, test } from 'vitest';
import { getSolution, getSolveResult } from '../solver-helpers';

describe('letter exponents', () => {
  test.each([['Factor y^k - 2y^(k-1)', 'y^(k − 1)(y − 2)']])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

test('a request to convert to a product is a request to factor', () => {
  expect(getSolution('Convert to a product: x^2 - 8x + 16').answer.text).toBe('(x − 4)²');
});

describe('completing the square', () => {
  test.each([
    ['Factor by completing the square: x^2 + 4x - 5', '(x + 5)(x − 1)'],
    ['Factorise x^2 - 8x + 3 by completing the square', '(x − 4 − √13)(x − 4 + √13)'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });

  test.each(['Factor x^2 + 2x + 7 by completing the square'])('%s is unsupported', (text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  });
});

describe('common factors and multiples', () => {
  test.each([
    ['Find the common factors of 3a, 15ab', '1, 3, a, 3a'],
    ['Find the common factor of 8xyz, 12xy^2', '4xy'],
    ['Find the GCF and LCM of 4a^2b and 10ab^3', 'GCF: 2ab; LCM: 20a²b³'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

test('a condition on a common factor is unsupported', () => {
  const text = 'Find k so that x^2 - 7x + k and x^2 - 9x + 2k have a common factor';
  expect(getSolveResult(text).status).toBe('unsupported');
});
