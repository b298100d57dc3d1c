import { formatNumberedPinyin, NEUTRAL_TONE, TONES, type Tone } from "../../chinese/syllable";
import { createPinyinToken } from "../../chinese/tokens";
import type { ChoiceItem, ItemContent } from "../../contract/game";
import type { RichText, Token } from "../../contract/text";
import { listIndexes } from "../collections";
import { getChildId } from "../ids";
import {
  collectItems,
  createChoiceItem,
  createProse,
  DISTRACTOR_COUNT,
  MIN_DISTRACTOR_COUNT,
  type WordItemContext,
} from "./itemFactory";
import { explainSandhi, formatMeanings } from "./wordItems";
import type { PoolWord } from "./wordPool";
import {
  hasVariableTone,
  isValidReading,
  listWordSyllables,
  listWrongReadings,
  listWrongTones,
  type WordSyllable,
} from "./wrongReadings";

const TONE_NAMES: Record<Tone, string> = {
  1: "primer tono",
  2: "segundo tono",
  3: "tercer tono",
  4: "cuarto tono",
  5: "tono neutro",
};

const TONE_SHAPES: Record<Tone, string> = {
  1: "la voz se mantiene alta y plana",
  2: "la voz sube, como en «¿qué?»",
  3: "la voz baja hasta lo más grave",
  4: "la voz cae de golpe, como en «¡ya!»",
  5: "suena corto y ligero",
};

export function createReadingOption(pinyinNumbered: string): ItemContent {
  return { kind: "reading", tokens: [createPinyinToken(pinyinNumbered.toLowerCase())] };
}

/** The reading, its tones by name and any sandhi, as the end of a sentence. */
export function explainReading(token: Token): RichText {
  const toneNames = listWordSyllables(token).map(({ tone }) => TONE_NAMES[tone]);
  return [
    [createPinyinToken(token.pinyinNumbered)],
    `: ${toneNames.join(" + ")}.`,
    ...explainSandhi(token),
  ];
}

/** An interjection takes its tone from the speaker's mood. */
function hasFixedReading(word: PoolWord): boolean {
  return word.partOfSpeech !== "interjección" && word.simplified !== "啊";
}

export function buildPinyinItem(word: PoolWord, context: WordItemContext): ChoiceItem | null {
  const wrongReadings = listWrongReadings(word.token, context.pool, context.random);
  if (!hasFixedReading(word) || wrongReadings.length < MIN_DISTRACTOR_COUNT) return null;
  return createChoiceItem(
    {
      role: `pinyin/${word.id}`,
      wordId: word.id,
      instruction: "¿Cómo se lee?",
      prompt: [{ kind: "hanzi", tokens: [word.token] }, createProse(formatMeanings(word))],
      answer: createReadingOption(word.pinyinNumbered),
      distractors: wrongReadings.slice(0, DISTRACTOR_COUNT).map(createReadingOption),
      explanation: ["Se lee ", ...explainReading(word.token)],
    },
    context,
  );
}

/** Whether every recording of the word has the written tone on the syllable at `index`. */
function isToneAudible(syllables: readonly WordSyllable[], index: number): boolean {
  const [syllable, next] = syllables.slice(index);
  if (!syllable || hasVariableTone(syllable)) return false;
  if (syllable.tone === NEUTRAL_TONE) {
    // Every speaker leaves a suffix or a repeated syllable unstressed; other syllables vary.
    const previous = syllables[index - 1];
    return previous !== undefined && [previous.hanzi, "子", "们", "么"].includes(syllable.hanzi);
  }
  if (syllable.tone !== 3 || !next) return true;
  // A neutral syllable that is a third tone at heart also causes sandhi: 哪里.
  return next.tone === NEUTRAL_TONE ? isToneAudible(syllables, index + 1) : next.tone !== 3;
}

function buildSyllableToneItem(
  token: Token,
  syllableIndex: number,
  { parentId, pool }: WordItemContext,
): ChoiceItem | null {
  const syllables = listWordSyllables(token);
  const syllable = syllables[syllableIndex];
  if (!syllable || !isToneAudible(syllables, syllableIndex)) return null;

  const offeredTones = [...listWrongTones(syllables, syllableIndex, pool), syllable.tone];
  // Offering the neutral tone only when it is right would give it away.
  if (syllableIndex > 0 && !isValidReading({ ...syllable, tone: NEUTRAL_TONE }, pool)) {
    offeredTones.push(NEUTRAL_TONE);
  }
  const tones = TONES.filter(
    (tone) => syllable.tone === NEUTRAL_TONE || offeredTones.includes(tone),
  );
  if (tones.length <= MIN_DISTRACTOR_COUNT) return null;
  return {
    id: getChildId(parentId, `tone/${token.wordId}/${token.simplified}/${token.pinyinNumbered}`),
    kind: "choice",
    wordId: token.wordId,
    instruction: syllables.length > 1 ? "¿Qué tono lleva la sílaba marcada?" : "¿Qué tono lleva?",
    prompt: [
      { kind: "toneless", tokens: [token], syllableIndex },
      { kind: "audio", tokens: [token] },
    ],
    options: tones.map((tone) => ({ kind: "tone", tone })),
    answerIndex: tones.indexOf(syllable.tone),
    explanation: [
      [createPinyinToken(formatNumberedPinyin([syllable]))],
      ` lleva el ${TONE_NAMES[syllable.tone]}: ${TONE_SHAPES[syllable.tone]}.`,
    ],
  };
}

/** Asks the tone of one syllable of a word or of bare pinyin. Null if none can be asked fairly. */
export function buildToneItem(token: Token, context: WordItemContext): ChoiceItem | null {
  const word = context.pool.findWord(token.wordId);
  if (word && !hasFixedReading(word)) return null;
  const indexes = context.random.shuffle(listIndexes(listWordSyllables(token).length));
  const [item] = collectItems(indexes, 1, (index) => buildSyllableToneItem(token, index, context));
  return item ?? null;
}
