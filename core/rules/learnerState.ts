import type { LearnerState } from "../contract/sync";
import { EMPTY_TOTALS } from "./totals";

export const EMPTY_LEARNER_STATE: LearnerState = {
  revision: 0,
  xp: 0,
  rank: "semilla",
  streakDays: 0,
  longestStreakDays: 0,
  lastStudyDate: null,
  totals: EMPTY_TOTALS,
  badges: [],
  celebratedRewards: [],
  cards: [],
  progress: [],
  studyDays: [],
  practiceRecords: [],
};

export function indexByKey<Item, Key extends keyof Item>(
  items: readonly Item[],
  key: Key,
): Map<Item[Key], Item> {
  return new Map(items.map((item) => [item[key], item]));
}

function mergeByKey<Item>(items: Item[], changedItems: Item[], key: keyof Item): Item[] {
  if (changedItems.length === 0) return items;
  return [...indexByKey([...items, ...changedItems], key).values()];
}

/** Brings `state` up to date with `changes`, a reply to `since: state.revision`. */
export function mergeLearnerState(state: LearnerState, changes: LearnerState): LearnerState {
  return {
    ...changes,
    cards: mergeByKey(state.cards, changes.cards, "wordId"),
    progress: mergeByKey(state.progress, changes.progress, "lessonId"),
    studyDays: mergeByKey(state.studyDays, changes.studyDays, "date"),
    practiceRecords: mergeByKey(state.practiceRecords, changes.practiceRecords, "key"),
  };
}
