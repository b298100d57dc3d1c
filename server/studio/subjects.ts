import { getWordRecordingKey } from "@tonada/core/chinese/playbackPlan";
import { createWordToken } from "@tonada/core/chinese/tokens";
import type { Subject } from "@tonada/core/contract/editor/studio";
import { eq } from "drizzle-orm";
import { lessons, sentences } from "../course/tables";
import { findWordRows } from "../course/words";
import type { Queryable } from "../database/database";
import { equalsAny } from "../database/queries";
import { ApiError } from "../http/ApiError";

async function findWordSubjects(database: Queryable, ids: readonly string[]): Promise<Subject[]> {
  return (await findWordRows(database, ids)).map((word) => ({
    id: word.id,
    type: "word",
    tokens: [createWordToken(word)],
    spanish: word.spanishMeanings.join("; "),
    explanation: word.explanation,
    levelId: word.levelId,
  }));
}

async function findSentenceSubjects(
  database: Queryable,
  ids: readonly string[],
): Promise<Subject[]> {
  const { id, tokens, spanish } = sentences;
  const rows = await database
    .selectDistinctOn([id], { id, tokens, spanish, levelId: lessons.levelId })
    .from(sentences)
    .innerJoin(lessons, eq(lessons.id, sentences.lessonId))
    .where(equalsAny(id, ids))
    .orderBy(id, lessons.levelId);
  return rows.map((row) => ({ ...row, type: "sentence", explanation: [] }));
}

/** In the order of `ids`. Unknown ids are ignored. */
export async function findSubjects(
  database: Queryable,
  ids: readonly string[],
): Promise<Subject[]> {
  const subjects = [
    ...(await findWordSubjects(database, ids)),
    ...(await findSentenceSubjects(database, ids)),
  ];
  return subjects.sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id));
}

export async function getSubject(database: Queryable, id: string): Promise<Subject> {
  const [subject] = await findSubjects(database, [id]);
  if (subject) return subject;
  const message = "Esa palabra o frase no existe, o todavía no está publicada.";
  throw new ApiError(404, "subject_not_found", message);
}

export function getRecordingKey({ id, type, tokens: [word] }: Subject): string {
  return type === "word" && word ? getWordRecordingKey(id, word.pinyinNumbered) : id;
}
