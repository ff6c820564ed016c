import { interpolatePoint, listSegments, type Point } from '../canvas/geometry';
import { createScale, type Scale } from '../canvas/scale';
import type { DiagramOfType } from '../diagram-schema';

type Graph = DiagramOfType<'functionGraph'>;
export type Curve = Graph['curves'][number];

export const PLOT_WIDTH = 264;
export const PLOT_HEIGHT = 190;

/** Drops the samples near an asymptote, which would flatten the rest of the curve. */
function removeOutliers(values: number[]): number[] {
  const sorted = values.toSorted((first, second) => first - second);
  const tailCount = Math.floor(sorted.length * 0.1);
  const low = sorted[tailCount] ?? 0;
  const high = sorted.at(-1 - tailCount) ?? 0;
  const tolerance = high - low;
  return tolerance === 0
    ? values
    : values.filter((value) => value >= low - tolerance && value <= high + tolerance);
}

/** Adds zero when that at most doubles the range, so that the axis is in view. */
function includeNearbyZero(values: number[]): number[] {
  const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
  const distance = Math.max(minimum, -maximum);
  return minimum === maximum || distance <= maximum - minimum ? [...values, 0] : values;
}

export function createGraphScales({ curves, markers, shadedArea }: Graph): [x: Scale, y: Scale] {
  const solidCurves = curves.filter((curve) => !curve.isDashed);
  const mainCurves = solidCurves.length > 0 ? solidCurves : curves;
  const xValues = [...curves.flatMap(({ points }) => points), ...markers].map(({ x }) => x);
  const yValues = [
    ...mainCurves.flatMap(({ points }) => removeOutliers(points.flatMap(({ y }) => y ?? []))),
    ...markers.map(({ y }) => y),
    ...(shadedArea ? [0] : []),
  ];
  const margin = curves.length === 0 ? 0.15 : 0;
  return [
    createScale(includeNearbyZero(xValues), { length: PLOT_WIDTH, maxIntervalCount: 12, margin }),
    createScale(includeNearbyZero(yValues), {
      length: PLOT_HEIGHT,
      maxIntervalCount: 9,
      margin: 0.03,
    }),
  ];
}

/** Detects a pole between two samples: a large difference across zero, against the slope on both sides. */
function hasPoleBefore(points: Curve['points'], index: number): boolean {
  const getY = (offset: number): number => points[index + offset]?.y ?? NaN;
  const difference = getY(0) - getY(-1);
  const neighborChanges = [getY(-1) - getY(-2), getY(1) - getY(0)];
  return (
    getY(-1) * getY(0) < 0 &&
    neighborChanges.every(
      (change) => change * difference < 0 && Math.abs(change) < Math.abs(difference),
    )
  );
}

/** Splits a curve at its gaps and poles. */
export function listBranches({ points }: Curve): Point[][] {
  const branches: Point[][] = [[]];
  points.forEach(({ x, y }, index) => {
    if (y === null || hasPoleBefore(points, index)) branches.push([]);
    if (y !== null) branches.at(-1)?.push([x, y]);
  });
  return branches;
}

/** Returns the parts of a polyline whose coordinate on `axis` (0 is x, 1 is y) is within a range. */
export function clipPolyline(
  points: Point[],
  axis: 0 | 1,
  minimum: number,
  maximum: number,
): Point[][] {
  const parts: Point[][] = [];
  let isContinuing = false;
  for (const [from, to] of listSegments(points)) {
    const change = to[axis] - from[axis];
    const isLevelInside = from[axis] >= minimum && from[axis] <= maximum;
    const crossings =
      change === 0
        ? [0, isLevelInside ? 1 : 0]
        : [(minimum - from[axis]) / change, (maximum - from[axis]) / change];
    const entry = Math.max(Math.min(...crossings), 0);
    const exit = Math.min(Math.max(...crossings), 1);
    if (entry < exit) {
      if (!isContinuing) parts.push([interpolatePoint(from, to, entry)]);
      parts.at(-1)?.push(interpolatePoint(from, to, exit));
    }
    isContinuing = entry < exit && exit === 1;
  }
  return parts;
}
