import { NEUTRAL_TONE } from "@tonada/core/chinese/syllable";
import { getDurationSec, type FrameRange } from "../model/acousticFrames";
import { computeMedian } from "../statistics";
import type { AlignedSyllable, Alignment } from "./alignSyllables";

const MIN_PAUSE_SEC = 0.2;

/** A pause may last this long plus one typical syllable, so slow speech gets longer pauses. */
const FREE_PAUSE_SEC = 0.35;
const PAUSE_PENALTY_PER_SEC = 50;
const RESTART_PENALTY = 30;
/** The longest syllables of natives' slow citation speech. */
const MAX_SYLLABLE_SEC = 1.1;
const EXCESS_DURATION_PENALTY_PER_SEC = 60;

const NEUTRAL_LENGTH_RATIO = 0.7;
const PHRASE_FINAL_LENGTH_RATIO = 1.2;
const ISOLATED_SYLLABLE_RANGE_SEC = { min: 0.22, max: 0.9 };
const ISOLATED_NEUTRAL_RANGE_SEC = { min: 0.12, max: 0.45 };
/** Natural logarithms of the ratio between actual and expected length. Higher is more lenient. */
const FREE_LENGTH_DEVIATION = 0.2;
const LENGTH_DEVIATION_SCALE = 0.7;

function getGapSec(first: FrameRange, second: FrameRange): number {
  return getDurationSec({ startFrame: first.endFrame, endFrame: second.startFrame });
}

export function isBeforePause(aligned: AlignedSyllable, next?: AlignedSyllable): boolean {
  return !next || next.isSkipped || getGapSec(aligned, next) >= MIN_PAUSE_SEC;
}

/** The syllables that follow extra speech. Extra speech at the end counts against the last one. */
function findRestartedSyllables(
  spoken: readonly AlignedSyllable[],
  extras: readonly FrameRange[],
): Set<AlignedSyllable | undefined> {
  // The model can hear the r of erhua as a syllable of its own.
  const erhuaEndFrames = spoken
    .filter((item) => item.syllable.hasErhua)
    .map((item) => item.endFrame);
  return new Set(
    extras
      .filter((extra) => !erhuaEndFrames.includes(extra.startFrame))
      .map((extra) => spoken.find((item) => item.startFrame >= extra.endFrame) ?? spoken.at(-1)),
  );
}

/** One score a syllable, from the pause and restarts before it and from drawling it. */
export function scoreFluency({ syllables, extras }: Alignment): number[] {
  const spoken = syllables.filter(({ isSkipped }) => !isSkipped);
  const freePauseSec = FREE_PAUSE_SEC + computeMedian(spoken.map(getDurationSec));
  const restarted = findRestartedSyllables(spoken, extras);
  return syllables.map((aligned, index) => {
    if (aligned.isSkipped) return 0;
    const previous = syllables[index - 1];
    const pauseSec = previous && !previous.isSkipped ? getGapSec(previous, aligned) : 0;
    const penalty =
      PAUSE_PENALTY_PER_SEC * Math.max(0, pauseSec - freePauseSec) +
      EXCESS_DURATION_PENALTY_PER_SEC * Math.max(0, getDurationSec(aligned) - MAX_SYLLABLE_SEC) +
      (restarted.has(aligned) ? RESTART_PENALTY : 0);
    return Math.max(0, Math.round(100 - penalty));
  });
}

function scoreLength(aligned: AlignedSyllable, expectedSec: number): number {
  if (aligned.isSkipped) return 0;
  const deviation = Math.abs(Math.log(getDurationSec(aligned) / expectedSec));
  const excess = Math.max(0, deviation - FREE_LENGTH_DEVIATION) / LENGTH_DEVIATION_SCALE;
  return Math.round(100 * Math.exp(-(excess ** 2)));
}

function scoreLoneLength(aligned: AlignedSyllable): number {
  const isNeutral = aligned.syllable.tone === NEUTRAL_TONE;
  const { min, max } = isNeutral ? ISOLATED_NEUTRAL_RANGE_SEC : ISOLATED_SYLLABLE_RANGE_SEC;
  return scoreLength(aligned, Math.max(min, Math.min(max, getDurationSec(aligned))));
}

/** One score a syllable, from its length relative to the speaker's own tempo. */
export function scoreRhythm({ syllables }: Alignment): number[] {
  if (syllables.length === 1) return syllables.map(scoreLoneLength);
  const entries = syllables.map((aligned, index) => ({
    aligned,
    lengthRatio:
      (aligned.syllable.tone === NEUTRAL_TONE ? NEUTRAL_LENGTH_RATIO : 1) *
      (isBeforePause(aligned, syllables[index + 1]) ? PHRASE_FINAL_LENGTH_RATIO : 1),
  }));
  const typicalSec = computeMedian(
    entries
      .filter(({ aligned }) => !aligned.isSkipped)
      .map(({ aligned, lengthRatio }) => getDurationSec(aligned) / lengthRatio),
  );
  return entries.map(({ aligned, lengthRatio }) => scoreLength(aligned, typicalSec * lengthRatio));
}
