import type { ItemContent, OrderItem } from "../../contract/game";
import { createOrderItem } from "../games/itemFactory";
import { createRandom } from "../random";

/** The tiles in the order of the model answer, which is how an editor writes them. */
export function listModelTiles({ tiles, acceptedOrders }: OrderItem): ItemContent[] {
  return (acceptedOrders[0] ?? []).flatMap((tileIndex) => tiles[tileIndex] ?? []);
}

/** With another number of tiles, the item is scrambled again and keeps only its model answer. */
export function replaceModelTiles(item: OrderItem, modelTiles: readonly ItemContent[]): OrderItem {
  const { id, acceptedOrders, ...fields } = item;
  if (modelTiles.length === item.tiles.length) {
    const [modelOrder = []] = acceptedOrders;
    const tiles = item.tiles.map((tile, index) => modelTiles[modelOrder.indexOf(index)] ?? tile);
    return { ...item, tiles };
  }
  const context = { parentId: id, random: createRandom(id) };
  return {
    ...item,
    ...createOrderItem({ ...fields, role: "tiles", tiles: modelTiles }, context),
    id,
  };
}
