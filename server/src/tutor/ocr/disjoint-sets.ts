/** Union-find over the items of an array. */
export class DisjointSets<Item> {
  private readonly parents: Int32Array;

  constructor(private readonly items: readonly Item[]) {
    this.parents = Int32Array.from(items, (_, index) => index);
  }

  joinSets(firstIndex: number, secondIndex: number): void {
    this.parents[this.findRoot(firstIndex)] = this.findRoot(secondIndex);
  }

  /** Each set keeps the order of the array. */
  getSets(): Item[][] {
    const sets = new Map<number, Item[]>();
    this.items.forEach((item, index) => {
      const root = this.findRoot(index);
      const set = sets.get(root);
      if (set) set.push(item);
      else sets.set(root, [item]);
    });
    return [...sets.values()];
  }

  private findRoot(startIndex: number): number {
    const { parents } = this;
    let index = startIndex;
    while (parents[index] !== index) {
      const grandparent = parents[parents[index] ?? 0] ?? 0;
      parents[index] = grandparent;
      index = grandparent;
    }
    return index;
  }
}
