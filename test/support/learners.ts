import type { TokenPair } from "@tonada/core/contract/auth";
import { createSession } from "@tonada/server/auth/sessions";
import { sessions } from "@tonada/server/auth/tables";
import { signTokenPair } from "@tonada/server/auth/tokens";
import { getFirstRow } from "@tonada/server/database/queries";
import { grantPremium } from "@tonada/server/entitlements/entitlements";
import { users } from "@tonada/server/users/tables";
import { eq } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { createApiClient, type ApiClient } from "./apiClient";
import type { TestServer } from "./testServer";

export interface TestLearner extends ApiClient {
  id: string;
  email: string;
  tokens: TokenPair;
}

export interface LearnerOptions extends Partial<typeof users.$inferInsert> {
  /** Grants Premium from 2000 to 2100. For other dates, call `grantPremium`. */
  isPremium?: boolean;
}

/** Inserts an onboarded user and signs them in. Pass `{ role: "editor" }` for an editor. */
export async function createLearner(
  { app, context, database }: TestServer,
  { isPremium = false, ...columns }: LearnerOptions = {},
): Promise<TestLearner> {
  const rows = await database
    .insert(users)
    .values({ email: `${randomUUID()}@tonada.test`, displayName: "Ana", country: "MX", ...columns })
    .returning();
  const { id, email } = getFirstRow(rows);
  if (isPremium) {
    const [startsAt, endsAt] = [new Date("2000-01-01"), new Date("2100-01-01")];
    await grantPremium(database, { userId: id, startsAt, endsAt });
  }
  const tokens = await createSession(context, id);
  const session = getFirstRow(
    await database.select().from(sessions).where(eq(sessions.userId, id)),
  );
  // Signed for each request, so that moving the test clock does not expire it.
  const signAccessToken = async () => (await signTokenPair(context, session)).accessToken;
  return { id, email, tokens, ...createApiClient(app, signAccessToken) };
}
