import type { SourceLocation } from "../compiledCourse";
import {
  getKeyHanzi,
  listSourceLines,
  splitKeyword,
  splitWords,
  type ReportProblem,
  type SourceFile,
} from "./sourceLines";

export interface UnitPlan {
  location: SourceLocation;
  /** The unit's file name, without its extension. */
  name: string;
  title: string;
  wordKeys: string[];
  grammarPoints: string[];
  characters: string[];
}

const UNIT_HEADER_PATTERN = /^##\s+([\p{L}\d-]+)\s*\|\s*(.+)$/u;

export function parsePlan(file: SourceFile, report: ReportProblem): UnitPlan[] {
  const plans: UnitPlan[] = [];
  for (const { location, text } of listSourceLines(file)) {
    const [, name, title] = UNIT_HEADER_PATTERN.exec(text) ?? [];
    if (name && title) {
      plans.push({ location, name, title, wordKeys: [], grammarPoints: [], characters: [] });
      continue;
    }
    const plan = plans.at(-1);
    const { keyword, value } = splitKeyword(text);
    const values = splitWords(value.replaceAll("/", " "));
    if (plan && keyword === "palabras") plan.wordKeys.push(...values);
    else if (plan && keyword === "gramática") plan.grammarPoints.push(...values);
    else if (plan && keyword === "caracteres") plan.characters.push(...values.map(getKeyHanzi));
    else {
      report(
        location,
        "Se esperaba «## archivo | título» y, debajo, «palabras:», «gramática:» o «caracteres:».",
      );
    }
  }
  return plans;
}
