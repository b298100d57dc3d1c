import { listIndexes, sumBy } from "@tonada/core/course/collections";
import { DISTRACTOR_COUNT } from "@tonada/core/course/games/itemFactory";
import { createRandom, type Random } from "@tonada/core/course/random";
import {
  chooseNextQuestion,
  proposeLevelId,
  type PlacementAnswer,
} from "@tonada/core/practice/placement";
import { QUESTIONS_PER_LEVEL, TESTED_LEVEL_IDS } from "@tonada/core/practice/placementQuestions";
import { NIL as NIL_UUID } from "uuid";

/** The share of known questions that a simulated learner still gets wrong. */
const SLIP_PERCENT = 10;

const QUESTIONS = TESTED_LEVEL_IDS.flatMap((levelId) =>
  listIndexes(QUESTIONS_PER_LEVEL).map(() => ({ levelId })),
);

/** Knows every level below `levelId`, and guesses at whatever they do not know. */
export interface SimulatedLearner {
  levelId: number;
  /** How much of `levelId` itself they know already. */
  ownLevelPercent: number;
}

function simulateAnswer(learner: SimulatedLearner, levelId: number, random: Random): boolean {
  const isKnown =
    levelId === learner.levelId
      ? random.pickIndex(100) < learner.ownLevelPercent
      : levelId < learner.levelId;
  return isKnown
    ? random.pickIndex(100) >= SLIP_PERCENT
    : random.pickIndex(DISTRACTOR_COUNT + 1) === 0;
}

function simulateTest(learner: SimulatedLearner, random: Random): PlacementAnswer[] {
  const answers: PlacementAnswer[] = [];
  let question = chooseNextQuestion(QUESTIONS, answers);
  while (question) {
    answers.push({ question, isCorrect: simulateAnswer(learner, question.levelId, random) });
    question = chooseNextQuestion(QUESTIONS, answers);
  }
  return answers;
}

export function simulatePlacement(
  learner: SimulatedLearner,
  testCount: number,
): { accuracy: number; meanQuestionCount: number } {
  const random = createRandom(NIL_UUID);
  const tests = listIndexes(testCount).map(() => simulateTest(learner, random));
  const rightTests = tests.filter((answers) => proposeLevelId(answers) === learner.levelId);
  return {
    accuracy: rightTests.length / testCount,
    meanQuestionCount: sumBy(tests, (answers) => answers.length) / testCount,
  };
}
