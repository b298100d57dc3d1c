import type { DraftSentence, DraftStep, LessonDraft } from "../../contract/editor/lessonDraft";
import type { LessonContent } from "../../contract/lesson";
import type { Step } from "../../contract/step";
import type { Sentence } from "../../contract/text";
import { groupBy, uniqueBy } from "../collections";

export type DraftContent = Pick<LessonDraft, "steps" | "extraSentences">;

export function listStepSentences(step: DraftStep): DraftSentence[] {
  if (step.kind === "reading") return step.lines;
  return "sentences" in step ? step.sentences : [];
}

export function listDraftSentences({ steps, extraSentences }: DraftContent): DraftSentence[] {
  return [...steps.flatMap(listStepSentences), ...extraSentences];
}

/** Equal for sentences that one recording serves. */
function getSpeechKey({ tokens }: DraftSentence): string {
  return tokens.map((token) => token.simplified + token.pinyinNumbered).join();
}

function getSentenceKey(sentence: DraftSentence): string {
  return `${getSpeechKey(sentence)}|${sentence.spanish}`;
}

/** Replaces the step with the id of `newStep`. A step that says one of its sentences follows the edit. */
export function replaceStep(steps: readonly DraftStep[], newStep: DraftStep): DraftStep[] {
  const oldKeys = steps
    .filter(({ id }) => id === newStep.id)
    .flatMap(listStepSentences)
    .map(getSentenceKey);
  const newSentences = listStepSentences(newStep);
  const newKeys = newSentences.map(getSentenceKey);

  const findEditedSentence = (key: string): DraftSentence | undefined => {
    const isEditedInPlace = oldKeys.length === newKeys.length && !newKeys.includes(key);
    return isEditedInPlace ? newSentences[oldKeys.indexOf(key)] : undefined;
  };

  return steps.map((step) => {
    if (step.id === newStep.id) return newStep;
    const sentence = step.kind === "pronunciation" && findEditedSentence(getSentenceKey(step));
    return sentence ? { ...step, tokens: sentence.tokens, spanish: sentence.spanish } : step;
  });
}

function convertToDraftStep(step: Step, { sentences, games }: LessonContent): DraftStep[] {
  const findSentences = (ids: string[]): DraftSentence[] =>
    ids
      .flatMap((id) => sentences.find((sentence) => sentence.id === id) ?? [])
      .map(({ tokens, spanish }) => ({ tokens, spanish }));

  if ("sentenceIds" in step) {
    const { sentenceIds, ...fields } = step;
    return [{ ...fields, sentences: findSentences(sentenceIds) }];
  }
  switch (step.kind) {
    case "pronunciation":
      return [{ id: step.id, kind: step.kind, tokens: step.tokens, spanish: step.spanish }];
    case "reading": {
      const lines = step.lines.flatMap(({ speaker, sentenceId }) =>
        findSentences([sentenceId]).map((sentence) => ({ ...sentence, speaker })),
      );
      return [{ ...step, lines }];
    }
    case "game":
      return games
        .filter(({ id }) => id === step.gameId)
        .map(({ type, items }) => ({ ...step, type, items }));
    default:
      return [step];
  }
}

export function convertToDraft(content: LessonContent): DraftContent {
  const steps = content.steps.flatMap((step) => convertToDraftStep(step, content));
  const shownKeys = new Set(steps.flatMap(listStepSentences).map(getSentenceKey));
  const extraSentences = content.sentences
    .filter((sentence) => !shownKeys.has(getSentenceKey(sentence)))
    .map(({ tokens, spanish }) => ({ tokens, spanish }));
  return { steps, extraSentences };
}

export interface ContentIdSource {
  lessonId: string;
  /** A sentence that sounds like one of these keeps its id, and with it its recording. */
  previousSentences: readonly Sentence[];
  createId: () => string;
}

function assignSentenceIds(draft: DraftContent, idSource: ContentIdSource): Sentence[] {
  const unusedBySpeech = groupBy(idSource.previousSentences, getSpeechKey);
  return uniqueBy(listDraftSentences(draft), getSentenceKey).map((sentence) => ({
    id: unusedBySpeech.get(getSpeechKey(sentence))?.shift()?.id ?? idSource.createId(),
    tokens: sentence.tokens,
    spanish: sentence.spanish,
  }));
}

function convertToStep(step: DraftStep, lessonSentences: readonly Sentence[]): Step {
  const findIds = (sentence: DraftSentence, getKey = getSentenceKey): string[] =>
    lessonSentences.filter((other) => getKey(other) === getKey(sentence)).map(({ id }) => id);

  if ("sentences" in step) {
    const { sentences, ...fields } = step;
    return { ...fields, sentenceIds: [...new Set(sentences.flatMap((text) => findIds(text)))] };
  }
  switch (step.kind) {
    case "pronunciation": {
      const wordId = step.tokens.length === 1 ? (step.tokens[0]?.wordId ?? null) : null;
      const [sentenceId = null] = wordId ? [] : findIds(step, getSpeechKey);
      return { ...step, wordId, sentenceId };
    }
    case "reading": {
      const lines = step.lines.flatMap((line) =>
        findIds(line).map((sentenceId) => ({ speaker: line.speaker, sentenceId })),
      );
      return { ...step, lines };
    }
    case "game":
      return { id: step.id, kind: step.kind, gameId: step.gameId };
    default:
      return step;
  }
}

export function convertToContent(draft: DraftContent, idSource: ContentIdSource): LessonContent {
  const { lessonId } = idSource;
  const sentences = assignSentenceIds(draft, idSource);
  const games = draft.steps
    .filter((step) => step.kind === "game")
    .map(({ gameId, type, items }) => ({ id: gameId, lessonId, type, items }));
  return { steps: draft.steps.map((step) => convertToStep(step, sentences)), sentences, games };
}
