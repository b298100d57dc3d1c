import type { Skill } from "../../contract/lesson";
import type { CharacterData } from "../characterData";
import { listIndexes } from "../collections";
import type { SourceLocation } from "../compiledCourse";
import type { Keyword } from "../parsing/lineSyntax";
import {
  getLexiconPath,
  getPlanPath,
  type CourseSource,
  type UnitSource,
} from "../parsing/parseCourse";
import type { WordSource } from "../parsing/parseLexicon";
import { getKeyHanzi, type ReportProblem } from "../parsing/sourceLines";
import { filterNodes, getColumn, listBlocks } from "../parsing/sourceNodes";
import { SYLLABUS } from "../syllabus";

interface Coverage {
  expected: readonly string[];
  actual: readonly { value: string; location: SourceLocation }[];
  /** The file at whose first line a missing value is reported. */
  filePath: string;
  /** Spanish names of the kind of value, and of the list that `expected` comes from. */
  valueName: string;
  listName: string;
}

const REQUIRED_BLOCKS: Record<Skill, Keyword> = {
  vocab: "palabra",
  grammar: "gramática",
  reading: "texto",
  writing: "componer",
};

/** Checks that `actual` has each expected value exactly once, and no other. */
function checkCoverage(coverage: Coverage, report: ReportProblem): void {
  const { actual, filePath, valueName, listName } = coverage;
  const expected = new Set(coverage.expected);
  const missing = new Set(expected);
  for (const { value, location } of actual) {
    if (!expected.has(value)) report(location, `Sobra ${valueName} ${value}, según ${listName}.`);
    else if (!missing.delete(value)) report(location, `Se repite ${valueName} ${value}.`);
  }
  for (const value of missing) {
    report({ filePath, lineNumber: 1 }, `Falta ${valueName} ${value}, según ${listName}.`);
  }
}

/** Checks that each level's lexicon has the syllabus's size, and that its plan covers the syllabus. */
export function checkSyllabus({ words, units }: CourseSource, report: ReportProblem): void {
  for (const { levelId, wordCount, firstGrammarPoint, grammarPointCount } of SYLLABUS) {
    const wordKeys = words.filter((word) => word.levelId === levelId).map((word) => word.key);
    if (wordKeys.length !== wordCount) {
      const message = `El léxico tiene ${wordKeys.length} palabras y el temario, ${wordCount}.`;
      report({ filePath: getLexiconPath(levelId), lineNumber: 1 }, message);
    }
    const plans = units.filter((unit) => unit.levelId === levelId).map((unit) => unit.plan);
    const points = listIndexes(grammarPointCount).map((index) => `${firstGrammarPoint + index}`);
    const lists = [
      ["wordKeys", wordKeys, "la palabra"],
      ["grammarPoints", points, "el punto de gramática"],
    ] as const;
    for (const [field, expected, valueName] of lists) {
      const actual = plans.flatMap((plan) =>
        plan[field].map((value) => ({ value, location: plan.location })),
      );
      const filePath = getPlanPath(levelId);
      checkCoverage({ expected, actual, filePath, valueName, listName: "el temario" }, report);
    }
  }
}

export function checkUnitPlan(unit: UnitSource, report: ReportProblem): void {
  const { plan, lessons, filePath } = unit;
  const lists = [
    ["palabra", plan.wordKeys, "la palabra"],
    ["gramática", plan.grammarPoints, "el punto de gramática"],
    ["carácter", plan.characters, "el carácter"],
  ] as const;
  for (const [keyword, expected, valueName] of lists) {
    // HSK 0 traces any characters that it needs, and has no share of the handwriting list.
    if (unit.levelId === 0 && keyword === "carácter") continue;
    const actual = listBlocks(lessons, keyword).map((block) => ({
      value: keyword === "carácter" ? getKeyHanzi(getColumn(block)) : getColumn(block),
      location: block.location,
    }));
    checkCoverage({ expected, actual, filePath, valueName, listName: "el plan" }, report);
  }
}

/** From HSK 1, a unit has a reading and a writing lesson, and a lesson has its skill's block. */
export function checkUnitShape(unit: UnitSource, report: ReportProblem): void {
  if (unit.levelId === 0) return;
  const skills = new Set(unit.lessons.map((lesson) => lesson.skill));
  if (!skills.has("reading") || !skills.has("writing")) {
    const message = "La unidad necesita una lección de lectura y otra de escritura.";
    report({ filePath: unit.filePath, lineNumber: 1 }, message);
  }
  for (const { location, skill, blocks } of unit.lessons) {
    if (filterNodes(blocks, REQUIRED_BLOCKS[skill]).length > 0) continue;
    report(location, `La lección necesita un bloque «${REQUIRED_BLOCKS[skill]}:».`);
  }
}

/** An extra with the bare key of labelled entries would let sentences omit their label. */
export function checkExtraLabels(words: readonly WordSource[], report: ReportProblem): void {
  const labelledWords = words.filter((word) => word.levelId !== null && word.key.includes(":"));
  const labelledHanzi = new Set(labelledWords.map((word) => word.simplified));
  for (const { key, levelId, location } of words) {
    if (levelId !== null || !labelledHanzi.has(key)) continue;
    report(location, `${key} ya tiene entradas con etiqueta, así que este extra necesita una.`);
  }
}

export function listStrokeProblems(
  text: string,
  hasStrokes: CharacterData["hasStrokes"],
): string[] {
  const missingHanzi = [...new Set(text)].filter((hanzi) => !hasStrokes(hanzi));
  return missingHanzi.map((hanzi) => `No hay trazos para ${hanzi}.`);
}

export function checkWordStrokes(
  words: readonly WordSource[],
  { hasStrokes }: CharacterData,
  report: ReportProblem,
): void {
  for (const { location, simplified, traditional } of words) {
    for (const message of listStrokeProblems(simplified + traditional, hasStrokes)) {
      report(location, message);
    }
  }
}
