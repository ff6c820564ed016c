import { describe, expect, it } from 'vitest';
import { getSolution, getSolveResult } from '../solver-helpers';

const LEARNER = { grade: '11' } as const;

describe('roots of perfect powers', () => {
  it.each([
    ['Simplify √(x^4 + 2x^3 + 3x^2 + 2x + 1)', '|x² + x + 1|'],
    ['Find the square root of x^2 + 8x + 16', '|x + 4|'],
    ['Find the cube root of x^3 + 6x^2 + 12x + 8', 'x + 2'],
    ['Simplify √(4 + 2√3)', '√3 + 1'],
  ])('answers: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });

  it.each(['Find the square root of x^2 + 25'])('does not answer: %s', (text) => {
    expect(getSolveResult(text, LEARNER).status).not.toBe('solved');
  });
});

describe('forms of a radical', () => {
  it.each([
    ['Write as an entire radical: 4√3', '√48'],
    ['Write as a radical with coefficient 1: 2∛(5x)', '∛(40x)'],
    [
      'Give the exact value and an approximation rounded to the nearest hundredth: √45',
      '3√5 ≈ 6.71',
    ],
    ['Approximate the number to the nearest thousandth: ∛20', '2.714'],
  ])('answers: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });

  it.each(['Write as an entire radical: 2 + √3'])('does not answer: %s', (text) => {
    expect(getSolveResult(text, LEARNER).status).not.toBe('solved');
  });
});
