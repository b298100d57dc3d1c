import type { PronunciationAttempt } from "@tonada/core/contract/pronunciation";
import { LRUCache } from "lru-cache";
import { readFile } from "node:fs/promises";
import pMap from "p-map";
import type { ServerContext } from "../context";
import { getSpeakerPitchHz } from "../voices/collections";
import { findNativeClips, type NativeClip, type Target } from "./nativeClips";
import { centerPitchCurve, createTextbookCurve, type PitchCurve } from "./scoring/pitchCurve";

type NativePitch = Pick<PronunciationAttempt, "nativePitch" | "nativePitchSource">;

/** Keeps one long sentence from filling the pool's queue. */
const CLIP_CONCURRENCY = 2;

/** A file's name is a hash of its content, so an entry is never stale. */
const curveCache = new LRUCache<string, PitchCurve>({ max: 10_000 });

/** Undefined when the file is unreadable or has no voice. */
async function getClipCurve(
  { mediaStore, speechPool }: ServerContext,
  { fileName, sourcePath, pinyin }: NativeClip,
): Promise<PitchCurve | undefined> {
  const cacheKey = `${fileName} ${pinyin}`;
  const cachedCurve = curveCache.get(cacheKey);
  if (cachedCurve) return cachedCurve;

  const content = await readFile(mediaStore.getPublicFilePath(fileName)).catch(() => undefined);
  if (!content) return undefined;
  const referenceHz = sourcePath ? getSpeakerPitchHz(sourcePath) : undefined;
  const curve = await speechPool.runTask("measurePitch", { content, pinyin, referenceHz });
  curveCache.set(cacheKey, curve);
  return curve;
}

export async function getNativePitch(context: ServerContext, target: Target): Promise<NativePitch> {
  const { clips, spokenSyllables } = await findNativeClips(context.database, target);
  const curves = await pMap(clips, (clip) => getClipCurve(context, clip), {
    concurrency: CLIP_CONCURRENCY,
  });
  if (curves.length > 0 && curves.every((curve) => curve !== undefined)) {
    const nativePitchSource = curves.length === 1 ? "recording" : "joined";
    return { nativePitch: centerPitchCurve(curves.flat()), nativePitchSource };
  }
  const textbookCurve = createTextbookCurve(spokenSyllables.map(({ tone }) => tone));
  return { nativePitch: centerPitchCurve(textbookCurve), nativePitchSource: "textbook" };
}
