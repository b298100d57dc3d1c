import type { Skill } from "../../contract/lesson";
import type { SourceLocation } from "../compiledCourse";
import type { Keyword } from "./lineSyntax";
import { splitWords } from "./sourceLines";

/** One `keyword: column | column` line, with the lines that belong to it. */
export interface SourceNode {
  location: SourceLocation;
  keyword: Keyword;
  columns: string[];
  children: SourceNode[];
}

export interface LessonSource {
  location: SourceLocation;
  /** The skill and the id of the header, which together name the lesson. */
  key: string;
  skill: Skill;
  title: string;
  blocks: SourceNode[];
}

/** A negative `columnIndex` counts from the end. A missing column, already reported, is empty. */
export function getColumn(node: Pick<SourceNode, "columns">, columnIndex = 0): string {
  return node.columns.at(columnIndex) ?? "";
}

export function filterNodes(nodes: readonly SourceNode[], ...keywords: Keyword[]): SourceNode[] {
  return nodes.filter((node) => keywords.includes(node.keyword));
}

export function listBlocks(lessons: readonly LessonSource[], ...keywords: Keyword[]): SourceNode[] {
  return lessons.flatMap((lesson) => filterNodes(lesson.blocks, ...keywords));
}

/** The space-separated values of the lines with `keyword`. */
export function listValues(nodes: readonly SourceNode[], keyword: Keyword): string[] {
  return filterNodes(nodes, keyword).flatMap((node) => splitWords(getColumn(node)));
}

/** In `frase:` and `línea:`, the sentence and its translation are the last two columns. */
export const SENTENCE_COLUMN = -2;
export const TRANSLATION_COLUMN = -1;

export function listSentenceNodes(block: SourceNode): SourceNode[] {
  return filterNodes(block.children, "frase", "línea");
}
