import { formatNumberedPinyin, type Syllable } from "@tonada/core/chinese/syllable";
import type { PronunciationAttempt, SyllableScore } from "@tonada/core/contract/pronunciation";
import { computeOverallScore } from "@tonada/core/rules/speechScore";
import { DIFFERENT_PHRASE_COACHING, writeCoaching } from "../coach/writeCoaching";
import { getTimeRange, type AcousticFrames } from "../model/acousticFrames";
import { alignSyllables } from "./alignSyllables";
import { convertMarginToScore } from "./calibration";
import { isDifferentPhrase, judgeSyllables, type PartJudgment } from "./judgeSyllables";
import { centerPitchCurve, extractPitchCurve } from "./pitchCurve";
import { scoreFluency, scoreRhythm } from "./timing";

export type Assessment = Pick<
  PronunciationAttempt,
  "syllableScores" | "overall" | "userPitch" | "coachText" | "corrections"
>;

/** In another phrase, a sound that matches the target does so by chance. */
const MAX_SCORE_IN_DIFFERENT_PHRASE = 40;
/** Allows a learner to repeat the target a few times. */
const MAX_EXTRAS_PER_SYLLABLE = 3;

export function assessSpeech(frames: AcousticFrames, target: readonly Syllable[]): Assessment {
  const alignment = alignSyllables(frames, target);
  const judgedSyllables = judgeSyllables(frames, alignment.syllables);
  const isOtherPhrase =
    isDifferentPhrase(judgedSyllables) ||
    alignment.extras.length > MAX_EXTRAS_PER_SYLLABLE * target.length;
  const scorePart = ({ margin }: PartJudgment): number =>
    Math.min(convertMarginToScore(margin), isOtherPhrase ? MAX_SCORE_IN_DIFFERENT_PHRASE : 100);
  const fluencyScores = scoreFluency(alignment);
  const rhythmScores = scoreRhythm(alignment);
  const syllableScores = judgedSyllables.map((judged, index): SyllableScore => ({
    syllable: formatNumberedPinyin([judged.syllable]),
    tone: scorePart(judged.tone),
    initial: scorePart(judged.initial),
    final: scorePart(judged.final),
    fluency: fluencyScores[index] ?? 0,
    rhythm: rhythmScores[index] ?? 0,
    ...getTimeRange(judged),
  }));
  return {
    syllableScores,
    overall: computeOverallScore(syllableScores),
    userPitch: centerPitchCurve(extractPitchCurve(frames.pitchHz, alignment.syllables)),
    ...(isOtherPhrase ? DIFFERENT_PHRASE_COACHING : writeCoaching(judgedSyllables, syllableScores)),
  };
}
