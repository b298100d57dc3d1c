import type { EditorLesson } from "@tonada/core/contract/editor/lesson";
import type { LessonDraft } from "@tonada/core/contract/editor/lessonDraft";
import type { LessonContent } from "@tonada/core/contract/lesson";
import { groupBy } from "@tonada/core/course/collections";
import { convertToContent, type DraftContent } from "@tonada/core/course/editing/lessonDraft";
import { and, eq } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { serializeLesson } from "../../course/lessons";
import { lessons, lessonVersions, type LessonRow } from "../../course/tables";
import type { Queryable } from "../../database/database";
import { ApiError } from "../../http/ApiError";
import { getStatuses, indexDocumentRows } from "../documents/documentRows";

export interface StoredLesson extends LessonRow {
  /** The latest version. Null before the first publication. */
  content: LessonContent | null;
}

/** Throws a 404 for an unknown lesson. */
export async function getStoredLesson(database: Queryable, id: string): Promise<StoredLesson> {
  const [lesson] = await database.select().from(lessons).where(eq(lessons.id, id));
  if (!lesson) throw new ApiError(404, "lesson_not_found", "No encontramos esa lección.");
  const [latest] = await database
    .select({ content: lessonVersions.content })
    .from(lessonVersions)
    .where(and(eq(lessonVersions.lessonId, id), eq(lessonVersions.version, lesson.version)));
  return { ...lesson, content: latest?.content ?? null };
}

/** The published form of a draft of `lesson`. */
export function buildContent(lesson: StoredLesson, draft: DraftContent): LessonContent {
  const previousSentences = lesson.content?.sentences ?? [];
  return convertToContent(draft, { lessonId: lesson.id, previousSentences, createId: randomUUID });
}

type Heading = Omit<LessonDraft, keyof DraftContent>;

export function getHeading({ title, traditionalTitle, skill }: Heading): Heading {
  return { title, traditionalTitle, skill };
}

/** A lesson with a draft has the draft's heading, and `order` counts unpublished lessons too. */
export async function listEditorLessons(
  database: Queryable,
  levelId?: number,
): Promise<EditorLesson[]> {
  const documentRows = await indexDocumentRows(database, "lesson");
  const rows = await database
    .select()
    .from(lessons)
    .where(levelId === undefined ? undefined : eq(lessons.levelId, levelId))
    .orderBy(lessons.levelId, lessons.position);

  const summarizeLesson = (row: LessonRow, index: number): EditorLesson => {
    const documentRow = documentRows.get(row.id);
    return {
      ...serializeLesson(row, index + 1),
      ...getHeading((documentRow?.draft as LessonDraft | null) ?? row),
      ...getStatuses(row.version > 0 ? row : null, documentRow),
    };
  };
  const rowsByLevel = groupBy(rows, (row) => String(row.levelId));
  return [...rowsByLevel.values()].flatMap((levelRows) => levelRows.map(summarizeLesson));
}
