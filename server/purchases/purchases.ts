import type { Subscription } from "@tonada/core/contract/subscription";
import { desc, eq } from "drizzle-orm";
import type { ServerContext } from "../context";
import type { Queryable } from "../database/database";
import { ApiError } from "../http/ApiError";
import { storeSubscription } from "./storeSubscription";
import { subscriptions } from "./tables";

function throwStoreError(cause: unknown): never {
  const message = "La tienda no responde ahora. Inténtalo de nuevo en unos minutos.";
  throw new ApiError(503, "store_unavailable", message, { cause });
}

export async function redeemPurchase(
  context: ServerContext,
  userId: string,
  proof: string,
): Promise<void> {
  const { purchaseVerifier, clock } = context;
  if (!purchaseVerifier) {
    throw new ApiError(422, "purchases_unavailable", "Las compras no están disponibles.");
  }
  const subscription = await purchaseVerifier
    .verifyProof(proof, clock.now())
    .catch(throwStoreError);
  if (!subscription) throw new ApiError(422, "invalid_proof", "La tienda no reconoce esta compra.");
  await storeSubscription(context, { userId, proof }, subscription);
}

/** A renewing subscription is preferred, because it is the one that will be charged. */
export async function findLatestSubscription(
  database: Queryable,
  userId: string,
): Promise<Subscription | null> {
  const [row] = await database
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.userId, userId))
    .orderBy(desc(subscriptions.willRenew), desc(subscriptions.startedAt))
    .limit(1);
  if (!row) return null;
  const { startedAt, willRenew, managementUrl } = row;
  return { startedAt: startedAt.toISOString(), willRenew, managementUrl };
}
