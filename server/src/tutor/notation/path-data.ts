import { LRUCache } from 'lru-cache';
import svgPath from 'svgpath';

import type { Matrix } from './matrix';

interface Outline {
  startX: number;
  startY: number;
  /** The commands after the first move. They are relative, so they are valid at any position. */
  commands: string;
}

const outlineCache = new LRUCache<string, Outline>({ max: 2000 });

function createOutline(pathData: string, [a, b, c, d]: Matrix): Outline {
  const relativeData = svgPath(pathData).matrix([a, b, c, d, 0, 0]).round(0).rel().toString();
  const [move = '', startX, startY] = /^M(-?\d+) ?(-?\d+)/.exec(relativeData) ?? [];
  return {
    startX: Number(startX),
    startY: Number(startY),
    commands: relativeData.slice(move.length),
  };
}

/** Returns compact path data with integer coordinates, which can be appended to other path data. */
export function transformPathData(pathData: string, matrix: Matrix): string {
  const [a, b, c, d, offsetX, offsetY] = matrix;
  const key = `${a} ${b} ${c} ${d} ${pathData}`;
  let outline = outlineCache.get(key);
  if (!outline) {
    outline = createOutline(pathData, matrix);
    outlineCache.set(key, outline);
  }
  const { startX, startY, commands } = outline;
  return `M${Math.round(startX + offsetX)} ${Math.round(startY + offsetY)}${commands}`;
}

/**
 * Clips the straight middle piece of a stretched bracket, brace or arrow to `viewBox`, by moving
 * every point that is outside of it onto its edge.
 */
export function clipPathData(pathData: string, matrix: Matrix, viewBox: number[]): string {
  const [left = 0, top = 0, width = 0, height = 0] = viewBox;
  const clampX = (x: number): number => Math.min(Math.max(x, left), left + width);
  const clampY = (y: number): number => Math.min(Math.max(y, top), top + height);
  let clippedData = '';
  svgPath(pathData)
    .unshort()
    .matrix(matrix)
    .abs()
    .iterate(([command, ...values]) => {
      const clampedValues = values.map((value, index) =>
        command === 'V' || index % 2 === 1 ? clampY(value) : clampX(value),
      );
      clippedData += command + clampedValues.join(' ');
    });
  return clippedData;
}
