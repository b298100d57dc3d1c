import type { SyllablePart } from "@tonada/core/contract/pronunciation";
import { sortBy } from "@tonada/core/course/collections";
import {
  CLASS_NAMES,
  getLogProbabilities,
  type AcousticFrames,
  type FrameRange,
} from "../model/acousticFrames";
import { computeMean, computeSum } from "../statistics";
import { listAcceptedSounds, type AcceptedSounds, type PhraseBoundary } from "./acceptedSounds";
import type { AlignedSyllable } from "./alignSyllables";
import { getMinPhraseSimilarity, PASS_LOG_ODDS, UNUSUAL_CONFUSION_WEIGHT } from "./calibration";
import { isUsualConfusion } from "./confusions";
import { isBeforePause } from "./timing";

export interface PartJudgment {
  /** Log odds relative to the pass mark: negative means that the part is wrong. */
  margin: number;
  /** The log probability that this was an attempt at the part, right or wrong. */
  similarity: number;
  expected: string;
  /** The most likely of the wrong sounds. */
  heard: string;
}

export interface JudgedSyllable extends AlignedSyllable, Record<SyllablePart, PartJudgment> {}

/** How much a usual confusion counts as an attempt at the target. */
const CONFUSION_SIMILARITY = 0.3;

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
  if (aligned.isSkipped) return { margin: -Infinity, similarity: -Infinity, expected, heard: "" };
  const getProbability = (className: string): number =>
    computeProbability(getLogProbabilities(frames, part, className), aligned);

  const alternatives = CLASS_NAMES[part]
    .filter((className) => !accepted.includes(className))
    .map((className) => {
      const isUsual = isUsualConfusion(part, expected, className);
      const weight = (isUsual ? 1 : UNUSUAL_CONFUSION_WEIGHT) * getProbability(className);
      return { className, isUsual, weight };
    });
  const rightWeight = computeSum(accepted.map(getProbability));
  const wrongWeight = computeSum(alternatives.map(({ weight }) => weight));
  const usualWeight = computeSum(alternatives.map(({ isUsual, weight }) => (isUsual ? weight : 0)));
  return {
    margin: Math.log(rightWeight / wrongWeight) - PASS_LOG_ODDS[part],
    similarity: Math.log(rightWeight + CONFUSION_SIMILARITY * usualWeight),
    expected,
    heard: sortBy(alternatives, ({ weight }) => -weight)[0]?.className ?? "",
  };
}

/** Pinyin shows no phrasing, so only the last two syllables are known to be one phrase. */
function findPhraseBoundary(
  aligned: AlignedSyllable,
  next: AlignedSyllable | undefined,
  isPenultimate: boolean,
): PhraseBoundary {
  if (isBeforePause(aligned, next)) return "present";
  return isPenultimate ? "absent" : "possible";
}

/** Compares each part of each syllable with the other sounds that could stand there. */
export function judgeSyllables(
  frames: AcousticFrames,
  syllables: readonly AlignedSyllable[],
): JudgedSyllable[] {
  return syllables.map((aligned, index) => {
    const next = syllables[index + 1];
    const boundary = findPhraseBoundary(aligned, next, index === syllables.length - 2);
    const accepted = listAcceptedSounds(aligned.syllable, next?.syllable, boundary);
    return {
      ...aligned,
      tone: judgePart(frames, aligned, "tone", accepted.tone),
      initial: judgePart(frames, aligned, "initial", accepted.initial),
      final: judgePart(frames, aligned, "final", accepted.final),
    };
  });
}

export function isDifferentPhrase(syllables: readonly JudgedSyllable[]): boolean {
  // The worst sound is left out, so that one wrong sound never makes another phrase.
  const similarities = syllables
    .filter(({ isSkipped }) => !isSkipped)
    .flatMap(({ initial, final }) => [initial.similarity, final.similarity])
    .sort((first, second) => first - second)
    .slice(1);
  return computeMean(similarities) < getMinPhraseSimilarity(syllables.length);
}
