import type { Cue } from "@tonada/core/contract/media";
import path from "node:path";

export const CLIP_PATH = path.join(import.meta.dirname, "clip.mp4");

/** The second word of HSK 1's first lesson. */
export const CLIP_WORD_KEY = "再见";
export const CLIP_DURATION_SEC = 7;
export const CLIP_SPANISH_END_SEC = 3;

export const CLIP_CUES: Cue[] = [3.5, 5.25].flatMap((startSec) => [
  { startSec, endSec: startSec + 0.5, syllable: "zai", tone: 4 },
  { startSec: startSec + 0.5, endSec: startSec + 1.125, syllable: "jian", tone: 4 },
]);
