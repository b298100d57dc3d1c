import { syncEndpoint } from "@tonada/core/contract/sync";
import { getAccountEndpoint, updateAccountEndpoint } from "@tonada/core/contract/user";
import { grantPremium } from "@tonada/server/entitlements/entitlements";
import { awardXp } from "@tonada/server/sync/updateLearner";
import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, it } from "vitest";
import { buildAnswer, buildFact, buildFinishedRun, syncFacts } from "../support/facts";
import { createLearner, type TestLearner } from "../support/learners";
import { startSyncServer } from "../support/syncServer";
import { buildTestCourse, getTestWordId, loadTestCourse } from "../support/testCourse";

const { server, lesson, lessons } = await startSyncServer();
const paidLesson = lessons.find(({ levelId }) => levelId === 2)!;
let learner: TestLearner;

beforeEach(async () => {
  learner = await createLearner(server);
});

describe("answers", () => {
  it("awards 10 XP for a right answer and none for a wrong one", async () => {
    const answers = [true, true, false].map((isCorrect) =>
      buildFact(buildAnswer(lesson, { isCorrect })),
    );
    expect((await syncFacts(learner, answers)).state.xp).toBe(20);
  });

  it("awards XP for an item once in a run", async () => {
    const answer = buildAnswer(lesson);
    await syncFacts(learner, [buildFact(answer)]);
    expect((await syncFacts(learner, [buildFact(answer)])).state.xp).toBe(10);
  });

  it("grades an old download by the version that it held", async () => {
    const editedCourse = buildTestCourse();
    Object.assign(editedCourse.lessons[2]!.content.games[0]!.items[0]!, { answerIndex: 2 });
    await loadTestCourse(server, editedCourse);
    expect((await syncFacts(learner, [buildFact(buildAnswer(lessons[2]!))])).state.xp).toBe(10);
  });

  it("judges Premium at the time of each fact", async () => {
    const [startsAt, endsAt] = [new Date("2026-03-01"), new Date("2026-03-10")];
    await grantPremium(server.database, { userId: learner.id, startsAt, endsAt });
    const answers = ["2026-03-09", "2026-03-11"].map((at) =>
      buildFact(buildAnswer(paidLesson), at),
    );
    const { results } = await syncFacts(learner, answers);
    expect(results.map(({ status }) => status)).toEqual([200, 403]);
  });

  it("accepts a fact that a slow clock dated just before Premium started", async () => {
    const [startsAt, endsAt] = [new Date("2026-03-01T12:00Z"), new Date("2026-03-10")];
    await grantPremium(server.database, { userId: learner.id, startsAt, endsAt });
    const answer = buildFact(buildAnswer(paidLesson), "2026-03-01T11:55Z");
    expect((await syncFacts(learner, [answer])).results).toMatchObject([{ status: 200 }]);
  });

  it("refuses an item without an id and applies the rest", async () => {
    const { results } = await syncFacts(learner, [
      { type: "wordAdded" },
      buildFact(buildAnswer(lesson)),
    ]);
    expect(results.map(({ status }) => status)).toEqual([400, 200]);
  });
});

describe("finished lessons", () => {
  it("marks a passed lesson done and makes a card for its word", async () => {
    const { state } = await syncFacts(learner, [buildFact(buildFinishedRun(lesson, 1))]);
    expect(state).toMatchObject({
      progress: [{ lessonId: lesson.id, status: "done", bestScore: 75 }],
      cards: [{ wordId: getTestWordId("你好"), intervalDays: 1, ease: 2.5 }],
      badges: [{ code: "lessons1" }],
    });
  });

  it("gives a failed lesson no XP and no card", async () => {
    const { state } = await syncFacts(learner, [buildFact(buildFinishedRun(lesson, 2))]);
    expect(state).toMatchObject({ xp: 0, cards: [], progress: [{ status: "in_progress" }] });
  });

  it("awards a lesson's 20 XP once", async () => {
    await syncFacts(learner, [buildFact(buildFinishedRun(lesson))]);
    expect((await syncFacts(learner, [buildFact(buildFinishedRun(lesson))])).state.xp).toBe(20);
  });

  it("keeps the best score after a worse run", async () => {
    await syncFacts(learner, [buildFact(buildFinishedRun(lesson))]);
    const { state } = await syncFacts(learner, [buildFact(buildFinishedRun(lesson, 3))]);
    expect(state.progress).toMatchObject([{ status: "done", bestScore: 100 }]);
  });
});

describe("the streak", () => {
  it("counts study at 23:30 in Mexico City for that local day", async () => {
    const { state } = await syncFacts(learner, [
      buildFact(buildAnswer(lesson), "2026-03-12T23:30:00-06:00"),
    ]);
    expect(state).toMatchObject({ streakDays: 1, lastStudyDate: "2026-03-12" });
  });

  it("joins two runs when the missing day arrives late", async () => {
    for (const date of ["2026-03-11", "2026-03-13", "2026-03-12"]) {
      await syncFacts(learner, [buildFact(buildAnswer(lesson), `${date}T15:00:00Z`)]);
    }
    expect((await learner.call(getAccountEndpoint)).user.streakDays).toBe(3);
  });

  it("is 0 after a day without study", async () => {
    await syncFacts(learner, [buildFact(buildAnswer(lesson))]);
    server.clock.advanceTime({ days: 2 });
    expect((await syncFacts(learner)).state).toMatchObject({ streakDays: 0, longestStreakDays: 1 });
  });

  it("counts a future fact as happening now", async () => {
    const { state } = await syncFacts(learner, [buildFact(buildAnswer(lesson), "2031-01-01")]);
    expect(state.lastStudyDate).toBe("2026-03-13");
  });
});

describe("preferences", () => {
  it("keeps the latest value of each preference, whichever arrives last", async () => {
    await learner.call(updateAccountEndpoint, { body: { theme: "dark" } });
    const preferences = { theme: "light", script: "traditional" } as const;
    const response = await syncFacts(learner, [
      buildFact({ type: "preferenceSet", preferences }, "2026-03-12"),
    ]);
    expect(response.preferences).toMatchObject({ theme: "dark", script: "traditional" });
  });
});

describe("batches", () => {
  it("absorbs a repeated fact, in either letter case", async () => {
    const fact = buildFact({
      type: "handwritingAttempted",
      hanzi: "人",
      strokeResults: [true, true],
    });
    await syncFacts(learner, [fact, fact]);
    const { results, state } = await syncFacts(learner, [{ ...fact, id: fact.id.toUpperCase() }]);
    expect(results).toMatchObject([{ status: 200 }]);
    expect(state.totals.perfectCharacterCount).toBe(1);
  });

  it.each([
    ["an unknown type", { type: "xpEarned", amount: 5000 }, 400],
    ["a malformed id", { id: "1" }, 400],
    ["a malformed time", { at: "ayer" }, 400],
    ["an unknown time zone", { timeZone: "Marte/Olimpo" }, 400],
    ["an unknown version", { lessonVersion: 99 }, 404],
    ["an unknown item", { itemId: randomUUID() }, 404],
    ["an unknown word", { type: "wordAdded", wordId: randomUUID() }, 404],
  ])("refuses an item with %s and keeps the rest", async (_name, fields, expectedStatus) => {
    const items = [
      { ...buildFact(buildAnswer(lesson)), ...fields },
      buildFact(buildAnswer(lesson)),
    ];
    const { results, state } = await learner.call(syncEndpoint, { body: { items } });
    expect(results.map(({ status }) => status)).toEqual([expectedStatus, 200]);
    expect(state.xp).toBe(10);
  });

  it("returns only what changed after since", async () => {
    const { state } = await syncFacts(learner, [buildFact(buildFinishedRun(lesson))]);
    const wordId = getTestWordId("马");
    const response = await syncFacts(
      learner,
      [buildFact({ type: "wordAdded", wordId })],
      state.revision,
    );
    expect(response).toMatchObject({
      isPartial: true,
      state: { cards: [{ wordId }], progress: [], studyDays: [] },
    });
  });

  it("returns the whole state when since is ahead of the database", async () => {
    await syncFacts(learner, [buildFact(buildFinishedRun(lesson))]);
    expect(await syncFacts(learner, [], 500)).toMatchObject({
      isPartial: false,
      state: { progress: [{ status: "done" }] },
    });
  });

  it("refuses a batch that another account recorded", async () => {
    const body = { items: [buildFact(buildAnswer(lesson))], userId: randomUUID() };
    expect((await learner.request(syncEndpoint, { body })).statusCode).toBe(409);
  });
});

describe("awardXp", () => {
  it("awards XP for an exam once, also for two passes at the same time", async () => {
    const awardExam = () =>
      awardXp(server.database, learner.id, { source: "exam", key: "1" }, server.clock.now());
    await Promise.all([awardExam(), awardExam()]);
    expect((await syncFacts(learner)).state).toMatchObject({
      xp: 100,
      badges: [{ code: "exams1" }],
    });
  });
});
