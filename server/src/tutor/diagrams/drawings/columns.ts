import type { ColorToken } from '../../svg/markup';
import type { Canvas } from '../canvas/canvas';
import { getArcPoints, sumValues } from '../canvas/geometry';
import type { DiagramOfType } from '../diagram-schema';

type Row = DiagramOfType<'columnLayout'>['rows'][number];

interface PositionedRow extends Row {
  centerY: number;
  bottom: number;
}

const COLUMN_WIDTH = 26;
const DIGIT_SIZE = 23;
const CARRY_SIZE = 14;
const RULE_GAP = 6;

const ROLE_COLORS: Record<Row['role'], ColorToken> = {
  operand: 'foreground',
  carry: 'muted',
  result: 'primaryText',
};

function getRowHeight(row: Row): number {
  return row.role === 'carry' ? 18 : 29;
}

function layOutRows(rows: Row[]): PositionedRow[] {
  const heights = rows.map((row) => getRowHeight(row) + (row.hasRuleBelow ? RULE_GAP : 0));
  return rows.map((row, index) => {
    const top = sumValues(heights.slice(0, index));
    return { ...row, centerY: top + getRowHeight(row) / 2, bottom: top + getRowHeight(row) };
  });
}

/** Returns the left and right edges of the columns in which any of `rows` has a digit. */
function getFilledExtent(rows: Row[]): [left: number, right: number] {
  const indexes = rows.flatMap(({ cells }) =>
    cells.flatMap((cell, index) => (cell ? [index] : [])),
  );
  if (indexes.length === 0) return [0, 0];
  return [Math.min(...indexes) * COLUMN_WIDTH, (Math.max(...indexes) + 1) * COLUMN_WIDTH];
}

function drawColumnTint(canvas: Canvas, rows: PositionedRow[], columnIndex: number | null): void {
  const height = (rows.at(-1)?.bottom ?? 0) + 4;
  // With no highlighted column, the invisible box still reserves the height of rows that are empty.
  const x = (columnIndex ?? 0) * COLUMN_WIDTH;
  const fill = columnIndex === null ? undefined : 'primaryTint';
  canvas.drawRectangle({ x, y: -2, width: COLUMN_WIDTH, height }, { fill }, 8);
}

function drawCells(canvas: Canvas, row: PositionedRow): void {
  row.cells.forEach((cell, index) => {
    const x = (index + 0.5) * COLUMN_WIDTH;
    const y = row.centerY;
    const isCrossedOut = row.crossedOutCells.includes(index);
    const baseColor = isCrossedOut ? 'muted' : ROLE_COLORS[row.role];
    const color = row.highlightedCells.includes(index) ? 'highlight' : baseColor;
    const digits = cell.replace(/[.,]$/, '');
    const fontSize = row.role === 'carry' || digits.length > 1 ? CARRY_SIZE : DIGIT_SIZE;
    canvas.drawText(digits, [x, y], { color, fontSize });
    canvas.drawText(cell.slice(digits.length), [x + COLUMN_WIDTH / 2, y], { color, fontSize });
    if (isCrossedOut) {
      const radius = fontSize * 0.4;
      canvas.drawLine(
        [
          [x - radius, y + radius],
          [x + radius, y - radius],
        ],
        { stroke: 'highlight' },
      );
    }
  });
}

function drawOperatorAndRule(
  canvas: Canvas,
  row: PositionedRow,
  left: number,
  right: number,
): void {
  const operatorX = left - COLUMN_WIDTH / 2;
  canvas.drawText(row.operator, [operatorX, row.centerY], {
    fontSize: DIGIT_SIZE,
    face: 'regular',
  });
  if (!row.hasRuleBelow) return;
  const y = row.bottom + RULE_GAP / 2;
  const ruleLeft = row.operator ? left - COLUMN_WIDTH + 4 : left;
  canvas.drawLine(
    [
      [ruleLeft, y],
      [right, y],
    ],
    { stroke: 'foreground' },
  );
}

export function drawColumnLayout(canvas: Canvas, diagram: DiagramOfType<'columnLayout'>): void {
  const rows = layOutRows(diagram.rows);
  // All columns count, filled or not, so that the layout stays still from one step to the next.
  const right = Math.max(...rows.map(({ cells }) => cells.length)) * COLUMN_WIDTH;
  drawColumnTint(canvas, rows, diagram.highlightedColumn);
  for (const row of rows) {
    drawCells(canvas, row);
    drawOperatorAndRule(canvas, row, 0, right);
  }
}

export function drawLongDivision(canvas: Canvas, diagram: DiagramOfType<'longDivision'>): void {
  // The bracket's bar takes the space of a rule under the quotient.
  const rows = layOutRows(
    diagram.rows.map((row, index) => ({ ...row, hasRuleBelow: index === 0 || row.hasRuleBelow })),
  );
  const [quotient, dividend] = rows;
  if (!quotient || !dividend) throw new RangeError('rows must hold the quotient and the dividend.');
  const [, right] = getFilledExtent([quotient, dividend]);

  drawColumnTint(canvas, rows, diagram.highlightedColumn);
  const barY = quotient.bottom + RULE_GAP / 2;
  const radiusY = (dividend.bottom - barY) / 2;
  const bracket = getArcPoints([-9, barY + radiusY], [6, radiusY], -90, 90);
  canvas.drawLine([...bracket, [right + 2, barY]], { stroke: 'foreground' });
  canvas.drawText(diagram.divisor, [-14, dividend.centerY], {
    fontSize: DIGIT_SIZE,
    anchor: 'end',
  });
  canvas.drawText(diagram.remainderLabel, [right + 8, quotient.centerY], {
    color: 'primaryText',
    fontSize: 19,
    anchor: 'start',
  });

  rows.forEach((row, index) => {
    drawCells(canvas, row);
    if (index < 2) return;
    const [left] = getFilledExtent(rows.slice(index - 1, index + 1));
    drawOperatorAndRule(canvas, row, left, Math.max(getFilledExtent([row])[1], left));
  });
}
