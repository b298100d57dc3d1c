import type { LearnerState, ReviewCard } from "@tonada/core/contract/sync";
import { listDueCards } from "@tonada/core/rules/reviewQueue";
import { getCurrentStreakDays } from "@tonada/core/rules/streak";
import { useMemo } from "react";
import { useNow, useToday } from "@/src/clock/useNow";
import { useFocusedSyncStore } from "./useFocusedSyncStore";

/** The server's last state with the pending facts applied, and today's streak. */
export function useLearnerState(): LearnerState {
  const state = useFocusedSyncStore((store) => store.learnerState);
  const streakDays = getCurrentStreakDays(state, useToday());
  return useMemo(() => ({ ...state, streakDays }), [state, streakDays]);
}

export function usePendingFactCount(): number {
  return useFocusedSyncStore((store) => store.pendingCount);
}

/** Most overdue first. */
export function useDueCards(): ReviewCard[] {
  const cards = useFocusedSyncStore((store) => store.learnerState.cards);
  const now = useNow();
  return useMemo(() => listDueCards(cards, now), [cards, now]);
}
