import { factSchema, type Fact } from "@tonada/core/contract/fact";
import type { FactResult, SyncRequest } from "@tonada/core/contract/sync";
import { getLocalDate } from "@tonada/core/rules/calendar";
import { clamp } from "date-fns/clamp";
import { and, eq } from "drizzle-orm";
import { validate as isUuid } from "uuid";
import { equalsAny } from "../database/queries";
import { ApiError } from "../http/ApiError";
import { parseInput } from "../http/parseInput";
import { handleFact } from "./handlers/handleFact";
import type { LearnerUpdate } from "./LearnerUpdate";
import { facts } from "./tables";

/** An earlier time can only come from a clock that was reset. */
const EARLIEST_FACT_TIME = new Date("2000-01-01T00:00:00Z");

/** The result's `at` is in UTC, so the times of facts compare as strings. */
function parseFact(item: unknown, now: Date): Fact {
  const fact = parseInput(factSchema, item);
  return { ...fact, at: clamp(fact.at, { start: EARLIEST_FACT_TIME, end: now }).toISOString() };
}

async function findStoredIds(
  { transaction, user }: LearnerUpdate,
  ids: string[],
): Promise<Set<string>> {
  const rows = await transaction
    .select({ id: facts.id })
    .from(facts)
    .where(and(eq(facts.userId, user.id), equalsAny(facts.id, ids.filter(isUuid))));
  return new Set(rows.map(({ id }) => id));
}

async function storeFacts({ transaction, user }: LearnerUpdate, newFacts: Fact[]): Promise<void> {
  if (newFacts.length === 0) return;
  const rows = newFacts.map((fact) => ({
    userId: user.id,
    id: fact.id,
    wordId: "wordId" in fact ? fact.wordId : null,
    fact,
  }));
  await transaction.insert(facts).values(rows);

  const { at, timeZone } = newFacts.reduce((latest, fact) => (fact.at < latest.at ? latest : fact));
  if (getLocalDate(at, timeZone) >= (user.lastStudyDate ?? "")) user.timeZone = timeZone;
}

/** Applies each new, valid item, and returns one result per item. */
export async function applyItems(
  update: LearnerUpdate,
  items: SyncRequest["items"],
): Promise<FactResult[]> {
  const storedIds = await findStoredIds(
    update,
    items.map(({ id }) => id),
  );
  const newFacts = new Map<string, Fact>();
  const results: FactResult[] = [];
  for (const item of items) {
    try {
      const fact = parseFact(item, update.now);
      if (!storedIds.has(fact.id) && !newFacts.has(fact.id)) {
        await handleFact(update, fact);
        newFacts.set(fact.id, fact);
      }
      results.push({ id: item.id, status: 200 });
    } catch (error) {
      if (!(error instanceof ApiError) || error.statusCode >= 500) throw error;
      results.push({ id: item.id, status: error.statusCode, message: error.message });
    }
  }
  await storeFacts(update, [...newFacts.values()]);
  return results;
}
