import { getCharacterEndpoint } from "@tonada/core/contract/character";
import {
  characterDocumentEndpoints,
  readStrokeFileEndpoint,
} from "@tonada/core/contract/editor/character";
import {
  proposeWordFormsEndpoint,
  wordDocumentEndpoints,
  type WordDraft,
} from "@tonada/core/contract/editor/word";
import { getDictionaryEntryEndpoint, listWordsEndpoint } from "@tonada/core/contract/word";
import { getWordId } from "@tonada/core/course/ids";
import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { DocumentClient, MANGO, startEditingServer } from "../support/editing";

const { editor, learner } = await startEditingServer();

/** hanzi-writer-data has no strokes for it. */
const RARE_WORD = { simplified: "囍", traditional: "囍", pinyinNumbered: "xi3" };

async function saveNewWord(fields: Partial<WordDraft> = {}) {
  const word = new DocumentClient(editor, wordDocumentEndpoints, randomUUID());
  await word.applyChange({ action: "save", content: { ...MANGO, ...fields } });
  return word;
}

async function searchMango() {
  return (await learner.call(listWordsEndpoint, { query: { q: "mango" } })).words;
}

describe("words", () => {
  test.each([
    ["头发", "頭髮", "tou2 fa5", "ㄊㄡˊ ˙ㄈㄚ"],
    ["银行", "銀行", "yin2 hang2", "ㄧㄣˊ ㄏㄤˊ"],
    ["哪儿", "哪兒", "na3 r5", "ㄋㄚˇㄦ"],
    ["女儿", "女兒", "nv3 er2", "ㄋㄩˇ ㄦˊ"],
  ])(
    "typing %s proposes %s, %s and %s",
    async (simplified, traditional, pinyinNumbered, zhuyin) => {
      const forms = await editor.call(proposeWordFormsEndpoint, { query: { simplified } });
      expect(forms).toEqual({ traditional, pinyinNumbered, zhuyin });
    },
  );

  test("a new word is hidden from learners", async () => {
    const { id } = await saveNewWord();
    expect(await searchMango()).toEqual([]);
    expect((await learner.request(getDictionaryEntryEndpoint, { params: { id } })).statusCode).toBe(
      404,
    );
  });

  test("a published word reaches learners with its zhuyin", async () => {
    const word = await saveNewWord();
    await word.applyChange({ action: "publish" });
    expect(await searchMango()).toMatchObject([
      { id: word.id, levelId: 2, zhuyin: "ㄇㄤˊ ㄍㄨㄛˇ" },
    ]);
  });

  test("a withdrawn word is unlisted until it is published again, in its level", async () => {
    const word = await saveNewWord();
    await word.applyChange({ action: "publish" });
    await word.applyChange({ action: "withdraw" });
    expect(await searchMango()).toEqual([]);

    await word.applyChange({ action: "publish" });
    expect(await searchMango()).toMatchObject([{ levelId: 2 }]);
  });

  test("a word that a published lesson uses cannot be withdrawn", async () => {
    const word = new DocumentClient(editor, wordDocumentEndpoints, getWordId("老师"));
    const response = await word.requestChange({ action: "withdraw" });
    expect(response.json()).toEqual({
      code: "word_in_use",
      message: expect.stringContaining("En clase"),
    });
  });

  test.each<[string, Partial<WordDraft>]>([
    ["no llevan hanzi", { spanishMeanings: ["el 芒果"] }],
    ["No hay trazos para 囍", RARE_WORD],
    [
      "ya existe",
      { simplified: "猫", traditional: "貓", pinyinNumbered: "mao1", spanishMeanings: ["Gato"] },
    ],
  ])("publishing is refused with the problem %j", async (expectedText, fields) => {
    const response = await (await saveNewWord(fields)).requestChange({ action: "publish" });
    expect(response.json()).toEqual({
      code: "not_publishable",
      message: expect.stringContaining(expectedText),
    });
  });

  test.each<Partial<WordDraft>>([
    { simplified: "mango" },
    { traditional: "芒" },
    { pinyinNumbered: "mang2" },
    { spanishMeanings: [] },
  ])("a word with %j is not saved", async (fields) => {
    await expect(saveNewWord(fields)).rejects.toThrow("returned 400");
  });
});

describe("strokes", () => {
  const readLearnerStrokes = async (hanzi: string) =>
    (await learner.call(getCharacterEndpoint, { params: { hanzi } })).strokes;
  const strokeFile = Buffer.from(
    JSON.stringify({
      strokes: ["M 100 500 L 900 500 L 900 450 Z"],
      medians: [
        [
          [100, 480],
          [900, 480],
        ],
      ],
    }),
  );

  test("a corrected order reaches learners only when it is published", async () => {
    const strokes = await readLearnerStrokes("人");
    const reversedStrokes = [...strokes].reverse();
    const character = new DocumentClient(editor, characterDocumentEndpoints, "人");
    await character.saveFields({ strokes: reversedStrokes });
    expect(await readLearnerStrokes("人")).toEqual(strokes);

    await character.applyChange({ action: "publish" });
    expect(await readLearnerStrokes("人")).toEqual(reversedStrokes);
  });

  test("an imported file is converted to the app's coordinates", async () => {
    const { strokes } = await editor.call(readStrokeFileEndpoint, { file: strokeFile });
    expect(strokes).toEqual([
      {
        path: "M 100 400 L 900 400 L 900 450 Z",
        medianPoints: [
          [100, 420],
          [900, 420],
        ],
      },
    ]);
  });

  test("imported strokes let a word with that character be published", async () => {
    const content = await editor.call(readStrokeFileEndpoint, { file: strokeFile });
    const character = new DocumentClient(editor, characterDocumentEndpoints, RARE_WORD.simplified);
    await character.applyChange({ action: "save", content });
    await character.applyChange({ action: "publish" });

    expect((await (await saveNewWord(RARE_WORD)).readDocument()).problems).toEqual([]);
  });

  test.each(["", "not JSON", '{"strokes":["M 0 0 Z"],"medians":[]}'])(
    "the stroke file %j is refused",
    async (text) => {
      const response = await editor.request(readStrokeFileEndpoint, { file: Buffer.from(text) });
      expect(response.json().code).toBe("invalid_stroke_file");
    },
  );
});
