import Fraction from 'fraction.js';
import { createRational } from '../../math/builders';
import type { Expression } from '../../math/expression';
import { formatTex } from '../../math/format-tex';

export type Row = readonly Fraction[];
export type Matrix = readonly Row[];

/** Like a `Matrix`, but the entries may be irrational or contain variables. */
export type Cells = Grid<Expression>;
type Grid<Entry> = readonly (readonly Entry[])[];

export type Value =
  | { kind: 'scalar'; value: Expression }
  | { kind: 'matrix'; rows: Cells }
  /** A vector has one row. */
  | { kind: 'vector'; rows: Cells };

export type ArrayValue = Exclude<Value, { kind: 'scalar' }>;

export function getRow<Entry>(matrix: Grid<Entry>, rowIndex: number): readonly Entry[] {
  const row = matrix[rowIndex];
  if (!row) throw new RangeError(`The matrix has no row ${rowIndex}`);
  return row;
}

export function getEntry<Entry>(matrix: Grid<Entry>, rowIndex: number, columnIndex: number): Entry {
  const entry = getRow(matrix, rowIndex)[columnIndex];
  if (!entry) throw new RangeError(`The matrix has no column ${columnIndex}`);
  return entry;
}

export function getColumnCount(matrix: Grid<unknown>): number {
  return getRow(matrix, 0).length;
}

export function isSquare(matrix: Grid<unknown>): boolean {
  return matrix.length === getColumnCount(matrix);
}

/** A matrix with one row or one column counts as a vector too. */
export function isVector(value: ArrayValue | undefined): boolean {
  return value !== undefined && (value.rows.length === 1 || getColumnCount(value.rows) === 1);
}

export function formatSize(matrix: Grid<unknown>): string {
  return `${matrix.length}×${getColumnCount(matrix)}`;
}

export function mapEntries<Entry, Result>(
  matrix: Grid<Entry>,
  transform: (entry: Entry, rowIndex: number, columnIndex: number) => Result,
): Result[][] {
  return matrix.map((row, rowIndex) =>
    row.map((entry, columnIndex) => transform(entry, rowIndex, columnIndex)),
  );
}

export function transposeMatrix<Entry>(matrix: Grid<Entry>): Grid<Entry> {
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

interface LayoutOptions {
  environment?: 'bmatrix' | 'vmatrix';
  highlightedRows?: number[];
  /** The number of columns before the bar of an augmented matrix. */
  barIndex?: number;
}

export function formatMatrixTex(cells: Matrix | Cells, options: LayoutOptions = {}): string {
  const { environment = 'bmatrix', highlightedRows = [], barIndex } = options;
  const rows = mapEntries<Fraction | Expression, string>(cells, (cell, rowIndex) => {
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
  const components = cells.flat().map((cell) => formatTex(cell));
  return `\\left\\langle ${components.join(', ')}\\right\\rangle `;
}
