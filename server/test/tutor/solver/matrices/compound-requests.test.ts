import { expect, test } from 'vitest';
import { getAnswerValues, getSolveResult } from '../solver-helpers';

const PAIR = 'A = [[1, 2], [0, 1]], B = [[3, 0], [1, 1]]';
const SYSTEM = 'A = [[2, 1], [1, 1]], b = [[5], [3]]';

test.each([
  [`Decide whether A + B is defined; if so, compute it. ${PAIR}`, ['[[4, 2], [1, 2]]']],
  ['Determine if AB can be computed. If it can, find it. A = [[1, 2]], B = [[1, 2]]', []],
  [`Find the products 2A and 3B. ${PAIR}`, ['[[2, 4], [0, 2]]', '[[9, 0], [3, 3]]']],
  ['D = [[1, 2]], E = [[3], [4]]. Find 2D and DE', ['[[2, 4]]', '[[11]]']],
  [`Let k = 3 and ${PAIR}. Find kA`, ['[[3, 6], [0, 3]]']],
  [`Find A^9. ${PAIR}`, ['[[1, 18], [0, 1]]']],
  [`If f(x) = x^2 - 3x + 4 and ${PAIR}, find f(A)`, ['[[2, -2], [0, 2]]']],
  [`Find the (2, 1)-entry of BA. ${PAIR}`, ['1']],
  [`If ${PAIR}, find a_12`, ['2']],
  [`Find det(B^-1). ${PAIR}`, ['1/3']],
  [`Verify that (AB)^T = B^T A^T. ${PAIR}`, ['true']],
  [`Determine whether AB = BA. ${PAIR}`, ['false']],
  [`Solve XA = B. ${PAIR}`, ['[[3, -6], [1, -1]]']],
  ['Solve [[2, 1], [1, 1]] x = [[5], [3]] by using the matrix inverse', ['[[2], [1]]']],
  [`Find A^-1 and use it to solve Ax = b. ${SYSTEM}`, ['[[1, -1], [-1, 2]]', '[[2], [1]]']],
  ['Is B an inverse of A? A = [[2, 0], [0, 1]], B = (1/2)[[1, 0], [0, 2]]', ['true']],
  ['Does [[1, 2], [2, 4]] have an inverse?', ['false']],
  ['Find the inverse and check that AA^-1 = I. A = [[1, 1], [0, 1]]', ['[[1, -1], [0, 1]]']],
  ['Use Theorem 2.3 to find the determinant of [[1, 2], [3, 4]]', ['-2']],
  ['For u = <1, 2> and v = <3, 1>, find (u · v)/(u · u)', ['1']],
  ['Find the angle between <1, 2> and <3, 0> to the nearest degree', ['63']],
  ['u = <1, 2>, v = <4, -2>. Find u · v and decide whether they are orthogonal', ['0', 'true']],
  [`${PAIR}. Find AB and BA. Are they equal?`, ['[[5, 2], [1, 1]]', '[[3, 6], [1, 3]]', 'false']],
  ['Let α = (1, 2, 0) and β = (3, 1, 4). Find the dot product of α and β', ['5']],
  ['u = (√2, 1), v = (√2, 3). Find u · v', ['5']],
  ['Row reduce [[1, 3], [2, 6]] and find its rank', ['[[1, 3], [0, 0]]', '1']],
  ['Use row reduction to find the rank of [[1, 3], [2, 6]]', ['1']],
])('%s gives %j', (text, expected) => {
  expect(getAnswerValues(text)).toEqual(expected);
});

test.each([
  ['Find the inverse of [[k, 0], [0, 2]]', '[[1/k, 0], [0, 1/2]], 2k ≠ 0'],
  ['Find the characteristic equation of [[1, 2], [2, 1]]', 'λ² − 2λ − 3 = 0'],
  ['Find the eigenvalues of [[5, 1], [0, 5]] and their multiplicities', 'λ = 5 (multiplicity 2)'],
  ['Find the pivot positions of [[1, 2, 0], [2, 4, 1]]', 'Pivots (row, column): (1, 1), (2, 3)'],
])('%s is answered with "%s"', (text, expected) => {
  expect(getSolveResult(text)).toMatchObject({ solution: { answer: { text: expected } } });
});

test.each([
  `Find the product of AB and BA. ${PAIR}`,
  `Find the (3, 1)-entry of AB. ${PAIR}`,
  'Find the determinant of [[k, 1], [2, 3]] when k = 2',
  'Find the real eigenvalues of [[0, -1], [1, 0]]',
  'Find the geometric multiplicity of each eigenvalue of [[5, 1], [0, 5]]',
])('%s is unsupported', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});
