import { eq } from "drizzle-orm";
import type { PgColumn, PgTable } from "drizzle-orm/pg-core";
import type { ServerContext } from "../context";
import { diplomas } from "../diplomas/tables";
import { entitlementPeriods } from "../entitlements/tables";
import { exportSittings } from "../exams/exportSittings";
import { pronunciationAttempts } from "../pronunciation/tables";
import { reports } from "../reports/tables";
import {
  facts,
  handwritingAttempts,
  learnerSummaries,
  lessonProgress,
  practiceRecords,
  reviewCards,
  studyDays,
  xpEvents,
} from "../sync/tables";
import { getAccount } from "../users/account";
import type { UserRow } from "../users/tables";

/** Listed by name, so that a table of credentials or answer keys is never exported by accident. */
const EXPORTED_TABLES: Record<string, PgTable & { userId: PgColumn }> = {
  diplomas,
  entitlementPeriods,
  facts,
  handwritingAttempts,
  learnerSummaries,
  lessonProgress,
  practiceRecords,
  pronunciationAttempts,
  reports,
  reviewCards,
  studyDays,
  xpEvents,
};

export async function exportUserData(
  context: ServerContext,
  user: UserRow,
): Promise<Record<string, unknown>> {
  const data: Record<string, unknown> = {
    exportedAt: context.clock.now().toISOString(),
    ...(await getAccount(context, user)),
    examSittings: await exportSittings(context.database, user.id),
  };
  for (const [name, table] of Object.entries(EXPORTED_TABLES)) {
    data[name] = await context.database.select().from(table).where(eq(table.userId, user.id));
  }
  return data;
}
