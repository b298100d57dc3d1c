import type { CompiledWord } from "../compiledCourse";
import type { UnitSource } from "../parsing/parseCourse";
import { listValues, type LessonSource } from "../parsing/sourceNodes";

export interface LessonPosition {
  lesson: LessonSource;
  unit: UnitSource;
  /** Position in the level, from 1. */
  order: number;
  /** The `courseOrder` of the last word that is taught by the end of the lesson. */
  lastTaughtOrder: number;
}

export function listLessonPositions(
  units: readonly UnitSource[],
  words: readonly CompiledWord[],
): LessonPosition[] {
  const courseOrdersByKey = new Map(words.map((word) => [word.key, word.courseOrder]));
  const positions: LessonPosition[] = [];
  for (const unit of units) {
    for (const lesson of unit.lessons) {
      const previous = positions.at(-1);
      const wordKeys = listValues(lesson.blocks, "palabra");
      const courseOrders = wordKeys.flatMap((key) => courseOrdersByKey.get(key) ?? []);
      positions.push({
        lesson,
        unit,
        order: previous?.unit.levelId === unit.levelId ? previous.order + 1 : 1,
        lastTaughtOrder: Math.max(previous?.lastTaughtOrder ?? 0, ...courseOrders),
      });
    }
  }
  return positions;
}
