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

/** A line must have more than this share of the answer's terms to be quoted. */
const MIN_ANSWER_COVERAGE = 0.5;

/** The Spanish stems and Chinese words of `text`, without the commonest particles. */
function listTerms(text: RichText): string[] {
  return text.flatMap((run) => {
    if (typeof run === "string") return listMeaningStems([run]);
    const words = run.filter((token) => !isPunctuation(token)).map((token) => token.simplified);
    return words.filter((word) => word !== "的" && word !== "了");
  });
}

function calculateCoverage(text: RichText, lineTerms: readonly string[]): number {
  const terms = listTerms(text);
  return terms.filter((term) => lineTerms.includes(term)).length / Math.max(terms.length, 1);
}

/** The line that shares most with the question and its answer. Undefined if none stands out. */
function findSupportingLine(source: QuestionSource, lines: Sentence[]): Sentence | undefined {
  const candidates = lines.flatMap((line) => {
    const lineTerms = listTerms([line.tokens, line.spanish]);
    const answerCoverage = calculateCoverage(source.answer, lineTerms);
    if (answerCoverage <= MIN_ANSWER_COVERAGE) return [];
    return { line, score: answerCoverage + calculateCoverage(source.question, lineTerms) };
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
