import {
  containsCenter,
  getCenterX,
  getCenterY,
  getHeight,
  getOverlapX,
  getOverlapY,
  getUnion,
  getWidth,
  type Box,
} from '../box';
import { createComponent, findComponents } from '../image/components';
import { createStructure, type Item, type Structure } from './items';
import { findRow } from './rows';
import { classifyComponent, hasInkNear } from './shapes';

/** True when the text of `row` goes on past an end of `bar`, as a line of prose does. */
function continuesPastBar(row: Item[], items: readonly Item[], textHeight: number): boolean {
  const box = getUnion(row);
  const margin = 0.2 * textHeight;
  return items.some(
    (item) =>
      item.kind === 'glyph' &&
      !row.includes(item) &&
      getOverlapY(item, box) > 0.9 * getHeight(item) &&
      item.right > box.left - margin &&
      item.left < box.right + margin,
  );
}

export function findFraction(
  bar: Item,
  items: readonly Item[],
  textHeight: number,
): Structure | null {
  const width = getWidth(bar);
  const rows = (['above', 'below'] as const).map((direction) =>
    findRow(items, bar, direction, 0.95 * textHeight),
  );
  if (rows.some((row) => row.length === 0)) return null;
  const boxes = rows.map(getUnion);
  if (boxes.some((box) => getHeight(box) < 0.3 * textHeight)) return null;
  const widestRow = Math.max(...boxes.map(getWidth));
  const isCentered = boxes.every(
    (box) => Math.abs(getCenterX(box) - getCenterX(bar)) < 0.25 * textHeight + 0.08 * width,
  );
  const fitsBar = widestRow < width + 0.3 * textHeight && widestRow > width - 2 * textHeight;
  if (!isCentered || !fitsBar) return null;
  if (rows.every((row) => continuesPastBar(row, items, textHeight))) return null;
  if (isMinusBetweenLines(bar, boxes, items, textHeight)) return null;
  return createStructure('fraction', bar, rows, getCenterY(bar));
}

/** In closely spaced lines, a minus sign has characters over and under it, and text beside those. */
function isMinusBetweenLines(
  bar: Item,
  boxes: Box[],
  items: readonly Item[],
  textHeight: number,
): boolean {
  const totalGap = boxes.reduce((sum, box) => sum - getOverlapY(box, bar), 0);
  if (getWidth(bar) > 1.3 * textHeight || totalGap < 1.2 * textHeight) return false;
  return boxes.some((box) =>
    items.some(
      (item) =>
        !containsCenter(box, item) &&
        getOverlapY(item, box) > 0.9 * getHeight(item) &&
        item.right > box.left - 0.8 * textHeight &&
        item.left < box.right + 0.8 * textHeight,
    ),
  );
}

/** Splits a fraction bar from a numerator or denominator that touches it, such as the tail of a y. */
export function detachFractionBar(item: Item, items: readonly Item[], textHeight: number): Item[] {
  const [component] = item.components;
  const width = getWidth(item);
  if (!component || item.kind !== 'glyph' || width < 0.6 * textHeight) return [item];
  const barSpans = component.spans.filter(({ left, right }) => right - left > 0.85 * width);
  if (barSpans.length === 0) return [item];
  const barComponent = createComponent(barSpans);
  if (getHeight(barComponent) > 0.25 * textHeight) return [item];

  const otherSpans = component.spans.filter(
    ({ y }) => y < barComponent.top - 1 || y > barComponent.bottom,
  );
  const parts = findComponents(otherSpans).map((part) => classifyComponent(part, textHeight));
  const box = getUnion(parts);
  // A T has a bar too, but only a stem under it.
  const isOperand = getHeight(box) > 0.55 * textHeight && getWidth(box) > 0.4 * textHeight;
  if (!isOperand || getWidth(box) > 0.92 * width) return [item];
  const bar = classifyComponent(barComponent, textHeight);
  const others = [...items.filter((other) => other !== item), ...parts];
  const fraction = findFraction(bar, others, textHeight);
  const isTight = fraction?.rows
    .map(getUnion)
    .every(
      (row) => getHeight(row) > 0.55 * textHeight && -getOverlapY(row, bar) < 0.55 * textHeight,
    );
  return isTight ? [bar, ...parts] : [item];
}

/** Finds a fraction such as ½, whose small digits overlap the slash. */
export function findDiagonalFraction(
  slash: Item,
  items: readonly Item[],
  textHeight: number,
): Structure | null {
  if (getHeight(slash) < 0.85 * textHeight) return null;
  const digits = items.filter(
    (item) =>
      item.kind === 'glyph' &&
      getHeight(item) < 0.75 * getHeight(slash) &&
      getOverlapX(item, slash) > 0 &&
      getOverlapY(item, slash) > 0.6 * getHeight(item),
  );
  const numerator = digits.find(
    (item) => item.left < slash.left + 1 && item.top < slash.top + 0.2 * textHeight,
  );
  const denominator = digits.find(
    (item) =>
      item !== numerator && getCenterY(item) > getCenterY(slash) && item.right >= slash.right,
  );
  // The ring of a percent sign is empty in the middle.
  const isDigit = numerator?.components.some((part) =>
    hasInkNear(part, getCenterX(part), getCenterY(part), 0.12 * getWidth(part)),
  );
  if (!numerator || !denominator || !isDigit) return null;
  return createStructure('fraction', slash, [[numerator], [denominator]], getCenterY(slash));
}
