import { describe, expect, test } from 'vitest';
import { getSolution, getSolveResult } from '../solver-helpers';

describe('dependent and rectangular systems', () => {
  test.each([
    ['Solve by graphing: y = -1; y = 4', 'No solution'],
    ['Solve by substitution: y = 3; 2y = 6', 'Infinitely many solutions: y = 3'],

    [
      'Solve the system and give 2 particular solutions: x + 3y = 4; 2x + 6y = 8',
      'Infinitely many solutions: x = −3y + 4; (4, 0), (1, 1)',
    ],

    ['3x + 6y = 9; x + 2y = 3', 'Infinitely many solutions: x = −2y + 3'],
    [
      'Solve by Gaussian elimination: x + y + z = 4; x - y + 3z = 2; 2x + 4z = 6',
      'Infinitely many solutions: x = −2z + 3, y = z + 1',
    ],
    ['x + y + z = 1; x + y = 2', 'Infinitely many solutions: x = −y + 2, z = −1'],
    ['x + y = 5; x - y = 1; 2x + y = 8', 'x = 3, y = 2'],
    ['x + y = 5; x - y = 1; 2x + y = 9', 'No solution'],
    ['a + b + c + d = 10; a - b = 1; b - c = 1; c - d = 1', 'a = 4, b = 3, c = 2, d = 1'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

describe('letters as coefficients', () => {
  test.each([
    ['x + y = p; x - y = q', 'x = (p + q)/2, y = (p − q)/2'],
    ['Solve for x and y: x + ay = 2; x + by = 2', 'x = 2, y = 0'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

describe('equations that are not linear', () => {
  test.each([
    ['(x + y)/(x - y) = 3; x + 2y = 8', 'x = 4, y = 2'],
    ['x^2 + y^2 = 25; x^2 + y^2 - 2x - 2y = 11', '(x, y) = (3, 4), (4, 3)'],

    ['x^2 + y^2 = 13; xy = 6', '(x, y) = (−3, −2), (−2, −3), (2, 3), (3, 2)'],
    ['y = sqrt(x); y = x - 2', 'x = 4, y = 2'],
    ['Find the points of intersection of f(x) = x^2 and g(x) = x + 2', '(x, y) = (−1, 1), (2, 4)'],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

describe('augmented matrices', () => {
  test.each([
    ['Write the system as an augmented matrix: 2x - y = 5; 3y = x + 1', '[[2, −1, 5], [−1, 3, 1]]'],
    ['Solve the system with the augmented matrix [[1, 1, 7], [1, -1, 1]]', 'x = 4, y = 3'],
    [
      'Write the system of equations for the augmented matrix [[1, 2, 7], [0, 3, 1]]',
      'x + 2y = 7, 3y = 1',
    ],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

describe('a class and a solution', () => {
  test.each([
    [
      'Solve the system and classify it as consistent or inconsistent: x + y = 9; x - y = 1',
      'One solution: consistent and independent; x = 5, y = 4',
    ],
  ])('%s', (text, expected) => {
    expect(getSolution(text).answer.text).toBe(expected);
  });
});

test.each(['P = 2l + 2w; l = 3', "Solve by Cramer's rule: x + y + z = 1; x - y = 2"])(
  '"%s" is unsupported',
  (text) => {
    expect(getSolveResult(text).status).toBe('unsupported');
  },
);

test.each([
  ['Solve 2/x + 3/y = 2; 4/x - 9/y = -1', 'x = 2, y = 3'],
  ['Solve 2/(x + y) + 1/(x - y) = 3/2; 4/(x + y) - 1/(x - y) = 0', 'x = 5/2, y = 3/2'],
  ['Solve x + y = 2x - y = 6', 'x = 4, y = 2'],
  ['Solve the system x^2 + y^2 = 5; xy = -2', '(x, y) = (−2, 1), (−1, 2), (1, −2), (2, −1)'],
])('a system in another shape: %s', (text, expected) => {
  expect(getSolution(text, { grade: '10' }).answer.text).toBe(expected);
});

test.each([
  ['Solve the system for y: x + y = 5; x - y = 1', 'y = 2'],
  [
    'Solve the system and give the solution in vector form: x - z = 1; y + 2z = 3',
    '(x, y, z) = (1, 3, 0) + z(1, −2, 1)',
  ],
])('the answer has the requested shape: %s', (text, expected) => {
  expect(getSolution(text, { grade: '10' }).answer.text).toBe(expected);
});

test.each([
  'For which values of k does the system have 1 solution, no solution, or infinite solutions? x_1 + x_2 = 1; 2x_1 + 2x_2 = k',
])('a parameter is not an unknown: %s', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test.each([
  ['Solve x + y = 5 (1), x - y = 1 (2)', 'x = 3, y = 2'],
  ['Solve the system x + y = 5 ...(i) x - y = 1 ...(ii)', 'x = 3, y = 2'],
])('the number of an equation is not a factor: %s', (text, expected) => {
  expect(getSolution(text, { grade: '10' }).answer.text).toBe(expected);
});

test.each([
  [
    'Is the system consistent or inconsistent? If it is consistent, find all solutions. x + y = 3; x - y = 1',
    'One solution: consistent and independent; x = 2, y = 1',
  ],
])('the solution follows the class on request: %s', (text, expected) => {
  expect(getSolution(text, { grade: '10' }).answer.text).toBe(expected);
});
