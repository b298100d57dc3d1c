import type { ExamResult, ExamSitting } from "@tonada/core/contract/exam";
import { concealTask } from "@tonada/core/exams/concealTask";
import { getExamFormat } from "@tonada/core/exams/examFormats";
import { differenceInSeconds } from "date-fns/differenceInSeconds";
import { getClipUrl } from "./examAudio";
import type { ExamSittingRow } from "./tables";

function serializeResult({ grade, tasks }: ExamSittingRow): ExamResult | null {
  if (!grade) return null;
  const { score, sectionScores, missedIndexes } = grade;
  const misses = tasks
    .map(({ topic, ...task }, questionIndex) => ({ ...task, questionIndex }))
    .filter(({ questionIndex }) => missedIndexes.includes(questionIndex));
  return { score, sectionScores, misses };
}

export function serializeSitting(sitting: ExamSittingRow, now: Date): ExamSitting {
  const { id, levelId, tasks, answers, endsAt, grade } = sitting;
  const { showsReadings } = getExamFormat(levelId);
  const questions = tasks.map((task, questionIndex) =>
    concealTask(task, {
      showsReadings,
      getClipUrl: (clipIndex) => getClipUrl({ id, questionIndex, clipIndex }),
    }),
  );
  const remainingSec = grade ? 0 : Math.max(differenceInSeconds(endsAt, now), 0);
  return { id, levelId, remainingSec, questions, answers, result: serializeResult(sitting) };
}
