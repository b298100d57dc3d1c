import type { RunResults } from "../contract/fact";
import type { Answer, GameItem } from "../contract/game";
import type { Step, StepOfKind } from "../contract/step";
import { isAnswerCorrect, listLessonItems } from "./answers";
import type { GradableContent } from "./lessonScore";

/** One pass through a lesson. It is plain data, so that it can be stored and resumed. */
export interface LessonRun {
  id: string;
  lessonVersion: number;
  taskIndex: number;
  missedItemIds: string[];
  correctAnswerCount: number;
  results: RunResults;
}

export type TeachingStep = Exclude<Step, { kind: "game" }>;

export interface ItemTask {
  kind: "item";
  item: GameItem;
  /** The text that a reading's question is about. */
  reading: StepOfKind<"reading"> | null;
  isRetry: boolean;
}

/** One screen of a run. */
export type RunTask = TeachingStep | ItemTask;

export function createLessonRun(id: string, lessonVersion: number): LessonRun {
  const results = { firstAnswers: {}, strokeResults: {}, speechResults: {} };
  return { id, lessonVersion, taskIndex: 0, missedItemIds: [], correctAnswerCount: 0, results };
}

/** The lesson's steps and items in order, and then each missed item once more. */
export function listRunTasks({ steps, games }: GradableContent, run: LessonRun): RunTask[] {
  const tasks = steps.flatMap((step): RunTask[] => {
    const reading = step.kind === "reading" ? step : null;
    const itemTasks = listLessonItems({ steps: [step], games }).map((item): ItemTask => ({
      kind: "item",
      item,
      reading,
      isRetry: false,
    }));
    return step.kind === "game" ? itemTasks : [step, ...itemTasks];
  });
  const retryTasks = tasks
    .filter((task) => task.kind === "item")
    .filter((task) => run.missedItemIds.includes(task.item.id))
    .map((task) => ({ ...task, isRetry: true }));
  return [...tasks, ...retryTasks];
}

/** Moves on to the next task, adding the results of the current one. */
export function completeTask(run: LessonRun, results: Partial<RunResults> = {}): LessonRun {
  return {
    ...run,
    taskIndex: run.taskIndex + 1,
    results: {
      // An earlier answer wins, because only the first try is scored.
      firstAnswers: { ...results.firstAnswers, ...run.results.firstAnswers },
      strokeResults: { ...run.results.strokeResults, ...results.strokeResults },
      speechResults: { ...run.results.speechResults, ...results.speechResults },
    },
  };
}

export function answerItem(run: LessonRun, item: GameItem, answer: Answer): LessonRun {
  const nextRun = completeTask(run, { firstAnswers: { [item.id]: answer } });
  if (isAnswerCorrect(item, answer)) {
    return { ...nextRun, correctAnswerCount: run.correctAnswerCount + 1 };
  }
  return { ...nextRun, missedItemIds: [...new Set([...run.missedItemIds, item.id])] };
}
