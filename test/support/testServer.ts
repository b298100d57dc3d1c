import { buildApp } from "@tonada/server/buildApp";
import { createContext, type Clock, type ServerContext } from "@tonada/server/context";
import { closeDatabase, type Database } from "@tonada/server/database/database";
import { migrateDatabase } from "@tonada/server/database/migrateDatabase";
import type { MailMessage } from "@tonada/server/mail/mailer";
import { parseSettings, settingsSchema, type Environment } from "@tonada/server/settings";
import { add } from "date-fns/add";
import type { Duration } from "date-fns";
import type { FastifyInstance } from "fastify";
import { createTemporaryStorage } from "../../dev/server/temporaryStorage";
import { createApiClient, type ApiClient } from "./apiClient";

/** Stands still at its creation time until it is set or advanced. */
export class TestClock implements Clock {
  private time = new Date();

  now(): Date {
    return this.time;
  }

  setTime(time: Date | string): void {
    this.time = new Date(time);
  }

  advanceTime(duration: Duration): void {
    this.time = add(this.time, duration);
  }
}

export interface TestServer {
  app: FastifyInstance;
  context: ServerContext;
  database: Database;
  clock: TestClock;
  /** Sent mail, newest first. */
  mailbox: MailMessage[];
  logLines: string[];
  /** A client without a token. */
  visitor: ApiClient;
  close(): Promise<void>;
}

export interface TestServerOptions {
  environment?: Environment;
  /** Replaces dependencies of the context. */
  overrides?: Partial<ServerContext>;
}

const TEST_ENVIRONMENT: Environment = {
  DATABASE_POOL_SIZE: "5",
  TOKEN_SECRET: "a-token-secret-that-only-tests-use",
  // Never contacted: the mailer is replaced.
  SMTP_URL: "smtp://mail.invalid",
  MAIL_FROM: "Tonada <hola@tonada.test>",
  RATE_LIMIT_FACTOR: "1000",
};

async function startInstance(
  baseContext: ServerContext,
  options: TestServerOptions,
): Promise<TestServer> {
  const clock = new TestClock();
  const mailbox: MailMessage[] = [];
  const logLines: string[] = [];
  const mailer = { sendMessage: async (message: MailMessage) => void mailbox.unshift(message) };
  const context = { ...baseContext, clock, mailer, ...options.overrides };
  const app = await buildApp(context, {
    write(line) {
      logLines.push(line);
      if (line.includes('"msg":"internal_error"')) console.error(JSON.parse(line).err);
    },
  });
  const { database } = context;
  const close = async (): Promise<void> => {
    await app.close();
    await closeDatabase(database);
  };
  return { app, context, database, clock, mailbox, logLines, visitor: createApiClient(app), close };
}

/** Builds the real app on the migrated database and the media directory of `options.environment`. */
export function connectTestServer(options: TestServerOptions): Promise<TestServer> {
  const settings = parseSettings(settingsSchema, { ...TEST_ENVIRONMENT, ...options.environment });
  return startInstance(createContext(settings), options);
}

/**
 * Builds the real app on a new database and media directory, which `close` removes:
 * `const server = await startTestServer(); afterAll(() => server.close());`
 */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const storage = await createTemporaryStorage();
  await migrateDatabase(storage.environment.DATABASE_URL);
  const environment = { ...storage.environment, ...options.environment };
  const server = await connectTestServer({ ...options, environment });
  return {
    ...server,
    async close() {
      await server.close();
      await storage.remove();
    },
  };
}

/** A second app with its own pool, clock and mailbox, on the database and media of `server`. */
export function startReplica(server: TestServer): Promise<TestServer> {
  return startInstance(createContext(server.context.settings), {});
}
