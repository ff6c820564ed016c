import { expect, test } from 'vitest';
import { getSolution, getSolveResult, getStepTitles } from '../solver-helpers';

const COLLEGE = { grade: 'college' } as const;

test.each([
  ['determinant of [[x, 2], [3, 4]]', '4x − 6'],
  ['determinant of [[x + 1, 1, 2], [x - 1, x, 0], [2, 1, -x]]', '−x³ − 3x − 2'],
  ['inverse of [[cos(t), -sin(t)], [sin(t), cos(t)]]', '[[cos(t), sin(t)], [−sin(t), cos(t)]]'],
  ['[[a, b], [c, d]]^2', '[[a² + bc, ab + bd], [ac + cd, bc + d²]]'],
  ['<a, b, 0> x <1, 2, 3>', '⟨3b, −3a, 2a − b⟩'],
  ['For what value of k is [[k, 2], [3, 6]] singular?', 'k = 1'],
  ['Find k so that <k, 2> and <4, 3> are perpendicular', 'k = −3/2'],
  ['Find x so that the determinant of [[x, 2], [3, x]] is 10', 'x = −4 or x = 4'],
  ['Find x and y if 2[[1, 3], [0, x]] + [[y, 0], [1, 2]] = [[5, 6], [1, 8]]', 'x = 3, y = 3'],
  ['Use the rule of Sarrus to find det [[1, 2, 0], [3, 4, 1], [0, 1, 1]]', '−3'],
  ['Are [[1, 2], [3, 4]] and [[2, 0], [0, 5]] row equivalent?', 'Yes'],
  ['(2 1; 0 4)(1 0; 5 2)', '[[7, 2], [20, 8]]'],
  ['Find a vector perpendicular to both <1, 0, 1> and <0, 1, 1>', '⟨−1, −1, 1⟩'],
  ['magnitude of <3t, 4t>', '5|t|'],
  ['angle between <1, sqrt(3)> and <1, 0>', 'θ = 60° = π/3 rad'],
  ['adjugate of [[1, 2], [3, 4]]', '[[4, −2], [−3, 1]]'],
  ['Find det(A)det(B) if A = [[3, 1], [0, 1]], B = [[2, 0], [1, 3]]', '18'],
  ['Is [[1, 2], [2, 4]] singular or nonsingular?', 'Singular'],
  [
    'Find the echelon form and the reduced echelon form of [[1, 2], [3, 4]]',
    'ref(A) = [[1, 2], [0, 1]]; rref(A) = [[1, 0], [0, 1]]',
  ],
])('%s gives %s', (text, expected) => {
  expect(getSolution(text, COLLEGE).answer.text).toBe(expected);
});

test.each([
  'rank of [[a, 1], [2, 3]]',
  'For which values of k is [[k, 2], [3, 6]] not singular?',
  'Find x + y if [[x, y]] = [[1, 2]]',
  'Find a column of the inverse of [[1, 2], [3, 4]]',
  'Are <k, 1> and <4, 3> perpendicular?',
  'Find the angle between <k, 1> and <4, 3>',
])('%s is unsupported', (text) => {
  expect(getSolveResult(text, COLLEGE).status).toBe('unsupported');
});

test.each([
  [
    'Use row reduction to find the determinant of [[0, 2], [3, 1]]',
    'Account for the row operations',
  ],
  [
    'Invert [[1, 0, 2], [2, 1, 3], [4, 1, 8]] using the adjoint',
    'Divide the adjugate by the determinant',
  ],
])('%s has the step "%s"', (text, expected) => {
  expect(getStepTitles(text, COLLEGE)).toContain(expected);
});
