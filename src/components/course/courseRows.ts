import type { LessonSummary } from "@tonada/core/contract/lesson";
import type { Level } from "@tonada/core/contract/level";
import type { LearnerState } from "@tonada/core/contract/sync";
import {
  findNextLesson,
  listLessonStatuses,
  type LessonStatus,
} from "@tonada/core/rules/lessonOrder";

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
  | { kind: "unit"; key: string; unit: CourseUnit; isCurrent: boolean }
  | { kind: "levelEnd"; key: string; level: Level };

function groupLessonsByUnit(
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

/** `lessons` is null for a level that is folded. */
export function listLevelRows(
  level: Level,
  lessons: readonly LessonSummary[] | null,
  state: LearnerState,
): CourseRow[] {
  const levelRow: CourseRow = { kind: "level", key: `level-${level.id}`, level };
  if (!lessons) return [levelRow];
  const currentUnitNumber = findNextLesson(lessons, state)?.unitNumber;
  const unitRows = groupLessonsByUnit(lessons, listLessonStatuses(lessons, state)).map(
    (unit): CourseRow => ({
      kind: "unit",
      key: unit.id,
      unit,
      isCurrent: unit.unitNumber === currentUnitNumber,
    }),
  );
  return [levelRow, ...unitRows, { kind: "levelEnd", key: `end-${level.id}`, level }];
}
