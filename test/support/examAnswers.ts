import type { ExamAnswer, ExamAnswers, ExamItem, ExamTask } from "@tonada/core/contract/exam";
import { listAcceptedAnswers } from "@tonada/core/rules/answers";
import { findCharacter } from "@tonada/server/course/characters";

async function buildCorrectAnswer(item: ExamItem): Promise<ExamAnswer> {
  if (item.kind !== "handwriting") return { indexes: listAcceptedAnswers(item)[0] };
  const character = await findCharacter(item.character.simplified);
  return { strokes: character!.strokes.map(({ medianPoints }) => medianPoints) };
}

export async function buildCorrectAnswers(tasks: readonly ExamTask[]): Promise<ExamAnswers> {
  const answers = await Promise.all(tasks.map(({ item }) => buildCorrectAnswer(item)));
  return Object.fromEntries(answers.entries());
}
