import { unsafeUniformIntDistribution, xoroshiro128plus } from "pure-rand";

export type Shuffle = <Item>(items: readonly Item[]) => Item[];

/** Returns a Fisher-Yates shuffle whose sequence of results depends only on `seedUuid`. */
export function createShuffle(seedUuid: string): Shuffle {
  const generator = xoroshiro128plus(Number.parseInt(seedUuid.slice(0, 8), 16));
  return <Item>(items: readonly Item[]): Item[] => {
    const shuffled: Item[] = [];
    items.forEach((item, index) => {
      const swapIndex = unsafeUniformIntDistribution(0, index, generator);
      shuffled[index] = shuffled[swapIndex] ?? item;
      shuffled[swapIndex] = item;
    });
    return shuffled;
  };
}
