import { getLocalDate } from "@tonada/core/rules/calendar";
import { indexByKey } from "@tonada/core/rules/learnerState";
import type { ZonedInstant } from "@tonada/core/rules/scheduler";
import { TOTAL_BY_XP_SOURCE } from "@tonada/core/rules/totals";
import { XP_AMOUNTS, type XpSource } from "@tonada/core/rules/xp";
import { and, eq, type SQL } from "drizzle-orm";
import { v5 as createNameBasedId } from "uuid";
import { equalsAny, splitIntoBatches } from "../database/queries";
import type { LearnerUpdate } from "./LearnerUpdate";
import { xpEvents, type XpEventRow } from "./tables";

/** XP is awarded once per `source` and `key`. */
export interface XpReason {
  source: XpSource;
  key: string;
  lessonId?: string;
}

export interface XpChanges {
  removed: XpEventRow[];
  added: XpEventRow[];
}

function getEventId({ user }: LearnerUpdate, { source, key }: XpReason): string {
  return createNameBasedId(`${source}/${key}`, user.id);
}

/** Of several events for one `reason` the earliest is kept, whichever arrives first. */
export function addXpEvent(
  update: LearnerUpdate,
  reason: XpReason,
  { at, timeZone }: ZonedInstant,
): void {
  const id = getEventId(update, reason);
  const createdAt = new Date(at);
  const previous = update.xpEvents.get(id);
  if (previous && previous.createdAt <= createdAt) return;
  update.xpEvents.set(id, {
    id,
    userId: update.user.id,
    amount: XP_AMOUNTS[reason.source],
    source: reason.source,
    lessonId: reason.lessonId ?? null,
    createdAt,
    localDate: getLocalDate(at, timeZone),
  });
}

export function removeXpEvent(update: LearnerUpdate, reason: XpReason): void {
  update.xpEvents.set(getEventId(update, reason), null);
}

/** The net XP of `changes` under each key, such as a date. */
export function sumXpChanges(
  { removed, added }: XpChanges,
  getKey: (event: XpEventRow) => string,
): Map<string, number> {
  const sums = new Map<string, number>();
  const addAmount = (key: string, amount: number): void => {
    sums.set(key, (sums.get(key) ?? 0) + amount);
  };
  for (const event of removed) addAmount(getKey(event), -event.amount);
  for (const event of added) addAmount(getKey(event), event.amount);
  return sums;
}

function matchEvents({ user }: LearnerUpdate, ids: string[]): SQL | undefined {
  return and(eq(xpEvents.userId, user.id), equalsAny(xpEvents.id, ids));
}

async function findXpChanges(update: LearnerUpdate): Promise<XpChanges> {
  const changes: XpChanges = { removed: [], added: [] };
  if (update.xpEvents.size === 0) return changes;
  const ids = [...update.xpEvents.keys()];
  const storedRows = await update.transaction
    .select()
    .from(xpEvents)
    .where(matchEvents(update, ids));
  const storedEvents = indexByKey(storedRows, "id");
  for (const [id, event] of update.xpEvents) {
    const storedEvent = storedEvents.get(id);
    if (storedEvent && event && storedEvent.createdAt <= event.createdAt) continue;
    if (storedEvent) changes.removed.push(storedEvent);
    if (event) changes.added.push(event);
  }
  return changes;
}

function countEvent({ user, summary }: LearnerUpdate, event: XpEventRow, sign: 1 | -1): void {
  user.xp += sign * event.amount;
  summary.totals[TOTAL_BY_XP_SOURCE[event.source]] += sign;
}

export async function saveXpEvents(update: LearnerUpdate): Promise<XpChanges> {
  const { removed, added } = await findXpChanges(update);
  for (const ids of splitIntoBatches(removed.map(({ id }) => id))) {
    await update.transaction.delete(xpEvents).where(matchEvents(update, ids));
  }
  for (const batch of splitIntoBatches(added))
    await update.transaction.insert(xpEvents).values(batch);
  for (const event of removed) countEvent(update, event, -1);
  for (const event of added) countEvent(update, event, 1);
  return { removed, added };
}
