import { drawTickLabels, drawTickMarks } from '../canvas/axis';
import type { Canvas } from '../canvas/canvas';
import { clampValue, UP } from '../canvas/geometry';
import { drawLabelToward } from '../canvas/labels';
import { getLineColor } from '../canvas/marks';
import { createScale } from '../canvas/scale';
import type { DiagramOfType } from '../diagram-schema';

const AXIS_LENGTH = 280;
const MAX_DOT_PITCH = 15;
const MAX_STACK_HEIGHT = 150;

/** Gives each dot the lowest level at which it overlaps no earlier dot. */
function stackDots(positions: number[], pitch: number): { x: number; level: number }[] {
  const lastXByLevel: number[] = [];
  return positions
    .toSorted((first, second) => first - second)
    .map((x) => {
      const freeLevel = lastXByLevel.findIndex((lastX) => x - lastX >= pitch - 2);
      const level = freeLevel === -1 ? lastXByLevel.length : freeLevel;
      lastXByLevel[level] = x;
      return { x, level };
    });
}

export function drawDotPlot(canvas: Canvas, { values, markers }: DiagramOfType<'dotPlot'>): void {
  const markerValues = markers.map(({ value }) => value);
  // Rounding outwards keeps whole-number ticks for whole-number data with a fractional mean.
  const markerBounds = values.every(Number.isInteger)
    ? markerValues.flatMap((value) => [Math.floor(value), Math.ceil(value)])
    : markerValues;
  const scale = createScale([...values, ...markerBounds], {
    length: AXIS_LENGTH,
    maxIntervalCount: 14,
    margin: 0.02,
  });
  const positions = values.map(scale.getOffset);
  const countLevels = (pitch: number): number =>
    Math.max(...stackDots(positions, pitch).map(({ level }) => level)) + 1;
  const pitch = clampValue(MAX_STACK_HEIGHT / countLevels(MAX_DOT_PITCH), 7, MAX_DOT_PITCH);
  const top = -countLevels(pitch) * pitch - 18;

  canvas.drawLine(
    [
      [-10, 0],
      [AXIS_LENGTH + 10, 0],
    ],
    { stroke: 'muted', strokeWidth: 1.4 },
  );
  drawTickMarks(canvas, scale);
  markers.forEach(({ value, label }, index) => {
    const x = scale.getOffset(value);
    const color = getLineColor(index + 1);
    canvas.drawLine(
      [
        [x, 0],
        [x, top],
      ],
      { stroke: color, isDashed: true },
    );
    drawLabelToward(canvas, label, [x, top + 3], UP, { color, fontSize: 13 });
  });
  for (const { x, level } of stackDots(positions, pitch)) {
    canvas.drawCircle([x, -8 - (level + 0.5) * pitch], pitch * 0.43, { fill: 'primary' });
  }
  drawTickLabels(canvas, scale, 18);
}
