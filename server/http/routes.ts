import { getHealthEndpoint, getOpenApiEndpoint } from "@tonada/core/contract/service";
import { sql } from "drizzle-orm";
import type { FastifyInstance } from "fastify";
import { buildOpenApiDocument } from "./openApi";
import { registerEndpoint } from "./registerEndpoint";

export function registerServiceRoutes(app: FastifyInstance): void {
  registerEndpoint(app, getHealthEndpoint, async ({ context }) => {
    await context.database.execute(sql`select 1`);
    return { status: "ok" as const };
  });

  let openApiDocument: Record<string, unknown> | undefined;
  registerEndpoint(app, getOpenApiEndpoint, async () => {
    openApiDocument ??= buildOpenApiDocument(app.endpoints);
    return openApiDocument;
  });
}
