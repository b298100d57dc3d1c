import type { Entitlement } from "@tonada/core/contract/user";
import { isFreeLevel } from "@tonada/core/rules/access";
import { deriveEntitlement, hadPremiumAt } from "@tonada/core/rules/entitlement";
import { desc, eq } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Queryable } from "../database/database";
import { ApiError } from "../http/ApiError";
import { refreshSubscriptions } from "../purchases/refreshSubscriptions";
import { entitlementPeriods, type EntitlementPeriodRow } from "./tables";

/** Latest start first. To check many instants with one query, pass the result to `hadPremiumAt`. */
export async function listEntitlementPeriods(
  database: Queryable,
  userId: string,
): Promise<EntitlementPeriodRow[]> {
  return database
    .select()
    .from(entitlementPeriods)
    .where(eq(entitlementPeriods.userId, userId))
    .orderBy(desc(entitlementPeriods.startsAt));
}

export async function getEntitlement(
  database: Queryable,
  userId: string,
  now: Date,
): Promise<Entitlement> {
  return deriveEntitlement(userId, await listEntitlementPeriods(database, userId), now);
}

export async function hadLevelAccessAt(
  database: Queryable,
  userId: string,
  levelId: number,
  instant: Date,
): Promise<boolean> {
  if (isFreeLevel(levelId)) return true;
  return hadPremiumAt(await listEntitlementPeriods(database, userId), instant);
}

/** Throws a 403 unless the user can access `levelId` now. */
export async function requireLevelAccess(
  context: ServerContext,
  userId: string,
  levelId: number,
): Promise<void> {
  if (isFreeLevel(levelId)) return;
  await refreshSubscriptions(context, userId);
  if (await hadLevelAccessAt(context.database, userId, levelId, context.clock.now())) return;
  throw new ApiError(403, "premium_required", `Necesitas Premium para estudiar HSK ${levelId}.`);
}

type Grant = Pick<
  typeof entitlementPeriods.$inferInsert,
  "userId" | "sourceId" | "startsAt" | "endsAt"
>;

export async function grantPremium(database: Queryable, grant: Grant): Promise<void> {
  await database.insert(entitlementPeriods).values({ ...grant, source: "grant", status: "active" });
}
