import type {
  RenderKind,
  RenderStatus,
  TakePart,
  TimeRange,
} from "@tonada/core/contract/editor/studio";
import type { Cue } from "@tonada/core/contract/media";
import {
  doublePrecision,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import type { RecordingRow } from "../course/tables";
import { users } from "../users/tables";

/** A protected file of the media store, and the range of it that a render keeps. */
export interface TakeSource extends TimeRange {
  fileName: string;
  isHdr: boolean;
}

/** The names are of protected files of the media store. */
export interface RenderOutput {
  fileName: string;
  posterFileName: string | null;
  byteCount: number;
  durationSec: number;
}

const commonColumns = {
  /** The id of a word or a sentence. */
  subjectId: uuid().notNull(),
  /** The school's videos outlast the account of the editor who last changed them. */
  editorId: uuid().references(() => users.id, { onDelete: "set null" }),
  updatedAt: timestamp({ withTimezone: true }).notNull(),
};

/** The latest take of each part. */
export const takes = pgTable(
  "takes",
  {
    ...commonColumns,
    part: text().$type<TakePart>().notNull(),
    source: jsonb().$type<TakeSource>().notNull(),
  },
  (table) => [primaryKey({ name: "takes_pk", columns: [table.subjectId, table.part] })],
);

/** A subject has at most one published render of each kind. Those that it replaced are withdrawn. */
export const renders = pgTable(
  "renders",
  {
    id: uuid().primaryKey().defaultRandom(),
    ...commonColumns,
    kind: text().$type<RenderKind>().notNull(),
    status: text().$type<RenderStatus>().notNull().default("queued"),
    progress: doublePrecision().notNull().default(0),
    /** Counts the editors' changes. */
    revision: integer().notNull().default(0),
    /** In playing order. */
    sources: jsonb().$type<TakeSource[]>().notNull(),
    output: jsonb().$type<RenderOutput>(),
    waveform: json().$type<number[]>().notNull().default([]),
    spanishEndSec: doublePrecision().notNull().default(0),
    cues: jsonb().$type<Cue[]>().notNull().default([]),
    /** The subject's recording that was cut from this render at its latest publication. */
    recording: jsonb().$type<RecordingRow>(),
    /** The imported recording that a publication replaced, which a withdrawal restores. */
    importedRecording: jsonb().$type<RecordingRow>(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index("renders_subject_index").on(table.subjectId)],
);
export type RenderRow = typeof renders.$inferSelect;
