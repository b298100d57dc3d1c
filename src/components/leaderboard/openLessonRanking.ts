import type { LessonSummary } from "@tonada/core/contract/lesson";
import { router } from "expo-router";

export function openLessonRanking({ id, levelId }: LessonSummary): void {
  router.push({ pathname: "/lesson-ranking", params: { lessonId: id, levelId } });
}
