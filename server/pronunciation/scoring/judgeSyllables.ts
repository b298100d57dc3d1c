import type { SyllablePart } from "@tonada/core/contract/pronunciation";
import { sortBy } from "@tonada/core/course/collections";
import {
  CLASS_NAMES,
  getLogProbabilities,
  type AcousticFrames,
  type FrameRange,
} from "../model/acousticFrames";
import { computeSum } from "../statistics";
import { listAcceptedSounds, type AcceptedSounds } from "./acceptedSounds";
import type { AlignedSyllable } from "./alignSyllables";
import { PASS_LOG_ODDS, UNUSUAL_CONFUSION_WEIGHT } from "./calibration";
import { isUsualConfusion } from "./confusions";
import { isBeforePause } from "./timing";

export interface PartJudgment {
  /** Log odds relative to the pass mark: negative means that the part is wrong. */
  margin: number;
  expected: string;
  /** The most likely of the wrong sounds. */
  heard: string;
}

export interface JudgedSyllable extends AlignedSyllable, Record<SyllablePart, PartJudgment> {}

/** Speech is taken for another phrase when more than this share of its sounds are wrong. */
const MAX_WRONG_SOUND_SHARE = 0.6;

/** The geometric mean over `range`. */
function computeProbability(logProbabilities: Float32Array, range: FrameRange): number {
  let total = 0;
  for (let frame = range.startFrame; frame < range.endFrame; frame += 1) {
    total += logProbabilities[frame] ?? 0;
  }
  return Math.exp(total / (range.endFrame - range.startFrame));
}

function judgePart(
  frames: AcousticFrames,
  aligned: AlignedSyllable,
  part: SyllablePart,
  accepted: AcceptedSounds[SyllablePart],
): PartJudgment {
  const [expected] = accepted;
  if (aligned.isSkipped) return { margin: -Infinity, expected, heard: "" };
  const getProbability = (className: string): number =>
    computeProbability(getLogProbabilities(frames, part, className), aligned);
  const alternatives = CLASS_NAMES[part]
    .filter((className) => !accepted.includes(className))
    .map((className) => {
      const prior = isUsualConfusion(part, expected, className) ? 1 : UNUSUAL_CONFUSION_WEIGHT;
      return { className, weight: prior * getProbability(className) };
    });
  const odds =
    computeSum(accepted.map(getProbability)) / computeSum(alternatives.map(({ weight }) => weight));
  const heard = sortBy(alternatives, ({ weight }) => -weight)[0]?.className ?? "";
  return { margin: Math.log(odds) - PASS_LOG_ODDS[part], expected, heard };
}

/** Compares each part of each syllable with the other sounds that could stand there. */
export function judgeSyllables(
  frames: AcousticFrames,
  syllables: readonly AlignedSyllable[],
): JudgedSyllable[] {
  return syllables.map((aligned, index) => {
    const next = syllables[index + 1];
    // Pinyin shows no phrasing, so only two connected syllables are known to be one phrase.
    const canEndPhrase = syllables.length > 2 || isBeforePause(aligned, next);
    const accepted = listAcceptedSounds(aligned.syllable, next?.syllable, canEndPhrase);
    return {
      ...aligned,
      tone: judgePart(frames, aligned, "tone", accepted.tone),
      initial: judgePart(frames, aligned, "initial", accepted.initial),
      final: judgePart(frames, aligned, "final", accepted.final),
    };
  });
}

/** A learner's usual confusions do not count: they are attempts at the target. */
export function isDifferentPhrase(syllables: readonly JudgedSyllable[]): boolean {
  const spoken = syllables.filter(({ isSkipped }) => !isSkipped);
  const parts = ["initial", "final"] as const;
  const wrongSounds = spoken.flatMap((judged) =>
    parts.filter((part) => {
      const { margin, expected, heard } = judged[part];
      return margin < 0 && !isUsualConfusion(part, expected, heard);
    }),
  );
  return wrongSounds.length > MAX_WRONG_SOUND_SHARE * parts.length * spoken.length;
}
