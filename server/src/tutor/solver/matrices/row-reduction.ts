import Fraction from 'fraction.js';
import { ROW_TEXT } from '../../locales/matrices/row-reduction';
import type { RuleText } from '../../locales/rule-text';
import { createSum, createVariable } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { isZero } from '../../math/rational';
import { Derivation, type NoteStep } from '../core/derivation';
import { stackLines } from '../core/stack-lines';
import { createTerm } from '../core/term';
import {
  areMatricesEqual,
  createIdentity,
  formatMatrixTex,
  getColumnCount,
  getEntry,
  getRow,
  multiplyMatrices,
  type Matrix,
} from './matrix';

export type RowOperation =
  | { kind: 'swap'; target: number; source: number }
  | { kind: 'scale'; target: number; multiplier: Fraction }
  | { kind: 'add'; target: number; source: number; multiplier: Fraction };

interface ReductionOptions {
  /** Whether the entries above each pivot are cleared too. */
  isReduced: boolean;
  /** For an augmented matrix, the number of columns that may hold a pivot. */
  barIndex?: number;
}

function applyOperation(matrix: Matrix, operation: RowOperation): Matrix {
  const row = getRow(matrix, operation.target);
  if (operation.kind === 'swap') {
    return matrix
      .with(operation.target, getRow(matrix, operation.source))
      .with(operation.source, row);
  }
  const newRow = row.map((entry, column) =>
    operation.kind === 'scale'
      ? entry.mul(operation.multiplier)
      : entry.add(getEntry(matrix, operation.source, column).mul(operation.multiplier)),
  );
  return matrix.with(operation.target, newRow);
}

/** Lists the operations of Gauss-Jordan elimination. A pivot of 1 is preferred to avoid fractions. */
function listOperations(start: Matrix, { isReduced, barIndex }: ReductionOptions): RowOperation[] {
  const operations: RowOperation[] = [];
  let matrix = start;
  function addOperation(operation: RowOperation): void {
    operations.push(operation);
    matrix = applyOperation(matrix, operation);
  }
  let pivotRow = 0;
  for (let column = 0; column < (barIndex ?? getColumnCount(start)); column++) {
    const rows = [...start.keys()].filter((row) => !isZero(getEntry(matrix, row, column)));
    const candidates = rows.filter((row) => row >= pivotRow);
    const source =
      candidates.find((row) => getEntry(matrix, row, column).equals(1)) ?? candidates[0];
    if (source === undefined) continue;
    if (source !== pivotRow) addOperation({ kind: 'swap', target: pivotRow, source });
    const pivot = getEntry(matrix, pivotRow, column);
    if (!pivot.equals(1))
      addOperation({ kind: 'scale', target: pivotRow, multiplier: pivot.inverse() });
    for (let target = isReduced ? 0 : pivotRow; target < start.length; target++) {
      const multiplier = getEntry(matrix, target, column).neg();
      if (target === pivotRow || isZero(multiplier)) continue;
      addOperation({ kind: 'add', target, source: pivotRow, multiplier });
    }
    pivotRow += 1;
  }
  return operations;
}

export function computeReducedForm(matrix: Matrix): Matrix {
  return listOperations(matrix, { isReduced: true }).reduce(applyOperation, matrix);
}

/** Lists the determinant of the echelon form, then -1 for each swap and each divisor of a row. */
export function listDeterminantFactors(matrix: Matrix): Fraction[] {
  const operations = listOperations(matrix, { isReduced: false });
  const lastIndex = matrix.length - 1;
  return [
    getEntry(operations.reduce(applyOperation, matrix), lastIndex, lastIndex),
    ...operations.flatMap((operation) => {
      if (operation.kind === 'swap') return [new Fraction(-1)];
      return operation.kind === 'scale' ? [operation.multiplier.inverse()] : [];
    }),
  ];
}

/** Computes a determinant without cofactors, as a check of the expansion. */
export function computeDeterminantByElimination(matrix: Matrix): Fraction {
  return listDeterminantFactors(matrix).reduce((product, factor) => product.mul(factor));
}

type OperationTexts = Record<RowOperation['kind'], RuleText>;

const ELIMINATION_TEXTS: OperationTexts = {
  swap: ROW_TEXT.swapRows,
  scale: ROW_TEXT.scaleRow,
  add: ROW_TEXT.addRowMultiple,
};

function describeOperation(
  operation: RowOperation,
  texts: OperationTexts,
): NoteStep & { markup: string } {
  const createRowName = (index: number): Expression => createVariable(`R_${index + 1}`);
  const target = formatTex(createRowName(operation.target));
  const rowNumbers = {
    target: operation.target + 1,
    source: ('source' in operation ? operation.source : operation.target) + 1,
  };
  const source = createRowName(rowNumbers.source - 1);
  if (operation.kind === 'swap') {
    return {
      text: texts.swap,
      parameters: rowNumbers,
      markup: `${target} \\leftrightarrow ${formatTex(source)}`,
    };
  }
  const multiple = createTerm({ coefficient: operation.multiplier, factors: [source] });
  const newRow =
    operation.kind === 'scale' ? multiple : createSum([createRowName(operation.target), multiple]);
  return {
    text: texts[operation.kind],
    parameters: { ...rowNumbers, multiplier: operation.multiplier },
    markup: `${formatTex(newRow)} \\to ${target}`,
  };
}

/** Adds one step per row operation. Each is checked as a product with its elementary matrix. */
export function addOperationSteps(
  derivation: Derivation,
  start: Matrix,
  operations: RowOperation[],
  { barIndex, texts = ELIMINATION_TEXTS }: { barIndex?: number; texts?: OperationTexts },
): Matrix {
  return operations.reduce((matrix, operation) => {
    const result = applyOperation(matrix, operation);
    const elementaryMatrix = applyOperation(createIdentity(matrix.length), operation);
    const highlightedRows =
      operation.kind === 'swap' ? [operation.target, operation.source] : [operation.target];
    const step = describeOperation(operation, texts);
    derivation.addStep({
      ...step,
      markup: stackLines([step.markup, formatMatrixTex(result, { barIndex, highlightedRows })]),
      claim: areMatricesEqual(multiplyMatrices(elementaryMatrix, matrix), result),
      topicId: 'row-reduction',
    });
    return result;
  }, start);
}

export function reduceRows(
  derivation: Derivation,
  start: Matrix,
  options: ReductionOptions,
): Matrix {
  const operations = listOperations(start, options);
  if (operations.length === 0) {
    derivation.addStep({ text: ROW_TEXT.alreadyReduced, markup: formatMatrixTex(start, options) });
  }
  return addOperationSteps(derivation, start, operations, options);
}
