import { syncEndpoint, type SyncRequest, type SyncResponse } from "@tonada/core/contract/sync";
import { preferencesSchema } from "@tonada/core/contract/user";
import type { FastifyInstance } from "fastify";
import { ApiError } from "../http/ApiError";
import { registerEndpoint } from "../http/registerEndpoint";
import { refreshSubscriptions } from "../purchases/refreshSubscriptions";
import { applyItems } from "./applyItems";
import { lockLearner, readLearnerState, type LockedLearner } from "./learnerState";
import { updateLearner } from "./updateLearner";

async function syncLearner(
  learner: LockedLearner,
  { items, since }: SyncRequest,
  now: Date,
): Promise<SyncResponse> {
  const isPartial = since !== undefined && since <= learner.summary.revision;
  const results =
    items.length === 0
      ? []
      : await updateLearner(learner, now, (update) => applyItems(update, items));
  return {
    results,
    state: await readLearnerState(learner, isPartial ? since : 0, now),
    isPartial,
    preferences: preferencesSchema.parse(learner.user),
  };
}

export function registerSyncRoutes(app: FastifyInstance): void {
  const { database, clock } = app.context;

  registerEndpoint(app, syncEndpoint, async ({ body, user }) => {
    if (body.userId !== undefined && body.userId !== user.id) {
      throw new ApiError(409, "wrong_account", "Estos avances son de otra cuenta.");
    }
    if (body.items.length > 0) await refreshSubscriptions(app.context, user.id);
    return database.transaction(async (transaction) =>
      syncLearner(await lockLearner(transaction, user.id), body, clock.now()),
    );
  });
}
