import { expect, it } from "vitest";
import type { ItemContent } from "../contract/game";
import type { Token } from "../contract/text";
import { getWordId } from "../course/ids";
import { concealTask } from "./concealTask";

const HORSE: Token = {
  wordId: getWordId("马"),
  simplified: "马",
  traditional: "馬",
  pinyinNumbered: "ma3",
};

function concealPrompt(content: ItemContent, showsReadings = true): ItemContent | undefined {
  const { item } = concealTask(
    {
      section: "writing",
      lessonId: "",
      passage: [],
      item: {
        kind: "handwriting",
        instruction: "",
        prompt: [content],
        character: HORSE,
        explanation: [],
      },
    },
    { showsReadings, getClipUrl: String },
  );
  return item.prompt[0];
}

const tokens = [HORSE];
const WITHOUT_HANZI = { simplified: "", traditional: "" };
const WITHOUT_READING = { pinyinNumbered: "" };

it.each<[string, ItemContent, Partial<Token>]>([
  ["only the word id from text", { kind: "text", tokens }, {}],
  [
    "the word in a gap",
    { kind: "text", tokens, blankIndex: 0 },
    { ...WITHOUT_HANZI, ...WITHOUT_READING },
  ],
  ["the reading of hanzi", { kind: "hanzi", tokens }, WITHOUT_READING],
  ["the hanzi of a reading", { kind: "reading", tokens }, WITHOUT_HANZI],
  [
    "the tone of a toneless reading",
    { kind: "toneless", tokens, syllableIndex: 0 },
    { pinyinNumbered: "ma5" },
  ],
])("removes %s", (_name, content, expectedChanges) => {
  expect(concealPrompt(content)).toEqual({
    ...content,
    tokens: [{ ...HORSE, wordId: null, ...expectedChanges }],
  });
});

it("removes the readings of text in a level that shows none", () => {
  expect(concealPrompt({ kind: "text", tokens }, false)).toMatchObject({
    tokens: [WITHOUT_READING],
  });
});

it("removes the ids and readings of Chinese inside prose", () => {
  expect(concealPrompt({ kind: "prose", text: ["¿Qué es ", tokens] })).toMatchObject({
    text: ["¿Qué es ", [{ wordId: null, ...WITHOUT_READING }]],
  });
});
