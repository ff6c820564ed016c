import { LRUCache } from 'lru-cache';

import { createSvg } from '../svg/markup';
import { flattenSvg, UNITS_PER_EM } from './flatten-svg';
import { parseNumbers } from './matrix';
import { NotationError } from './notation-error';
import { FONT_SIZE, typesetTex } from './typeset';

const MAX_TEX_LENGTH = 4000;
const MAX_SIDE_POINTS = 4000;
const POINTS_PER_UNIT = FONT_SIZE / UNITS_PER_EM;

/** Italic glyphs and strike-throughs extend past MathJax's box, and a native view clips them. */
const MARGIN_UNITS = 80;

const svgCache = new LRUCache<string, string>({
  maxSize: 4_000_000,
  sizeCalculation: (svg, tex) => svg.length + tex.length,
});

function convertTex(tex: string): string {
  if (tex.length > MAX_TEX_LENGTH) {
    throw new NotationError(`TeX is longer than ${MAX_TEX_LENGTH} characters.`);
  }
  const root = typesetTex(tex);
  if (!('viewBox' in root.attributes)) {
    throw new NotationError('Full-width environments are not supported; use aligned.');
  }
  const [left = 0, top = 0, contentWidth = 0, contentHeight = 0] = parseNumbers(
    String(root.attributes.viewBox),
  );
  const width = contentWidth + 2 * MARGIN_UNITS;
  const height = contentHeight + 2 * MARGIN_UNITS;
  if (Math.max(width, height) * POINTS_PER_UNIT > MAX_SIDE_POINTS) {
    throw new NotationError(`Notation is larger than ${MAX_SIDE_POINTS} points.`);
  }
  const viewBox = [left - MARGIN_UNITS, top - MARGIN_UNITS, width, height];
  return createSvg(width * POINTS_PER_UNIT, height * POINTS_PER_UNIT, viewBox, flattenSvg(root));
}

/**
 * Renders untrusted TeX as SVG that react-native-svg draws the same way on every platform.
 * Throws `NotationError` when the TeX is invalid or too large.
 */
export function renderNotation(tex: string): string {
  let svg = svgCache.get(tex);
  if (svg === undefined) {
    try {
      svg = convertTex(tex);
    } catch (cause) {
      // MathJax reports some faults, such as excessive nesting, with plain runtime errors.
      if (cause instanceof NotationError) throw cause;
      throw new NotationError('TeX could not be laid out.', { cause });
    }
    svgCache.set(tex, svg);
  }
  return svg;
}

/** Returns null when `tex` renders, and otherwise the reason. */
export function findTexError(tex: string): string | null {
  try {
    renderNotation(tex);
    return null;
  } catch (error) {
    if (error instanceof NotationError) return error.message;
    throw error;
  }
}
