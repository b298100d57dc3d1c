import { NIL as NIL_UUID } from "uuid";
import { expect, test } from "vitest";
import type { OrderItem } from "../../contract/game";
import { findItemProblem } from "../checks/checkLessonContent";
import { createProse } from "../games/itemFactory";
import { createEmptyOrderItem } from "./emptySteps";
import { listModelTiles, replaceModelTiles } from "./orderTiles";

const createTiles = (letters: string) => [...letters].map((letter) => createProse(letter));

const item: OrderItem = {
  ...createEmptyOrderItem(NIL_UUID),
  tiles: createTiles("cab"),
  acceptedOrders: [
    [1, 2, 0],
    [2, 1, 0],
  ],
};

test.each(["abx", "bac", "ab", "abcd"])(
  "the tiles %s become the model answer of a valid item",
  (letters) => {
    const edited = replaceModelTiles(item, createTiles(letters));
    expect(listModelTiles(edited)).toEqual(createTiles(letters));
    expect(findItemProblem(edited)).toBeNull();
  },
);

test("editing a tile keeps the other accepted orders", () => {
  expect(replaceModelTiles(item, createTiles("abx")).acceptedOrders).toEqual(item.acceptedOrders);
});
