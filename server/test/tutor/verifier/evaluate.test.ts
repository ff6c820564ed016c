import { expect, it } from 'vitest';
import { parseLine } from '../../../src/tutor/math/parse';
import { evaluateNumeric } from '../../../src/tutor/verifier/evaluate';

it.each([
  ['x^2 + 1', 5],
  ['cbrt(-4x)', -2],
  ['(-4x)^(2/3)', 4],
  ['log(50x) + ln(e)', 3],
  ['cos(60°) + 3!', 6.5],
  ['d/dx(x^3)', 12],
  ['∫_0^x 2t dt', 4],
  ['lim_(h->0) ((x + h)^2 - x^2)/h', 4],
])('evaluates %s at x = 2 to %d', (text, expected) => {
  expect(evaluateNumeric(parseLine(text), { x: 2 })).toBeCloseTo(expected, 7);
});

it.each(['sqrt(-x)', 'ln(2 - x)', '1/(x - 2)', 'tan(90°)', 'arcsin(x)', 'i', 'y', '∫ x dx'])(
  'evaluates %s at x = 2 to NaN',
  (text) => {
    expect(evaluateNumeric(parseLine(text), { x: 2 })).toBeNaN();
  },
);
