import { formatRichText, isPunctuation } from "../../chinese/tokens";
import type { ChoiceItem } from "../../contract/game";
import type { RichText, Sentence } from "../../contract/text";
import { sortBy } from "../collections";
import { createChoiceItem, createProse } from "../games/itemFactory";
import { listMeaningStems } from "../games/spanishStems";
import { getChildId } from "../ids";
import { createRandom } from "../random";

export interface QuestionSource {
  question: RichText;
  answer: RichText;
  distractors: RichText[];
}

const ANSWER_TERM_WEIGHT = 2;

/** The Spanish stems and Chinese words of `text`. */
function listTerms(text: RichText): string[] {
  return text.flatMap((run) =>
    typeof run === "string"
      ? listMeaningStems([run])
      : run.filter((token) => !isPunctuation(token)).map((token) => token.simplified),
  );
}

/** The line that shares most with the question and its answer. Undefined if none stands out. */
function findSupportingLine(source: QuestionSource, lines: Sentence[]): Sentence | undefined {
  const termsByLine = lines.map(({ tokens, spanish }) => new Set(listTerms([tokens, spanish])));
  // A term counts for less the more lines have it.
  const scoreLine = (text: RichText, lineIndex: number): number =>
    listTerms(text)
      .filter((term) => termsByLine[lineIndex]?.has(term))
      .reduce((sum, term) => sum + 1 / termsByLine.filter((terms) => terms.has(term)).length, 0);

  const candidates = lines.flatMap((line, index) => {
    const answerScore = scoreLine(source.answer, index) * ANSWER_TERM_WEIGHT;
    return answerScore > 1 ? { line, score: answerScore + scoreLine(source.question, index) } : [];
  });
  const [best, second] = sortBy(candidates, ({ score }) => -score);
  return best?.score === second?.score ? undefined : best?.line;
}

/** A question on the reading step `stepId`, whose text is `lines`. */
export function buildQuestion(
  source: QuestionSource,
  lines: Sentence[],
  stepId: string,
): ChoiceItem {
  const role = formatRichText(source.question, "simplified");
  const line = findSupportingLine(source, lines);
  return createChoiceItem(
    {
      role,
      wordId: null,
      instruction: "Responde según el texto.",
      prompt: [createProse(...source.question)],
      answer: createProse(...source.answer),
      distractors: source.distractors.map((text) => createProse(...text)),
      explanation: [
        "La respuesta es «",
        ...source.answer,
        "».",
        ...(line ? [" Fíjate en esta línea: ", line.tokens, ` «${line.spanish}»`] : []),
      ],
    },
    { parentId: stepId, random: createRandom(getChildId(stepId, role)) },
  );
}
