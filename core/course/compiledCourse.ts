import type { LessonContent, LessonSummary } from "../contract/lesson";
import type { Level } from "../contract/level";
import type { Word } from "../contract/word";

export interface SourceLocation {
  /** Relative to the course directory: `hsk1/001-saludos.txt`. */
  filePath: string;
  lineNumber: number;
}

export interface CourseProblem extends SourceLocation {
  /** In Spanish, for the person who edits the file. */
  message: string;
}

export type CompiledLevel = Pick<Level, "id" | "title" | "isFinished">;

export interface CompiledWord extends Required<Omit<Word, "videoId" | "audioUrl">> {
  /** The lexicon key: `还:huan2`. */
  key: string;
  /** Words that could replace this one, and so are never its wrong options. */
  synonymIds: string[];
  /** Position in the teaching order of the whole course, from 1. Extras come last. */
  courseOrder: number;
}

export interface CompiledLesson extends Omit<LessonSummary, "published" | "version"> {
  /** The skill and the id in the course file: `vocabulario 1-001-a`. */
  key: string;
  /** A sentence's id comes from its text and translation, so several lessons may share it. */
  content: LessonContent;
}

/** The same course files always compile to the same value, ids included. */
export interface CompiledCourse {
  levels: CompiledLevel[];
  /** The words that a written lesson teaches, and the extras. No token refers to any other. */
  words: CompiledWord[];
  /** In course order. */
  lessons: CompiledLesson[];
  problems: CourseProblem[];
}
