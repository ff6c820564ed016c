/** In points, with y increasing downwards. */
export type Point = [x: number, y: number];

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Angles in degrees, counterclockwise as seen on the screen. */
export const RIGHT = 0;
export const UP = 90;
export const LEFT = 180;
export const DOWN = 270;

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function createRange(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

export function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function movePoint([x, y]: Point, angle: number, distance: number): Point {
  const radians = (angle * Math.PI) / 180;
  return [x + distance * Math.cos(radians), y - distance * Math.sin(radians)];
}

export function getAngle(from: Point, to: Point): number {
  return (Math.atan2(from[1] - to[1], to[0] - from[0]) * 180) / Math.PI;
}

export function getDistance(from: Point, to: Point): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

export function listSegments(points: Point[]): [Point, Point][] {
  return points.slice(1).map((point, index) => [points[index] ?? point, point]);
}

/** Samples an elliptical arc every 6 degrees or less. */
export function getArcPoints(
  center: Point,
  [radiusX, radiusY]: Point,
  startAngle: number,
  endAngle: number,
): Point[] {
  const segmentCount = Math.max(Math.ceil(Math.abs(endAngle - startAngle) / 6), 1);
  return createRange(segmentCount + 1).map((index) => {
    const angle = startAngle + ((endAngle - startAngle) * index) / segmentCount;
    const [x, y] = movePoint([0, 0], angle, 1);
    return [center[0] + x * radiusX, center[1] + y * radiusY];
  });
}

export function createCenteredBox([x, y]: Point, width: number, height: number): Box {
  return { x: x - width / 2, y: y - height / 2, width, height };
}

export function getCenter({ x, y, width, height }: Box): Point {
  return [x + width / 2, y + height / 2];
}

export function hasOverlap(first: Box, second: Box): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}
