import { describe, expect, it } from 'vitest';
import { getSolution } from '../solver-helpers';

const LEARNER = { grade: '11' } as const;

describe('common factors', () => {
  it.each([
    ['Simplify (x^4 + x^3 + 6x^2 + 5x + 5)/(x^2 + 5)', 'x² + x + 1'],
    ['Simplify (n + 3)!/(n + 1)!', '(n + 3)(n + 2)'],
  ])('answers: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });
});

describe('denominators', () => {
  it.each([
    [
      'Find the LCD, then add or subtract: 1/x + 1/(x + 1)',
      'LCD: x(x + 1); Result: (2x + 1)/(x(x + 1))',
    ],
    ['Replace N with the proper quantity: 3/x = N/(xy)', '3y'],
    ['Evaluate for the given set of x-values: 4/(x - 1); {1, 3}', 'x = 1: Undefined; x = 3: 2'],
  ])('answers: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });
});

describe('restrictions', () => {
  it.each([
    ['State the restrictions and simplify: (6x^3)/(4x^2)', '3x/2; x ≠ 0'],
    ['State the restrictions and simplify: (x + 1)/(x^2 - 4)', '(x + 1)/(x² − 4); x ≠ −2, x ≠ 2'],
    ['State the restrictions and simplify: (2xy)/(4x^2 - 4xy)', 'y/(2(x − y)); x ≠ 0, x ≠ y'],
    ['State the restrictions: 1/(x - 5)', 'x ≠ 5'],
    ['Express with lowest common denominator: 1/x, 2/x^2', 'x/x², 2/x²'],
  ])('answers: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });
});

describe('equivalent fractions', () => {
  it.each([
    ['Find the missing denominator: 2/(y - 1) = 6/?', '3y − 3'],
    ['Find the missing numerator: x/3 = ?/12', '4x'],
    ['Write 2/5 as an equivalent fraction with denominator 10x', '4x/(10x)'],
  ])('answers: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });
});

describe('irrational and absent restrictions', () => {
  it.each([
    ['Simplify and state the restrictions: (2x^2 - 6)/(x^2 - 3)', '2; x ≠ √3, x ≠ −√3'],
    ['Simplify and state the restrictions: (2x^2 + 2)/(x^2 + 1)', '2; no restrictions'],
  ])('answers: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });
});
