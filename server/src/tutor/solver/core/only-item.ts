/** Returns the item of a list that has exactly one, and otherwise undefined. */
export function getOnlyItem<Item>(items: readonly Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}
