import { preferencesSchema, type Account, type User } from "@tonada/core/contract/user";
import { getLocalDate } from "@tonada/core/rules/calendar";
import { getCurrentStreakDays } from "@tonada/core/rules/streak";
import { getRank } from "@tonada/core/rules/xp";
import { eq, sql } from "drizzle-orm";
import { signInCodes } from "../auth/tables";
import type { ServerContext } from "../context";
import { getEntitlement } from "../entitlements/entitlements";
import { entitlementPeriods } from "../entitlements/tables";
import {
  listRankingEntries,
  moveToCountryBoards,
  updateRankingBuckets,
} from "../leaderboards/rankingEntries";
import { refreshSubscriptions } from "../purchases/refreshSubscriptions";
import { deleteRateLimits } from "../rateLimits/rateLimit";
import { lockUser } from "./lockUser";
import { users, type UserRow } from "./tables";

export function serializeUser(row: UserRow, now: Date): User {
  return {
    id: row.id,
    authId: row.authId,
    email: row.email,
    role: row.role,
    hasPassword: row.passwordHash !== null,
    displayName: row.displayName,
    country: row.country,
    startLevel: row.startLevel,
    ...preferencesSchema.parse(row),
    xp: row.xp,
    rank: getRank(row.xp),
    streakDays: getCurrentStreakDays(row, getLocalDate(now, row.timeZone)),
    lastStudyDate: row.lastStudyDate,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function getAccount(context: ServerContext, user: UserRow): Promise<Account> {
  await refreshSubscriptions(context, user.id);
  const now = context.clock.now();
  return {
    user: serializeUser(user, now),
    entitlement: await getEntitlement(context.database, user.id, now),
  };
}

export async function updateUser(
  { database, clock }: ServerContext,
  userId: string,
  changes: Partial<UserRow>,
): Promise<void> {
  const changedAt = clock.now().toISOString();
  const preferenceNames = Object.keys(changes).filter((name) => name in preferencesSchema.shape);
  const times = JSON.stringify(
    Object.fromEntries(preferenceNames.map((name) => [name, changedAt])),
  );
  await database.transaction(async (transaction) => {
    await transaction
      .update(users)
      .set({ ...changes, preferenceTimes: sql`${users.preferenceTimes} || ${times}::jsonb` })
      .where(eq(users.id, userId));
    if (changes.country) await moveToCountryBoards(transaction, userId, changes.country);
  });
}

/** Other tables cascade from `users`. If the files cannot be removed, the account stays. */
export async function deleteAccount(context: ServerContext, user: UserRow): Promise<void> {
  const { database, mediaStore } = context;
  await database.transaction(async (transaction) => {
    await lockUser(transaction, user.id);
    const rankingEntries = await listRankingEntries(transaction, user.id);
    await transaction.delete(users).where(eq(users.id, user.id));
    await transaction.delete(signInCodes).where(eq(signInCodes.email, user.email));
    // A grant of Premium names the editor who made it.
    await transaction
      .update(entitlementPeriods)
      .set({ sourceId: null })
      .where(eq(entitlementPeriods.sourceId, user.id));
    await mediaStore.removePrivateDirectory(user.id);
    await updateRankingBuckets(transaction, rankingEntries);
  });
  await Promise.all([user.id, user.email].map((subject) => deleteRateLimits(context, subject)));
}
