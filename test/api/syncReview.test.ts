import type { Fact, Rating } from "@tonada/core/contract/fact";
import { beforeEach, expect, it } from "vitest";
import { buildFact, syncFacts } from "../support/facts";
import { createLearner, type TestLearner } from "../support/learners";
import { startSyncServer } from "../support/syncServer";
import { getTestWordId } from "../support/testCourse";

const { server } = await startSyncServer();
const wordId = getTestWordId("头发");
const wordAdded = buildFact({ type: "wordAdded", wordId }, "2026-03-10T21:00:00-06:00");
let learner: TestLearner;

beforeEach(async () => {
  learner = await createLearner(server);
});

function buildRating(rating: Rating, at = "2026-03-11T08:00:00-06:00"): Fact {
  return buildFact({ type: "cardRated", wordId, rating }, at);
}

it("awards 2 XP for a due card, also of a paid level", async () => {
  const { state } = await syncFacts(learner, [wordAdded, buildRating("good")]);
  expect(state).toMatchObject({
    xp: 2,
    cards: [{ intervalDays: 3, dueAt: "2026-03-14T06:00:00.000Z" }],
  });
});

it("leaves a card that was not due alone", async () => {
  const { state } = await syncFacts(learner, [
    wordAdded,
    buildRating("easy", "2026-03-10T23:00:00-06:00"),
  ]);
  expect(state).toMatchObject({ xp: 0, cards: [{ intervalDays: 1, reps: 0 }] });
});

it("applies the earlier of two devices' ratings, even when it arrives last", async () => {
  await syncFacts(learner, [wordAdded, buildRating("easy", "2026-03-11T20:00:00-06:00")]);
  const { state } = await syncFacts(learner, [buildRating("hard")]);
  expect(state).toMatchObject({ xp: 2, cards: [{ intervalDays: 2, ease: 2.35, reps: 1 }] });
});

it("keeps a rating that arrives before its word is added", async () => {
  await syncFacts(learner, [buildRating("good")]);
  expect((await syncFacts(learner, [wordAdded])).state).toMatchObject({
    xp: 2,
    cards: [{ reps: 1 }],
  });
});

it("keeps the history of a word that is added again", async () => {
  await syncFacts(learner, [wordAdded, buildRating("good")]);
  const { state } = await syncFacts(learner, [buildFact({ type: "wordAdded", wordId })]);
  expect(state).toMatchObject({ totals: { cardCount: 1 }, cards: [{ intervalDays: 3 }] });
});

it("takes back the schedule, XP and study day of an undone rating", async () => {
  const rating = buildRating("good");
  await syncFacts(learner, [wordAdded, rating]);
  const { state } = await syncFacts(learner, [
    buildFact({ type: "ratingUndone", wordId, ratingId: rating.id }),
  ]);
  expect(state).toMatchObject({
    xp: 0,
    lastStudyDate: null,
    cards: [{ intervalDays: 1, reps: 0 }],
  });
});
