import type { DraftSentence, DraftStep } from "../../contract/editor/lessonDraft";
import type { ChoiceItem, GameItem, GameType, ItemContent, OrderItem } from "../../contract/game";
import { getChildId } from "../ids";
import { createLiteralWord } from "../text/wordSyntax";

/** A word step is generated from its word, and a game step is named by its type. */
export const EMPTY_STEP_KINDS = [
  "grammar",
  "reading",
  "card",
  "pronunciation",
  "handwriting",
  "compose",
] as const;

export const EMPTY_SENTENCE: DraftSentence = { tokens: [], spanish: "" };
export const EMPTY_WORD = createLiteralWord("").token;

export type EditableContentKind = Exclude<ItemContent["kind"], "recordings">;

export const EMPTY_CONTENTS: Record<EditableContentKind, ItemContent> = {
  text: { kind: "text", tokens: [] },
  hanzi: { kind: "hanzi", tokens: [] },
  reading: { kind: "reading", tokens: [] },
  toneless: { kind: "toneless", tokens: [], syllableIndex: 0 },
  audio: { kind: "audio", tokens: [] },
  prose: { kind: "prose", text: [] },
  tone: { kind: "tone", tone: 1 },
  strokes: { kind: "strokes", hanzi: "人", strokeIndexes: [], hasOutline: true },
};

type ChoiceTemplate = [
  instruction: string,
  prompt: EditableContentKind[],
  option: EditableContentKind,
];

const CHOICE_TEMPLATES: Record<Exclude<GameType, "orderWords"> | "question", ChoiceTemplate> = {
  matchMeaning: ["¿Qué significa?", ["text"], "prose"],
  audioToHanzi: ["¿Qué palabra escuchas?", ["audio"], "hanzi"],
  choosePinyin: ["¿Cómo se lee?", ["hanzi"], "reading"],
  chooseTone: ["¿Qué tono tiene?", ["toneless"], "tone"],
  fillBlank: ["Completa la frase.", ["text", "prose"], "text"],
  question: ["Responde según el texto.", ["prose"], "prose"],
};

export function createEmptyChoiceItem(
  template: keyof typeof CHOICE_TEMPLATES,
  id: string,
): ChoiceItem {
  const [instruction, promptKinds, optionKind] = CHOICE_TEMPLATES[template];
  const prompt = promptKinds.map((kind) => EMPTY_CONTENTS[kind]);
  const option = EMPTY_CONTENTS[optionKind];
  const options = [option, option, option];
  return {
    id,
    kind: "choice",
    wordId: null,
    instruction,
    prompt,
    options,
    answerIndex: 0,
    explanation: [],
  };
}

export function createEmptyOrderItem(id: string): OrderItem {
  return {
    id,
    kind: "order",
    wordId: null,
    instruction: "Ordena la frase según su traducción.",
    prompt: [EMPTY_CONTENTS.prose],
    prefix: [],
    suffix: [],
    tiles: [EMPTY_CONTENTS.text, EMPTY_CONTENTS.text],
    acceptedOrders: [[1, 0]],
    explanation: [],
  };
}

export function createEmptyItem(type: GameType, id: string): GameItem {
  return type === "orderWords" ? createEmptyOrderItem(id) : createEmptyChoiceItem(type, id);
}

export function createEmptyStep(
  kind: (typeof EMPTY_STEP_KINDS)[number] | GameType,
  id: string,
): DraftStep {
  const sentences = [EMPTY_SENTENCE];
  switch (kind) {
    case "grammar": {
      const mistake = { wrong: [], right: [], explanation: [] };
      return {
        id,
        kind,
        pointNumber: null,
        title: [],
        paragraphs: [[]],
        pattern: [],
        sentences,
        mistake,
      };
    }
    case "reading":
      return { id, kind, title: [], lines: [{ ...EMPTY_SENTENCE, speaker: [] }], questions: [] };
    case "card":
      return { id, kind, title: [], paragraphs: [[]], drawing: null, examples: [] };
    case "pronunciation":
      return { id, kind, ...EMPTY_SENTENCE };
    case "handwriting": {
      const notes = { spanish: "", parts: [], memoryAid: [] };
      return { id, kind, word: EMPTY_WORD, characterIndex: 0, fromMemory: false, ...notes };
    }
    case "compose":
      return { id, kind, instruction: [], givenWords: [], sentences };
    default:
      return { id, kind: "game", gameId: getChildId(id, "game"), type: kind, items: [] };
  }
}
