import type { ExamOverview } from "../contract/exam";
import { isPassingScore } from "./gradeExam";

export type DiplomaProgress = Omit<ExamOverview, "openSittingId" | "recentSittings">;
export type DiplomaRequirement = "finishedLevel" | "lessons" | "exam";

/** Empty when the diploma is earned. */
export function listUnmetRequirements(progress: DiplomaProgress): DiplomaRequirement[] {
  const requirements: DiplomaRequirement[] = [];
  if (!progress.isLevelFinished || progress.lessonCount === 0) requirements.push("finishedLevel");
  if (progress.doneLessonCount < progress.lessonCount) requirements.push("lessons");
  if (!isPassingScore(progress.bestScore)) requirements.push("exam");
  return requirements;
}
