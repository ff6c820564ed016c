import { type Canvas, measureText, type ShapeStyle, type TextStyle } from '../canvas/canvas';
import { type Box, clampValue, getCenter, sumValues } from '../canvas/geometry';
import type { DiagramOfType } from '../diagram-schema';

interface Grid {
  columnLabels: string[];
  rowLabels: string[];
  cells: string[][];
  columnWidths: number[];
  rowHeights: number[];
  fontSize: number;
  getCellStyle(text: string, rowIndex: number, columnIndex: number): [ShapeStyle, TextStyle];
}

const CELL_PADDING = 14;
const CELL_GAP = 3;
const TABLE_WIDTH = 300;
const TABLE_ROW_HEIGHT = 28;

function getCellBox(widths: number[], heights: number[], row: number, column: number): Box {
  return {
    x: sumValues(widths.slice(0, column)),
    y: sumValues(heights.slice(0, row)),
    width: widths[column] ?? 0,
    height: heights[row] ?? 0,
  };
}

function measureColumn(rows: string[][], columnIndex: number, fontSize: number): number {
  const widths = rows.map((row) => measureText(row[columnIndex] ?? '', { fontSize }));
  return Math.max(...widths) + CELL_PADDING;
}

/** Draws rounded cells, with labels above the columns and to the left of the rows. */
function drawLabelledGrid(canvas: Canvas, grid: Grid): void {
  const { cells, columnLabels, fontSize } = grid;
  const widths = grid.columnWidths.map((width, index) =>
    Math.max(width, measureColumn([columnLabels, ...cells], index, fontSize)),
  );
  grid.rowLabels.forEach((rowLabel, rowIndex) => {
    columnLabels.forEach((columnLabel, columnIndex) => {
      const box = getCellBox(widths, grid.rowHeights, rowIndex, columnIndex);
      const cell = { ...box, width: box.width - CELL_GAP, height: box.height - CELL_GAP };
      const [x, y] = getCenter(cell);
      const text = cells[rowIndex]?.[columnIndex] ?? '';
      const [shapeStyle, textStyle] = grid.getCellStyle(text, rowIndex, columnIndex);
      canvas.drawRectangle(cell, shapeStyle, 8);
      canvas.drawText(text, [x, y], { fontSize, ...textStyle });
      if (rowIndex === 0) canvas.drawText(columnLabel, [x, -15], { fontSize });
      if (columnIndex === 0) canvas.drawText(rowLabel, [-10, y], { fontSize, anchor: 'end' });
    });
  });
}

/** Larger parts get more room, on a logarithmic scale. A term with a variable counts as ten. */
function splitLength(labels: string[], length: number): number[] {
  const weights = labels.map((label) => {
    const magnitude = /\p{L}/u.test(label) ? 10 : Number(label.replace(/[^\d.]/g, '')) || 1;
    return clampValue(1 + Math.log10(magnitude), 1, 3);
  });
  return weights.map((weight) => (weight / sumValues(weights)) * length);
}

export function drawAreaModel(canvas: Canvas, diagram: DiagramOfType<'areaModel'>): void {
  drawLabelledGrid(canvas, {
    ...diagram,
    columnWidths: splitLength(diagram.columnLabels, 240),
    rowHeights: splitLength(diagram.rowLabels, 30 + 46 * diagram.rowLabels.length).map((height) =>
      Math.max(height, 32),
    ),
    fontSize: 17,
    getCellStyle: (_text, rowIndex, columnIndex) =>
      (rowIndex + columnIndex) % 2 === 0
        ? [{ fill: 'primary' }, { color: 'onPrimary' }]
        : [{ fill: 'accent' }, { color: 'onAccent' }],
  });
}

export function drawPunnettSquare(canvas: Canvas, diagram: DiagramOfType<'punnettSquare'>): void {
  const isLarge = Math.max(diagram.columnGametes.length, diagram.rowGametes.length) > 2;
  drawLabelledGrid(canvas, {
    columnLabels: diagram.columnGametes,
    rowLabels: diagram.rowGametes,
    cells: diagram.cells,
    columnWidths: diagram.columnGametes.map(() => (isLarge ? 64 : 74)),
    rowHeights: diagram.rowGametes.map(() => (isLarge ? 46 : 66)),
    fontSize: isLarge ? 15 : 21,
    getCellStyle: (genotype) =>
      diagram.highlightedGenotypes.includes(genotype)
        ? [{ fill: 'accent' }, { color: 'onAccent' }]
        : [
            { fill: 'primaryTint', stroke: 'primaryText', strokeWidth: 1 },
            { color: 'primaryText' },
          ],
  });
}

export function drawTable(canvas: Canvas, diagram: DiagramOfType<'table'>): void {
  const fontSize = 14;
  const rows = [diagram.headers, ...diagram.rows];
  const textWidths = diagram.headers.map((_, index) => measureColumn(rows, index, fontSize));
  const extraWidth = clampValue((TABLE_WIDTH - sumValues(textWidths)) / textWidths.length, 0, 50);
  const widths = textWidths.map((width) => width + extraWidth);
  const heights = rows.map(() => TABLE_ROW_HEIGHT);
  const frame = { x: 0, y: 0, width: sumValues(widths), height: sumValues(heights) };

  canvas.drawRectangle(frame, { fill: 'background', stroke: 'border', strokeWidth: 1 }, 8);
  canvas.drawRectangle({ ...frame, height: TABLE_ROW_HEIGHT }, { fill: 'primary' }, 8);
  rows.forEach((row, rowIndex) => {
    const y = rowIndex * TABLE_ROW_HEIGHT;
    if (rowIndex > 1)
      canvas.drawLine(
        [
          [0, y],
          [frame.width, y],
        ],
        { stroke: 'border', strokeWidth: 1 },
      );
    diagram.headers.forEach((_, columnIndex) => {
      const isHighlighted =
        rowIndex - 1 === diagram.highlightedRow || columnIndex === diagram.highlightedColumn;
      const bodyStyle: TextStyle = isHighlighted ? { color: 'highlight' } : { face: 'regular' };
      const style: TextStyle = rowIndex === 0 ? { color: 'onPrimary' } : bodyStyle;
      const center = getCenter(getCellBox(widths, heights, rowIndex, columnIndex));
      canvas.drawText(row[columnIndex] ?? '', center, { fontSize, ...style });
    });
  });
}
