/** Rejoins characters whose hairlines were lost, before their parts are taken for signs. */
import { getHeight, getOverlapX, getOverlapY, getUnion, getWidth } from '../box';
import { isSign, isStructure, mergeInk, type Item } from './items';
import { groupLinked } from './link-items';

function areFragments(first: Item, second: Item, textHeight: number): boolean {
  const [overlapX, overlapY] = [getOverlapX(first, second), getOverlapY(first, second)];
  if (overlapX < 0 || overlapY < -1) return false;
  const union = getUnion([first, second]);
  const fitsOneCharacter =
    getWidth(union) < 0.95 * textHeight && getHeight(union) < 1.12 * textHeight;
  const hasGlyph = first.kind === 'glyph' || second.kind === 'glyph';
  if (isStructure(first) || isStructure(second)) return false;
  // The period of "7." can be tucked under the digit, but only by a part of its width.
  const narrowerWidth = Math.min(getWidth(first), getWidth(second));
  const isPeriodAtRight = [first, second].some(
    (item) =>
      isSign(item, '.') &&
      item.right === union.right &&
      item.bottom > union.bottom - 0.1 * textHeight,
  );
  return fitsOneCharacter && hasGlyph && overlapX >= (isPeriodAtRight ? 0.8 : 0.3) * narrowerWidth;
}

export function joinFragments(items: readonly Item[], textHeight: number): Item[] {
  return groupLinked(items, (first, second) => areFragments(first, second, textHeight)).flatMap(
    (parts): Item[] => (parts.length === 1 ? parts : [{ kind: 'glyph', ...mergeInk(parts) }]),
  );
}
