import type { Level } from "../contract/level";
import type { ExamPlan } from "../contract/practiceRecord";
import type { LessonProgress } from "../contract/sync";
import { sumBy } from "../course/collections";
import { countDaysBetween, getStartOfLocalDate } from "../rules/calendar";

export interface PlanInput {
  levels: readonly Pick<Level, "id" | "lessonCount">[];
  progress: readonly Pick<LessonProgress, "levelId" | "completedAt">[];
  today: string;
  timeZone: string;
}

export interface PlanProgress {
  status: "onCourse" | "behind" | "finished" | "ended";
  /** Today counts, and the exam's day does not. */
  remainingDayCount: number;
  remainingLessonCount: number;
  /** Fixed at the start of the day, so that it does not drop while the learner works towards it. */
  lessonsPerDay: number;
  doneTodayCount: number;
  /** Against an even pace from the plan's start to the end of yesterday. */
  overdueLessonCount: number;
}

function getPlanStatus(counts: Omit<PlanProgress, "status">): PlanProgress["status"] {
  if (counts.remainingDayCount === 0) return "ended";
  if (counts.remainingLessonCount === 0) return "finished";
  return counts.overdueLessonCount > 0 ? "behind" : "onCourse";
}

export function calculatePlanProgress(
  plan: ExamPlan,
  { levels, progress, today, timeZone }: PlanInput,
): PlanProgress {
  const isInPlan = (levelId: number): boolean =>
    levelId >= plan.firstLevelId && levelId <= plan.levelId;
  const completionTimes = progress
    .filter(({ levelId }) => isInPlan(levelId))
    .flatMap(({ completedAt }) => (completedAt === null ? [] : new Date(completedAt)));
  const countDoneSince = (date: string): number => {
    const startOfDate = getStartOfLocalDate(date, timeZone);
    return completionTimes.filter((time) => time >= startOfDate).length;
  };

  const lessonCount = sumBy(levels, (level) => (isInPlan(level.id) ? level.lessonCount : 0));
  const remainingLessonCount = Math.max(lessonCount - completionTimes.length, 0);
  const remainingDayCount = Math.max(countDaysBetween(today, plan.examDate), 0);
  const doneTodayCount = countDoneSince(today);
  const doneInPlanCount = countDoneSince(plan.startDate);
  const planDayCount = countDaysBetween(plan.startDate, plan.examDate);
  const expectedCount = Math.floor(
    ((remainingLessonCount + doneInPlanCount) * (planDayCount - remainingDayCount)) / planDayCount,
  );
  const counts = {
    remainingDayCount,
    remainingLessonCount,
    lessonsPerDay: Math.ceil(
      (remainingLessonCount + doneTodayCount) / Math.max(remainingDayCount, 1),
    ),
    doneTodayCount,
    overdueLessonCount: Math.max(expectedCount - doneInPlanCount, 0),
  };
  return { ...counts, status: getPlanStatus(counts) };
}
