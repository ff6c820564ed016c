import { type Canvas, getTextBox, measureText } from '../canvas/canvas';
import {
  clampValue,
  createRange,
  getAngle,
  getArcPoints,
  LEFT,
  movePoint,
  type Point,
  RIGHT,
  UP,
} from '../canvas/geometry';
import { drawLabelAround, drawLabelToward, drawSideLabel } from '../canvas/labels';
import { drawDimension, drawRightAngle, FIGURE_STYLE, GUIDE_STYLE } from '../canvas/marks';
import type { DiagramOfType } from '../diagram-schema';

type Figure = DiagramOfType<'shape'>['figure'];
export type FigureOfKind<Kind extends Figure['kind']> = Figure & { kind: Kind };

const MAX_WIDTH = 190;
const MAX_HEIGHT = 135;
const MIN_LENGTH = 40;
const ROUND_RADIUS = 72;

/** Returns a function that converts lengths to points. Very short ones are drawn legibly long. */
export function fitLengths(width: number, height: number): (length: number) => number {
  const scale = Math.min(MAX_WIDTH / width, MAX_HEIGHT / height);
  return (length) => Math.max(length * scale, MIN_LENGTH);
}

/** Dimensions the height between `top` and `baseY` beside a figure, on the vertical line at `x`. */
export function drawOuterHeight(
  canvas: Canvas,
  label: string,
  top: Point,
  baseY: number,
  x: number,
): void {
  if (label === '') return;
  canvas.drawLine([top, [x, top[1]]], GUIDE_STYLE);
  drawDimension(
    canvas,
    [
      [x, baseY],
      [x, top[1]],
    ],
    'muted',
  );
  drawLabelToward(canvas, label, [x, (top[1] + baseY) / 2], x < top[0] ? LEFT : RIGHT);
}

/** Draws a dashed height from y = 0 up to `top`. `right` is the figure's rightmost x. */
function drawHeight(canvas: Canvas, label: string, top: Point, right: number): void {
  if (label === '') return;
  canvas.drawLine([top, [top[0], 0]], GUIDE_STYLE);
  drawRightAngle(canvas, [top[0], 0], RIGHT);
  const position: Point = [top[0] + 7, top[1] * 0.42];
  const style = { anchor: 'start' } as const;
  const hasRoom = canvas.getOverlapCost(getTextBox(label, position, style)) === 0;
  if (hasRoom) canvas.drawText(label, position, style);
  else drawOuterHeight(canvas, label, top, 0, right + 14);
}

export function drawRectangle(canvas: Canvas, figure: FigureOfKind<'rectangle'>): void {
  const toPoints = fitLengths(figure.width.value, figure.height.value);
  const [width, height] = [toPoints(figure.width.value), toPoints(figure.height.value)];
  canvas.drawPolygon(
    [
      [0, 0],
      [width, 0],
      [width, -height],
      [0, -height],
    ],
    FIGURE_STYLE,
  );
  drawRightAngle(canvas, [0, 0], RIGHT);
  drawSideLabel(canvas, figure.width.label, [
    [0, 0],
    [width, 0],
  ]);
  drawSideLabel(canvas, figure.height.label, [
    [width, 0],
    [width, -height],
  ]);
}

export function drawTriangle(canvas: Canvas, figure: FigureOfKind<'triangle'>): void {
  const toPoints = fitLengths(figure.base.value, figure.height.value);
  const base = toPoints(figure.base.value);
  const apex: Point = [base * 0.32, -toPoints(figure.height.value)];
  canvas.drawPolygon([[0, 0], [base, 0], apex], FIGURE_STYLE);
  drawSideLabel(canvas, figure.base.label, [
    [0, 0],
    [base, 0],
  ]);
  drawHeight(canvas, figure.height.label, apex, base);
}

export function drawTriangleBySides(canvas: Canvas, figure: FigureOfKind<'triangleBySides'>): void {
  const { base, leftSide, rightSide } = figure;
  // Law of cosines. The clamp keeps a degenerate triangle visible.
  const cosine =
    (base.value ** 2 + leftSide.value ** 2 - rightSide.value ** 2) /
    (2 * base.value * leftSide.value);
  const angle = (Math.acos(clampValue(cosine, -0.97, 0.97)) * 180) / Math.PI;
  const [apexX, apexY] = movePoint([0, 0], angle, leftSide.value);
  const toPoints = fitLengths(Math.max(base.value, apexX) - Math.min(apexX, 0), -apexY);
  const apex = movePoint([0, 0], angle, toPoints(leftSide.value));
  const baseEnd: Point = [toPoints(base.value), 0];
  canvas.drawPolygon([[0, 0], baseEnd, apex], FIGURE_STYLE);
  drawSideLabel(canvas, base.label, [[0, 0], baseEnd]);
  drawSideLabel(canvas, rightSide.label, [baseEnd, apex]);
  drawSideLabel(canvas, leftSide.label, [apex, [0, 0]]);
}

export function drawParallelogram(canvas: Canvas, figure: FigureOfKind<'parallelogram'>): void {
  const toPoints = fitLengths(figure.base.value, figure.height.value);
  const [base, height] = [toPoints(figure.base.value), toPoints(figure.height.value)];
  const shear = Math.min(height * 0.45, base * 0.4);
  canvas.drawPolygon(
    [
      [0, 0],
      [base, 0],
      [base + shear, -height],
      [shear, -height],
    ],
    FIGURE_STYLE,
  );
  drawSideLabel(canvas, figure.base.label, [
    [0, 0],
    [base, 0],
  ]);
  drawHeight(canvas, figure.height.label, [shear, -height], base + shear);
}

export function drawTrapezoid(canvas: Canvas, figure: FigureOfKind<'trapezoid'>): void {
  const { bottomBase, topBase } = figure;
  const toPoints = fitLengths(Math.max(bottomBase.value, topBase.value), figure.height.value);
  const [bottomX, topX] = [toPoints(bottomBase.value) / 2, toPoints(topBase.value) / 2];
  const topY = -toPoints(figure.height.value);
  const bottom: [Point, Point] = [
    [-bottomX, 0],
    [bottomX, 0],
  ];
  const top: [Point, Point] = [
    [topX, topY],
    [-topX, topY],
  ];
  canvas.drawPolygon([...bottom, ...top], FIGURE_STYLE);
  drawSideLabel(canvas, bottomBase.label, bottom);
  drawSideLabel(canvas, topBase.label, top);
  drawHeight(
    canvas,
    figure.height.label,
    [-Math.min(topX, bottomX), topY],
    Math.max(topX, bottomX),
  );
}

export function drawRegularPolygon(canvas: Canvas, figure: FigureOfKind<'regularPolygon'>): void {
  const getVertex = (index: number): Point =>
    movePoint([0, 0], -90 + ((index - 0.5) * 360) / figure.sideCount, ROUND_RADIUS);
  canvas.drawPolygon(createRange(figure.sideCount).map(getVertex), FIGURE_STYLE);
  drawSideLabel(canvas, figure.sideLabel, [getVertex(0), getVertex(1)]);
}

export function drawRoundFigure(canvas: Canvas, figure: FigureOfKind<'circle' | 'sphere'>): void {
  canvas.drawPolygon(getArcPoints([0, 0], [ROUND_RADIUS, ROUND_RADIUS], 0, 354), FIGURE_STYLE);
  if (figure.kind === 'sphere') {
    const radii: Point = [ROUND_RADIUS, 14];
    canvas.drawLine(getArcPoints([0, 0], radii, 0, 180), GUIDE_STYLE);
    canvas.drawLine(getArcPoints([0, 0], radii, 180, 360), { stroke: 'primaryText' });
  }
  const start: Point = [figure.segment === 'diameter' ? -ROUND_RADIUS : 0, 0];
  const end: Point = [ROUND_RADIUS, 0];
  canvas.drawLine([start, end], { stroke: 'highlight' });
  canvas.drawCircle([0, 0], 3, { fill: 'highlight' });
  const insetX = ROUND_RADIUS - 10 - measureText(figure.label) / 2;
  const labelX = clampValue(insetX, 0, (start[0] + end[0]) / 2);
  drawLabelToward(canvas, figure.label, [labelX, 2], UP);
}

export function drawRightTriangle(canvas: Canvas, diagram: DiagramOfType<'rightTriangle'>): void {
  const toPoints = fitLengths(diagram.base.value, diagram.height.value);
  const start: Point = [0, 0];
  const corner: Point = [toPoints(diagram.base.value), 0];
  const top: Point = [corner[0], -toPoints(diagram.height.value)];
  canvas.drawPolygon([start, corner, top], FIGURE_STYLE);
  drawRightAngle(canvas, corner, UP);

  const sides: [typeof diagram.highlightedSide, string, [Point, Point]][] = [
    ['base', diagram.base.label, [start, corner]],
    ['height', diagram.height.label, [corner, top]],
    ['hypotenuse', diagram.hypotenuseLabel, [top, start]],
  ];
  for (const [name, label, segment] of sides) {
    const isHighlighted = name === diagram.highlightedSide;
    if (isHighlighted) canvas.drawLine(segment, { stroke: 'highlight', strokeWidth: 3.5 });
    drawSideLabel(canvas, label, segment, { color: isHighlighted ? 'highlight' : 'foreground' });
  }

  if (diagram.angleLabel === '') return;
  const angle = getAngle(start, top);
  canvas.drawLine(getArcPoints(start, [24, 24], 0, angle), { stroke: 'muted', strokeWidth: 1.4 });
  drawLabelAround(canvas, diagram.angleLabel, movePoint(start, angle / 2, 24), angle / 2, {
    fontSize: 13,
  });
}
