import type { Fact } from "@tonada/core/contract/fact";
import type { PracticeRecord } from "@tonada/core/contract/practiceRecord";
import { createPracticeRecord, isNewerRecord } from "@tonada/core/practice/practiceRecords";
import type { FactOutcome } from "@tonada/core/rules/pendingFacts";
import { and, eq, gt } from "drizzle-orm";
import type { Queryable } from "../database/database";
import { getSyncedColumns, type LearnerUpdate } from "./LearnerUpdate";
import { practiceRecords } from "./tables";

/** The records changed after the revision `since`. */
export async function listPracticeRecords(
  database: Queryable,
  userId: string,
  since: number,
): Promise<PracticeRecord[]> {
  const rows = await database
    .select({ record: practiceRecords.record })
    .from(practiceRecords)
    .where(and(eq(practiceRecords.userId, userId), gt(practiceRecords.revision, since)));
  return rows.map(({ record }) => record);
}

/** Stores the record that `fact` sets, unless a later fact has set it already. */
export async function storePracticeRecord(
  update: LearnerUpdate,
  fact: Fact,
  outcome: FactOutcome = {},
): Promise<void> {
  const record = createPracticeRecord(fact, outcome);
  if (record === null) return;
  const { transaction, user } = update;
  const [storedRow] = await transaction
    .select()
    .from(practiceRecords)
    .where(and(eq(practiceRecords.userId, user.id), eq(practiceRecords.key, record.key)));
  if (!isNewerRecord(record, storedRow?.record)) return;

  const row = { ...getSyncedColumns(update), key: record.key, record };
  await transaction
    .insert(practiceRecords)
    .values(row)
    .onConflictDoUpdate({ target: [practiceRecords.userId, practiceRecords.key], set: row });
}
