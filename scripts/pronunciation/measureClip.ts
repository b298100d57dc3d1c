import { parseSyllables, type Syllable } from "@tonada/core/chinese/syllable";
import {
  PART_PASS_SCORE,
  PRONUNCIATION_PASS_SCORE,
  type SyllablePart,
} from "@tonada/core/contract/pronunciation";
import type { AcousticFrames } from "@tonada/server/pronunciation/model/acousticFrames";
import { runAcousticModel } from "@tonada/server/pronunciation/model/runAcousticModel";
import { alignSyllables } from "@tonada/server/pronunciation/scoring/alignSyllables";
import { assessSpeech } from "@tonada/server/pronunciation/scoring/assessSpeech";
import { convertMarginToScore } from "@tonada/server/pronunciation/scoring/calibration";
import { hasSpeech } from "@tonada/server/pronunciation/scoring/hasSpeech";
import { judgeSyllables } from "@tonada/server/pronunciation/scoring/judgeSyllables";
import { computeMean } from "@tonada/server/pronunciation/statistics";
import { listChanges } from "./changedTargets";

/** The margins of a part against the clip's own pinyin, and against each changed pinyin. */
interface PartMargins {
  right: number[];
  changed: number[];
}

export interface ClipVerdict {
  overall: number;
  isPassed: boolean;
  /** The coach found no error, and did not take the clip for another phrase. */
  isUncorrected: boolean;
}

export type ClipResult = ClipVerdict & Record<SyllablePart, PartMargins>;

function measurePart(frames: AcousticFrames, target: Syllable[], part: SyllablePart): PartMargins {
  const listMargins = (syllables: readonly Syllable[]): number[] =>
    judgeSyllables(frames, alignSyllables(frames, syllables).syllables).map(
      (judged) => judged[part].margin,
    );
  const changed = target.flatMap((syllable, index) =>
    listChanges(syllable, part, target[index + 1]).flatMap(
      (change) => listMargins(target.with(index, change))[index] ?? [],
    ),
  );
  return { right: listMargins(target), changed };
}

export function judgeClip(
  samples: Float32Array,
  frames: AcousticFrames,
  pinyin: string,
): ClipVerdict {
  const { overall, coachText } = assessSpeech(frames, parseSyllables(pinyin));
  return {
    overall,
    isPassed: hasSpeech(samples, frames) && overall >= PRONUNCIATION_PASS_SCORE,
    // Only encouragement opens with an exclamation.
    isUncorrected: coachText.startsWith("¡"),
  };
}

export async function measureClip(samples: Float32Array, pinyin: string): Promise<ClipResult> {
  const frames = await runAcousticModel(samples);
  const target = parseSyllables(pinyin);
  return {
    ...judgeClip(samples, frames, pinyin),
    tone: measurePart(frames, target, "tone"),
    initial: measurePart(frames, target, "initial"),
    final: measurePart(frames, target, "final"),
  };
}

/** `error` is the mean of the two rates. `shift` moves the pass mark, in log odds. */
export function computeErrorRates(
  results: readonly ClipResult[],
  part: SyllablePart,
  shift = 0,
): { falseAlarms: number; misses: number; error: number } {
  const computePassRate = (kind: keyof PartMargins): number =>
    computeMean(
      results
        .flatMap((result) => result[part][kind])
        .map((margin) => Number(convertMarginToScore(margin - shift) >= PART_PASS_SCORE)),
    );
  const falseAlarms = 1 - computePassRate("right");
  const misses = computePassRate("changed");
  return { falseAlarms, misses, error: (falseAlarms + misses) / 2 };
}
