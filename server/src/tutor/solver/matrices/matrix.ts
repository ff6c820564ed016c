import Fraction from 'fraction.js';
import { createEquation, createProduct, createRational, createSum } from '../../math/builders';
import type { Expression, Statement } from '../../math/expression';
import { formatTex } from '../../math/format-tex';

export type Row = readonly Fraction[];
export type Matrix = readonly Row[];

export type Value =
  | { kind: 'scalar'; value: Fraction }
  | { kind: 'matrix'; rows: Matrix }
  /** A vector has one row. */
  | { kind: 'vector'; rows: Matrix };

export type ArrayValue = Exclude<Value, { kind: 'scalar' }>;

export function getRow(matrix: Matrix, rowIndex: number): Row {
  const row = matrix[rowIndex];
  if (!row) throw new RangeError(`The matrix has no row ${rowIndex}`);
  return row;
}

export function getEntry(matrix: Matrix, rowIndex: number, columnIndex: number): Fraction {
  const entry = getRow(matrix, rowIndex)[columnIndex];
  if (!entry) throw new RangeError(`The matrix has no column ${columnIndex}`);
  return entry;
}

export function getColumnCount(matrix: Matrix): number {
  return getRow(matrix, 0).length;
}

export function isSquare(matrix: Matrix): boolean {
  return matrix.length === getColumnCount(matrix);
}

/** A matrix with one row or one column counts as a vector too. */
export function isVector(value: ArrayValue | undefined): boolean {
  return value !== undefined && (value.rows.length === 1 || getColumnCount(value.rows) === 1);
}

export function formatSize(matrix: Matrix): string {
  return `${matrix.length}×${getColumnCount(matrix)}`;
}

export function mapEntries<Entry, Result>(
  matrix: readonly (readonly Entry[])[],
  transform: (entry: Entry, rowIndex: number, columnIndex: number) => Result,
): Result[][] {
  return matrix.map((row, rowIndex) =>
    row.map((entry, columnIndex) => transform(entry, rowIndex, columnIndex)),
  );
}

export function transposeMatrix(matrix: Matrix): Matrix {
  return getRow(matrix, 0).map((_entry, columnIndex) =>
    matrix.map((_row, rowIndex) => getEntry(matrix, rowIndex, columnIndex)),
  );
}

export function createIdentity(size: number): Matrix {
  const indexes = [...Array(size).keys()];
  return indexes.map((row) => indexes.map((column) => new Fraction(Number(row === column))));
}

export function computeDotProduct(first: Row, second: Row): Fraction {
  return first.reduce(
    (sum, entry, index) => sum.add(entry.mul(getEntry([second], 0, index))),
    new Fraction(0),
  );
}

export function multiplyMatrices(left: Matrix, right: Matrix): Matrix {
  return left.map((row) => transposeMatrix(right).map((column) => computeDotProduct(row, column)));
}

export function areMatricesEqual(first: Matrix, second: Matrix): boolean {
  return mapEntries(first, (entry, row, column) => entry.equals(getEntry(second, row, column)))
    .flat()
    .every(Boolean);
}

export function writeProduct(...factors: Fraction[]): Expression {
  return createProduct(factors.map(createRational), 'dot');
}

export function writeDotProduct(first: Row, second: Row): Expression {
  return createSum(first.map((entry, index) => writeProduct(entry, getEntry([second], 0, index))));
}

/** States that each calculation equals the entry of `result` in the same position. */
export function createEntryClaim(calculations: Expression[][], result: Matrix): Statement {
  const equations = mapEntries(calculations, (calculation, row, column) =>
    createEquation(calculation, createRational(getEntry(result, row, column))),
  );
  return { kind: 'and', parts: equations.flat() };
}

type Cells = readonly (readonly (Fraction | Expression)[])[];

interface LayoutOptions {
  environment?: 'bmatrix' | 'vmatrix';
  highlightedRows?: number[];
  /** The number of columns before the bar of an augmented matrix. */
  barIndex?: number;
}

export function formatMatrixTex(cells: Cells, options: LayoutOptions = {}): string {
  const { environment = 'bmatrix', highlightedRows = [], barIndex } = options;
  const rows = mapEntries(cells, (cell, rowIndex) => {
    const node = cell instanceof Fraction ? createRational(cell) : cell;
    return formatTex(node, highlightedRows.includes(rowIndex) ? [node] : []);
  });
  const body = rows.map((row) => row.join(' & ')).join(' \\\\ ');
  if (barIndex === undefined) return `\\begin{${environment}}${body}\\end{${environment}}`;
  const columns = `${'c'.repeat(barIndex)}|${'c'.repeat((cells[0]?.length ?? barIndex) - barIndex)}`;
  return `\\left[\\begin{array}{${columns}}${body}\\end{array}\\right]`;
}

export function formatArrayTex(kind: ArrayValue['kind'], cells: Cells): string {
  if (kind === 'matrix') return formatMatrixTex(cells);
  const components = cells
    .flat()
    .map((cell) => formatTex(cell instanceof Fraction ? createRational(cell) : cell));
  return `\\left\\langle ${components.join(', ')}\\right\\rangle `;
}
