import { applySpokenToneChanges } from "../../chinese/spokenTones";
import { NEUTRAL_TONE, type Syllable } from "../../chinese/syllable";
import { SYLLABLE_TABLE } from "../../chinese/syllableTable";
import { listSyllables } from "../../chinese/tokens";
import type { Token } from "../../contract/text";

type SpellingPair = readonly [from: string, to: string];

function parsePairs(text: string): SpellingPair[] {
  return text.split(" ").flatMap((pair): SpellingPair[] => {
    const [first = "", second = ""] = pair.split("/");
    return [
      [first, second],
      [second, first],
    ];
  });
}

/** Aspiration, the three series of sibilants, and the liquids. */
const CONFUSED_STARTS = parsePairs(
  "b/p d/t g/k j/q z/c zh/ch z/zh c/ch s/sh j/zh q/ch x/sh ji/zh qi/ch xi/sh x/s q/x r/l",
);
const CONFUSED_ENDINGS = parsePairs("n/ng u/v ou/uo ie/ei iu/ui ai/ei ao/ou");

/** In the syllable table, but too marginal to pass for the reading of a word. */
const MARGINAL_BASES = new Set("chua dia den ei eng kei lia lo nou rua shei zhei".split(" "));

/** The real syllables that a Spanish speaker tends to hear or read for `syllable`, in its tone. */
export function listConfusableSyllables(syllable: Syllable): Syllable[] {
  const { base } = syllable;
  const spellings = new Set([
    ...CONFUSED_STARTS.filter(([from]) => base.startsWith(from)).map(
      ([from, to]) => to + base.slice(from.length),
    ),
    ...CONFUSED_ENDINGS.filter(([from]) => base.endsWith(from)).map(
      ([from, to]) => base.slice(0, -from.length) + to,
    ),
  ]);
  return [...spellings].flatMap((spelling) => {
    const parts = SYLLABLE_TABLE.get(spelling);
    return parts && !MARGINAL_BASES.has(spelling) ? { ...syllable, ...parts, base: spelling } : [];
  });
}

export function listSpokenSyllables(tokens: readonly Token[]): Syllable[] {
  return listSyllables(applySpokenToneChanges(tokens));
}

/**
 * Whether a listener could take one for the other. A neutral tone matches any tone, and erhua is
 * ignored because playback may omit it.
 */
export function areHomophones(first: readonly Syllable[], second: readonly Syllable[]): boolean {
  return (
    first.length === second.length &&
    first.every(({ base, tone }, index) => {
      const other = second[index];
      if (base !== other?.base) return false;
      return tone === other.tone || tone === NEUTRAL_TONE || other.tone === NEUTRAL_TONE;
    })
  );
}
