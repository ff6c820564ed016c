import { containsCenter, getCenterX, getCenterY, getHeight, getUnion, getWidth } from '../box';
import { splitAtBoundaries } from '../collections';
import {
  createSign,
  createStructure,
  isSign,
  isStructure,
  type Item,
  type Structure,
} from './items';
import { findRow } from './rows';
import { hasInkNear } from './shapes';

/** In this position, any x is a multiplication sign. */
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

export function findVerticalArithmetic(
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
