import { useQuery } from "@tanstack/react-query";
import type { LessonSummary } from "@tonada/core/contract/lesson";
import { listLessonStatuses, type LessonStatus } from "@tonada/core/rules/lessonOrder";
import { getLessonListQuery } from "@/src/api/lessons";
import { useLearnerState } from "@/src/sync/useLearnerState";

interface LessonPosition {
  status?: LessonStatus;
  nextLesson?: LessonSummary;
}

/** Empty until the level's lesson list has loaded. */
export function useLessonPosition({ id, levelId }: LessonSummary): LessonPosition {
  const state = useLearnerState();
  const lessons = useQuery(getLessonListQuery(levelId)).data ?? [];
  const index = lessons.findIndex((lesson) => lesson.id === id);
  if (index < 0) return {};
  return { status: listLessonStatuses(lessons, state)[index], nextLesson: lessons[index + 1] };
}
