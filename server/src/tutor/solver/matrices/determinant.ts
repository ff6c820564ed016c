import Fraction from 'fraction.js';
import { DETERMINANT_TEXT } from '../../locales/matrices/determinants';
import {
  createDifference,
  createEquation,
  createNegation,
  createRational,
  createSum,
} from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';
import { isNegative, isZero } from '../../math/rational';
import type { Derivation } from '../core/derivation';
import { stackLines } from '../core/stack-lines';
import { simplifyLine } from '../symbolic/simplify';
import { formatMatrixTex, getEntry, writeProduct, type Matrix } from './matrix';
import { computeDeterminantByElimination } from './row-reduction';

function formatDeterminantTex(matrix: Matrix): string {
  return formatMatrixTex(matrix, { environment: 'vmatrix' });
}

/** Returns ad - bc, as written and as a value. */
function applyDiagonalFormula(matrix: Matrix): { calculation: Expression; value: Fraction } {
  const [a, b] = [getEntry(matrix, 0, 0), getEntry(matrix, 0, 1)];
  const [c, d] = [getEntry(matrix, 1, 0), getEntry(matrix, 1, 1)];
  return {
    calculation: createDifference(writeProduct(a, d), writeProduct(b, c)),
    value: a.mul(d).sub(b.mul(c)),
  };
}

function findMinor(derivation: Derivation, minor: Matrix): Fraction {
  if (minor.length > 2) return findDeterminant(derivation, minor);
  const { calculation, value } = applyDiagonalFormula(minor);
  const result = createRational(value);
  const claim = createEquation(calculation, result);
  derivation.addStep({
    text: DETERMINANT_TEXT.findMinor,
    parameters: { result },
    markup: stackLines([formatDeterminantTex(minor), formatTex(claim, [result])]),
    claim,
  });
  return value;
}

/** The row or the column along which a determinant is expanded. */
export interface ExpansionLine {
  isColumn: boolean;
  index: number;
}

/** Returns the first row with the most zeros. */
function chooseExpansionLine(matrix: Matrix): ExpansionLine {
  const zeroCounts = matrix.map((row) => row.filter(isZero).length);
  return { isColumn: false, index: zeroCounts.indexOf(Math.max(...zeroCounts)) };
}

export function getMinor(matrix: Matrix, rowIndex: number, columnIndex: number): Matrix {
  return matrix.toSpliced(rowIndex, 1).map((row) => row.toSpliced(columnIndex, 1));
}

function expandByCofactors(
  derivation: Derivation,
  matrix: Matrix,
  { isColumn, index }: ExpansionLine,
): Fraction {
  const allTerms = matrix.map((_row, position) => {
    const [rowIndex, columnIndex] = isColumn ? [position, index] : [index, position];
    return {
      multiplier: getEntry(matrix, rowIndex, columnIndex).mul((-1) ** (rowIndex + columnIndex)),
      minor: getMinor(matrix, rowIndex, columnIndex),
    };
  });
  const nonZeroTerms = allTerms.filter(({ multiplier }) => !isZero(multiplier));
  const terms = nonZeroTerms.length > 0 ? nonZeroTerms : allTerms.slice(0, 1);
  const termLines = terms.map(({ multiplier, minor }) => {
    const sign = isNegative(multiplier) ? '-' : '+';
    return `${sign}${formatTex(createRational(multiplier.abs()))}${formatDeterminantTex(minor)}`;
  });
  derivation.addStep({
    text: isColumn ? DETERMINANT_TEXT.expandAlongColumn : DETERMINANT_TEXT.expandCofactors,
    parameters: { row: index + 1, column: index + 1 },
    markup: stackLines([
      `${formatMatrixTex(matrix, { environment: 'vmatrix', highlightedRows: isColumn ? [] : [index] })} =`,
      ...termLines,
    ]),
  });
  const products = terms.map(
    ({ multiplier, minor }) => [multiplier, findMinor(derivation, minor)] as const,
  );
  const value = products.reduce(
    (sum, [multiplier, minor]) => sum.add(multiplier.mul(minor)),
    new Fraction(0),
  );
  derivation.addStep({
    line: createSum(
      products.map(([multiplier, minor]) => {
        const product = writeProduct(multiplier.abs(), minor);
        return isNegative(multiplier) ? createNegation(product) : product;
      }),
    ),
    relation: 'start',
    text: DETERMINANT_TEXT.combineMinors,
    claim: value.equals(computeDeterminantByElimination(matrix)),
  });
  simplifyLine(derivation);
  return value;
}

/** `matrix` is square, with at least two rows. */
export function findDeterminant(
  derivation: Derivation,
  matrix: Matrix,
  line = chooseExpansionLine(matrix),
): Fraction {
  if (matrix.length > 2) return expandByCofactors(derivation, matrix, line);
  const { calculation, value } = applyDiagonalFormula(matrix);
  derivation.addStep({
    line: calculation,
    relation: 'start',
    text: DETERMINANT_TEXT.multiplyDiagonals,
    markup: `${formatDeterminantTex(matrix)} = ${formatTex(calculation, [calculation])}`,
    claim: value.equals(computeDeterminantByElimination(matrix)),
    topicId: 'determinants',
  });
  simplifyLine(derivation);
  return value;
}
