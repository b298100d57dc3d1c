import type { LessonContent, LessonSummary } from "@tonada/core/contract/lesson";
import { and, eq, lte, type SQL } from "drizzle-orm";
import type { Queryable } from "../database/database";
import { ApiError } from "../http/ApiError";
import { lessons, lessonVersions, type LessonRow } from "./tables";

export interface PublishedLesson {
  summary: LessonSummary;
  content: LessonContent;
}

export function serializeLesson(row: LessonRow, order: number): LessonSummary {
  return {
    id: row.id,
    levelId: row.levelId,
    order,
    title: row.title,
    traditionalTitle: row.traditionalTitle,
    skill: row.skill,
    published: row.published,
    version: row.version,
    unitNumber: row.unitNumber,
    unitTitle: row.unitTitle,
    previewWords: row.previewWords,
  };
}

function isPublishedInLevel(levelId: number): SQL | undefined {
  return and(eq(lessons.levelId, levelId), eq(lessons.published, true));
}

export async function listPublishedLessons(
  database: Queryable,
  levelId: number,
): Promise<LessonSummary[]> {
  const rows = await database
    .select()
    .from(lessons)
    .where(isPublishedInLevel(levelId))
    .orderBy(lessons.position);
  return rows.map((row, index) => serializeLesson(row, index + 1));
}

/** Throws a 404 for an unknown, unpublished or withdrawn lesson. */
export async function getPublishedLesson(
  database: Queryable,
  lessonId: string,
): Promise<PublishedLesson> {
  const [row] = await database
    .select({ lesson: lessons, content: lessonVersions.content })
    .from(lessons)
    .innerJoin(
      lessonVersions,
      and(eq(lessonVersions.lessonId, lessons.id), eq(lessonVersions.version, lessons.version)),
    )
    .where(and(eq(lessons.id, lessonId), eq(lessons.published, true)));
  if (!row) throw new ApiError(404, "lesson_not_found", "Esta lección no está disponible.");

  const { lesson, content } = row;
  const order = await database.$count(
    lessons,
    and(isPublishedInLevel(lesson.levelId), lte(lessons.position, lesson.position)),
  );
  return { summary: serializeLesson(lesson, order), content };
}
