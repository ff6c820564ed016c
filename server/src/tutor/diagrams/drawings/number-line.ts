import type { ColorToken } from '../../svg/markup';
import { drawTickLabels, drawTickMarks } from '../canvas/axis';
import type { Canvas } from '../canvas/canvas';
import { clampValue, DOWN, getAngle, getArcPoints, LEFT, RIGHT, UP } from '../canvas/geometry';
import { drawLabelToward, drawTextIfFree } from '../canvas/labels';
import { drawArrowHead, drawDimension, drawDot } from '../canvas/marks';
import { createScale, type Scale } from '../canvas/scale';
import type { DiagramOfType } from '../diagram-schema';

type NumberLine = DiagramOfType<'numberLine'>;

const AXIS_LENGTH = 270;
const ARROW_OVERHANG = 18;
const LABEL_Y = 19;

function createNumberLineScale({ points, jumps, intervals }: NumberLine): Scale {
  const bounds = [...jumps, ...intervals].flatMap(({ from, to }) => [from, to]);
  const values = [...points.map(({ value }) => value), ...bounds.filter((bound) => bound !== null)];
  const isUnbounded = bounds.includes(null);
  return createScale([...new Set(values)], {
    length: AXIS_LENGTH,
    maxIntervalCount: 14,
    margin: isUnbounded ? 0.25 : 0.08,
  });
}

function drawInterval(
  canvas: Canvas,
  scale: Scale,
  { from, to }: NumberLine['intervals'][number],
): void {
  const startX = from === null ? 6 - ARROW_OVERHANG : scale.getOffset(from);
  const endX = to === null ? AXIS_LENGTH + ARROW_OVERHANG - 6 : scale.getOffset(to);
  canvas.drawLine(
    [
      [startX, 0],
      [endX, 0],
    ],
    { stroke: 'primaryText', strokeWidth: 5 },
  );
  if (from === null) drawArrowHead(canvas, [startX - 7, 0], LEFT, 'primaryText', 5);
  if (to === null) drawArrowHead(canvas, [endX + 7, 0], RIGHT, 'primaryText', 5);
}

function drawJumps(canvas: Canvas, scale: Scale, jumps: NumberLine['jumps']): void {
  const hasForwardJump = jumps.some(({ from, to }) => to > from);
  const arcs = jumps.map(({ from, to, label }) => {
    const [startX, endX] = [scale.getOffset(from), scale.getOffset(to)];
    const isBackward = to < from;
    const color: ColorToken = isBackward ? 'highlight' : 'primaryText';
    // A backward jump is higher, so that it stays apart from a forward jump over the same numbers.
    const height =
      clampValue(Math.abs(endX - startX) * 0.3, 16, 34) + (isBackward && hasForwardJump ? 26 : 0);
    return { startX, endX, centerX: (startX + endX) / 2, height, color, label };
  });
  for (const { startX, endX, centerX, height, color } of arcs) {
    if (startX === endX) continue;
    const points = getArcPoints([centerX, -7], [(endX - startX) / 2, height], 180, 0);
    canvas.drawLine(points.slice(0, -1), { stroke: color });
    const [headBase = [centerX, -height]] = points.slice(-5);
    drawArrowHead(canvas, [endX, -6], getAngle(headBase, [endX, -6]), color, 1.6);
  }
  arcs.forEach(({ centerX, height, color, label }, index) => {
    const style = { color, fontSize: 13 };
    // A repeated label is left out where short jumps leave no room for it.
    if (label === arcs[index - 1]?.label)
      drawTextIfFree(canvas, label, [centerX, -height - 17.2], style);
    else drawLabelToward(canvas, label, [centerX, -height - 3], UP, style);
  });
}

export function drawNumberLine(canvas: Canvas, diagram: NumberLine): void {
  const scale = createNumberLineScale(diagram);
  drawDimension(
    canvas,
    [
      [-ARROW_OVERHANG, 0],
      [AXIS_LENGTH + ARROW_OVERHANG, 0],
    ],
    'muted',
  );
  drawTickMarks(canvas, scale);
  for (const interval of diagram.intervals) drawInterval(canvas, scale, interval);
  drawJumps(canvas, scale, diagram.jumps);
  for (const { value, label, isOpen } of diagram.points) {
    const x = scale.getOffset(value);
    drawDot(canvas, [x, 0], 'primaryText', isOpen);
    drawLabelToward(canvas, label, [x, 4], DOWN, { color: 'primaryText' });
  }
  drawTickLabels(canvas, scale, LABEL_Y);
}
