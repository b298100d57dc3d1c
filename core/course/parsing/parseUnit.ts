import type { Skill } from "../../contract/lesson";
import { isBlockKeyword, isKeyword, LINE_SYNTAX } from "./lineSyntax";
import {
  listSourceLines,
  splitColumns,
  splitKeyword,
  type ReportProblem,
  type SourceFile,
  type SourceLine,
} from "./sourceLines";
import type { LessonSource, SourceNode } from "./sourceNodes";

const LESSON_HEADER_PATTERN = /^##\s+(\S+)\s+([\w-]+)\s*\|\s*(.+)$/;

const SKILLS_BY_NAME = new Map<string, Skill>([
  ["vocabulario", "vocab"],
  ["gramática", "grammar"],
  ["lectura", "reading"],
  ["escritura", "writing"],
]);

function parseLessonHeader({ location, text }: SourceLine, report: ReportProblem): LessonSource {
  const [, skillName = "", id = text, title = ""] = LESSON_HEADER_PATTERN.exec(text) ?? [];
  const skill = SKILLS_BY_NAME.get(skillName);
  if (!skill) {
    const skillNames = [...SKILLS_BY_NAME.keys()].join(", ");
    report(location, `La cabecera debe ser «## destreza id | título». Destrezas: ${skillNames}.`);
  }
  return { location, key: `${skillName} ${id}`, skill: skill ?? "vocab", title, blocks: [] };
}

function parseNode({ location, text }: SourceLine, report: ReportProblem): SourceNode | null {
  const { keyword, value } = splitKeyword(text);
  if (!isKeyword(keyword)) {
    report(location, "La línea no empieza por una palabra clave conocida, como «frase:».");
    return null;
  }
  const { usage, columnCount } = LINE_SYNTAX[keyword];
  const [minimum, maximum] = columnCount;
  const columns = maximum === 1 ? [value] : splitColumns(value);
  if (columns.length < minimum || columns.length > maximum || columns.includes("")) {
    report(location, `La línea debe ser «${keyword}: ${usage}».`);
  }
  return { location, keyword, columns, children: [] };
}

/** The list that `node` belongs in, if the lines before it allow it. */
function findSiblings(node: SourceNode, lesson?: LessonSource): SourceNode[] | undefined {
  if (isBlockKeyword(node.keyword)) return lesson?.blocks;
  const block = lesson?.blocks.at(-1);
  return [block, block?.children.at(-1)].find(
    (parent) => parent && node.keyword in LINE_SYNTAX[parent.keyword].children,
  )?.children;
}

function checkChildCounts(block: SourceNode, report: ReportProblem): void {
  for (const [keyword, [minimum, maximum]] of Object.entries(LINE_SYNTAX[block.keyword].children)) {
    const count = block.children.filter((child) => child.keyword === keyword).length;
    const summary = `El bloque tiene ${count} «${keyword}:»`;
    if (count < minimum) report(block.location, `${summary} y necesita ${minimum}.`);
    if (count > maximum) report(block.location, `${summary} y admite ${maximum}.`);
  }
}

/** Parses any text without throwing. A faulty line is reported, and parsing continues after it. */
export function parseUnit(file: SourceFile, report: ReportProblem): LessonSource[] {
  const lessons: LessonSource[] = [];
  for (const line of listSourceLines(file)) {
    if (line.text.startsWith("##")) {
      lessons.push(parseLessonHeader(line, report));
      continue;
    }
    const node = parseNode(line, report);
    if (!node) continue;
    const siblings = findSiblings(node, lessons.at(-1));
    if (siblings) siblings.push(node);
    else report(node.location, `«${node.keyword}:» no puede ir aquí.`);
  }
  for (const block of lessons.flatMap((lesson) => lesson.blocks)) checkChildCounts(block, report);
  return lessons;
}
