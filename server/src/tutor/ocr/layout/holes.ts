import { getHeight, getWidth } from '../box';
import { findComponents, findSpans, type Component } from '../image/components';
import { createImage } from '../image/gray-image';
import type { Ink } from './items';

/** Returns the paper that `ink` encloses, in coordinates relative to its box. */
export function findHoles(ink: Ink): Component[] {
  const paper = createImage(getWidth(ink), getHeight(ink), 1);
  for (const { y, left, right } of ink.components.flatMap((component) => component.spans)) {
    const rowOffset = (y - ink.top) * paper.width - ink.left;
    paper.pixels.fill(0, rowOffset + left, rowOffset + right);
  }
  return findComponents(findSpans(paper)).filter(
    ({ left, top, right, bottom, area }) =>
      area > 3 && left > 0 && top > 0 && right < paper.width && bottom < paper.height,
  );
}
