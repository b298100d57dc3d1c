import {
  getLeaderboardEndpoint,
  LEADERBOARD_SIZE,
  type LeaderboardQuery,
} from "@tonada/core/contract/leaderboard";
import { deleteAccountEndpoint, updateAccountEndpoint } from "@tonada/core/contract/user";
import { getLessonBoard } from "@tonada/server/leaderboards/boards";
import { replaceRankingEntries } from "@tonada/server/leaderboards/rankingEntries";
import { rankingBuckets, rankingEntries } from "@tonada/server/leaderboards/tables";
import fc from "fast-check";
import { beforeEach, describe, expect, it } from "vitest";
import { buildAnswer, buildFact, buildFinishedRun, syncFacts } from "../support/facts";
import { createLearner, type LearnerOptions, type TestLearner } from "../support/learners";
import { startSyncServer } from "../support/syncServer";

const { server, lesson } = await startSyncServer();
const lessonQuery = { scope: "lesson", lessonId: lesson.id } as const;

beforeEach(async () => {
  await server.database.delete(rankingEntries);
  await server.database.delete(rankingBuckets);
});

async function createRankedLearner(
  options: LearnerOptions,
  answerCount: number,
  at?: string,
): Promise<TestLearner> {
  const learner = await createLearner(server, options);
  await syncFacts(
    learner,
    Array.from({ length: answerCount }, () => buildFact(buildAnswer(lesson), at)),
  );
  return learner;
}

function readLeaderboard(learner: TestLearner, query: LeaderboardQuery = {}) {
  return learner.call(getLeaderboardEndpoint, { query });
}

async function listNames(learner: TestLearner, query?: LeaderboardQuery) {
  return (await readLeaderboard(learner, query)).entries.map(({ displayName }) => displayName);
}

describe("the weekly leaderboard", () => {
  it("reveals only name, country and score", async () => {
    const learner = await createRankedLearner({}, 3);
    const response = await learner.get("/leaderboard?scope=weekly&country=");
    expect(response.json()).toEqual({
      entries: [{ position: 1, displayName: "Ana", country: "MX", score: 30, isMe: true }],
      participantCount: 1,
      resetsAt: "2026-03-16T00:00:00.000Z",
    });
  });

  it("puts the earlier of two tied learners first", async () => {
    const learner = await createRankedLearner({ displayName: "Tarde" }, 1, "2026-03-12");
    await createRankedLearner({ displayName: "Pronto" }, 1, "2026-03-11");
    expect(await listNames(learner)).toEqual(["Pronto", "Tarde"]);
  });

  it("filters by country", async () => {
    const learner = await createRankedLearner({}, 1);
    await createRankedLearner({ displayName: "Luis", country: "PE" }, 2);
    expect(await listNames(learner, { country: "PE" })).toEqual(["Luis"]);
  });

  it("follows a learner who changes country", async () => {
    const learner = await createRankedLearner({}, 1);
    await learner.call(updateAccountEndpoint, { body: { country: "CL" } });
    expect(await listNames(learner, { country: "CL" })).toEqual(["Ana"]);
    expect(await readLeaderboard(learner, { country: "MX" })).toMatchObject({
      entries: [],
      participantCount: 0,
    });
  });

  it("resets on Monday at 00:00 UTC", async () => {
    const learner = await createRankedLearner({}, 1);
    server.clock.setTime("2026-03-16T00:00:00Z");
    expect(await listNames(learner)).toEqual([]);
  });

  it("takes late study for one day after the week ends", async () => {
    server.clock.setTime("2026-03-16T23:59:00Z");
    const learner = await createRankedLearner({ displayName: "Lunes" }, 1, "2026-03-15");
    server.clock.setTime("2026-03-17T00:00:00Z");
    await createRankedLearner({ displayName: "Martes" }, 2, "2026-03-15");
    expect(await listNames(learner, { week: "previous" })).toEqual(["Lunes"]);
  });

  it("stops counting a deleted account", async () => {
    const learner = await createRankedLearner({}, 1);
    await (await createRankedLearner({}, 2)).call(deleteAccountEndpoint);
    expect((await readLeaderboard(learner)).participantCount).toBe(1);
  });

  it("counts every learner when many sync at once", async () => {
    const learners = await Promise.all(
      Array.from({ length: 20 }, (_, index) => createRankedLearner({}, 1 + (index % 3))),
    );
    await Promise.all(
      learners.map((learner) => syncFacts(learner, [buildFact(buildAnswer(lesson))])),
    );
    expect((await readLeaderboard(learners[0]!)).participantCount).toBe(20);
  });
});

describe("a lesson's ranking", () => {
  it("keeps the best run, with skipped speech as 0", async () => {
    const learner = await createLearner(server);
    await syncFacts(learner, [buildFact(buildFinishedRun(lesson))]);
    await syncFacts(learner, [buildFact(buildFinishedRun(lesson, 1))]);
    expect((await readLeaderboard(learner, lessonQuery)).entries).toMatchObject([{ score: 80 }]);
  });

  it("needs a lessonId", async () => {
    const learner = await createLearner(server);
    expect((await learner.get("/leaderboard?scope=lesson")).statusCode).toBe(400);
  });
});

it("gives every learner the position of a full sort, also below the listed ones", async () => {
  const entryArbitrary = fc.record({
    score: fc.constantFrom(0, 63, 64, 65, 100, 5000),
    ageMs: fc.constantFrom(0, 1, 1000, 4e7, 5e9, 5e9 + 1),
  });
  const rows = [];
  for (const { score, ageMs } of fc.sample(entryArbitrary, {
    seed: 4,
    numRuns: LEADERBOARD_SIZE * 3,
  })) {
    const learner = await createLearner(server);
    const reachedAt = new Date(server.clock.now().getTime() - ageMs);
    await replaceRankingEntries(
      server.database,
      learner.id,
      [],
      [{ board: getLessonBoard(lesson.id), score, reachedAt }],
    );
    rows.push({ learner, score, ageMs });
  }
  rows.sort(
    (a, b) => b.score - a.score || b.ageMs - a.ageMs || a.learner.id.localeCompare(b.learner.id),
  );

  const leaderboards = await Promise.all(
    rows.map(({ learner }) => readLeaderboard(learner, lessonQuery)),
  );
  const positions = leaderboards.map(({ entries }) => entries.find(({ isMe }) => isMe)?.position);
  expect(positions).toEqual(rows.map((_, index) => index + 1));
});
