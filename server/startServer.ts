import { millisecondsInHour } from "date-fns/constants";
import type { FastifyInstance } from "fastify";
import { access, constants, mkdir } from "node:fs/promises";
import { deleteExpiredRows } from "./auth/deleteExpiredRows";
import { buildApp } from "./buildApp";
import type { ServerContext } from "./context";
import { loadCourseInWorker } from "./course/loader/loadCourseInWorker";
import { closeDatabase } from "./database/database";
import { unwrapQueryError } from "./database/errors";
import { migrateDatabase } from "./database/migrateDatabase";
import { listenOnPort } from "./http/listenOnPort";
import { StartupError } from "./startup";
import { startRenderWorker } from "./studio/renderQueue";

export interface RunningServer {
  app: FastifyInstance;
  port: number;
  /** Stops accepting connections, finishes the requests in progress, and closes the database. */
  close(): Promise<void>;
}

async function ensureMediaDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch (cause) {
    throw new StartupError(`MEDIA_DIRECTORY ${directory} is not writable: ${String(cause)}`);
  }
}

async function loadAndLogCourse({ context, log }: FastifyInstance): Promise<void> {
  const result = await loadCourseInWorker({
    databaseUrl: context.settings.DATABASE_URL,
    courseDirectory: context.settings.COURSE_DIRECTORY,
    now: context.clock.now(),
  });
  log.info(result, "Course loaded");
  if (result.problemCount > 0)
    log.warn(result, "The course has problems; run `npm run course:check`");
}

function scheduleCleanup({ context, log }: FastifyInstance): NodeJS.Timeout {
  return setInterval(() => {
    deleteExpiredRows(context).catch((error: unknown) =>
      log.warn({ err: unwrapQueryError(error) }, "Could not delete expired rows"),
    );
  }, millisecondsInHour);
}

/** Migrates the database, loads the course, runs the entry point's `beforeListen`, and listens. */
export async function startServer(
  context: ServerContext,
  beforeListen?: () => Promise<void>,
): Promise<RunningServer> {
  const { DATABASE_URL, HOST, PORT } = context.settings;
  await ensureMediaDirectory(context.mediaStore.rootDirectory);
  await migrateDatabase(DATABASE_URL);
  const app = await buildApp(context);
  await loadAndLogCourse(app);
  await beforeListen?.();
  const renderWorker = await startRenderWorker(app);
  const port = await listenOnPort(app, HOST, PORT);
  const cleanupTimer = scheduleCleanup(app);
  return {
    app,
    port,
    async close() {
      clearInterval(cleanupTimer);
      await renderWorker.stop();
      await app.close();
      await closeDatabase(context.database);
    },
  };
}
