import { getCenterY, getHeight, getUnion, getWidth } from '../box';
import { getQuantile } from '../collections';
import { isStructure, type Item } from './items';

export interface RowMetrics {
  baselineY: number;
  /** The height of a digit or capital letter. */
  digitHeight: number;
}

/** The height of a lowercase x as a fraction of a digit's. */
const X_HEIGHT = 0.7;

/** Small digits, as in an exponent, are as tall as lowercase letters but narrower. */
function isLowercaseShaped(glyph: Item): boolean {
  return getWidth(glyph) > 0.8 * getHeight(glyph);
}

/** `expectedHeight` decides whether a row of equally tall glyphs is digits or lowercase letters. */
export function measureRow(items: readonly Item[], expectedHeight: number): RowMetrics {
  const glyphs = items.filter((item) => item.kind === 'glyph');
  const tallest = Math.max(...glyphs.map(getHeight));
  const characters = glyphs.filter((glyph) => getHeight(glyph) > 0.5 * tallest);
  if (characters.length === 0) {
    const axisY = items.find(isStructure)?.axisY ?? getCenterY(getUnion(items));
    return { baselineY: axisY + 0.4 * expectedHeight, digitHeight: expectedHeight };
  }

  // Exponents end above the middle of the lowest characters, and must not vote for the baseline.
  const lowY = getQuantile(
    characters.map((glyph) => glyph.bottom),
    0.8,
  );
  const onBaseline = characters.filter((glyph) => lowY - glyph.bottom < 0.4 * tallest);
  const baselineY = getQuantile(
    onBaseline.map((glyph) => glyph.bottom),
    0.4,
  );
  const ascent = getQuantile(
    onBaseline.map((glyph) => baselineY - glyph.top),
    0.9,
  );
  const isLowercase =
    ascent < 0.8 * expectedHeight && onBaseline.length < 8 && onBaseline.every(isLowercaseShaped);
  return {
    baselineY,
    digitHeight: isLowercase ? Math.min(expectedHeight, ascent / X_HEIGHT) : ascent,
  };
}
