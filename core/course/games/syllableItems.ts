import { formatNumberedPinyin, NEUTRAL_TONE } from "../../chinese/syllable";
import { createPinyinToken, listSyllables } from "../../chinese/tokens";
import type { ChoiceItem, ItemContent, OrderItem } from "../../contract/game";
import type { Token } from "../../contract/text";
import { createLiteralWord } from "../text/wordSyntax";
import {
  createChoiceItem,
  createOrderItem,
  DISTRACTOR_COUNT,
  MIN_DISTRACTOR_COUNT,
  type ItemContext,
  type WordItemContext,
} from "./itemFactory";
import { createReadingOption, explainReading } from "./readingItems";
import { areHomophones, listSpokenSyllables } from "./sounds";
import { listWrongReadings } from "./wrongReadings";

const PAUSE = createLiteralWord("，").token;

/** The distinct syllables of `tokens` that can be played alone: stressed, and without erhua. */
export function listIsolatedSyllables(tokens: readonly Token[]): Token[] {
  const readings = listSyllables(tokens)
    .filter(({ tone, hasErhua }) => tone !== NEUTRAL_TONE && !hasErhua)
    .map((syllable) => formatNumberedPinyin([syllable]));
  return [...new Set(readings)].map(createPinyinToken);
}

/** Punctuation between the syllables keeps third-tone sandhi out of the playback. */
function separateWithPauses(syllables: readonly Token[]): Token[] {
  return syllables.flatMap((syllable, index) => (index === 0 ? [syllable] : [PAUSE, syllable]));
}

function joinReadings(tokens: readonly Token[]): string {
  return tokens.map((token) => token.pinyinNumbered).join(" ");
}

/** Whether two readings differ in exactly one initial, final or tone. */
function isMinimalPair(first: Token, second: Token): boolean {
  const listParts = (token: Token): unknown[] =>
    listSyllables([token]).flatMap(({ initial, final, tone }) => [initial, final, tone]);
  const [firstParts, secondParts] = [listParts(first), listParts(second)];
  const differences = firstParts.filter((part, index) => part !== secondParts[index]);
  return firstParts.length === secondParts.length && differences.length === 1;
}

/** The lesson's own minimal pairs come first, because they hold the contrast that it teaches. */
function listSoundDistractors(
  answer: Token,
  shownSounds: readonly Token[],
  { pool, random }: WordItemContext,
): ItemContent[] {
  const candidates = [
    ...random.shuffle(shownSounds.filter((sound) => isMinimalPair(answer, sound))),
    ...listWrongReadings(answer, pool, random).map(createPinyinToken),
  ];
  const options = [answer];
  for (const candidate of candidates) {
    const spoken = listSpokenSyllables([candidate]);
    if (options.some((option) => areHomophones(listSpokenSyllables([option]), spoken))) continue;
    options.push(candidate);
  }
  const distractors = options.slice(1, DISTRACTOR_COUNT + 1);
  return distractors.map((token) => createReadingOption(token.pinyinNumbered));
}

export function buildDictationItem(
  sound: Token,
  shownSounds: readonly Token[],
  context: WordItemContext,
): ChoiceItem | null {
  const distractors = listSoundDistractors(sound, shownSounds, context);
  if (distractors.length < MIN_DISTRACTOR_COUNT) return null;
  return createChoiceItem(
    {
      role: `dictation/${sound.pinyinNumbered}`,
      wordId: null,
      instruction: "Escucha y elige lo que oyes.",
      prompt: [{ kind: "audio", tokens: [sound] }],
      answer: createReadingOption(sound.pinyinNumbered),
      distractors,
      explanation: ["Era ", ...explainReading(sound)],
    },
    context,
  );
}

export function buildSyllableOrderItem(
  syllables: readonly Token[],
  context: ItemContext,
): OrderItem | null {
  const tokens = separateWithPauses(syllables);
  return createOrderItem(
    {
      role: `syllableOrder/${joinReadings(syllables)}`,
      wordId: null,
      instruction: "Escucha y ordena las sílabas.",
      prompt: [{ kind: "audio", tokens }],
      tiles: syllables.map((syllable) => createReadingOption(syllable.pinyinNumbered)),
      explanation: ["Sonaron en este orden: ", tokens, "."],
    },
    context,
  );
}

export function buildMissingSyllableItem(
  syllables: readonly Token[],
  shownSounds: readonly Token[],
  context: WordItemContext,
): ChoiceItem | null {
  const blankIndex = context.random.pickIndex(syllables.length);
  const answer = syllables[blankIndex];
  const distractors = answer ? listSoundDistractors(answer, shownSounds, context) : [];
  if (!answer || distractors.length < MIN_DISTRACTOR_COUNT) return null;
  return createChoiceItem(
    {
      role: `missingSyllable/${joinReadings(syllables)}`,
      wordId: null,
      instruction: "Escucha y elige la sílaba que falta.",
      prompt: [
        { kind: "text", tokens: [...syllables], blankIndex },
        { kind: "audio", tokens: separateWithPauses(syllables) },
      ],
      answer: createReadingOption(answer.pinyinNumbered),
      distractors,
      explanation: ["Faltaba ", ...explainReading(answer)],
    },
    context,
  );
}
