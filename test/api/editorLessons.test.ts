import {
  createLessonEndpoint,
  generateExercisesEndpoint,
  lessonDocumentEndpoints,
  listEditorLessonsEndpoint,
  moveLessonEndpoint,
  renameUnitEndpoint,
  type NewLesson,
} from "@tonada/core/contract/editor/lesson";
import { gameTypeSchema } from "@tonada/core/contract/game";
import { getLessonEndpoint, listLessonsEndpoint } from "@tonada/core/contract/lesson";
import { getLessonId, getWordId } from "@tonada/core/course/ids";
import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { DocumentClient, FIRST_LESSON_ID, startEditingServer } from "../support/editing";
import { compileSampleCourse } from "../support/sampleCourse";
import { loadTestCourse } from "../support/testCourse";

const { server, editor, learner } = await startEditingServer();

const NEW_LESSON: NewLesson = {
  levelId: 2,
  unitNumber: 1,
  unitTitle: "Ir a clase",
  title: "Repaso",
  traditionalTitle: "Repaso",
  skill: "vocab",
  wordIds: [getWordId("猫"), getWordId("老师")],
};

async function createLesson(fields: Partial<NewLesson> = {}) {
  const { id } = await editor.call(createLessonEndpoint, { body: { ...NEW_LESSON, ...fields } });
  const lesson = new DocumentClient(editor, lessonDocumentEndpoints, id);
  await lesson.readDocument();
  return lesson;
}

async function listLearnerLessons() {
  return (await learner.call(listLessonsEndpoint, { query: { levelId: 2 } })).lessons;
}

describe("a new lesson", () => {
  test("is hidden from learners", async () => {
    const { id } = await createLesson();
    expect(await listLearnerLessons()).toHaveLength(5);
    expect((await learner.request(getLessonEndpoint, { params: { id } })).statusCode).toBe(404);
  });

  test("made from words with examples can be published as it is, with six games", async () => {
    const lesson = await createLesson();
    await lesson.applyChange({ action: "publish" });

    const bundle = await learner.call(getLessonEndpoint, { params: { id: lesson.id } });
    expect(bundle.lesson).toMatchObject({
      order: 6,
      previewWords: [{ simplified: "猫" }, { simplified: "老师" }],
    });
    expect(new Set(bundle.games.map(({ type }) => type))).toEqual(new Set(gameTypeSchema.options));
  });

  test("with an unknown word is not created", async () => {
    const body = { ...NEW_LESSON, wordIds: [randomUUID()] };
    expect((await editor.request(createLessonEndpoint, { body })).statusCode).toBe(404);
    expect((await editor.call(listEditorLessonsEndpoint, { query: {} })).lessons).toHaveLength(5);
  });

  test.each([0, 2])("can start without words in HSK %i", async (levelId) => {
    const lesson = await createLesson({ levelId, wordIds: [] });
    expect((await lesson.readDocument()).status).toBe("draft");
  });

  test("can be deleted", async () => {
    await (await createLesson()).requestDeletion();
    expect((await editor.call(listEditorLessonsEndpoint, { query: {} })).lessons).toHaveLength(5);
  });
});

test.each(["gramática 2-001-g71", "lectura 2-001-l", "escritura 2-001-e"])(
  "the regenerated exercises of %s pass the checks",
  async (lessonKey) => {
    const lesson = new DocumentClient(editor, lessonDocumentEndpoints, getLessonId(lessonKey));
    const { content } = await lesson.readDocument();
    const { steps } = await editor.call(generateExercisesEndpoint, {
      params: { id: lesson.id },
      body: content,
    });

    const teachingSteps = content.steps.slice(0, -steps.length);
    expect((await lesson.saveFields({ steps: [...teachingSteps, ...steps] })).problems).toEqual([]);
  },
);

test("a draft with invalid pinyin is refused", async () => {
  const lesson = new DocumentClient(editor, lessonDocumentEndpoints, FIRST_LESSON_ID);
  const { content } = await lesson.readDocument();
  const tokens = [{ wordId: null, simplified: "好", traditional: "好", pinyinNumbered: "hola" }];
  content.steps.push({ id: randomUUID(), kind: "pronunciation", tokens, spanish: "bien" });

  expect((await lesson.requestChange({ action: "save", content })).statusCode).toBe(400);
});

describe("order and units", () => {
  const moveFirstLesson = (unitNumber: number, index: number) =>
    editor.request(moveLessonEndpoint, {
      params: { id: FIRST_LESSON_ID },
      body: { unitNumber, index },
    });

  test("learners get the new order", async () => {
    await moveFirstLesson(1, 2);
    expect((await listLearnerLessons())[2]).toMatchObject({ id: FIRST_LESSON_ID, order: 3 });
  });

  test("the new order survives a course load", async () => {
    await moveFirstLesson(1, 2);
    await loadTestCourse(server, compileSampleCourse());
    expect((await listLearnerLessons())[2]?.id).toBe(FIRST_LESSON_ID);
  });

  test("a lesson moved to another unit takes its title", async () => {
    await createLesson({ unitNumber: 2, unitTitle: "Animales" });
    await moveFirstLesson(2, 0);
    expect((await listLearnerLessons()).at(-1)).toMatchObject({
      id: FIRST_LESSON_ID,
      unitTitle: "Animales",
    });
  });

  test("a lesson cannot move to a unit that does not exist", async () => {
    expect((await moveFirstLesson(9, 0)).statusCode).toBe(404);
  });

  test("renaming a unit changes all its lessons", async () => {
    await editor.call(renameUnitEndpoint, {
      body: { levelId: 2, unitNumber: 1, unitTitle: "La escuela" },
    });
    const titles = (await listLearnerLessons()).map(({ unitTitle }) => unitTitle);
    expect(new Set(titles)).toEqual(new Set(["La escuela"]));
  });
});
