import { type Canvas, getTextBox, type TextStyle } from './canvas';
import { getAngle, interpolatePoint, movePoint, type Point } from './geometry';

const LABEL_GAP = 7;

/** Tried in this order for each distance. */
const ANGLE_OFFSETS = [0, 45, -45, 90, -90, 135, -135, 180];

export const TICK_LABEL_STYLE: TextStyle = { color: 'muted', fontSize: 13, face: 'regular' };

/** Returns the centre of a label whose nearest edge is `gap` away from `anchor`. */
function getLabelCenter(
  text: string,
  anchor: Point,
  angle: number,
  gap: number,
  style: TextStyle,
): Point {
  const { width, height } = getTextBox(text, anchor, style);
  const [x, y] = movePoint(anchor, angle, gap);
  const [directionX, directionY] = movePoint([0, 0], angle, 1);
  const largerComponent = Math.max(Math.abs(directionX), Math.abs(directionY));
  return [
    x + ((directionX / largerComponent) * width) / 2,
    y + ((directionY / largerComponent) * height) / 2,
  ];
}

/** Draws `text` at the first free one of `centers`, or else at the least crowded one. */
export function drawAtBestCenter(
  canvas: Canvas,
  text: string,
  centers: Point[],
  style: TextStyle = {},
): void {
  let best: { center: Point; cost: number } | undefined;
  for (const center of centers) {
    const cost = canvas.getOverlapCost(getTextBox(text, center, style));
    if (!best || cost < best.cost) best = { center, cost };
    if (cost === 0) break;
  }
  if (best) canvas.drawText(text, best.center, style);
}

/** Draws a label in the direction of `angle` from `anchor`, or around it where that is occupied. */
export function drawLabelAround(
  canvas: Canvas,
  text: string,
  anchor: Point,
  angle: number,
  style: TextStyle = {},
): void {
  const centers = [1, 2, 3.5, 5].flatMap((gapFactor) =>
    ANGLE_OFFSETS.map((offset) =>
      getLabelCenter(text, anchor, angle + offset, LABEL_GAP * gapFactor, style),
    ),
  );
  drawAtBestCenter(canvas, text, centers, style);
}

/** Draws a label in the direction of `angle` from `anchor`, further out where that is occupied. */
export function drawLabelToward(
  canvas: Canvas,
  text: string,
  anchor: Point,
  angle: number,
  style: TextStyle = {},
): void {
  const centers = Array.from({ length: 40 }, (_, index) =>
    getLabelCenter(text, anchor, angle, LABEL_GAP + index * 4, style),
  );
  drawAtBestCenter(canvas, text, centers, style);
}

/** Labels a segment on its right-hand side, which is the outside of a counterclockwise outline. */
export function drawSideLabel(
  canvas: Canvas,
  text: string,
  [from, to]: [Point, Point],
  style: TextStyle = {},
): void {
  drawLabelToward(canvas, text, interpolatePoint(from, to, 0.5), getAngle(from, to) - 90, style);
}

/** For a label that may be left out, such as a tick's. */
export function drawTextIfFree(canvas: Canvas, text: string, point: Point, style: TextStyle): void {
  if (canvas.getOverlapCost(getTextBox(text, point, style)) === 0) {
    canvas.drawText(text, point, style);
  }
}
