import {
  REPORT_PAGE_SIZE,
  type listReportsEndpoint,
} from "@tonada/core/contract/editor/reviewQueue";
import type { EndpointResponse, ParsedEndpointInput } from "@tonada/core/contract/endpoint";
import { and, count, desc, eq, inArray, or, type SQL } from "drizzle-orm";
import { findRecordings } from "../course/recordings";
import { lessons, words } from "../course/tables";
import type { Queryable } from "../database/database";
import { users } from "../users/tables";
import { reports } from "./tables";

function isInLevel(database: Queryable, levelId: number | undefined): SQL | undefined {
  if (levelId === undefined) return undefined;
  const lessonIds = database
    .select({ id: lessons.id })
    .from(lessons)
    .where(eq(lessons.levelId, levelId));
  const wordIds = database.select({ id: words.id }).from(words).where(eq(words.levelId, levelId));
  return or(inArray(reports.lessonId, lessonIds), inArray(reports.wordId, wordIds));
}

export async function listReports(
  database: Queryable,
  query: ParsedEndpointInput<typeof listReportsEndpoint>["query"],
): Promise<EndpointResponse<typeof listReportsEndpoint>> {
  const levelFilter = isInLevel(database, query.levelId);
  const { id, category, comment, taskId, hanzi, recordingKey, status, note, createdAt } = reports;
  const { simplified, traditional, pinyinNumbered } = words;
  const rows = await database
    .select({
      fields: { id, category, comment, taskId, hanzi, status, note },
      recordingKey,
      createdAt,
      reporterName: users.displayName,
      lesson: { id: lessons.id, levelId: lessons.levelId, title: lessons.title },
      word: { wordId: words.id, simplified, traditional, pinyinNumbered },
    })
    .from(reports)
    .leftJoin(users, eq(users.id, reports.userId))
    .leftJoin(lessons, eq(lessons.id, reports.lessonId))
    .leftJoin(words, eq(words.id, reports.wordId))
    .where(and(eq(status, query.status), levelFilter))
    .orderBy(desc(createdAt), id)
    .limit(REPORT_PAGE_SIZE)
    .offset(query.pageIndex * REPORT_PAGE_SIZE);
  const counts = await database
    .select({ status, count: count() })
    .from(reports)
    .where(levelFilter)
    .groupBy(status);
  const recordingKeys = rows.flatMap((row) => row.recordingKey ?? []);
  const recordings = await findRecordings(database, recordingKeys);

  return {
    reports: rows.map((row) => ({
      ...row.fields,
      reporterName: row.reporterName,
      lesson: row.lesson,
      word: row.word,
      recording: recordings[row.recordingKey ?? ""] ?? null,
      createdAt: row.createdAt.toISOString(),
    })),
    countsByStatus: Object.fromEntries(counts.map((row) => [row.status, row.count])),
  };
}
