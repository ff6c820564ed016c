import { describe, expect, it } from 'vitest';
import { getSolution, getSolveResult } from '../solver-helpers';

const LEARNER = { grade: '11' } as const;

describe('functions and one-to-one functions', () => {
  it.each([
    ['Does 4x - y^3 = 1 define y as a function of x?', 'Yes'],
    ['Does x + y^2 = 9 define y as a function of x?', 'No'],
    ['Determine whether the function is one-to-one: f(x) = 7 - 2x', 'Yes'],
    ['Determine whether the function is one-to-one: f(x) = x^2 + 4', 'No'],
  ])('answers: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });

  it.each(['Determine whether the function is one-to-one: f(x) = (5x - 1)^2'])(
    'does not answer: %s',
    (text) => {
      expect(getSolveResult(text, LEARNER).status).not.toBe('solved');
    },
  );
});

describe('other questions', () => {
  it.each([
    [
      'State the restrictions and then simplify: f(x) = (2x - 2)/(x - 1)',
      '2; Domain: (−∞, 1) ∪ (1, ∞) (x ≠ 1)',
    ],
    ['Is f(x) = 9 - 2x increasing or decreasing?', 'Decreasing'],
    [
      'Write h as a composition of two functions f and g: h(x) = √(4x + 1)',
      'f(x) = √x; g(x) = 4x + 1',
    ],
    [
      'Use the intermediate value theorem to show that f(x) = x^3 - 5 has a zero between 1 and 2',
      'f(1) = −4; f(2) = 3. The sign changes, so there is a zero between them',
    ],
  ])('answers: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });

  it.each([
    'Is f(x) = x^2 increasing or decreasing?',
    'If f(x) = [[x + 0.5]], find f(1)',
    'Use the intermediate value theorem to show that f(x) = x^2 + 1 has a zero between 1 and 2',
  ])('does not answer: %s', (text) => {
    expect(getSolveResult(text, LEARNER).status).not.toBe('solved');
  });
});
