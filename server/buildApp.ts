import Fastify, { type FastifyInstance, type FastifyRequest } from "fastify";
import type { ServerContext } from "./context";
import { handleError, handleNotFound, handleParserError } from "./http/errorHandler";
import { registerPlugins } from "./http/plugins";
import { registerWebApp } from "./http/webApp";
import { registerRoutes } from "./routes";

export interface LogStream {
  write(line: string): void;
}

/** Headers, bodies and query strings can hold credentials, so none of them is logged. */
function serializeRequest({ method, url, ip }: FastifyRequest): Record<string, unknown> {
  return { method, path: url.split("?")[0], ip };
}

export async function buildApp(
  context: ServerContext,
  logStream: LogStream = process.stdout,
): Promise<FastifyInstance> {
  const { LOG_LEVEL, TRUSTED_PROXIES, WEB_DIRECTORY } = context.settings;
  const app = Fastify({
    logger: { level: LOG_LEVEL, stream: logStream, serializers: { req: serializeRequest } },
    trustProxy: TRUSTED_PROXIES,
    frameworkErrors: handleError,
    clientErrorHandler: handleParserError,
    // Fastify's own 503 is English. Requests on open connections are served during shutdown.
    return503OnClosing: false,
  });
  app.decorate("context", context);
  app.decorate("endpoints", []);
  app.decorateRequest("user", null);
  app.setErrorHandler(handleError);
  app.addHook("onClose", () => context.speechPool.close());
  // A connection that was busy when shutdown began would otherwise stay open and block it.
  app.addHook("onResponse", async () => {
    if (!app.server.listening) app.server.closeIdleConnections();
  });

  await registerPlugins(app);
  if (WEB_DIRECTORY) await registerWebApp(app, WEB_DIRECTORY);
  app.setNotFoundHandler(handleNotFound);
  registerRoutes(app);
  return app;
}
