import { expect, test } from 'vitest';
import { createRequest, Statements } from '../../../../src/tutor/solver/calculus/reader/statements';

test.each([
  ['for the given function f(x) = x^2 at x = 3', ['f(x) = x^2', 'x = 3']],
  ['y = at^2 + by at the point (1, 2)', ['y = at^2 + by', '(1, 2)']],
  ['x^2 (Hint: use x = 2.)', ['x^2']],
  ['x^2 (let u = sqrt(x))', ['x^2', 'u = sqrt(x)']],
  ['the following. Simplify your answer. x^2', ['x^2']],
  ['the following. Working with a friend can be a good idea. x^2', ['x^2']],
  ['the following. All angles here are in degrees. x^2', ['angles', 'degrees', 'x^2']],
  ['use Theorem 2.3 for x^2, where a and b are constants', ['x^2']],
  ['the largest value of x^2', ['largest', 'x^2']],
])('"%s" has the pieces %j', (text, expected) => {
  expect(new Statements(createRequest(text)).takeRest()).toEqual(expected);
});
