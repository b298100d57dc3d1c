import { getExamFormat } from "@tonada/core/exams/examFormats";
import { addMinutes } from "date-fns/addMinutes";
import type { ServerContext } from "../context";
import { getFirstRow } from "../database/queries";
import { requireLevelAccess } from "../entitlements/entitlements";
import { lockUser } from "../users/lockUser";
import { drawTasks } from "./drawTasks";
import {
  findOpenSitting,
  findUngradedSitting,
  listLatestTopics,
  type LearnerLevel,
} from "./sittingHistory";
import { examSittings, type ExamSittingRow } from "./tables";

/** Returns the level's open sitting if there is one, so a repeated request starts nothing. */
export async function startSitting(
  context: ServerContext,
  learnerLevel: LearnerLevel,
): Promise<ExamSittingRow> {
  const { database, clock } = context;
  const { userId, levelId } = learnerLevel;
  await requireLevelAccess(context, userId, levelId);
  const openSitting = await findOpenSitting(context, learnerLevel);
  if (openSitting) return openSitting;

  const tasks = await drawTasks(database, levelId, await listLatestTopics(database, learnerLevel));
  return database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    const concurrentSitting = await findUngradedSitting(transaction, learnerLevel);
    if (concurrentSitting) return concurrentSitting;
    const startedAt = clock.now();
    const endsAt = addMinutes(startedAt, getExamFormat(levelId).durationMinutes);
    const values = { userId, levelId, tasks, startedAt, endsAt };
    return getFirstRow(await transaction.insert(examSittings).values(values).returning());
  });
}
