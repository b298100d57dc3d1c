import type { Fact, FactOfType, FactType } from "../contract/fact";
import type { PracticeRecord } from "../contract/practiceRecord";
import type { LearnerState, LessonProgress, ReviewCard, StudyDay } from "../contract/sync";
import { createPracticeRecord, isNewerRecord } from "../practice/practiceRecords";
import { isAnswerCorrect, listLessonItems } from "./answers";
import { listEarnedBadges, mergeCelebratedRewards } from "./badges";
import { getLocalDate } from "./calendar";
import {
  createLessonProgress,
  gradeRun,
  mergeLessonProgress,
  type RunOutcome,
} from "./lessonProgress";
import type { GradableContent } from "./lessonScore";
import { ListDraft } from "./ListDraft";
import { createCard, rateCard, type ZonedInstant } from "./scheduler";
import { calculateStreak } from "./streak";
import { addHandwritingToTotals, addProgressToTotals, TOTAL_BY_XP_SOURCE } from "./totals";
import { getRank, XP_AMOUNTS, type XpSource } from "./xp";

/** What the app needs to apply a fact without the lesson or the card's history. Never sent. */
export interface FactOutcome {
  answer?: { levelId: number; isCorrect: boolean };
  run?: RunOutcome & { levelId: number };
  undo?: { previousCard: ReviewCard; ratedAt: ZonedInstant };
}

/** A fact that the server has not acknowledged yet. */
export interface PendingFact {
  fact: Fact;
  outcome: FactOutcome;
}

export type GradableLesson = GradableContent & { levelId: number };

export function gradeFact(fact: Fact, lesson: GradableLesson): FactOutcome {
  const { levelId } = lesson;
  if (fact.type === "lessonFinished")
    return { run: { ...gradeRun(lesson, fact.results), levelId } };
  if (fact.type !== "gameAnswered" && fact.type !== "itemPractised") return {};
  const item = listLessonItems(lesson).find(({ id }) => id === fact.itemId);
  return item ? { answer: { levelId, isCorrect: isAnswerCorrect(item, fact.answer) } } : {};
}

/** A mutable copy of the state. */
interface StateDraft extends Omit<
  LearnerState,
  "cards" | "progress" | "studyDays" | "practiceRecords"
> {
  cards: ListDraft<ReviewCard, "wordId">;
  progress: ListDraft<LessonProgress, "lessonId">;
  studyDays: ListDraft<StudyDay, "date">;
  practiceRecords: ListDraft<PracticeRecord, "key">;
}

/** `eventCount` is -1 to take an XP event back. */
function addXp(draft: StateDraft, source: XpSource, instant: ZonedInstant, eventCount = 1): void {
  const amount = XP_AMOUNTS[source] * eventCount;
  const date = getLocalDate(instant.at, instant.timeZone);
  draft.xp += amount;
  draft.totals[TOTAL_BY_XP_SOURCE[source]] += eventCount;
  draft.studyDays.setItem({ date, xp: (draft.studyDays.getItem(date)?.xp ?? 0) + amount });
}

function addCard(draft: StateDraft, wordId: string, instant: ZonedInstant): void {
  if (draft.cards.getItem(wordId)) return;
  draft.cards.setItem(createCard(wordId, instant));
  draft.totals.cardCount += 1;
}

function addProgress(draft: StateDraft, progress: LessonProgress): void {
  const previous = draft.progress.getItem(progress.lessonId);
  const next = mergeLessonProgress(previous, progress);
  draft.progress.setItem(next);
  draft.totals = addProgressToTotals(draft.totals, previous, next);
}

function addPracticeRecord(draft: StateDraft, fact: Fact, outcome: FactOutcome): void {
  const record = createPracticeRecord(fact, outcome);
  if (record && isNewerRecord(record, draft.practiceRecords.getItem(record.key))) {
    draft.practiceRecords.setItem(record);
  }
}

type FactReducers = {
  [Type in FactType]: (draft: StateDraft, fact: FactOfType<Type>, outcome: FactOutcome) => void;
};

const FACT_REDUCERS: FactReducers = {
  gameAnswered(draft, fact, { answer }) {
    if (answer === undefined) return;
    addProgress(draft, createLessonProgress(fact, answer.levelId));
    addPracticeRecord(draft, fact, { answer });
    if (answer.isCorrect) addXp(draft, "game", fact);
  },
  itemPractised(draft, fact, outcome) {
    addPracticeRecord(draft, fact, outcome);
    if (outcome.answer?.isCorrect) addXp(draft, "game", fact);
  },
  mistakeDismissed: addPracticeRecord,
  lessonSaved: addPracticeRecord,
  examPlanSet: addPracticeRecord,
  lessonFinished(draft, fact, { run }) {
    if (run === undefined) return;
    const wasDone = draft.progress.getItem(fact.lessonId)?.status === "done";
    if (run.passed && !wasDone) addXp(draft, "lesson", fact);
    addProgress(draft, createLessonProgress(fact, run.levelId, run));
    for (const wordId of run.learnedWordIds) addCard(draft, wordId, fact);
  },
  handwritingAttempted(draft, fact, outcome) {
    addPracticeRecord(draft, fact, outcome);
    draft.totals = addHandwritingToTotals(draft.totals, fact.strokeResults);
  },
  wordAdded(draft, fact) {
    addCard(draft, fact.wordId, fact);
  },
  cardRated(draft, fact) {
    const card = draft.cards.getItem(fact.wordId);
    const ratedCard = card && rateCard(card, fact);
    if (!ratedCard) return;
    draft.cards.setItem(ratedCard);
    addXp(draft, "review", fact);
  },
  ratingUndone(draft, fact, { undo }) {
    if (undo === undefined || draft.cards.getItem(fact.wordId)?.lastRatingId !== fact.ratingId)
      return;
    draft.cards.setItem(undo.previousCard);
    addXp(draft, "review", undo.ratedAt, -1);
  },
  rewardsCelebrated(draft, fact) {
    draft.celebratedRewards = mergeCelebratedRewards(draft.celebratedRewards, fact.rewards);
  },
  preferenceSet() {
    // Preferences are not part of the learner state.
  },
};

function reduceFact<Type extends FactType>(
  draft: StateDraft,
  fact: FactOfType<Type> & { type: Type },
  outcome: FactOutcome,
): void {
  FACT_REDUCERS[fact.type](draft, fact, outcome);
}

/**
 * The state that the server will reach once it has `pendingFacts`, given oldest first. The result's
 * `streakDays` ends at `lastStudyDate`; `getCurrentStreakDays` gives today's.
 */
export function applyPendingFacts(
  state: LearnerState,
  pendingFacts: readonly PendingFact[],
  now: Date,
): LearnerState {
  const draft: StateDraft = {
    ...state,
    totals: { ...state.totals },
    cards: new ListDraft(state.cards, "wordId"),
    progress: new ListDraft(state.progress, "lessonId"),
    studyDays: new ListDraft(state.studyDays, "date"),
    practiceRecords: new ListDraft(state.practiceRecords, "key"),
  };
  for (const { fact, outcome } of pendingFacts) reduceFact(draft, fact, outcome);

  const studyDays = draft.studyDays.listItems();
  const streak = calculateStreak(studyDays);
  return {
    ...draft,
    ...streak,
    rank: getRank(draft.xp),
    badges: listEarnedBadges({ ...streak, totals: draft.totals }, state.badges, now),
    cards: draft.cards.listItems(),
    progress: draft.progress.listItems(),
    studyDays,
    practiceRecords: draft.practiceRecords.listItems(),
  };
}
