import type Fraction from 'fraction.js';
import type { Diagram } from '../../diagrams/diagram-schema';
import { MULTIPLICATION_TEXT } from '../../locales/elementary/multiplication';
import { createProduct, createRational, createSum } from '../../math/builders';
import { addFactStep } from '../arithmetic/steps';
import type { Derivation } from '../core/derivation';
import { createFact } from '../core/facts';
import { ColumnGrid, createColumnLayout, createRow } from './column-grid';
import { getPlaceParts } from './place-value';

const MAX_PART_COUNT = 4;
const MAX_CELL_COUNT = 6;

export function fitsAreaModel(first: Fraction, second: Fraction): boolean {
  const [firstCount, secondCount] = [getPlaceParts(first).length, getPlaceParts(second).length];
  const cellCount = firstCount * secondCount;
  return (
    cellCount > 1 &&
    cellCount <= MAX_CELL_COUNT &&
    Math.max(firstCount, secondCount) <= MAX_PART_COUNT
  );
}

/** Multiplies two whole numbers, whose product is the current line, one rectangle a step. */
export function multiplyByAreaModel(
  derivation: Derivation,
  first: Fraction,
  second: Fraction,
): void {
  const [columns, rows] = [getPlaceParts(first), getPlaceParts(second)];
  const products: Fraction[] = [];
  const createDiagram = (): Diagram => ({
    type: 'areaModel',
    columnLabels: columns.map(String),
    rowLabels: rows.map(String),
    cells: rows.map((_row, rowIndex) =>
      columns.map(
        (_column, index) => products[rowIndex * columns.length + index]?.toString() ?? '',
      ),
    ),
  });

  const sums = [columns, rows].map((parts) => createSum(parts.map(createRational)));
  derivation.addStep({
    line: createProduct(sums, 'cross'),
    changedNodes: sums,
    text: MULTIPLICATION_TEXT.splitByPlace,
    diagram: createDiagram(),
  });
  for (const row of rows) {
    for (const column of columns) {
      products.push(column.mul(row));
      addFactStep(derivation, createFact('×', [column, row], column.mul(row)), {
        text: MULTIPLICATION_TEXT.fillRectangle,
        parameters: { column, row },
        diagram: createDiagram(),
      });
    }
  }
  derivation.addStep({
    line: createSum(products.map(createRational)),
    text: MULTIPLICATION_TEXT.collectParts,
    diagram: createDiagram(),
  });

  const total = first.mul(second);
  const grid = new ColumnGrid([total]);
  const result = createRational(total);
  derivation.addStep({
    line: result,
    changedNodes: [result],
    text: MULTIPLICATION_TEXT.addParts,
    parameters: { result },
    diagram: createColumnLayout([
      ...grid.createOperandRows(products, '+'),
      createRow('result', grid.getCells(total)),
    ]),
  });
}
