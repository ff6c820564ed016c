import { getHeight, getOverlapY, getUnion, sortByLeft, spansCenterX, type Box } from '../box';
import { findMinimum } from '../collections';
import { isSign, type Item } from './items';

/** Returns the nearest row of items over or under `edge`, at most `maxGap` away. */
export function findRow(
  items: readonly Item[],
  edge: Box,
  direction: 'above' | 'below',
  maxGap: number,
): Item[] {
  const getGap = (item: Item): number =>
    direction === 'above' ? edge.top - item.bottom : item.top - edge.bottom;
  const candidates = items.filter(
    (item) => spansCenterX(edge, item) && getGap(item) > -0.3 * getHeight(item),
  );
  const operands = candidates.filter((item) => item.kind !== 'sign' || isSign(item, '□π'));
  const nearest = findMinimum(operands, getGap);
  if (!nearest || getGap(nearest) > maxGap) return [];
  const band = getUnion(operands.filter((item) => getOverlapY(item, nearest) > 0));
  return sortByLeft(candidates.filter((item) => getOverlapY(item, band) > 0));
}
