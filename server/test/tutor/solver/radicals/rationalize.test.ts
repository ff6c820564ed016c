import { describe, expect, it } from 'vitest';
import { getSolution } from '../solver-helpers';

const LEARNER = { grade: '11' } as const;

describe('rationalizing a denominator', () => {
  it.each([
    ['Rationalize the denominator: 1/(∛3 + 1)', '(∛9 − ∛3 + 1)/4'],
    ['Rationalize the denominator: 1/(∛x - 2)', '(∛(x²) + 2∛x + 4)/(x − 8)'],
    ['Rationalize the denominator: 1/(1 + √2 + √3)', '(√2 + 2 − √6)/4'],
  ])('answers: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });
});
