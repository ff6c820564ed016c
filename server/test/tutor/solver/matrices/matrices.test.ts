import fc from 'fast-check';
import { det, evaluate, inv, multiply } from 'mathjs';
import { expect, test } from 'vitest';
import { getAnswerValues, getSolveResult, getStepTitles } from '../solver-helpers';

test.each([
  ['[[1, 2], [3, 4]] - [[0, -1], [1, 1]]', ['[[1, 3], [2, 3]]']],
  ['A = [[1,2],[3,4]], B = [[0,1],[1,1]], find 2A - AB', ['[[0, 1], [2, 1]]']],
  ['[1 2; 3 4] * [1; 2]', ['[[5], [11]]']],
  ['[[1,2],[3,4]]^2', ['[[7, 10], [15, 22]]']],
  ['[[1,2],[3,4]] + [[1,2,3],[4,5,6]]', []],
  ['transpose of [[1,2,3],[4,5,6]]', ['[[1, 4], [2, 5], [3, 6]]']],
  ['Determinant of [[2, 0, 1], [1, 3, 2], [1, 1, 4]]', ['18']],
  [String.raw`\begin{vmatrix} 1 & 2 \\ 3 & 4 \end{vmatrix}`, ['-2']],
  ['A = [[1,2],[3,4]], find A^-1', ['[[-2, 1], [3/2, -1/2]]']],
  ['inverse of [[1,2,3],[4,5,6],[7,8,9]]', []],
  ['rref [[1,2,3],[2,5,8]]', ['[[1, 0, -1], [0, 1, 2]]']],
  ['eigenvalues of [[2,1],[1,2]]', ['1', '3']],
  ['eigenvalues of [[3,1],[0,3]]', ['3']],
  ['eigenvalues of [[0,-1],[1,0]]', ['-i', 'i']],
  ['u = <1,2>, v = <3,4>, find 2u - 3v', ['[-7, -8]']],
  ['dot product of u = 2i + 3j and v = i - j', ['-1']],
  ['⟨1, 2, 3⟩ × ⟨4, 5, 6⟩', ['[-3, 6, -3]']],
  ['magnitude of (1, 2, 2)', ['3']],
  ['|<3,4>|', ['5']],
  ['unit vector in the direction of 3i - 4j', ['[3/5, -4/5]']],
])('%s has the values %j', (text, expected) => {
  expect(getAnswerValues(text)).toEqual(expected);
});

test('row reduction takes one row operation a step', () => {
  expect(getStepTitles('row reduce [[0, 2], [3, 6]]')).toEqual([
    'Swap two rows',
    'Make the pivot 1',
    'Make the pivot 1',
    'Make a zero in row 1',
  ]);
});

test.each([
  'eigenvalues and eigenvectors of [[1,2],[3,4]]',
  'determinant of [[1,2,3],[4,5,6]]',
  'determinant of [[1,2],[3]]',
  'product of <1, 2> and <3, 4>',
  'unit vector of <0, 0>',
  '3(2,5)',
])('%s is unsupported', (text) => {
  expect(getSolveResult(text).status).toBe('unsupported');
});

function createArbitraryMatrix(size) {
  const length = { minLength: size, maxLength: size };
  return fc.array(fc.array(fc.integer({ min: -9, max: 9 }), length), length);
}

const arbitrarySquareMatrix = fc.integer({ min: 2, max: 4 }).chain(createArbitraryMatrix);

function expectEntries(text, expectedRows) {
  const actualEntries = evaluate(getAnswerValues(text)[0]).toArray().flat();
  expect(actualEntries).toEqual(expectedRows.flat().map((entry) => expect.closeTo(entry, 8)));
}

test('determinants agree with mathjs', () => {
  const property = fc.property(arbitrarySquareMatrix, (rows) => {
    expect(Number(getAnswerValues(`determinant of ${JSON.stringify(rows)}`)[0])).toBeCloseTo(
      det(rows),
    );
  });
  fc.assert(property, { seed: 5, numRuns: 60 });
});

test('inverses agree with mathjs', () => {
  const property = fc.property(
    arbitrarySquareMatrix.filter((rows) => Math.abs(det(rows)) > 0.5),
    (rows) => expectEntries(`inverse of ${JSON.stringify(rows)}`, inv(rows)),
  );
  fc.assert(property, { seed: 5, numRuns: 60 });
});

test('products agree with mathjs', () => {
  const property = fc.property(createArbitraryMatrix(3), createArbitraryMatrix(3), (left, right) =>
    expectEntries(`${JSON.stringify(left)} × ${JSON.stringify(right)}`, multiply(left, right)),
  );
  fc.assert(property, { seed: 5, numRuns: 30 });
});
