import { describe, expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

function getAnswerText(text: string): string {
  return getSolution(text, { grade: '10' }).answer.text;
}

describe('restrictions', () => {
  test.each([
    ['State restrictions and solve: 3/(x-1) = 2/x', 'x = −2; Restrictions: x ≠ 1, x ≠ 0'],
    ['Solve sqrt(x - 1) = 3 and state the restrictions', 'x = 10; Restrictions: x − 1 ≥ 0'],
    ['Solve 1/(x - 1) > 2 and state the restrictions', '1 < x < 3/2; Restrictions: x ≠ 1'],
    [
      'Solve 1/x + 1/y = 1, x + y = 4 and state the restrictions',
      'x = 2, y = 2; Restrictions: x ≠ 0, y ≠ 0',
    ],
    ['Solve ax + b = c for x. State any restrictions.', 'x = (c − b)/a; Restrictions: a ≠ 0'],
    [
      'Solve 1/(x - 1) = 3/7. State the restrictions. Round to the nearest tenth.',
      'x ≈ 3.3; Restrictions: x ≠ 1',
    ],
  ])('follow the solutions: %s', (text, expected) => {
    expect(getAnswerText(text)).toBe(expected);
  });

  test('are not among the values of the answer', () => {
    expect(getAnswerValues('State restrictions and solve: 3/(x-1) = 2/x')).toEqual(['-2']);
  });
});

test.each([
  ['Solve sqrt(x + 2) = x. State any extraneous solutions.', 'x = 2; Extraneous: x = −1'],
  [
    'Solve for y and find the slope: 2x + 3y = 6',
    'Slope-intercept form: y = −(2/3)x + 2; Slope: m = −2/3',
  ],
  ['Solve d = rt for t. Then find t when d = 100 and r = 20.', 't = d/r; t = 5'],
  [
    'y varies directly as x and y = 6 when x = 2. Write the equation and find y when x = 5.',
    'y = 15; y = 3x',
  ],
  ['Solve 3x < 10 in both set-builder and interval notation', '{x | x < 10/3}; (−∞, 10/3)'],
])('both parts are answered: %s', (text, expected) => {
  expect(getAnswerText(text)).toBe(expected);
});

test.each([
  'Solve 2x + 3y = 6 for x and find the y-intercept',
  'Solve x^2 + y = 4 for y and find the vertex',
  'Find the slope of y = 2x + 1 and its angle of inclination',
])('a request with an unsupported part is refused: %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test.each([
  'Verify that x = 1 is a root of x^3 - 7x + 6 = 0 and find all the roots.',
  'Which equation has the solution x = 3: 2x = 6, x + 1 = 5',
])('a request that only mentions a solution gets no yes or no: %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});
