import type { FactOfType } from "@tonada/core/contract/fact";
import { createLessonProgress, gradeRun } from "@tonada/core/rules/lessonProgress";
import { gradeFact, type GradableLesson } from "@tonada/core/rules/pendingFacts";
import { addMinutes } from "date-fns/addMinutes";
import { and, eq } from "drizzle-orm";
import { lessons, lessonVersions } from "../../course/tables";
import { hadLevelAccessAt } from "../../entitlements/entitlements";
import { ApiError } from "../../http/ApiError";
import { getLessonBoard } from "../../leaderboards/boards";
import type { LearnerUpdate } from "../LearnerUpdate";
import { addLessonProgress } from "../lessonProgress";
import { storePracticeRecord } from "../practiceRecords";
import { addReviewCard } from "../reviewCards";
import { addXpEvent } from "../xpEvents";
import { verifySpeechResults } from "./verifySpeechResults";

/** A slow phone clock dates study done just after a purchase to before it. */
const CLOCK_SKEW_MINUTES = 15;

type LessonFact = Pick<FactOfType<"gameAnswered">, "lessonId" | "lessonVersion" | "at">;

async function readLessonVersion(
  { transaction }: LearnerUpdate,
  fact: LessonFact,
): Promise<GradableLesson> {
  const [row] = await transaction
    .select({ levelId: lessons.levelId, content: lessonVersions.content })
    .from(lessonVersions)
    .innerJoin(lessons, eq(lessons.id, lessonVersions.lessonId))
    .where(
      and(
        eq(lessonVersions.lessonId, fact.lessonId),
        eq(lessonVersions.version, fact.lessonVersion),
      ),
    );
  if (!row) throw new ApiError(404, "lesson_not_found", "Esa versión de la lección no existe.");
  return { ...row.content, levelId: row.levelId };
}

/** The version that `fact` names, even if it is withdrawn. Access is judged at the fact's time. */
export async function getFactLesson(
  update: LearnerUpdate,
  fact: LessonFact,
): Promise<GradableLesson> {
  const cacheKey = `${fact.lessonId}/${fact.lessonVersion}`;
  const lesson = update.lessonCache.get(cacheKey) ?? (await readLessonVersion(update, fact));
  update.lessonCache.set(cacheKey, lesson);
  const { transaction, user } = update;
  for (const instant of [new Date(fact.at), addMinutes(fact.at, CLOCK_SKEW_MINUTES)]) {
    if (await hadLevelAccessAt(transaction, user.id, lesson.levelId, instant)) return lesson;
  }
  throw new ApiError(403, "premium_required", "No tenías Premium cuando estudiaste esta lección.");
}

export async function handleAnswerFact(
  update: LearnerUpdate,
  fact: FactOfType<"gameAnswered" | "itemPractised">,
): Promise<void> {
  const { answer } = gradeFact(fact, await getFactLesson(update, fact));
  if (!answer) throw new ApiError(404, "item_not_found", "Esa pregunta no está en la lección.");
  // Practising an old item must not make its level the current one.
  if (fact.type === "gameAnswered") {
    await addLessonProgress(update, createLessonProgress(fact, answer.levelId));
  }
  await storePracticeRecord(update, fact, { answer });
  if (!answer.isCorrect) return;
  const key = `${fact.runId}/${fact.itemId}`;
  addXpEvent(update, { source: "game", key, lessonId: fact.lessonId }, fact);
}

export async function handleLessonFinished(
  update: LearnerUpdate,
  fact: FactOfType<"lessonFinished">,
): Promise<void> {
  const { lessonId } = fact;
  const lesson = await getFactLesson(update, fact);
  const speechResults = await verifySpeechResults(update, lesson.steps, fact.results.speechResults);
  const outcome = gradeRun(lesson, { ...fact.results, speechResults });

  await addLessonProgress(update, createLessonProgress(fact, lesson.levelId, outcome));
  if (outcome.passed) addXpEvent(update, { source: "lesson", key: lessonId, lessonId }, fact);
  for (const wordId of outcome.learnedWordIds) addReviewCard(update, wordId, fact);
  update.lessonScores.push({
    board: getLessonBoard(lessonId),
    score: outcome.rankingScore,
    reachedAt: new Date(fact.at),
  });
}

export async function handleLessonRecordFact(
  update: LearnerUpdate,
  fact: FactOfType<"lessonSaved" | "mistakeDismissed">,
): Promise<void> {
  const lessonCount = await update.transaction.$count(lessons, eq(lessons.id, fact.lessonId));
  if (lessonCount === 0) throw new ApiError(404, "lesson_not_found", "Esa lección no existe.");
  await storePracticeRecord(update, fact);
}
