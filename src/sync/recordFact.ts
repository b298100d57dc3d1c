import type { Fact, FactDraft } from "@tonada/core/contract/fact";
import type { LessonBundle } from "@tonada/core/contract/lesson";
import { gradeFact, type PendingFact } from "@tonada/core/rules/pendingFacts";
import { v7 as createTimeOrderedId } from "uuid";
import { getDeviceTimeZone } from "@/src/clock/deviceTimeZone";
import { showNotice } from "@/src/components/kit/Notice";
import { i18n } from "@/src/i18n/i18n";
import { useSyncStore } from "./syncSession";

export function createFact(draft: FactDraft): Fact {
  const at = new Date().toISOString();
  return { ...draft, id: createTimeOrderedId(), at, timeZone: getDeviceTimeZone() };
}

export async function enqueueFact(pendingFact: PendingFact): Promise<void> {
  const { session } = useSyncStore.getState();
  if (session === null) throw new Error(`No sync session for fact ${pendingFact.fact.type}`);
  await session.queue.addFact(pendingFact);
  session.scheduler.requestSync();
}

/**
 * Resolves once the fact is stored on the device, and rejects if it could not be.
 * `gameAnswered` and `lessonFinished` need `bundle` to count before they reach the server.
 */
export function recordFact(
  draft: FactDraft,
  bundle?: Pick<LessonBundle, "lesson" | "games">,
): Promise<void> {
  const fact = createFact(draft);
  const outcome = bundle ? gradeFact(fact, { ...bundle.lesson, games: bundle.games }) : {};
  return enqueueFact({ fact, outcome });
}

export function showStorageFailure(): void {
  showNotice(i18n.t("sync.storageFailed"), "danger");
}
