/** Copies ink from the page to a single line at one size, the only layout Tesseract reads well. */
import { getUnion, getWidth } from '../box';
import type { Component } from '../image/components';
import { createImage, WHITE, type GrayImage } from '../image/gray-image';
import type { RowMetrics } from '../layout/row-metrics';

export interface StripPart extends RowMetrics {
  components: Component[];
}

/** A part's left edge on the strip and on the page, and its magnification. */
export interface Placement {
  left: number;
  pageLeft: number;
  scale: number;
}

export interface Strip {
  image: GrayImage;
  placements: Placement[];
}

const STRIP_HEIGHT = 48;
const BASELINE_Y = 36;
const MARGIN = 4;
/** Limits the magnification, and so the strip's width, for a row of specks. */
const MIN_SOURCE_HEIGHT = 9;
const PART_GAP = 16;
const EDGE_TOLERANCE = 5;
export const STRIP_DIGIT_HEIGHT = 28;
/** The gray edge around a component's ink that is copied with it. */
const CROP_MARGIN = 2;

/** Returns the part's own pixels on white, without ink that belongs to its neighbours. */
function cropPart(page: GrayImage, part: StripPart): GrayImage & { left: number; top: number } {
  const box = getUnion(part.components);
  const [left, top] = [box.left - CROP_MARGIN, box.top - CROP_MARGIN];
  const crop = createImage(
    getWidth(box) + 2 * CROP_MARGIN,
    box.bottom - box.top + 2 * CROP_MARGIN,
    WHITE,
  );
  for (const span of part.components.flatMap((component) => component.spans)) {
    for (let y = span.y - CROP_MARGIN; y <= span.y + CROP_MARGIN; y++) {
      for (let x = span.left - CROP_MARGIN; x < span.right + CROP_MARGIN; x++) {
        crop.pixels[(y - top) * crop.width + x - left] = page.pixels[y * page.width + x] ?? WHITE;
      }
    }
  }
  return { ...crop, left, top };
}

function getPixel({ width, height, pixels }: GrayImage, x: number, y: number): number {
  const isInside = x >= 0 && x < width && y >= 0 && y < height;
  return isInside ? (pixels[y * width + x] ?? WHITE) : WHITE;
}

function sampleBilinear(image: GrayImage, x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const weight = x - column;
  const upper =
    getPixel(image, column, row) * (1 - weight) + getPixel(image, column + 1, row) * weight;
  const lower =
    getPixel(image, column, row + 1) * (1 - weight) + getPixel(image, column + 1, row + 1) * weight;
  return upper + (lower - upper) * (y - row);
}

/** Returns the index of the part that a character starting at `x` on the strip belongs to. */
export function findPartIndex(placements: readonly Placement[], x: number): number {
  return placements.findLastIndex(({ left }) => left <= x + EDGE_TOLERANCE);
}

export function drawStrip(
  page: GrayImage,
  parts: readonly StripPart[],
  digitHeight = STRIP_DIGIT_HEIGHT,
): Strip {
  let nextLeft = MARGIN;
  const placements = parts.map((part) => {
    const crop = cropPart(page, part);
    const scale = digitHeight / Math.max(MIN_SOURCE_HEIGHT, part.digitHeight);
    const left = nextLeft;
    const right = left + Math.ceil(crop.width * scale);
    nextLeft = right + PART_GAP;
    return { left, right, crop, scale, baselineY: part.baselineY - crop.top };
  });

  const image = createImage(nextLeft - PART_GAP + MARGIN, STRIP_HEIGHT, WHITE);
  for (const { left, right, crop, scale, baselineY } of placements) {
    for (let y = 0; y < STRIP_HEIGHT; y++) {
      const sourceY = baselineY + (y + 0.5 - BASELINE_Y) / scale - 0.5;
      for (let x = left; x < right; x++) {
        const sourceX = (x + 0.5 - left) / scale - 0.5;
        image.pixels[y * image.width + x] = Math.round(sampleBilinear(crop, sourceX, sourceY));
      }
    }
  }
  return {
    image,
    placements: placements.map(({ left, crop, scale }) => ({ left, pageLeft: crop.left, scale })),
  };
}
