import { MATRIX_TEXT } from '../../locales/matrices/arithmetic';
import { createDifference, createEquation } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import type { Derivation, StepContent } from '../core/derivation';
import { createOperation } from '../core/facts';
import { stackLines } from '../core/stack-lines';
import {
  createEntryClaim,
  requireRationalCells,
  simplifyEntry,
  writeCells,
  writeMatrixProduct,
  writeProduct,
} from './cells';
import {
  formatArrayTex,
  formatMatrixTex,
  formatSize,
  getColumnCount,
  getEntry,
  getRow,
  mapEntries,
  transposeMatrix,
  type ArrayValue,
  type Cells,
  type Matrix,
} from './matrix';

/** Shows the calculation of every entry of `calculations`, and then the result. */
export function addEntrySteps(
  derivation: Derivation,
  calculations: ArrayValue,
  content: StepContent,
): ArrayValue {
  const { kind, rows } = calculations;
  const result = mapEntries(rows, simplifyEntry);
  derivation.addStep({
    ...content,
    markup: formatMatrixTex(kind === 'vector' ? transposeMatrix(rows) : rows),
  });
  derivation.addStep({
    text: MATRIX_TEXT.calculateEntries,
    markup: `\\highlight{${formatArrayTex(kind, result)}}`,
    claim: createEntryClaim(rows, result),
  });
  return { kind, rows: result };
}

/** Returns null, after a step that says why, when the sizes differ. */
export function addArrays(
  derivation: Derivation,
  left: ArrayValue,
  right: ArrayValue,
  isSubtraction: boolean,
): ArrayValue | null {
  const parameters = { leftSize: formatSize(left.rows), rightSize: formatSize(right.rows) };
  if (parameters.leftSize !== parameters.rightSize) {
    const markup = `${parameters.leftSize} \\ne ${parameters.rightSize}`;
    derivation.addStep({ text: MATRIX_TEXT.sumSizeMismatch, parameters, markup });
    return null;
  }
  const rows = mapEntries(left.rows, (entry, row, column) => {
    const other = getEntry(right.rows, row, column);
    return isSubtraction ? createDifference(entry, other) : createOperation('+', [entry, other]);
  });
  return addEntrySteps(
    derivation,
    { ...left, rows },
    { text: isSubtraction ? MATRIX_TEXT.subtract : MATRIX_TEXT.add },
  );
}

export function scaleArray(
  derivation: Derivation,
  scalar: Expression,
  array: ArrayValue,
): ArrayValue {
  const rows = mapEntries(array.rows, (entry) => writeProduct(scalar, entry));
  return addEntrySteps(
    derivation,
    { ...array, rows },
    { text: MATRIX_TEXT.scale, parameters: { scalar } },
  );
}

/** Returns null, after a step that says why, when the inner sizes differ. */
export function multiplyCells(derivation: Derivation, left: Cells, right: Cells): Cells | null {
  const parameters = { leftSize: formatSize(left), rightSize: formatSize(right) };
  const markup = `(${left.length} \\times \\highlight{${getColumnCount(left)}})(\\highlight{${right.length}} \\times ${getColumnCount(right)})`;
  if (getColumnCount(left) !== right.length) {
    derivation.addStep({ text: MATRIX_TEXT.productSizeMismatch, parameters, markup });
    return null;
  }
  const calculations = writeMatrixProduct(left, right);
  const product = mapEntries(calculations, simplifyEntry);
  derivation.addStep({
    text: MATRIX_TEXT.checkProductSize,
    parameters: { ...parameters, size: formatSize(product) },
    markup,
  });
  for (const [rowIndex, row] of calculations.entries()) {
    const lines = row.map((calculation, columnIndex) => {
      const entry = getEntry(product, rowIndex, columnIndex);
      return formatTex(createEquation(calculation, entry), [entry]);
    });
    derivation.addStep({
      text: MATRIX_TEXT.multiplyRow,
      parameters: { row: rowIndex + 1 },
      markup: stackLines(lines),
      claim: createEntryClaim([row], [getRow(product, rowIndex)]),
    });
  }
  derivation.addStep({ text: MATRIX_TEXT.assembleProduct, markup: formatMatrixTex(product) });
  return product;
}

/** `multiplyCells` for rational entries. */
export function multiplyByMatrix(
  derivation: Derivation,
  left: Matrix,
  right: Matrix,
): Matrix | null {
  const product = multiplyCells(derivation, writeCells(left), writeCells(right));
  return product && requireRationalCells(product);
}

export function transposeWithStep(derivation: Derivation, matrix: Cells): Cells {
  const result = transposeMatrix(matrix);
  derivation.addStep({
    text: MATRIX_TEXT.transpose,
    parameters: { size: formatSize(result) },
    markup: `${formatMatrixTex(matrix, { highlightedRows: [0] })}^{T} = ${formatMatrixTex(result)}`,
    claim: matrix.every((row, rowIndex) =>
      row.every((entry, columnIndex) => entry === getEntry(result, columnIndex, rowIndex)),
    ),
  });
  return result;
}
