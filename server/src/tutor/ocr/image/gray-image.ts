import sharp, { type Sharp } from 'sharp';

export const WHITE = 255;

/** One byte per pixel, row by row. */
export interface GrayImage {
  width: number;
  height: number;
  pixels: Uint8Array;
}

export function createImage(width: number, height: number, value = 0): GrayImage {
  return { width, height, pixels: new Uint8Array(width * height).fill(value) };
}

export async function readGrayImage(pipeline: Sharp): Promise<GrayImage> {
  const { data, info } = await pipeline
    .toColourspace('b-w')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: data };
}

export function createPipeline({ width, height, pixels }: GrayImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } });
}

/** Replaces each pixel with the maximum or minimum of the square of `radius` around it. */
export function filterExtreme(
  image: GrayImage,
  radius: number,
  extreme: 'maximum' | 'minimum',
): GrayImage {
  const isMaximum = extreme === 'maximum';
  // The filter is separable. Each pass filters the rows and transposes the result.
  function filterRows({ width, height, pixels }: GrayImage): GrayImage {
    const result = createImage(height, width);
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) {
        let value = isMaximum ? 0 : WHITE;
        const lastIndex = y * width + Math.min(width - 1, x + radius);
        for (let index = y * width + Math.max(0, x - radius); index <= lastIndex; index++) {
          const pixel = pixels[index] ?? 0;
          value = isMaximum ? Math.max(value, pixel) : Math.min(value, pixel);
        }
        result.pixels[x * height + y] = value;
      }
    }
    return result;
  }
  return filterRows(filterRows(image));
}

/** Returns a smaller image with the darkest value of each `blockSize` square. */
export function getBlockMinima({ width, height, pixels }: GrayImage, blockSize: number): GrayImage {
  const minima = createImage(Math.ceil(width / blockSize), Math.ceil(height / blockSize), WHITE);
  for (let y = 0; y < height; y++) {
    const rowOffset = Math.floor(y / blockSize) * minima.width;
    for (let x = 0; x < width; x++) {
      const level = pixels[y * width + x] ?? WHITE;
      if (level === WHITE) continue;
      const index = rowOffset + Math.floor(x / blockSize);
      if (level < (minima.pixels[index] ?? 0)) minima.pixels[index] = level;
    }
  }
  return minima;
}

/**
 * Returns 1 where `isMarked` holds. It is called only in the `blockSize` squares that have a pixel of
 * `maxLevel` or darker within `radius` squares, and gets the darkest such level. Most of a page is
 * blank, and is skipped.
 */
export function createMaskNearInk(
  image: GrayImage,
  { blockSize, radius, maxLevel }: { blockSize: number; radius: number; maxLevel: number },
  isMarked: (index: number, localLevel: number) => boolean,
): GrayImage {
  const { width, height } = image;
  const minima = filterExtreme(getBlockMinima(image, blockSize), radius, 'minimum');
  const mask = createImage(width, height);
  minima.pixels.forEach((localLevel, blockIndex) => {
    if (localLevel > maxLevel) return;
    const left = (blockIndex % minima.width) * blockSize;
    const top = Math.floor(blockIndex / minima.width) * blockSize;
    for (let y = top; y < Math.min(height, top + blockSize); y++) {
      for (let x = left; x < Math.min(width, left + blockSize); x++) {
        if (isMarked(y * width + x, localLevel)) mask.pixels[y * width + x] = 1;
      }
    }
  });
  return mask;
}
