import type { ColorToken } from '../../svg/markup';
import type { Canvas, ShapeStyle } from './canvas';
import { getAngle, getDistance, movePoint, type Point } from './geometry';

/** Something that a step has taken away. */
export const REMOVED_STYLE: ShapeStyle = { stroke: 'highlight', strokeWidth: 1.4, isDashed: true };

/** A construction line: a height, a hidden edge, a projection. */
export const GUIDE_STYLE: ShapeStyle = { stroke: 'muted', strokeWidth: 1.4, isDashed: true };

export const FIGURE_STYLE: ShapeStyle = { fill: 'primaryTint', stroke: 'primaryText' };

const FILL_COLORS = ['primary', 'accent', 'success', 'highlight'] as const;

/** Unlike the fills, these have enough contrast for thin lines and text in both themes. */
const LINE_COLORS = ['primaryText', 'highlight', 'success', 'foreground'] as const;

export function getFillColor(index: number): ColorToken {
  return FILL_COLORS[index % FILL_COLORS.length] ?? 'primary';
}

export function getLineColor(index: number): ColorToken {
  return LINE_COLORS[index % LINE_COLORS.length] ?? 'primaryText';
}

function getHeadLength(strokeWidth: number): number {
  return 4 + 2 * strokeWidth;
}

export function drawArrowHead(
  canvas: Canvas,
  tip: Point,
  angle: number,
  color: ColorToken,
  strokeWidth = 2,
): void {
  const length = getHeadLength(strokeWidth);
  const points = [movePoint(tip, angle + 155, length), tip, movePoint(tip, angle - 155, length)];
  canvas.drawPolygon(points, { fill: color, stroke: color, strokeWidth: 1 });
}

export function drawArrow(
  canvas: Canvas,
  [from, tip]: [Point, Point],
  color: ColorToken,
  strokeWidth = 2,
): void {
  const angle = getAngle(from, tip);
  const shaftLength = Math.max(getDistance(from, tip) - getHeadLength(strokeWidth) / 2, 0);
  canvas.drawLine([from, movePoint(from, angle, shaftLength)], { stroke: color, strokeWidth });
  drawArrowHead(canvas, tip, angle, color, strokeWidth);
}

/** A line with an arrowhead at each end. */
export function drawDimension(canvas: Canvas, [from, to]: [Point, Point], color: ColorToken): void {
  drawArrow(canvas, [from, to], color, 1.4);
  drawArrowHead(canvas, from, getAngle(to, from), color, 1.4);
}

export function drawDot(canvas: Canvas, center: Point, color: ColorToken, isOpen = false): void {
  canvas.drawCircle(center, 5, { fill: isOpen ? 'background' : color, stroke: color });
}

/** Marks the right angle between the directions `angle` and `angle + 90` at `corner`. */
export function drawRightAngle(canvas: Canvas, corner: Point, angle: number): void {
  const size = 10;
  const first = movePoint(corner, angle, size);
  canvas.drawLine(
    [first, movePoint(first, angle + 90, size), movePoint(corner, angle + 90, size)],
    {
      stroke: 'muted',
      strokeWidth: 1.4,
    },
  );
}
