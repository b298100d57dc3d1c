import { describe, expect, test } from "vitest";
import {
  checkSampleFile,
  compileSampleCourse,
  UNIT_PATH,
  UNIT_TEXT,
} from "../../test/support/sampleCourse";
import type { CompiledLesson } from "./compiledCourse";

const course = compileSampleCourse();

function listStepKinds({ content }: CompiledLesson): string {
  return content.steps.flatMap((step) => (step.kind === "game" ? [] : step.kind)).join(" ");
}

function findItems({ content }: CompiledLesson, type: string) {
  return content.games.find((game) => game.type === type).items;
}

test("compiles the same files to the same course", () => {
  expect(compileSampleCourse()).toEqual(course);
});

test("keeps the ids of a lesson's steps when a block is inserted", () => {
  const text = UNIT_TEXT.replace("palabra: 老师", "decir: {ma1} | a\npalabra: 老师");
  const [lesson] = compileSampleCourse({ [UNIT_PATH]: text }).lessons;
  const listIds = ({ content }: CompiledLesson) => content.steps.map((step) => step.id);
  expect(listIds(lesson).slice(1)).toEqual(listIds(course.lessons[0]));
});

test("builds each lesson from its blocks and one sentence to say", () => {
  expect(course.lessons.map(listStepKinds)).toEqual([
    "word pronunciation handwriting handwriting word pronunciation handwriting handwriting pronunciation",
    "word pronunciation handwriting word pronunciation handwriting pronunciation",
    "grammar pronunciation",
    "reading pronunciation",
    "handwriting compose pronunciation",
  ]);
});

test("traces only the character of 学习 that 学生 lacks", () => {
  const step = course.lessons[1].content.steps.find(({ kind }) => kind === "handwriting");
  expect(step).toMatchObject({ word: { simplified: "学习" }, characterIndex: 1 });
});

test("gives a title in both scripts", () => {
  expect(course.lessons[1]).toMatchObject({ title: "学 y 学习", traditionalTitle: "學 y 學習" });
});

test("gives no word id to a word whose unit is not written", () => {
  const [sentence] = course.lessons[0].content.sentences;
  expect(sentence.tokens[0]).toMatchObject({ simplified: "我", wordId: null });
});

test("lists the taught words in course order, and then the extras", () => {
  expect(course.words.map((word) => word.key)).toEqual(["老师", "学生", "学习", "猫", "安娜"]);
});

test("finishes a level only when all its units are written", () => {
  const finished = compileSampleCourse({ "hsk2/002-bebidas.txt": "" });
  expect([course, finished].map(({ levels }) => levels[2].isFinished)).toEqual([false, true]);
});

test("orders a character's strokes in a writing lesson", () => {
  expect(findItems(course.lessons[4], "orderWords").at(-1).tiles).toMatchObject(
    Array(5).fill({ kind: "strokes", hanzi: "生" }),
  );
});

test("orders the sentences of a paragraph", () => {
  const paragraph = "párrafo: Tres\nfrase: 我。 | Yo.\nfrase: 你。 | Tú.\nfrase: 猫。 | El gato.";
  const lesson = compileSampleCourse({ [UNIT_PATH]: UNIT_TEXT + paragraph }).lessons[4];
  const { tiles, acceptedOrders } = findItems(lesson, "orderWords").at(-1);
  const orders = acceptedOrders.map((order) =>
    order.map((index) => tiles[index].tokens[0].simplified),
  );
  expect(orders).toEqual([["我", "你", "猫"]]);
});

describe("HSK 0", () => {
  const FILE_PATH = "hsk0/001-tonos.txt";
  const DRAWING = '<svg viewBox="0 0 320 180"><path fill="none" stroke="#C62828"/></svg>';
  const TEXT = `## vocabulario 0-001-a | Los tonos
    tarjeta: Cuatro tonos
    cuerpo: Escucha {ma1}.
    dibujo: tono
    ejemplo: {ma1} | plano
    ejemplo: {ma4} | cae
    ejemplo: 猫 | gato
    ejemplo: 老师 | profesor
    decir: {ma1} | plano
    repaso: 猫 老师`;
  const CHARACTERS = "\ncarácter: 人 | persona | a | b\ncarácter: 大 | grande | a | b";
  const createFiles = (text: string) => ({
    "hsk0/plan.txt": "## 001-tonos | Oír los tonos",
    "drawings/tono.svg": DRAWING,
    [FILE_PATH]: text,
  });
  const compileLesson = (text: string) => compileSampleCourse(createFiles(text)).lessons[0];

  test("fills all six games from cards and two shown words", () => {
    expect(checkSampleFile(FILE_PATH, createFiles(TEXT))).toBe("");
  });

  test("inlines a card's drawing", () => {
    expect(compileLesson(TEXT).content.steps[0]).toMatchObject({ kind: "card", drawing: DRAWING });
  });

  test("never shows hanzi without their reading", () => {
    expect(JSON.stringify(compileLesson(TEXT).content.games)).not.toContain('"kind":"hanzi"');
  });

  test("traces its characters", () => {
    const step = compileLesson(TEXT + CHARACTERS).content.steps[2];
    expect(step).toMatchObject({ kind: "handwriting", fromMemory: false });
  });

  test.each([
    ["fillBlank", "", "Escucha y elige la sílaba que falta."],
    ["orderWords", "", "Escucha y ordena las sílabas."],
    ["fillBlank", CHARACTERS, "¿Qué trazo falta?"],
    ["orderWords", CHARACTERS, "Ordena los trazos como se escriben."],
  ])("plays %s with the added blocks %j", (type, blocks, instruction) => {
    const items = findItems(compileLesson(TEXT + blocks), type);
    expect(items).toMatchObject([{ instruction }, { instruction }]);
  });

  test.each([
    ["repaso: 猫 老师", "repaso: 猫 学生", "学生 no sale en ningún «ejemplo:»"],
    ["repaso: 猫 老师", "repaso: 猫", "Falta material para 2 ejercicios del juego de significados"],
    ["dibujo: tono", "dibujo: otro", "No existe el dibujo drawings/otro.svg"],
  ])("reports %j changed to %j", (original, replacement, expected) => {
    const files = createFiles(TEXT.replace(original, replacement));
    expect(checkSampleFile(FILE_PATH, files)).toContain(expected);
  });
});
