import { listRecordingKeys } from "@tonada/core/chinese/playbackPlan";
import { createWordPool, type WordPool } from "@tonada/core/course/games/wordPool";
import { listSounds } from "@tonada/core/course/lessons/collectGameMaterial";
import { createRandom, type Random } from "@tonada/core/course/random";
import type { ExamLesson } from "@tonada/core/exams/candidate";
import { drawExam, sampleLessons, type DrawnTask } from "@tonada/core/exams/drawExam";
import { getExamFormat } from "@tonada/core/exams/examFormats";
import { listCharacterSteps } from "@tonada/core/exams/writingCandidates";
import { and, eq, getTableColumns } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { findCharacters } from "../course/characters";
import { listPublishedLessons } from "../course/lessons";
import { findRecordings, listSentenceRecordingKeys } from "../course/recordings";
import { lessons, lessonVersions, words } from "../course/tables";
import type { Queryable } from "../database/database";
import { equalsAny } from "../database/queries";
import { ApiError } from "../http/ApiError";

async function loadLessonSample(
  database: Queryable,
  levelId: number,
  random: Random,
): Promise<ExamLesson[]> {
  const sample = sampleLessons(await listPublishedLessons(database, levelId), random);
  const lessonIds = sample.map(({ id }) => id);
  const rows = await database
    .select({ id: lessons.id, skill: lessons.skill, content: lessonVersions.content })
    .from(lessonVersions)
    .innerJoin(lessons, eq(lessons.id, lessonVersions.lessonId))
    .where(and(equalsAny(lessons.id, lessonIds), eq(lessonVersions.version, lessons.version)));
  return rows.map(({ content, ...summary }) => ({ ...summary, ...content }));
}

async function loadWordPool(database: Queryable): Promise<WordPool> {
  const { explanation, ...columns } = getTableColumns(words);
  return createWordPool(await database.select(columns).from(words));
}

function listLessonRecordingKeys({ steps, sentences }: ExamLesson): string[] {
  return [
    ...listSounds(steps).flatMap((sound) => listRecordingKeys([sound])),
    ...sentences.flatMap(listSentenceRecordingKeys),
  ];
}

async function loadStrokeCounts(
  database: Queryable,
  sample: readonly ExamLesson[],
): Promise<Map<string, number>> {
  const steps = sample.flatMap(listCharacterSteps);
  const characters = await findCharacters(
    database,
    steps.map(({ word }) => word.simplified),
  );
  return new Map(characters.map(({ hanzi, strokes }) => [hanzi, strokes.length]));
}

/** Draws from the level's published lessons. Throws a 409 if they cannot fill the exam's format. */
export async function drawTasks(
  database: Queryable,
  levelId: number,
  recentTopics: ReadonlySet<string>,
): Promise<DrawnTask[]> {
  const seed = randomUUID();
  const random = createRandom(seed);
  const sample = await loadLessonSample(database, levelId, random);
  const format = getExamFormat(levelId);
  const tasks = drawExam(format, sample, recentTopics, {
    parentId: seed,
    random,
    pool: await loadWordPool(database),
    levelId,
    lastTaughtOrder: Infinity,
    focusWords: [],
    recordings: await findRecordings(database, sample.flatMap(listLessonRecordingKeys)),
    strokeCounts: await loadStrokeCounts(database, sample),
  });
  const expectedCount = format.parts.reduce((sum, part) => sum + part.questionCount, 0);
  if (tasks.length === expectedCount) return tasks;
  const message = `HSK ${levelId} todavía no tiene lecciones suficientes para un examen.`;
  throw new ApiError(409, "exam_unavailable", message);
}
