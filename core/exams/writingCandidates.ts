import type { HandwritingItem } from "../contract/exam";
import type { ChoiceItem, ItemContent } from "../contract/game";
import type { StepOfKind } from "../contract/step";
import type { RichText, Token } from "../contract/text";
import { listIndexes } from "../course/collections";
import {
  createChoiceItem,
  createOrderItem,
  createProse,
  DISTRACTOR_COUNT,
} from "../course/games/itemFactory";
import type { Candidate, ExamContext, ExamLesson, ListCandidates } from "./candidate";
import { listSentenceItems } from "./sentenceItems";

/** Tiles never start in the right order, so with two the answer would always be a swap. */
const MIN_TILE_COUNT = 3;

interface TaughtCharacter extends StepOfKind<"handwriting"> {
  strokeCount: number;
}

/** Scrambles the lesson's own items again, because only they hold every accepted order. */
export function listOrderCandidates(lesson: ExamLesson, context: ExamContext): Candidate[] {
  return listSentenceItems(lesson, "orderWords").flatMap(({ item, sentence }) => {
    if (item.kind !== "order" || item.tiles.length < MIN_TILE_COUNT) return [];
    return {
      topic: sentence.id,
      buildItem: () => createOrderItem({ ...item, role: item.id }, context),
    };
  });
}

/** The handwriting steps that teach a character by itself, with its own meaning. */
export function listCharacterSteps({ steps }: ExamLesson): StepOfKind<"handwriting">[] {
  return steps
    .filter((step) => step.kind === "handwriting")
    .filter((step) => step.fromMemory || step.parts.length > 0)
    .filter((step) => [...step.word.simplified].length === 1);
}

function createCharacterLister(
  buildItem: (
    character: TaughtCharacter,
    context: ExamContext,
  ) => HandwritingItem | ChoiceItem | null,
): ListCandidates {
  return (lesson, context) =>
    listCharacterSteps(lesson).flatMap((step) => {
      const strokeCount = context.strokeCounts.get(step.word.simplified) ?? 0;
      if (strokeCount < 2) return [];
      return {
        topic: step.word.simplified,
        buildItem: () => buildItem({ ...step, strokeCount }, context),
      };
    });
}

function explainCharacter({ word, spanish, memoryAid }: TaughtCharacter): RichText {
  return [
    `«${spanish}» se escribe `,
    [word],
    ". Cuentan el orden y la dirección de los trazos. ",
    ...memoryAid,
  ];
}

function buildMemoryItem(character: TaughtCharacter): HandwritingItem {
  const { word, spanish } = character;
  return {
    kind: "handwriting",
    instruction: "Escribe el carácter de memoria.",
    prompt: [{ kind: "reading", tokens: [word] }, createProse(spanish)],
    character: word,
    explanation: explainCharacter(character),
  };
}

function buildCopyItem(character: TaughtCharacter): HandwritingItem {
  return {
    ...buildMemoryItem(character),
    instruction: "Cópialo con los trazos en orden.",
    prompt: [createHanziContent(character.word), createProse(character.spanish)],
  };
}

function createHanziContent(token: Token): ItemContent {
  return { kind: "hanzi", tokens: [token] };
}

function createCountOption(strokeCount: number): ItemContent {
  return createProse(strokeCount === 1 ? "1 trazo" : `${strokeCount} trazos`);
}

function buildStrokeCountItem(
  { word, spanish, strokeCount }: TaughtCharacter,
  context: ExamContext,
): ChoiceItem | null {
  if (word.simplified !== word.traditional) return null;
  // The options are consecutive numbers, with the answer at a random rank among them.
  const minCount = Math.max(strokeCount - context.random.pickIndex(DISTRACTOR_COUNT + 1), 1);
  const counts = listIndexes(DISTRACTOR_COUNT + 1).map((offset) => minCount + offset);
  return createChoiceItem(
    {
      role: `strokeCount/${word.simplified}`,
      wordId: null,
      instruction: "¿Cuántos trazos tiene?",
      prompt: [createHanziContent(word)],
      answer: createCountOption(strokeCount),
      distractors: counts.filter((count) => count !== strokeCount).map(createCountOption),
      explanation: [
        [word],
        `, «${spanish}», tiene ${strokeCount} trazos. Un trazo puede girar: solo termina cuando levantas el dedo.`,
      ],
    },
    context,
  );
}

export const listMemoryCandidates = createCharacterLister(buildMemoryItem);
export const listCopyCandidates = createCharacterLister(buildCopyItem);
export const listStrokeCountCandidates = createCharacterLister(buildStrokeCountItem);
