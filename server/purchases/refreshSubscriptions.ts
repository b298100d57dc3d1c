import { addMinutes } from "date-fns/addMinutes";
import { and, eq, lte } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { PurchaseVerifier, StoreSubscription } from "./PurchaseVerifier";
import { storeSubscription } from "./storeSubscription";
import { subscriptions, type SubscriptionRow } from "./tables";

const RETRY_DELAY_MINUTES = 5;

/** The stored periods are kept, so a store outage neither grants nor revokes access. */
async function recordFailedCheck(
  { database, clock }: ServerContext,
  subscriptionId: string,
  lastCheckError: string,
): Promise<void> {
  await database
    .update(subscriptions)
    .set({ lastCheckError, nextCheckAt: addMinutes(clock.now(), RETRY_DELAY_MINUTES) })
    .where(eq(subscriptions.id, subscriptionId));
}

async function refreshSubscription(
  context: ServerContext,
  verifier: PurchaseVerifier,
  row: SubscriptionRow,
): Promise<void> {
  let subscription: StoreSubscription | null;
  try {
    subscription = await verifier.verifyProof(row.proof, context.clock.now());
  } catch (error) {
    return recordFailedCheck(context, row.id, String(error));
  }
  if (!subscription) return recordFailedCheck(context, row.id, "The store refused the proof");
  return storeSubscription(context, row, subscription);
}

/** Verifies the user's subscriptions whose `nextCheckAt` has passed. Call it outside a transaction. */
export async function refreshSubscriptions(context: ServerContext, userId: string): Promise<void> {
  const { database, clock, purchaseVerifier } = context;
  if (!purchaseVerifier) return;
  const dueRows = await database
    .select()
    .from(subscriptions)
    .where(and(eq(subscriptions.userId, userId), lte(subscriptions.nextCheckAt, clock.now())));
  for (const row of dueRows) await refreshSubscription(context, purchaseVerifier, row);
}
