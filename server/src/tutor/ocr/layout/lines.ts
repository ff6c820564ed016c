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
import { findMinimum } from '../collections';
import { isSign, isStructure, type Item } from './items';
import { groupLinked } from './link-items';

/** In text heights. */
const MAX_WORD_GAP = 1.7;
const MAX_DOT_GAP = 2.4;
const MAX_MINUS_GAP = 2.4;
const MAX_OPERATOR_GAP = 3.2;
const MAX_EXPONENT_LENGTH = 4;

/** An item's box, with the vertical extent that a digit beside it would have. */
interface Band extends Box {
  item: Item;
}

function isLongBar(item: Item, textHeight: number): boolean {
  return isSign(item, '-') && getWidth(item) > 1.5 * textHeight;
}

function getBand(item: Item, textHeight: number): Box {
  const { left, right, top, bottom } = item;
  if (isLongBar(item, textHeight)) {
    return { left, right, top: bottom - textHeight, bottom: bottom - 0.1 * textHeight };
  }
  if (isSign(item, '.') || (item.kind === 'glyph' && getHeight(item) < 2 * textHeight))
    return { left, right, top, bottom };
  const centerY = isStructure(item) ? item.axisY : getCenterY(item);
  const radius = (isSign(item, '-') ? 0.25 : 0.45) * textHeight;
  return { left, right, top: centerY - radius, bottom: centerY + radius };
}

function getMaxGap(left: Item, right: Item, textHeight: number): number {
  if (left.kind === 'verticalArithmetic') return 0;
  const expectsOperand = isSign(left, '+÷') || isSign(right, '+÷=');
  const isAnswerSpace = isSign(left, '=') && (isSign(right, '□') || isLongBar(right, textHeight));
  if (expectsOperand || isAnswerSpace) return MAX_OPERATOR_GAP * textHeight;
  // An exponent is too high to link to the minus sign after it, so its base must reach that far.
  if (left.kind === 'glyph' && isSign(right, '-')) return MAX_MINUS_GAP * textHeight;
  const glyphHeights = [left, right].map((item) => (item.kind === 'glyph' ? getHeight(item) : 0));
  return MAX_WORD_GAP * Math.max(textHeight, Math.min(...glyphHeights));
}

function areOnOneLine(first: Band, second: Band, textHeight: number): boolean {
  const overlap = getOverlapY(first, second);
  const gap = -getOverlapX(first, second);
  const [left, right] = first.left <= second.left ? [first, second] : [second, first];
  // An exponent barely overlaps its base.
  if (gap < 0.3 * textHeight && getHeight(right) < textHeight) return true;
  return (
    overlap > 0.45 * Math.min(getHeight(first), getHeight(second)) &&
    gap < getMaxGap(left.item, right.item, textHeight)
  );
}

/** Dots, commas and accents lie between lines, so they must not link two of them. */
function isSmallMark(item: Item, textHeight: number): boolean {
  if (item.kind !== 'glyph') return isSign(item, '.');
  return getHeight(item) < 0.5 * textHeight && getWidth(item) < 0.5 * textHeight;
}

/** A multiplication dot is level with the middle of its neighbours, and bridges the gap between them. */
function isBridgedByDot(dot: Band, other: Band, textHeight: number): boolean {
  return (
    !isSmallMark(other.item, textHeight) &&
    Math.abs(getCenterY(dot.item) - getCenterY(other)) < 0.5 * getHeight(other) &&
    -getOverlapX(dot.item, other) < MAX_DOT_GAP * textHeight
  );
}

function areLinked(first: Band, second: Band, textHeight: number): boolean {
  if (getOverlapY(first, second) <= 0 || -getOverlapX(first, second) > 4 * textHeight) return false;
  if (isSign(first.item, '.')) return isBridgedByDot(first, second, textHeight);
  if (isSign(second.item, '.')) return isBridgedByDot(second, first, textHeight);
  const hasMark = isSmallMark(first.item, textHeight) || isSmallMark(second.item, textHeight);
  return !hasMark && areOnOneLine(first, second, textHeight);
}

/** True for a dot on the baseline of the character before it. */
function isPeriod(dot: Item, items: readonly Item[], textHeight: number): boolean {
  return (
    isSign(dot, '.') &&
    items.some(
      (item) =>
        item.kind === 'glyph' &&
        item.left < dot.left &&
        dot.left - item.right < 0.6 * textHeight &&
        Math.abs(item.bottom - dot.bottom) < 0.2 * textHeight &&
        getHeight(item) > 0.82 * textHeight,
    )
  );
}

/** The space after a word starts at its period or comma. */
function extendOverPunctuation(band: Band, marks: readonly Item[], textHeight: number): Band {
  if (band.item.kind !== 'glyph') return band;
  const punctuation = marks.find(
    (mark) =>
      mark.left > band.left &&
      mark.left - band.right < 0.6 * textHeight &&
      Math.abs(mark.top - band.bottom) < 0.45 * textHeight,
  );
  return { ...band, right: Math.max(band.right, punctuation?.right ?? 0) };
}

interface Line {
  box: Box;
  items: Item[];
}

/** An exponent can be too high to link to its line, above all on a tall bracket: (2/3)². */
function attachHighExponents(lines: readonly Line[], textHeight: number): Line[] {
  const isBaseOf = (item: Item, exponent: Box): boolean =>
    (isSign(item, ')]') || (item.kind === 'glyph' && getHeight(exponent) < textHeight)) &&
    Math.abs(exponent.left - item.right) < (item.kind === 'sign' ? 0.7 : 0.4) * textHeight &&
    Math.abs(getCenterY(exponent) - item.top) < 0.5 * textHeight &&
    exponent.top < item.top;
  return lines.filter((line) => {
    if (line.items.length > MAX_EXPONENT_LENGTH) return true;
    const baseLine = lines.find(
      (other) => other !== line && other.items.some((item) => isBaseOf(item, line.box)),
    );
    baseLine?.items.push(...line.items);
    return !baseLine;
  });
}

export function groupIntoLines(items: readonly Item[], textHeight: number): Item[][] {
  const smallMarks = items.filter((item) => isSmallMark(item, textHeight));
  const periods = new Set(items.filter((item) => isPeriod(item, items, textHeight)));
  const groups = groupLinked(
    items.map((item) =>
      extendOverPunctuation({ ...getBand(item, textHeight), item }, smallMarks, textHeight),
    ),
    (first, second) =>
      !periods.has(first.item) && !periods.has(second.item) && areLinked(first, second, textHeight),
  ).map((members) => ({
    box: getUnion(members),
    items: members.map(({ item }) => item),
  }));
  const marks = groups.filter((group) =>
    group.items.every((item) => isSmallMark(item, textHeight)),
  );
  const lines = attachHighExponents(
    groups.filter((group) => !marks.includes(group)),
    textHeight,
  );

  for (const mark of marks.flatMap((group) => group.items)) {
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
