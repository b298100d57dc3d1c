import { NEUTRAL_TONE, type Syllable } from "@tonada/core/chinese/syllable";
import type { SyllablePart } from "@tonada/core/contract/pronunciation";

/** For each part, the model's classes that a native speaker could use. The first is the usual one. */
export type AcceptedSounds = Record<SyllablePart, readonly [string, ...string[]]>;

/** Whether a phrase ends after a syllable. */
export type PhraseBoundary = "absent" | "possible" | "present";

/** A third tone before another. Sandhi is compulsory inside a phrase, and optional across its end. */
const SANDHI_TONES: Record<PhraseBoundary, AcceptedSounds["tone"]> = {
  absent: ["2"],
  possible: ["2", "3"],
  present: ["3", "2"],
};

/** Finals that are too rare for the model to have learned a class of their own. */
const RARE_FINALS: Record<string, AcceptedSounds["final"]> = {
  o: ["uo", "ao", "ou"],
  lo: ["uo", "ao", "ou"],
  yo: ["iou", "iao", "uo"],
  weng: ["ueng", "ong"],
};

/** Erhua drops a final's closing -i, -n or -ng, and adds a central vowel after i and ü. */
// prettier-ignore
const ERHUA_FINALS: Record<string, string[]> = {
  a: ["ai", "an"], ai: ["a"], an: ["a"], ang: ["a"],
  e: ["en"], ei: ["e"], en: ["e"], eng: ["e"], "-i": ["e", "en"],
  i: ["ie"], in: ["ie"], ing: ["ie"], ian: ["ia"], iang: ["ia"],
  uai: ["ua"], uan: ["ua"], uang: ["ua"], uei: ["uo", "uen"], uen: ["uo"],
  v: ["ve"], vn: ["ve"],
};

/** Neutral syllables that come from a third tone and can still raise one before them: 哪里, 老鼠. */
const NEUTRALIZED_THIRD_TONES = new Set(["li", "qi", "shu", "fa", "sao", "xiang", "zou", "xi"]);

function listAcceptedFinals({ base, final, hasErhua }: Syllable): AcceptedSounds["final"] {
  // The o of bo, po, mo and fo is the sound uo.
  const finals = RARE_FINALS[base] ?? [final === "o" ? "uo" : final];
  return hasErhua ? [...finals, "er", ...(ERHUA_FINALS[final] ?? [])] : finals;
}

function listAcceptedTones(
  { tone }: Syllable,
  next: Syllable | undefined,
  boundary: PhraseBoundary,
): AcceptedSounds["tone"] {
  if (tone !== 3) return [String(tone)];
  if (next?.tone === 3) return SANDHI_TONES[boundary];
  return next?.tone === NEUTRAL_TONE && NEUTRALIZED_THIRD_TONES.has(next.base) ? ["3", "2"] : ["3"];
}

export function listAcceptedSounds(
  syllable: Syllable,
  next: Syllable | undefined,
  boundary: PhraseBoundary = "possible",
): AcceptedSounds {
  return {
    tone: listAcceptedTones(syllable, next, boundary),
    initial: [syllable.initial],
    final: listAcceptedFinals(syllable),
  };
}
