import { formatNumberedPinyin, type Syllable } from "@tonada/core/chinese/syllable";
import type { PronunciationAttempt, SyllableScore } from "@tonada/core/contract/pronunciation";
import { computeOverallScore } from "@tonada/core/rules/speechScore";
import { writeCoaching } from "../coach/writeCoaching";
import { getTimeRange, type AcousticFrames } from "../model/acousticFrames";
import { alignSyllables } from "./alignSyllables";
import { convertMarginToScore } from "./calibration";
import { judgeSyllables } from "./judgeSyllables";
import { centerPitchCurve, extractPitchCurve } from "./pitchCurve";
import { scoreFluency, scoreRhythm } from "./timing";

export type Assessment = Pick<
  PronunciationAttempt,
  "syllableScores" | "overall" | "userPitch" | "coachText" | "corrections"
>;

export function assessSpeech(frames: AcousticFrames, target: readonly Syllable[]): Assessment {
  const alignment = alignSyllables(frames, target);
  const judgedSyllables = judgeSyllables(frames, alignment.syllables);
  const fluencyScores = scoreFluency(alignment);
  const rhythmScores = scoreRhythm(alignment);
  const syllableScores = judgedSyllables.map((judged, index): SyllableScore => ({
    syllable: formatNumberedPinyin([judged.syllable]),
    tone: convertMarginToScore(judged.tone.margin),
    initial: convertMarginToScore(judged.initial.margin),
    final: convertMarginToScore(judged.final.margin),
    fluency: fluencyScores[index] ?? 0,
    rhythm: rhythmScores[index] ?? 0,
    ...getTimeRange(judged),
  }));
  return {
    syllableScores,
    overall: computeOverallScore(syllableScores),
    userPitch: centerPitchCurve(extractPitchCurve(frames.pitchHz, alignment.syllables)),
    ...writeCoaching(judgedSyllables, syllableScores),
  };
}
