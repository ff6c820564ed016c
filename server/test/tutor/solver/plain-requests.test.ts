import { expect, test } from 'vitest';
import { getSolution, getSolveResult } from './solver-helpers';

test.each([
  ['Find the square root of (-7)^2', '7'],
  ['√(-7)^2', '7'],
  ['Find the square root of (x - 2)^2', '|x − 2|'],
  ['Find the square root of (-2)(-8)', '4'],
  ['Find the square root of (-6)^2 + 8^2', '10'],
  ['Find the square root of 36, 0 and 81', '(a) 6; (b) 0; (c) 9'],
  ['Find the fifth root of -243', '−3'],
  ['Find the common logarithm of 10000', '4'],
  ['Find the natural logarithm of e^5', '5'],
  ['Find the opposite of m', '−m'],
  ['Find the mean proportional between 3 and 27', '9'],
  ['Find the geometric mean of 4 and 9', '6'],
  ['Divide 90 into parts proportional to 2, 3 and 4', '20, 30, 40'],
  ['What number times 6 equals 78?', 'n = 13'],
  ['31 + ... = 60', '□ = 29'],
  ['Convert 7 dollars to cents', '700 cents'],
  ['How many nickels are in $1.50?', '30 nickels'],
  ['8 rupees = __ paise', '800 paise'],
  ['Simplify (x + 4)^2/x', '(x + 4)²/x'],
  ['Rationalize the denominator: 1/y^(2/3)', '∛y/y'],
  ['Evaluate p sin(90°) + q cos(180°)', 'p − q'],
  ['If 3x - 1 = 8, find 2x + 5', '11'],
  ['If x + y = 9 and x - y = 5, find xy', '14'],
  ['If a + b = 7 and ab = 10, find a^2 + b^2', '29'],
  ['If a - b = 2 and ab = 15, find a^3 - b^3', '98'],
  ['If x + 1/x = 4, find x^2 + 1/x^2', '14'],
  ['y = kx + b. When x = 2, y = 1. When x = 4, y = 7. Find k and b.', 'b = −5, k = 3'],
  ['f(x) = ax + b, f(1) = 4 and f(3) = 10. Find f(6).', '19'],
  ['f(t) = 3t + m and f(2) = 5. Find m and f(4).', 'm = −1; f(4) = 11'],
  ['Identify a, b and c for f(x) = 4x^2 - x + 6', 'a = 4, b = −1, c = 6'],
  [
    'Write y = 3(x - 1)^2 + 2 in standard form and identify a, b, and c',
    'y = 3x² − 6x + 5; a = 3, b = −6, c = 5',
  ],
  ['Find the cofactor matrix of [[2, 7], [1, 4]]', '[[4, −1], [−7, 2]]'],
  ['Evaluate ∫ from 0 to 2 of (6x + 1) dx', '14'],
])('answers %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each([
  'Convert 4 dollars to euros',
  'Convert 4 rupees to cents',
  'If x^2 = 9, find x + 2',
  'If x + y = 6, find x - y',
  'If a + b = 7 and ab = 10, find a - b',
  'Find the geometric mean of 2, 4 and 8',
  'Find the logarithm of x + 1',
])('refuses %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});
