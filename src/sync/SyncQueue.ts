import {
  syncResponseSchema,
  type LearnerState,
  type SyncRequest,
  type SyncResponse,
} from "@tonada/core/contract/sync";
import { EMPTY_LEARNER_STATE, mergeLearnerState } from "@tonada/core/rules/learnerState";
import { applyPendingFacts, type PendingFact } from "@tonada/core/rules/pendingFacts";
import { HttpStatusCode, isAxiosError } from "axios";
import type { DocumentStore } from "@/src/storage/DocumentStore";
import {
  loadSyncData,
  removePendingFacts,
  storeCheckpoint,
  storePendingFact,
  type StoredSyncData,
} from "./syncStorage";

const BATCH_SIZE = 200;

export interface SyncQueueOptions {
  /** The store of one account. */
  store: DocumentStore;
  sendRequest: (request: SyncRequest) => Promise<unknown>;
  /** Called when `state` or `pendingCount` changes. */
  onChange?: () => void;
  onResponse?: (response: SyncResponse) => void;
}

/** One account's unsent facts, and the server's last state with those facts applied. */
export class SyncQueue {
  state = EMPTY_LEARNER_STATE;
  private serverState: LearnerState | null;
  private pendingFacts: PendingFact[];
  private readonly factsBeingStored = new Set<PendingFact>();
  private activeFlush: Promise<void> | null = null;

  static async open(options: SyncQueueOptions): Promise<SyncQueue> {
    return new SyncQueue(options, await loadSyncData(options.store));
  }

  private constructor(
    private readonly options: SyncQueueOptions,
    storedData: StoredSyncData,
  ) {
    this.serverState = storedData.serverState;
    this.pendingFacts = storedData.pendingFacts;
    this.rebuildState();
  }

  get pendingCount(): number {
    return this.pendingFacts.length;
  }

  get hasServerState(): boolean {
    return this.serverState !== null;
  }

  get hasPendingPreferences(): boolean {
    const unsentFacts = [...this.pendingFacts, ...this.factsBeingStored];
    return unsentFacts.some(({ fact }) => fact.type === "preferenceSet");
  }

  /** The fact shows in `state` only once it is stored. */
  async addFact(pendingFact: PendingFact): Promise<void> {
    this.factsBeingStored.add(pendingFact);
    try {
      await storePendingFact(this.options.store, pendingFact);
    } finally {
      this.factsBeingStored.delete(pendingFact);
    }
    this.pendingFacts.push(pendingFact);
    this.state = applyPendingFacts(this.state, [pendingFact], new Date());
    this.options.onChange?.();
  }

  /** Sends every pending fact and reads the server's state. On failure the facts stay queued. */
  flush(): Promise<void> {
    this.activeFlush ??= this.sendAllBatches().finally(() => (this.activeFlush = null));
    return this.activeFlush;
  }

  private async sendAllBatches(): Promise<void> {
    do {
      await this.sendBatch(this.pendingFacts.slice(0, BATCH_SIZE));
    } while (this.pendingFacts.length > 0);
  }

  private async sendBatch(batch: PendingFact[]): Promise<void> {
    const request = { items: batch.map(({ fact }) => fact), since: this.serverState?.revision };
    try {
      // Parsed, because a captive portal answers 200 with a page of its own.
      const response = syncResponseSchema.parse(await this.options.sendRequest(request));
      await this.acceptResponse(response);
    } catch (error) {
      if (!isAxiosError(error) || error.status !== HttpStatusCode.PayloadTooLarge) throw error;
      await this.sendFirstHalf(batch);
    }
  }

  private async sendFirstHalf(batch: PendingFact[]): Promise<void> {
    if (batch.length > 1) return this.sendBatch(batch.slice(0, Math.floor(batch.length / 2)));
    const ids = batch.map(({ fact }) => fact.id);
    console.warn(`Dropped fact ${ids.join()}: status 413`);
    await removePendingFacts(this.options.store, ids);
    this.removeFacts(ids);
  }

  private async acceptResponse(response: SyncResponse): Promise<void> {
    for (const { id, status, message } of response.results) {
      if (status >= 400) console.warn(`Dropped fact ${id}: status ${status}, ${message}`);
    }
    const acknowledgedIds = response.results.map(({ id }) => id);
    const baseState = (response.isPartial && this.serverState) || EMPTY_LEARNER_STATE;
    const state = mergeLearnerState(baseState, response.state);
    await storeCheckpoint(this.options.store, { state, acknowledgedIds });
    this.serverState = state;
    this.removeFacts(acknowledgedIds);
    this.options.onResponse?.(response);
  }

  private removeFacts(ids: string[]): void {
    const removedIds = new Set(ids);
    this.pendingFacts = this.pendingFacts.filter(({ fact }) => !removedIds.has(fact.id));
    this.rebuildState();
    this.options.onChange?.();
  }

  private rebuildState(): void {
    const serverState = this.serverState ?? EMPTY_LEARNER_STATE;
    this.state = applyPendingFacts(serverState, this.pendingFacts, new Date());
  }
}
