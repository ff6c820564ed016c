import type { Component } from '../image/components';
import { joinCompoundSigns } from './compound-signs';
import type { Item } from './items';
import { groupIntoLines } from './lines';
import { classifyComponent } from './shapes';
import { findStructures } from './structures';

/** Returns the items of each line, from left to right. The lines are in no particular order. */
export function findLines(components: readonly Component[], textHeight: number): Item[][] {
  const shapes = components.map((component) => classifyComponent(component, textHeight));
  const items = findStructures(joinCompoundSigns(shapes, textHeight), textHeight);
  return groupIntoLines(items, textHeight);
}
