import { MAX_RECORDING_SEC, scorePronunciationEndpoint } from "@tonada/core/contract/pronunciation";
import type { FastifyInstance } from "fastify";
import { readFile } from "node:fs/promises";
import { ApiError } from "../http/ApiError";
import { BYTES_PER_MEGABYTE } from "../http/readUpload";
import { registerEndpoint, type EndpointOptions } from "../http/registerEndpoint";
import { getNativePitch } from "./nativePitch";
import type { Rejection } from "./scoreRecording";
import { storeAttempt } from "./storeAttempt";

const ENDPOINT_OPTIONS: EndpointOptions = {
  // Enough for the longest recording as a 48 kHz stereo float WAV.
  maxFileBytes: 6 * BYTES_PER_MEGABYTE,
  rateLimit: { name: "pronunciation", maxCount: 200, windowSec: 600 },
};

const REJECTIONS: Record<Rejection, { statusCode: number; message: string }> = {
  no_speech: { statusCode: 422, message: "No te escuchamos, inténtalo de nuevo" },
  too_long: {
    statusCode: 413,
    message: `La grabación puede durar hasta ${MAX_RECORDING_SEC} segundos.`,
  },
  unsupported_format: {
    statusCode: 415,
    message: "No reconocemos ese audio. Envía un archivo m4a, WebM, MP3, Ogg o WAV.",
  },
};

export function registerPronunciationRoutes(app: FastifyInstance): void {
  registerEndpoint(
    app,
    scorePronunciationEndpoint,
    async ({ context, user, body, file }) => {
      const { pinyin, targetText } = body;
      const content = await readFile(file.path);
      const result = await context.speechPool.runTask("scoreRecording", { content, pinyin });
      if ("rejection" in result) {
        const { statusCode, message } = REJECTIONS[result.rejection];
        throw new ApiError(statusCode, result.rejection, message);
      }
      const nativePitch = await getNativePitch(context, body);
      const fields = { userId: user.id, targetText, ...result.assessment, ...nativePitch };
      return storeAttempt(context, fields, content, result.format);
    },
    ENDPOINT_OPTIONS,
  );
}
