import fc from 'fast-check';
import { evaluate } from 'mathjs';
import { expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

test.each([
  ['Slope of the line through (1, 2) and (5, 10)', 'm = 2'],
  ['slope of x = 3', 'Undefined'],
  ['slope of a line perpendicular to y = 2x + 1', 'm = −1/2'],
  ['Find the slope and y-intercept of 3x+y=5', 'Slope: m = −3; y-intercept: (0, 5)'],
  ['Find the intercepts of 3x+2y=12', '(4, 0), (0, 6)'],
  ['Write 2x+4y=8 in slope-intercept form', 'y = −(1/2)x + 2'],
  ['Find the equation of the line with slope 3 and y-intercept -2', 'y = 3x − 2'],
  ['Find the equation of the line through (2, 3) and (2, 7)', 'x = 2'],
  ['Find the equation of the line perpendicular to 2x+3y=6 through (4, -1)', 'y = (3/2)x − 7'],
  ['Find the equation of the line parallel to x=1 through (4, -1)', 'x = 4'],
  [
    'Write the equation of the line in point-slope form with slope 2 through (1, 3)',
    'y − 3 = 2(x − 1)',
  ],
  ['Find the equation of the line in standard form through (0, 1) and (3, 0)', 'x + 3y = 3'],
  ['Are the lines y=2x+1 and 2x-y=5 parallel?', 'Parallel'],
  ['distance between (1, -4) and (5, -2)', 'd = 2√5'],
  ['midpoint of (1, 2) and (4, -6)', '(5/2, −2)'],
  ['vertex of y=2x^2-4x+1', '(1, −1)'],
  ['Write y=2x^2-4x+1 in vertex form', 'y = 2(x − 1)² − 1'],
  ['Find the center and radius of the circle x^2+y^2+6x-2y+1=0', 'Center: (−3, 1); Radius: r = 3'],
  ['Write the equation of the circle with center (2, -1) and radius 3', '(x − 2)² + (y + 1)² = 9'],
])('%s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test('a graph is drawn through the points of its table', () => {
  const { diagram } = getSolution('Graph 2x+3y=6').steps.at(-1);
  expect(diagram.markers.map(({ label }) => label)).toEqual(['(−3, 4)', '(0, 2)', '(3, 0)']);
});

test.each([
  'Find the equation of the quadratic function whose graph passes through (1, 2) and (3, 4)',
  'slope of the line through (1, 2) and (1, 2)',
  'slope of the line through (1, 2), (3, 4) and (5, 9)',
  'Find the center and radius of the circle x^2+2y^2=4',
])('"%s" is unsupported', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test('the equation of the line through any two points holds at both', () => {
  const coordinate = fc.integer({ min: -9, max: 9 });
  const point = fc.record({ x: coordinate, y: coordinate });
  fc.assert(
    fc.property(point, point, (first, second) => {
      fc.pre(first.x !== second.x);
      const [value] = getAnswerValues(
        `Equation of the line through (${first.x}, ${first.y}) and (${second.x}, ${second.y})`,
      );
      for (const { x, y } of [first, second]) expect(evaluate(value, { x })).toBeCloseTo(y, 8);
    }),
    { seed: 5, numRuns: 60 },
  );
});
