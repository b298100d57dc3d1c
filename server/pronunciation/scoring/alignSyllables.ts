import type { Syllable } from "@tonada/core/chinese/syllable";
import { syllablePartSchema, type SyllablePart } from "@tonada/core/contract/pronunciation";
import { getLogProbabilities, type AcousticFrames, type FrameRange } from "../model/acousticFrames";
import { listAcceptedSounds, type AcceptedSounds } from "./acceptedSounds";
import { findBestPath, type Unit } from "./viterbi";

export interface AlignedSyllable extends FrameRange {
  syllable: Syllable;
  /** A skipped syllable has an empty range at the end of the previous one. */
  isSkipped: boolean;
}

export interface Alignment {
  score: number;
  syllables: AlignedSyllable[];
  /** Syllables that were spoken but are not in the target, such as a restart. */
  extras: FrameRange[];
}

const SYLLABLE_STATES = ["onset", "nucleus", "coda"];
/** Log-score costs. Raising one makes that explanation of the audio rarer. */
const SKIP_PENALTY = 7;
const EXTRA_SYLLABLE_PENALTY = 5;
/** A syllable with no initial can blend into the previous one and still be there, as in 女儿. */
const VOWEL_SKIP_PENALTY = 14;
/**
 * What a frame earns when it sounds like the target's part. A wrong part only earns nothing, so a
 * mispronounced syllable keeps its position.
 */
const MATCH_REWARDS: Record<SyllablePart, number> = { initial: 0.7, final: 0.7, tone: 0.3 };

function computeMatchRewards(frames: AcousticFrames, accepted: AcceptedSounds): Float32Array {
  const rewards = new Float32Array(frames.frameCount);
  for (const part of syllablePartSchema.options) {
    for (const className of accepted[part]) {
      const track = getLogProbabilities(frames, part, className);
      const maxReward = MATCH_REWARDS[part];
      for (let frame = 0; frame < rewards.length; frame += 1) {
        rewards[frame] = (rewards[frame] ?? 0) + maxReward * Math.exp(track[frame] ?? 0);
      }
    }
  }
  return rewards;
}

export function alignSyllables(frames: AcousticFrames, target: readonly Syllable[]): Alignment {
  const states = SYLLABLE_STATES.map((state) => getLogProbabilities(frames, "state", state));
  const silence: Unit = {
    entryPenalty: 0,
    states: [getLogProbabilities(frames, "state", "silence")],
  };
  const extra: Unit = { entryPenalty: EXTRA_SYLLABLE_PENALTY, states };
  const fillers = [silence, extra];
  const slots = target.map((syllable, index) => {
    const rewards = computeMatchRewards(frames, listAcceptedSounds(syllable, target[index + 1]));
    const skipPenalty = syllable.initial ? SKIP_PENALTY : VOWEL_SKIP_PENALTY;
    return { syllable, fillers, skipPenalty, target: { entryPenalty: 0, states, rewards } };
  });

  const lastSlot = { fillers, skipPenalty: 0 };
  const { score, visits } = findBestPath([...slots, lastSlot], frames.frameCount);
  const syllables: AlignedSyllable[] = [];
  for (const slot of slots) {
    const visit = visits.find(({ unit }) => unit === slot.target);
    const previousEndFrame = syllables.at(-1)?.endFrame ?? 0;
    syllables.push({
      syllable: slot.syllable,
      isSkipped: !visit,
      startFrame: visit?.startFrame ?? previousEndFrame,
      endFrame: visit?.endFrame ?? previousEndFrame,
    });
  }
  return { score, syllables, extras: visits.filter(({ unit }) => unit === extra) };
}
