import { getCharacterEndpoint } from "@tonada/core/contract/character";
import { getLessonEndpoint, listLessonsEndpoint } from "@tonada/core/contract/lesson";
import { listLevelsEndpoint } from "@tonada/core/contract/level";
import {
  getDictionaryEntryEndpoint,
  getSyllableEndpoint,
  listWordsEndpoint,
} from "@tonada/core/contract/word";
import type { FastifyInstance } from "fastify";
import { requireLevelAccess } from "../entitlements/entitlements";
import { ApiError } from "../http/ApiError";
import { registerEndpoint } from "../http/registerEndpoint";
import { findPublishedCharacter } from "./characters";
import { getDictionaryEntry, getSyllableEntry } from "./dictionary";
import { buildLessonBundle } from "./lessonBundle";
import { getPublishedLesson, listPublishedLessons } from "./lessons";
import { listLevels } from "./levels";
import { listWords, searchWords } from "./words";

export function registerCourseRoutes(app: FastifyInstance): void {
  const { database } = app.context;

  registerEndpoint(app, listLevelsEndpoint, async () => ({ levels: await listLevels(database) }));

  registerEndpoint(app, listLessonsEndpoint, async ({ query }) => ({
    lessons: await listPublishedLessons(database, query.levelId),
  }));

  registerEndpoint(app, getLessonEndpoint, async ({ context, params, user }) => {
    const lesson = await getPublishedLesson(database, params.id);
    await requireLevelAccess(context, user.id, lesson.summary.levelId);
    return buildLessonBundle(database, lesson);
  });

  registerEndpoint(app, listWordsEndpoint, async ({ query: { q, levelId } }) => ({
    words: q ? await searchWords(database, q, levelId) : await listWords(database, levelId),
  }));

  registerEndpoint(app, getDictionaryEntryEndpoint, ({ params }) =>
    getDictionaryEntry(database, params.id),
  );

  registerEndpoint(app, getSyllableEndpoint, ({ params }) =>
    getSyllableEntry(database, params.syllable),
  );

  registerEndpoint(app, getCharacterEndpoint, async ({ params }) => {
    const character = await findPublishedCharacter(database, params.hanzi);
    if (character) return character;
    throw new ApiError(404, "character_not_found", "No tenemos los trazos de este carácter.");
  });
}
