import { z } from "zod";
import { defineEndpoint } from "../endpoint";
import { levelIdSchema } from "../level";

const ratioSchema = z.object({ count: z.int(), total: z.int() });

const levelOverviewSchema = z.object({
  id: levelIdSchema,
  title: z.string(),
  /** Words and grammar points that a published lesson teaches, out of the syllabus's. */
  coveredWords: ratioSchema,
  coveredGrammarPoints: ratioSchema,
  /** Out of the level's published words. */
  filmedWords: ratioSchema,
  recordedWords: ratioSchema,
  reviewedWords: ratioSchema,
  /** Out of the level's published lessons. */
  reviewedLessons: ratioSchema,
});
export type LevelOverview = z.infer<typeof levelOverviewSchema>;

const overviewSchema = z.object({
  learnerCount: z.int(),
  lessonCount: z.int(),
  wordCount: z.int(),
  draftCount: z.int(),
  openReportCount: z.int(),
  levels: z.array(levelOverviewSchema),
});
export type Overview = z.infer<typeof overviewSchema>;

export const getOverviewEndpoint = defineEndpoint({
  method: "GET",
  path: "/editor/overview",
  summary: "Read what is covered, filmed, recorded and reviewed in each level",
  access: "editor",
  response: overviewSchema,
});
