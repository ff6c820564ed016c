import { MATRIX_INVERSE_TEXT } from '../../locales/matrices/inverses';
import { ROW_TEXT } from '../../locales/matrices/row-reduction';
import { createQuotient, createRational, createRelation } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import { formatTex } from '../../math/format-tex';
import { containsVariable, isNumber } from '../../math/tree';
import { Derivation } from '../core/derivation';
import { scaleArray, transposeWithStep } from './arithmetic';
import {
  createEntryClaim,
  requireRationalCells,
  simplifyEntry,
  writeCells,
  writeMatrixProduct,
} from './cells';
import {
  applyCofactorSign,
  checkByElimination,
  expandDeterminant,
  findMinor,
  getMinor,
} from './determinant';
import {
  areMatricesEqual,
  createIdentity,
  formatMatrixTex,
  getEntry,
  getRow,
  mapEntries,
  type Cells,
  type Matrix,
} from './matrix';
import { reduceRows } from './row-reduction';

export function findCofactors(derivation: Derivation, matrix: Cells): Cells {
  const cofactors = mapEntries(matrix, (_entry, row, column) => {
    const minor = getMinor(matrix, row, column);
    const value = minor.length === 1 ? getEntry(minor, 0, 0) : findMinor(derivation, minor);
    return simplifyEntry(applyCofactorSign(value, row, column));
  });
  derivation.addStep({
    text: MATRIX_INVERSE_TEXT.listCofactors,
    markup: formatMatrixTex(cofactors),
  });
  return cofactors;
}

export function findAdjugate(derivation: Derivation, matrix: Cells): Cells {
  return transposeWithStep(derivation, findCofactors(derivation, matrix));
}

function invertByAdjugate(derivation: Derivation, matrix: Cells): Cells | null {
  const determinant = expandDeterminant(derivation, matrix);
  if (isNumber(determinant, 0)) return null;
  if (containsVariable(determinant)) {
    derivation.addStep({
      markup: formatTex(createRelation(determinant, '≠', createRational(0))),
      text: MATRIX_INVERSE_TEXT.requireNonZero,
      parameters: { determinant },
    });
  }
  // The formula for a 2×2 matrix gives the adjugate without steps of its own.
  const hasFormula = matrix.length === 2;
  const adjugate = findAdjugate(
    hasFormula ? new Derivation(derivation.learner) : derivation,
    matrix,
  );
  derivation.addStep({
    text: hasFormula ? MATRIX_INVERSE_TEXT.useInverseFormula : MATRIX_INVERSE_TEXT.divideAdjugate,
    parameters: { determinant },
    markup: `\\frac{1}{${formatTex(determinant)}}${formatMatrixTex(adjugate, { highlightedRows: [...adjugate.keys()] })}`,
  });
  if (isNumber(determinant, 1)) return adjugate;
  const reciprocal = simplifyEntry(createQuotient(createRational(1), determinant));
  return scaleArray(derivation, reciprocal, { kind: 'matrix', rows: adjugate }).rows;
}

function invertByRowReduction(derivation: Derivation, cells: Cells): Cells | null {
  const matrix = requireRationalCells(cells);
  const size = matrix.length;
  const identity = createIdentity(size);
  const augmented = matrix.map((row, index) => [...row, ...getRow(identity, index)]);
  derivation.addStep({
    text: ROW_TEXT.augment,
    markup: formatMatrixTex(augmented, { barIndex: size }),
  });
  const reduced = reduceRows(derivation, augmented, { isReduced: true, barIndex: size });
  return areMatricesEqual(identity, reduced)
    ? writeCells(reduced.map((row) => row.slice(size)))
    : null;
}

export type InversionMethod = 'adjugate' | 'rowReduction';

function chooseMethod(matrix: Cells): InversionMethod {
  const isRational = matrix.flat().every((entry) => getExactValue(entry) !== null);
  return matrix.length > 2 && isRational ? 'rowReduction' : 'adjugate';
}

/** Returns null, after a step that says why, when the square `matrix` is singular. */
export function invertCells(
  derivation: Derivation,
  matrix: Cells,
  method: InversionMethod = chooseMethod(matrix),
): Cells | null {
  const inverse = (method === 'adjugate' ? invertByAdjugate : invertByRowReduction)(
    derivation,
    matrix,
  );
  if (!inverse) {
    derivation.addStep({
      text: method === 'adjugate' ? MATRIX_INVERSE_TEXT.zeroDeterminant : ROW_TEXT.zeroRow,
      markup: `${formatMatrixTex(matrix, { environment: 'vmatrix' })} = \\highlight{0}`,
      claim: checkByElimination(matrix, createRational(0)),
    });
    return null;
  }
  derivation.addStep({
    text: MATRIX_INVERSE_TEXT.checkInverse,
    markup: `\\highlight{${formatMatrixTex(inverse)}}`,
    claim: createEntryClaim(
      writeMatrixProduct(matrix, inverse),
      writeCells(createIdentity(matrix.length)),
    ),
  });
  return inverse;
}

/** `invertCells` for rational entries. */
export function findInverse(
  derivation: Derivation,
  matrix: Matrix,
  usesRowReduction: boolean,
): Matrix | null {
  const inverse = invertCells(
    derivation,
    writeCells(matrix),
    usesRowReduction ? 'rowReduction' : undefined,
  );
  return inverse && requireRationalCells(inverse);
}
