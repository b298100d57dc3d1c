import { indexByKey } from "./learnerState";

/** An editable view of a list, by key. A list that is never accessed is neither indexed nor copied. */
export class ListDraft<Item, Key extends keyof Item> {
  private itemsByKey: Map<Item[Key], Item> | undefined;

  constructor(
    private readonly originalItems: Item[],
    private readonly keyName: Key,
  ) {}

  getItem(key: Item[Key]): Item | undefined {
    return this.getIndex().get(key);
  }

  setItem(item: Item): void {
    this.getIndex().set(item[this.keyName], item);
  }

  listItems(): Item[] {
    return this.itemsByKey ? [...this.itemsByKey.values()] : this.originalItems;
  }

  private getIndex(): Map<Item[Key], Item> {
    this.itemsByKey ??= indexByKey(this.originalItems, this.keyName);
    return this.itemsByKey;
  }
}
