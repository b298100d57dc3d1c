import { LEVEL_IDS } from "../../contract/level";
import { parseLexicon, type WordSource } from "./parseLexicon";
import { parsePlan, type UnitPlan } from "./parsePlan";
import { parseUnit } from "./parseUnit";
import type { ReportProblem, SourceFile } from "./sourceLines";
import type { LessonSource } from "./sourceNodes";

export interface UnitSource {
  levelId: number;
  /** Position in the level's plan, from 1. */
  unitNumber: number;
  plan: UnitPlan;
  filePath: string;
  isWritten: boolean;
  lessons: LessonSource[];
}

export interface CourseSource {
  /** Syllabus words by level, then extras. */
  words: WordSource[];
  /** Every planned unit, in course order. */
  units: UnitSource[];
  drawingsByName: Map<string, SourceFile>;
}

const UNIT_PATH_PATTERN = /^hsk\d\/(?!lexico\.txt|plan\.txt)/;

export function getLexiconPath(levelId: number): string {
  return `hsk${levelId}/lexico.txt`;
}

export function getPlanPath(levelId: number): string {
  return `hsk${levelId}/plan.txt`;
}

export function parseCourse(files: readonly SourceFile[], report: ReportProblem): CourseSource {
  const filesByPath = new Map(files.map((file) => [file.filePath, file]));
  const getFile = (filePath: string): SourceFile =>
    filesByPath.get(filePath) ?? { filePath, text: "" };
  const listFiles = (pattern: RegExp): SourceFile[] =>
    files.filter((file) => pattern.test(file.filePath));

  const words = [
    ...LEVEL_IDS.flatMap((id) => parseLexicon(getFile(getLexiconPath(id)), id, report)),
    ...listFiles(/^extras\//).flatMap((file) => parseLexicon(file, null, report)),
  ];
  const units = LEVEL_IDS.flatMap((levelId) =>
    parsePlan(getFile(getPlanPath(levelId)), report).map((plan, index): UnitSource => {
      const filePath = `hsk${levelId}/${plan.name}.txt`;
      const lessons = parseUnit(getFile(filePath), report);
      const isWritten = filesByPath.has(filePath);
      return { levelId, unitNumber: index + 1, plan, filePath, isWritten, lessons };
    }),
  );

  const plannedPaths = new Set(units.map((unit) => unit.filePath));
  for (const { filePath } of listFiles(UNIT_PATH_PATTERN)) {
    if (plannedPaths.has(filePath)) continue;
    report({ filePath, lineNumber: 1 }, "El plan del nivel no tiene una unidad con este nombre.");
  }

  const drawings = listFiles(/^drawings\/.+\.svg$/);
  const drawingsByName = new Map(
    drawings.map((file) => [file.filePath.replace(/^drawings\/|\.svg$/g, ""), file]),
  );
  return { words, units, drawingsByName };
}
