import {
  getLegalLinksEndpoint,
  getSubscriptionEndpoint,
  submitPurchaseEndpoint,
} from "@tonada/core/contract/subscription";
import { secondsInHour } from "date-fns/constants";
import type { FastifyInstance } from "fastify";
import { registerEndpoint } from "../http/registerEndpoint";
import type { RateLimit } from "../rateLimits/rateLimit";
import { getAccount } from "../users/account";
import { findLatestSubscription, redeemPurchase } from "./purchases";

const PURCHASE_LIMIT: RateLimit = { name: "purchase", maxCount: 30, windowSec: secondsInHour };

export function registerPurchaseRoutes(app: FastifyInstance): void {
  const { database, settings } = app.context;

  registerEndpoint(
    app,
    submitPurchaseEndpoint,
    async ({ context, user, body }) => {
      await redeemPurchase(context, user.id, body.proof);
      return getAccount(context, user);
    },
    { rateLimit: PURCHASE_LIMIT },
  );

  registerEndpoint(app, getSubscriptionEndpoint, async ({ user }) => ({
    subscription: await findLatestSubscription(database, user.id),
  }));

  registerEndpoint(app, getLegalLinksEndpoint, async () => ({
    termsUrl: settings.TERMS_URL ?? null,
    privacyUrl: settings.PRIVACY_URL ?? null,
  }));
}
