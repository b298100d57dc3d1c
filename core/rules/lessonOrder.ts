import type { LessonSummary } from "../contract/lesson";
import type { LearnerState, LessonProgress } from "../contract/sync";
import type { Account } from "../contract/user";
import { canAccessLevel, isFreeLevel, LAST_FREE_LEVEL_ID } from "./access";

export type LessonStatus = "locked" | "available" | LessonProgress["status"];

type ProgressState = Pick<LearnerState, "progress">;

/**
 * The status of each of one level's `lessons`, by index. Payment is a separate check. The lesson after
 * any done one is open, so an inserted or moved lesson locks nobody out.
 */
export function listLessonStatuses(
  lessons: readonly Pick<LessonSummary, "id">[],
  { progress }: ProgressState,
): LessonStatus[] {
  const statusByLessonId = new Map(progress.map((entry) => [entry.lessonId, entry.status]));
  const statuses = lessons.map((lesson) => statusByLessonId.get(lesson.id));
  return statuses.map((status, index) => {
    const isOpen = index === 0 || statuses[index - 1] === "done";
    return status ?? (isOpen ? "available" : "locked");
  });
}

/** One entry of `listLessonStatuses`, without indexing all of the learner's progress. */
export function getLessonStatus(
  lessons: readonly Pick<LessonSummary, "id">[],
  index: number,
  state: ProgressState,
): LessonStatus | undefined {
  const previousAndCurrent = lessons.slice(Math.max(index - 1, 0), index + 1);
  const lessonIds = previousAndCurrent.map(({ id }) => id);
  const progress = state.progress.filter(({ lessonId }) => lessonIds.includes(lessonId));
  return listLessonStatuses(previousAndCurrent, { progress }).at(-1);
}

/** The first lesson that is not done. Null when all are done. */
export function findNextLesson<Lesson extends Pick<LessonSummary, "id">>(
  lessons: readonly Lesson[],
  state: ProgressState,
): Lesson | null {
  const statuses = listLessonStatuses(lessons, state);
  return lessons.find((_, index) => statuses[index] !== "done") ?? null;
}

export function countDoneLessons({ progress }: ProgressState, levelId: number): number {
  return progress.filter((entry) => entry.levelId === levelId && entry.status === "done").length;
}

function findLastStudiedLevelId(progress: readonly LessonProgress[]): number | undefined {
  if (progress.length === 0) return undefined;
  return progress.reduce((a, b) => (a.lastStudiedAt > b.lastStudiedAt ? a : b)).levelId;
}

export interface CurrentLevel {
  /** The level whose next lesson Home shows. */
  levelId: number;
  /** The level that the learner would be in with Premium. Home offers the trial for it. */
  lockedLevelId: number | null;
}

export function getCurrentLevel(
  { progress }: ProgressState,
  { user, entitlement }: Account,
  now: Date,
): CurrentLevel {
  const levelId = findLastStudiedLevelId(progress) ?? user.startLevel;
  if (canAccessLevel(levelId, entitlement, now)) return { levelId, lockedLevelId: null };
  const freeProgress = progress.filter((entry) => isFreeLevel(entry.levelId));
  return {
    levelId: findLastStudiedLevelId(freeProgress) ?? LAST_FREE_LEVEL_ID,
    lockedLevelId: levelId,
  };
}
