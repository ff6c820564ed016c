import { expect, test } from 'vitest';
import { solveText } from '../../../../src/tutor/solver/solve-text';

/** Returns the answer text, or the status when `text` is not solved. */
function getOutcome(text: string): string {
  const result = solveText({ text, language: 'en', grade: '9' });
  return result.status === 'solved' ? result.solution.answer.text : result.status;
}

test.each([
  ['factors over the real numbers', 'Factor into linear and irreducible factors. x^4 - x^2 - 3'],
  ['a request for a mistake', 'Solve 3x = 12 with a deliberate mistake for my partner to catch.'],
  ['an indirect second question', 'Find 25% of 80 and say what is extra.'],
  ['the remaining part', 'Find 2/3 of 18 and tell me what remains.'],
  ['an amount spent', 'Find 25% of 80. What do I spend?'],
  ['a rewriting in place of the value', 'Find 3/4 ÷ 1/2. Only rewrite it as a multiplication.'],
  ['the sum of a product', 'Find the sum of 6*7'],
  ['a condition on a function', 'Find the set of all roots. f(x)=x^3-8k^3, k>0'],
  ['a discount above 100%', 'Calculate a discount of 130% on $40'],
  ['a decrease above 100%', '130% off $40'],
  ['a derivative outside the domain', "Find f'(-2) if f(x)=x^3, x>0"],
  ['a tangent outside the domain', 'Find the tangent line to y=x^3 for 0<x<2 at x=5'],
  [
    'a candidate for another variable',
    'Decide whether the given values are solutions of the equation. $5x=20$ $z=3$',
  ],
])('%s is unsupported', (_name, text) => {
  expect(getOutcome(text)).toBe('unsupported');
});

test.each([
  ['Evaluate $2$ $\\frac{1}{2}$ + $\\frac{1}{2}$', '3'],
  ['Evaluate $6$ $·7$', '42'],
  ['What is $3$ times $4$?', '12'],
  ['What is the value of $2 + a$ times $3 - a$?', '−a² + a + 6'],
  ['Round 7,816 to 2 decimal places', 'invalid'],
  ['Calculate a discount of 100% on $40', '$40'],
  ["Find f'(2) if f(x)=x^3, x>0", '12'],
  [
    'Simplify the function and state its domain. h(x)=(x^2-9)/(x-3)',
    'x + 3; Domain: (−∞, 3) ∪ (3, ∞) (x ≠ 3)',
  ],
  [
    'Convert the augmented matrix into a system of linear equations. Use the variables x_1, x_2, etc. [[2, 1, 5], [1, 4, 6]]',
    '2x_1 + x_2 = 5, x_1 + 4x_2 = 6',
  ],
])('%s gives %s', (text, expectedAnswer) => {
  expect(getOutcome(text)).toBe(expectedAnswer);
});

test.each([
  'Solve 3x = 12 and tell me what you did.',
  'I made a mistake on my test. Solve 3x = 12.',
])('the remark in "%s" leaves the question unchanged', (text) => {
  expect(getOutcome(text)).toBe('x = 4');
});
