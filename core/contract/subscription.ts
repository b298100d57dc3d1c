import { z } from "zod";
import { defineEndpoint } from "./endpoint";
import { accountSchema } from "./user";

export const submitPurchaseEndpoint = defineEndpoint({
  method: "POST",
  path: "/purchases",
  summary: "Verify a store's purchase proof. 422 if the store refuses it, 409 if it is another's",
  access: "learner",
  body: z.object({ proof: z.string().min(1).max(50_000) }),
  response: accountSchema,
});

/** The details that the Entitlement lacks. */
export const subscriptionSchema = z.object({
  startedAt: z.iso.datetime(),
  willRenew: z.boolean(),
  /** The store's page on which the learner changes or cancels the subscription. */
  managementUrl: z.string().nullable(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export const getSubscriptionEndpoint = defineEndpoint({
  method: "GET",
  path: "/me/subscription",
  summary: "Read the signed-in user's latest store subscription",
  access: "learner",
  response: z.object({ subscription: subscriptionSchema.nullable() }),
});

export const getLegalLinksEndpoint = defineEndpoint({
  method: "GET",
  path: "/legal-links",
  summary: "Read the addresses of the school's terms and privacy policy",
  access: "public",
  response: z.object({ termsUrl: z.string().nullable(), privacyUrl: z.string().nullable() }),
});
