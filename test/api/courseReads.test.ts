import { getWordRecordingKey } from "@tonada/core/chinese/playbackPlan";
import { getCharacterEndpoint } from "@tonada/core/contract/character";
import { getLessonEndpoint, listLessonsEndpoint } from "@tonada/core/contract/lesson";
import { listLevelsEndpoint } from "@tonada/core/contract/level";
import {
  getDictionaryEntryEndpoint,
  getSyllableEndpoint,
  listWordsEndpoint,
} from "@tonada/core/contract/word";
import { recordings } from "@tonada/server/course/tables";
import { randomUUID } from "node:crypto";
import { afterAll, describe, expect, it } from "vitest";
import { createLearner } from "../support/learners";
import {
  buildTestCourse,
  getTestLessonId,
  getTestWordId,
  loadTestCourse,
} from "../support/testCourse";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(() => server.close());

const horseId = getTestWordId("马");
const horseKey = getWordRecordingKey(horseId, "ma3");
const course = buildTestCourse();
// The lesson of 妈 also mentions 马, which a later lesson teaches.
course.lessons[0]?.content.sentences.push({
  id: randomUUID(),
  tokens: [{ wordId: horseId, simplified: "马", traditional: "馬", pinyinNumbered: "ma3" }],
  spanish: "¡Un caballo!",
});
await loadTestCourse(server, course);
await server.database.insert(recordings).values(
  [horseKey, "ma1", "ma4", "ren2"].map((key, index) => ({
    key,
    fileName: `${index}.mp3`,
    durationSec: 1,
    byteCount: 100,
  })),
);
const learner = await createLearner(server);

describe("GET /levels", () => {
  it("counts the lessons and words of each level", async () => {
    const { levels } = await learner.call(listLevelsEndpoint);
    expect(levels.map((level) => level.lessonCount)).toEqual([1, 3, 1, 0, 0, 0]);
    expect(levels.map((level) => level.wordCount)).toEqual([1, 3, 1, 0, 0, 0]);
  });

  it("marks HSK 0 and 1 as free", async () => {
    const { levels } = await learner.call(listLevelsEndpoint);
    expect(levels.filter((level) => level.freeAccess).map((level) => level.id)).toEqual([0, 1]);
  });
});

describe("GET /lessons", () => {
  it("lists a level's lessons in order", async () => {
    const { lessons } = await learner.call(listLessonsEndpoint, { query: { levelId: 1 } });
    expect(lessons.map(({ order, title }) => `${order} ${title}`)).toEqual([
      "1 你好",
      "2 人",
      "3 马",
    ]);
  });

  it("refuses a level that does not exist", async () => {
    const response = await learner.request(listLessonsEndpoint, { query: { levelId: 6 } });
    expect(response.statusCode).toBe(400);
    expect(response.json().message).toBe("El nivel va de 0 a 5.");
  });
});

describe("GET /lessons/:id", () => {
  const paidLesson = { params: { id: getTestLessonId("头发") } };
  const firstLesson = { params: { id: getTestLessonId("妈") } };

  it("returns a lesson that the learner has not reached yet", async () => {
    const { lesson } = await learner.call(getLessonEndpoint, {
      params: { id: getTestLessonId("马") },
    });
    expect(lesson).toMatchObject({ order: 3, version: 1, steps: course.lessons[3]?.content.steps });
  });

  it("includes every mentioned word, and explains only the taught one", async () => {
    const { words } = await learner.call(getLessonEndpoint, firstLesson);
    expect(words.map((word) => [word.simplified, word.explanation])).toEqual([
      ["妈", ["Significa «mamá»."]],
      ["马", undefined],
    ]);
  });

  it("includes only the recordings that the lesson can play", async () => {
    const bundle = await learner.call(getLessonEndpoint, firstLesson);
    expect(Object.keys(bundle.recordings).sort()).toEqual([horseKey, "ma1"].sort());
  });

  it("refuses HSK 2 to a free learner", async () => {
    const response = await learner.request(getLessonEndpoint, paidLesson);
    expect([response.statusCode, response.json().code]).toEqual([403, "premium_required"]);
  });

  it("returns HSK 2 to a Premium learner", async () => {
    const premiumLearner = await createLearner(server, { isPremium: true });
    expect((await premiumLearner.call(getLessonEndpoint, paidLesson)).lesson.levelId).toBe(2);
  });
});

describe("GET /words", () => {
  it("lists a level's words in course order, with their audio", async () => {
    const { words } = await learner.call(listWordsEndpoint, { query: { levelId: 1 } });
    expect(words.map((word) => [word.simplified, word.audioUrl])).toEqual([
      ["你好", null],
      ["人", null],
      ["马", "/media/0.mp3"],
    ]);
  });

  it.each(["头", "髮", "PELO", "toufa", "tou2 fa5"])("finds 头发 by %s", async (q) => {
    const { words } = await learner.call(listWordsEndpoint, { query: { q } });
    expect(words[0]?.simplified).toBe("头发");
  });

  it("treats an SQL wildcard as text", async () => {
    expect(await learner.call(listWordsEndpoint, { query: { q: "%" } })).toEqual({ words: [] });
  });
});

describe("GET /words/:id", () => {
  it("puts the sentence that teaches the word before other examples", async () => {
    const { sentences } = await learner.call(getDictionaryEntryEndpoint, {
      params: { id: horseId },
    });
    expect(sentences.map((sentence) => sentence.spanish)).toEqual(["caballo", "¡Un caballo!"]);
  });

  it("shows a paid word to a free learner, without its explanation", async () => {
    const params = { id: getTestWordId("头发") };
    const { word } = await learner.call(getDictionaryEntryEndpoint, { params });
    expect(word.traditional).toBe("頭髮");
    expect(word.explanation).toBeUndefined();
  });
});

describe("GET /syllables/:syllable", () => {
  it("returns the recorded tones and the words that use the syllable", async () => {
    const entry = await learner.call(getSyllableEndpoint, { params: { syllable: "ma" } });
    expect(entry.words.map((word) => word.simplified)).toEqual(["妈", "马"]);
    expect(Object.keys(entry.recordings).sort()).toEqual([horseKey, "ma1", "ma4"].sort());
  });

  it("does not match the end of a longer syllable", async () => {
    const entry = await learner.call(getSyllableEndpoint, { params: { syllable: "en" } });
    expect(entry.words).toEqual([]);
  });
});

describe("GET /characters/:hanzi", () => {
  it("returns outlines and medians with y down", async () => {
    const { strokes } = await learner.call(getCharacterEndpoint, { params: { hanzi: "人" } });
    expect(strokes).toHaveLength(2);
    expect(strokes[0]?.path).toMatch(/^M 475 415 Q 547 247 563 217 /);
    expect(strokes[0]?.medianPoints.at(0)).toEqual([483, 164]);
    expect(strokes[0]?.medianPoints.at(-1)).toEqual([72, 805]);
  });
});

it.each([
  `/lessons/${horseId}`,
  `/words/${getTestLessonId("马")}`,
  "/syllables/xyz",
  "/characters/𠮷",
])("returns 404 for %s", async (url) => {
  expect((await learner.get(encodeURI(url))).statusCode).toBe(404);
});
