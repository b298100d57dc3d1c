import type { ChoiceItem, ItemContent, OrderItem } from "../../contract/game";
import type { RichText } from "../../contract/text";
import { listIndexes } from "../collections";
import { getChildId } from "../ids";
import type { Random } from "../random";
import type { PoolWord, WordPool } from "./wordPool";

export interface ItemContext {
  /** The lesson, step or exam from whose id the items' ids derive. */
  parentId: string;
  random: Random;
}

export interface WordItemContext extends ItemContext {
  pool: WordPool;
  /** Wrong options come from this level and those below it. */
  levelId: number;
  /** Words up to this `courseOrder` are preferred as wrong options. */
  lastTaughtOrder: number;
  /** The words being practised, which make the most tempting wrong options for each other. */
  focusWords: readonly PoolWord[];
}

interface ItemDraft extends Pick<ChoiceItem, "wordId" | "instruction" | "prompt" | "explanation"> {
  /** Unique within the parent. */
  role: string;
}

interface ChoiceDraft extends ItemDraft {
  answer: ItemContent;
  distractors: readonly ItemContent[];
}

interface OrderDraft extends ItemDraft, Partial<Pick<OrderItem, "prefix" | "suffix">> {
  /** In the order of the model answer. */
  tiles: readonly ItemContent[];
  /** Every right order as indexes of `tiles`, the model answer first. By default, only that one. */
  acceptedOrders?: readonly number[][];
}

export const DISTRACTOR_COUNT = 3;
export const MIN_DISTRACTOR_COUNT = 2;
const MAX_SCRAMBLE_ATTEMPTS = 30;

export function createProse(...text: RichText): ItemContent {
  return { kind: "prose", text };
}

export function createChoiceItem(draft: ChoiceDraft, context: ItemContext): ChoiceItem {
  const { role, answer, distractors, ...fields } = draft;
  const options = context.random.shuffle([answer, ...distractors]);
  const id = getChildId(context.parentId, role);
  return { id, kind: "choice", ...fields, options, answerIndex: options.indexOf(answer) };
}

/** Scrambles the tiles into an order that is not accepted. Null when every order is. */
export function createOrderItem(draft: OrderDraft, context: ItemContext): OrderItem | null {
  const tileIndexes = listIndexes(draft.tiles.length);
  const { role, tiles, acceptedOrders = [tileIndexes], ...fields } = draft;
  for (let attempt = 0; attempt < MAX_SCRAMBLE_ATTEMPTS; attempt += 1) {
    const scrambled = context.random.shuffle(tileIndexes);
    if (acceptedOrders.some((order) => order.join() === scrambled.join())) continue;
    return {
      id: getChildId(context.parentId, role),
      kind: "order",
      prefix: [],
      suffix: [],
      ...fields,
      tiles: scrambled.flatMap((index) => tiles[index] ?? []),
      acceptedOrders: acceptedOrders.map((order) => order.map((index) => scrambled.indexOf(index))),
    };
  }
  return null;
}

/** The first `count` items that `buildItem` can make from `sources`. Later sources are not tried. */
export function collectItems<Source, Item>(
  sources: readonly Source[],
  count: number,
  buildItem: (source: Source) => Item | null,
): Item[] {
  const items: Item[] = [];
  for (const source of sources) {
    if (items.length >= count) break;
    const item = buildItem(source);
    if (item) items.push(item);
  }
  return items;
}
