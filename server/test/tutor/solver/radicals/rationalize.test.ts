import { describe, expect, it } from 'vitest';
import { getSolution, getSolveResult } from '../solver-helpers';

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

describe('named forms of roots', () => {
  it.each([
    ['Simplify ±√(50m^3)', '±5m√(2m)'],
    ['Write √50 + √18 in the form k√2', '8√2'],
    ['Express (1 + √5)^2 in the form a + b√5, where a and b are integers', '6 + 2√5'],
    ['Find the cube root of 1 + 3x + 3x^2 + x^3', 'x + 1'],
    ['Simplify √(4(k - 1)^3)√(k^2 - 2k + 1)', '2(k − 1)²√(k − 1)'],
    ['Find the multiplicative inverse of 3 + 4i', '3/25 − 4i/25'],
  ])('answers: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });

  it.each(['Write √12 in the form k√2'])('leaves %s unsupported', (text) => {
    expect(getSolveResult(text, LEARNER).status).toBe('unsupported');
  });
});
