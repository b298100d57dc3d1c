import type { ChoiceItem } from "@tonada/core/contract/game";
import type { Step } from "@tonada/core/contract/step";
import type { GradableLesson } from "@tonada/core/rules/pendingFacts";

interface GradableLessonOptions {
  itemIds?: string[];
  wordIds?: string[];
  handwritingStepIds?: string[];
  speechStepIds?: string[];
}

/** The right answer is `[0]`. */
export function buildChoiceItem(id: string): ChoiceItem {
  return {
    id,
    kind: "choice",
    wordId: null,
    instruction: "¿Qué tono oyes?",
    prompt: [],
    explanation: [],
    options: [
      { kind: "tone", tone: 1 },
      { kind: "tone", tone: 2 },
    ],
    answerIndex: 0,
  };
}

/** A level 1 lesson with only the parts that are graded. */
export function buildGradableLesson({
  itemIds = [],
  wordIds = [],
  handwritingStepIds = [],
  speechStepIds = [],
}: GradableLessonOptions): GradableLesson {
  const gameId = "00000000-0000-4000-8000-000000000001";
  const word = { wordId: null, simplified: "人", traditional: "人", pinyinNumbered: "ren2" };
  const steps: Step[] = [
    ...wordIds.map((wordId): Step => ({ id: wordId, kind: "word", wordId, sentenceIds: [] })),
    ...handwritingStepIds.map((id): Step => ({
      id,
      kind: "handwriting",
      word,
      characterIndex: 0,
      spanish: "persona",
      fromMemory: false,
      parts: [],
      memoryAid: [],
    })),
    ...speechStepIds.map((id): Step => ({
      id,
      kind: "pronunciation",
      tokens: [word],
      spanish: "persona",
      wordId: null,
      sentenceId: null,
    })),
    { id: gameId, kind: "game", gameId },
  ];
  const items = itemIds.map(buildChoiceItem);
  return {
    levelId: 1,
    steps,
    games: [{ id: gameId, lessonId: gameId, type: "chooseTone", items }],
  };
}
