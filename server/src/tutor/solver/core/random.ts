import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Random {
  /** Both bounds are inclusive. */
  pickInteger(min: number, max: number): number;
  /** Returns an integer from 1 to `max` with a random sign. */
  pickNonZero(max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

export function createRandom(seed: number): Random {
  const generator = mersenne(seed);
  const pickInteger = (min: number, max: number): number => uniformInt(generator, min, max);
  return {
    pickInteger,
    pickNonZero: (max) => pickInteger(1, max) * (pickInteger(0, 1) === 0 ? -1 : 1),
    pickItem: <Item>(items: readonly Item[]) => items[pickInteger(0, items.length - 1)] as Item,
  };
}

/** Writes `value` as a term that follows another: "+ 3" or "- 3". */
export function formatSigned(value: number): string {
  return value < 0 ? `- ${-value}` : `+ ${value}`;
}
