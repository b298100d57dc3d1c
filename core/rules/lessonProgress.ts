import type { RunResults } from "../contract/fact";
import { PRONUNCIATION_PASS_SCORE } from "../contract/pronunciation";
import type { LessonProgress } from "../contract/sync";
import {
  listSpeechScores,
  scoreLesson,
  type GradableContent,
  type LessonScore,
} from "./lessonScore";

export interface RunOutcome extends LessonScore {
  hasPassedSpeech: boolean;
  /** The words that get a review card. Empty unless the run passed. */
  learnedWordIds: string[];
}

export function gradeRun(content: GradableContent, results: RunResults): RunOutcome {
  const lessonScore = scoreLesson(content, results);
  const wordIds = content.steps.flatMap((step) => (step.kind === "word" ? [step.wordId] : []));
  return {
    ...lessonScore,
    hasPassedSpeech: listSpeechScores(content, results).some(
      (score) => score !== null && score >= PRONUNCIATION_PASS_SCORE,
    ),
    learnedWordIds: lessonScore.passed ? [...new Set(wordIds)] : [],
  };
}

/** The progress that one fact proves: an answer when `outcome` is absent, else a finished run. */
export function createLessonProgress(
  { lessonId, at }: { lessonId: string; at: string },
  levelId: number,
  outcome?: RunOutcome,
): LessonProgress {
  return {
    lessonId,
    levelId,
    status: outcome?.passed ? "done" : "in_progress",
    bestScore: outcome?.score ?? 0,
    hasPassedSpeech: outcome?.hasPassedSpeech ?? false,
    completedAt: outcome?.passed ? at : null,
    lastStudiedAt: at,
  };
}

/** Commutative and idempotent. Times are UTC ISO strings, so they compare as strings. */
export function mergeLessonProgress(
  previous: LessonProgress | undefined,
  next: LessonProgress,
): LessonProgress {
  if (previous === undefined) return next;
  const completionTimes = [previous.completedAt, next.completedAt].filter((at) => at !== null);
  const completedAt = completionTimes.sort()[0] ?? null;
  const latest = previous.lastStudiedAt > next.lastStudiedAt ? previous : next;
  return {
    ...latest,
    status: completedAt === null ? "in_progress" : "done",
    bestScore: Math.max(previous.bestScore, next.bestScore),
    hasPassedSpeech: previous.hasPassedSpeech || next.hasPassedSpeech,
    completedAt,
  };
}
