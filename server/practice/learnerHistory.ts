import type { SoundScore } from "@tonada/core/contract/sound";
import type { WordSummary } from "@tonada/core/contract/word";
import { calculateSoundScores } from "@tonada/core/practice/soundScores";
import { desc, eq } from "drizzle-orm";
import { words } from "../course/tables";
import type { Queryable } from "../database/database";
import { pronunciationAttempts } from "../pronunciation/tables";
import { reviewCards } from "../sync/tables";

const MAX_ATTEMPT_COUNT = 300;

export function listLearnerWords(database: Queryable, userId: string): Promise<WordSummary[]> {
  const { id, simplified, traditional, pinyinNumbered, spanishMeanings, levelId } = words;
  return database
    .select({ id, simplified, traditional, pinyinNumbered, spanishMeanings, levelId })
    .from(reviewCards)
    .innerJoin(words, eq(words.id, reviewCards.wordId))
    .where(eq(reviewCards.userId, userId))
    .orderBy(words.courseOrder);
}

export async function listSoundScores(database: Queryable, userId: string): Promise<SoundScore[]> {
  const attempts = await database
    .select({ syllableScores: pronunciationAttempts.syllableScores })
    .from(pronunciationAttempts)
    .where(eq(pronunciationAttempts.userId, userId))
    .orderBy(desc(pronunciationAttempts.createdAt))
    .limit(MAX_ATTEMPT_COUNT);
  return calculateSoundScores(attempts.map(({ syllableScores }) => syllableScores));
}
