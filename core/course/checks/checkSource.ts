import type { CharacterData } from "../characterData";
import { NodeResolver } from "../lessons/nodeResolver";
import type { CourseSource } from "../parsing/parseCourse";
import type { ReportProblem } from "../parsing/sourceLines";
import type { Lexicon } from "../text/lexicon";
import { checkBlock } from "./checkBlock";
import {
  checkExtraLabels,
  checkSyllabus,
  checkUnitPlan,
  checkUnitShape,
  checkWordStrokes,
} from "./checkCoverage";
import { checkDrawing } from "./checkDrawing";
import { checkLaterWords } from "./checkLaterWords";
import { checkRepetition } from "./checkRepetition";

export interface CheckContext {
  lexicon: Lexicon;
  characterData: CharacterData;
  report: ReportProblem;
}

/** Runs every check that needs no built lesson. */
export function checkSource(source: CourseSource, context: CheckContext): void {
  const { lexicon, characterData, report } = context;
  checkSyllabus(source, report);
  checkWordStrokes(source.words, characterData, report);
  checkExtraLabels(source.words, report);
  checkRepetition(source, report);
  checkLaterWords(source, report);
  for (const drawing of source.drawingsByName.values()) checkDrawing(drawing, report);

  const resolver = new NodeResolver(lexicon, [], report);
  for (const unit of source.units.filter(({ isWritten }) => isWritten)) {
    checkUnitPlan(unit, report);
    checkUnitShape(unit, report);
    const blocks = unit.lessons.flatMap((lesson) => lesson.blocks);
    for (const block of blocks) checkBlock(block, resolver, report);
  }
}
