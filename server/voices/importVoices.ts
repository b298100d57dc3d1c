import { parseSyllables } from "@tonada/core/chinese/syllable";
import type { Cue } from "@tonada/core/contract/media";
import decodeAudio from "audio-decode";
import { isNotNull } from "drizzle-orm";
import { existsSync } from "node:fs";
import path from "node:path";
import pMap from "p-map";
import type { ServerContext } from "../context";
import { recordings, words } from "../course/tables";
import { queueDoubtfulSyllables } from "../reports/doubtfulRecordings";
import { planImport, type ImportTask } from "./planImport";
import type { VoiceSource } from "./voiceSource";

type ImportContext = Pick<ServerContext, "database" | "mediaStore" | "speechPool">;

export interface ImportOptions {
  signal?: AbortSignal;
  onProgress?: (doneCount: number, totalCount: number) => void;
}

export interface ImportResult {
  importedCount: number;
  /** Tasks whose file is absent, undecodable or of another reading. The next run retries them. */
  missingCount: number;
}

const CONCURRENCY = 8;

/** Null when `content` holds no audio. */
async function measureDurationSec(content: Uint8Array): Promise<number | null> {
  const audio = await decodeAudio(content).catch(() => null);
  const sampleCount = audio?.channelData[0]?.length;
  return audio && sampleCount ? sampleCount / audio.sampleRate : null;
}

/** The tasks without a row, or whose file is no longer in the media store, in course order. */
async function listPendingTasks({ database, mediaStore }: ImportContext): Promise<ImportTask[]> {
  const rows = await database.select().from(recordings);
  const storedKeys = new Set(
    rows
      .filter((row) => existsSync(mediaStore.getPublicFilePath(row.fileName)))
      .map((row) => row.key),
  );
  const tasks = planImport(await database.select().from(words).orderBy(words.courseOrder));
  return tasks.filter((task) => !storedKeys.has(task.key));
}

/** Null when the word's hanzi has several readings and `content` does not hold this one. */
async function alignWord(
  { speechPool }: ImportContext,
  content: Uint8Array,
  word: NonNullable<ImportTask["word"]>,
): Promise<Cue[] | null> {
  const cues = await speechPool.runTask("alignRecording", { content, ...word });
  if (cues.length === 0 && word.otherReadings.length > 0) return null;
  return cues.slice(0, parseSyllables(word.pinyin).length);
}

/** Stores the first usable file of `sourcePaths` unchanged. Returns false when there is none. */
async function importRecording(
  context: ImportContext,
  source: VoiceSource,
  { key, sourcePaths, word }: ImportTask,
): Promise<boolean> {
  const { database, mediaStore } = context;
  for (const sourcePath of sourcePaths) {
    const content = await source.readFile(sourcePath);
    const durationSec = content && (await measureDurationSec(content));
    if (!content || !durationSec) continue;
    const cues = word ? await alignWord(context, content, word) : [];
    if (!cues) continue;

    const fileName = await mediaStore.savePublicFile(content, path.extname(sourcePath).slice(1));
    const row = { key, fileName, durationSec, byteCount: content.byteLength, cues, sourcePath };
    await database
      .insert(recordings)
      .values(row)
      // The school's own recordings have no source path, and are never replaced.
      .onConflictDoUpdate({
        target: recordings.key,
        set: row,
        setWhere: isNotNull(recordings.sourcePath),
      });
    return true;
  }
  return false;
}

/** Each recording is committed separately, so an interrupted import resumes where it stopped. */
export async function importVoices(
  context: ImportContext,
  source: VoiceSource,
  { signal, onProgress }: ImportOptions = {},
): Promise<ImportResult> {
  const tasks = await listPendingTasks(context);
  let doneCount = 0;
  const outcomes = await pMap(
    tasks,
    async (task) => {
      const isImported = await importRecording(context, source, task);
      doneCount += 1;
      onProgress?.(doneCount, tasks.length);
      return isImported;
    },
    { concurrency: CONCURRENCY, signal },
  );
  await queueDoubtfulSyllables(context.database);
  const importedCount = outcomes.filter(Boolean).length;
  return { importedCount, missingCount: tasks.length - importedCount };
}
