import { createMaskNearInk, WHITE, type GrayImage } from './gray-image';

const BLOCK_SIZE = 4;
/** A pixel is ink when it has this fraction of the darkness of the darkest pixel near it. */
const LOCAL_DARKNESS_FRACTION = 0.5;
/** Where nothing is this dark, there is only the paper's grain. */
const MIN_LOCAL_DARKNESS = 90;
const MIN_DARKNESS = 40;
const SHARPENING_RADIUS = 2;
const SHARPENING_GAIN = 2.5;

function getNeighbourhoodMean({ width, pixels }: GrayImage, index: number): number {
  let sum = 0;
  for (let deltaY = -SHARPENING_RADIUS; deltaY <= SHARPENING_RADIUS; deltaY++) {
    for (let deltaX = -SHARPENING_RADIUS; deltaX <= SHARPENING_RADIUS; deltaX++) {
      sum += pixels[index + deltaY * width + deltaX] ?? WHITE;
    }
  }
  return sum / (2 * SHARPENING_RADIUS + 1) ** 2;
}

/**
 * Returns 1 for ink and 0 for paper. Blur leaves a hairline lighter than the gap between two bold
 * strokes, so each pixel is sharpened first and the threshold is local.
 */
export function binarizeImage(image: GrayImage): GrayImage {
  const searchArea = { blockSize: BLOCK_SIZE, radius: 1, maxLevel: WHITE - MIN_LOCAL_DARKNESS };
  return createMaskNearInk(image, searchArea, (index, localLevel) => {
    const level = image.pixels[index] ?? WHITE;
    if (WHITE - level < MIN_DARKNESS) return false;
    const darkness = WHITE - level + SHARPENING_GAIN * (getNeighbourhoodMean(image, index) - level);
    return darkness >= (WHITE - localLevel) * LOCAL_DARKNESS_FRACTION;
  });
}
