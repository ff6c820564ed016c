/** Replaces the parts of two-dimensional notation with one item each. */
import { getOverlapX, getOverlapY, getWidth } from '../box';
import { detachFractionBar, findDiagonalFraction, findFraction } from './fractions';
import { isSign, replaceItems, type Item, type Structure } from './items';
import { findVinculumStructure, hasVinculum } from './radicals';
import { isSlash } from './shapes';
import { findVerticalArithmetic } from './vertical-arithmetic';

/** In text heights. */
const SEARCH_RADIUS = 10;

function findNearbyItems(mark: Item, items: Iterable<Item>, textHeight: number): Item[] {
  const radius = SEARCH_RADIUS * textHeight;
  return [...items].filter(
    (item) =>
      item !== mark && -getOverlapY(item, mark) < radius && -getOverlapX(item, mark) < radius,
  );
}

function replaceMarks(
  sourceItems: readonly Item[],
  marks: readonly Item[],
  textHeight: number,
  findStructure: (mark: Item, nearbyItems: Item[], textHeight: number) => Structure | null,
): Item[] {
  const items = new Set(sourceItems);
  for (const mark of marks) {
    if (!items.has(mark)) continue;
    const nearbyItems = findNearbyItems(mark, items, textHeight);
    const structure = findStructure(mark, nearbyItems, textHeight);
    if (!structure) continue;
    const components = new Set(structure.components);
    const parts = [mark, ...nearbyItems].filter((item) =>
      item.components.some((component) => components.has(component)),
    );
    replaceItems(items, parts, structure);
  }
  return [...items];
}

function findMarkedStructure(mark: Item, items: Item[], textHeight: number): Structure | null {
  if (mark.kind === 'glyph') return findVinculumStructure(mark, items, textHeight);
  return findFraction(mark, items, textHeight) ?? findVerticalArithmetic(mark, items, textHeight);
}

export function findDiagonalFractions(items: readonly Item[], textHeight: number): Item[] {
  const slashes = items.filter((item) => item.kind === 'glyph' && item.components.every(isSlash));
  return replaceMarks(items, slashes, textHeight, findDiagonalFraction);
}

export function findStructures(sourceItems: readonly Item[], textHeight: number): Item[] {
  const items = sourceItems.flatMap((item) => detachFractionBar(item, sourceItems, textHeight));
  // Narrow marks go first, so that an inner structure is one item when its container is found.
  const marks = items
    .filter((item) => isSign(item, '-') || hasVinculum(item, textHeight))
    .sort((first, second) => getWidth(first) - getWidth(second));
  return replaceMarks(items, marks, textHeight, findMarkedStructure);
}
