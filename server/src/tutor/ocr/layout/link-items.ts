import { sortByTop, type Box } from '../box';
import { DisjointSets } from '../disjoint-sets';

/** Returns the groups that `areLinked` connects. Only boxes that meet vertically are compared. */
export function groupLinked<Item extends Box>(
  items: readonly Item[],
  areLinked: (first: Item, second: Item) => boolean,
): Item[][] {
  const sorted = sortByTop(items);
  const sets = new DisjointSets(sorted);
  sorted.forEach((item, index) => {
    for (let otherIndex = index + 1; otherIndex < sorted.length; otherIndex++) {
      const other = sorted[otherIndex];
      if (!other || other.top > item.bottom + 1) break;
      if (areLinked(item, other)) sets.joinSets(index, otherIndex);
    }
  });
  return sets.getSets();
}
