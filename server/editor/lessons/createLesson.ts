import type { NewLesson } from "@tonada/core/contract/editor/lesson";
import type { LessonDraft } from "@tonada/core/contract/editor/lessonDraft";
import { eq } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { lockCourse } from "../../course/loader/storeCourse";
import { lessons } from "../../course/tables";
import type { Queryable } from "../../database/database";
import { buildDocumentState } from "../documents/readDocument";
import { recordRevisions, type Authorship } from "../documents/recordRevisions";
import { generateExerciseSteps, generateWordSteps } from "./generateSteps";
import { lessonDocumentType, listPreviewWords } from "./lessonDocument";
import { findUnitTitle, positionLesson } from "./lessonOrder";
import { buildContent, getHeading, getStoredLesson, type StoredLesson } from "./lessonRows";

async function insertLesson(
  transaction: Queryable,
  fields: Omit<NewLesson, "wordIds">,
): Promise<StoredLesson> {
  const existingTitle = await findUnitTitle(transaction, fields.levelId, fields.unitNumber);
  const lesson = { ...fields, id: randomUUID(), unitTitle: existingTitle ?? fields.unitTitle };
  await transaction.insert(lessons).values({ ...lesson, position: 0, previewWords: [] });
  await positionLesson(transaction, lesson, Infinity);
  return getStoredLesson(transaction, lesson.id);
}

/** Creates an unpublished lesson whose draft teaches `wordIds`. Returns its id. */
export function createLesson(
  database: Queryable,
  { wordIds, ...fields }: NewLesson,
  authorship: Authorship,
): Promise<string> {
  return database.transaction(async (transaction) => {
    await lockCourse(transaction);
    const lesson = await insertLesson(transaction, fields);
    const steps = await generateWordSteps(transaction, lesson, wordIds);
    const draft: LessonDraft = { ...getHeading(lesson), steps, extraSentences: [] };
    draft.steps.push(...(await generateExerciseSteps(transaction, lesson, draft)));

    const previewWords = await listPreviewWords(transaction, buildContent(lesson, draft));
    await transaction.update(lessons).set({ previewWords }).where(eq(lessons.id, lesson.id));
    const previous = buildDocumentState<LessonDraft>(lesson.id, null, undefined);
    const revision = { previous, action: "save", content: draft, isDraft: true } as const;
    await recordRevisions(transaction, lessonDocumentType, [revision], authorship);
    return lesson.id;
  });
}
