import type Fraction from 'fraction.js';
import { createEquation, createProduct, createRational, createSum } from '../../math/builders';
import { getExactValue } from '../../math/exact-value';
import type { Expression, Statement } from '../../math/expression';
import { requireValue } from '../core/assert-supported';
import { createForm } from '../symbolic/create-form';
import { expandForm, simplifyExpression } from '../symbolic/simplify';
import { writeForm } from '../symbolic/write-form';
import { getEntry, mapEntries, transposeMatrix, type Cells, type Matrix } from './matrix';

export type Vector = readonly Expression[];

export function writeCells(matrix: Matrix): Cells {
  return mapEntries(matrix, (entry) => createRational(entry));
}

/** Rejects the problem as `unsupported` unless `entry` is rational. */
export function requireRational(entry: Expression): Fraction {
  return requireValue(getExactValue(entry), 'a rational entry');
}

export function requireRationalCells(cells: Cells): Matrix {
  return mapEntries(cells, requireRational);
}

/** Works out `calculation`, with its brackets multiplied out. */
export function simplifyEntry(calculation: Expression): Expression {
  const value = getExactValue(calculation);
  return value
    ? createRational(value)
    : simplifyExpression(writeForm(expandForm(createForm(calculation))));
}

export function writeProduct(...factors: Expression[]): Expression {
  return createProduct(factors, 'dot');
}

export function writeDotProduct(first: Vector, second: Vector): Expression {
  return createSum(first.map((entry, index) => writeProduct(entry, getEntry([second], 0, index))));
}

export function writeMatrixProduct(left: Cells, right: Cells): Cells {
  return left.map((row) => transposeMatrix(right).map((column) => writeDotProduct(row, column)));
}

/** States that each calculation equals the entry of `result` in the same position. */
export function createEntryClaim(calculations: Cells, result: Cells): Statement {
  const equations = mapEntries(calculations, (calculation, row, column) =>
    createEquation(calculation, getEntry(result, row, column)),
  );
  return { kind: 'and', parts: equations.flat() };
}
