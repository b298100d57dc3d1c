import type { LessonBundle } from "../contract/lesson";
import { uniqueBy } from "../course/collections";
import type { Random } from "../course/random";
import { createLessonRun, listRunTasks, type ItemTask } from "../rules/lessonRun";

export const MIXED_PRACTICE_SIZE = 10;
/** The mistakes that a session takes before it turns to saved lessons. */
const PRIORITY_MISTAKE_COUNT = 6;

export interface PracticeTask extends ItemTask {
  bundle: LessonBundle;
}

export interface PracticeSelection {
  /** The most important first. */
  missedItemIds: readonly string[];
  savedLessonIds: readonly string[];
}

export function listPracticeTasks(bundle: LessonBundle): PracticeTask[] {
  const { lesson, games } = bundle;
  return listRunTasks({ steps: lesson.steps, games }, createLessonRun(lesson.id, lesson.version))
    .filter((task) => task.kind === "item")
    .map((task) => ({ ...task, bundle }));
}

/** Each source fills what the other leaves. Items that are not in `bundles` are left out. */
export function drawMixedPractice(
  bundles: readonly LessonBundle[],
  { missedItemIds, savedLessonIds }: PracticeSelection,
  random: Random,
): PracticeTask[] {
  const tasks = bundles.flatMap(listPracticeTasks);
  const missedTasks = missedItemIds.flatMap((id) => tasks.find(({ item }) => item.id === id) ?? []);
  const savedTasks = tasks.filter(({ bundle }) => savedLessonIds.includes(bundle.lesson.id));
  const candidates = [
    ...missedTasks.slice(0, PRIORITY_MISTAKE_COUNT),
    ...random.shuffle(savedTasks),
    ...missedTasks.slice(PRIORITY_MISTAKE_COUNT),
  ];
  return random.shuffle(uniqueBy(candidates, ({ item }) => item.id).slice(0, MIXED_PRACTICE_SIZE));
}
