import { addDays } from "date-fns/addDays";
import { randomUUID } from "node:crypto";
import { encodeLocalProof, type LocalPurchase } from "../../dev/billing/localProof";

/** A proof of the local store for a monthly plan whose 7-day trial starts at `startedAt`. */
export function buildProof(startedAt: Date, overrides: Partial<LocalPurchase> = {}): string {
  return encodeLocalProof({
    id: randomUUID(),
    plan: "monthly",
    startedAt: startedAt.toISOString(),
    trialEndsAt: addDays(startedAt, 7).toISOString(),
    renewal: "paid",
    ...overrides,
  });
}
