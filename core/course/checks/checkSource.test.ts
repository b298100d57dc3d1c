import { expect, test } from "vitest";
import { checkSampleFile, UNIT_PATH, UNIT_TEXT } from "../../../test/support/sampleCourse";

const SENTENCE = "frase: 我 是 老师。 | Soy profesor.";

function checkEditedUnit(original: string, replacement: string, otherFiles = {}): string {
  expect(UNIT_TEXT).toContain(original);
  const text = UNIT_TEXT.replace(original, replacement);
  return checkSampleFile(UNIT_PATH, { [UNIT_PATH]: text, ...otherFiles });
}

function checkAddedLines(...lines: string[]): string {
  return checkEditedUnit(SENTENCE, [SENTENCE, ...lines].join("\n"));
}

test("accepts the sample unit", () => {
  expect(checkSampleFile(UNIT_PATH, {})).toBe("");
});

test.each([
  ["an unknown word", ["frase: 老师 是 医生。 | x"], "«医生» no está en el léxico"],
  ["two later words", ["frase: 老师 喝 茶。 | x"], "unidades posteriores: 喝, 茶"],
  ["21 syllables", [`frase: ${"老师 ".repeat(10)}是。 | x`], "21 sílabas"],
  ["a repeated sentence", ["frase: 你 是 老师 吗？ | x"], "«你是老师吗？» se repite"],
  ["an order with other words", ["orden: 老师 是 你。"], "las mismas palabras"],
  ["an unknown synonym", ["sinónimos: 教授"], "«教授» no está en el léxico"],
  ["a missing column", ["frase: 你 是 老师。"], "«frase: frase | traducción»"],
  ["a line in the wrong block", ["regla: x"], "«regla:» no puede ir aquí"],
  ["an unknown keyword", ["nota: x"], "palabra clave conocida"],
  ["a second explanation", ["explicación: x"], "2 «explicación:» y admite 1"],
  [
    "a frame that six sentences share",
    [
      "老师 是 老师",
      "老师 是 安娜",
      "安娜 是 老师",
      "安娜 是 安娜",
      "老师 是 安娜？",
      "安娜 是 老师？",
    ].map((text) => `frase: ${text} | x`),
    "El molde «_ 是 _»",
  ],
])("reports %s", (_, lines, expected) => {
  expect(checkAddedLines(...lines)).toContain(expected);
});

test.each([
  ["a planned word that is missing", "palabra: 猫", "palabra: 茶", "Falta la palabra 猫"],
  ["a word that is not planned", "palabra: 猫", "palabra: 茶", "Sobra la palabra 茶"],
  ["a word taught twice", "palabra: 猫", "palabra: 学生", "Se repite la palabra 学生"],
  ["a missing grammar point", "gramática: 71", "gramática: 72", "Falta el punto de gramática 71"],
  ["a missing character", "carácter: 生", "carácter: 我", "Falta el carácter 生"],
  ["two characters in one block", "carácter: 生", "carácter: 学生", "un solo carácter"],
  ["a missing explanation", "explicación: Quien enseña.", "", "0 «explicación:» y necesita 1"],
  ["a repeated lesson id", "2-001-b", "2-001-a", "«vocabulario 2-001-a» se repite"],
  ["a missing reading lesson", "## lectura", "## vocabulario", "una lección de lectura"],
  ["hanzi in a meaning", "| gato", "| gato (猫)", "no llevan hanzi"],
  ["an unused blank word", "patrón:", "hueco: 不\npatrón:", "Ninguna frase del bloque usa 不"],
  ["two equal answers", "Ana | El gato", "Ana | Ana", "dos opciones iguales"],
])("reports %s", (_, original, replacement, expected) => {
  expect(checkEditedUnit(original, replacement)).toContain(expected);
});

test("reports an explanation that three words share", () => {
  const text = UNIT_TEXT.replace(/explicación: .*/g, "explicación: Es una palabra útil.");
  expect(checkSampleFile(UNIT_PATH, { [UNIT_PATH]: text })).toContain("La misma explicación");
});

test("allows one later word beside a name", () => {
  expect(checkAddedLines("frase: 安娜 老师 不 喝。 | La profesora Ana no bebe.")).toBe("");
});

test.each([
  ["师生", "shi1 sheng1", ""],
  ["红茶", "hong2 cha2", "Hay más de una palabra de unidades posteriores: 喝, 红茶."],
])("counts the extra %s as later only if a character is untaught", (extra, reading, expected) => {
  const extras = { "extras/otros.txt": `${extra} | ${extra} | ${reading} | sustantivo | algo` };
  expect(checkEditedUnit(SENTENCE, `frase: 老师 喝 ${extra}。 | x`, extras)).toBe(expected);
});

test("reports an extra that takes the bare key of a labelled word", () => {
  const files = {
    "hsk3/lexico.txt": "还:huan2 | 還 | huan2 | verbo",
    "extras/otros.txt": "还 | 還 | hai2 | adverbio | todavía",
  };
  expect(checkSampleFile("extras/otros.txt", files)).toContain("ya tiene entradas con etiqueta");
});

test("allows lessons of different skills to share an id", () => {
  expect(checkEditedUnit("vocabulario 2-001-b", "vocabulario 2-001-e")).toBe("");
});

test("ignores the problems of a file that is not selected", () => {
  expect(checkSampleFile(UNIT_PATH, { "hsk2/002-bebidas.txt": "## roto\nfrase: ???" })).toBe("");
});

test.each([
  ["hsk2/lexico.txt", "El léxico tiene 6 palabras y el temario, 200."],
  ["hsk2/plan.txt", "Falta el punto de gramática 148"],
])("compares %s with the syllabus", (filePath, expected) => {
  expect(checkSampleFile(filePath, {})).toContain(expected);
});

test.each([
  ["hsk1/plan.txt", "## 001-saludos | Saludar\npalabras: 我 你 是 不", "Falta la palabra 吗"],
  ["hsk2/009-suelta.txt", "", "El plan del nivel no tiene una unidad"],
  ["extras/otros.txt", "猫 | 貓 | mao1 | sustantivo | gato", "se declara más de una vez"],
  ["extras/otros.txt", "猫猫 | 貓貓 | mao1 | sustantivo | gato", "una sílaba por cada carácter"],
  ["extras/otros.txt", "龙 | 龘 | long2 | sustantivo | dragón", "No hay trazos para 龘"],
  ["drawings/a.svg", '<svg viewBox="0 0 10 10"/>', "necesita viewBox"],
  ["drawings/a.svg", '<path fill="#FF0000"/>', "«#FF0000» no es un color del tema"],
  ["drawings/a.svg", '<path style="stroke: black"/>', "«black» no es un color del tema"],
  ["drawings/a.svg", "<text>人</text>", "no lleva hanzi como texto"],
])("reports %s with the text %j", (filePath, text, expected) => {
  expect(checkSampleFile(filePath, { [filePath]: text })).toContain(expected);
});
