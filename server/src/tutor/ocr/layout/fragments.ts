/** Rejoins characters whose hairlines were lost, before their parts are taken for signs. */
import { getHeight, getOverlapX, getOverlapY, getUnion, getWidth, type Box } from '../box';
import { isSign, isStructure, mergeInk, type Item } from './items';
import { groupLinked } from './link-items';
import { hasInkNear } from './shapes';

/** In text heights. */
const MAX_CHARACTER_WIDTH = 0.95;
const MAX_CHARACTER_HEIGHT = 1.14;
const MAX_BREAK_LENGTH = 0.11;
const MAX_SERIF_DISTANCE = 0.25;
const MAX_PART_HEIGHT = 0.85;

function isPeriodAtRight(item: Item, union: Box, textHeight: number): boolean {
  return (
    isSign(item, '.') && item.right === union.right && item.bottom > union.bottom - 0.1 * textHeight
  );
}

/** True for parts that are side by side and nearly touch, such as the stem and the bowl of a b. */
function areSplitAtJunction(left: Item, right: Item, textHeight: number): boolean {
  // The bar of a 7 would otherwise be a minus sign.
  if (isSign(left, '-') && right.kind === 'glyph')
    return (
      Math.abs(right.top - left.top) < 0.1 * textHeight &&
      getOverlapX(left, right) > -MAX_BREAK_LENGTH * textHeight
    );
  // The bold stroke of a y has the shape of a closing parenthesis.
  const isLetterPart = left.kind === 'glyph' || isSign(left, ')');
  // Of the y's other stroke, only the serif may be left.
  const isSerif =
    Math.abs(right.top - left.top) < 0.1 * textHeight &&
    getHeight(right) < 0.45 * textHeight &&
    !isSign(right, '-');
  const isShortPart = right.kind === 'glyph' && getHeight(right) < MAX_PART_HEIGHT * textHeight;
  if (!isLetterPart || !(isSerif || isShortPart)) return false;
  const radius = (isSerif ? MAX_SERIF_DISTANCE : MAX_BREAK_LENGTH) * textHeight;
  return right.components
    .flatMap((component) => component.spans)
    .some((span) =>
      left.components.some((part) => hasInkNear(part, span.left + 0.5, span.y + 0.5, radius)),
    );
}

function areFragments(first: Item, second: Item, textHeight: number): boolean {
  if (getOverlapY(first, second) < -1 || isStructure(first) || isStructure(second)) return false;
  const union = getUnion([first, second]);
  const fitsOneCharacter =
    getWidth(union) < MAX_CHARACTER_WIDTH * textHeight &&
    getHeight(union) < MAX_CHARACTER_HEIGHT * textHeight;
  if (!fitsOneCharacter) return false;
  // The period of "7." can be tucked under the digit, but only by a part of its width.
  const hasPeriod = [first, second].some((item) => isPeriodAtRight(item, union, textHeight));
  const narrowerWidth = Math.min(getWidth(first), getWidth(second));
  const hasGlyph = first.kind === 'glyph' || second.kind === 'glyph';
  if (hasGlyph && getOverlapX(first, second) >= (hasPeriod ? 0.8 : 0.3) * narrowerWidth)
    return true;
  return first.left < second.left
    ? areSplitAtJunction(first, second, textHeight)
    : areSplitAtJunction(second, first, textHeight);
}

export function joinFragments(items: readonly Item[], textHeight: number): Item[] {
  return groupLinked(items, (first, second) => areFragments(first, second, textHeight)).flatMap(
    (parts): Item[] => (parts.length === 1 ? parts : [{ kind: 'glyph', ...mergeInk(parts) }]),
  );
}
