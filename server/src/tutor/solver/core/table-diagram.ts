import { diagramSchema, type Diagram } from '../../diagrams/diagram-schema';

interface TableHighlight {
  rowIndex?: number | null;
  columnIndex?: number | null;
}

/** Returns no diagram when the table exceeds the bounds of the schema. */
export function createTableDiagram(
  headers: string[],
  rows: string[][],
  { rowIndex = null, columnIndex = null }: TableHighlight,
): Diagram | undefined {
  return diagramSchema.safeParse({
    type: 'table',
    headers,
    rows,
    highlightedRow: rowIndex,
    highlightedColumn: columnIndex,
  }).data;
}
