import { getQuantile } from '../collections';
import {
  createImage,
  createPipeline,
  filterExtreme,
  getBlockMinima,
  readGrayImage,
  WHITE,
  type GrayImage,
} from './gray-image';

const BACKGROUND_REDUCTION = 4;
/** In reduced pixels. Dark areas wider than twice this are shadows, and narrower ones are ink. */
const CLOSING_RADIUS = 7;
/** Areas darker than this fraction of the paper's level are the desk. */
const MIN_PAPER_FRACTION = 0.25;
const INK_BLOCK_SIZE = 8;

export interface FlattenedImage {
  /** White paper and black ink. */
  image: GrayImage;
  /** The paper's brightness in the photo, from 0 to 255. */
  paperLevel: number;
  /** How much darker the ink is than the paper's grain, from 0 to 1. */
  inkContrast: number;
}

/** A morphological closing removes the ink and keeps the edges of shadows in place. */
async function estimateBackground(photo: GrayImage): Promise<GrayImage> {
  const reduced = await readGrayImage(
    createPipeline(photo).resize(
      Math.ceil(photo.width / BACKGROUND_REDUCTION),
      Math.ceil(photo.height / BACKGROUND_REDUCTION),
      { fit: 'fill', kernel: 'linear' },
    ),
  );
  const dilated = filterExtreme(reduced, CLOSING_RADIUS, 'maximum');
  return filterExtreme(dilated, CLOSING_RADIUS, 'minimum');
}

/** Divides `photo` by its background, then stretches the range from ink to paper. */
export async function flattenLighting(photo: GrayImage): Promise<FlattenedImage> {
  const { width, height } = photo;
  const reducedBackground = await estimateBackground(photo);
  const paperLevel = getQuantile(reducedBackground.pixels, 0.9);
  const background = await readGrayImage(
    createPipeline(reducedBackground).resize(width, height, { fit: 'fill', kernel: 'linear' }),
  );

  const image = createImage(width, height, WHITE);
  const { pixels } = image;
  for (let index = 0; index < pixels.length; index++) {
    const level = background.pixels[index] ?? 0;
    if (level <= paperLevel * MIN_PAPER_FRACTION) continue;
    pixels[index] = Math.min(WHITE, (WHITE * (photo.pixels[index] ?? 0)) / level);
  }

  const blockMinima = getBlockMinima(image, INK_BLOCK_SIZE).pixels;
  const grainLevel = getQuantile(blockMinima, 0.7);
  const darkestLevel = getQuantile(blockMinima, 0.0003);
  const inkLevel = getQuantile(
    blockMinima.filter((level) => level <= (grainLevel + darkestLevel) / 2),
    0.3,
  );
  const range = Math.max(1, grainLevel - inkLevel);
  const levels = Uint8ClampedArray.from(
    { length: WHITE + 1 },
    (_, level) => (WHITE * (level - inkLevel)) / range,
  );
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] = levels[pixels[index] ?? 0] ?? 0;
  }
  return { image, paperLevel, inkContrast: range / WHITE };
}
