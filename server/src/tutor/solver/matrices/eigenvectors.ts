import Fraction from 'fraction.js';
import { EIGENVECTOR_TEXT } from '../../locales/matrices/eigenvectors';
import { createRational } from '../../math/builders';
import { formatTex } from '../../math/format-tex';
import { getLcm, isZero } from '../../math/rational';
import { Derivation } from '../core/derivation';
import { multiplyByMatrix } from './arithmetic';
import {
  computeDotProduct,
  formatMatrixTex,
  getEntry,
  getRow,
  mapEntries,
  transposeMatrix,
  type Matrix,
  type Row,
} from './matrix';
import { reduceRows } from './row-reduction';

/** Returns one vector with coprime integer entries for each free column of `reduced`. */
function getNullSpaceBasis(reduced: Matrix): Row[] {
  const pivotColumns = reduced.map((row) => row.findIndex((entry) => !isZero(entry)));
  const columns = [...getRow(reduced, 0).keys()];
  return columns
    .filter((column) => !pivotColumns.includes(column))
    .map((freeColumn) => {
      const vector = columns.map((column) =>
        pivotColumns.includes(column)
          ? getEntry(reduced, pivotColumns.indexOf(column), freeColumn).neg()
          : new Fraction(Number(column === freeColumn)),
      );
      const multiplier = vector.map(({ d }) => d).reduce(getLcm);
      return vector.map((entry) => entry.mul(multiplier));
    });
}

function isEigenpair(matrix: Matrix, eigenvalue: Fraction, vector: Row): boolean {
  return matrix.every((row, index) =>
    computeDotProduct(row, vector).equals(getEntry([vector], 0, index).mul(eigenvalue)),
  );
}

/** Adds the steps for a basis of the eigenspace, which is empty when `eigenvalue` is not one. */
export function findEigenvectors(
  derivation: Derivation,
  matrix: Matrix,
  eigenvalue: Fraction,
): Row[] {
  const shifted = mapEntries(matrix, (entry, row, column) =>
    row === column ? entry.sub(eigenvalue) : entry,
  );
  derivation.addStep({
    markup: formatMatrixTex(shifted),
    text: EIGENVECTOR_TEXT.subtractEigenvalue,
    parameters: { eigenvalue },
  });
  const basis = getNullSpaceBasis(reduceRows(derivation, shifted, { isReduced: true }));
  for (const vector of basis) {
    derivation.addStep({
      markup: `\\highlight{${formatMatrixTex(transposeMatrix([vector]))}}`,
      claim: isEigenpair(matrix, eigenvalue, vector),
      text: EIGENVECTOR_TEXT.readEigenvector,
    });
  }
  return basis;
}

/** Returns the eigenvalue that belongs to `vector`, or null when that is no eigenvector. */
export function findEigenvalueOfVector(
  derivation: Derivation,
  matrix: Matrix,
  vector: Row,
): Fraction | null {
  const column = transposeMatrix([vector]);
  const index = vector.findIndex((entry) => !isZero(entry));
  const product = index < 0 ? null : multiplyByMatrix(derivation, matrix, column);
  const eigenvalue = product && getEntry(product, index, 0).div(getEntry(column, index, 0));
  if (!product || !eigenvalue || !isEigenpair(matrix, eigenvalue, vector)) return null;
  derivation.addStep({
    markup: `${formatMatrixTex(product)} = \\highlight{${formatTex(createRational(eigenvalue))}}${formatMatrixTex(column)}`,
    text: EIGENVECTOR_TEXT.compareWithVector,
    parameters: { eigenvalue },
  });
  return eigenvalue;
}
