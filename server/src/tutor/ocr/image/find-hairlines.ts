/** Finds strokes that are too light for any threshold, as lines that are darker than both sides. */
import { findComponents, findSpans, type Component } from './components';
import { createMaskNearInk, WHITE, type GrayImage } from './gray-image';

/** Lighter pixels than this are not part of a bold stroke. */
export const MAX_STROKE_LEVEL = 120;

const BLOCK_SIZE = 16;
/** In blocks. A line further than this from a pixel of `MAX_PRINT_LEVEL` is the grain of the desk. */
const PRINT_RADIUS = 2;
const MAX_PRINT_LEVEL = 70;
/** Horizontal, vertical and both diagonals. */
// prettier-ignore
const DIRECTIONS = [[1, 0], [0, 1], [1, 1], [1, -1]] as const;
/** In steps of a direction, from the center of a hairline to the paper beside it. */
const SIDE_DISTANCE = 2;
/** In gray levels. */
const MIN_DARKNESS = 24;
const MIN_PIXEL_CONTRAST = 6;
const MIN_LINE_CONTRAST = 10;
/** In gray levels. A pixel with this much darker ink at both ends is a gap between two characters. */
const MAX_END_CONTRAST = 25;
const MIN_AREA = 3;

/** Averaging along the line suppresses noise and keeps the line's contrast. */
function getLineMean(pixels: Uint8Array, index: number, step: number): number {
  return (
    ((pixels[index - step] ?? WHITE) + (pixels[index] ?? WHITE) + (pixels[index + step] ?? WHITE)) /
    3
  );
}

/** Returns the index offset of one step along the hairline through `index`, or null for none. */
export function findHairlineStep({ width, pixels }: GrayImage, index: number): number | null {
  const level = pixels[index] ?? WHITE;
  for (const [deltaX, deltaY] of DIRECTIONS) {
    const step = deltaY * width + deltaX;
    const sideOffset = SIDE_DISTANCE * (deltaX * width - deltaY);
    const [firstSide, secondSide] = [index - sideOffset, index + sideOffset];
    // Without this test, the edge of a bold stroke would pass on its neighbour's ink.
    const sideLevel = Math.min(pixels[firstSide] ?? WHITE, pixels[secondSide] ?? WHITE);
    if (sideLevel - level < MIN_PIXEL_CONTRAST) continue;
    const sideMean = Math.min(
      getLineMean(pixels, firstSide, step),
      getLineMean(pixels, secondSide, step),
    );
    if (sideMean - getLineMean(pixels, index, step) < MIN_LINE_CONTRAST) continue;
    const endLevel = Math.max(pixels[index - 2 * step] ?? WHITE, pixels[index + 2 * step] ?? WHITE);
    if (level - endLevel <= MAX_END_CONTRAST) return step;
  }
  return null;
}

export function findHairlines(image: GrayImage): Component[] {
  const searchArea = { blockSize: BLOCK_SIZE, radius: PRINT_RADIUS, maxLevel: MAX_PRINT_LEVEL };
  const mask = createMaskNearInk(image, searchArea, (index) => {
    const level = image.pixels[index] ?? WHITE;
    const isLight = level > MAX_STROKE_LEVEL && WHITE - level >= MIN_DARKNESS;
    return isLight && findHairlineStep(image, index) !== null;
  });
  return findComponents(findSpans(mask)).filter(({ area }) => area >= MIN_AREA);
}
