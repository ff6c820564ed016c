import { createImage, filterExtreme, WHITE, type GrayImage } from './gray-image';

const BLOCK_SIZE = 40;
const MIN_MIDTONE = 0.55 * WHITE;
const MAX_MIDTONE = 0.92 * WHITE;
/** Print is mostly paper and ink, with less than this share of midtones. */
const MAX_MIDTONE_SHARE = 0.45;

/**
 * Whitens the large areas of a flattened image that are not paper with print on it, such as wood
 * grain, cloth and photographs. Returns the fraction of the image that was erased.
 */
export function eraseTexture({ width, height, pixels }: GrayImage): number {
  const blocks = createImage(Math.ceil(width / BLOCK_SIZE), Math.ceil(height / BLOCK_SIZE));
  const getBlockRows = (blockIndex: number): Uint8Array[] => {
    const left = (blockIndex % blocks.width) * BLOCK_SIZE;
    const top = Math.floor(blockIndex / blocks.width) * BLOCK_SIZE;
    return Array.from({ length: Math.min(BLOCK_SIZE, height - top) }, (_, row) => {
      const rowOffset = (top + row) * width;
      return pixels.subarray(rowOffset + left, rowOffset + Math.min(width, left + BLOCK_SIZE));
    });
  };

  blocks.pixels = blocks.pixels.map((_, blockIndex) => {
    let midtoneCount = 0;
    let pixelCount = 0;
    for (const row of getBlockRows(blockIndex).filter((_row, rowIndex) => rowIndex % 4 === 0)) {
      for (const level of row) midtoneCount += Number(level > MIN_MIDTONE && level < MAX_MIDTONE);
      pixelCount += row.length;
    }
    return Number(midtoneCount > MAX_MIDTONE_SHARE * pixelCount);
  });

  // Fill holes in the texture, drop isolated blocks, and grow what remains past the page's edge.
  const filled = filterExtreme(blocks, 1, 'maximum');
  const textured = filterExtreme(filterExtreme(filled, 2, 'minimum'), 2, 'maximum').pixels;
  textured.forEach((isTextured, blockIndex) => {
    if (isTextured) for (const row of getBlockRows(blockIndex)) row.fill(WHITE);
  });
  return textured.filter(Boolean).length / textured.length;
}
