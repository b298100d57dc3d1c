import PgBoss from "pg-boss";
import { openDatabase, type Database } from "./database/database";
import { createSmtpMailer, type Mailer } from "./mail/mailer";
import { MediaStore } from "./media/MediaStore";
import type { PurchaseVerifier } from "./purchases/PurchaseVerifier";
import { SpeechPool } from "./pronunciation/SpeechPool";
import type { Settings } from "./settings";

export interface Clock {
  now(): Date;
}

/** The server's dependencies. An entry point creates it, and may replace any of them. */
export interface ServerContext {
  settings: Settings;
  database: Database;
  /** Shares the pool of `database`. `startRenderWorker` starts it. */
  jobQueue: PgBoss;
  mailer: Mailer;
  mediaStore: MediaStore;
  /** Null without a store adapter, in which case every purchase is refused. */
  purchaseVerifier: PurchaseVerifier | null;
  speechPool: SpeechPool;
  clock: Clock;
}

export function createContext(settings: Settings): ServerContext {
  const database = openDatabase(settings.DATABASE_URL, settings.DATABASE_POOL_SIZE);
  return {
    settings,
    database,
    jobQueue: new PgBoss({
      db: { executeSql: (text, values) => database.$client.query(text, values) },
      schedule: false,
    }),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    mediaStore: new MediaStore(settings.MEDIA_DIRECTORY),
    purchaseVerifier: null,
    speechPool: new SpeechPool(settings.SCORER_THREAD_COUNT),
    clock: { now: () => new Date() },
  };
}
