import { getCenterY, getHeight, getUnion, getWidth } from '../box';
import { getQuantile } from '../collections';
import { isStructure, type Item } from './items';
import { isSlash } from './shapes';

export interface RowMetrics {
  baselineY: number;
  /** The height of a digit or capital letter. */
  digitHeight: number;
}

/** The height of a lowercase x as a fraction of a digit's. */
const X_HEIGHT = 0.7;

/** The distance from the baseline up to a fraction bar, in digit heights. */
const AXIS_HEIGHT = 0.4;

/** `expectedHeight` decides whether a row of equally tall glyphs is digits or lowercase letters. */
export function measureRow(items: readonly Item[], expectedHeight: number): RowMetrics {
  const axisY = items.find(isStructure)?.axisY;
  const glyphs = items.filter(
    (item) =>
      item.kind === 'glyph' && item.bottom > (axisY ?? 0) && !item.components.every(isSlash),
  );
  if (glyphs.length === 0) {
    const baselineY = (axisY ?? getCenterY(getUnion(items))) + AXIS_HEIGHT * expectedHeight;
    return { baselineY, digitHeight: expectedHeight };
  }

  const tallest = Math.max(...glyphs.map(getHeight));
  const characters = glyphs.filter((glyph) => getHeight(glyph) > 0.5 * tallest);
  // Exponents end above the middle of the lowest characters, and must not vote for the baseline.
  const bottoms = characters.map((glyph) => glyph.bottom);
  const lowY = getQuantile(bottoms, bottoms.length > 10 ? 0.8 : 1);
  const onBaseline = characters.filter(
    (glyph) => lowY - glyph.bottom < 0.42 * Math.max(tallest, expectedHeight),
  );
  const baselineY = getQuantile(
    onBaseline.map((glyph) => glyph.bottom),
    0.4,
  );
  const ascent = getQuantile(
    onBaseline.map((glyph) => baselineY - glyph.top),
    0.9,
  );
  // Small digits, as in an exponent, are as tall as lowercase letters but narrower.
  const isLowercase =
    ascent < 0.8 * expectedHeight && onBaseline.every((glyph) => getWidth(glyph) > 0.8 * ascent);
  return {
    baselineY,
    digitHeight: isLowercase ? Math.min(expectedHeight, ascent / X_HEIGHT) : ascent,
  };
}

/** Chinese characters fall apart into strokes, but all of them fill the same square. */
export function measureHanRow(items: readonly Item[]): RowMetrics {
  const top = getQuantile(
    items.map((item) => item.top),
    0.1,
  );
  const bottom = getQuantile(
    items.map((item) => item.bottom),
    0.9,
  );
  return {
    baselineY: bottom - 0.1 * (bottom - top),
    digitHeight: Math.max(1, 0.82 * (bottom - top)),
  };
}
