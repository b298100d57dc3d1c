import { expect, test } from "vitest";
import { buildTokens } from "../../../test/support/tokens";
import type { ChoiceItem, ItemContent, OrderItem } from "../../contract/game";
import { checkLessonContent, findItemProblem } from "./checkLessonContent";

const FIELDS = { id: "item", wordId: null, instruction: "Elige", prompt: [], explanation: [] };

const createHanzi = (word: string): ItemContent => ({ kind: "hanzi", tokens: buildTokens(word) });

function createChoice(words: string[], fields: Partial<ChoiceItem> = {}): ChoiceItem {
  return { ...FIELDS, kind: "choice", options: words.map(createHanzi), answerIndex: 0, ...fields };
}

function createOrder(words: string[], acceptedOrders: number[][]): OrderItem {
  const tiles = words.map(createHanzi);
  return { ...FIELDS, kind: "order", prefix: [], suffix: [], tiles, acceptedOrders };
}

test("accepts homophones when the item is not answered by ear", () => {
  expect(findItemProblem(createChoice(["他 ta1", "她 ta1"]))).toBeNull();
});

test.each([
  ["no tiene respuesta", createChoice(["我", "你"], { answerIndex: 2 })],
  ["dos opciones iguales", createChoice(["我", "我"])],
  [
    "suenan igual",
    createChoice(["他 ta1", "她 ta1"], {
      prompt: [{ kind: "audio", tokens: buildTokens("他 ta1") }],
    }),
  ],
  ["cada ficha una vez", createOrder(["我", "是"], [[1, 1]])],
  ["ya resuelto", createOrder(["我", "是"], [[0, 1]])],
  ["dos fichas iguales", createOrder(["不", "是", "是"], [[1, 0, 2]])],
])("reports «%s»", (expected, item) => {
  expect(findItemProblem(item)).toContain(expected);
});

test("reports each game that is missing", () => {
  expect(checkLessonContent({ steps: [], games: [] })).toHaveLength(6);
});
