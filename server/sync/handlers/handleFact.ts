import type { FactOfType, FactType } from "@tonada/core/contract/fact";
import type { LearnerUpdate } from "../LearnerUpdate";
import { storePracticeRecord } from "../practiceRecords";
import { handleRatingFact, handleWordAdded } from "./cardHandlers";
import { handleHandwritingAttempted } from "./handwritingHandler";
import { handleAnswerFact, handleLessonFinished, handleLessonRecordFact } from "./lessonHandlers";
import { handlePreferenceSet, handleRewardsCelebrated } from "./profileHandlers";

/**
 * A handler runs once per fact, and must reach the same state in any order of facts. To refuse its
 * fact it throws a 4xx `ApiError`, before it has changed anything.
 */
type FactHandlers = {
  [Type in FactType]: (update: LearnerUpdate, fact: FactOfType<Type>) => void | Promise<void>;
};

const FACT_HANDLERS: FactHandlers = {
  gameAnswered: handleAnswerFact,
  itemPractised: handleAnswerFact,
  mistakeDismissed: handleLessonRecordFact,
  lessonSaved: handleLessonRecordFact,
  examPlanSet: storePracticeRecord,
  lessonFinished: handleLessonFinished,
  handwritingAttempted: handleHandwritingAttempted,
  wordAdded: handleWordAdded,
  cardRated: handleRatingFact,
  ratingUndone: handleRatingFact,
  preferenceSet: handlePreferenceSet,
  rewardsCelebrated: handleRewardsCelebrated,
};

export async function handleFact<Type extends FactType>(
  update: LearnerUpdate,
  fact: FactOfType<Type> & { type: Type },
): Promise<void> {
  await FACT_HANDLERS[fact.type](update, fact);
}
