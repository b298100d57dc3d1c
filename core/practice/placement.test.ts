import { expect, it } from "vitest";
import { listSeededContexts, pool } from "../../test/support/realCourse";
import {
  chooseNextQuestion,
  MAX_PLACEMENT_QUESTION_COUNT,
  proposeLevelId,
  type PlacementAnswer,
} from "./placement";
import {
  drawPlacementQuestions,
  QUESTIONS_PER_LEVEL,
  TESTED_LEVEL_IDS,
} from "./placementQuestions";

const questions = drawPlacementQuestions({
  ...listSeededContexts()[0]!,
  lastTaughtOrder: Infinity,
});

function takeTest(isCorrectAt: (index: number) => boolean): PlacementAnswer[] {
  const answers: PlacementAnswer[] = [];
  for (;;) {
    const question = chooseNextQuestion(questions, answers);
    if (!question) return answers;
    answers.push({ question, isCorrect: isCorrectAt(answers.length) });
  }
}

it("draws a full set of questions for each tested level", () => {
  expect(questions).toHaveLength(TESTED_LEVEL_IDS.length * QUESTIONS_PER_LEVEL);
});

it("asks about words of the question's own level", () => {
  for (const { levelId, item } of questions.filter((question) => question.levelId > 0)) {
    expect(pool.findWord(item.wordId)?.levelId).toBe(levelId);
  }
});

it("proposes HSK 0 when no answer is right", () => {
  expect(proposeLevelId(takeTest(() => false))).toBe(0);
});

it("proposes HSK 5 when every answer is right", () => {
  expect(proposeLevelId(takeTest(() => true))).toBe(5);
});

it("ends at the limit when the answers are inconsistent", () => {
  expect(takeTest((index) => index % 3 > 0).length).toBeLessThanOrEqual(
    MAX_PLACEMENT_QUESTION_COUNT,
  );
});
