import {
  STUDIO_PAGE_SIZE,
  studioStageSchema,
  type listStudioQueueEndpoint,
  type QueueItem,
  type RenderKind,
} from "@tonada/core/contract/editor/studio";
import type { EndpointResponse, ParsedEndpointInput } from "@tonada/core/contract/endpoint";
import { groupBy, uniqueBy } from "@tonada/core/course/collections";
import { getPartKind, getQueueKind, isInStage } from "@tonada/core/studio/stages";
import { and, desc, eq, isNotNull, or, sql } from "drizzle-orm";
import { lessons, recordings, sentences, sentenceWords, words } from "../course/tables";
import { searchWords } from "../course/words";
import type { Queryable } from "../database/database";
import { equalsAny } from "../database/queries";
import { findSubjects } from "./subjects";
import { renders, takes } from "./tables";

type QueueQuery = ParsedEndpointInput<typeof listStudioQueueEndpoint>["query"];

interface QueueEntry {
  id: string;
  hasMedia: boolean;
}

const HAS_RECORDING = sql<boolean>`${recordings.key} is not null`;
const HAS_VIDEO = sql<boolean>`${words.videoId} is not null`;

/** An extra without an explanation, such as a name, has no step that would show a video. */
const NEEDS_VIDEO = or(isNotNull(words.levelId), sql`${words.explanation} <> '[]'`);

async function searchWordIds(database: Queryable, searchText: string): Promise<string[]> {
  return (await searchWords(database, searchText)).map(({ id }) => id);
}

async function listWordEntries(
  database: Queryable,
  { queue, levelId, q }: QueueQuery,
): Promise<QueueEntry[]> {
  const hasTake = sql`${words.id} in (select ${takes.subjectId} from ${takes})`;
  return database
    .select({ id: words.id, hasMedia: queue === "video" ? HAS_VIDEO : HAS_RECORDING })
    .from(words)
    .leftJoin(
      recordings,
      eq(recordings.key, sql`${words.id} || '/' || lower(${words.pinyinNumbered})`),
    )
    .where(
      and(
        eq(words.published, true),
        queue === "video" ? or(NEEDS_VIDEO, hasTake) : undefined,
        levelId === undefined ? undefined : eq(words.levelId, levelId),
        q ? equalsAny(words.id, await searchWordIds(database, q)) : undefined,
      ),
    )
    .orderBy(words.levelId, words.courseOrder, words.id);
}

/** `q` finds the sentences that use a matching word. */
async function listSentenceEntries(
  database: Queryable,
  { levelId, q }: QueueQuery,
): Promise<QueueEntry[]> {
  const isMatch = q ? equalsAny(sentenceWords.wordId, await searchWordIds(database, q)) : undefined;
  const matchIds = database
    .select({ id: sentenceWords.sentenceId })
    .from(sentenceWords)
    .where(isMatch);
  const rows = await database
    .select({ id: sentences.id, hasMedia: HAS_RECORDING })
    .from(sentences)
    .innerJoin(lessons, eq(lessons.id, sentences.lessonId))
    .leftJoin(recordings, eq(recordings.key, sql`${sentences.id}::text`))
    .where(
      and(
        eq(lessons.published, true),
        levelId === undefined ? undefined : eq(lessons.levelId, levelId),
        isMatch && sql`${sentences.id} in ${matchIds}`,
      ),
    )
    .orderBy(lessons.levelId, lessons.position, sentences.id);
  return uniqueBy(rows, ({ id }) => id);
}

/** Returns a lookup by subject id. */
async function loadProgress(
  database: Queryable,
  kind: RenderKind,
): Promise<(subjectId: string) => Omit<QueueItem, "subject">> {
  const { id, status, progress, revision } = renders;
  const summary = {
    id,
    status,
    progress,
    revision,
    hasCues: sql<boolean>`${renders.cues} <> '[]'`,
  };
  const renderRows = await database
    .select({ subjectId: renders.subjectId, summary })
    .from(renders)
    .where(eq(renders.kind, kind))
    .orderBy(desc(renders.createdAt));
  const takeRows = await database
    .select({ subjectId: takes.subjectId, part: takes.part })
    .from(takes);
  const rendersBySubject = groupBy(renderRows, (row) => row.subjectId);
  const takesBySubject = groupBy(
    takeRows.filter(({ part }) => getPartKind(part) === kind),
    (row) => row.subjectId,
  );
  return (subjectId) => ({
    parts: takesBySubject.get(subjectId)?.map((row) => row.part) ?? [],
    renders: rendersBySubject.get(subjectId)?.map((row) => row.summary) ?? [],
  });
}

export async function listQueue(
  database: Queryable,
  query: QueueQuery,
): Promise<EndpointResponse<typeof listStudioQueueEndpoint>> {
  const listEntries = query.queue === "sentenceAudio" ? listSentenceEntries : listWordEntries;
  const getProgress = await loadProgress(database, getQueueKind(query.queue));
  const entries = (await listEntries(database, query)).map((entry) => ({
    ...entry,
    ...getProgress(entry.id),
  }));

  const pageIds = entries
    .slice(entries.findIndex(({ id }) => id === query.afterId) + 1)
    .filter((entry) => isInStage(entry, query.stage))
    .slice(query.pageIndex * STUDIO_PAGE_SIZE, (query.pageIndex + 1) * STUDIO_PAGE_SIZE)
    .map(({ id }) => id);
  const subjects = await findSubjects(database, pageIds);
  const counts = studioStageSchema.options.map((stage) => [
    stage,
    entries.filter((entry) => isInStage(entry, stage)).length,
  ]);
  return {
    items: subjects.map((subject) => ({ subject, ...getProgress(subject.id) })),
    countsByStage: Object.fromEntries(counts),
  };
}
