import compress from "@fastify/compress";
import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import multipart from "@fastify/multipart";
import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";

const PREFLIGHT_MAX_AGE_SEC = 7200;

/** The web app plays its own recordings and its downloads from object URLs. */
const MEDIA_SOURCES = ["'self'", "blob:", "data:"];

/** Many HTTP clients send the JSON content type on every request, even one without a body. */
function acceptEmptyJsonBody(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, body, done) => (body === "" ? done(null, undefined) : parseJson(request, body, done)),
  );
}

export async function registerPlugins(app: FastifyInstance): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        connectSrc: MEDIA_SOURCES,
        imgSrc: MEDIA_SOURCES,
        mediaSrc: MEDIA_SOURCES,
        frameSrc: ["'self'", "blob:"],
        // Every URL is same-origin, and upgrading would break a plain HTTP server on a LAN.
        upgradeInsecureRequests: null,
      },
    },
    // An <audio> element on one of CORS_ORIGINS makes a no-cors request.
    crossOriginResourcePolicy: { policy: "cross-origin" },
  });
  await app.register(cors, {
    origin: app.context.settings.CORS_ORIGINS,
    methods: ["GET", "HEAD", "POST", "PUT", "PATCH", "DELETE"],
    exposedHeaders: ["content-disposition", "retry-after"],
    maxAge: PREFLIGHT_MAX_AGE_SEC,
  });
  await app.register(compress, { encodings: ["br", "gzip"], globalDecompression: false });
  await app.register(multipart);
  // Adds `reply.sendFile` only. Each caller sets its own cache-control header.
  await app.register(fastifyStatic, { serve: false, cacheControl: false });
  acceptEmptyJsonBody(app);
}
