import { describe, expect, test } from 'vitest';
import { getSolution, getSolveResult } from '../solver-helpers';

describe('simplifying under a condition', () => {
  test.each([
    ['Simplify sqrt(18b^2) (b < 0)', '−3b√2'],
    ['Simplify sqrt((x-5)^2) if x < 5', '−x + 5'],
    ['Simplify |x-2| + |x-7| for 2 < x < 7', '5'],
    ['Rewrite without absolute value signs: |3x - 7| if x < 2', '−3x + 7'],
    ['If m < n < 0, simplify |m - n| + sqrt(n^2)', '−m'],
    ['Simplify sqrt(4p^3 q^2) (p ≥ 0, q ≥ 0)', '2pq√p'],
    ['Simplify. p and q are assumed to be positive. sqrt(9p^2 q^2)', '3pq'],
    ['Simplify |t|/t for t < 0', '−1'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });

  test.each([
    'Simplify |x-2| + |x-7| for x > 3',
    'Simplify |x - 50000| for x > 3',
    'If a > b > 0, simplify |a - 3b|',
    'Simplify sqrt(a/b) where a < 0, b < 0',
    'Simplify |x - 2| for x < 1 or x > 5',
  ])('%s is unsupported', (text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  });
});
