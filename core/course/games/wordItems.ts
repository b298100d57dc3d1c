import { applySpokenToneChanges } from "../../chinese/spokenTones";
import { createPinyinToken } from "../../chinese/tokens";
import type { ChoiceItem } from "../../contract/game";
import type { RichText, Token } from "../../contract/text";
import {
  createChoiceItem,
  createProse,
  MIN_DISTRACTOR_COUNT,
  type WordItemContext,
} from "./itemFactory";
import { pickDistractors } from "./pickDistractors";
import { areHomophones } from "./sounds";
import { areHomographs, areInterchangeable } from "./wordConflicts";
import type { PoolWord } from "./wordPool";

const MAX_MEANINGS_LENGTH = 40;

/** The first meaning, and the second if both fit on an option. */
export function formatMeanings({ spanishMeanings }: PoolWord): string {
  const firstTwo = spanishMeanings.slice(0, 2).join("; ");
  return firstTwo.length <= MAX_MEANINGS_LENGTH ? firstTwo : (spanishMeanings[0] ?? "");
}

/** A sentence on third-tone sandhi, or nothing if `token` is spoken as it is written. */
export function explainSandhi(token: Token): RichText {
  const [spoken = token] = applySpokenToneChanges([token]);
  if (spoken === token) return [];
  return [
    " Un tercer tono sube delante de otro, así que suena ",
    [createPinyinToken(spoken.pinyinNumbered)],
    ".",
  ];
}

export function buildMeaningItem(word: PoolWord, context: WordItemContext): ChoiceItem | null {
  const isPlausible = (other: PoolWord): boolean => other.partOfSpeech === word.partOfSpeech;
  const rules = { areConflicting: areInterchangeable, isPlausible };
  const distractors = pickDistractors(word, rules, context);
  if (distractors.length < MIN_DISTRACTOR_COUNT) return null;
  return createChoiceItem(
    {
      role: `meaning/${word.id}`,
      wordId: word.id,
      instruction: "¿Qué significa?",
      prompt: [{ kind: "text", tokens: [word.token] }],
      answer: createProse(formatMeanings(word)),
      distractors: distractors.map((other) => createProse(formatMeanings(other))),
      explanation: [[word.token], ` significa «${word.spanishMeanings.join("; ")}».`],
    },
    context,
  );
}

function areIndistinguishable(first: PoolWord, second: PoolWord): boolean {
  return (
    areHomographs(first.token, second.token) ||
    areHomophones(first.spokenSyllables, second.spokenSyllables)
  );
}

/** Of equal length, with a syllable in common or, for single syllables, an initial or a final. */
function hasSimilarSound(first: PoolWord, second: PoolWord): boolean {
  const syllableCount = first.spokenSyllables.length;
  return (
    syllableCount === second.spokenSyllables.length &&
    first.spokenSyllables.some(({ base, initial, final }, index) => {
      const other = second.spokenSyllables[index];
      if (syllableCount > 1) return base === other?.base;
      return initial === other?.initial || final === other?.final;
    })
  );
}

/** With the `optionKind` "text" the options show their readings, for learners who read no hanzi. */
export function buildListeningItem(
  word: PoolWord,
  context: WordItemContext,
  optionKind: "hanzi" | "text" = "hanzi",
): ChoiceItem | null {
  const isPlausible = (other: PoolWord): boolean => hasSimilarSound(word, other);
  const rules = { areConflicting: areIndistinguishable, isPlausible };
  const distractors = pickDistractors(word, rules, context);
  if (distractors.length < MIN_DISTRACTOR_COUNT) return null;
  return createChoiceItem(
    {
      role: `listening/${word.id}`,
      wordId: word.id,
      instruction: "Escucha y elige la palabra.",
      prompt: [{ kind: "audio", tokens: [word.token] }],
      answer: { kind: optionKind, tokens: [word.token] },
      distractors: distractors.map((other) => ({ kind: optionKind, tokens: [other.token] })),
      explanation: [
        "La palabra era ",
        [word.token],
        `, «${formatMeanings(word)}».`,
        ...explainSandhi(word.token),
      ],
    },
    context,
  );
}
