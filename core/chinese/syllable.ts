import { SYLLABLE_TABLE, type SyllableParts } from "./syllableTable";

export const NEUTRAL_TONE = 5;
export const TONES = [1, 2, 3, 4, NEUTRAL_TONE] as const;
export type Tone = (typeof TONES)[number];

export interface Syllable extends SyllableParts {
  /** Toneless lowercase spelling, with `v` for a written ü: `hao`, `nv`, `ju`. */
  base: string;
  tone: Tone;
  /** Erhua merges into the syllable before it: `na3 r5` is one syllable. */
  hasErhua: boolean;
  isCapitalized: boolean;
}

const ERHUA_SUFFIX = "r5";

function tryParseSyllables(pinyinNumbered: string): Syllable[] | null {
  const syllables: Syllable[] = [];
  for (const part of pinyinNumbered.split(/\s+/).filter(Boolean)) {
    const previous = syllables.at(-1);
    if (part === ERHUA_SUFFIX && previous && !previous.hasErhua) {
      previous.hasErhua = true;
      continue;
    }
    const base = part.slice(0, -1).toLowerCase();
    const parts = SYLLABLE_TABLE.get(base);
    const tone = TONES.find((candidate) => part.endsWith(String(candidate)));
    if (!parts || !tone) return null;
    syllables.push({ base, tone, hasErhua: false, isCapitalized: /^[A-Z]/.test(part), ...parts });
  }
  return syllables;
}

export function isNumberedPinyin(text: string): boolean {
  const syllables = tryParseSyllables(text);
  return syllables !== null && syllables.length > 0;
}

/** Parses `ni3 hao3`. An empty string has no syllables. */
export function parseSyllables(pinyinNumbered: string): Syllable[] {
  const syllables = tryParseSyllables(pinyinNumbered);
  if (!syllables) throw new Error(`Invalid pinyinNumbered: "${pinyinNumbered}"`);
  return syllables;
}

/** The inverse of `parseSyllables`, in lowercase. */
export function formatNumberedPinyin(syllables: readonly Syllable[]): string {
  return syllables
    .map(({ base, tone, hasErhua }) => `${base}${tone}${hasErhua ? ` ${ERHUA_SUFFIX}` : ""}`)
    .join(" ");
}
