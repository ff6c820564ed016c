import type { Component } from '../image/components';
import { joinCompoundSigns } from './compound-signs';
import { removeEnclosures } from './enclosures';
import { detachExponent } from './exponents';
import { joinFragments } from './fragments';
import type { Item } from './items';
import { groupIntoLines } from './lines';
import { detachMinusSign } from './minus-signs';
import { classifyComponent } from './shapes';
import { findDiagonalFractions, findStructures } from './structures';

/** Returns the items of each line, from left to right. The lines are in no particular order. */
export function findLines(components: readonly Component[], textHeight: number): Item[][] {
  const shapes = components
    .map((component) => classifyComponent(component, textHeight))
    .flatMap((item) => detachMinusSign(item, textHeight))
    .flatMap((item) => detachExponent(item, textHeight));
  const signs = joinCompoundSigns(removeEnclosures(shapes, textHeight), textHeight);
  const characters = joinFragments(findDiagonalFractions(signs, textHeight), textHeight);
  const items = findStructures(characters, textHeight);
  return groupIntoLines(items, textHeight).filter((line) =>
    line.some((item) => item.kind !== 'sign'),
  );
}
