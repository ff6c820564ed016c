import type Fraction from 'fraction.js';
import { SYMBOLIC_TEXT } from '../../locales/core/symbolic';
import { DETERMINANT_TEXT } from '../../locales/matrices/determinants';
import {
  createDifference,
  createEquation,
  createNegation,
  createOpposite,
  createRational,
  createSum,
} from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { isNumber } from '../../math/tree';
import { copySign, removeSign } from '../arithmetic/signs';
import { assertSupported } from '../core/assert-supported';
import { Derivation } from '../core/derivation';
import { stackLines } from '../core/stack-lines';
import { runUnlessUnsupported } from '../core/template';
import { isWrittenAlike, simplifyLine } from '../symbolic/simplify';
import {
  requireRational,
  requireRationalCells,
  simplifyEntry,
  writeCells,
  writeProduct,
} from './cells';
import { formatMatrixTex, getEntry, type Cells, type Matrix } from './matrix';
import {
  computeDeterminantByElimination,
  listDeterminantFactors,
  reduceRows,
} from './row-reduction';

/** The row or the column along which a determinant is expanded. */
export interface ExpansionLine {
  isColumn: boolean;
  index: number;
}

function formatDeterminantTex(matrix: Cells): string {
  return formatMatrixTex(matrix, { environment: 'vmatrix' });
}

/** Writes ad − bc. */
function writeDiagonalFormula(matrix: Cells): Expression {
  return createDifference(
    writeProduct(getEntry(matrix, 0, 0), getEntry(matrix, 1, 1)),
    writeProduct(getEntry(matrix, 0, 1), getEntry(matrix, 1, 0)),
  );
}

/** Compares `line` with the determinant by elimination. Returns undefined unless the entries are rational. */
export function checkByElimination(matrix: Cells, line: Expression): boolean | undefined {
  const entries = runUnlessUnsupported(() => requireRationalCells(matrix));
  return entries
    ? getExactValue(line)?.equals(computeDeterminantByElimination(entries))
    : undefined;
}

/** Works out the current line with its brackets multiplied out. */
function finishDeterminant(derivation: Derivation): Expression {
  const line = simplifyLine(derivation);
  const result = simplifyEntry(line);
  if (!isWrittenAlike(result, line))
    derivation.addStep({ line: result, text: SYMBOLIC_TEXT.simplify, parameters: { result } });
  return result;
}

export function findMinor(derivation: Derivation, minor: Cells): Expression {
  if (minor.length > 2) return expandDeterminant(derivation, minor);
  const calculation = writeDiagonalFormula(minor);
  const result = simplifyEntry(calculation);
  const claim = createEquation(calculation, result);
  derivation.addStep({
    text: DETERMINANT_TEXT.findMinor,
    parameters: { result },
    markup: stackLines([formatDeterminantTex(minor), formatTex(claim, [result])]),
    claim,
  });
  return result;
}

/** Returns the first row with the most zeros. */
function chooseExpansionLine(matrix: Cells): ExpansionLine {
  const zeroCounts = matrix.map((row) => row.filter((entry) => isNumber(entry, 0)).length);
  return { isColumn: false, index: zeroCounts.indexOf(Math.max(...zeroCounts)) };
}

export function getMinor(matrix: Cells, rowIndex: number, columnIndex: number): Cells {
  return matrix.toSpliced(rowIndex, 1).map((row) => row.toSpliced(columnIndex, 1));
}

/** Gives `entry` the sign of the position, as in a cofactor. */
export function applyCofactorSign(
  entry: Expression,
  rowIndex: number,
  columnIndex: number,
): Expression {
  return (rowIndex + columnIndex) % 2 === 0 || isNumber(entry, 0) ? entry : createOpposite(entry);
}

function expandByCofactors(
  derivation: Derivation,
  matrix: Cells,
  { isColumn, index }: ExpansionLine,
): Expression {
  const allTerms = matrix.map((_row, position) => {
    const [rowIndex, columnIndex] = isColumn ? [position, index] : [index, position];
    return {
      multiplier: applyCofactorSign(getEntry(matrix, rowIndex, columnIndex), rowIndex, columnIndex),
      minor: getMinor(matrix, rowIndex, columnIndex),
    };
  });
  const nonZeroTerms = allTerms.filter(({ multiplier }) => !isNumber(multiplier, 0));
  const terms = nonZeroTerms.length > 0 ? nonZeroTerms : allTerms.slice(0, 1);
  const termLines = terms.map(({ multiplier, minor }) => {
    const magnitude = removeSign(multiplier);
    const factor =
      magnitude.kind === 'sum' ? `\\left(${formatTex(magnitude)}\\right)` : formatTex(magnitude);
    return `${magnitude === multiplier ? '+' : '-'}${factor}${formatDeterminantTex(minor)}`;
  });
  derivation.addStep({
    text: isColumn ? DETERMINANT_TEXT.expandAlongColumn : DETERMINANT_TEXT.expandCofactors,
    parameters: { row: index + 1, column: index + 1 },
    markup: stackLines([
      `${formatMatrixTex(matrix, { environment: 'vmatrix', highlightedRows: isColumn ? [] : [index] })} =`,
      ...termLines,
    ]),
  });
  const line = createSum(
    terms.map(({ multiplier, minor }) =>
      copySign(multiplier, writeProduct(removeSign(multiplier), findMinor(derivation, minor))),
    ),
  );
  derivation.addStep({
    line,
    relation: 'start',
    text: DETERMINANT_TEXT.combineMinors,
    claim: checkByElimination(matrix, line),
  });
  return finishDeterminant(derivation);
}

/** `matrix` is square, with at least two rows. */
export function expandDeterminant(
  derivation: Derivation,
  matrix: Cells,
  expansionLine = chooseExpansionLine(matrix),
): Expression {
  if (matrix.length > 2) return expandByCofactors(derivation, matrix, expansionLine);
  const line = writeDiagonalFormula(matrix);
  derivation.addStep({
    line,
    relation: 'start',
    text: DETERMINANT_TEXT.multiplyDiagonals,
    markup: `${formatDeterminantTex(matrix)} = ${formatTex(line, [line])}`,
    claim: checkByElimination(matrix, line),
    topicId: 'determinants',
  });
  return finishDeterminant(derivation);
}

/** `expandDeterminant` for rational entries. */
export function findDeterminant(derivation: Derivation, matrix: Matrix): Fraction {
  return requireRational(expandDeterminant(derivation, writeCells(matrix)));
}

/** Row reduces `matrix` to a triangular one, and undoes the effect of the operations on its determinant. */
export function findDeterminantByReduction(derivation: Derivation, matrix: Matrix): void {
  reduceRows(derivation, matrix, { isReduced: false });
  const line = writeProduct(
    ...listDeterminantFactors(matrix).map((factor) => createRational(factor)),
  );
  const expanded = findDeterminant(new Derivation(derivation.learner), matrix);
  derivation.addStep({
    line,
    relation: 'start',
    text: DETERMINANT_TEXT.undoRowOperations,
    claim: requireRational(line).equals(expanded),
  });
  simplifyLine(derivation);
}

/** Applies the rule of Sarrus, which lists the six terms of the permutation expansion. */
export function findDeterminantByDiagonals(derivation: Derivation, matrix: Cells): void {
  assertSupported(matrix.length === 3, 'a 3×3 matrix');
  const writeDiagonals = (direction: number): Expression[] =>
    [0, 1, 2].map((start) =>
      writeProduct(
        ...[0, 1, 2].map((row) => getEntry(matrix, row, (3 + start + direction * row) % 3)),
      ),
    );
  const line = createSum([...writeDiagonals(1), ...writeDiagonals(-1).map(createNegation)]);
  derivation.addStep({
    line,
    relation: 'start',
    text: DETERMINANT_TEXT.addDiagonals,
    claim: checkByElimination(matrix, line),
  });
  finishDeterminant(derivation);
}
