import { TONES } from "@tonada/core/chinese/syllable";
import { SYLLABLE_TABLE } from "@tonada/core/chinese/syllableTable";
import {
  finishSittingEndpoint,
  getExamOverviewEndpoint,
  getSittingEndpoint,
  saveExamAnswersEndpoint,
  startSittingEndpoint,
  type ExamAnswers,
  type ExamSitting,
} from "@tonada/core/contract/exam";
import { exportDataEndpoint } from "@tonada/core/contract/profile";
import { compileCourse } from "@tonada/core/course/compileCourse";
import { createCharacterData } from "@tonada/server/course/characterData";
import { readCourseFiles } from "@tonada/server/course/readCourse";
import { recordings } from "@tonada/server/course/tables";
import { getFirstRow } from "@tonada/server/database/queries";
import { examSittings } from "@tonada/server/exams/tables";
import { eq } from "drizzle-orm";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import type { ApiClient } from "../support/apiClient";
import { buildCorrectAnswers } from "../support/examAnswers";
import { syncFacts } from "../support/facts";
import { createLearner } from "../support/learners";
import { loadTestCourse } from "../support/testCourse";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(() => server.close());

// The repository's own HSK 0 to 2.
const courseFiles = await readCourseFiles(server.context.settings.COURSE_DIRECTORY);
const course = compileCourse(courseFiles, createCharacterData(), (filePath) =>
  /^hsk[0-2]/.test(filePath),
);
await loadTestCourse(server, course);

async function startExam(levelId: number, existingLearner?: ApiClient) {
  const learner = existingLearner ?? (await createLearner(server, { isPremium: true }));
  const sitting = await learner.call(startSittingEndpoint, { body: { levelId } });
  const params = { id: sitting.id };
  const { tasks } = getFirstRow(
    await server.database.select().from(examSittings).where(eq(examSittings.id, sitting.id)),
  );
  return {
    learner,
    sitting,
    tasks,
    readSitting: () => learner.call(getSittingEndpoint, { params }),
    saveAnswers: (answers: unknown) =>
      learner.request(saveExamAnswersEndpoint, { params, body: { answers } }),
    finishSitting: async (answers: ExamAnswers = {}) =>
      (await learner.call(finishSittingEndpoint, { params, body: { answers } })).result!,
  };
}

function listClips({ questions }: ExamSitting) {
  return questions
    .flatMap(({ item }) => item.prompt)
    .flatMap((content) => (content.kind === "recordings" ? content.recordings : []));
}

describe("drawing", () => {
  it.each([
    [0, ["tones", "pinyin", "strokes"], 30],
    [1, ["listening", "reading"], 40],
    [2, ["listening", "reading", "writing"], 50],
  ])("gives HSK %i the sections %j without any recording", async (levelId, sections, count) => {
    const { questions } = (await startExam(levelId)).sitting;
    expect([...new Set(questions.map(({ section }) => section))]).toEqual(sections);
    expect(questions).toHaveLength(count);
  });

  it("draws from the first and the last third of the level", async () => {
    const lessonIds = course.lessons.filter(({ levelId }) => levelId === 1).map(({ id }) => id);
    const { tasks } = await startExam(1);
    const fractions = tasks.map(({ lessonId }) => lessonIds.indexOf(lessonId) / lessonIds.length);
    expect(Math.min(...fractions)).toBeLessThan(1 / 3);
    expect(Math.max(...fractions)).toBeGreaterThan(2 / 3);
  });

  it("repeats no topic within a sitting or in the next one", async () => {
    const first = await startExam(1);
    await first.finishSitting();
    const second = await startExam(1, first.learner);
    expect(new Set([...first.tasks, ...second.tasks].map(({ topic }) => topic)).size).toBe(80);
  });

  it("makes no word the answer of two questions", async () => {
    const { tasks } = await startExam(2);
    const wordIds = tasks.flatMap(({ item }) => (item.kind === "choice" && item.wordId) || []);
    expect(new Set(wordIds).size).toBe(wordIds.length);
  });

  it("starts one sitting for two concurrent requests", async () => {
    const learner = await createLearner(server);
    const [first, second] = await Promise.all([startExam(1, learner), startExam(1, learner)]);
    expect(second.sitting).toEqual(first.sitting);
  });

  it("refuses a level that has too few lessons", async () => {
    const learner = await createLearner(server, { isPremium: true });
    const response = await learner.request(startSittingEndpoint, { body: { levelId: 5 } });
    expect([response.statusCode, response.json().code]).toEqual([409, "exam_unavailable"]);
  });
});

describe("an open sitting", () => {
  it.each([0, 1, 2])("of HSK %i has no answer key and no id but its own", async (levelId) => {
    const { learner, sitting } = await startExam(levelId);
    const { body } = await learner.request(getSittingEndpoint, { params: { id: sitting.id } });
    expect(body).not.toMatch(
      /answerIndex|acceptedOrders|explanation|strokeIndexes|"character"|"topic"|"audio"/,
    );
    expect(body.match(/[0-9a-f-]{36}/g)).toEqual([sitting.id]);
  });

  it("is in the data export without its answer key", async () => {
    const { learner, sitting } = await startExam(1);
    const { body } = await learner.request(exportDataEndpoint);
    expect(body).toContain(sitting.id);
    expect(body).not.toContain("answerIndex");
  });

  it("resumes with its questions, its answers and the server's clock", async () => {
    const exam = await startExam(1);
    await exam.saveAnswers({ 0: { indexes: [1] }, 1: { indexes: [1] } });
    await exam.saveAnswers({ 1: { indexes: [2] } });
    server.clock.advanceTime({ minutes: 10 });
    expect(await exam.readSitting()).toEqual({
      ...exam.sitting,
      answers: { 0: { indexes: [1] }, 1: { indexes: [2] } },
      remainingSec: 20 * 60,
    });
  });

  it("is not visible to another learner", async () => {
    const { sitting } = await startExam(1);
    const other = await createLearner(server);
    expect(
      (await other.request(getSittingEndpoint, { params: { id: sitting.id } })).statusCode,
    ).toBe(404);
  });

  it.each([
    { x: { indexes: [0] } },
    { 0: { indexes: [-1] } },
    { 0: { strokes: [[]] } },
    { 0: "a" },
  ])("refuses the answers %j", async (answers) => {
    expect((await (await startExam(1)).saveAnswers(answers)).statusCode).toBe(400);
  });
});

describe("after the deadline", () => {
  it("refuses answers", async () => {
    const exam = await startExam(1);
    server.clock.advanceTime({ minutes: 31 });
    expect((await exam.saveAnswers({ 0: { indexes: [0] } })).statusCode).toBe(409);
  });

  it("ignores the answers that are sent with the submission", async () => {
    const exam = await startExam(1);
    server.clock.advanceTime({ minutes: 31 });
    expect((await exam.finishSitting(await buildCorrectAnswers(exam.tasks))).score).toBe(0);
  });

  it("grades an abandoned sitting by its saved answers", async () => {
    const exam = await startExam(1);
    await exam.saveAnswers(await buildCorrectAnswers(exam.tasks.slice(0, 30)));
    server.clock.advanceTime({ days: 2 });
    const overview = await exam.learner.call(getExamOverviewEndpoint, { params: { levelId: 1 } });
    expect(overview).toMatchObject({ openSittingId: null, bestScore: 75 });
  });
});

describe("grading", () => {
  it.each([0, 1, 2])("gives 100 for the right answers of HSK %i", async (levelId) => {
    const exam = await startExam(levelId);
    const result = await exam.finishSitting(await buildCorrectAnswers(exam.tasks));
    expect(result).toMatchObject({ score: 100, misses: [] });
  });

  it("scores each section", async () => {
    const exam = await startExam(1);
    const result = await exam.finishSitting(await buildCorrectAnswers(exam.tasks.slice(0, 30)));
    expect(result.sectionScores).toEqual([
      { section: "listening", correctCount: 20, questionCount: 20, score: 100 },
      { section: "reading", correctCount: 10, questionCount: 20, score: 50 },
    ]);
  });

  it("returns a miss with its explanation and lesson", async () => {
    const exam = await startExam(1);
    const { misses } = await exam.finishSitting(await buildCorrectAnswers(exam.tasks.slice(0, 39)));
    const { lessonId, item } = exam.tasks[39]!;
    expect(misses).toMatchObject([
      { questionIndex: 39, lessonId, item: { explanation: item.explanation } },
    ]);
  });

  it("does not change once the answer key is known", async () => {
    const exam = await startExam(1);
    await exam.finishSitting();
    expect((await exam.finishSitting(await buildCorrectAnswers(exam.tasks))).score).toBe(0);
  });

  it("awards 100 XP for the first pass only", async () => {
    const learner = await createLearner(server);
    const xpTotals: number[] = [];
    for (const correctCount of [27, 28, 40]) {
      const exam = await startExam(1, learner);
      await exam.finishSitting(await buildCorrectAnswers(exam.tasks.slice(0, correctCount)));
      xpTotals.push((await syncFacts(learner)).state.xp);
    }
    expect(xpTotals).toEqual([0, 100, 100]);
  });
});

describe("with recordings", () => {
  const AUDIO_CONTENT = "audio bytes";

  beforeAll(async () => {
    const fileName = await server.context.mediaStore.savePublicFile(
      Buffer.from(AUDIO_CONTENT),
      "mp3",
    );
    const rows = [...SYLLABLE_TABLE.keys()].flatMap((syllable) =>
      TONES.map((tone) => ({
        key: `${syllable}${tone}`,
        fileName,
        durationSec: 0.5,
        byteCount: AUDIO_CONTENT.length,
        cues: [{ startSec: 0, endSec: 0.4, syllable, tone }],
      })),
    );
    await server.database.insert(recordings).values(rows);
  });
  afterAll(async () => {
    await server.database.delete(recordings);
  });

  it("asks every listening question by audio alone", async () => {
    const { questions } = (await startExam(1)).sitting;
    const prompts = questions
      .filter(({ section }) => section === "listening")
      .flatMap(({ item }) => item.prompt);
    expect(prompts.map(({ kind }) => kind)).toEqual(Array(20).fill("recordings"));
  });

  it("names neither the file nor the syllable of a clip", async () => {
    const { sitting } = await startExam(0);
    expect(listClips(sitting)[0]).toMatchObject({
      url: `/exam-sittings/${sitting.id}/audio/0/0`,
      cues: [{ syllable: "", tone: 5 }],
    });
  });

  it("serves a clip to a player that has no token", async () => {
    const [clip] = listClips((await startExam(1)).sitting);
    const { headers, body } = await server.visitor.get(clip!.url);
    expect([headers["content-type"], body]).toEqual(["audio/mpeg", AUDIO_CONTENT]);
  });

  it("answers 404 for a question that has no clip", async () => {
    const { sitting } = await startExam(1);
    expect((await server.visitor.get(`/exam-sittings/${sitting.id}/audio/39/0`)).statusCode).toBe(
      404,
    );
  });
});
