import { focusManager, onlineManager } from "@tanstack/react-query";
import { syncEndpoint, type LearnerState, type SyncResponse } from "@tonada/core/contract/sync";
import { EMPTY_LEARNER_STATE } from "@tonada/core/rules/learnerState";
import { useEffect } from "react";
import { create } from "zustand";
import { callEndpoint } from "@/src/api/client";
import { invalidateExamOverviews } from "@/src/api/exams";
import { invalidateLeaderboards } from "@/src/api/leaderboards";
import { usePreferences } from "@/src/settings/preferences";
import { createDocumentStore } from "@/src/storage/createDocumentStore";
import type { DocumentStore } from "@/src/storage/DocumentStore";
import { SyncQueue } from "./SyncQueue";
import { SyncScheduler } from "./SyncScheduler";

interface SyncSession {
  userId: string;
  queue: SyncQueue;
  scheduler: SyncScheduler;
}

export interface SyncStore {
  /** Null while nobody is signed in. */
  session: SyncSession | null;
  learnerState: LearnerState;
  pendingCount: number;
  hasLastSyncFailed: boolean;
}

export const useSyncStore = create<SyncStore>(() => ({
  session: null,
  learnerState: EMPTY_LEARNER_STATE,
  pendingCount: 0,
  hasLastSyncFailed: false,
}));

/** Each account has its own, so unsent study survives a sign-out and reaches only its owner. */
export function createAccountStore(userId: string): DocumentStore {
  return createDocumentStore(`sync-${userId}`);
}

async function startSyncSession(userId: string, signal: AbortSignal): Promise<void> {
  function publishState(changes: Partial<SyncStore> = {}): void {
    if (signal.aborted) return;
    const { state: learnerState, pendingCount } = queue;
    useSyncStore.setState({ learnerState, pendingCount, ...changes });
  }

  function handleResponse({ results, preferences }: SyncResponse): void {
    if (signal.aborted) return;
    publishState({ hasLastSyncFailed: false });
    if (!queue.hasPendingPreferences) usePreferences.setState(preferences);
    if (results.length === 0) return;
    void invalidateLeaderboards();
    void invalidateExamOverviews();
  }

  const queue = await SyncQueue.open({
    store: createAccountStore(userId),
    sendRequest: (request) =>
      callEndpoint(syncEndpoint, { body: { ...request, userId } }, { signal }),
    onChange: publishState,
    onResponse: handleResponse,
  });
  if (signal.aborted) return;

  const scheduler = new SyncScheduler(() =>
    queue.flush().catch((error: unknown) => {
      publishState({ hasLastSyncFailed: true });
      throw error;
    }),
  );
  const syncWhenActive = (isActive: boolean): void => {
    if (isActive) void scheduler.syncNow();
  };
  signal.addEventListener("abort", onlineManager.subscribe(syncWhenActive));
  signal.addEventListener("abort", focusManager.subscribe(syncWhenActive));
  signal.addEventListener("abort", () => scheduler.stop());

  // A new device waits for its first reply, so that it does not show an empty history.
  if (queue.hasServerState) void scheduler.syncNow();
  else await scheduler.syncNow();
  publishState({ session: { userId, queue, scheduler } });
}

/** Keeps `userId`'s study in sync while mounted. True once their state is loaded. */
export function useSyncSession(userId: string | undefined): boolean {
  useEffect(() => {
    if (userId === undefined) return undefined;
    const controller = new AbortController();
    void startSyncSession(userId, controller.signal);
    return () => {
      controller.abort();
      useSyncStore.setState(useSyncStore.getInitialState());
    };
  }, [userId]);

  return useSyncStore(({ session }) => session !== null && session.userId === userId);
}

/** Resolves when the attempt ends, whether it worked or not. */
export async function syncNow(): Promise<void> {
  await useSyncStore.getState().session?.scheduler.syncNow();
}
