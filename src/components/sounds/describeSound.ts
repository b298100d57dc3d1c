import { NEUTRAL_TONE, TONES, type Tone } from "@tonada/core/chinese/syllable";
import { ZHUYIN_FINALS, ZHUYIN_INITIALS } from "@tonada/core/chinese/zhuyin";
import type { Sound, SoundScore } from "@tonada/core/contract/sound";
import type { PhoneticSystem } from "@tonada/core/contract/user";
import { getTrendDirection } from "@tonada/core/practice/soundScores";
import { i18n } from "@/src/i18n/i18n";

const ZHUYIN_SYMBOLS = { initial: ZHUYIN_INITIALS, final: ZHUYIN_FINALS };

/** Empty for an initial or a final. */
export function listSoundTones({ id }: Sound): Tone[] {
  return [...id].flatMap((digit) => TONES.filter((tone) => String(tone) === digit));
}

export function formatSoundSymbol({ kind, id }: Sound, phonetic: PhoneticSystem): string {
  if (kind === "tone" || kind === "tonePair") {
    return [...id].join("-").replace(String(NEUTRAL_TONE), i18n.t("sounds.neutralSymbol"));
  }
  // Zhuyin has no symbol for the vowel of zi and zhi.
  const zhuyinSymbol = phonetic === "zhuyin" && ZHUYIN_SYMBOLS[kind][id];
  return zhuyinSymbol || id.replace("v", "ü");
}

export function formatSoundName(sound: Sound, phonetic: PhoneticSystem): string {
  if (sound.kind !== "tone") {
    return i18n.t(`sounds.names.${sound.kind}`, { symbol: formatSoundSymbol(sound, phonetic) });
  }
  const [tone = NEUTRAL_TONE] = listSoundTones(sound);
  return i18n.t(`common.tones.tone${tone}`);
}

/** How to make the sound, for a Spanish speaker. */
export function explainSound(sound: Sound): string {
  const { kind, id } = sound;
  if (kind === "initial" || kind === "final") {
    const descriptions: Record<string, string> = i18n.t(`phonetics.${kind}s`, {
      returnObjects: true,
    });
    return descriptions[id || "none"] ?? "";
  }
  if (id === "33") return i18n.t("sounds.sandhi");
  const [first = "", second] = listSoundTones(sound).map((tone) =>
    i18n.t(`phonetics.tones.tone${tone}`),
  );
  return second ? i18n.t("sounds.pairExplanation", { first, second }) : first;
}

export function formatSoundScore(sound: SoundScore | undefined): string {
  if (!sound) return i18n.t("sounds.noScore");
  return i18n.t(`sounds.scores.${getTrendDirection(sound)}`, { score: sound.score });
}
