import { useQuery } from "@tanstack/react-query";
import type { LessonSummary } from "@tonada/core/contract/lesson";
import { getLessonStatus, type LessonStatus } from "@tonada/core/rules/lessonOrder";
import { getLessonListQuery } from "@/src/api/lessons";
import { useFocusedSyncStore } from "@/src/sync/useFocusedSyncStore";

interface LessonPosition {
  status?: LessonStatus;
  nextLesson?: LessonSummary;
}

/** Empty until the level's lesson list has loaded. */
export function useLessonPosition({ id, levelId }: LessonSummary): LessonPosition {
  const lessons = useQuery(getLessonListQuery(levelId)).data ?? [];
  const index = lessons.findIndex((lesson) => lesson.id === id);
  const status = useFocusedSyncStore((store) =>
    getLessonStatus(lessons, index, store.learnerState),
  );
  return index < 0 ? {} : { status, nextLesson: lessons[index + 1] };
}
