import {
  lessonDocumentEndpoints,
  previewLessonEndpoint,
} from "@tonada/core/contract/editor/lesson";
import type { LessonDraft } from "@tonada/core/contract/editor/lessonDraft";
import { getOverviewEndpoint } from "@tonada/core/contract/editor/overview";
import { getLessonEndpoint, listLessonsEndpoint } from "@tonada/core/contract/lesson";
import { deleteAccountEndpoint } from "@tonada/core/contract/user";
import { beforeEach, describe, expect, test } from "vitest";
import { DocumentClient, FIRST_LESSON_ID, startEditingServer } from "../support/editing";
import { createLearner } from "../support/learners";
import { compileSampleCourse, UNIT_PATH, UNIT_TEXT } from "../support/sampleCourse";
import { loadTestCourse } from "../support/testCourse";

const { server, editor, learner } = await startEditingServer();
const params = { id: FIRST_LESSON_ID };
let lesson: DocumentClient<LessonDraft>;

beforeEach(() => {
  lesson = new DocumentClient(editor, lessonDocumentEndpoints, FIRST_LESSON_ID);
});

const readLearnerBundle = () => learner.call(getLessonEndpoint, { params });

async function openAsOtherEditor() {
  const otherEditor = await createLearner(server, { role: "editor", displayName: "Luis" });
  return {
    otherEditor,
    otherLesson: new DocumentClient(otherEditor, lessonDocumentEndpoints, FIRST_LESSON_ID),
  };
}

function loadRetitledCourse() {
  const text = UNIT_TEXT.replace("En clase", "En el aula");
  return loadTestCourse(server, compileSampleCourse({ [UNIT_PATH]: text }));
}

describe("drafts", () => {
  test("learners get the published lesson while it has a draft", async () => {
    const bundle = await readLearnerBundle();
    await lesson.saveFields({ title: "Borrador", steps: [] });

    const { lessons } = await learner.call(listLessonsEndpoint, { query: { levelId: 2 } });
    expect(lessons[0]?.title).toBe("En clase");
    expect(await readLearnerBundle()).toEqual(bundle);
  });

  test("the preview shows the draft", async () => {
    await lesson.saveFields({ title: "Borrador" });
    expect((await editor.call(previewLessonEndpoint, { params })).lesson.title).toBe("Borrador");
  });

  test("discarding a draft returns to the published content", async () => {
    const { content } = await lesson.readDocument();
    await lesson.saveFields({ title: "Borrador" });
    expect(await lesson.applyChange({ action: "discard" })).toMatchObject({
      status: "published",
      content,
    });
  });
});

describe("publishing", () => {
  test("makes a version that differs only in what was edited", async () => {
    const bundle = await readLearnerBundle();
    await lesson.saveFields({ title: "Otro título" });
    await lesson.applyChange({ action: "publish" });

    const expectedLesson = { ...bundle.lesson, title: "Otro título", version: 2 };
    expect(await readLearnerBundle()).toEqual({ ...bundle, lesson: expectedLesson });
  });

  test("is refused with the list of problems", async () => {
    const { problems } = await lesson.saveFields({ steps: [] });
    const response = await lesson.requestChange({ action: "publish" });

    expect(response.statusCode).toBe(422);
    expect(response.json().message.split("\n")).toEqual(problems.map(({ message }) => message));
    expect((await readLearnerBundle()).lesson.version).toBe(1);
  });

  test("a withdrawn lesson is unavailable until it is published again", async () => {
    await lesson.applyChange({ action: "withdraw" });
    expect((await learner.request(getLessonEndpoint, { params })).statusCode).toBe(404);

    await lesson.applyChange({ action: "publish" });
    expect((await readLearnerBundle()).lesson.title).toBe("En clase");
  });

  test("the loader does not overwrite a published edit", async () => {
    await lesson.saveFields({ title: "Otro título" });
    await lesson.applyChange({ action: "publish" });
    await loadRetitledCourse();
    expect((await readLearnerBundle()).lesson.title).toBe("Otro título");
  });

  test("a lesson that was published cannot be deleted", async () => {
    expect((await lesson.requestDeletion()).statusCode).toBe(409);
  });
});

describe("history", () => {
  test("records who changed what, with the note", async () => {
    const { steps } = (await lesson.readDocument()).content;
    const { history } = await lesson.saveFields(
      { title: "Otro", steps: steps.slice(1) },
      "Más corta",
    );

    expect(history).toMatchObject([
      {
        action: "save",
        editorName: "Marta",
        changes: ["Título", "Paso 1 quitado"],
        note: "Más corta",
      },
      { action: "load", editorName: null },
    ]);
  });

  test("restores the shipped text as a draft", async () => {
    const { content } = await lesson.readDocument();
    await lesson.saveFields({ title: "Otro título" });
    await lesson.applyChange({ action: "publish" });

    const restored = await lesson.applyChange({ action: "restore", revision: 0 });
    expect(restored).toMatchObject({ status: "changed", content });
  });

  test("outlives the editor's account, without the name", async () => {
    const { otherEditor, otherLesson } = await openAsOtherEditor();
    await otherLesson.saveFields({ title: "De Luis" });
    await otherEditor.call(deleteAccountEndpoint);

    expect((await lesson.readDocument()).history[0]).toMatchObject({
      revision: 1,
      editorName: null,
    });
  });
});

describe("two editors", () => {
  test("a save on an outdated revision is refused and names the other editor", async () => {
    const { content } = await lesson.readDocument();
    const { otherLesson } = await openAsOtherEditor();
    await otherLesson.saveFields({ title: "De Luis" });

    const response = await lesson.requestChange({ action: "save", content });
    expect(response.json()).toEqual({
      code: "edit_conflict",
      message: expect.stringContaining("Luis"),
    });
    expect((await lesson.readDocument()).content.title).toBe("De Luis");
  });

  test("only one of two simultaneous saves is accepted", async () => {
    const { content } = await lesson.readDocument();
    const { otherLesson } = await openAsOtherEditor();
    const responses = await Promise.all(
      [lesson, otherLesson].map((client) => client.requestChange({ action: "save", content })),
    );
    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
  });
});

describe("teacher review", () => {
  const readLevelOverview = async () => (await editor.call(getOverviewEndpoint)).levels[2];
  const approveLesson = () => lesson.applyChange({ action: "review", reviewStatus: "approved" });

  test("the shipped course is covered, but not filmed, recorded or reviewed", async () => {
    expect(await readLevelOverview()).toMatchObject({
      coveredWords: { count: 4, total: 200 },
      coveredGrammarPoints: { count: 1, total: 78 },
      filmedWords: { count: 0, total: 4 },
      recordedWords: { count: 0, total: 4 },
      reviewedWords: { count: 0, total: 4 },
      reviewedLessons: { count: 0, total: 5 },
    });
  });

  test("the overview counts an approved lesson", async () => {
    await approveLesson();
    expect((await readLevelOverview())?.reviewedLessons.count).toBe(1);
  });

  test("an edit voids the approval", async () => {
    await approveLesson();
    expect((await lesson.saveFields({ title: "Otro título" })).reviewStatus).toBe("pending");
  });

  test("a change in the course files voids the approval", async () => {
    await approveLesson();
    await loadRetitledCourse();
    expect((await lesson.readDocument()).reviewStatus).toBe("pending");
  });
});
