import type { ChoiceItem } from "../contract/game";
import { buildBlankItem } from "../course/games/blankItems";
import { buildMeaningItem } from "../course/games/wordItems";
import type { Random } from "../course/random";
import { listTaughtWords, type Candidate, type ExamContext, type ExamLesson } from "./candidate";
import { listSentenceItems } from "./sentenceItems";

export function listWordMeaningCandidates(lesson: ExamLesson, context: ExamContext): Candidate[] {
  return listTaughtWords(lesson, context).map((word) => ({
    topic: word.id,
    buildItem: () => buildMeaningItem(word, context),
  }));
}

/** Keeps the gaps that the lesson's game chose, and draws new wrong options. */
export function listBlankCandidates(lesson: ExamLesson, context: ExamContext): Candidate[] {
  return listSentenceItems(lesson, "fillBlank").flatMap(({ item, sentence }) => {
    const blankIndex = item.prompt.find((content) => content.kind === "text")?.blankIndex;
    if (blankIndex === undefined) return [];
    return { topic: sentence.id, buildItem: () => buildBlankItem(sentence, blankIndex, context) };
  });
}

function shuffleOptions(item: ChoiceItem, random: Random): ChoiceItem {
  const options = random.shuffle(item.options);
  const answerIndex = options.findIndex((option) => option === item.options[item.answerIndex]);
  return { ...item, options, answerIndex };
}

export function listPassageCandidates(lesson: ExamLesson, { random }: ExamContext): Candidate[] {
  const readingSteps = lesson.steps.filter((step) => step.kind === "reading");
  return readingSteps.flatMap(({ id, lines, questions }) => {
    const passage = lines.map(({ speaker, sentenceId }) => ({
      speaker,
      tokens: lesson.sentences.find((sentence) => sentence.id === sentenceId)?.tokens ?? [],
    }));
    return questions.map((question) => ({
      topic: id,
      passage,
      buildItem: () => shuffleOptions(question, random),
    }));
  });
}
