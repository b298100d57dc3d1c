import { NEUTRAL_TONE, TONES } from "../chinese/syllable";
import { INITIALS } from "../chinese/syllableTable";
import { ZHUYIN_FINALS } from "../chinese/zhuyin";

export const SOUND_KINDS = ["tone", "tonePair", "initial", "final"] as const;
export type SoundKind = (typeof SOUND_KINDS)[number];

export const FULL_TONES = TONES.filter((tone) => tone !== NEUTRAL_TONE);

/** A tone's id is its digit, and a pair's its two digits. No pair starts with the neutral tone. */
export const SOUND_IDS: Record<SoundKind, readonly string[]> = {
  tone: TONES.map(String),
  tonePair: FULL_TONES.flatMap((first) => TONES.map((second) => `${first}${second}`)),
  initial: INITIALS,
  final: Object.keys(ZHUYIN_FINALS),
};
