import { listSyllables } from "../chinese/tokens";
import type { ChoiceItem, ItemContent } from "../contract/game";
import type { Sentence } from "../contract/text";
import {
  createChoiceItem,
  createProse,
  DISTRACTOR_COUNT,
  MIN_DISTRACTOR_COUNT,
} from "../course/games/itemFactory";
import { listMeaningStems } from "../course/games/spanishStems";
import { buildListeningItem } from "../course/games/wordItems";
import {
  findAudioContent,
  listTaughtWords,
  type Candidate,
  type ExamContext,
  type ExamLesson,
} from "./candidate";

/** Two translations with more than this share of stems in common may mean the same. */
const MAX_SHARED_STEM_RATIO = 0.5;

/** Otherwise the length of the audio would rule options out. */
function hasOptionsOfEqualLength({ options }: ChoiceItem): boolean {
  const syllableCounts = options.map((option) =>
    "tokens" in option ? listSyllables(option.tokens).length : 0,
  );
  return new Set(syllableCounts).size === 1;
}

export function listWordListeningCandidates(lesson: ExamLesson, context: ExamContext): Candidate[] {
  return listTaughtWords(lesson, context).map((word) => {
    const audio = findAudioContent([word.token], context);
    const buildItem = (): ChoiceItem | null => {
      const item = buildListeningItem(word, context);
      if (!item || !hasOptionsOfEqualLength(item)) return null;
      if (audio) return { ...item, prompt: [audio] };
      const instruction = "¿Qué palabra suena así?";
      return { ...item, instruction, prompt: [{ kind: "reading", tokens: [word.token] }] };
    };
    return { topic: word.id, isFallback: !audio, buildItem };
  });
}

function haveSimilarMeanings(first: Sentence, second: Sentence): boolean {
  const firstStems = listMeaningStems([first.spanish]);
  const secondStems = listMeaningStems([second.spanish]);
  const sharedCount = firstStems.filter((stem) => secondStems.includes(stem)).length;
  return sharedCount > Math.min(firstStems.length, secondStems.length) * MAX_SHARED_STEM_RATIO;
}

/** The wrong options are the lesson's other sentences, so that one known word is not enough. */
function buildSentenceMeaningItem(
  sentence: Sentence,
  audio: ItemContent | null,
  lesson: ExamLesson,
  context: ExamContext,
): ChoiceItem | null {
  const others = context.random
    .shuffle(lesson.sentences)
    .filter((other) => other !== sentence && !haveSimilarMeanings(sentence, other));
  if (others.length < MIN_DISTRACTOR_COUNT) return null;
  return createChoiceItem(
    {
      role: `sentenceMeaning/${sentence.id}`,
      wordId: null,
      instruction: audio
        ? "Escucha la frase. ¿Qué significa?"
        : "¿Qué significa la frase que suena así?",
      prompt: [audio ?? { kind: "reading", tokens: sentence.tokens }],
      answer: createProse(sentence.spanish),
      distractors: others.slice(0, DISTRACTOR_COUNT).map((other) => createProse(other.spanish)),
      explanation: ["La frase era ", sentence.tokens, ` «${sentence.spanish}»`],
    },
    context,
  );
}

export function listSentenceListeningCandidates(
  lesson: ExamLesson,
  context: ExamContext,
): Candidate[] {
  if (lesson.skill !== "vocab") return [];
  return lesson.sentences.map((sentence) => {
    const audio = findAudioContent(sentence.tokens, context, sentence.id);
    return {
      topic: sentence.id,
      isFallback: !audio,
      buildItem: () => buildSentenceMeaningItem(sentence, audio, lesson, context),
    };
  });
}
