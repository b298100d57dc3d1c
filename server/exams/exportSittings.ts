import { eq, getTableColumns } from "drizzle-orm";
import type { Queryable } from "../database/database";
import { examSittings, type ExamSittingRow } from "./tables";

/** For the user's data export. It omits `tasks`, which holds an open sitting's answer key. */
export async function exportSittings(
  database: Queryable,
  userId: string,
): Promise<Omit<ExamSittingRow, "tasks">[]> {
  const { tasks, ...columns } = getTableColumns(examSittings);
  return database.select(columns).from(examSittings).where(eq(examSittings.userId, userId));
}
