import {
  formatNumberedPinyin,
  NEUTRAL_TONE,
  parseSyllables,
  type Syllable,
  type Tone,
} from "../chinese/syllable";
import { SYLLABLE_TABLE, type SyllableParts } from "../chinese/syllableTable";
import { createPinyinToken } from "../chinese/tokens";
import type { Sound, SoundDrill } from "../contract/sound";
import type { Token } from "../contract/text";
import { sortBy, uniqueBy } from "../course/collections";
import { collectItems, type WordItemContext } from "../course/games/itemFactory";
import { listConfusableSyllables } from "../course/games/sounds";
import { buildDictationItem } from "../course/games/syllableItems";
import { hasVariableTone, listWordSyllables } from "../course/games/wrongReadings";
import { FULL_TONES } from "./soundCatalog";

const PAIR_COUNT = 3;
/** The tone that each one is most often mistaken for. */
const CONTRAST_TONES: Record<Tone, Tone> = { 1: 4, 2: 3, 3: 2, 4: 1, 5: 4 };

const STRESSED_SYLLABLES = [...SYLLABLE_TABLE.keys()].flatMap((base) =>
  FULL_TONES.flatMap((tone) => parseSyllables(`${base}${tone}`)),
);

type Pair<Member> = [target: Member, contrast: Member];

function createToken(...syllables: Syllable[]): Token {
  return createPinyinToken(formatNumberedPinyin(syllables));
}

function applyContrastTone(syllable: Syllable): Syllable {
  return { ...syllable, tone: CONTRAST_TONES[syllable.tone] };
}

/** The known confusions of an initial or final; without any, every change of that part alone. */
function listPartPairs(part: keyof SyllableParts, id: string): Pair<Syllable>[] {
  const otherPart = part === "initial" ? "final" : "initial";
  const listPairs = (listContrasts: (target: Syllable) => Syllable[]): Pair<Syllable>[] =>
    STRESSED_SYLLABLES.filter((target) => target[part] === id).flatMap((target) =>
      listContrasts(target)
        .filter((contrast) => contrast[part] !== id && contrast[otherPart] === target[otherPart])
        .map((contrast): Pair<Syllable> => [target, contrast]),
    );
  const confusedPairs = listPairs(listConfusableSyllables);
  if (confusedPairs.length > 0) return confusedPairs;
  return listPairs((target) => STRESSED_SYLLABLES.filter(({ tone }) => tone === target.tone));
}

/** Prefers syllables that occur in the course's words. */
function drawSyllablePairs(
  pairs: Pair<Syllable>[],
  { pool, random }: WordItemContext,
): Pair<Token>[] {
  const rankedPairs = sortBy(
    random.shuffle(pairs),
    (pair) => -pair.filter(pool.hasSyllable).length,
  );
  return uniqueBy(rankedPairs, ([target]) => formatNumberedPinyin([target]))
    .slice(0, PAIR_COUNT)
    .map(([target, contrast]) => [createToken(target), createToken(contrast)]);
}

/** Easy two-syllable words whose tones end in `toneDigits`, against another tone on the second. */
function drawWordPairs(toneDigits: string, { pool, random }: WordItemContext): Pair<Token>[] {
  const words = sortBy(random.shuffle(pool.syllabusWords), ({ levelId }) => levelId ?? 0);
  return collectItems(words, PAIR_COUNT, ({ token }): Pair<Token> | null => {
    const syllables = listWordSyllables(token);
    const [first, second, third] = syllables;
    if (!first || !second || third) return null;
    if (syllables.some((syllable) => syllable.hasErhua || hasVariableTone(syllable))) return null;
    if (!`${first.tone}${second.tone}`.endsWith(toneDigits)) return null;
    return [token, createToken(first, applyContrastTone(second))];
  });
}

function drawPairs({ kind, id }: Sound, context: WordItemContext): Pair<Token>[] {
  if (kind === "initial" || kind === "final") {
    return drawSyllablePairs(listPartPairs(kind, id), context);
  }
  // The neutral tone exists only after another syllable.
  if (kind === "tonePair" || id === String(NEUTRAL_TONE)) return drawWordPairs(id, context);
  const targets = STRESSED_SYLLABLES.filter(({ tone }) => String(tone) === id);
  const pairs = targets.map((target): Pair<Syllable> => [target, applyContrastTone(target)]);
  return drawSyllablePairs(pairs, context);
}

export function drawSoundDrill(
  sound: Sound,
  context: WordItemContext,
): Omit<SoundDrill, "recordings"> {
  const pairs = drawPairs(sound, context);
  const items = pairs.flatMap((pair) =>
    pair.flatMap((token) => buildDictationItem(token, pair, context) ?? []),
  );
  return { pairs, items: context.random.shuffle(items) };
}
