import { createImage, filterExtreme, getBlockMinima, WHITE, type GrayImage } from './gray-image';

const BLOCK_SIZE = 3;
/** A pixel is ink when it has this fraction of the darkness of the darkest pixel near it. */
const LOCAL_DARKNESS_FRACTION = 0.45;
const MIN_DARKNESS = 50;

/**
 * Returns 1 for ink and 0 for paper. The threshold is local, because blur leaves a thin fraction
 * bar lighter than the halo around a bold digit.
 */
export function binarize(image: GrayImage): GrayImage {
  const { width, height, pixels } = image;
  const minima = filterExtreme(getBlockMinima(image, BLOCK_SIZE), 1, 'minimum');
  const mask = createImage(width, height);
  for (let y = 0; y < height; y++) {
    const rowOffset = Math.floor(y / BLOCK_SIZE) * minima.width;
    for (let x = 0; x < width; x++) {
      const darkness = WHITE - (pixels[y * width + x] ?? 0);
      if (darkness < MIN_DARKNESS) continue;
      const localDarkness = WHITE - (minima.pixels[rowOffset + Math.floor(x / BLOCK_SIZE)] ?? 0);
      if (darkness >= localDarkness * LOCAL_DARKNESS_FRACTION) mask.pixels[y * width + x] = 1;
    }
  }
  return mask;
}
