import type { Canvas } from '../canvas/canvas';
import { createCenteredBox, createRange, type Point } from '../canvas/geometry';
import { REMOVED_STYLE } from '../canvas/marks';
import type { DiagramOfType } from '../diagram-schema';

type Pan = DiagramOfType<'balanceScale'>['left'];

const PAN_WIDTH = 144;
const PAN_CENTER_X = 80;
const TILE_PITCH = 36;
const TILES_PER_ROW = 4;
const UNIT_PITCH = 18;
const UNITS_PER_ROW = 8;

/** Fills centred rows upwards from `bottom`. */
function stackRows(
  count: number,
  perRow: number,
  pitch: number,
  [centerX, bottom]: Point,
): Point[] {
  return createRange(count).map((index) => {
    const rowIndex = Math.floor(index / perRow);
    const rowLength = Math.min(perRow, count - rowIndex * perRow);
    const columnOffset = (index % perRow) - (rowLength - 1) / 2;
    return [centerX + columnOffset * pitch, bottom - (rowIndex + 0.5) * pitch];
  });
}

/** Units stand in pairs beside the tiles when they fit, and otherwise lie on top of them. */
function layOutPan(pan: Pan, centerX: number): { tiles: Point[]; units: Point[] } {
  const tilesWidth = pan.variableCount * TILE_PITCH;
  const unitsWidth = Math.ceil(pan.unitCount / 2) * UNIT_PITCH;
  if (tilesWidth + unitsWidth > PAN_WIDTH) {
    const tilesHeight = Math.ceil(pan.variableCount / TILES_PER_ROW) * TILE_PITCH;
    return {
      tiles: stackRows(pan.variableCount, TILES_PER_ROW, TILE_PITCH, [centerX, 0]),
      units: stackRows(pan.unitCount, UNITS_PER_ROW, UNIT_PITCH, [centerX, -tilesHeight]),
    };
  }
  const unitsLeft = centerX + (tilesWidth - unitsWidth) / 2;
  return {
    tiles: stackRows(pan.variableCount, TILES_PER_ROW, TILE_PITCH, [centerX - unitsWidth / 2, 0]),
    units: createRange(pan.unitCount).map((index) => [
      unitsLeft + (Math.floor(index / 2) + 0.5) * UNIT_PITCH,
      -((index % 2) + 0.5) * UNIT_PITCH,
    ]),
  };
}

function drawPan(canvas: Canvas, pan: Pan, variable: string, centerX: number): void {
  const { tiles, units } = layOutPan(pan, centerX);
  tiles.forEach((center, index) => {
    const isRemoved = index >= pan.variableCount - pan.removedVariableCount;
    const box = createCenteredBox(center, TILE_PITCH - 4, TILE_PITCH - 4);
    canvas.drawRectangle(box, isRemoved ? REMOVED_STYLE : { fill: 'primary' }, 8);
    const color = isRemoved ? 'highlight' : 'onPrimary';
    canvas.drawText(variable, center, { color, fontSize: 20, face: 'variable' });
  });
  units.forEach((center, index) => {
    const isRemoved = index >= pan.unitCount - pan.removedUnitCount;
    canvas.drawCircle(center, 7.2, isRemoved ? REMOVED_STYLE : { fill: 'accent' });
  });
}

export function drawBalanceScale(canvas: Canvas, diagram: DiagramOfType<'balanceScale'>): void {
  drawPan(canvas, diagram.left, diagram.variable, -PAN_CENTER_X);
  drawPan(canvas, diagram.right, diagram.variable, PAN_CENTER_X);
  canvas.drawRectangle({ x: -154, y: 1, width: 308, height: 6 }, { fill: 'muted' }, 3);
  canvas.drawPolygon(
    [
      [0, 8],
      [-16, 38],
      [16, 38],
    ],
    { fill: 'muted', stroke: 'muted' },
  );
}
