import { expect, test } from 'vitest';
import { getAnswerValues, getSolveResult } from '../solver-helpers';

test.each([
  ['Give the slope and name a point on the line y - 4 = 3(x + 2)', ['3', '-2', '4']],
  ['Find the equations of the vertical and horizontal lines through (7, 1)', ['7', '1']],
  ['Use the slope formula with (1, 1) and (3, 9)', ['4']],
  ['Consider the line 2x + y = 1. Find the slope of the line 2x + y = 1', ['-2']],
  ['Find the distance between (0, 0, 1) and (2, 1, 3) in R^3', ['3']],
  ['Find the zeros of the quadratic polynomial x^2 - 4x + 3', ['1', '3']],
])('%s gives %j', (text, expected) => {
  expect(getAnswerValues(text)).toEqual(expected);
});

test.each(['Find the equations of the vertical and horizontal lines through (7, 1) and (2, 2)'])(
  '%s is unsupported',
  (text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  },
);
