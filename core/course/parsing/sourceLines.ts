import type { SourceLocation } from "../compiledCourse";

export interface SourceFile {
  /** Relative to the course directory, with forward slashes. */
  filePath: string;
  text: string;
}

export interface SourceLine {
  location: SourceLocation;
  text: string;
}

export type ReportProblem = (location: SourceLocation, message: string) => void;

/** The trimmed lines of `file`, without blank lines and comments. */
export function listSourceLines({ filePath, text }: SourceFile): SourceLine[] {
  return text
    .normalize("NFC")
    .split("\n")
    .map((line, index) => ({ location: { filePath, lineNumber: index + 1 }, text: line.trim() }))
    .filter((line) => line.text !== "" && !line.text.startsWith("//"));
}

/** Splits `keyword: value`. The keyword is empty when the line has none. */
export function splitKeyword(text: string): { keyword: string; value: string } {
  const [, keyword = "", value = text] = /^(\p{Script=Latin}+):\s*(.*)$/su.exec(text) ?? [];
  return { keyword, value };
}

export function splitColumns(text: string): string[] {
  return text.split("|").map((column) => column.trim());
}

export function splitWords(text: string): string[] {
  return text.split(/\s+/).filter(Boolean);
}

export function splitMeanings(text: string): string[] {
  // A semicolon inside parentheses belongs to the note of one meaning.
  return text
    .split(/;(?![^(]*\))/)
    .map((meaning) => meaning.trim())
    .filter(Boolean);
}

/** The hanzi of a key or a word, without its label and override. */
export function getKeyHanzi(key: string): string {
  return key.replace(/[:(].*/, "");
}
