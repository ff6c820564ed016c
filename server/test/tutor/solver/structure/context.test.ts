import { expect, test } from 'vitest';
import { getSolution, getSolveResult } from '../solver-helpers';

test.each([
  ['a repeated value', 'Let θ = π/6. Determine sin(π/6).', '1/2'],
  [
    'a repeated line',
    'Consider the line x + y = 3. Find the slope of the line x + y = 3.',
    'm = −1',
  ],
  ['a named line', 'Let L be the line 2x + y = 3. Find the slope of L.', 'm = −2'],
  ['a possessive', 'Consider the number 12. Find its prime factorization.', '2² × 3'],
  ['a pronoun', 'Consider the fraction 6/8. Write it as a decimal.', '0.75'],
  ['a function in an equation', 'Let q(x) = 2x - 8. Solve q(x) = 0.', 'x = 4'],
  ['an unused function', "Let f(x) = 2x and g(x) = x^3. Find g'(x).", '3x²'],
  [
    'a function to choose',
    'If f(x) = 3x and g(x) = x + 4, find the inverse of g',
    'g⁻¹(x) = x − 4',
  ],
  ['two names', 'Consider y = L(x) = 5x + 1. What is the slope of this line?', 'm = 5'],
  ['a name before an expression', 'Factor y = x^2 - 9', '(x − 3)(x + 3)'],
])('a context with %s is read', (_name, text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each([
  ['a constant that the question needs', 'Let π = 3. Find the area of a circle with radius 3.'],
  ['a condition in words', 'Let n = 7 be the modulus. Evaluate 5 + 7.'],
])('a context with %s is not dropped', (_name, text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});
