import { MATRIX_PROMPTS } from '../../locales/matrices/prompts';
import { fillPlaceholders } from '../../locales/rule-text';
import type { Area, Generator } from '../core/method';
import type { Random } from '../core/random';
import { findMinorOrCofactor } from './minors';
import { applyNamedRowOperations } from './named-row-operations';
import { solveMatrixProblem } from './solve-matrices';
import { findUnknownEntries } from './unknown-entries';
import { findVectorFromPoints, resolveVector } from './vector-components';

function formatRows(rows: number[][]): string {
  return JSON.stringify(rows).replaceAll(',', ', ');
}

function pickRows(random: Random, rowCount: number, columnCount: number): number[][] {
  return Array.from({ length: rowCount }, () =>
    Array.from({ length: columnCount }, () => random.pickNonZero(5)),
  );
}

/** Returns the two rows of a matrix with the determinant 1, so that row operations stay whole. */
function pickUnimodularRows(random: Random): number[][] {
  const [upper, lower] = [random.pickNonZero(4), random.pickNonZero(3)];
  return [
    [1, upper],
    [lower, upper * lower + 1],
  ];
}

function createGenerator(
  prompt: keyof typeof MATRIX_PROMPTS,
  pickMatrix: (random: Random) => number[][],
): Generator {
  return (random, { language }) =>
    fillPlaceholders(
      MATRIX_PROMPTS[prompt][language],
      { matrix: formatRows(pickMatrix(random)) },
      language,
    );
}

export const MATRIX_AREA: Area = {
  lineMethods: [],
  textMethods: [
    applyNamedRowOperations,
    findMinorOrCofactor,
    findVectorFromPoints,
    resolveVector,
    findUnknownEntries,
    solveMatrixProblem,
  ],
  generators: {
    vectors: (random) =>
      pickRows(random, 2, 3)
        .map((row) => `⟨${row.join(', ')}⟩`)
        .join(random.pickItem([' + ', ' · ', ' × '])),
    matrices: (random) =>
      [pickRows(random, 2, 2), pickRows(random, 2, 2)]
        .map(formatRows)
        .join(random.pickItem([' + ', ' - ', ' × '])),
    determinants: createGenerator('determinant', (random) => {
      const size = random.pickInteger(2, 3);
      return pickRows(random, size, size);
    }),
    'inverse-matrices': createGenerator('inverse', pickUnimodularRows),
    'row-reduction': createGenerator('reducedForm', (random) =>
      pickUnimodularRows(random).map((row) => [...row, random.pickNonZero(6)]),
    ),
    eigenvalues: createGenerator('eigenvalues', (random) => {
      // Rows with equal sums give whole eigenvalues.
      const [rowSum, upper, lower] = [
        random.pickInteger(3, 8),
        random.pickInteger(1, 4),
        random.pickInteger(1, 4),
      ];
      return [
        [rowSum - upper, upper],
        [lower, rowSum - lower],
      ];
    }),
  },
};
