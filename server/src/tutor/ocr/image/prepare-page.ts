import { getHeight, type Box } from '../box';
import type { ProblemRegion } from '../../tutor-engine';
import { binarizeImage } from './binarize';
import { estimateTextHeight, findComponents, findSpans, type Component } from './components';
import { darkenFaintBars, darkenHairlines, hasJoinedFragments } from './darken-hairlines';
import { estimateSkew } from './estimate-skew';
import { createPipeline, readGrayImage, type GrayImage } from './gray-image';
import { measureEdgeWidth } from './measure-blur';
import { removeRules } from './remove-rules';

const TARGET_TEXT_HEIGHT = 28;
const MAX_INK_LEVEL = 150;
/** In text heights. With softer edges than this, digits are misread with high confidence. */
const MAX_EDGE_WIDTH = 0.15;
const MAX_PIXEL_COUNT = 9_000_000;
/** More than these is noise or texture. A full page of small print has about 5,000 components. */
const MAX_SPAN_COUNT = 500_000;
const MAX_COMPONENT_COUNT = 8000;

/** A deskewed page at a standard text size. */
export interface Page {
  image: GrayImage;
  components: Component[];
  textHeight: number;
  /** Converts a box on `image` to fractions of the photo. */
  mapToPhoto(box: Box): ProblemRegion['boundingBox'];
}

/** Noise and JPEG ringing beside a character are lighter than any printed mark. */
function hasDarkPixel({ spans }: Component, { width, pixels }: GrayImage): boolean {
  return spans.some(({ y, left, right }) =>
    pixels.subarray(y * width + left, y * width + right).some((level) => level <= MAX_INK_LEVEL),
  );
}

export function findInk(image: GrayImage): Component[] {
  const spans = findSpans(binarizeImage(image));
  if (spans.length > MAX_SPAN_COUNT) return [];
  return findComponents(spans).filter((component) => hasDarkPixel(component, image));
}

type Size = Pick<GrayImage, 'width' | 'height'>;

/** `rotated` is `source` after a clockwise rotation by `degrees` about its center. */
export function mapToSource(
  box: Box,
  rotated: Size,
  source: Size,
  degrees: number,
): ProblemRegion['boundingBox'] {
  const radians = (degrees * Math.PI) / 180;
  const [sine, cosine] = [Math.sin(radians), Math.cos(radians)];
  const corners = [box.left, box.right].flatMap((x) =>
    [box.top, box.bottom].map((y) => ({ x: x - rotated.width / 2, y: y - rotated.height / 2 })),
  );
  const getFraction = (offset: number, size: number): number =>
    Math.min(1, Math.max(0, 0.5 + offset / size));
  const xValues = corners.map(({ x, y }) => getFraction(x * cosine + y * sine, source.width));
  const yValues = corners.map(({ x, y }) => getFraction(y * cosine - x * sine, source.height));
  const [x, y] = [Math.min(...xValues), Math.min(...yValues)];
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

/** Turns `flattened` clockwise by `orientation` degrees. Returns null when it has no sharp text. */
export async function preparePage(flattened: GrayImage, orientation: number): Promise<Page | null> {
  const oriented =
    orientation === 0
      ? flattened
      : await readGrayImage(createPipeline(flattened).rotate(orientation));
  const originalInk = findInk(oriented);
  const darkenedInk = findInk(darkenHairlines(oriented));
  const hasHairlines = hasJoinedFragments(originalInk, darkenedInk);
  const sourceComponents = hasHairlines ? darkenedInk : originalInk;
  const sourceTextHeight = estimateTextHeight(sourceComponents);
  const characters = sourceComponents.filter(
    (component) => getHeight(component) < 3 * sourceTextHeight,
  );
  if (characters.length === 0 || characters.length > MAX_COMPONENT_COUNT) return null;

  const degrees = orientation - estimateSkew(characters, sourceTextHeight);
  const scale = Math.min(
    TARGET_TEXT_HEIGHT / sourceTextHeight,
    Math.sqrt(MAX_PIXEL_COUNT / flattened.pixels.length),
  );
  const scaled = await readGrayImage(
    createPipeline(flattened).resize(Math.ceil(flattened.width * scale)),
  );
  const deskewed = await readGrayImage(
    createPipeline(scaled).rotate(degrees, { background: 'white' }),
  );
  const image = hasHairlines ? darkenHairlines(deskewed) : darkenFaintBars(deskewed);

  const ink = findInk(image);
  const textHeight = estimateTextHeight(ink);
  const components = removeRules(ink, textHeight);
  if (components.length > MAX_COMPONENT_COUNT) return null;
  if (measureEdgeWidth(image, components) > MAX_EDGE_WIDTH * textHeight) return null;
  const size = { width: scaled.width, height: scaled.height };
  return {
    image,
    components,
    textHeight,
    mapToPhoto: (box) => mapToSource(box, image, size, degrees),
  };
}
