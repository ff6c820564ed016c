import { describe, expect, test } from 'vitest';
import { getSolution, getSolveResult } from '../solver-helpers';

describe('equivalent polynomials', () => {
  test.each([
    ['Are 3(x - 2) and 3x - 6 equivalent?', 'Yes'],
    ['Is 5x - (x + 1) equivalent to 4x + 1?', 'No'],
    ['Verify that a^3 + b^3 = (a + b)(a^2 - ab + b^2)', 'Yes'],
    ['Is x^2 + 7x + 6 = (x + 2)(x + 3) factored correctly?', 'No'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });

  test.each(['Are the equations 3x = 6 and x = 2 equivalent?'])('%s is unsupported', (text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  });
});

describe('the absolute value of an irrational number', () => {
  test.each([
    ['Simplify |2 - π|', 'π − 2'],
    ['Rewrite without absolute value bars: |sqrt(7) - 2|', '√7 − 2'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });

  test.each(['Rewrite without absolute value bars: sqrt(x^2)'])('%s is unsupported', (text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  });
});

test('answer choices are not read as values of the variable', () => {
  const result = getSolveResult('If y = 5, then y + 2 equals (a) 6 (b) 7');
  expect(result.status === 'solved' ? result.solution.answer.values : []).not.toContain('8');
});
