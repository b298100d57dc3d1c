import type { DraftStep } from "../contract/editor/lessonDraft";
import type { LessonBundle } from "../contract/lesson";
import type { Step } from "../contract/step";
import type { Word } from "../contract/word";

export function listTaughtWordIds(steps: readonly (Step | DraftStep)[]): string[] {
  return steps.flatMap((step) => (step.kind === "word" ? step.wordId : []));
}

/** In the order in which the lesson teaches them. */
export function listTaughtWords({ lesson, words }: Pick<LessonBundle, "lesson" | "words">): Word[] {
  return listTaughtWordIds(lesson.steps).flatMap(
    (wordId) => words.find(({ id }) => id === wordId) ?? [],
  );
}
