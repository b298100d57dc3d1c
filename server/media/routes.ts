import {
  getPrivateFileEndpoint,
  getProtectedFileEndpoint,
  getPublicFileEndpoint,
} from "@tonada/core/contract/mediaFile";
import type { FastifyInstance } from "fastify";
import { registerEndpoint } from "../http/registerEndpoint";
import { verifyFileUrl } from "./signedUrls";

export const IMMUTABLE_CACHE_CONTROL = "public, max-age=31536000, immutable";

export function registerMediaRoutes(app: FastifyInstance): void {
  registerEndpoint(app, getPublicFileEndpoint, async ({ context, params, reply }) =>
    reply
      .header("cache-control", IMMUTABLE_CACHE_CONTROL)
      .sendFile(params.fileName, context.mediaStore.publicDirectory),
  );

  registerEndpoint(app, getProtectedFileEndpoint, async ({ context, params, query, reply }) => {
    const remainingSec = verifyFileUrl(context, params.fileName, query);
    return reply
      .header("cache-control", `private, max-age=${remainingSec}`)
      .sendFile(params.fileName, context.mediaStore.protectedDirectory);
  });

  registerEndpoint(app, getPrivateFileEndpoint, async ({ context, params, user, reply }) =>
    reply.sendFile(params.fileName, context.mediaStore.getPrivateDirectory(user.id)),
  );
}
