/** Returns the value at `fraction` (0 to 1) of the sorted `values`, or 0 when there are none. */
export function getQuantile(values: ArrayLike<number>, fraction: number): number {
  const sorted = Float32Array.from(values).sort();
  return sorted[Math.min(sorted.length - 1, Math.floor(fraction * sorted.length))] ?? 0;
}

export function findMinimum<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item | undefined {
  const values = items.map(getValue);
  return items[values.indexOf(Math.min(...values))];
}

/** Splits `items` into consecutive groups, with a new group wherever `isBoundary` holds. */
export function splitAtBoundaries<Item>(
  items: readonly Item[],
  isBoundary: (previous: Item, current: Item, index: number) => boolean,
): Item[][] {
  const groups: Item[][] = [];
  items.forEach((item, index) => {
    const previous = items[index - 1];
    if (previous === undefined || isBoundary(previous, item, index)) groups.push([]);
    groups.at(-1)?.push(item);
  });
  return groups;
}
