import { getQuantile } from '../collections';
import { eraseTexture } from './erase-texture';
import {
  createImage,
  createPipeline,
  filterExtreme,
  getBlockMinima,
  readGrayImage,
  WHITE,
  type GrayImage,
} from './gray-image';

const BACKGROUND_REDUCTION = 5;
/** In reduced pixels. Dark areas wider than twice this are shadows, and narrower ones are ink. */
const CLOSING_RADIUS = 5;
/** Areas darker than this fraction of the paper's level are the desk. */
const MIN_PAPER_FRACTION = 0.25;
/** A step in the background to less than this fraction is an edge. Shadows are softer. */
const MAX_EDGE_RATIO = 0.62;
const INK_BLOCK_SIZE = 8;

export interface FlattenedImage {
  /** White paper and black ink. */
  image: GrayImage;
  /** The paper's brightness in the photo, from 0 to 255. */
  paperLevel: number;
  /** How much darker the ink is than the paper's grain, from 0 to 1. */
  inkContrast: number;
  /** The fraction of the photo that is texture or noise. */
  textureShare: number;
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

/** Returns 0 for the desk and for the page's edge, which would otherwise look like a line of ink. */
function findPaper(background: GrayImage, paperLevel: number): Uint8Array {
  const minima = filterExtreme(background, 2, 'minimum').pixels;
  const maxima = filterExtreme(background, 2, 'maximum').pixels;
  return minima.map((level, index) =>
    Number(
      level > MIN_PAPER_FRACTION * paperLevel && level > MAX_EDGE_RATIO * (maxima[index] ?? 0),
    ),
  );
}

/** Divides `photo` by its background, then stretches the range from ink to paper. */
export async function flattenLighting(photo: GrayImage): Promise<FlattenedImage> {
  const { width, height } = photo;
  const reducedBackground = await estimateBackground(photo);
  const paperLevel = getQuantile(reducedBackground.pixels, 0.9);
  const background = await readGrayImage(
    createPipeline(reducedBackground).resize(width, height, { fit: 'fill', kernel: 'linear' }),
  );
  const paperMask = findPaper(reducedBackground, paperLevel);

  const image = createImage(width, height, WHITE);
  const { pixels } = image;
  for (let y = 0; y < height; y++) {
    const maskOffset = Math.floor(y / BACKGROUND_REDUCTION) * reducedBackground.width;
    for (let x = 0; x < width; x++) {
      if (!paperMask[maskOffset + Math.floor(x / BACKGROUND_REDUCTION)]) continue;
      const index = y * width + x;
      const ratio = (photo.pixels[index] ?? 0) / (background.pixels[index] ?? WHITE);
      pixels[index] = Math.min(WHITE, WHITE * ratio);
    }
  }

  const textureShare = eraseTexture(image);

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
  return { image, paperLevel, inkContrast: range / WHITE, textureShare };
}
