import type { Page } from "@playwright/test";
import type { ChoiceItem } from "@tonada/core/contract/game";
import type { ScoredSyllable } from "@tonada/core/practice/soundScores";
import { randomUUID } from "node:crypto";
import type { Pool } from "pg";
import type { BrowserLearner } from "./learners";
import { LessonPage } from "./LessonPage";
import { getButton, syncFromOtherDevice } from "./study";

export async function openTool(page: Page, name: string): Promise<void> {
  await page.goto("/");
  await getButton(page, name).click();
}

/** Misses the first game item of the first lesson, on another device. */
export async function addMistake(page: Page, learner: BrowserLearner) {
  const lesson = await LessonPage.load(page, learner.headers);
  const { id: lessonId, version: lessonVersion } = lesson.bundle.lesson;
  const item = lesson.bundle.games[0].items[0] as ChoiceItem;
  const answer = [(item.answerIndex + 1) % item.options.length];
  await syncFromOtherDevice(page, learner, [
    [
      {
        type: "gameAnswered",
        runId: randomUUID(),
        lessonId,
        lessonVersion,
        itemId: item.id,
        answer,
      },
      1,
    ],
  ]);
  return { lesson, item };
}

const INSERT_ATTEMPT_SQL = `
  insert into pronunciation_attempts (user_id, syllable_scores, created_at, target_text, file_name,
    overall, user_pitch, native_pitch, native_pitch_source, coach_text, corrections)
  values ($1, $2, clock_timestamp(), '', '', 0, '[]', '[]', 'textbook', '', '[]')`;

/** `attempts` are oldest first. */
export async function addSpeechAttempts(
  database: Pool,
  learner: BrowserLearner,
  attempts: ScoredSyllable[][],
): Promise<void> {
  for (const attempt of attempts) {
    await database.query(INSERT_ATTEMPT_SQL, [learner.id, JSON.stringify(attempt)]);
  }
}
