import { PRONUNCIATION_PASS_SCORE, type PronunciationAttempt } from "../contract/pronunciation";

export type SpeechVerdict = "passed" | "passedWithErrors" | "notPassed";

/** The overall score can pass with one wrong sound, such as bà for pà. That is not celebrated. */
export function getSpeechVerdict({
  overall,
  corrections,
}: Pick<PronunciationAttempt, "overall" | "corrections">): SpeechVerdict {
  if (overall < PRONUNCIATION_PASS_SCORE) return "notPassed";
  return corrections.length > 0 ? "passedWithErrors" : "passed";
}
