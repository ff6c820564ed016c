/** Finds radicals and long divisions, whose marks differ only in the tick at the left. */
import {
  containsCenter,
  getCenterX,
  getCenterY,
  getHeight,
  getOverlapY,
  getUnion,
  getWidth,
  sortByLeft,
} from '../box';
import { splitAtBoundaries } from '../collections';
import { createStructure, type Item, type Structure } from './items';

/** True for a radical or long division bracket: a vinculum with no stroke under its right end. */
export function hasVinculum(item: Item, textHeight: number): boolean {
  if (item.kind !== 'glyph') return false;
  if (getHeight(item) < 0.9 * textHeight || getWidth(item) < 0.9 * textHeight) return false;
  const vinculumBottom = item.top + 0.25 * getHeight(item);
  const stemRight = item.right - Math.max(0.45 * textHeight, getWidth(item) - 2 * getHeight(item));
  return item.components
    .flatMap(({ spans }) => spans)
    .every(({ y, right }) => y < vinculumBottom || right < stemRight);
}

export function findVinculumStructure(
  mark: Item,
  items: readonly Item[],
  textHeight: number,
): Structure | null {
  const enclosed = items.filter((item) => containsCenter(mark, item));
  const spans = mark.components.flatMap((component) => component.spans);
  const vinculumLeft = Math.min(
    ...spans.filter(({ y }) => y < mark.top + 0.15 * getHeight(mark)).map(({ left }) => left),
  );
  const covered = enclosed.filter((item) => getCenterX(item) > vinculumLeft);
  if (!covered.some((item) => getHeight(item) > 0.4 * textHeight)) return null;
  const axisY = getCenterY(getUnion(covered));

  if (vinculumLeft - mark.left > 0.3 * textHeight) {
    const index = enclosed.filter((item) => !covered.includes(item));
    return createStructure('radical', mark, index.length ? [covered, index] : [covered], axisY);
  }
  const leftItems = items.filter(
    (item) => getCenterX(item) < mark.left && getOverlapY(item, mark) > 0.5 * getHeight(item),
  );
  const divisor = splitAtBoundaries(
    sortByLeft(leftItems),
    (previous, current) => current.left - previous.right > 0.55 * textHeight,
  ).at(-1);
  if (!divisor || mark.left - getUnion(divisor).right > textHeight) return null;
  return createStructure('longDivision', mark, [covered, divisor], axisY);
}
