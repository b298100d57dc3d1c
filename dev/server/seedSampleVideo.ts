import { getWordId } from "@tonada/core/course/ids";
import type { ServerContext } from "@tonada/server/context";
import { words } from "@tonada/server/course/tables";
import { decodeSpeech } from "@tonada/server/pronunciation/audio/decodeSpeech";
import { computeWaveform } from "@tonada/server/studio/processing/soundLevels";
import { getVideoId } from "@tonada/server/studio/publication";
import { isRenderOf } from "@tonada/server/studio/renderRows";
import { renders } from "@tonada/server/studio/tables";
import { eq } from "drizzle-orm";
import { readFile } from "node:fs/promises";
import {
  CLIP_CUES,
  CLIP_DURATION_SEC,
  CLIP_PATH,
  CLIP_SPANISH_END_SEC,
  CLIP_WORD_KEY,
} from "./sampleVideo/clip";

/** Publishes the sample clip unless its word has a video. The word keeps its native recording. */
export async function seedSampleVideo({
  database,
  mediaStore,
  clock,
}: ServerContext): Promise<void> {
  const wordId = getWordId(CLIP_WORD_KEY);
  if ((await database.$count(renders, isRenderOf(wordId, "video"))) > 0) return;

  const content = await readFile(CLIP_PATH);
  await database.insert(renders).values({
    subjectId: wordId,
    kind: "video",
    status: "published",
    sources: [],
    output: {
      fileName: await mediaStore.saveProtectedFile(CLIP_PATH, "mp4"),
      posterFileName: null,
      byteCount: content.byteLength,
      durationSec: CLIP_DURATION_SEC,
    },
    waveform: computeWaveform(await decodeSpeech(content)),
    spanishEndSec: CLIP_SPANISH_END_SEC,
    cues: CLIP_CUES,
    updatedAt: clock.now(),
  });
  await database
    .update(words)
    .set({ videoId: getVideoId(wordId) })
    .where(eq(words.id, wordId));
}
