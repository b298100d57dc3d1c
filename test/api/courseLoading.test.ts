import { getLessonEndpoint, listLessonsEndpoint } from "@tonada/core/contract/lesson";
import { getDictionaryEntryEndpoint } from "@tonada/core/contract/word";
import type { CompiledCourse } from "@tonada/core/course/compiledCourse";
import { loadCourse } from "@tonada/server/course/loader/loadCourse";
import { courseLoads, lessons, lessonVersions, levels, words } from "@tonada/server/course/tables";
import { eq, sql } from "drizzle-orm";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { afterAll, beforeEach, describe, expect, it } from "vitest";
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
const { database } = server;
const learner = await createLearner(server);
const lessonId = getTestLessonId("人");
const wordId = getTestWordId("人");

beforeEach(async () => {
  await database.execute(sql`truncate ${levels}, ${courseLoads} cascade`);
  await loadTestCourse(server);
});

/** HSK 1's lessons as `order title version`. */
async function listLessons() {
  const response = await learner.call(listLessonsEndpoint, { query: { levelId: 1 } });
  return response.lessons.map(({ order, title, version }) => `${order} ${title} v${version}`);
}

function getEntry() {
  return learner.call(getDictionaryEntryEndpoint, { params: { id: wordId } });
}

function buildRewordedCourse(): CompiledCourse {
  return JSON.parse(JSON.stringify(buildTestCourse()).replaceAll("persona", "gente"));
}

function buildShortenedCourse(): CompiledCourse {
  const course = buildTestCourse();
  return {
    ...course,
    lessons: course.lessons.filter(({ id }) => id !== lessonId),
    words: course.words.filter(({ id }) => id !== wordId),
  };
}

describe("a change in the files", () => {
  it("publishes a new version of the changed lesson only", async () => {
    await loadTestCourse(server, buildRewordedCourse());
    expect(await listLessons()).toEqual(["1 你好 v1", "2 人 v2", "3 马 v1"]);
  });

  it("keeps the earlier version", async () => {
    await loadTestCourse(server, buildRewordedCourse());
    const rows = await database
      .select()
      .from(lessonVersions)
      .where(eq(lessonVersions.lessonId, lessonId))
      .orderBy(lessonVersions.version);
    expect(rows.map((row) => row.content.sentences[0]?.spanish)).toEqual(["persona", "gente"]);
  });

  it("updates the dictionary card", async () => {
    await loadTestCourse(server, buildRewordedCourse());
    expect(await getEntry()).toMatchObject({
      word: { spanishMeanings: ["gente"] },
      sentences: [{ spanish: "gente" }],
    });
  });

  it("reorders lessons without a new version", async () => {
    const course = buildTestCourse();
    await loadTestCourse(server, { ...course, lessons: course.lessons.toReversed() });
    expect(await listLessons()).toEqual(["1 马 v1", "2 人 v1", "3 你好 v1"]);
  });
});

describe("a removal from the files", () => {
  it("withdraws the lesson", async () => {
    await loadTestCourse(server, buildShortenedCourse());
    expect(await listLessons()).toEqual(["1 你好 v1", "2 马 v1"]);
    expect(
      (await learner.request(getLessonEndpoint, { params: { id: lessonId } })).statusCode,
    ).toBe(404);
  });

  it("keeps the word for review cards, without the withdrawn lesson's sentences", async () => {
    await loadTestCourse(server, buildShortenedCourse());
    expect(await getEntry()).toMatchObject({ word: { levelId: null }, sentences: [] });
  });

  it("is undone when the lesson returns", async () => {
    await loadTestCourse(server, buildShortenedCourse());
    await loadTestCourse(server);
    expect(await listLessons()).toEqual(["1 你好 v1", "2 人 v2", "3 马 v1"]);
  });

  it("is ignored while the files have a problem", async () => {
    const problems = [{ filePath: "hsk1/001.txt", lineNumber: 1, message: "Línea no válida." }];
    await loadTestCourse(server, { ...buildShortenedCourse(), problems });
    expect(await listLessons()).toHaveLength(3);
  });
});

describe("an editor's work", () => {
  const editedAt = new Date();

  function updateLesson(columns: Partial<typeof lessons.$inferInsert>) {
    return database.update(lessons).set(columns).where(eq(lessons.id, lessonId));
  }

  it("on a lesson is not overwritten", async () => {
    await updateLesson({ editedAt, title: "Editada" });
    await loadTestCourse(server, buildRewordedCourse());
    expect(await listLessons()).toContain("2 Editada v1");
  });

  it("on a word is not overwritten", async () => {
    await database
      .update(words)
      .set({ editedAt, spanishMeanings: ["ser humano"] })
      .where(eq(words.id, wordId));
    await loadTestCourse(server, buildRewordedCourse());
    expect((await getEntry()).word.spanishMeanings).toEqual(["ser humano"]);
  });

  it("on the order is not overwritten", async () => {
    await updateLesson({ isMoved: true, position: 9 });
    await loadTestCourse(server);
    expect(await listLessons()).toEqual(["1 你好 v1", "2 马 v1", "3 人 v1"]);
  });

  it("is not withdrawn with its file", async () => {
    await updateLesson({ editedAt });
    await loadTestCourse(server, buildShortenedCourse());
    expect(await listLessons()).toContain("2 人 v1");
  });
});

describe("loadCourse", async () => {
  const directory = await mkdtemp(path.join(tmpdir(), "tonada-course-"));
  await mkdir(path.join(directory, "extras"));
  afterAll(() => rm(directory, { recursive: true }));
  const validLine = "安娜 | 安娜 | An1 na4 | nombre | Ana";

  async function loadExtras(line: string) {
    await writeFile(path.join(directory, "extras/nombres.txt"), line);
    return loadCourse(database, directory, new Date());
  }

  it("skips unchanged files", async () => {
    expect((await loadExtras(validLine)).isSkipped).toBe(false);
    expect((await loadExtras(validLine)).isSkipped).toBe(true);
  });

  it("loads a changed file", async () => {
    await loadExtras(validLine);
    await loadExtras(`${validLine}; Anna`);
    const rows = await database.select().from(words).where(eq(words.sourceKey, "安娜"));
    expect(rows).toMatchObject([{ spanishMeanings: ["Ana", "Anna"] }]);
  });

  it("still reports problems when it skips", async () => {
    await loadExtras("安娜 | 安娜");
    expect((await loadExtras("安娜 | 安娜")).problemCount).toBeGreaterThan(0);
  });
});
