import { listSyllables } from "@tonada/core/chinese/tokens";
import type { Subject } from "@tonada/core/contract/editor/studio";
import { getChildId } from "@tonada/core/course/ids";
import { roundToMilliseconds } from "@tonada/core/studio/timing";
import { and, eq, isNotNull } from "drizzle-orm";
import { readFile } from "node:fs/promises";
import path from "node:path";
import type { ServerContext } from "../context";
import { recordings, words, type RecordingRow } from "../course/tables";
import type { Queryable } from "../database/database";
import { getFirstRow } from "../database/queries";
import { cutAudio } from "./processing/encoding";
import { withTemporaryDirectory } from "./processing/ffmpeg";
import { getOutput, updateRender } from "./renderRows";
import { getRecordingKey } from "./subjects";
import { renders, type RenderRow } from "./tables";

/** The sound that a recording keeps around its cues. */
const LEAD_IN_SEC = 0.15;
const LEAD_OUT_SEC = 0.25;

/** A word keeps this id when it is filmed again, so that an earlier download still plays offline. */
export function getVideoId(wordId: string): string {
  return getChildId(wordId, "video");
}

/** Stores the render's first repetition as a public audio file. */
async function cutRecording(
  { mediaStore, settings }: ServerContext,
  render: RenderRow,
  subject: Subject,
): Promise<RecordingRow> {
  const output = getOutput(render);
  const syllableCount = listSyllables(subject.tokens).length;
  const cues = render.cues.slice(0, syllableCount);
  const startSec = Math.max(render.spanishEndSec, getFirstRow(cues).startSec - LEAD_IN_SEC);
  const endSec = Math.min(
    render.cues[syllableCount]?.startSec ?? output.durationSec,
    Math.max(...cues.map((cue) => cue.endSec)) + LEAD_OUT_SEC,
  );
  const content = await withTemporaryDirectory(async (directory) => {
    const inputPath = mediaStore.getProtectedFilePath(output.fileName);
    const outputPath = path.join(directory, "recording.m4a");
    await cutAudio(settings, inputPath, { startSec, endSec }, outputPath);
    return readFile(outputPath);
  });
  const shiftTime = (timeSec: number): number => roundToMilliseconds(timeSec - startSec);
  return {
    key: getRecordingKey(subject),
    fileName: await mediaStore.savePublicFile(content, "m4a"),
    durationSec: shiftTime(endSec),
    byteCount: content.byteLength,
    cues: cues.map((cue) => ({
      ...cue,
      startSec: shiftTime(cue.startSec),
      endSec: shiftTime(cue.endSec),
    })),
    sourcePath: null,
  };
}

function listPublishedRenders(transaction: Queryable, subjectId: string): Promise<RenderRow[]> {
  return transaction
    .select()
    .from(renders)
    .where(and(eq(renders.subjectId, subjectId), eq(renders.status, "published")));
}

async function setVideoId(
  transaction: Queryable,
  { kind, subjectId }: RenderRow,
  videoId: string | null,
): Promise<void> {
  if (kind !== "video") return;
  await transaction.update(words).set({ videoId }).where(eq(words.id, subjectId));
}

/** Withdraws the render that it replaces, and makes its Chinese the subject's recording. */
export async function publishRender(
  context: ServerContext,
  transaction: Queryable,
  render: RenderRow,
  subject: Subject,
): Promise<void> {
  const recording = await cutRecording(context, render, subject);
  const publishedRenders = await listPublishedRenders(transaction, subject.id);
  const [currentImport] = await transaction
    .select()
    .from(recordings)
    .where(and(eq(recordings.key, recording.key), isNotNull(recordings.sourcePath)));
  const importedRecording = currentImport ?? publishedRenders[0]?.importedRecording ?? null;

  const replaced = publishedRenders.find(({ kind }) => kind === render.kind);
  if (replaced) await updateRender(transaction, replaced.id, { status: "withdrawn" });
  await updateRender(transaction, render.id, { status: "published", recording, importedRecording });
  await transaction
    .insert(recordings)
    .values(recording)
    .onConflictDoUpdate({ target: recordings.key, set: recording });
  await setVideoId(transaction, render, getVideoId(subject.id));
}

/** The subject's recording falls back to its other published render's, then to the imported one. */
export async function withdrawRender(transaction: Queryable, render: RenderRow): Promise<void> {
  await updateRender(transaction, render.id, { status: "withdrawn" });
  await setVideoId(transaction, render, null);
  if (!render.recording) return;

  await transaction.delete(recordings).where(eq(recordings.key, render.recording.key));
  const [otherRender] = await listPublishedRenders(transaction, render.subjectId);
  const fallback = otherRender?.recording ?? render.importedRecording;
  if (fallback) await transaction.insert(recordings).values(fallback).onConflictDoNothing();
}
