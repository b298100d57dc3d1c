import { LEVEL_IDS } from "../contract/level";
import { sortBy, sumBy } from "../course/collections";

// A learner "of level L" should start there: they know every level below L, and not L itself.

export const MAX_PLACEMENT_QUESTION_COUNT = 24;
/** The test ends once one level is this probable. Lowering it shortens the test. */
const STOP_PROBABILITY = 0.995;

/** The chance of a right answer, by the question's level relative to the learner's. */
const RIGHT_ANSWER_CHANCES = { below: 0.88, same: 0.4, above: 0.28 };

interface LevelQuestion {
  levelId: number;
}

export interface PlacementAnswer {
  question: LevelQuestion;
  isCorrect: boolean;
}

function getRightAnswerChance(question: LevelQuestion, learnerLevelId: number): number {
  if (question.levelId === learnerLevelId) return RIGHT_ANSWER_CHANCES.same;
  return RIGHT_ANSWER_CHANCES[question.levelId < learnerLevelId ? "below" : "above"];
}

/** Bayes' rule, with every level equally probable at first. */
function estimateLevels(
  answers: readonly PlacementAnswer[],
): { levelId: number; probability: number }[] {
  const levels = LEVEL_IDS.map((levelId) => ({
    levelId,
    likelihood: answers.reduce((product, { question, isCorrect }) => {
      const chance = getRightAnswerChance(question, levelId);
      return product * (isCorrect ? chance : 1 - chance);
    }, 1),
  }));
  const total = sumBy(levels, ({ likelihood }) => likelihood);
  return levels.map(({ levelId, likelihood }) => ({ levelId, probability: likelihood / total }));
}

/** An unasked question of the level that is most in doubt. Undefined when the test is over. */
export function chooseNextQuestion<Question extends LevelQuestion>(
  questions: readonly Question[],
  answers: readonly PlacementAnswer[],
): Question | undefined {
  const estimates = estimateLevels(answers);
  const isDecided = estimates.some(({ probability }) => probability >= STOP_PROBABILITY);
  if (isDecided || answers.length >= MAX_PLACEMENT_QUESTION_COUNT) return undefined;

  const getKnownProbability = (question: Question): number =>
    sumBy(estimates, ({ levelId, probability }) => (levelId > question.levelId ? probability : 0));
  const askedQuestions = new Set(answers.map(({ question }) => question));
  const unaskedQuestions = questions.filter((question) => !askedQuestions.has(question));
  return sortBy(unaskedQuestions, (question) => Math.abs(getKnownProbability(question) - 0.5))[0];
}

export function proposeLevelId(answers: readonly PlacementAnswer[]): number {
  return sortBy(estimateLevels(answers), ({ probability }) => -probability)[0]?.levelId ?? 0;
}
