import type { ExamSection } from "../contract/exam";

export type QuestionType =
  | "wordListening"
  | "sentenceListening"
  | "wordMeaning"
  | "sentenceBlank"
  | "passage"
  | "sentenceOrder"
  | "characterFromMemory"
  | "tone"
  | "dictation"
  | "strokeCount"
  | "characterCopy";

export interface ExamPart {
  section: ExamSection;
  questionType: QuestionType;
  questionCount: number;
}

export interface ExamFormat {
  durationMinutes: number;
  /** Whether sentences show their readings. */
  showsReadings: boolean;
  /** In the order in which they are asked. */
  parts: ExamPart[];
}

/** Indexed by level id. */
const DURATIONS_IN_MINUTES = [20, 30, 45, 60, 70, 85];
const LAST_LEVEL_ID_WITH_READINGS = 2;

/** The counts are indexed by level id. */
// prettier-ignore
const QUESTION_COUNTS: [ExamSection, QuestionType, number[]][] = [
  ["tones",     "tone",                [10,  0,  0,  0,  0,  0]],
  ["pinyin",    "dictation",           [10,  0,  0,  0,  0,  0]],
  ["strokes",   "strokeCount",         [ 5,  0,  0,  0,  0,  0]],
  ["strokes",   "characterCopy",       [ 5,  0,  0,  0,  0,  0]],
  ["listening", "wordListening",       [ 0, 10,  8, 10, 10, 12]],
  ["listening", "sentenceListening",   [ 0, 10, 12, 15, 15, 18]],
  ["reading",   "wordMeaning",         [ 0,  8,  6,  7,  8,  8]],
  ["reading",   "sentenceBlank",       [ 0,  8,  9, 11, 12, 12]],
  ["reading",   "passage",             [ 0,  4,  5,  7,  8, 10]],
  ["writing",   "sentenceOrder",       [ 0,  0,  5,  5,  7,  9]],
  ["writing",   "characterFromMemory", [ 0,  0,  5,  5,  5,  6]],
];

export function getExamFormat(levelId: number): ExamFormat {
  const durationMinutes = DURATIONS_IN_MINUTES[levelId];
  if (durationMinutes === undefined) throw new RangeError(`No exam format for levelId ${levelId}`);
  const parts = QUESTION_COUNTS.flatMap(([section, questionType, counts]) => {
    const questionCount = counts[levelId];
    return questionCount ? { section, questionType, questionCount } : [];
  });
  return { durationMinutes, showsReadings: levelId <= LAST_LEVEL_ID_WITH_READINGS, parts };
}

/** In the order in which the sections are asked. */
export function countQuestionsBySection({ parts }: ExamFormat): Map<ExamSection, number> {
  const counts = new Map<ExamSection, number>();
  for (const { section, questionCount } of parts) {
    counts.set(section, (counts.get(section) ?? 0) + questionCount);
  }
  return counts;
}
