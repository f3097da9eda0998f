import { hash } from 'node:crypto';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export interface Random {
  /** Both bounds are included. */
  pickInteger(min: number, max: number): number;
  pickItem<Item>(items: readonly Item[]): Item;
  shuffleItems<Item>(items: readonly Item[]): Item[];
}

/** Each concurrent task has its own `streamName`, so its choices do not depend on timing. */
export function createRandom(seed: number, streamName: string): Random {
  const generator = mersenne(hash('sha256', `${seed}:${streamName}`, 'buffer').readInt32BE());
  const pickInteger = (min: number, max: number): number => uniformInt(generator, min, max);
  return {
    pickInteger,
    pickItem: <Item>(items: readonly Item[]) => items[pickInteger(0, items.length - 1)] as Item,
    shuffleItems: (items) =>
      items
        .map((item) => ({ item, rank: generator.next() }))
        .sort((left, right) => left.rank - right.rank)
        .map(({ item }) => item),
  };
}
