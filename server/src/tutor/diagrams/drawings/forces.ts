import type { ColorToken } from '../../svg/markup';
import { type Canvas, measureText } from '../canvas/canvas';
import { DOWN, getArcPoints, LEFT, movePoint, type Point, RIGHT, UP } from '../canvas/geometry';
import { drawLabelAround, drawLabelToward } from '../canvas/labels';
import { drawArrow, GUIDE_STYLE } from '../canvas/marks';
import type { DiagramOfType } from '../diagram-schema';

type Vector = DiagramOfType<'vectors'>['vectors'][number];

interface PositionedVector extends Vector {
  start: Point;
  tip: Point;
  color: ColorToken;
}

const ORIGIN: Point = [0, 0];
const MIN_ARROW_LENGTH = 22;
const BODY_HALF_HEIGHT = 21;

function layOutVectors(
  vectors: Vector[],
  maxLength: number,
  getStart: (vector: Vector, index: number) => Point,
): PositionedVector[] {
  const largestMagnitude = Math.max(...vectors.map(({ magnitude }) => magnitude));
  return vectors.map((vector, index) => {
    const start = getStart(vector, index);
    const length = Math.max((vector.magnitude / largestMagnitude) * maxLength, MIN_ARROW_LENGTH);
    const color = vector.isHighlighted ? 'highlight' : 'primaryText';
    return { ...vector, start, tip: movePoint(start, vector.angleDegrees, length), color };
  });
}

function drawLabelledArrows(canvas: Canvas, vectors: PositionedVector[]): void {
  // Longest first, so that a shorter arrow in the same direction stays visible.
  for (const { start, tip, color } of vectors.toSorted(
    (first, second) => second.magnitude - first.magnitude,
  )) {
    drawArrow(canvas, [start, tip], color, 3);
  }
  for (const { label, tip, angleDegrees, color } of vectors) {
    const isHorizontal = Math.abs(Math.sin((angleDegrees * Math.PI) / 180)) < 0.2;
    // A long label in line with a horizontal arrow would widen the drawing.
    const angle = isHorizontal && measureText(label) > 50 ? UP : angleDegrees;
    drawLabelAround(canvas, label, tip, angle, { color, fontSize: 14 });
  }
}

export function drawFreeBody(canvas: Canvas, diagram: DiagramOfType<'freeBody'>): void {
  const slope = diagram.surfaceAngleDegrees ?? 0;
  const halfWidth = Math.max(measureText(diagram.bodyLabel, { fontSize: 14 }) / 2 + 7, 26);
  const getBodyPoint = (along: number, above: number): Point =>
    movePoint(movePoint(ORIGIN, slope, along), slope + UP, above);

  if (diagram.surfaceAngleDegrees !== null) {
    const [lowEnd, highEnd] = [
      getBodyPoint(-110, -BODY_HALF_HEIGHT - 1),
      getBodyPoint(110, -BODY_HALF_HEIGHT - 1),
    ];
    const groundY = lowEnd[1] + (slope < 5 ? 8 : 0);
    canvas.drawPolygon([lowEnd, highEnd, [highEnd[0], groundY], [lowEnd[0], groundY]], {
      fill: 'border',
    });
    canvas.drawLine([lowEnd, highEnd], { stroke: 'muted' });
  }

  const getStart = ({ angleDegrees }: Vector, index: number): Point => {
    // Forces in the same direction are drawn side by side.
    const isParallel = (other: Vector): boolean => (other.angleDegrees - angleDegrees) % 360 === 0;
    const parallelCount = diagram.forces.filter(isParallel).length;
    const parallelIndex = diagram.forces.slice(0, index).filter(isParallel).length;
    const sideOffset = ((parallelIndex - (parallelCount - 1) / 2) * 36) / parallelCount;
    const [along, above] = movePoint(ORIGIN, angleDegrees - slope, 1);
    const edgeDistance = Math.min(halfWidth / Math.abs(along), BODY_HALF_HEIGHT / Math.abs(above));
    return movePoint(movePoint(ORIGIN, angleDegrees, edgeDistance), angleDegrees + UP, sideOffset);
  };
  const corners = [
    getBodyPoint(-halfWidth, -BODY_HALF_HEIGHT),
    getBodyPoint(halfWidth, -BODY_HALF_HEIGHT),
    getBodyPoint(halfWidth, BODY_HALF_HEIGHT),
    getBodyPoint(-halfWidth, BODY_HALF_HEIGHT),
  ];
  canvas.drawPolygon(corners, { fill: 'accent', stroke: 'accent' });
  canvas.drawText(diagram.bodyLabel, ORIGIN, { color: 'onAccent', fontSize: 14 });
  drawLabelledArrows(canvas, layOutVectors(diagram.forces, 66, getStart));
}

function drawAxes(canvas: Canvas, vectors: PositionedVector[]): void {
  const xValues = vectors.map(({ tip }) => tip[0]);
  const yValues = vectors.map(({ tip }) => tip[1]);
  const right: Point = [Math.max(...xValues, 20) + 26, 0];
  const top: Point = [0, Math.min(...yValues, -20) - 22];
  drawArrow(canvas, [[Math.min(...xValues, 0) - 16, 0], right], 'muted', 1.2);
  drawArrow(canvas, [[0, Math.max(...yValues, 0) + 16], top], 'muted', 1.2);
  const style = { color: 'muted', fontSize: 16, face: 'variable' } as const;
  canvas.drawText('x', movePoint(right, RIGHT, 9), style);
  canvas.drawText('y', movePoint(top, UP, 12), style);
}

export function drawVectors(canvas: Canvas, diagram: DiagramOfType<'vectors'>): void {
  const vectors = layOutVectors(
    diagram.vectors,
    diagram.vectors.length > 2 ? 100 : 135,
    () => ORIGIN,
  );
  drawAxes(canvas, vectors);
  const [first] = vectors;
  if (!diagram.components || !first) return drawLabelledArrows(canvas, vectors);

  const [x, y] = first.tip;
  const angle = first.angleDegrees;
  canvas.drawLine([[x, 0], first.tip, [0, y]], GUIDE_STYLE);
  if (Math.abs(x) > 8) drawArrow(canvas, [ORIGIN, [x, 0]], 'success', 2.5);
  if (Math.abs(y) > 8) drawArrow(canvas, [ORIGIN, [0, y]], 'success', 2.5);
  const { xLabel, yLabel, angleLabel } = diagram.components;
  if (angleLabel)
    canvas.drawLine(getArcPoints(ORIGIN, [26, 26], 0, angle), {
      stroke: 'muted',
      strokeWidth: 1.4,
    });
  drawLabelledArrows(canvas, vectors);
  const style = { color: 'success', fontSize: 14 } as const;
  drawLabelToward(canvas, xLabel, [x / 2, 0], y <= 0 ? DOWN : UP, style);
  drawLabelToward(canvas, yLabel, [0, y / 2], x >= 0 ? LEFT : RIGHT, style);
  drawLabelAround(canvas, angleLabel, movePoint(ORIGIN, angle / 2, 26), angle / 2, {
    fontSize: 13,
  });
}
