export function replaceItem<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  return items.map((current, currentIndex) => (currentIndex === index ? item : current));
}

export function removeItem<Item>(items: readonly Item[], index: number): Item[] {
  return items.filter((_item, currentIndex) => currentIndex !== index);
}

export function insertItems<Item>(
  items: readonly Item[],
  index: number,
  newItems: readonly Item[],
): Item[] {
  return [...items.slice(0, index), ...newItems, ...items.slice(index)];
}

export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  return insertItems(removeItem(items, fromIndex), toIndex, items.slice(fromIndex, fromIndex + 1));
}
