export function groupBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Keeps the first item of each key. */
export function uniqueBy<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
  return [...groupBy(items, getKey).values()].flatMap((group) => group.slice(0, 1));
}

/** A stable ascending sort that computes each rank once. */
export function sortBy<Item>(items: readonly Item[], getRank: (item: Item) => number): Item[] {
  return items
    .map((item) => ({ item, rank: getRank(item) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ item }) => item);
}

export function listIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

/** `items` starting at `offset` modulo their count, and wrapping around. */
export function rotate<Item>(items: readonly Item[], offset: number): Item[] {
  const startIndex = offset % Math.max(items.length, 1);
  return [...items.slice(startIndex), ...items.slice(0, startIndex)];
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}
