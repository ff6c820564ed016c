import { describe, expect, test } from 'vitest';
import { getAnswerValues, getSolution, getSolveResult } from '../solver-helpers';

describe('lines', () => {
  test.each([
    ['Find the equation of the line with slope 1.5 through (3, 2)', 'y = 1.5x − 2.5'],

    ['Write the line with slope 2 through (-1, -5) in point-slope form', 'y + 5 = 2(x + 1)'],

    [
      'Find the equation of the line through (0, 5) parallel to the line through (1, 1) and (2, 4)',
      'y = 3x + 5',
    ],

    ['Find an equation of the line parallel to the line 2x - y = 5 through (1, 4)', 'y = 2x + 2'],
    [
      'Find the point-slope form and the slope-intercept form of the line with m = 2 through P(3, 1)',
      'Point-slope form: y − 1 = 2(x − 3); Slope-intercept form: y = 2x − 5',
    ],
    ['Write the equation of the line with undefined slope through (6, 2)', 'x = 6'],
    ['Find the equation of the perpendicular bisector of (1, 2) and (3, 4)', 'y = −x + 5'],
    ['Find the equation of the line through (p, 0) and (0, q)', 'y = −(q/p)x + q'],
    [
      'Line 1 passes through (0, 1) and (2, 5). Line 2 passes through (0, 3) and (2, 2). Are the lines parallel, perpendicular or neither?',
      'Perpendicular',
    ],
    ['Find three solutions of x + y = 4', '(−1, 5), (0, 4), (1, 3)'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

describe('slopes', () => {
  test.each([
    ['Find the slope of a line with a rise of 6 and a run of 8', 'm = 3/4'],
    ['Find the slope of the line through (c, d) and (c + 2, 5d)', 'm = 2d'],
    ['Find the slope through (1, 1) and (4, 3). Round to two decimal places.', 'm ≈ 0.67'],
    [
      'Find the slope through (1, 5) and (3, 1), and state whether the line is increasing or decreasing',
      'Slope: m = −2; Direction: Decreasing',
    ],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

describe('points', () => {
  test.each([
    ['Find the midpoint of AB if A is (2, 3) and B is (6, 1).', '(4, 2)'],

    [
      'Find the distance and the midpoint between (1, 1) and (7, 9)',
      'Distance: d = 10; Midpoint: (4, 5)',
    ],
    ['Find the distance between (√2, 0) and (0, √7)', 'd = 3'],
    ['In which quadrant is (4, -1)?', 'Quadrant IV'],
    ['In which quadrant is (0, -1)?', 'On the y-axis'],
    ['Are the points (0, 1), (1, 3) and (3, 7) collinear?', 'Yes'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

describe('missing coordinates', () => {
  test.each([
    [
      'Find the ordered pair solutions given the set of x-values. y = 3x - 1; {0, 2}',
      '(0, −1), (2, 5)',
    ],

    ['The midpoint M of AB is (2, 3). Find A if B is (5, 1).', '(−1, 5)'],

    ['Find y so that the line through (1, y) and (5, 9) has slope 2', 'y = 1'],
    ['Find x if the distance between (x, 0) and (1, 4) is 5', 'x = −2 or x = 4'],
    ['Complete the ordered pairs for 2x + 3y = 12: (3, ?), (?, 0)', '(3, 2), (6, 0)'],
    ['Find the other endpoint if the midpoint is (2, 3) and one endpoint is (5, 1)', '(−1, 5)'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

describe('intercepts of other curves', () => {
  test.each([
    ['Find the intercepts of f(x) = (x^2 - 4)/(x^2 - 2x)', '(−2, 0)'],
    ['Find the x-intercept of y = ln(x - 1)', '(2, 0)'],
    ['Find the intercepts of y = 3', '(0, 3)'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

describe('quadratic functions', () => {
  test.each([
    ['Does the parabola y = 5 - 2x^2 open up or down?', 'Opens down'],
    [
      'Find the vertex, the axis of symmetry and the range of f(x) = x^2 - 6x + 4',
      'Vertex: (3, −5); Axis of symmetry: x = 3; Range: [−5, ∞)',
    ],
    ['Find the maximum or minimum value of y = -x^2 + 2x', 'Maximum: 1 (x = 1)'],
    [
      'Find the equation of the parabola with vertex (2, 1) that passes through (4, 13)',
      'y = 3(x − 2)² + 1',
    ],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

describe('conics', () => {
  test.each([
    [
      'Write x = y^2 - 4y + 3 in standard form, and find the vertex and all intercepts',
      'Standard form: x = (y − 2)² − 1; Vertex: (−1, 2); Intercepts: (3, 0), (0, 1), (0, 3)',
    ],

    [
      'Find the equation of the ellipse with foci (2, 1 ± 4) and major axis of length 10',
      '(x − 2)²/9 + (y − 1)²/25 = 1',
    ],

    [
      'Find the center, vertices and foci of 9x^2 + 25y^2 - 18x = 216',
      'Center: (1, 0); Vertices: (−4, 0), (6, 0); Foci: (−3, 0), (5, 0)',
    ],
    ['Find the asymptotes of the hyperbola y^2/4 - x^2/9 = 1', 'y = −(2/3)x or y = (2/3)x'],
    [
      'Find the vertex, focus and directrix of y^2 - 2y - 8x + 17 = 0',
      'Vertex: (2, 1); Focus: (4, 1); Directrix: x = 0',
    ],
    ['Identify the conic: x^2 - 3y^2 + 2x = 5', 'Hyperbola'],
    [
      'Find the equation of the circle with a diameter with endpoints (0, 1) and (6, 9)',
      '(x − 3)² + (y − 5)² = 25',
    ],
    [
      'Find the equation of the ellipse with vertices (±6, 0) and foci (±2, 0)',
      'x²/36 + y²/32 = 1',
    ],
    [
      'Find the equation of the hyperbola with vertices (0, ±3) and foci (0, ±5)',
      'y²/9 − x²/16 = 1',
    ],
    ['Find the equation of the parabola with focus (3, 0) and directrix x = -3', 'y² = 12x'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

test.each([
  ['es', '¿En qué cuadrante está (-2, -5)?', ['"thirdQuadrant"']],
  ['zh', '点 (-2, -5) 在第几象限？', ['"thirdQuadrant"']],
  ['hi', 'बिंदु (-2, -5) किस चतुर्थांश में है?', ['"thirdQuadrant"']],
  ['es', 'Halla los focos de la elipse x^2/25 + y^2/16 = 1', ['-3', '0', '3', '0']],
  ['zh', '求椭圆 x^2/25 + y^2/16 = 1 的焦点坐标', ['-3', '0', '3', '0']],
  ['hi', 'दीर्घवृत्त x^2/25 + y^2/16 = 1 की नाभियाँ ज्ञात कीजिए', ['-3', '0', '3', '0']],
  ['es', 'Halla el centro y el radio de la circunferencia (x - 1)^2 + y^2 = 4', ['1', '0', '2']],
  ['zh', '求圆 (x - 1)^2 + y^2 = 4 的圆心坐标和半径', ['1', '0', '2']],
  ['hi', 'वृत्त (x - 1)^2 + y^2 = 4 का केंद्र और त्रिज्या ज्ञात कीजिए', ['1', '0', '2']],
])('in %s: %s', (language, text, expected) => {
  expect(getAnswerValues(text, { language })).toEqual(expected);
});

test.each([
  'Find the equation of the exponential function through (0, 2) and (2, 50)',
  'Find the foci of the hyperbola x^2/25 + y^2/16 = 1',
  'Find the equation of the ellipse with vertices (±2, 0) and foci (±6, 0)',
  'Find the maximum value of y = x^2',
])('"%s" is unsupported', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test('two points on a vertical line get no equation for a slope', () => {
  const text = 'Find y so that the line through (1, y) and (1, 9) has slope 2';
  expect(getSolveResult(text).status).toBe('unsupported');
});

test.each([
  [
    'Find the x-value for which y = x^2 - 6x has a minimum',
    'Axis of symmetry: x = 3; Minimum: −9 (x = 3)',
  ],
  ['Find the equation of the line through (1, 2) with slope 3 in general form', '3x − y − 1 = 0'],
  [
    'Find the slopes of y = 2x + 1 and y = 2x - 4. Are the lines parallel?',
    'Parallel (m₁: 2; m₂: 2)',
  ],
])('the answer has every part and the form that is asked for: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test('a choice of graphing method is not answered with the graph', () => {
  expect(
    getSolveResult('Determine the most convenient method to graph the line: x - y = 3').status,
  ).toBe('unsupported');
});

test.each([
  ['Find the distance from (1, 2) to the line 3x + 4y = 1', 'd = 2'],
  ['Find the distance between the parallel lines 3x + 4y = 1 and 6x + 8y = 32', 'd = 3'],
  ['Find the x-intercept of the line through (1, 2) and (3, 8)', 'x-intercept: (1/3, 0)'],
  ['Where does y = 2x - 6 cross the x-axis?', '(3, 0)'],
])('a line is measured: %s', (text, expected) => {
  expect(getSolution(text, { grade: '10' }).answer.text).toBe(expected);
});

test.each([
  'Find the point on y = 2x + 1 with the shortest distance to (3, 3)',
  'Given A(1, 2) and B(4, 6), find AC',
])('another measure is not answered with a distance: %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test.each(['Determine whether AC and BD are parallel: A(3, -4), B(5, 2), C(-1, -1), D(7, 23)'])(
  'segments that pair the points in another order: %s',
  (text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  },
);

test.each([
  [
    'Find the equation of a line, given the slope and a point on the line. m = 2; (1, 5)',
    'y = 2x + 3',
  ],
])('a given slope and point are not a question: %s', (text, expected) => {
  expect(getSolution(text, { grade: '10' }).answer.text).toBe(expected);
});

test.each([
  ['Find the distance between (1, 2, 3) and (4, 6, 15)', 'd = 13'],
  ['Find the distance between P(0, -1, 2) and Q(2, 1, 0)', 'd = 2√3'],
])('the distance between points in space is found: %s', (text, expected) => {
  expect(getSolution(text).answer.text).toBe(expected);
});

test.each([
  'Is y = (x - 1)^2 + 2 in vertex form?',
  'Determine whether y = 2x + 1 is in slope-intercept form',
  'Determine if 3x(x - 5) is a quadratic in standard form.',
])('a question about a form is not a request to write it: %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});
