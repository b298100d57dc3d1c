import type { LessonSummary } from "@tonada/core/contract/lesson";
import type { Level } from "@tonada/core/contract/level";
import type { LessonStatus } from "@tonada/core/rules/lessonOrder";

export interface LessonEntry {
  lesson: LessonSummary;
  status: LessonStatus;
}

export interface CourseUnit {
  /** The id of its first lesson. */
  id: string;
  levelId: number;
  unitNumber: number;
  title: string;
  entries: LessonEntry[];
}

/** An open level's card is cut into rows, so that the list draws only the units on screen. */
export type CourseRow =
  | { kind: "level"; key: string; level: Level }
  | { kind: "unit"; key: string; unit: CourseUnit }
  | { kind: "levelEnd"; key: string; level: Level };

export function groupLessonsByUnit(
  lessons: readonly LessonSummary[],
  statuses: readonly LessonStatus[],
): CourseUnit[] {
  const units: CourseUnit[] = [];
  lessons.forEach((lesson, index) => {
    const entry = { lesson, status: statuses[index] ?? "locked" };
    const lastUnit = units.at(-1);
    if (lastUnit?.unitNumber === lesson.unitNumber) lastUnit.entries.push(entry);
    else
      units.push({
        id: lesson.id,
        levelId: lesson.levelId,
        unitNumber: lesson.unitNumber,
        title: lesson.unitTitle,
        entries: [entry],
      });
  });
  return units;
}

export function listCourseRows(
  levels: readonly Level[],
  openLevelId: number | null,
  units: readonly CourseUnit[],
): CourseRow[] {
  return levels.flatMap((level): CourseRow[] => {
    const levelRow: CourseRow = { kind: "level", key: `level-${level.id}`, level };
    if (level.id !== openLevelId) return [levelRow];
    const unitRows = units.map((unit): CourseRow => ({ kind: "unit", key: unit.id, unit }));
    return [levelRow, ...unitRows, { kind: "levelEnd", key: `end-${level.id}`, level }];
  });
}
