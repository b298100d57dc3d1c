import type { Fact, FactDraft } from "@tonada/core/contract/fact";
import { syncEndpoint, type SyncResponse } from "@tonada/core/contract/sync";
import type { CompiledLesson } from "@tonada/core/course/compiledCourse";
import { listLessonItems } from "@tonada/core/rules/answers";
import { randomUUID } from "node:crypto";
import { v7 as createTimeOrderedId } from "uuid";
import type { ApiClient } from "./apiClient";

/** A Friday. Set the test clock to it, so that no default fact is in the future. */
export const SYNC_TEST_TIME = "2026-03-13T18:00:00.000Z";

export function buildFact(
  draft: FactDraft,
  at = SYNC_TEST_TIME,
  timeZone = "America/Mexico_City",
): Fact {
  return { ...draft, id: createTimeOrderedId(), at: new Date(at).toISOString(), timeZone };
}

/** An answer to a lesson of the test course. By default it is right, and in a run of its own. */
export function buildAnswer(
  lesson: CompiledLesson,
  { itemIndex = 0, isCorrect = true, runId = randomUUID() } = {},
): FactDraft {
  return {
    type: "gameAnswered",
    runId,
    lessonId: lesson.id,
    lessonVersion: 1,
    itemId: listLessonItems(lesson.content)[itemIndex]?.id ?? randomUUID(),
    answer: [isCorrect ? 0 : 1],
  };
}

/** A run of a test lesson with a perfect character and no speech. Each miss costs 25 points. */
export function buildFinishedRun(
  lesson: CompiledLesson,
  missCount = 0,
): Extract<FactDraft, { type: "lessonFinished" }> {
  const answers = listLessonItems(lesson.content).map(({ id }, index) => [
    id,
    [index < missCount ? 1 : 0],
  ]);
  const strokes = lesson.content.steps
    .filter(({ kind }) => kind === "handwriting")
    .map(({ id }) => [id, [true]]);
  return {
    type: "lessonFinished",
    runId: randomUUID(),
    lessonId: lesson.id,
    lessonVersion: 1,
    results: {
      firstAnswers: Object.fromEntries(answers),
      strokeResults: Object.fromEntries(strokes),
      speechResults: {},
    },
  };
}

export function syncFacts(
  learner: Pick<ApiClient, "call">,
  items: Fact[] = [],
  since?: number,
): Promise<SyncResponse> {
  return learner.call(syncEndpoint, { body: { items, since } });
}
