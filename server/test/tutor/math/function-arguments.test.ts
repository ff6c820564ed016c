import { expect, test } from 'vitest';
import { getSolution, getSolveResult } from '../solver/solver-helpers';

test.each([
  ['log_3 81 + log_3 1 / 9', '2'],
  ['$\\log_{5} 1 / 125$', '−3'],
  ['log_3 9√3', '5/2'],
  ['log_3 9 √3', '5/2'],
  ['arccos 1/2', 'π/3'],
  ['sin^-1 √2/2', 'π/4'],
])('an argument without brackets includes its fraction or root: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each([
  ['log_2 32/log_2 2', '5'],
  ['lim x->0 sin 5x/4x', '5/4'],
])('a slash divides the function value: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each(['d/dx ln x^2 √(4 + x)', 'log x(x - 9) = 1', 'log_2 16/4', 'd/dx cos x/3', 'ln e/2'])(
  'an argument with two readings is ambiguous: %s',
  (text) => {
    expect(getSolveResult(text)).toMatchObject({ reason: 'ambiguous_expression' });
  },
);
