import { LEVEL_IDS } from "@tonada/core/contract/level";
import type { Video } from "@tonada/core/contract/media";
import { and, eq } from "drizzle-orm";
import type { ServerContext } from "../context";
import { lessons, sentenceWords, words, type WordRow } from "../course/tables";
import type { Queryable } from "../database/database";
import { TEACHING_EXAMPLE_RANK } from "../editor/lessons/lessonVocabulary";
import { requireLevelAccess } from "../entitlements/entitlements";
import { ApiError } from "../http/ApiError";
import type { UserRow } from "../users/tables";
import { getOutput, serializeOutput } from "./renderRows";
import { renders } from "./tables";

/** The lowest level that has or teaches the word. With neither, the highest level. */
async function findVideoLevelId(
  database: Queryable,
  word: Pick<WordRow, "id" | "levelId">,
): Promise<number> {
  const teachingLessons = await database
    .select({ levelId: lessons.levelId })
    .from(sentenceWords)
    .innerJoin(lessons, and(eq(lessons.id, sentenceWords.lessonId), eq(lessons.published, true)))
    .where(
      and(eq(sentenceWords.wordId, word.id), eq(sentenceWords.exampleRank, TEACHING_EXAMPLE_RANK)),
    );
  const wordLevelId = word.levelId ?? Math.max(...LEVEL_IDS);
  return Math.min(wordLevelId, ...teachingLessons.map(({ levelId }) => levelId));
}

/** Throws a 404 unless the video is published, and a 403 when it needs Premium that `user` lacks. */
export async function getVideo(context: ServerContext, id: string, user: UserRow): Promise<Video> {
  const { database } = context;
  const [row] = await database
    .select({
      word: { id: words.id, levelId: words.levelId },
      render: { id: renders.id, output: renders.output },
      timing: { spanishEndSec: renders.spanishEndSec, cues: renders.cues },
    })
    .from(words)
    .innerJoin(renders, eq(renders.subjectId, words.id))
    .where(and(eq(words.videoId, id), eq(renders.kind, "video"), eq(renders.status, "published")));
  if (!row) throw new ApiError(404, "video_not_found", "Este video no está disponible.");

  // Editors preview the lessons of every level.
  if (user.role !== "editor") {
    await requireLevelAccess(context, user.id, await findVideoLevelId(database, row.word));
  }
  return { id, ...serializeOutput(context, getOutput(row.render)), ...row.timing };
}
