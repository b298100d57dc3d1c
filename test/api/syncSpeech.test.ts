import { pronunciationAttempts } from "@tonada/server/pronunciation/tables";
import { randomUUID } from "node:crypto";
import { expect, it } from "vitest";
import { buildFact, buildFinishedRun, syncFacts } from "../support/facts";
import { createLearner, type TestLearner } from "../support/learners";
import { startSyncServer } from "../support/syncServer";

const { server, lesson } = await startSyncServer();
const speechStep = lesson.content.steps.find(({ kind }) => kind === "pronunciation")!;

async function storeAttempt({ id: userId }: TestLearner, syllables: string[]): Promise<string> {
  const id = randomUUID();
  const scores = { tone: 85, initial: 85, final: 85, fluency: 85, rhythm: 85 };
  await server.database.insert(pronunciationAttempts).values({
    id,
    userId,
    targetText: "你好",
    fileName: "recording.m4a",
    syllableScores: syllables.map((syllable) => ({ syllable, ...scores, startSec: 0, endSec: 1 })),
    overall: 85,
    userPitch: [],
    nativePitch: [],
    nativePitchSource: "textbook",
    coachText: "",
    corrections: [],
    createdAt: server.clock.now(),
  });
  return id;
}

/** The run scores 75 without its speech, for which the app claims 100. */
async function finishLesson(learner: TestLearner, attemptId: string) {
  const run = buildFinishedRun(lesson, 1);
  run.results.speechResults[speechStep.id] = { attemptId, overall: 100 };
  return (await syncFacts(learner, [buildFact(run)])).state.progress[0];
}

it("scores speech from the server's copy of the attempt", async () => {
  const learner = await createLearner(server);
  const progress = await finishLesson(learner, await storeAttempt(learner, ["ni3", "hao3"]));
  expect(progress).toMatchObject({ bestScore: 77, hasPassedSpeech: true });
});

it("ignores an attempt at other pinyin", async () => {
  const learner = await createLearner(server);
  const progress = await finishLesson(learner, await storeAttempt(learner, ["ma1"]));
  expect(progress).toMatchObject({ bestScore: 75, hasPassedSpeech: false });
});

it("ignores another learner's attempt", async () => {
  const attemptId = await storeAttempt(await createLearner(server), ["ni3", "hao3"]);
  const progress = await finishLesson(await createLearner(server), attemptId);
  expect(progress).toMatchObject({ bestScore: 75, hasPassedSpeech: false });
});
