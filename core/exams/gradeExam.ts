import type { Character } from "../contract/character";
import type {
  ExamAnswer,
  ExamAnswers,
  ExamItem,
  ExamQuestion,
  ExamTask,
  SectionScore,
} from "../contract/exam";
import { isCharacterCorrect } from "../handwriting/judgeCharacter";
import { isAnswerCorrect } from "../rules/answers";

export const EXAM_PASS_SCORE = 70;

export interface ExamGrade {
  score: number;
  sectionScores: SectionScore[];
  missedIndexes: number[];
}

export function isPassingScore(score: number | null): boolean {
  return score !== null && score >= EXAM_PASS_SCORE;
}

export function isAnswerComplete({ item }: ExamQuestion, answer: ExamAnswer = {}): boolean {
  const { indexes = [], strokes = [] } = answer;
  if (item.kind === "handwriting") return strokes.length > 0;
  return indexes.length === (item.kind === "order" ? item.tiles.length : 1);
}

/** Either script is accepted, because the learner can switch during the sitting. */
export function listAcceptedHanzi(item: ExamItem): string[] {
  return item.kind === "handwriting" ? [item.character.simplified, item.character.traditional] : [];
}

function isItemCorrect(
  item: ExamItem,
  { indexes = [], strokes = [] }: ExamAnswer,
  characters: readonly Character[],
): boolean {
  if (item.kind !== "handwriting") return isAnswerCorrect(item, indexes);
  return characters
    .filter(({ hanzi }) => listAcceptedHanzi(item).includes(hanzi))
    .map((character) => character.strokes.map((stroke) => stroke.medianPoints))
    .some((medians) => isCharacterCorrect(strokes, medians));
}

/** Rounded down, so that 69.9% does not pass. */
function calculateScore(correctCount: number, questionCount: number): number {
  return Math.floor((100 * correctCount) / questionCount);
}

/** Every question has the same weight. `characters` has the stroke data of `listAcceptedHanzi`. */
export function gradeExam(
  tasks: readonly ExamTask[],
  answers: ExamAnswers,
  characters: readonly Character[],
): ExamGrade {
  const verdicts = tasks.map(({ section, item }, index) => ({
    section,
    isCorrect: isItemCorrect(item, answers[index] ?? {}, characters),
  }));
  const sectionScores = [...new Set(tasks.map((task) => task.section))].map((section) => {
    const sectionVerdicts = verdicts.filter((verdict) => verdict.section === section);
    const questionCount = sectionVerdicts.length;
    const correctCount = sectionVerdicts.filter((verdict) => verdict.isCorrect).length;
    return {
      section,
      correctCount,
      questionCount,
      score: calculateScore(correctCount, questionCount),
    };
  });
  const missedIndexes = verdicts.flatMap(({ isCorrect }, index) => (isCorrect ? [] : index));
  const score = calculateScore(tasks.length - missedIndexes.length, tasks.length);
  return { score, sectionScores, missedIndexes };
}
