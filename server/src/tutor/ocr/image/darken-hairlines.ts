/** Redraws the hairlines of a high-contrast typeface, so that its characters stay in one piece. */
import { getHeight, getWidth } from '../box';
import { estimateTextHeight, type Component } from './components';
import { findHairlines, findHairlineStep, MAX_STROKE_LEVEL } from './find-hairlines';
import { WHITE, type GrayImage } from './gray-image';

const HAIRLINE_LEVEL = 90;
/** In pixels. A longer line is the ruling of the paper. */
const MAX_HAIRLINE_LENGTH = 50;
/** In pixels. A shorter line that touches no stroke is noise. A longer one is a sign such as "=". */
const MIN_SIGN_LENGTH = 9;
/** In pixels. Closer than this to a bold stroke, a hairline has only one light side. */
const MAX_JUNCTION_LENGTH = 4;
/** As a fraction of the hairline's darkness. */
const MIN_JUNCTION_DARKNESS = 0.8;
/** In pixels. */
const MAX_BAR_HEIGHT = 5;
const BAR_MARGIN = 2;
/** A darker bar is ink already, and JPEG ringing beside a stroke is lighter. */
const MIN_BAR_LEVEL = 145;
const MAX_BAR_LEVEL = 195;
/** In text heights. A lowercase letter is taller. */
const MAX_FRAGMENT_HEIGHT = 0.55;
/** As a fraction of the page's components. */
const MIN_JOINED_SHARE = 0.1;

function getLength(line: Component): number {
  return Math.max(getWidth(line), getHeight(line));
}

function getPixelIndices({ spans }: Component, imageWidth: number): number[] {
  return spans.flatMap(({ y, left, right }) =>
    Array.from({ length: right - left }, (_, offset) => y * imageWidth + left + offset),
  );
}

/** Returns the pixels after `index` up to the stroke that `step` leads into, or none without one. */
function findJunction(image: GrayImage, index: number, step: number): number[] {
  const minDarkness = MIN_JUNCTION_DARKNESS * (WHITE - (image.pixels[index] ?? WHITE));
  const indices: number[] = [];
  for (let length = 1; length <= MAX_JUNCTION_LENGTH; length++) {
    const nextIndex = index + length * step;
    if (WHITE - (image.pixels[nextIndex] ?? WHITE) < minDarkness) break;
    indices.push(nextIndex);
    if ((image.pixels[nextIndex] ?? WHITE) <= MAX_STROKE_LEVEL) return indices;
  }
  return [];
}

/** Returns the pixels of `line` and of its junctions, or none when it is noise. */
function traceHairline(image: GrayImage, line: Component): number[] {
  const indices = getPixelIndices(line, image.width);
  const junctionIndices = indices.flatMap((index) => {
    const step = findHairlineStep(image, index) ?? 0;
    return [...findJunction(image, index, step), ...findJunction(image, index, -step)];
  });
  const isPrint = junctionIndices.length > 0 || getLength(line) >= MIN_SIGN_LENGTH;
  return isPrint ? [...indices, ...junctionIndices] : [];
}

function darkenLines(image: GrayImage, lines: readonly Component[]): GrayImage {
  const pixels = Uint8Array.from(image.pixels);
  for (const line of lines) {
    if (getLength(line) > MAX_HAIRLINE_LENGTH) continue;
    for (const index of traceHairline(image, line)) {
      pixels[index] = Math.min(pixels[index] ?? WHITE, HAIRLINE_LEVEL);
    }
  }
  return { ...image, pixels };
}

export function darkenHairlines(image: GrayImage): GrayImage {
  return darkenLines(image, findHairlines(image));
}

/** True for a faint horizontal line with paper all along both of its sides. */
function isFaintBar({ width, pixels }: GrayImage, line: Component): boolean {
  if (getWidth(line) < MIN_SIGN_LENGTH || getHeight(line) > MAX_BAR_HEIGHT) return false;
  const lineLevel = Math.min(
    ...getPixelIndices(line, width).map((index) => pixels[index] ?? WHITE),
  );
  for (let y = line.top - BAR_MARGIN; y < line.bottom + BAR_MARGIN; y++) {
    const row = pixels.subarray(y * width + line.left, y * width + line.right);
    if (row.some((level) => level <= MAX_STROKE_LEVEL)) return false;
  }
  return lineLevel > MIN_BAR_LEVEL && lineLevel <= MAX_BAR_LEVEL;
}

/** In any typeface, blur can leave the small minus sign of an exponent too light to be ink. */
export function darkenFaintBars(image: GrayImage): GrayImage {
  return darkenLines(
    image,
    findHairlines(image).filter((line) => isFaintBar(image, line)),
  );
}

/**
 * True when darkening joined many fragments into characters. In any other typeface it only
 * roughens the edges and joins neighbours, so the page is better read without it.
 */
export function hasJoinedFragments(
  originalInk: readonly Component[],
  darkenedInk: readonly Component[],
): boolean {
  const textHeight = estimateTextHeight(darkenedInk);
  const countFragments = (components: readonly Component[]): number =>
    components.filter((component) => getHeight(component) < MAX_FRAGMENT_HEIGHT * textHeight)
      .length;
  const joinedCount = countFragments(originalInk) - countFragments(darkenedInk);
  return joinedCount > MIN_JOINED_SHARE * darkenedInk.length;
}
