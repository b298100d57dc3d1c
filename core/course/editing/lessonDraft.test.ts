import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { compileSampleCourse } from "../../../test/support/sampleCourse";
import type { DraftStep, DraftStepOfKind } from "../../contract/editor/lessonDraft";
import type { CompiledLesson } from "../compiledCourse";
import { createLiteralWord } from "../text/wordSyntax";
import { checkLessonDraft, type DraftCheckContext } from "./checkLessonDraft";
import { convertToContent, convertToDraft, replaceStep, type DraftContent } from "./lessonDraft";

const { lessons, words } = compileSampleCourse();

function buildContent({ id, content }: CompiledLesson, draft: DraftContent) {
  return convertToContent(draft, {
    lessonId: id,
    previousSentences: content.sentences,
    createId: randomUUID,
  });
}

/** A mutable draft of the first lesson that has a step of `kind`. */
function openDraft<Kind extends DraftStep["kind"]>(kind: Kind) {
  const lesson = lessons.find(({ content }) => content.steps.some((step) => step.kind === kind))!;
  const draft = structuredClone(convertToDraft(lesson.content));
  const step = draft.steps.find((candidate) => candidate.kind === kind) as DraftStepOfKind<Kind>;
  const listProblems = (overrides: Partial<DraftCheckContext> = {}) =>
    checkLessonDraft(draft, buildContent(lesson, draft), {
      ...lesson,
      wordsById: new Map(words.map((word) => [word.id, word])),
      taughtWords: words,
      hasStrokes: () => true,
      ...overrides,
    });
  return { lesson, draft, step, listProblems };
}

const matchProblem = (text: string, step?: DraftStep) => ({
  message: expect.stringContaining(text),
  stepId: step?.id,
});

describe("conversion", () => {
  test.each(lessons)("$key converts to a draft and back unchanged", (lesson) => {
    expect(buildContent(lesson, convertToDraft(lesson.content))).toEqual(lesson.content);
  });

  test("a sentence keeps its id when only its translation changes", () => {
    const { lesson, draft, step } = openDraft("word");
    step.sentences[0]!.spanish = "Soy maestro.";
    expect(buildContent(lesson, draft).sentences[0]?.id).toBe(lesson.content.sentences[0]?.id);
  });

  test("a sentence gets a new id when its Chinese changes", () => {
    const { lesson, draft, step } = openDraft("word");
    step.sentences[0]!.tokens.shift();
    expect(buildContent(lesson, draft).sentences[0]?.id).not.toBe(lesson.content.sentences[0]?.id);
  });
});

test("editing the sentence to say also edits its pronunciation step", () => {
  const { draft, step, listProblems } = openDraft("grammar");
  const sentences = step.sentences.map(({ tokens }) => ({
    tokens: tokens.slice(1),
    spanish: "Editada",
  }));
  draft.steps = replaceStep(draft.steps, { ...step, sentences });

  expect(draft.steps.find(({ kind }) => kind === "pronunciation")).toMatchObject({
    spanish: "Editada",
  });
  expect(listProblems()).toEqual([]);
});

describe("checks", () => {
  test.each(["word", "grammar", "reading", "compose"] as const)(
    "a compiled lesson with a %s step passes",
    (kind) => {
      expect(openDraft(kind).listProblems()).toEqual([]);
    },
  );

  test("a word needs two sentences", () => {
    const { step, listProblems } = openDraft("word");
    step.sentences.pop();
    expect(listProblems()).toContainEqual(matchProblem("el mínimo es 2", step));
  });

  test("a sentence has only lexicon words", () => {
    const { step, listProblems } = openDraft("reading");
    step.lines[0]!.tokens.push(createLiteralWord("囍").token);
    expect(listProblems()).toContainEqual(matchProblem("«囍» no está en el léxico", step));
  });

  test("a sentence has at most one word of a later unit", () => {
    const { step, listProblems } = openDraft("grammar");
    expect(listProblems({ taughtWords: [] })).toContainEqual(
      matchProblem("posteriores: 猫, 学习", step),
    );
  });

  test("a character needs strokes", () => {
    const { step, listProblems } = openDraft("handwriting");
    expect(listProblems({ hasStrokes: () => false })).toContainEqual(
      matchProblem("No hay trazos", step),
    );
  });

  test("an item with equal options is reported once, at its step", () => {
    const { step, listProblems } = openDraft("game");
    const item = step.items.find((candidate) => candidate.kind === "choice")!;
    item.options[1] = item.options[0]!;
    expect(listProblems()).toEqual([matchProblem("dos opciones iguales", step)]);
  });

  test("a lesson needs all six games", () => {
    const { draft, listProblems } = openDraft("game");
    draft.steps.pop();
    expect(listProblems()).toEqual([matchProblem("juego de ordenar")]);
  });

  test("a lesson uses only published words", () => {
    const problems = openDraft("grammar").listProblems({ wordsById: new Map() });
    expect(problems).toContainEqual(matchProblem("usa 猫, que no está publicada"));
  });
});
