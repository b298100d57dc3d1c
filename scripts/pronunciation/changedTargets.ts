import type { Syllable } from "@tonada/core/chinese/syllable";
import { SYLLABLE_TABLE } from "@tonada/core/chinese/syllableTable";
import type { SyllablePart } from "@tonada/core/contract/pronunciation";
import { listAcceptedSounds } from "@tonada/server/pronunciation/scoring/acceptedSounds";

const FULL_TONES = [1, 2, 3, 4] as const;
const SOUND_PAIRS = {
  initial: ["b/p", "d/t", "g/k", "j/q", "z/zh", "c/ch", "s/sh", "r/l", "f/h"],
  final: ["an/ang", "en/eng", "in/ing", "ai/ei", "ao/ou"],
};

/** Leaves out a change that sandhi makes inaudible, such as ní hǎo for nǐ hǎo. */
function listToneChanges(syllable: Syllable, next?: Syllable): Syllable[] {
  const spokenTones = listAcceptedSounds(syllable, next).tone;
  return FULL_TONES.map((tone) => ({ ...syllable, tone })).filter(
    (changed) => !listAcceptedSounds(changed, next).tone.some((tone) => spokenTones.includes(tone)),
  );
}

function listSoundChanges(syllable: Syllable, part: keyof typeof SOUND_PAIRS): Syllable[] {
  const pair = SOUND_PAIRS[part]
    .map((text) => text.split("/"))
    .find((sounds) => sounds.includes(syllable[part]));
  const changed = { ...syllable, [part]: pair?.find((sound) => sound !== syllable[part]) };
  return [...SYLLABLE_TABLE]
    .filter(([, { initial, final }]) => initial === changed.initial && final === changed.final)
    .map(([base]) => ({ ...changed, base }));
}

/** The Mandarin syllables that differ from `syllable` by one usual confusion of `part`. */
export function listChanges(syllable: Syllable, part: SyllablePart, next?: Syllable): Syllable[] {
  return part === "tone" ? listToneChanges(syllable, next) : listSoundChanges(syllable, part);
}
