import { expect, test } from 'vitest';
import { getSolution, getSolveResult } from './solver-helpers';

test.each([
  ['Write with only positive exponents: 5^(-1)/2', '1/10'],
  ['Write with only positive exponents: 7/3^(-1)', '21'],
  ['log_(2√2)(1/64) = x', 'x = −4'],
  ['Find the distance between (1, 2) and (√2, √5)', 'd = √(12 − 2√2 − 4√5)'],
  ['Simplify (3 + √5)/2 - (3 - √5)/2', '√5'],
  ['Write as a single power: b * sqrt(1/b)', '√b'],
  ['Expresa como potencia única: a sqrt(a^3)', 'a^(5/2)'],
  ['Expresa como suma por diferencia: 4x^2 - 49', '(2x − 7)(2x + 7)'],
  ['Write as the square of a binomial: t^4 - 8t^2 + 16', '(t² − 4)²'],
  ['Simplify 2( 3n - o )', '6n − 2o'],
])('the answer to %s is simplified to %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each([
  'Simplify (4 - x^2)^(-1/2) - ((2 + x)(2 - x))^(1/2)',
  'Rationalize the denominator: (1/(5y))^(1/3)',
])('a request whose form the rules cannot reach is unsupported: %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test('a request for the root count and the roots states "No real solution" once', () => {
  const text =
    'Find the discriminant and the number of real solutions, then solve: x^2 + x + 5 = 0';
  expect(getSolution(text).answer.text.match(/No real solution/g)).toHaveLength(1);
});
