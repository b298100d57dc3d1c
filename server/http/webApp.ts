import fastifyStatic from "@fastify/static";
import type { FastifyInstance, FastifyRequest } from "fastify";
import path from "node:path";
import { IMMUTABLE_CACHE_CONTROL } from "../media/routes";

/** Expo puts a content hash in the name of each bundle and asset. */
const CONTENT_HASH_PATTERN = /[0-9a-f]{32}/;

function isPageNavigation({ method, headers }: FastifyRequest): boolean {
  return (method === "GET" || method === "HEAD") && (headers.accept ?? "").includes("text/html");
}

/** Serves Expo's single-page web export, with `index.html` for every screen's URL. */
export async function registerWebApp(app: FastifyInstance, webDirectory: string): Promise<void> {
  app.addHook("onRequest", async (request, reply) => {
    if (!request.is404 || !isPageNavigation(request)) return;
    reply.headers({ "cache-control": "no-cache", vary: "accept" });
    return reply.sendFile("index.html", webDirectory);
  });

  await app.register(fastifyStatic, {
    root: webDirectory,
    wildcard: false,
    decorateReply: false,
    setHeaders(reply, filePath) {
      const isHashed = CONTENT_HASH_PATTERN.test(path.basename(filePath));
      reply.header("cache-control", isHashed ? IMMUTABLE_CACHE_CONTROL : "no-cache");
    },
  });
}
