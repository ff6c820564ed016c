import type Fraction from 'fraction.js';
import { MATRIX_TEXT } from '../../locales/matrices/arithmetic';
import type { RuleText, TextParameters } from '../../locales/rule-text';
import { createDifference, createEquation, createRational, createSum } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import type { Derivation } from '../core/derivation';
import { stackLines } from '../core/stack-lines';
import {
  createEntryClaim,
  formatArrayTex,
  formatMatrixTex,
  formatSize,
  getColumnCount,
  getEntry,
  getRow,
  mapEntries,
  multiplyMatrices,
  transposeMatrix,
  writeDotProduct,
  writeProduct,
  type ArrayValue,
  type Matrix,
} from './matrix';

export interface EntryCalculation {
  text: RuleText;
  parameters?: TextParameters;
  calculations: Expression[][];
  result: ArrayValue;
}

/** Shows the calculation of every entry, and then the result. */
export function addEntrySteps(
  derivation: Derivation,
  entryCalculation: EntryCalculation,
): ArrayValue {
  const { text, parameters, calculations, result } = entryCalculation;
  const cells = result.kind === 'vector' ? calculations.flat().map((cell) => [cell]) : calculations;
  derivation.addStep({ text, parameters, markup: formatMatrixTex(cells) });
  derivation.addStep({
    text: MATRIX_TEXT.calculateEntries,
    markup: `\\highlight{${formatArrayTex(result.kind, result.rows)}}`,
    claim: createEntryClaim(calculations, result.rows),
  });
  return result;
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
  const calculations = mapEntries(left.rows, (entry, row, column) => {
    const [first, second] = [
      createRational(entry),
      createRational(getEntry(right.rows, row, column)),
    ];
    if (isSubtraction) return createDifference(first, second);
    return createSum([
      first,
      second.kind === 'negation' ? { ...second, isParenthesized: true } : second,
    ]);
  });
  const rows = mapEntries(left.rows, (entry, row, column) =>
    entry.add(getEntry(right.rows, row, column).mul(isSubtraction ? -1 : 1)),
  );
  const text = isSubtraction ? MATRIX_TEXT.subtract : MATRIX_TEXT.add;
  return addEntrySteps(derivation, { text, calculations, result: { ...left, rows } });
}

export function scaleArray(
  derivation: Derivation,
  scalar: Fraction,
  array: ArrayValue,
): ArrayValue {
  return addEntrySteps(derivation, {
    text: MATRIX_TEXT.scale,
    parameters: { scalar },
    calculations: mapEntries(array.rows, (entry) => writeProduct(scalar, entry)),
    result: { ...array, rows: mapEntries(array.rows, (entry) => entry.mul(scalar)) },
  });
}

/** Returns null, after a step that says why, when the inner sizes differ. */
export function multiplyByMatrix(
  derivation: Derivation,
  left: Matrix,
  right: Matrix,
): Matrix | null {
  const parameters = { leftSize: formatSize(left), rightSize: formatSize(right) };
  const markup = `(${left.length} \\times \\highlight{${getColumnCount(left)}})(\\highlight{${right.length}} \\times ${getColumnCount(right)})`;
  if (getColumnCount(left) !== right.length) {
    derivation.addStep({ text: MATRIX_TEXT.productSizeMismatch, parameters, markup });
    return null;
  }
  const product = multiplyMatrices(left, right);
  derivation.addStep({
    text: MATRIX_TEXT.checkProductSize,
    parameters: { ...parameters, size: formatSize(product) },
    markup,
  });
  for (const [rowIndex, row] of left.entries()) {
    const calculations = transposeMatrix(right).map((column) => writeDotProduct(row, column));
    const lines = calculations.map((calculation, columnIndex) => {
      const entry = createRational(getEntry(product, rowIndex, columnIndex));
      return formatTex(createEquation(calculation, entry), [entry]);
    });
    derivation.addStep({
      text: MATRIX_TEXT.multiplyRow,
      parameters: { row: rowIndex + 1 },
      markup: stackLines(lines),
      claim: createEntryClaim([calculations], [getRow(product, rowIndex)]),
    });
  }
  derivation.addStep({ text: MATRIX_TEXT.assembleProduct, markup: formatMatrixTex(product) });
  return product;
}

export function transposeWithStep(derivation: Derivation, matrix: Matrix): Matrix {
  const result = transposeMatrix(matrix);
  derivation.addStep({
    text: MATRIX_TEXT.transpose,
    parameters: { size: formatSize(result) },
    markup: `${formatMatrixTex(matrix, { highlightedRows: [0] })}^{T} = ${formatMatrixTex(result)}`,
    claim: matrix.every((row, rowIndex) =>
      row.every((entry, columnIndex) => entry.equals(getEntry(result, columnIndex, rowIndex))),
    ),
  });
  return result;
}
