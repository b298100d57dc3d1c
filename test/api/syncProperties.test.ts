import { ratingSchema, type Fact, type FactDraft } from "@tonada/core/contract/fact";
import { getLeaderboardEndpoint } from "@tonada/core/contract/leaderboard";
import { syncEndpoint, type LearnerState } from "@tonada/core/contract/sync";
import { indexByKey } from "@tonada/core/rules/learnerState";
import type { PendingFact } from "@tonada/core/rules/pendingFacts";
import { addMinutes } from "date-fns/addMinutes";
import fc from "fast-check";
import { afterAll, expect, it } from "vitest";
import { createApiClient } from "../support/apiClient";
import {
  buildAnswer,
  buildFact,
  buildFinishedRun,
  SYNC_TEST_TIME,
  syncFacts,
} from "../support/facts";
import { createLearner } from "../support/learners";
import { startSyncServer } from "../support/syncServer";
import { getTestWordId } from "../support/testCourse";
import { buildPendingFact, TestDevice } from "../support/TestDevice";
import { startReplica } from "../support/testServer";

const { server, lesson, lessons } = await startSyncServer();
const replica = await startReplica(server);
replica.clock.setTime(SYNC_TEST_TIME);
afterAll(() => replica.close());

/** All study is in the week of `SYNC_TEST_TIME`, so the weekly score equals the XP. */
const WEEK_START = new Date("2026-03-09T00:00:00Z");
const STUDY_PERIOD_MINUTES = 4.5 * 24 * 60;

const lessonArbitrary = fc.constantFrom(...lessons.slice(1, 3));
const wordIdArbitrary = fc.constantFrom(getTestWordId("你好"), getTestWordId("马"));
const draftArbitrary: fc.Arbitrary<FactDraft> = fc.oneof(
  fc
    .tuple(lessonArbitrary, fc.boolean())
    .map(([lesson, isCorrect]) => buildAnswer(lesson, { isCorrect })),
  fc
    .tuple(lessonArbitrary, fc.nat(2))
    .map(([lesson, missCount]) => buildFinishedRun(lesson, missCount)),
  fc
    .tuple(lessonArbitrary, fc.boolean())
    .map(
      ([lesson, isCorrect]) =>
        ({ ...buildAnswer(lesson, { isCorrect }), type: "itemPractised" }) as FactDraft,
    ),
  fc.tuple(lessonArbitrary, fc.boolean()).map(([{ id, levelId }, isSaved]): FactDraft => ({
    type: "lessonSaved",
    lessonId: id,
    levelId,
    isSaved,
  })),
  fc.record({ type: fc.constant("wordAdded"), wordId: wordIdArbitrary }),
  fc.record({
    type: fc.constant("handwritingAttempted"),
    hanzi: fc.constant("人"),
    strokeResults: fc.tuple(fc.boolean()),
  }),
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constant("cardRated"),
      wordId: wordIdArbitrary,
      rating: fc.constantFrom(...ratingSchema.options),
    }),
  },
);

const actionArbitrary = fc.record({
  draft: draftArbitrary,
  minute: fc.noBias(fc.nat(STUDY_PERIOD_MINUTES)),
  isUndone: fc.constantFrom(false, false, true),
});
type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Performs `actions` in time order on a device that stays offline, and returns their facts. */
async function studyOffline(
  { queue }: TestDevice,
  actions: Action[],
  timeZone: string,
): Promise<PendingFact[]> {
  const pendingFacts: PendingFact[] = [];
  for (const { draft, minute, isUndone } of actions.toSorted((a, b) => a.minute - b.minute)) {
    const fact = buildFact(draft, addMinutes(WEEK_START, minute).toISOString(), timeZone);
    const factLesson = lessons.find(({ id }) => "lessonId" in fact && id === fact.lessonId);
    const actionFacts = [buildPendingFact(fact, factLesson ?? lesson)];
    if (fact.type === "cardRated" && isUndone) {
      const previousCard = queue.state.cards.find(({ wordId }) => wordId === fact.wordId);
      actionFacts.push({
        fact: buildFact(
          { type: "ratingUndone", wordId: fact.wordId, ratingId: fact.id },
          fact.at,
          timeZone,
        ),
        outcome: { undo: previousCard && { previousCard, ratedAt: fact } },
      });
    }
    for (const pendingFact of actionFacts) await queue.addFact(pendingFact);
    pendingFacts.push(...actionFacts);
  }
  return pendingFacts;
}

/** Gives each fact, in shuffled order, to one device or to both. The devices sync at the same time. */
async function deliverFacts(
  devices: TestDevice[],
  pendingFacts: PendingFact[],
  generate: fc.GeneratorValue,
): Promise<void> {
  const flushDevices = () => Promise.all(devices.map(({ queue }) => queue.flush()));
  for (const pendingFact of generate(fc.shuffledSubarray<PendingFact>, pendingFacts, {
    minLength: pendingFacts.length,
  })) {
    for (const deviceIndex of generate(fc.subarray<number>, [0, 1], { minLength: 1 })) {
      await devices[deviceIndex]!.queue.addFact(pendingFact);
    }
    if (generate(fc.nat, 3) === 0) await flushDevices();
  }
  await flushDevices();
  // Each device still has to read what the other one sent last.
  await flushDevices();
}

/** Leaves out what depends on when the facts arrived: the revision, list order and badge dates. */
function normalizeState(state: LearnerState) {
  return {
    ...state,
    revision: 0,
    badges: state.badges.map(({ code }) => code),
    cards: indexByKey(state.cards, "wordId"),
    progress: indexByKey(state.progress, "lessonId"),
    practiceRecords: indexByKey(state.practiceRecords, "key"),
    studyDays: indexByKey(
      state.studyDays.filter(({ xp }) => xp > 0),
      "date",
    ),
  };
}

it("reaches the state that the app showed, however two devices deliver the facts", async () => {
  const property = fc.asyncProperty(
    fc.uniqueArray(actionArbitrary, {
      minLength: 15,
      maxLength: 30,
      selector: ({ minute }) => minute,
    }),
    fc.constantFrom("America/Mexico_City", "Europe/Madrid", "Pacific/Easter"),
    fc.gen(),
    async (actions, timeZone, generate) => {
      const learner = await createLearner(server);
      const offlineDevice = await TestDevice.start(learner);
      const pendingFacts = await studyOffline(offlineDevice, actions, timeZone);
      const shownState = normalizeState(offlineDevice.queue.state);

      const clients = [learner, createApiClient(replica.app, learner.tokens.accessToken)];
      const devices = await Promise.all(clients.map(TestDevice.start));
      await deliverFacts(devices, pendingFacts, generate);
      const newDevice = await TestDevice.start(learner);
      await newDevice.queue.flush();

      for (const { queue } of [...devices, newDevice])
        expect(normalizeState(queue.state)).toEqual(shownState);
      const { longestStreakDays, lastStudyDate, xp } = shownState;
      expect((await syncFacts(learner)).state).toMatchObject({ longestStreakDays, lastStudyDate });
      const { entries } = await learner.call(getLeaderboardEndpoint, { query: {} });
      expect(entries.find(({ isMe }) => isMe)?.score ?? 0).toBe(xp);
    },
  );
  await fc.assert(property, { seed: 20_260_313, numRuns: 25, endOnFailure: true });
}, 180_000);

it("gives a verdict, never a 500, for a fact with any value in any field", async () => {
  const learner = await createLearner(server);
  const valueArbitrary = fc.oneof(
    fc.jsonValue({ stringUnit: "binary" }),
    fc.uuid(),
    fc.constantFrom("\0", "\ud800", "0000-01-01T00:00:00Z", 2 ** 31),
  );
  const itemArbitrary = fc
    .tuple(draftArbitrary, fc.nat(), valueArbitrary)
    .map(([draft, fieldIndex, value]): Fact => {
      const fact = buildFact(draft);
      const fields = Object.keys(fact).filter((field) => field !== "id");
      return { ...fact, [fields[fieldIndex % fields.length]!]: value };
    });
  const items = [
    ...fc.sample(itemArbitrary, { seed: 20_260_313, numRuns: 500 }),
    buildFact({ type: "handwritingAttempted", hanzi: "\ud800", strokeResults: [true] }),
  ];
  expect((await learner.call(syncEndpoint, { body: { items } })).results).toHaveLength(
    items.length,
  );
});
