import type { RunResults } from "../contract/fact";
import type { LessonContent } from "../contract/lesson";
import { isAnswerCorrect, listLessonItems } from "./answers";

export const LESSON_PASS_SCORE = 60;

/** The parts of a lesson by which it is graded. */
export type GradableContent = Pick<LessonContent, "steps" | "games">;

export interface LessonScore {
  /** 0 to 100, with skipped speech left out. */
  score: number;
  /** 0 to 100, with skipped speech counted as 0. */
  rankingScore: number;
  passed: boolean;
}

/** A lesson with nothing to grade scores 100, so that it can be passed. */
export function calculateMeanScore(scores: readonly number[]): number {
  if (scores.length === 0) return 100;
  return Math.round(scores.reduce((sum, score) => sum + score, 0) / scores.length);
}

/** The share of first-try strokes, from 0 to 100. */
export function scoreStrokes(strokeResults: readonly boolean[]): number {
  return calculateMeanScore(strokeResults.map((passed) => (passed ? 100 : 0)));
}

/** One entry per pronunciation step; null when it was skipped. */
export function listSpeechScores(content: GradableContent, results: RunResults): (number | null)[] {
  return content.steps
    .filter((step) => step.kind === "pronunciation")
    .map((step) => results.speechResults[step.id]?.overall ?? null);
}

/** An item or character that has no result counts as 0. */
export function scoreLesson(content: GradableContent, results: RunResults): LessonScore {
  const itemScores = listLessonItems(content).map((item) => {
    const answer = results.firstAnswers[item.id];
    return answer !== undefined && isAnswerCorrect(item, answer) ? 100 : 0;
  });
  const characterScores = content.steps
    .filter((step) => step.kind === "handwriting")
    .map((step) => scoreStrokes(results.strokeResults[step.id] ?? [false]));
  const scores = [...itemScores, ...characterScores, ...listSpeechScores(content, results)];

  const score = calculateMeanScore(scores.filter((value) => value !== null));
  const rankingScore = calculateMeanScore(scores.map((value) => value ?? 0));
  return { score, rankingScore, passed: score >= LESSON_PASS_SCORE };
}
