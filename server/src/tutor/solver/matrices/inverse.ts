import { ROW_TEXT } from '../../locales/matrices/row-reduction';
import { DETERMINANT_TEXT } from '../../locales/matrices/determinants';
import { createRational } from '../../math/builders';
import { formatTex } from '../../math/format-tex';
import { isZero } from '../../math/rational';
import type { Derivation } from '../core/derivation';
import { scaleArray } from './arithmetic';
import { findDeterminant } from './determinant';
import {
  areMatricesEqual,
  createIdentity,
  formatMatrixTex,
  getEntry,
  getRow,
  multiplyMatrices,
  type Matrix,
} from './matrix';
import { computeDeterminantByElimination, reduceRows } from './row-reduction';

function invertByFormula(derivation: Derivation, matrix: Matrix): Matrix | null {
  const determinant = findDeterminant(derivation, matrix);
  if (isZero(determinant)) return null;
  const adjugate = [
    [getEntry(matrix, 1, 1), getEntry(matrix, 0, 1).neg()],
    [getEntry(matrix, 1, 0).neg(), getEntry(matrix, 0, 0)],
  ];
  derivation.addStep({
    text: DETERMINANT_TEXT.useInverseFormula,
    parameters: { determinant },
    markup: `\\frac{1}{${formatTex(createRational(determinant))}}${formatMatrixTex(adjugate, { highlightedRows: [0, 1] })}`,
  });
  if (determinant.equals(1)) return adjugate;
  return scaleArray(derivation, determinant.inverse(), { kind: 'matrix', rows: adjugate }).rows;
}

function invertByRowReduction(derivation: Derivation, matrix: Matrix): Matrix | null {
  const size = matrix.length;
  const identity = createIdentity(size);
  const augmented = matrix.map((row, index) => [...row, ...getRow(identity, index)]);
  derivation.addStep({
    text: ROW_TEXT.augment,
    markup: formatMatrixTex(augmented, { barIndex: size }),
  });
  const reduced = reduceRows(derivation, augmented, { isReduced: true, barIndex: size });
  return areMatricesEqual(identity, reduced) ? reduced.map((row) => row.slice(size)) : null;
}

/** Returns null, after a step that says why, when the square `matrix` is singular. */
export function findInverse(
  derivation: Derivation,
  matrix: Matrix,
  usesRowReduction: boolean,
): Matrix | null {
  const invert = matrix.length === 2 && !usesRowReduction ? invertByFormula : invertByRowReduction;
  const inverse = invert(derivation, matrix);
  derivation.addStep(
    inverse
      ? {
          text: DETERMINANT_TEXT.checkInverse,
          markup: `\\highlight{${formatMatrixTex(inverse)}}`,
          claim: areMatricesEqual(createIdentity(matrix.length), multiplyMatrices(matrix, inverse)),
        }
      : {
          text: invert === invertByFormula ? DETERMINANT_TEXT.zeroDeterminant : ROW_TEXT.zeroRow,
          markup: `${formatMatrixTex(matrix, { environment: 'vmatrix' })} = \\highlight{0}`,
          claim: isZero(computeDeterminantByElimination(matrix)),
        },
  );
  return inverse;
}
