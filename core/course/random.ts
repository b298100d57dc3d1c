import { unsafeUniformIntDistribution, xoroshiro128plus } from "pure-rand";

export interface Random {
  /** An integer from 0 to `length - 1`. */
  pickIndex: (length: number) => number;
  shuffle: <Item>(items: readonly Item[]) => Item[];
}

/** The sequence of results depends only on `seedUuid`. */
export function createRandom(seedUuid: string): Random {
  const generator = xoroshiro128plus(Number.parseInt(seedUuid.slice(0, 8), 16));

  function pickIndex(length: number): number {
    return unsafeUniformIntDistribution(0, Math.max(length - 1, 0), generator);
  }

  function shuffle<Item>(items: readonly Item[]): Item[] {
    const shuffled: Item[] = [];
    for (const item of items) shuffled.splice(pickIndex(shuffled.length + 1), 0, item);
    return shuffled;
  }

  return { pickIndex, shuffle };
}
