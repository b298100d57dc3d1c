import { formatNumberedPinyin } from "@tonada/core/chinese/syllable";
import { listSyllables } from "@tonada/core/chinese/tokens";
import { stat } from "node:fs/promises";
import path from "node:path";
import type { ServerContext } from "../../context";
import { listOutputFileNames, updateUnfinishedRender } from "../renderRows";
import { getSubject } from "../subjects";
import type { RenderOutput, RenderRow } from "../tables";
import { analyzeRender } from "./analyzeRender";
import { extractPoster, joinSegments, sumDurations } from "./encoding";
import { withTemporaryDirectory } from "./ffmpeg";

const EXTENSIONS_BY_KIND = { video: "mp4", audio: "m4a" };

/** The rest of the progress bar stands for alignment and storage. */
const ENCODING_PROGRESS_SHARE = 0.9;

function findNativeStartSec({ kind, sources }: RenderRow): number | null {
  const isWholeVideo = kind === "video" && sources.length === 1;
  return isWholeVideo ? null : sumDurations(sources.slice(0, -1));
}

async function encodeRender(
  { database, mediaStore, settings }: ServerContext,
  { id, kind, sources }: RenderRow,
  outputPath: string,
  signal: AbortSignal,
): Promise<void> {
  const segments = sources.map((source) => ({
    ...source,
    filePath: mediaStore.getProtectedFilePath(source.fileName),
  }));
  const onProgress = (fraction: number): void => {
    const progress = ENCODING_PROGRESS_SHARE * fraction;
    // A lost progress update is harmless. A lasting outage fails the final update.
    updateUnfinishedRender(database, id, { progress }).catch(() => {});
  };
  await joinSegments(settings, segments, kind, outputPath, { signal, onProgress });
}

async function savePoster(
  { mediaStore, settings }: ServerContext,
  videoPath: string,
): Promise<string> {
  const posterPath = `${videoPath}.jpg`;
  await extractPoster(settings, videoPath, posterPath);
  return mediaStore.saveProtectedFile(posterPath, "jpg");
}

/** Idempotent: it stores nothing when the render is finished, replaced or discarded meanwhile. */
export async function processRender(
  context: ServerContext,
  renderId: string,
  signal: AbortSignal,
): Promise<void> {
  const { database, mediaStore } = context;
  const render = await updateUnfinishedRender(database, renderId, { status: "processing" });
  if (!render) return;
  const { tokens } = await getSubject(database, render.subjectId);
  const pinyin = formatNumberedPinyin(listSyllables(tokens));
  const extension = EXTENSIONS_BY_KIND[render.kind];

  await withTemporaryDirectory(async (directory) => {
    const outputPath = path.join(directory, `render.${extension}`);
    await encodeRender(context, render, outputPath, signal);
    const analysis = await analyzeRender(context, outputPath, pinyin, findNativeStartSec(render));
    const { durationSec, ...analysisColumns } = analysis;
    const output: RenderOutput = {
      posterFileName: render.kind === "video" ? await savePoster(context, outputPath) : null,
      fileName: await mediaStore.saveProtectedFile(outputPath, extension),
      byteCount: (await stat(outputPath)).size,
      durationSec,
    };
    const columns = { ...analysisColumns, output, status: "draft", progress: 1 } as const;
    if (await updateUnfinishedRender(database, renderId, columns)) return;
    await mediaStore.removeProtectedFiles(listOutputFileNames({ output }));
  });
}
