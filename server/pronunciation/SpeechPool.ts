import { Piscina } from "piscina";
import { ApiError } from "../http/ApiError";
import { resolveWorkerPath } from "../paths";
import type { Tasks } from "./worker";

/** With more tasks than this waiting for each thread, the app's upload would time out. */
const MAX_QUEUED_TASKS_PER_THREAD = 100;

/** Runs decoding and the acoustic model off the event loop. Threads start on first use. */
export class SpeechPool {
  private readonly pool: Piscina;

  constructor(threadCount: number) {
    this.pool = new Piscina({
      filename: resolveWorkerPath("speech"),
      minThreads: 0,
      maxThreads: threadCount,
      // A new thread has to load the model again.
      idleTimeout: Infinity,
      // Otherwise an idle thread blocks its event loop, where native tensors are freed.
      atomics: "disabled",
    });
  }

  /** Throws a 503 when the queue is full. */
  async runTask<Name extends keyof Tasks>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
  ): Promise<Awaited<ReturnType<Tasks[Name]>>> {
    if (this.pool.queueSize >= MAX_QUEUED_TASKS_PER_THREAD * this.pool.maxThreads) {
      const message = "Estamos escuchando muchas grabaciones. Inténtalo de nuevo en un momento.";
      throw new ApiError(503, "scorer_busy", message);
    }
    return this.pool.run({ name, input });
  }

  /** Finishes the tasks in progress and stops the threads. */
  close(): Promise<void> {
    return this.pool.close();
  }
}
