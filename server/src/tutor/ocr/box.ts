/** A rectangle in pixels. `right` and `bottom` are exclusive. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function getWidth(box: Box): number {
  return box.right - box.left;
}

export function getHeight(box: Box): number {
  return box.bottom - box.top;
}

export function getCenterX(box: Box): number {
  return (box.left + box.right) / 2;
}

export function getCenterY(box: Box): number {
  return (box.top + box.bottom) / 2;
}

export function getUnion(boxes: readonly Box[]): Box {
  return {
    left: Math.min(...boxes.map((box) => box.left)),
    top: Math.min(...boxes.map((box) => box.top)),
    right: Math.max(...boxes.map((box) => box.right)),
    bottom: Math.max(...boxes.map((box) => box.bottom)),
  };
}

/** A negative result is the size of the horizontal gap. */
export function getOverlapX(first: Box, second: Box): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

/** A negative result is the size of the vertical gap. */
export function getOverlapY(first: Box, second: Box): number {
  return Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
}

export function spansCenterX(outer: Box, inner: Box): boolean {
  return getCenterX(inner) >= outer.left && getCenterX(inner) <= outer.right;
}

export function containsCenter(outer: Box, inner: Box): boolean {
  const centerY = getCenterY(inner);
  return spansCenterX(outer, inner) && centerY >= outer.top && centerY <= outer.bottom;
}

export function sortByLeft<Item extends Box>(items: readonly Item[]): Item[] {
  return items.toSorted((first, second) => first.left - second.left);
}

export function sortByTop<Item extends Box>(items: readonly Item[]): Item[] {
  return items.toSorted((first, second) => first.top - second.top);
}
