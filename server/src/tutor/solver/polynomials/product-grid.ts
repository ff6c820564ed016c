import { diagramSchema, type Diagram } from '../../diagrams/diagram-schema';
import type { Expression } from '../../math/expression';
import { formatText } from '../../math/format-text';
import { createTerm } from '../core/term';
import type { NumeralWriter } from './polynomial-tree';
import { multiplyTerms } from './powers';

/** Draws the product of each row term and column term, unless that exceeds the diagram's bounds. */
export function createProductGrid(
  rowTerms: Expression[],
  columnTerms: Expression[],
  writer?: NumeralWriter,
): Diagram | undefined {
  return diagramSchema.safeParse({
    type: 'areaModel',
    rowLabels: rowTerms.map((term) => formatText(term)),
    columnLabels: columnTerms.map((term) => formatText(term)),
    cells: rowTerms.map((row) =>
      columnTerms.map((column) => formatText(createTerm(multiplyTerms([row, column]), writer))),
    ),
  }).data;
}
