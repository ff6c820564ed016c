/** Finds fractions, radicals, long divisions and vertical arithmetic. */
import {
  containsCenter,
  getCenterX,
  getCenterY,
  getHeight,
  getOverlapY,
  getUnion,
  getWidth,
  sortByLeft,
  spansCenterX,
  type Box,
} from '../box';
import { findMinimum, splitAtBoundaries } from '../collections';
import {
  createSign,
  isSign,
  isStructure,
  mergeInk,
  replaceItems,
  type Item,
  type Structure,
} from './items';
import { hasInkNear } from './shapes';

type Direction = 'above' | 'below';

function createStructure(
  kind: Structure['kind'],
  mark: Item,
  rows: Item[][],
  axisY: number,
): Structure {
  return { kind, rows: rows.map(sortByLeft), axisY, ...mergeInk([mark, ...rows.flat()]) };
}

/** Returns the nearest row of items over or under `edge`, at most `maxGap` away. */
function findRow(items: readonly Item[], edge: Box, direction: Direction, maxGap: number): Item[] {
  const getGap = (item: Item): number =>
    direction === 'above' ? edge.top - item.bottom : item.top - edge.bottom;
  const candidates = items.filter(
    (item) => spansCenterX(edge, item) && getGap(item) > -0.3 * getHeight(item),
  );
  const operands = candidates.filter((item) => item.kind !== 'sign' || item.text === '□');
  const nearest = findMinimum(operands, getGap);
  if (!nearest || getGap(nearest) > maxGap) return [];
  const band = getUnion(operands.filter((item) => getOverlapY(item, nearest) > 0));
  return sortByLeft(candidates.filter((item) => getOverlapY(item, band) > 0));
}

/** True when the text of `row` goes on past an end of `bar`, as a line of prose does. */
function continuesPastBar(row: Item[], items: readonly Item[], textHeight: number): boolean {
  const box = getUnion(row);
  const margin = 0.2 * textHeight;
  return items.some(
    (item) =>
      item.kind === 'glyph' &&
      !row.includes(item) &&
      getOverlapY(item, box) > 0.9 * getHeight(item) &&
      item.right > box.left - margin &&
      item.left < box.right + margin,
  );
}

function findFraction(bar: Item, items: readonly Item[], textHeight: number): Structure | null {
  const width = getWidth(bar);
  const rows = (['above', 'below'] as const).map((direction) =>
    findRow(items, bar, direction, 0.95 * textHeight),
  );
  if (rows.some((row) => row.length === 0)) return null;
  const boxes = rows.map(getUnion);
  const widestRow = Math.max(...boxes.map(getWidth));
  const isCentered = boxes.every(
    (box) => Math.abs(getCenterX(box) - getCenterX(bar)) < 0.25 * textHeight + 0.08 * width,
  );
  const fitsBar = widestRow < width + 0.3 * textHeight && widestRow > width - 2 * textHeight;
  if (!isCentered || !fitsBar) return null;
  if (rows.every((row) => continuesPastBar(row, items, textHeight))) return null;
  if (isMinusBetweenLines(bar, boxes, items, textHeight)) return null;
  return createStructure('fraction', bar, rows, getCenterY(bar));
}

/** In closely spaced lines, a minus sign has characters over and under it, and text beside those. */
function isMinusBetweenLines(
  bar: Item,
  boxes: Box[],
  items: readonly Item[],
  textHeight: number,
): boolean {
  const totalGap = boxes.reduce((sum, box) => sum - getOverlapY(box, bar), 0);
  if (getWidth(bar) > 1.3 * textHeight || totalGap < 1.2 * textHeight) return false;
  return boxes.some((box) =>
    items.some(
      (item) =>
        !containsCenter(box, item) &&
        getOverlapY(item, box) > 0.9 * getHeight(item) &&
        item.right > box.left - 0.8 * textHeight &&
        item.left < box.right + 0.8 * textHeight,
    ),
  );
}

/** A multiplication cross has no template, because only its position tells it from an x. */
function readStackOperator(item: Item, digitHeight: number): Item | null {
  if (isSign(item, '+-÷')) return item;
  const [component] = item.components;
  const aspect = getWidth(item) / getHeight(item);
  const isCross =
    component &&
    item.kind === 'glyph' &&
    aspect > 0.7 &&
    getHeight(item) < 0.9 * digitHeight &&
    hasInkNear(component, getCenterX(item), getCenterY(item), 2) &&
    !hasInkNear(component, getCenterX(item), item.top, 0.1 * getHeight(item));
  return isCross ? createSign('×', [item]) : null;
}

const MAX_STACK_ROW_COUNT = 5;

function findVerticalArithmetic(
  bar: Item,
  items: readonly Item[],
  textHeight: number,
): Structure | null {
  const barWithOperator = { ...bar, left: bar.left - 1.2 * textHeight };
  const lastRow = findRow(items, barWithOperator, 'above', 1.6 * textHeight);
  const [firstItem, ...operand] = lastRow;
  if (!firstItem || operand.length === 0 || operand.some((item) => isSign(item, '+=-')))
    return null;
  const lastBox = getUnion(operand);
  const digitHeight = Math.max(...operand.map(getHeight));
  const operator = readStackOperator(firstItem, digitHeight);
  if (!operator) return null;

  const rows = [[operator, ...operand]];
  let edge = { ...lastBox, left: operator.left, right: bar.right };
  let maxGap = 1.8 * digitHeight;
  while (rows.length < MAX_STACK_ROW_COUNT) {
    // A label can stand at the left of the first row.
    const row = splitAtBoundaries(
      findRow(items, edge, 'above', maxGap),
      (previous, current) => current.left - previous.right > digitHeight || isSign(previous, ')'),
    ).at(-1);
    if (!row || Math.abs(getUnion(row).right - lastBox.right) > 1.2 * digitHeight) break;
    if (row.some((item) => isSign(item, '=-+÷') || isStructure(item))) break;
    const between = { ...edge, top: getUnion(row).bottom, bottom: edge.top };
    if (
      items.some((item) => isSign(item, '-') && containsCenter(between, item) && item !== operator)
    )
      break;
    // The rows of one problem are evenly spaced.
    maxGap = getHeight(between) + 0.3 * digitHeight;
    rows.unshift(row);
    edge = { ...edge, top: getUnion(row).top };
  }
  if (rows.length < 2) return null;
  return createStructure('verticalArithmetic', bar, rows, edge.top + digitHeight / 2);
}

/** True for a radical or long division bracket: a roof that ends at the right with no wall. */
function hasRoof(item: Item, textHeight: number): boolean {
  const [component] = item.components;
  if (!component || item.kind !== 'glyph') return false;
  if (getHeight(item) < 0.9 * textHeight || getWidth(item) < textHeight) return false;
  const roofBottom = item.top + 0.25 * getHeight(item);
  const wallRight = item.right - Math.max(0.45 * textHeight, getWidth(item) - 2 * getHeight(item));
  return component.spans.every(({ y, right }) => y < roofBottom || right < wallRight);
}

function findRoofedStructure(
  mark: Item,
  items: readonly Item[],
  textHeight: number,
): Structure | null {
  const enclosed = items.filter((item) => containsCenter(mark, item));
  const spans = mark.components.flatMap((component) => component.spans);
  const roofLeft = Math.min(
    ...spans.filter(({ y }) => y < mark.top + 0.15 * getHeight(mark)).map(({ left }) => left),
  );
  const covered = enclosed.filter((item) => getCenterX(item) > roofLeft);
  if (!covered.some((item) => getHeight(item) > 0.4 * textHeight)) return null;
  const axisY = getCenterY(getUnion(covered));

  if (roofLeft - mark.left > 0.3 * textHeight) {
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

export function findStructures(sourceItems: readonly Item[], textHeight: number): Item[] {
  const items = new Set(sourceItems);
  // Narrow marks go first, so that an inner structure is one item when its container is found.
  const marks = sourceItems
    .filter((item) => isSign(item, '-') || hasRoof(item, textHeight))
    .sort((first, second) => getWidth(first) - getWidth(second));
  for (const mark of marks) {
    if (!items.has(mark)) continue;
    const nearby = [...items].filter(
      (item) => item !== mark && -getOverlapY(item, mark) < 10 * textHeight,
    );
    const structure =
      mark.kind === 'glyph'
        ? findRoofedStructure(mark, nearby, textHeight)
        : (findFraction(mark, nearby, textHeight) ??
          findVerticalArithmetic(mark, nearby, textHeight));
    if (!structure) continue;
    const components = new Set(structure.components);
    const parts = [mark, ...nearby].filter((item) =>
      item.components.some((component) => components.has(component)),
    );
    replaceItems(items, parts, structure);
  }
  return [...items];
}
