import type { APIRequestContext, Page } from "@playwright/test";
import type { TokenPair } from "@tonada/core/contract/auth";
import type { EndpointInput } from "@tonada/core/contract/endpoint";
import type { Account, updateAccountEndpoint, User } from "@tonada/core/contract/user";
import { randomUUID } from "node:crypto";
import type { Pool } from "pg";
import type { MailboxClient } from "./mailbox";

export interface BrowserLearner {
  id: string;
  email: string;
  tokens: TokenPair;
  /** For calls to the API as this learner: `request.get("/me", { headers })`. */
  headers: Record<string, string>;
}

export type LearnerOptions = EndpointInput<typeof updateAccountEndpoint>["body"] & {
  role?: User["role"];
  isPremium?: boolean;
};

interface Services {
  request: APIRequestContext;
  mailbox: MailboxClient;
  database: Pool;
}

const GRANT_PREMIUM_SQL = `
  insert into entitlement_periods (user_id, source, status, starts_at, ends_at)
  values ($1, 'grant', 'active', now() - interval '1 year', now() + interval '1 year')`;

export function createEmail(): string {
  return `${randomUUID().slice(0, 13)}@tonada.test`;
}

/** Signs up and onboards a new account through the API. */
export async function signUpLearner(
  { request, mailbox, database }: Services,
  { role = "learner", isPremium = false, ...profile }: LearnerOptions = {},
): Promise<BrowserLearner> {
  const email = createEmail();
  const failOnStatusCode = true;
  await request.post("/auth/code", { data: { email }, failOnStatusCode });
  const code = await mailbox.readSignInCode(email);
  const session = await request.post("/auth/session", { data: { email, code }, failOnStatusCode });
  const tokens: TokenPair = await session.json();

  const headers = { authorization: `Bearer ${tokens.accessToken}` };
  const data = { displayName: "Ana", country: "MX", startLevel: 1, ...profile };
  const account = await request.patch("/me", { data, headers, failOnStatusCode });
  const { user }: Account = await account.json();

  await database.query("update users set role = $1 where id = $2", [role, user.id]);
  if (isPremium) await database.query(GRANT_PREMIUM_SQL, [user.id]);
  return { id: user.id, email, tokens, headers };
}

/** Stores the tokens once, so a sign-out survives a reload. Does not open the app. */
export async function storeTokens(page: Page, tokens: TokenPair): Promise<void> {
  // localStorage needs a document of the app's origin, and this one loads no script.
  await page.goto("/health");
  await page.localStorage.setItem("tonada.tokens", JSON.stringify(tokens));
}
