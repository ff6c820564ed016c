import type { Canvas } from '../canvas/canvas';
import { clampValue, DOWN, getArcPoints, movePoint, type Point, UP } from '../canvas/geometry';
import { drawLabelToward, drawSideLabel } from '../canvas/labels';
import { FIGURE_STYLE, GUIDE_STYLE } from '../canvas/marks';
import { drawOuterHeight, type FigureOfKind, fitLengths } from './plane-figures';

/** Depth is drawn at this angle and at half its length: an oblique projection. */
const DEPTH_ANGLE = 35;
const DEPTH_FACTOR = 0.5;

interface RectangularBase {
  frontLeft: Point;
  frontRight: Point;
  backRight: Point;
  backLeft: Point;
  height: number;
}

function projectBase(figure: FigureOfKind<'cuboid' | 'pyramid'>): RectangularBase {
  const [depthX, depthY] = movePoint([0, 0], DEPTH_ANGLE, figure.width.value * DEPTH_FACTOR);
  const toPoints = fitLengths(figure.length.value + depthX, figure.height.value - depthY);
  const depth = toPoints(figure.width.value) * DEPTH_FACTOR;
  const frontRight: Point = [toPoints(figure.length.value), 0];
  return {
    frontLeft: [0, 0],
    frontRight,
    backRight: movePoint(frontRight, DEPTH_ANGLE, depth),
    backLeft: movePoint([0, 0], DEPTH_ANGLE, depth),
    height: toPoints(figure.height.value),
  };
}

export function drawRectangularSolid(
  canvas: Canvas,
  figure: FigureOfKind<'cuboid' | 'pyramid'>,
): void {
  const { frontLeft, frontRight, backRight, backLeft, height } = projectBase(figure);
  const moveToTop = (point: Point): Point => movePoint(point, UP, height);
  if (figure.kind === 'cuboid') {
    canvas.drawPolygon(
      [frontLeft, frontRight, moveToTop(frontRight), moveToTop(frontLeft)],
      FIGURE_STYLE,
    );
    canvas.drawPolygon(
      [frontRight, backRight, moveToTop(backRight), moveToTop(frontRight)],
      FIGURE_STYLE,
    );
    canvas.drawPolygon([frontLeft, frontRight, backRight, backLeft].map(moveToTop), FIGURE_STYLE);
    canvas.drawLine([backLeft, moveToTop(backLeft)], GUIDE_STYLE);
    drawSideLabel(canvas, figure.height.label, [moveToTop(frontLeft), frontLeft]);
  } else {
    const baseCenter: Point = [backRight[0] / 2, backRight[1] / 2];
    // The apex stays above the base's back edge, however flat the pyramid is.
    const apex = movePoint(baseCenter, UP, Math.max(height, 24 - baseCenter[1]));
    canvas.drawPolygon([frontLeft, frontRight, apex], FIGURE_STYLE);
    canvas.drawPolygon([frontRight, backRight, apex], FIGURE_STYLE);
    canvas.drawLine([backLeft, apex], GUIDE_STYLE);
    canvas.drawLine([baseCenter, apex], { ...GUIDE_STYLE, stroke: 'highlight' });
    drawOuterHeight(canvas, figure.height.label, apex, baseCenter[1], -14);
  }
  canvas.drawLine([frontLeft, backLeft, backRight], GUIDE_STYLE);
  drawSideLabel(canvas, figure.length.label, [frontLeft, frontRight]);
  drawSideLabel(canvas, figure.width.label, [frontRight, backRight]);
}

export function drawRoundSolid(canvas: Canvas, figure: FigureOfKind<'cylinder' | 'cone'>): void {
  const toPoints = fitLengths(2 * figure.radius.value, figure.height.value);
  const radius = toPoints(2 * figure.radius.value) / 2;
  const height = toPoints(figure.height.value);
  const radii: Point = [radius, clampValue(radius * 0.28, 7, height * 0.3)];
  const top: Point = [0, -height];
  const frontEdge = getArcPoints([0, 0], radii, 180, 360);
  if (figure.kind === 'cylinder') {
    canvas.drawPolygon([...frontEdge, [radius, -height], [-radius, -height]], FIGURE_STYLE);
    canvas.drawPolygon(getArcPoints(top, radii, 0, 354), FIGURE_STYLE);
    drawSideLabel(canvas, figure.height.label, [
      [radius, 0],
      [radius, -height],
    ]);
  } else {
    canvas.drawPolygon([...frontEdge, top], FIGURE_STYLE);
    canvas.drawLine([[0, 0], top], GUIDE_STYLE);
    drawOuterHeight(canvas, figure.height.label, top, 0, radius + 14);
  }
  canvas.drawLine(getArcPoints([0, 0], radii, 0, 180), GUIDE_STYLE);
  canvas.drawLine(
    [
      [0, 0],
      [radius, 0],
    ],
    { stroke: 'highlight' },
  );
  canvas.drawCircle([0, 0], 3, { fill: 'highlight' });
  drawLabelToward(canvas, figure.radius.label, [radius / 2, radii[1] - 3], DOWN, {
    color: 'highlight',
  });
}
