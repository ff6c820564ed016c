/** Groups items into lines. A wide gap ends a line, so each column has lines of its own. */
import {
  getCenterY,
  getHeight,
  getOverlapX,
  getOverlapY,
  getUnion,
  getWidth,
  sortByLeft,
  type Box,
} from '../box';
import { findMinimum, groupLinked } from '../collections';
import { isSign, isStructure, type Item } from './items';

/** In text heights. */
const MAX_WORD_GAP = 1.7;
const MAX_OPERATOR_GAP = 3.2;

interface BandedItem {
  item: Item;
  /** The item's box, with the vertical extent that a digit beside it would have. */
  band: Box;
}

function isLongBar(item: Item, textHeight: number): boolean {
  return isSign(item, '-') && getWidth(item) > 1.5 * textHeight;
}

function getBand(item: Item, textHeight: number): Box {
  const { left, right, bottom } = item;
  if (isLongBar(item, textHeight)) {
    return { left, right, top: bottom - textHeight, bottom: bottom - 0.1 * textHeight };
  }
  if (item.kind === 'glyph' && getHeight(item) < 2 * textHeight) return item;
  const centerY = isStructure(item) ? item.axisY : getCenterY(item);
  const radius = (isSign(item, '-') ? 0.25 : 0.45) * textHeight;
  return { left, right, top: centerY - radius, bottom: centerY + radius };
}

function getMaxGap(left: Item, right: Item, textHeight: number): number {
  if (left.kind === 'verticalArithmetic') return 0;
  const expectsOperand = isSign(left, '+÷') || isSign(right, '+÷=');
  const isAnswerSpace = isSign(left, '=') && (isSign(right, '□') || isLongBar(right, textHeight));
  if (expectsOperand || isAnswerSpace) return MAX_OPERATOR_GAP * textHeight;
  const glyphHeights = [left, right].map((item) => (item.kind === 'glyph' ? getHeight(item) : 0));
  return MAX_WORD_GAP * Math.max(textHeight, Math.min(...glyphHeights));
}

function areOnOneLine(first: BandedItem, second: BandedItem, textHeight: number): boolean {
  const overlap = getOverlapY(first.band, second.band);
  if (overlap <= 0) return false;
  const gap = -getOverlapX(first.band, second.band);
  const [left, right] = first.band.left <= second.band.left ? [first, second] : [second, first];
  // An exponent barely overlaps its base.
  if (gap < 0.3 * textHeight && getHeight(right.band) < 0.85 * textHeight) return true;
  return (
    overlap > 0.45 * Math.min(getHeight(first.band), getHeight(second.band)) &&
    gap < getMaxGap(left.item, right.item, textHeight)
  );
}

/** Dots, commas and accents lie between lines, so they must not link two of them. */
function isSmallMark(item: Item, textHeight: number): boolean {
  if (item.kind !== 'glyph') return isSign(item, '.');
  return getHeight(item) < 0.5 * textHeight && getWidth(item) < 0.5 * textHeight;
}

export function groupIntoLines(items: readonly Item[], textHeight: number): Item[][] {
  const bandedItems = items
    .filter((item) => !isSmallMark(item, textHeight))
    .map((item) => ({ item, band: getBand(item, textHeight) }));
  const lines = groupLinked(bandedItems, (first, second) =>
    areOnOneLine(first, second, textHeight),
  ).map((members) => ({
    box: getUnion(members.map(({ band }) => band)),
    items: members.map(({ item }) => item),
  }));

  for (const mark of items.filter((item) => isSmallMark(item, textHeight))) {
    const nearLines = lines.filter(
      ({ box }) =>
        -getOverlapX(box, mark) < 0.9 * textHeight && -getOverlapY(box, mark) < 0.35 * textHeight,
    );
    const nearest = findMinimum(
      nearLines,
      ({ box }) =>
        Math.abs(getCenterY(box) - getCenterY(mark)) - Math.min(0, getOverlapX(box, mark)),
    );
    nearest?.items.push(mark);
  }
  return lines.map((line) => sortByLeft(line.items));
}
