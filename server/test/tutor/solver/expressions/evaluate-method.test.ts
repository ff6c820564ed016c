import { describe, expect, it } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

describe('evaluating at given values', () => {
  it.each([
    ['Evaluate 3a^2 - b when a = -2 and b = 5', '7'],
    ['If x = 1/2, evaluate 4x + 1', '3'],
    ['x^2 - y; use x = 3, and y = 4', '5'],
    ['Evaluate e + f when e = 1 and f = 2', '3'],
    ['What is 2x + 3 when x is 4?', '11'],
    ['y = 2x + 1 when x = 3', '7'],
    ['Evaluate |x| - x for x = -4', '8'],
    ['f(x) = x^2 - 3x, find f(5)', '10'],
    ['Evaluate f(x) = 2x + 1 at x = 4', '9'],
    ['If f(x) = x^2, find f(a + 1)', 'a² + 2a + 1'],
    ['f(x) = x^2 + 1, g(x) = 2x, find (f∘g)(3)', '37'],
    ['f(x) = x^2 + 1, g(x) = 2x, find g(f(x))', '2x² + 2'],
    ['f(x) = x + 1, g(x) = 2x, find (f - g)(4)', '−3'],
    ['f(x) = x^2, find (f(x + h) - f(x))/h', 'h + 2x'],
    ['f(x) = 3x, find f(1) and f(-2)', 'f(1) = 3; f(-2) = −6'],
  ])('evaluates: %s', (text, expected) => {
    expect(getSolution(text).answer).toMatchObject({ text: expected, verification: 'verified' });
  });

  it.each([
    ['es', 'Evalúa 2x + y cuando x = 3 y y = 1'],
    ['zh', '当x=3，y=1时，求2x+y的值'],
    ['hi', 'यदि x = 3 और y = 1 हो, तो 2x + y का मान ज्ञात कीजिए'],
  ] as const)('reads the values in %s', (language, text) => {
    expect(getAnswerValues(text, { language })).toEqual(['7']);
  });

  it('reports a value that makes a denominator 0', () => {
    expect(getSolveResult('Evaluate 1/(x - 2) when x = 2')).toEqual({
      status: 'invalid',
      reason: 'division_by_zero',
    });
  });

  it.each([
    'Evaluate 3x when y = 2',
    'Evaluate 5ab when a = 2, b = 1 and a = 3',
    'f(x) = x^2, find f^-1(4)',
    'f(x) = x^2, find g(2)',
    'f(x) = 3x, find g(f(2))',
    'f(x) = x^2, g(x) = 3x, find g(2) when x = 1',
  ])('leaves %s unsupported', (text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  });
});
