import { expect, test } from "vitest";
import { buildTokens } from "../../../test/support/tokens";
import { formatRichText } from "../../chinese/tokens";
import type { RichText } from "../../contract/text";
import { buildQuestion } from "./buildQuestion";

const LINES = [
  { id: "1", tokens: buildTokens("我", "喝", "茶"), spanish: "Bebo té." },
  { id: "2", tokens: buildTokens("我", "有", "猫"), spanish: "Tengo un gato." },
];

function buildItem(answer: RichText) {
  return buildQuestion({ question: ["¿Qué?"], answer, distractors: [["a"], ["b"]] }, LINES, "step");
}

test("tracks the answer through the shuffle", () => {
  const { options, answerIndex } = buildItem(["Un gato"]);
  expect(options[answerIndex]).toEqual({ kind: "prose", text: ["Un gato"] });
});

test.each([
  [["Un gato"], "La respuesta es «Un gato». Fíjate en esta línea: 我有猫 «Tengo un gato.»"],
  [[buildTokens("茶")], "La respuesta es «茶». Fíjate en esta línea: 我喝茶 «Bebo té.»"],
  [["Una mascota"], "La respuesta es «Una mascota»."],
])("quotes a line only when one supports the answer: %#", (answer, expected) => {
  expect(formatRichText(buildItem(answer).explanation, "simplified")).toBe(expected);
});
