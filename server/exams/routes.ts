import {
  finishSittingEndpoint,
  getExamAudioEndpoint,
  getExamOverviewEndpoint,
  getSittingEndpoint,
  saveExamAnswersEndpoint,
  startSittingEndpoint,
} from "@tonada/core/contract/exam";
import { secondsInHour } from "date-fns/constants";
import type { FastifyInstance } from "fastify";
import { ApiError } from "../http/ApiError";
import { registerEndpoint } from "../http/registerEndpoint";
import type { RateLimit } from "../rateLimits/rateLimit";
import { getClipFileName } from "./examAudio";
import { getLevelRecord } from "./levelRecord";
import { serializeSitting } from "./serializeSitting";
import { getSitting, gradeSitting, saveAnswers } from "./sittings";
import { startSitting } from "./startSitting";

const START_LIMIT: RateLimit = { name: "exam-start", maxCount: 30, windowSec: secondsInHour };

export function registerExamRoutes(app: FastifyInstance): void {
  const { context } = app;
  const { database, clock, mediaStore } = context;

  registerEndpoint(app, getExamOverviewEndpoint, async ({ user, params: { levelId } }) => {
    const { overview } = await getLevelRecord(context, { userId: user.id, levelId });
    return overview;
  });

  registerEndpoint(
    app,
    startSittingEndpoint,
    async ({ user, body: { levelId } }) =>
      serializeSitting(await startSitting(context, { userId: user.id, levelId }), clock.now()),
    { rateLimit: START_LIMIT },
  );

  registerEndpoint(app, getSittingEndpoint, async ({ user, params }) =>
    serializeSitting(await getSitting(context, user.id, params.id), clock.now()),
  );

  registerEndpoint(app, saveExamAnswersEndpoint, async ({ user, params, body }) => {
    const sitting = await getSitting(context, user.id, params.id);
    if (await saveAnswers(context, sitting, body.answers)) return;
    throw new ApiError(409, "sitting_ended", "Este examen ya terminó.");
  });

  registerEndpoint(app, finishSittingEndpoint, async ({ user, params, body }) => {
    const sitting = await getSitting(context, user.id, params.id);
    await saveAnswers(context, sitting, body.answers);
    return serializeSitting(await gradeSitting(context, sitting), clock.now());
  });

  registerEndpoint(app, getExamAudioEndpoint, async ({ params, reply }) => {
    const fileName = await getClipFileName(database, params);
    return reply
      .header("cache-control", "private, max-age=7200")
      .sendFile(fileName, mediaStore.publicDirectory);
  });
}
