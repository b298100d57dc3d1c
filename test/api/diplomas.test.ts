import {
  issueDiplomaEndpoint,
  listDiplomasEndpoint,
  renameDiplomaEndpoint,
  verifyDiplomaEndpoint,
} from "@tonada/core/contract/diploma";
import { finishSittingEndpoint } from "@tonada/core/contract/exam";
import { deleteAccountEndpoint } from "@tonada/core/contract/user";
import type { DrawnTask } from "@tonada/core/exams/drawExam";
import { listLessonItems } from "@tonada/core/rules/answers";
import { getFirstRow } from "@tonada/server/database/queries";
import { examSittings } from "@tonada/server/exams/tables";
import { readdir } from "node:fs/promises";
import { afterAll, describe, expect, it } from "vitest";
import { buildCorrectAnswers } from "../support/examAnswers";
import { buildFact, buildFinishedRun, syncFacts } from "../support/facts";
import { createLearner, type TestLearner } from "../support/learners";
import { buildTestCourse, loadTestCourse } from "../support/testCourse";
import { startTestServer } from "../support/testServer";

const UNFINISHED_LEVEL_ID = 2;

const server = await startTestServer({ environment: { PUBLIC_URL: "https://tonada.test" } });
afterAll(() => server.close());
// Still 13 March in Mexico City, the zone of the test facts.
server.clock.setTime("2026-03-14T03:00:00Z");

const course = buildTestCourse();
course.levels[UNFINISHED_LEVEL_ID]!.isFinished = false;
const { lessons } = await loadTestCourse(server, course);

/** Grades a sitting of 100 questions, of which `score` are answered correctly. */
async function sitExam(learner: TestLearner, score: number, levelId = 1): Promise<void> {
  const { id: lessonId, content } = lessons[0]!;
  const item = listLessonItems(content)[0]!;
  const tasks = Array<DrawnTask>(100).fill({
    section: "reading",
    topic: item.id,
    lessonId,
    passage: [],
    item,
  });
  const now = server.clock.now();
  const values = { userId: learner.id, levelId, tasks, startedAt: now, endsAt: now };
  const { id } = getFirstRow(await server.database.insert(examSittings).values(values).returning());
  const answers = await buildCorrectAnswers(tasks.slice(0, score));
  await learner.call(finishSittingEndpoint, { params: { id }, body: { answers } });
}

/** `missCounts` has one entry per lesson of the level. Two misses fail a lesson. */
async function createCandidate({ levelId = 1, examScore = 75, missCounts = [0, 0, 0] } = {}) {
  const learner = await createLearner(server, { isPremium: levelId > 1 });
  const facts = lessons
    .filter((lesson) => lesson.levelId === levelId)
    .map((lesson, index) => buildFact(buildFinishedRun(lesson, missCounts[index])));
  await syncFacts(learner, facts);
  await sitExam(learner, examScore, levelId);
  return learner;
}

const issueDiploma = (learner: TestLearner, fullName?: string) =>
  learner.call(issueDiplomaEndpoint, { body: { levelId: 1, fullName } });
const openVerificationPage = (serial: string) =>
  server.visitor.request(verifyDiplomaEndpoint, { params: { serial } });

describe("POST /diplomas", () => {
  it.each([
    ["a score of 69", { levelId: 1, examScore: 69 }, "al menos 70"],
    ["one unfinished lesson", { levelId: 1, missCounts: [0, 0, 2] }, "todas las lecciones"],
    ["a level that is still being written", { levelId: UNFINISHED_LEVEL_ID }, "en preparación"],
  ])("grants nothing for %s", async (_name, options, expectedMessage) => {
    const learner = await createCandidate(options);
    const response = await learner.request(issueDiplomaEndpoint, {
      body: { levelId: options.levelId },
    });
    expect(response.statusCode).toBe(403);
    expect(response.json().message).toContain(expectedMessage);
    expect(await learner.call(listDiplomasEndpoint)).toEqual({ diplomas: [] });
  });

  it("issues a diploma for a score of 70, with the mean of the lessons", async () => {
    const learner = await createCandidate({ examScore: 70, missCounts: [0, 1, 1] });
    expect(await issueDiploma(learner, " María  José Ñáñez ")).toMatchObject({
      fullName: "María José Ñáñez",
      examScore: 70,
      average: 83,
      serial: expect.stringMatching(/^[0-9A-Z]{4}(-[0-9A-Z]{4}){3}$/),
    });
  });

  it("uses the best sitting, not the latest", async () => {
    const learner = await createCandidate({ examScore: 90 });
    await sitExam(learner, 40);
    expect((await issueDiploma(learner)).examScore).toBe(90);
  });

  it("returns the same diploma when asked again", async () => {
    const learner = await createCandidate();
    const first = await issueDiploma(learner, "Ana Ruiz");
    await sitExam(learner, 100);
    expect(await issueDiploma(learner, "Otro Nombre")).toEqual(first);
  });

  it("creates one serial and one file for concurrent requests", async () => {
    const learner = await createCandidate();
    const [first, second] = await Promise.all([issueDiploma(learner), issueDiploma(learner)]);
    expect(second).toEqual(first);
    expect(await readdir(server.context.mediaStore.getPrivateDirectory(learner.id))).toHaveLength(
      1,
    );
  });

  it.each([
    ["A", 400],
    ["a".repeat(81), 400],
    ["Ana\u202e Ruiz", 400],
    ["Ana 🦙", 422],
  ])("refuses the name %j", async (fullName, expectedStatus) => {
    const learner = await createCandidate();
    const response = await learner.request(issueDiplomaEndpoint, {
      body: { levelId: 1, fullName },
    });
    expect(response.statusCode).toBe(expectedStatus);
  });
});

describe("the PDF", () => {
  it("links to the verification page", async () => {
    const learner = await createCandidate();
    const { pdfUrl, serial } = await issueDiploma(learner);
    const { headers, body } = await learner.get(pdfUrl);
    expect(headers["content-type"]).toBe("application/pdf");
    expect(body).toContain(`/URI (https://tonada.test/verify/${serial})`);
  });

  it("escapes PDF syntax in a name", async () => {
    const learner = await createCandidate();
    const { pdfUrl } = await issueDiploma(learner, "Ana) /Keywords (x");
    expect((await learner.get(pdfUrl)).body).toContain(String.raw`Ana\) /Keywords \(x)`);
  });

  it("is served to nobody but its owner", async () => {
    const { pdfUrl } = await issueDiploma(await createCandidate());
    expect((await server.visitor.get(pdfUrl)).statusCode).toBe(401);
    expect((await (await createLearner(server)).get(pdfUrl)).statusCode).toBe(404);
  });
});

describe("PATCH /diplomas/:id", () => {
  const body = { fullName: "王小明" };

  it("corrects the name under the same serial", async () => {
    const learner = await createCandidate();
    const issued = await issueDiploma(learner);
    await learner.call(renameDiplomaEndpoint, { params: { id: issued.id }, body });
    expect(await issueDiploma(learner)).toEqual({ ...issued, ...body, pdfUrl: expect.any(String) });
  });

  it("replaces the file", async () => {
    const learner = await createCandidate();
    const issued = await issueDiploma(learner);
    const renamed = await learner.call(renameDiplomaEndpoint, { params: { id: issued.id }, body });
    expect((await learner.get(issued.pdfUrl)).statusCode).toBe(404);
    expect((await learner.get(renamed.pdfUrl)).statusCode).toBe(200);
  });

  it("refuses another learner's diploma", async () => {
    const { id } = await issueDiploma(await createCandidate());
    const other = await createLearner(server);
    expect((await other.request(renameDiplomaEndpoint, { params: { id }, body })).statusCode).toBe(
      404,
    );
  });
});

describe("GET /verify/:serial", () => {
  it("confirms the name, the level and the learner's local date", async () => {
    const { serial } = await issueDiploma(await createCandidate(), "María José Ñáñez");
    const { body } = await openVerificationPage(serial.toLowerCase());
    expect(body).toMatch(/María José Ñáñez.*HSK 1.*13 de marzo de 2026/);
  });

  it("shows markup in a name as text", async () => {
    const { serial } = await issueDiploma(await createCandidate(), "<b>Ana</b>");
    expect((await openVerificationPage(serial)).body).toContain("&lt;b&gt;Ana&lt;/b&gt;");
  });

  it("answers 404 for an unknown serial", async () => {
    expect((await openVerificationPage("0000-0000-0000-0000")).statusCode).toBe(404);
  });

  it("answers 404 after the account is deleted", async () => {
    const learner = await createCandidate();
    const { serial } = await issueDiploma(learner);
    await learner.call(deleteAccountEndpoint);
    expect((await openVerificationPage(serial)).statusCode).toBe(404);
  });
});
