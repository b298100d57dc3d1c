import type { DocumentProblem } from "../../contract/editor/document";
import type { DraftSentence } from "../../contract/editor/lessonDraft";
import { lessonContentSchema, type LessonContent } from "../../contract/lesson";
import { lacksSpokenSentence } from "../checks/checkBuiltLesson";
import { findLaterWordsProblem, isExempt } from "../checks/checkLaterWords";
import { checkLessonContent } from "../checks/checkLessonContent";
import type { CompiledWord } from "../compiledCourse";
import { collectReferences } from "../contentReferences";
import { checkDraftStep, checkSentence, type StepCheckContext } from "./checkDraftStep";
import { listStepSentences, type DraftContent } from "./lessonDraft";

export interface DraftCheckContext extends StepCheckContext {
  levelId: number;
  unitNumber: number;
  /** The words that this lesson, its unit and the earlier units teach. */
  taughtWords: readonly CompiledWord[];
}

function createLaterWordsCheck(context: DraftCheckContext): (sentence: DraftSentence) => string[] {
  const taught = {
    keys: new Set(context.taughtWords.map((word) => word.key)),
    characters: new Set(context.taughtWords.flatMap((word) => [...word.simplified])),
  };
  return ({ tokens }) => {
    const words = tokens.flatMap(({ wordId }) => context.wordsById.get(wordId ?? "") ?? []);
    const problem = isExempt(context) ? null : findLaterWordsProblem(words, taught);
    return problem ? [problem] : [];
  };
}

function checkWordReferences(content: LessonContent, { wordsById }: DraftCheckContext): string[] {
  const { wordIds, tokenRuns } = collectReferences(content);
  return [...wordIds]
    .filter((id) => !wordsById.has(id))
    .map((id) => tokenRuns.flat().find(({ wordId }) => wordId === id)?.simplified ?? "una palabra")
    .map((name) => `La lección usa ${name}, que no está publicada.`);
}

function checkWholeLesson(content: LessonContent, context: DraftCheckContext): string[] {
  const problems = [...checkWordReferences(content, context), ...checkLessonContent(content)];
  if (lacksSpokenSentence(context.levelId, content)) {
    problems.push("Falta un paso de pronunciación con una de las frases de la lección.");
  }
  const ids = [...content.steps, ...content.games].map(({ id }) => id);
  if (new Set(ids).size < ids.length) problems.push("La lección repite un paso.");
  if (!lessonContentSchema.safeParse(content).success) {
    problems.push("La lección tiene demasiadas frases o demasiados juegos. Divídela en dos.");
  }
  return problems;
}

/** What keeps `draft` from being published. `content` is its published form. */
export function checkLessonDraft(
  draft: DraftContent,
  content: LessonContent,
  context: DraftCheckContext,
): DocumentProblem[] {
  const checkLaterWords = createLaterWordsCheck(context);
  const stepProblems = draft.steps.flatMap((step) => {
    const messages = [
      ...checkDraftStep(step, context),
      ...listStepSentences(step).flatMap(checkLaterWords),
    ];
    return [...new Set(messages)].map((message) => ({ message, stepId: step.id }));
  });
  const lessonMessages = new Set([
    ...draft.extraSentences.flatMap(checkSentence),
    ...draft.extraSentences.flatMap(checkLaterWords),
    ...checkWholeLesson(content, context),
  ]);
  // The check of the whole lesson finds the items' problems again, without their step.
  for (const { message } of stepProblems) lessonMessages.delete(message);
  return [...stepProblems, ...[...lessonMessages].map((message) => ({ message }))];
}
