import type { FactDraft } from "@tonada/core/contract/fact";
import type { LessonBundle } from "@tonada/core/contract/lesson";
import { createLessonRun, listRunTasks, type LessonRun } from "@tonada/core/rules/lessonRun";
import { v4 as createUuid } from "uuid";
import { createDocumentStore } from "@/src/storage/createDocumentStore";
import { recordFact } from "@/src/sync/recordFact";
import { readJsonDocument } from "@/src/storage/readJsonDocument";

const runStore = createDocumentStore("lesson-runs");

function getRunKey(userId: string, lessonId: string): string {
  return `${userId}-${lessonId}`;
}

/** The user's unfinished run of this version of the lesson, or a new run. */
export async function loadLessonRun(
  userId: string,
  lessonId: string,
  lessonVersion: number,
): Promise<LessonRun> {
  const storedRun = await readJsonDocument<LessonRun>(runStore, getRunKey(userId, lessonId));
  return storedRun?.lessonVersion === lessonVersion
    ? storedRun
    : createLessonRun(createUuid(), lessonVersion);
}

/** Records a task's fact and the run's new position. After the last task it finishes the lesson. */
export async function saveLessonRun(
  userId: string,
  bundle: LessonBundle,
  run: LessonRun,
  fact?: FactDraft,
): Promise<void> {
  const { lesson, games } = bundle;
  const key = getRunKey(userId, lesson.id);
  if (fact) await recordFact(fact, bundle);
  if (run.taskIndex < listRunTasks({ steps: lesson.steps, games }, run).length) {
    await runStore.setItem(key, JSON.stringify(run));
    return;
  }
  await recordFact(
    {
      type: "lessonFinished",
      runId: run.id,
      lessonId: lesson.id,
      lessonVersion: lesson.version,
      results: run.results,
    },
    bundle,
  );
  await runStore.removeItem(key);
}

export async function removeLessonRuns(userId: string): Promise<void> {
  const keys = (await runStore.listKeys()).filter((key) => key.startsWith(userId));
  await Promise.all(keys.map(runStore.removeItem));
}
