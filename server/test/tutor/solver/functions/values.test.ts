import { describe, expect, it } from 'vitest';
import { getSolution, getSolveResult } from '../solver-helpers';

const LEARNER = { grade: '11' } as const;

describe('function values', () => {
  it.each([
    ['f(x) = 4x - 1 (a) f(2) (b) f(t + 1)', 'f(2) = 7; f(t + 1) = 4t + 3'],
    ['f(x, y) = x + y^2, find f(1, 3)', '10'],
    ['f(x) = cos(x), find f(π/3)', '1/2'],
    ['f(x) = x^2, g(x) = 1/x. Find (g∘f∘g)(x)', 'x²'],
    ['f(x) = x + 3, g(x) = 2x. Find fg', '2x² + 6x'],
    ['f(x) = 1/x. Find f(0) and f(2)', 'f(0) = Undefined; f(2) = 1/2'],
    [
      'f(x) = x^2 if x < 0; 2x + 1 if 0 ≤ x < 3; 5 otherwise. Find f(-2), f(0), f(3)',
      'f(-2) = 4; f(0) = 1; f(3) = 5',
    ],
    ['f = {(1, 2), (2, 3)} and g = {(2, 1), (3, 5)}. Find (f∘g)(2)', '2'],
  ])('finds: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });

  it('reports an input that no piece takes', () => {
    const text = 'f(x) = x if x < 0; 2x if x > 0. Find f(0)';
    expect(getSolveResult(text)).toEqual({ status: 'invalid', reason: 'undefined_value' });
  });

  it.each([
    'f(x) = 2x. Find the absolute value of f(-3)',
    'f(x) = x^2, g(x) = x + 1. Subtract f(2) from g(3)',
    'f(x) = x if x < 0; 2x if x ≥ 0. Find f(a)',
  ])('leaves %s unsupported', (text) => {
    expect(getSolveResult(text, LEARNER).status).toBe('unsupported');
  });
});

describe('rates of change', () => {
  it.each([
    ['Find the difference quotient of f(x) = 3x^2', '3(h + 2x)'],
    ['Find the difference quotient of f(x) = √x', '1/(√(x + h) + √x)'],
    ['Find the average rate of change of f(x) = x^2 on [2, 5]', '7'],
    ['Find the average rate of change of f(x) = 6/x from x = 1 to x = 3', '−2'],
  ])('finds: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });
});

describe('ordered pairs', () => {
  it.each([
    [
      'Find the domain and range of the relation {(2, 4), (1, 8), (2, 3)}',
      'Domain: {1, 2}; Range: {3, 4, 8}',
    ],
    ['Determine whether the relation is a function: {(2, 4), (2, 3)}', 'No'],
    ['Is {(1, 4), (2, 4)} one-to-one?', 'No'],
    ['Find the inverse of {(1, 4), (2, 9)}', '{(4, 1), (9, 2)}'],
  ])('answers: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });
});

describe('labels of several values', () => {
  it.each([
    ['If f(x) = 2x, find $f\\left(\\frac{3}{2} \\right)$ and f(1)', 'f(3/2) = 3; f(1) = 2'],
  ])('answers: %s', (text, expected) => {
    expect(getSolution(text, LEARNER).answer.text).toBe(expected);
  });
});
