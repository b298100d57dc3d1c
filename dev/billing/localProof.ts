import { planSchema } from "@tonada/core/contract/user";
import { z } from "zod";

const localPurchaseSchema = z.object({
  id: z.uuid(),
  plan: planSchema,
  startedAt: z.iso.datetime(),
  trialEndsAt: z.iso.datetime(),
  /** What happens when the trial ends. */
  renewal: z.enum(["paid", "declined", "cancelled"]),
});
export type LocalPurchase = z.infer<typeof localPurchaseSchema>;

/** The proof holds the whole purchase, so that app and server share no state. It is not signed. */
export function encodeLocalProof(purchase: LocalPurchase): string {
  return new URLSearchParams(purchase).toString();
}

export function decodeLocalProof(proof: string): LocalPurchase | undefined {
  return localPurchaseSchema.safeParse(Object.fromEntries(new URLSearchParams(proof))).data;
}
