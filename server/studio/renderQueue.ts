import { UNFINISHED_STATUSES } from "@tonada/core/studio/stages";
import type { FastifyInstance } from "fastify";
import { setTimeout as sleep } from "node:timers/promises";
import type PgBoss from "pg-boss";
import type { ServerContext } from "../context";
import { unwrapQueryError } from "../database/errors";
import { equalsAny } from "../database/queries";
import { PROGRAM_TIMEOUT_SEC } from "./processing/ffmpeg";
import { processRender } from "./processing/processRender";
import { updateUnfinishedRender } from "./renderRows";
import { renders } from "./tables";

interface RenderJob {
  renderId: string;
}

export interface RenderWorker {
  /** Interrupts the render in progress, which the next worker repeats. */
  stop(): Promise<void>;
}

const QUEUE_NAME = "render";
const POLL_INTERVAL_MS = 1000;
const JOB_OPTIONS: PgBoss.SendOptions = {
  retryLimit: 2,
  retryDelay: 2,
  expireInSeconds: 2 * PROGRAM_TIMEOUT_SEC,
};

export async function enqueueRender({ jobQueue }: ServerContext, renderId: string): Promise<void> {
  await jobQueue.send(QUEUE_NAME, { renderId } satisfies RenderJob, JOB_OPTIONS);
}

/** pg-boss repeats a killed process's job only when it expires. A duplicate job is harmless. */
async function enqueueUnfinishedRenders(context: ServerContext): Promise<void> {
  const rows = await context.database
    .select({ id: renders.id })
    .from(renders)
    .where(equalsAny(renders.status, UNFINISHED_STATUSES))
    .orderBy(renders.createdAt);
  for (const { id } of rows) await enqueueRender(context, id);
}

async function runJob(
  { context, log }: FastifyInstance,
  job: PgBoss.JobWithMetadata<RenderJob>,
  signal: AbortSignal,
): Promise<void> {
  const { renderId } = job.data;
  try {
    await processRender(context, renderId, signal);
    await context.jobQueue.complete(QUEUE_NAME, job.id);
  } catch (error) {
    await context.jobQueue.fail(QUEUE_NAME, job.id);
    if (signal.aborted) return;
    log.warn({ err: unwrapQueryError(error), renderId }, "Render attempt failed");
    if (job.retryCount < job.retryLimit) return;
    await updateUnfinishedRender(context.database, renderId, { status: "failed" });
  }
}

/**
 * Runs one job at a time. pg-boss's own `work` does not await `complete` and `fail`, so a database
 * outage during a job would end the process with an unhandled rejection.
 */
async function pollJobs(app: FastifyInstance, signal: AbortSignal): Promise<void> {
  const { jobQueue } = app.context;
  while (!signal.aborted) {
    try {
      const [job] = await jobQueue.fetch<RenderJob>(QUEUE_NAME, { includeMetadata: true });
      await (job ? runJob(app, job, signal) : sleep(POLL_INTERVAL_MS, undefined, { signal }));
    } catch (error) {
      if (!signal.aborted) app.log.warn({ err: unwrapQueryError(error) }, "Could not settle a job");
    }
  }
}

export async function startRenderWorker(app: FastifyInstance): Promise<RenderWorker> {
  const { jobQueue } = app.context;
  jobQueue.on("error", (error) => app.log.warn({ err: error }, "Job queue maintenance failed"));
  await jobQueue.start();
  await jobQueue.createQueue(QUEUE_NAME);
  await enqueueUnfinishedRenders(app.context);

  const shutdown = new AbortController();
  const polling = pollJobs(app, shutdown.signal);
  return {
    async stop() {
      shutdown.abort();
      await polling;
      await jobQueue.stop();
    },
  };
}
