import type { DocumentStatuses } from "@tonada/core/contract/editor/document";
import type { LevelOverview, Overview } from "@tonada/core/contract/editor/overview";
import { SYLLABUS } from "@tonada/core/course/syllabus";
import { and, eq, isNotNull, sql } from "drizzle-orm";
import { lessons, lessonVersions, levels, sentenceWords } from "../course/tables";
import { listWords } from "../course/words";
import type { Queryable } from "../database/database";
import { reports } from "../reports/tables";
import { users } from "../users/tables";
import { listEditorLessons } from "./lessons/lessonRows";
import { TEACHING_EXAMPLE_RANK } from "./lessons/lessonVocabulary";
import { documents } from "./tables";
import { listEditorWords } from "./words/wordRows";

async function listCoveredWordIds(database: Queryable): Promise<Set<string>> {
  const rows = await database
    .selectDistinct({ wordId: sentenceWords.wordId })
    .from(sentenceWords)
    .innerJoin(lessons, eq(lessons.id, sentenceWords.lessonId))
    .where(and(eq(lessons.published, true), eq(sentenceWords.exampleRank, TEACHING_EXAMPLE_RANK)));
  return new Set(rows.map(({ wordId }) => wordId));
}

/** Only grammar lessons are searched, which spares parsing the content of all the others. */
async function listCoveredGrammarPoints(database: Queryable): Promise<number[]> {
  const pointNumber = sql<
    string | null
  >`json_array_elements(${lessonVersions.content} -> 'steps') ->> 'pointNumber'`;
  const rows = await database
    .selectDistinct({ pointNumber })
    .from(lessonVersions)
    .innerJoin(lessons, eq(lessons.id, lessonVersions.lessonId))
    .where(
      and(
        eq(lessons.version, lessonVersions.version),
        eq(lessons.published, true),
        eq(lessons.skill, "grammar"),
      ),
    );
  return rows.flatMap((row) => (row.pointNumber === null ? [] : Number(row.pointNumber)));
}

function countRatio<Item>(
  items: readonly Item[],
  isCounted: (item: Item) => boolean,
): LevelOverview["coveredWords"] {
  return { count: items.filter(isCounted).length, total: items.length };
}

/** An approved draft does not count, because learners still get the earlier text. */
function isReviewed({ status, reviewStatus }: DocumentStatuses): boolean {
  return status === "published" && reviewStatus === "approved";
}

export async function getOverview(database: Queryable): Promise<Overview> {
  const words = await listWords(database);
  const reviewedWords = (await listEditorWords(database)).filter(isReviewed);
  const reviewedWordIds = new Set(reviewedWords.map(({ id }) => id));
  const publishedLessons = (await listEditorLessons(database)).filter(({ published }) => published);
  const coveredWordIds = await listCoveredWordIds(database);
  const coveredPoints = await listCoveredGrammarPoints(database);

  const summarizeLevel = ({ id, title }: typeof levels.$inferSelect): LevelOverview => {
    const { wordCount = 0, firstGrammarPoint = 0, grammarPointCount = 0 } = SYLLABUS[id] ?? {};
    const levelWords = words.filter(({ levelId }) => levelId === id);
    const levelLessons = publishedLessons.filter(({ levelId }) => levelId === id);
    const levelPoints = coveredPoints.filter(
      (point) => point >= firstGrammarPoint && point < firstGrammarPoint + grammarPointCount,
    );
    const coveredWords = countRatio(levelWords, (word) => coveredWordIds.has(word.id));
    return {
      id,
      title,
      coveredWords: { ...coveredWords, total: Math.max(coveredWords.total, wordCount) },
      coveredGrammarPoints: { count: levelPoints.length, total: grammarPointCount },
      filmedWords: countRatio(levelWords, (word) => word.videoId !== null),
      recordedWords: countRatio(levelWords, (word) => word.audioUrl !== null),
      reviewedWords: countRatio(levelWords, (word) => reviewedWordIds.has(word.id)),
      reviewedLessons: countRatio(levelLessons, isReviewed),
    };
  };

  return {
    learnerCount: await database.$count(users, eq(users.role, "learner")),
    lessonCount: publishedLessons.length,
    wordCount: words.length,
    draftCount: await database.$count(documents, isNotNull(documents.draft)),
    openReportCount: await database.$count(reports, eq(reports.status, "open")),
    levels: (await database.select().from(levels).orderBy(levels.id)).map(summarizeLevel),
  };
}
