import { addHours } from "date-fns/addHours";
import { min } from "date-fns/min";
import { and, eq } from "drizzle-orm";
import type { ServerContext } from "../context";
import { entitlementPeriods } from "../entitlements/tables";
import { ApiError } from "../http/ApiError";
import type { StoreSubscription } from "./PurchaseVerifier";
import { subscriptions, type SubscriptionRow } from "./tables";

/** The longest delay before a cancellation, refund or late payment is detected. */
const CHECK_INTERVAL_HOURS = 1;

function getNextCheckTime({ periods }: StoreSubscription, now: Date): Date {
  const futureEnds = periods.map(({ endsAt }) => endsAt).filter((endsAt) => endsAt > now);
  return min([addHours(now, CHECK_INTERVAL_HOURS), ...futureEnds]);
}

/** Replaces the subscription's entitlement periods. Throws a 409 if another account has it. */
export async function storeSubscription(
  { database, clock }: ServerContext,
  { userId, proof }: Pick<SubscriptionRow, "userId" | "proof">,
  subscription: StoreSubscription,
): Promise<void> {
  const { id, periods, ...details } = subscription;
  const nextCheckAt = getNextCheckTime(subscription, clock.now());
  const columns = { ...details, proof, nextCheckAt, lastCheckError: null };
  await database.transaction(async (transaction) => {
    const storedRows = await transaction
      .insert(subscriptions)
      .values({ id, userId, ...columns })
      .onConflictDoUpdate({
        target: subscriptions.id,
        set: columns,
        setWhere: eq(subscriptions.userId, userId),
      })
      .returning({ id: subscriptions.id });
    if (storedRows.length === 0) {
      const message = "Esta suscripción es de otra cuenta de Tonada. Entra con esa para usarla.";
      throw new ApiError(409, "subscription_in_use", message);
    }

    await transaction
      .delete(entitlementPeriods)
      .where(and(eq(entitlementPeriods.userId, userId), eq(entitlementPeriods.sourceId, id)));
    const source = { userId, source: "purchase", sourceId: id } as const;
    const periodRows = periods.map((period) => ({ ...period, ...source }));
    if (periodRows.length > 0) await transaction.insert(entitlementPeriods).values(periodRows);
  });
}
