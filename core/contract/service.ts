import { z } from "zod";
import { defineEndpoint } from "./endpoint";

export const getHealthEndpoint = defineEndpoint({
  method: "GET",
  path: "/health",
  summary: "Check that the server can query its database. 503 when it cannot",
  access: "public",
  response: z.object({ status: z.literal("ok") }),
});

export const getOpenApiEndpoint = defineEndpoint({
  method: "GET",
  path: "/openapi.json",
  summary: "Read the OpenAPI document of every endpoint",
  access: "public",
  response: z.record(z.string(), z.unknown()),
});
