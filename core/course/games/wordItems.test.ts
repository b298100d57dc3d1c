import { expect, test } from "vitest";
import { formatContent, getWord, listSeededContexts } from "../../../test/support/realCourse";
import { areInterchangeable } from "./wordConflicts";
import { buildListeningItem, buildMeaningItem, formatMeanings } from "./wordItems";

test("never offers 他, 她 and 它 together by ear", () => {
  for (const context of listSeededContexts("他", "她", "它")) {
    const options = buildListeningItem(getWord("他"), context).options.map(formatContent);
    expect(options.filter((option) => /^[他她它]$/.test(option))).toEqual(["他"]);
  }
});

test("offers the lesson's other word when only its tone differs", () => {
  const [context] = listSeededContexts("买", "卖");
  expect(buildListeningItem(getWord("买"), context).options.map(formatContent)).toContain("卖");
});

test("never offers the meaning of a word that shares it", () => {
  for (const context of listSeededContexts("汉语", "中文")) {
    const options = buildMeaningItem(getWord("汉语"), context).options.map(formatContent);
    expect(options).not.toContain(formatMeanings(getWord("中文")));
  }
});

test("applies a declared synonym in both directions", () => {
  const dog = getWord("狗");
  const cat = { ...getWord("猫"), synonymIds: [dog.id] };
  expect([areInterchangeable(cat, dog), areInterchangeable(dog, cat)]).toEqual([true, true]);
});

test("prefers taught words of the same part of speech and length", () => {
  const [context] = listSeededContexts();
  const options = buildMeaningItem(getWord("老师"), context).options.map(formatContent);
  const expected = context.pool.syllabusWords.filter(
    ({ courseOrder, partOfSpeech, simplified }) =>
      courseOrder <= context.lastTaughtOrder &&
      partOfSpeech === "sustantivo" &&
      simplified.length === 2,
  );
  expect(expected.map(formatMeanings)).toEqual(expect.arrayContaining(options));
});
