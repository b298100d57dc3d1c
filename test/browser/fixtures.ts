/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern. */
import { test as baseTest, expect, type Page } from "@playwright/test";
import { Pool } from "pg";
import type { DevServerInfo } from "../../dev/forkDevServer";
import {
  signUpLearner,
  storeTokens,
  type BrowserLearner,
  type LearnerOptions,
} from "./support/learners";
import { MailboxClient } from "./support/mailbox";
import { getSharedServerInfo, startBrowserServer } from "./support/browserServer";

const SERVER_START_TIMEOUT_MS = 600_000;

interface TestFixtures {
  /** First attempts share one server. A retry gets its own, without the failed attempt's data. */
  serverInfo: DevServerInfo;
  database: Pool;
  mailbox: MailboxClient;
  /** Creates an onboarded learner without touching the page. */
  createLearner: (options?: LearnerOptions) => Promise<BrowserLearner>;
  /** Creates an onboarded learner and signs the page in. Follow it with `page.goto`. */
  signIn: (options?: LearnerOptions) => Promise<BrowserLearner>;
}

/** The app does this when another user signs in, and the `signIn` fixture bypasses the app. */
async function clearQueryCache(page: Page): Promise<void> {
  await page.evaluate(async () => {
    for (const { name = "" } of await indexedDB.databases()) {
      if (name.includes("query-cache")) indexedDB.deleteDatabase(name);
    }
  });
}

export const test = baseTest.extend<TestFixtures>({
  serverInfo: [
    async ({}, provide, { retry }) => {
      if (retry === 0) return provide(getSharedServerInfo());
      const server = await startBrowserServer();
      await provide(server.info);
      await server.stop();
    },
    { timeout: SERVER_START_TIMEOUT_MS },
  ],

  baseURL: ({ serverInfo }, provide) => provide(`http://127.0.0.1:${serverInfo.apiPort}`),

  page: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors, "uncaught errors in the page").toEqual([]);
  },

  database: async ({ serverInfo }, provide) => {
    const pool = new Pool({ connectionString: serverInfo.databaseUrl, max: 1 });
    await provide(pool);
    await pool.end();
  },

  mailbox: ({ serverInfo }, provide) => provide(new MailboxClient(serverInfo.mailboxUrl)),

  createLearner: ({ request, mailbox, database }, provide) =>
    provide((options) => signUpLearner({ request, mailbox, database }, options)),

  signIn: ({ page, createLearner }, provide) =>
    provide(async (options) => {
      const learner = await createLearner(options);
      await storeTokens(page, learner.tokens);
      await clearQueryCache(page);
      return learner;
    }),
});

export { expect };
