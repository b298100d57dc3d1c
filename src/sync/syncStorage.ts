import { learnerStateSchema, type LearnerState } from "@tonada/core/contract/sync";
import type { PendingFact } from "@tonada/core/rules/pendingFacts";
import { z } from "zod";
import type { DocumentStore } from "@/src/storage/DocumentStore";
import { readJsonDocument } from "@/src/storage/readJsonDocument";

// Each fact is a document of its own, so that no stored value grows with the queue.
const FACT_KEY_PREFIX = "fact-";
const CHECKPOINT_KEY = "checkpoint";

/** `acknowledgedIds` are the facts that `state` includes but whose documents may still exist. */
const checkpointSchema = z.object({
  state: learnerStateSchema,
  acknowledgedIds: z.array(z.string()),
});

export interface StoredSyncData {
  /** Null before the first sync on this device. */
  serverState: LearnerState | null;
  /** Oldest first. */
  pendingFacts: PendingFact[];
}

export function storePendingFact(store: DocumentStore, pendingFact: PendingFact): Promise<void> {
  return store.setItem(FACT_KEY_PREFIX + pendingFact.fact.id, JSON.stringify(pendingFact));
}

export async function removePendingFacts(
  store: DocumentStore,
  ids: readonly string[],
): Promise<void> {
  await Promise.all(ids.map((id) => store.removeItem(FACT_KEY_PREFIX + id)));
}

/** The checkpoint is written first, so an app killed in between applies no fact twice. */
export async function storeCheckpoint(
  store: DocumentStore,
  checkpoint: z.infer<typeof checkpointSchema>,
): Promise<void> {
  await store.setItem(CHECKPOINT_KEY, JSON.stringify(checkpoint));
  await removePendingFacts(store, checkpoint.acknowledgedIds);
}

export async function loadSyncData(store: DocumentStore): Promise<StoredSyncData> {
  // A checkpoint in an older app version's shape is dropped; the next sync replaces it.
  const checkpoint = checkpointSchema.safeParse(await readJsonDocument(store, CHECKPOINT_KEY)).data;
  await removePendingFacts(store, checkpoint?.acknowledgedIds ?? []);

  // Fact ids are UUIDv7, so the keys sort by time.
  const factKeys = (await store.listKeys()).filter((key) => key.startsWith(FACT_KEY_PREFIX)).sort();
  const documents = await Promise.all(
    factKeys.map((key) => readJsonDocument<PendingFact>(store, key)),
  );
  return {
    serverState: checkpoint?.state ?? null,
    pendingFacts: documents.filter((document) => document !== null),
  };
}
