import { listRecordingKeys } from "@tonada/core/chinese/playbackPlan";
import { LEVEL_IDS } from "@tonada/core/contract/level";
import type { RecordingIndex } from "@tonada/core/contract/media";
import { getPlacementTestEndpoint } from "@tonada/core/contract/placement";
import { getSoundDrillEndpoint, listSoundScoresEndpoint } from "@tonada/core/contract/sound";
import { listLearnerWordsEndpoint } from "@tonada/core/contract/word";
import { collectReferences } from "@tonada/core/course/contentReferences";
import type { WordItemContext } from "@tonada/core/course/games/itemFactory";
import { createRandom } from "@tonada/core/course/random";
import { drawPlacementQuestions } from "@tonada/core/practice/placementQuestions";
import { drawSoundDrill } from "@tonada/core/practice/soundDrill";
import type { FastifyInstance } from "fastify";
import { randomUUID } from "node:crypto";
import { findRecordings } from "../course/recordings";
import { loadWordIndex } from "../course/wordIndex";
import type { Queryable } from "../database/database";
import { registerEndpoint } from "../http/registerEndpoint";
import { listLearnerWords, listSoundScores } from "./learnerHistory";

async function createItemContext(database: Queryable): Promise<WordItemContext> {
  const seed = randomUUID();
  const { pool } = await loadWordIndex(database);
  return {
    parentId: seed,
    random: createRandom(seed),
    pool,
    levelId: Math.max(...LEVEL_IDS),
    lastTaughtOrder: Infinity,
    focusWords: [],
  };
}

async function addRecordings<Content extends object>(
  database: Queryable,
  content: Content,
): Promise<Content & { recordings: RecordingIndex }> {
  const keys = collectReferences(content)
    .tokenRuns.flat()
    .flatMap((token) => listRecordingKeys([token]));
  return { ...content, recordings: await findRecordings(database, keys) };
}

export function registerPracticeRoutes(app: FastifyInstance): void {
  const { database } = app.context;

  registerEndpoint(app, listLearnerWordsEndpoint, async ({ user }) => ({
    words: await listLearnerWords(database, user.id),
  }));

  registerEndpoint(app, listSoundScoresEndpoint, async ({ user }) => ({
    sounds: await listSoundScores(database, user.id),
  }));

  registerEndpoint(app, getSoundDrillEndpoint, async ({ query }) =>
    addRecordings(database, drawSoundDrill(query, await createItemContext(database))),
  );

  registerEndpoint(app, getPlacementTestEndpoint, async () => {
    const questions = drawPlacementQuestions(await createItemContext(database));
    return addRecordings(database, { questions });
  });
}
