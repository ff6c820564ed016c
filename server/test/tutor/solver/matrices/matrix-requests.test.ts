import { expect, test } from 'vitest';
import { getAnswerValues, getSolveResult } from '../solver-helpers';

const PAIR = 'A = [[1, 2], [0, 1]], B = [[3, 0], [1, 1]]';

test.each([
  [`${PAIR}. Find AB and BA`, ['[[5, 2], [1, 1]]', '[[3, 6], [1, 3]]']],
  [`Matrices A and B are given. Find A - 2I. ${PAIR}`, ['[[-1, 2], [0, -1]]']],
  ['subtract [[1,2],[3,4]] from [[5,6],[7,8]]', ['[[4, 4], [4, 4]]']],
  ['Find the trace and the determinant of [[4, 1], [2, 3]]', ['7', '10']],
  ['Find the nullity of [[1, 2, 3], [2, 4, 6]]', ['2']],
  ['Is the matrix [[2, 6], [1, 3]] invertible?', ['false']],
  [
    'Find the determinant by cofactor expansion along the second column: [[1, 2, 0], [3, 0, 1], [2, 1, 1]]',
    ['-3'],
  ],
  ['[[0.5, 1]] + [[1, 0.25]]', ['[[1.5, 1.25]]']],
  ['Find the rank of [[1, 2, 3], [2, 4, 6]]', ['1']],
  ['Find the dimensions of [[1, 2, 3], [2, 4, 6]]', ['2', '3']],
  ['State whether the matrix is in reduced row echelon form: [[1, 2], [0, 1]]', ['false']],
  ['Is the matrix symmetric, skew-symmetric or neither? [[0, 2], [-2, 0]]', ['skewSymmetric']],
  ['Show that A and B are inverses. A = [[2, 1], [1, 1]], B = [[1, -1], [-1, 2]]', ['true']],
  ['Find the minor M_12 of [[1, 2, 3], [4, 5, 6], [7, 8, 10]]', ['-2']],
  ['Find the cofactor C_12 of [[1, 2, 3], [4, 5, 6], [7, 8, 10]]', ['2']],
  [`Solve AX = B. ${PAIR}`, ['[[1, -2], [1, 1]]']],
  [`Solve A + 2X = B. ${PAIR}`, ['[[1, -1], [1/2, 0]]']],
  ['Find the scalars a and b: a[[1], [1]] + b[[1], [-1]] = [[5], [1]]', ['3', '2']],
])('%s gives %j', (text, expected) => {
  expect(getAnswerValues(text)).toEqual(expected);
});

test.each([
  ['-3R1 + R2 -> R2', '[[1, 2], [0, -2]]'],
  ['R_1 ← R_1 - R_2', '[[-2, -2], [3, 4]]'],
  ['Interchange rows 1 and 2, then multiply row 2 by 5', '[[3, 4], [5, 10]]'],
  ['Multiply row 1 by 2 and add it to row 2', '[[1, 2], [5, 8]]'],
  ['Intercambia las filas 1 y 2', '[[3, 4], [1, 2]]'],
])('the row operation "%s" gives %s', (operation, expected) => {
  expect(getAnswerValues(`[[1, 2], [3, 4]]. ${operation}`)).toEqual([expected]);
});

test.each([
  ['characteristic polynomial of [[2, 1], [1, 2]]', ['λ^2 - 4*λ + 3']],
  ['eigenvalues of [[2, 0, 0], [1, 3, 0], [4, 5, 3]]', ['2', '3']],
  ['eigenvalues of [[1, 2, 0], [2, 1, 0], [0, 1, 5]]', ['-1', '3', '5']],
  ['eigenvalues and eigenvectors of [[2, 1], [1, 2]]', ['1', '[-1, 1]', '3', '[1, 1]']],
  ['Find an eigenvector of A for the given eigenvalue. A = [[3, 2], [0, 1]], λ = 1', ['[-1, 1]']],
  [
    'Find the eigenvalue of A for the given eigenvector. A = [[2, 1], [1, 2]], x = [[1], [1]]',
    ['3'],
  ],
])('%s gives %j', (text, expected) => {
  expect(getAnswerValues(text)).toEqual(expected);
});

test.each([
  `${PAIR}. Find the sum of the determinants of A and B`,
  'Find the determinant of the inverse of [[1, 2], [3, 4]]',
  `${PAIR}. Find A + B and the determinant of A`,
  `${PAIR}. Find A + C`,
  'Find an eigenvector of A for the given eigenvalue. A = [[3, 2], [0, 1]], λ = 2',
  '[[1, 2], [3, 4]]. Interchange rows 1 and 3',
])('%s is unsupported', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

test('a column echelon form is unsupported', () => {
  expect(getSolveResult('Find the column echelon form of [[2,4],[3,4]]').status).toBe(
    'unsupported',
  );
});

test('a mixed number in a column is one entry', () => {
  expect(getAnswerValues('2 [[1], [3 1/2]]')).toEqual(getAnswerValues('2 [[1], [7/2]]'));
});
