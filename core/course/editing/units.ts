import type { EditorLesson } from "../../contract/editor/lesson";

export interface EditorUnit extends Pick<EditorLesson, "levelId" | "unitNumber" | "unitTitle"> {
  lessons: EditorLesson[];
}

/** `lessons` must be in course order. */
export function listUnits(lessons: readonly EditorLesson[]): EditorUnit[] {
  const units: EditorUnit[] = [];
  for (const lesson of lessons) {
    const { levelId, unitNumber, unitTitle } = lesson;
    const lastUnit = units.at(-1);
    if (lastUnit?.levelId === levelId && lastUnit.unitNumber === unitNumber)
      lastUnit.lessons.push(lesson);
    else units.push({ levelId, unitNumber, unitTitle, lessons: [lesson] });
  }
  return units;
}

/** The position next to that of `lesson`, in the adjacent unit if need be. Null at a level's ends. */
export function findMoveTarget(
  units: readonly EditorUnit[],
  lesson: EditorLesson,
  offset: -1 | 1,
): { unitNumber: number; index: number } | null {
  const unitIndex = units.findIndex(({ lessons }) => lessons.includes(lesson));
  const siblings = units[unitIndex]?.lessons ?? [];
  const index = siblings.indexOf(lesson) + offset;
  if (siblings[index]) return { unitNumber: lesson.unitNumber, index };

  const adjacentUnit = units[unitIndex + offset];
  if (adjacentUnit?.levelId !== lesson.levelId) return null;
  return {
    unitNumber: adjacentUnit.unitNumber,
    index: offset > 0 ? 0 : adjacentUnit.lessons.length,
  };
}
