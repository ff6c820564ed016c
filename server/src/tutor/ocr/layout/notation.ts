/** Converts a row of items to a tree whose leaves are known signs and runs for Tesseract. */
import {
  getCenterX,
  getCenterY,
  getHeight,
  getOverlapX,
  getUnion,
  getWidth,
  type Box,
} from '../box';
import { splitAtBoundaries } from '../collections';
import {
  createSign,
  isSign,
  isStructure,
  mergeInk,
  type Glyph,
  type Item,
  type Sign,
  type Structure,
} from './items';
import { measureRow, type RowMetrics } from './row-metrics';
import { isCross } from './shapes';

/** Adjacent glyphs on one baseline. */
export interface Run extends Box, RowMetrics {
  kind: 'run';
  glyphs: Glyph[];
}

export interface Group extends Box {
  kind: Structure['kind'] | 'exponent';
  rows: NotationNode[][];
}

/** `hasSpaceBefore` says whether the page has a space between the node and the previous one. */
export type NotationNode = (Run | Sign | Group) & { hasSpaceBefore: boolean };

/** Joins the parts of i, j, ?, %, a colon, and a character that blur has broken. */
function mergeStackedParts(items: readonly Item[], digitHeight: number): Item[] {
  const isPart = (item: Item): boolean =>
    item.kind === 'glyph' || (isSign(item, '.-') && getWidth(item) < 0.7 * digitHeight);
  const areStacked = (first: Item, second: Item): boolean =>
    isPart(first) &&
    isPart(second) &&
    getOverlapX(first, second) > 0.55 * Math.min(getWidth(first), getWidth(second));
  return splitAtBoundaries(items, (previous, current) => !areStacked(previous, current)).flatMap(
    (parts): Item[] => {
      if (parts.length === 1) return parts;
      const isColon = parts.length === 2 && parts.every((part) => isSign(part, '.'));
      const ink = mergeInk(parts);
      return [isColon ? { kind: 'sign', text: ':', ...ink } : { kind: 'glyph', ...ink }];
    },
  );
}

/** Tells apart the signs that differ only in their position on the line. */
function resolveByPosition(item: Item, { baselineY, digitHeight }: RowMetrics): Item {
  const elevation = (baselineY - getCenterY(item)) / digitHeight;
  const [width, height] = [getWidth(item) / digitHeight, getHeight(item) / digitHeight];
  const withText = (text: string): Sign => ({ ...item, kind: 'sign', text });
  if (isSign(item, '□')) return withText('_');
  if (isSign(item, '-')) return elevation < 0.1 || width > 1.8 ? withText('_') : item;
  if (isSign(item, '.') || (item.kind === 'glyph' && height < 0.58 && width < 0.36)) {
    if (elevation > 0.82) return item.kind === 'glyph' && height > 0.48 ? item : withText("'");
    if (elevation > 0.25) return withText('·');
    const descends = item.bottom - baselineY > 0.1 * digitHeight && height > 1.25 * width;
    return withText(descends ? ',' : '.');
  }
  const isSolid = (item.components[0]?.area ?? 0) > 0.65 * getWidth(item) * getHeight(item);
  if (item.kind === 'glyph' && isSolid && height > 1.15 && width < 0.22) return withText('|');
  return item;
}

function isRaised(item: Item, { baselineY, digitHeight }: RowMetrics): boolean {
  const clearance = (baselineY - item.bottom) / digitHeight;
  if (isSign(item, '-+')) return baselineY - getCenterY(item) > 0.72 * digitHeight;
  if (isSign(item, '()π')) return clearance > 0.15;
  if (item.kind === 'sign') return false;
  // The slash of x^(1/2) reaches below its digits.
  if (baselineY - item.top > 1.15 * digitHeight && clearance > 0.1) return true;
  return clearance > 0.28 && baselineY - item.top > 0.88 * digitHeight;
}

/** A narrow character such as 1 has wide side bearings, so its gaps count from a wider box. */
function getGap(left: Box, right: Box, digitHeight: number): number {
  const getRadius = (box: Box): number =>
    Math.max(getWidth(box), getHeight(box) > 0.6 * digitHeight ? 0.6 * digitHeight : 0) / 2;
  return (getCenterX(right) - getRadius(right) - getCenterX(left) - getRadius(left)) / digitHeight;
}

const MIN_SPACE = 0.4;

function hasSpaceAt(items: readonly Item[], index: number, digitHeight: number): boolean {
  const [beforePrevious, previous, current] = [items[index - 2], items[index - 1], items[index]];
  if (!previous || !current) return false;
  const gap = getGap(previous, current, digitHeight);
  if (isSign(current, '.,:')) return gap > 2 * MIN_SPACE;
  // A decimal point is midway between its digits, whatever the font's spacing.
  if (beforePrevious && isSign(previous, '.,')) {
    return gap > Math.max(0.1, getGap(beforePrevious, previous, digitHeight)) + 0.2;
  }
  return gap > MIN_SPACE;
}

/** In text heights. Numerators and exponents are often set smaller than their line. */
const SCRIPT_SIZE = 0.7;

function parseItems(items: Item[], metrics: RowMetrics, isExponent: boolean): Run | Sign | Group {
  const box = getUnion(items);
  const [first] = items;
  if (isExponent) {
    return { kind: 'exponent', ...box, rows: [parseRow(items, SCRIPT_SIZE * metrics.digitHeight)] };
  }
  if (first?.kind === 'sign') return first;
  if (first?.kind === 'glyph' && items.length === 1 && first.components.every(isCross)) {
    // A cross above the baseline is an operator. One on the baseline may be the letter.
    const isAboveBaseline = metrics.baselineY - first.bottom > 0.12 * metrics.digitHeight;
    return createSign(isAboveBaseline ? '×' : 'x', items);
  }
  if (first && isStructure(first)) {
    const rows = first.rows.map((row) => parseRow(row, metrics.digitHeight));
    return { kind: first.kind, ...box, rows };
  }
  return { kind: 'run', ...box, ...metrics, glyphs: items.filter((item) => item.kind === 'glyph') };
}

/** `lineMetrics` is for items that are only a part of their line. */
export function parseRow(
  sourceItems: readonly Item[],
  expectedHeight: number,
  lineMetrics?: RowMetrics,
): NotationNode[] {
  const mergedItems = mergeStackedParts(sourceItems, expectedHeight);
  const metrics = lineMetrics ?? measureRow(mergedItems, expectedHeight);
  const items = mergedItems.map((item) => resolveByPosition(item, metrics));

  const raisedItems = new Set<Item>();
  items.forEach((item, index) => {
    const previous = items[index - 1];
    const isNearBase = previous && item.left - previous.right < 0.7 * metrics.digitHeight;
    if (isNearBase && !isSign(previous, '.,=') && isRaised(item, metrics)) raisedItems.add(item);
  });

  const groups = splitAtBoundaries(items, (previous, current, index) => {
    if (raisedItems.has(previous) || raisedItems.has(current)) {
      return raisedItems.has(previous) !== raisedItems.has(current);
    }
    const areGlyphs = previous.kind === 'glyph' && current.kind === 'glyph';
    return !areGlyphs || hasSpaceAt(items, index, metrics.digitHeight);
  });
  let startIndex = 0;
  return groups.map((group) => {
    const hasSpaceBefore = hasSpaceAt(items, startIndex, metrics.digitHeight);
    startIndex += group.length;
    const isExponent = group.some((item) => raisedItems.has(item) && item.kind !== 'sign');
    return { ...parseItems(group, metrics, isExponent), hasSpaceBefore };
  });
}

export function collectRuns(nodes: readonly NotationNode[]): Run[] {
  return nodes.flatMap((node) => {
    if (node.kind === 'run') return [node];
    return node.kind === 'sign' ? [] : node.rows.flatMap(collectRuns);
  });
}
