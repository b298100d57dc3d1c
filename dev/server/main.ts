// The dev entry of the server: the product's server with the stand-ins handed in.
// With `--temporary`, it runs on a new database and media directory and removes them at exit.
import { createContext, type ServerContext } from "@tonada/server/context";
import { getDatabaseUrlOrLocal } from "@tonada/server/database/connection";
import { parseSettings, settingsSchema, type Environment } from "@tonada/server/settings";
import { startServer } from "@tonada/server/startServer";
import { registerShutdown, runMain } from "@tonada/server/startup";
import type { DevServerInfo } from "../forkDevServer";
import { prepareCourseTemplate } from "./courseTemplate";
import { createDatabaseIfMissing } from "./databases";
import { localPurchaseVerifier } from "./localPurchaseVerifier";
import { startMailbox } from "./mailbox";
import { seedLogins } from "./seedLogins";
import { seedSampleVideo } from "./seedSampleVideo";
import { createTemporaryStorage } from "./temporaryStorage";

const DEV_ENVIRONMENT: Environment = {
  TOKEN_SECRET: "a-token-secret-for-development-only",
  MAIL_FROM: "Tonada <hola@tonada.test>",
  TERMS_URL: "https://tonada.test/terminos",
  PRIVACY_URL: "https://tonada.test/privacidad",
  LOG_LEVEL: "warn",
};

/** Run in reverse order at shutdown, or when the start fails halfway. */
const cleanups: (() => Promise<void>)[] = [];

async function runCleanups(): Promise<void> {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
}

async function prepareStorage(): Promise<Environment> {
  if (process.argv.includes("--temporary")) {
    const storage = await createTemporaryStorage(await prepareCourseTemplate());
    cleanups.push(storage.remove);
    return storage.environment;
  }
  const databaseUrl = getDatabaseUrlOrLocal();
  await createDatabaseIfMissing(databaseUrl);
  return { DATABASE_URL: databaseUrl };
}

async function startDevServer(): Promise<DevServerInfo> {
  const storageEnvironment = await prepareStorage();
  const mailbox = await startMailbox(Number(process.env.MAILBOX_PORT || 4001));
  cleanups.push(mailbox.close);

  const settings = parseSettings(settingsSchema, {
    ...DEV_ENVIRONMENT,
    ...process.env,
    ...storageEnvironment,
    SMTP_URL: mailbox.smtpUrl,
  });
  const context: ServerContext = {
    ...createContext(settings),
    purchaseVerifier: localPurchaseVerifier,
  };
  const server = await startServer(context, async () => {
    await seedLogins(context);
    await seedSampleVideo(context);
  });
  cleanups.push(server.close);

  return {
    apiPort: server.port,
    mailboxUrl: mailbox.pageUrl,
    databaseUrl: settings.DATABASE_URL,
    mediaDirectory: settings.MEDIA_DIRECTORY,
  };
}

registerShutdown(runCleanups);
await runMain(async () => {
  try {
    const info = await startDevServer();
    process.send?.(info);
  } catch (error) {
    await runCleanups();
    throw error;
  }
});
