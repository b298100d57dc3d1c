import type { UseQueryOptions } from "@tanstack/react-query";
import type { RecordOfKind } from "@tonada/core/contract/practiceRecord";
import { createRandom } from "@tonada/core/course/random";
import { drawMixedPractice, type PracticeTask } from "@tonada/core/practice/mixedPractice";
import { listOpenMistakes, listSavedLessons } from "@tonada/core/practice/practiceRecords";
import { canAccessLevel } from "@tonada/core/rules/access";
import { useAccount } from "@/src/api/account";
import { getLessonQuery } from "@/src/api/lessons";
import { SINGLE_USE_OPTIONS } from "@/src/api/practice";
import { queryClient } from "@/src/api/queryClient";
import { useNow } from "@/src/clock/useNow";
import { useLearnerState } from "@/src/sync/useLearnerState";

// Each mistake or saved lesson may need a lesson of its own to be loaded.
export const MAX_LOADED_MISTAKE_COUNT = 20;
const MAX_LOADED_SAVED_LESSON_COUNT = 5;

export interface PracticeSources {
  mistakes: RecordOfKind<"mistake">[];
  saved: RecordOfKind<"savedLesson">[];
}

/** Newest first, and only from the levels that the learner can open now. */
export function usePracticeSources(): PracticeSources {
  const { entitlement } = useAccount();
  const { practiceRecords } = useLearnerState();
  const now = useNow();
  const isAccessible = ({ levelId }: { levelId: number }): boolean =>
    canAccessLevel(levelId, entitlement, now);
  return {
    mistakes: listOpenMistakes(practiceRecords).filter(isAccessible),
    saved: listSavedLessons(practiceRecords).filter(isAccessible),
  };
}

/** Offline, it draws from the lessons that are on the device, and fails only if they give nothing. */
async function loadMixedPractice(
  { mistakes, saved }: PracticeSources,
  runId: string,
): Promise<PracticeTask[]> {
  const random = createRandom(runId);
  const latestMistakes = mistakes.slice(0, MAX_LOADED_MISTAKE_COUNT);
  const savedLessonIds = random
    .shuffle(saved.map(({ key }) => key))
    .slice(0, MAX_LOADED_SAVED_LESSON_COUNT);
  const lessonIds = new Set([...latestMistakes.map(({ lessonId }) => lessonId), ...savedLessonIds]);
  const results = await Promise.allSettled(
    [...lessonIds].map((id) => queryClient.ensureQueryData(getLessonQuery(id))),
  );

  const bundles = results.flatMap((result) => (result.status === "fulfilled" ? result.value : []));
  const missedItemIds = latestMistakes.map(({ key }) => key);
  const tasks = drawMixedPractice(bundles, { missedItemIds, savedLessonIds }, random);
  const failure = results.find((result) => result.status === "rejected");
  if (failure && tasks.length === 0) throw failure.reason;
  return tasks;
}

/** `sources` is not in the key, because answers change it while the run goes on. */
export function getMixedPracticeQuery(
  sources: PracticeSources,
  runId: string,
): UseQueryOptions<PracticeTask[]> {
  return {
    ...SINGLE_USE_OPTIONS,
    queryKey: ["mixedPractice", runId],
    queryFn: () => loadMixedPractice(sources, runId),
  };
}
