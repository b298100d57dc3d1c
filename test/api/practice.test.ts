import { planPlayback } from "@tonada/core/chinese/playbackPlan";
import type { Fact, FactDraft } from "@tonada/core/contract/fact";
import { getSoundDrillEndpoint, listSoundScoresEndpoint } from "@tonada/core/contract/sound";
import { listLearnerWordsEndpoint, listWordsEndpoint } from "@tonada/core/contract/word";
import {
  findExamPlan,
  listOpenMistakes,
  listSavedLessons,
} from "@tonada/core/practice/practiceRecords";
import { recordings, words } from "@tonada/server/course/tables";
import { pronunciationAttempts } from "@tonada/server/pronunciation/tables";
import { eq } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, it } from "vitest";
import { buildAnswer, buildFact, syncFacts } from "../support/facts";
import { createLearner, type TestLearner } from "../support/learners";
import { startSyncServer } from "../support/syncServer";
import { getTestWordId } from "../support/testCourse";

const EARLIER_TIME = "2026-03-12T18:00:00Z";
const { server, lesson, lessons } = await startSyncServer();

let learner: TestLearner;
beforeEach(async () => {
  learner = await createLearner(server);
});

async function syncRecords(facts: Fact[]) {
  return (await syncFacts(learner, facts)).state.practiceRecords;
}

async function getFactStatus(draft: FactDraft) {
  return (await syncFacts(learner, [buildFact(draft)])).results[0]?.status;
}

describe("mistakes", () => {
  const buildMiss = () => buildFact(buildAnswer(lesson, { isCorrect: false }), EARLIER_TIME);
  const buildPractice = (practisedLesson = lesson) =>
    ({ ...buildAnswer(practisedLesson), type: "itemPractised" }) as FactDraft;

  it("stay open after the lesson's own second try", async () => {
    const records = await syncRecords([buildMiss(), buildFact(buildAnswer(lesson))]);
    expect(listOpenMistakes(records)).toMatchObject([{ lessonId: lesson.id, levelId: 1 }]);
  });

  it("close with a right answer in practice, even if the miss arrives later", async () => {
    expect(listOpenMistakes(await syncRecords([buildFact(buildPractice()), buildMiss()]))).toEqual(
      [],
    );
  });

  it("pay once per item and session", async () => {
    const draft = buildPractice();
    expect((await syncFacts(learner, [buildFact(draft), buildFact(draft)])).state.xp).toBe(10);
  });

  it("leave lesson progress alone when practised", async () => {
    expect((await syncFacts(learner, [buildFact(buildPractice())])).state.progress).toEqual([]);
  });

  it("need Premium to be practised in a paid level", async () => {
    expect(await getFactStatus(buildPractice(lessons.at(-1)))).toBe(403);
  });
});

describe("saved lessons", () => {
  const save = { type: "lessonSaved", lessonId: lesson.id, levelId: 1, isSaved: true } as const;

  it("follow the latest change, whichever arrives last", async () => {
    const records = await syncRecords([
      buildFact(save),
      buildFact({ ...save, isSaved: false }, EARLIER_TIME),
    ]);
    expect(listSavedLessons(records)).toMatchObject([{ key: lesson.id }]);
  });

  it("refuse an unknown lesson", async () => {
    expect(await getFactStatus({ ...save, lessonId: randomUUID() })).toBe(404);
  });

  it("are not sent again after `since`", async () => {
    const { state } = await syncFacts(learner, [buildFact(save)]);
    expect((await syncFacts(learner, [], state.revision)).state.practiceRecords).toEqual([]);
  });
});

describe("the exam plan", () => {
  const plan = { firstLevelId: 1, levelId: 3, startDate: "2026-03-13", examDate: "2026-09-13" };

  it("is stored", async () => {
    expect(findExamPlan(await syncRecords([buildFact({ type: "examPlanSet", plan })]))).toEqual(
      plan,
    );
  });

  it.each(["2026-03-13", "2026-02-30", "pronto"])("refuses the date %s", async (examDate) => {
    expect(await getFactStatus({ type: "examPlanSet", plan: { ...plan, examDate } })).toBe(400);
  });
});

it("GET /me/words lists the words that have a card", async () => {
  await syncFacts(learner, [buildFact({ type: "wordAdded", wordId: getTestWordId("马") })]);
  expect((await learner.call(listLearnerWordsEndpoint)).words).toMatchObject([
    { simplified: "马", levelId: 1 },
  ]);
});

it("GET /me/sounds scores only the caller's attempts", async () => {
  const otherLearner = await createLearner(server);
  await server.database.insert(pronunciationAttempts).values({
    userId: learner.id,
    targetText: "马",
    fileName: "attempt.wav",
    syllableScores: [
      {
        syllable: "ma3",
        tone: 40,
        initial: 90,
        final: 90,
        fluency: 90,
        rhythm: 90,
        startSec: 0,
        endSec: 1,
      },
    ],
    overall: 73,
    userPitch: [],
    nativePitch: [],
    nativePitchSource: "textbook",
    coachText: "",
    corrections: [],
    createdAt: server.clock.now(),
  });
  expect((await learner.call(listSoundScoresEndpoint)).sounds).toContainEqual(
    expect.objectContaining({ kind: "tone", id: "3", score: 40 }),
  );
  expect((await otherLearner.call(listSoundScoresEndpoint)).sounds).toEqual([]);
});

it.each([{ kind: "tonePair", id: "51" }, { kind: "vowel", id: "a" }, {}])(
  "GET /sound-drill refuses %j",
  async (query) => {
    expect((await learner.request(getSoundDrillEndpoint, { query })).statusCode).toBe(400);
  },
);

it("GET /sound-drill has the recordings of both members of a pair", async () => {
  const recordingRows = ["ni2", "ni3", "hao2", "hao3"].map((key) => ({
    key,
    fileName: `${key}.mp3`,
    durationSec: 1,
    byteCount: 100,
  }));
  await server.database.insert(recordings).values(recordingRows);
  const drill = await learner.call(getSoundDrillEndpoint, {
    query: { kind: "tonePair", id: "33" },
  });
  const plans = drill.pairs.flat().map((token) => planPlayback([token], drill.recordings));
  expect(plans.map((plan) => plan?.clips.length)).toEqual([2, 2]);
});

it("search finds a word that another process has just changed", async () => {
  const searchWords = async () =>
    (await learner.call(listWordsEndpoint, { query: { q: "corcel" } })).words;
  expect(await searchWords()).toEqual([]);
  await server.database
    .update(words)
    .set({ spanishMeanings: ["corcel"] })
    .where(eq(words.id, getTestWordId("马")));
  expect(await searchWords()).toMatchObject([{ simplified: "马" }]);
});
