import { LEVEL_IDS } from "../contract/level";
import type { CharacterData } from "./characterData";
import { checkBuiltLesson } from "./checks/checkBuiltLesson";
import { checkSource } from "./checks/checkSource";
import { uniqueBy } from "./collections";
import type { CompiledCourse, CompiledLevel, CourseProblem } from "./compiledCourse";
import { createWordPool } from "./games/wordPool";
import { buildLesson, type CourseContext } from "./lessons/buildLesson";
import { buildVocabulary } from "./lessons/buildVocabulary";
import { indexNewCharacters } from "./lessons/buildWordSteps";
import { listLessonPositions } from "./lessons/lessonPositions";
import { parseCourse, type UnitSource } from "./parsing/parseCourse";
import type { ReportProblem, SourceFile } from "./parsing/sourceLines";

const LEVEL_TITLES = [
  "Sonidos y trazos",
  "Primeros pasos",
  "La vida diaria",
  "Valerte por tu cuenta",
  "Conversar con soltura",
  "Leer, opinar y trabajar",
] as const;

export function formatProblem({ filePath, lineNumber, message }: CourseProblem): string {
  return `${filePath}:${lineNumber}: ${message}`;
}

function sortProblems(problems: readonly CourseProblem[]): CourseProblem[] {
  return uniqueBy(problems, formatProblem).sort(
    (first, second) =>
      first.filePath.localeCompare(second.filePath) || first.lineNumber - second.lineNumber,
  );
}

function buildLevels(units: readonly UnitSource[]): CompiledLevel[] {
  return LEVEL_IDS.map((id) => {
    const levelUnits = units.filter((unit) => unit.levelId === id);
    const isFinished = levelUnits.length > 0 && levelUnits.every((unit) => unit.isWritten);
    return { id, title: LEVEL_TITLES[id], isFinished };
  });
}

/** Lessons are built, and problems kept, only for the files that `isSelected` accepts. */
export function compileCourse(
  files: readonly SourceFile[],
  characterData: CharacterData,
  isSelected: (filePath: string) => boolean = () => true,
): CompiledCourse {
  const problems: CourseProblem[] = [];
  const report: ReportProblem = (location, message) => {
    if (isSelected(location.filePath)) problems.push({ ...location, message });
  };

  const source = parseCourse(files, report);
  const { lexicon, words } = buildVocabulary(source, characterData, report);
  const context: CourseContext = {
    lexicon,
    pool: createWordPool(words),
    newCharacterIndexesByWordId: indexNewCharacters(words),
    drawingsByName: source.drawingsByName,
    characterData,
    report,
  };
  checkSource(source, context);
  const lessons = listLessonPositions(source.units, words)
    .filter(({ unit }) => isSelected(unit.filePath))
    .map((position) => {
      const lesson = buildLesson(position, context);
      checkBuiltLesson(lesson, position.lesson, context);
      return lesson;
    });

  return { levels: buildLevels(source.units), words, lessons, problems: sortProblems(problems) };
}
