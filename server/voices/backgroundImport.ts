import { millisecondsInMinute } from "date-fns/constants";
import type { FastifyInstance } from "fastify";
import pRetry from "p-retry";
import { unwrapQueryError } from "../database/errors";
import { importVoices } from "./importVoices";
import type { VoiceSource } from "./voiceSource";

const MAX_RETRY_DELAY_MS = 10 * millisecondsInMinute;

/** Imports the recordings, and resumes after each outage until it finishes or `stop` is called. */
export function startVoiceImport(
  { context, log }: FastifyInstance,
  source: VoiceSource,
): { stop(): Promise<void> } {
  const controller = new AbortController();
  const { signal } = controller;
  const logError = (error: unknown, message: string): void => {
    if (!signal.aborted) log.warn({ err: unwrapQueryError(error) }, message);
  };
  const completion = pRetry(() => importVoices(context, source, { signal }), {
    signal,
    retries: Infinity,
    maxTimeout: MAX_RETRY_DELAY_MS,
    onFailedAttempt: ({ error }) => logError(error, "Recording import interrupted"),
  }).then(
    (result) => log.info(result, "Recordings imported"),
    (error: unknown) => logError(error, "Recording import stopped"),
  );
  return {
    async stop() {
      controller.abort();
      await completion;
    },
  };
}
