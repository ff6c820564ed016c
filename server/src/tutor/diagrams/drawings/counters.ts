import type { ColorToken } from '../../svg/markup';
import type { Canvas, ShapeStyle } from '../canvas/canvas';
import { createRange, getCenter, type Point } from '../canvas/geometry';
import { getFillColor, REMOVED_STYLE } from '../canvas/marks';
import type { DiagramOfType } from '../diagram-schema';

type Group = DiagramOfType<'counters'>['groups'][number];

const MAX_WIDTH = 308;
const FRAME_GAP = 12;
const CELL_SIZE = 29;
const CELL_STYLE: ShapeStyle = { fill: 'background', stroke: 'muted', strokeWidth: 1 };

function listCounterStyles({ count, removedCount }: Group, fill: ColorToken): ShapeStyle[] {
  return createRange(count).map((index) =>
    index < count - removedCount ? { fill } : REMOVED_STYLE,
  );
}

/** Returns the column and row of an item in a grid that is filled row by row. */
function getGridPosition(index: number, columnCount: number): Point {
  return [index % columnCount, Math.floor(index / columnCount)];
}

function drawTenFrames(canvas: Canvas, groups: Group[]): void {
  const styles = groups.flatMap((group, index) => listCounterStyles(group, getFillColor(index)));
  const frameCount = Math.max(Math.ceil(styles.length / 10), 1);
  const framesPerRow = frameCount > 6 ? 3 : 2;
  const size = frameCount > 6 ? 18 : CELL_SIZE;
  for (const index of createRange(frameCount * 10)) {
    const [frameColumn, frameRow] = getGridPosition(Math.floor(index / 10), framesPerRow);
    const [column, row] = getGridPosition(index % 10, 5);
    const cell = {
      x: frameColumn * (5 * size + FRAME_GAP) + column * size,
      y: frameRow * (2 * size + FRAME_GAP) + row * size,
      width: size,
      height: size,
    };
    canvas.drawRectangle(cell, CELL_STYLE);
    const style = styles[index];
    if (style) canvas.drawCircle(getCenter(cell), size * 0.35, style);
  }
}

function drawGroups(canvas: Canvas, groups: Group[]): void {
  const largestCount = Math.max(...groups.map(({ count }) => count), 1);
  const columnCount = Math.min(Math.ceil(Math.sqrt(largestCount)), 5);
  const pitch = groups.length * largestCount > 24 ? 17 : 26;
  const padding = 7;
  const width = columnCount * pitch + 2 * padding;
  const height = Math.ceil(largestCount / columnCount) * pitch + 2 * padding;
  const maxPerRow = Math.floor((MAX_WIDTH + FRAME_GAP) / (width + FRAME_GAP));
  const groupsPerRow = Math.ceil(groups.length / Math.ceil(groups.length / maxPerRow));
  const areEqual = groups.every(({ count }) => count === largestCount);

  groups.forEach((group, groupIndex) => {
    const [groupColumn, groupRow] = getGridPosition(groupIndex, groupsPerRow);
    const [x, y] = [groupColumn * (width + FRAME_GAP), groupRow * (height + FRAME_GAP)];
    canvas.drawRectangle({ x, y, width, height }, CELL_STYLE, 12);
    const fill = getFillColor(!areEqual && group.count !== groups[0]?.count ? 1 : 0);
    listCounterStyles(group, fill).forEach((style, index) => {
      const [column, row] = getGridPosition(index, columnCount);
      const center: Point = [
        x + padding + (column + 0.5) * pitch,
        y + padding + (row + 0.5) * pitch,
      ];
      canvas.drawCircle(center, pitch * 0.4, style);
    });
  });
}

function drawArray(canvas: Canvas, rows: Group[]): void {
  const largestCount = Math.max(...rows.map(({ count }) => count), 1);
  const pitch = Math.min(CELL_SIZE, (MAX_WIDTH - 12) / largestCount, 220 / rows.length);
  const frame = {
    x: -6,
    y: -6,
    width: largestCount * pitch + 12,
    height: rows.length * pitch + 12,
  };
  canvas.drawRectangle(frame, CELL_STYLE, 10);
  rows.forEach((row, rowIndex) => {
    listCounterStyles(row, getFillColor(rowIndex % 2)).forEach((style, index) => {
      canvas.drawCircle([(index + 0.5) * pitch, (rowIndex + 0.5) * pitch], pitch * 0.38, style);
    });
  });
}

export function drawCounters(canvas: Canvas, { layout, groups }: DiagramOfType<'counters'>): void {
  const drawLayout = { tenFrames: drawTenFrames, groups: drawGroups, array: drawArray }[layout];
  drawLayout(canvas, groups);
}
