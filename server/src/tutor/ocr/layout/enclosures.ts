/** Handles outlines around text: small frames, and the circle of a label such as ③. */
import { getCenterX, getCenterY, getHeight, getWidth, type Box } from '../box';
import type { Item } from './items';
import { hasInkNear } from './shapes';

function isInside(inner: Box, outer: Box): boolean {
  return (
    inner.left > outer.left &&
    inner.right < outer.right &&
    inner.top > outer.top &&
    inner.bottom < outer.bottom
  );
}

function isOutline(item: Item, items: readonly Item[], textHeight: number): boolean {
  const [component] = item.components;
  if (!component || getHeight(item) < 1.15 * textHeight || getWidth(item) < textHeight)
    return false;
  const [x, y, radius] = [getCenterX(item), getCenterY(item), 0.15 * textHeight];
  return (
    hasInkNear(component, item.left, y, radius) &&
    hasInkNear(component, item.right, y, radius) &&
    hasInkNear(component, x, item.top, radius) &&
    hasInkNear(component, x, item.bottom, radius) &&
    items.some(
      (other) =>
        other.kind === 'glyph' && getHeight(other) > 0.5 * textHeight && isInside(other, item),
    )
  );
}

/** Drops frames, and replaces the outline of a label with the ")" of an ordinary label. */
export function removeEnclosures(items: readonly Item[], textHeight: number): Item[] {
  return items.flatMap((item): Item[] => {
    if (!isOutline(item, items, textHeight)) return [item];
    const isLabel = getWidth(item) < 1.2 * getHeight(item) && getHeight(item) < 2.6 * textHeight;
    return isLabel
      ? [{ ...item, kind: 'sign', text: ')', left: item.right - 1, components: [] }]
      : [];
  });
}
