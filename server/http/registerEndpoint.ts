import type {
  Endpoint,
  EndpointResponse,
  ParsedEndpointInput,
} from "@tonada/core/contract/endpoint";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { authorizeRequest } from "../auth/authorizeRequest";
import type { ServerContext } from "../context";
import { consumeRateLimit, type RateLimit } from "../rateLimits/rateLimit";
import type { UserRow } from "../users/tables";
import { parseInput } from "./parseInput";
import { BYTES_PER_MEGABYTE, readUpload, type UploadedFile } from "./readUpload";

declare module "fastify" {
  interface FastifyInstance {
    context: ServerContext;
    /** Every registered endpoint, in registration order. */
    endpoints: Endpoint[];
  }
  interface FastifyRequest {
    /** Null on a public endpoint. */
    user: UserRow | null;
  }
}

export type HandlerInput<E extends Endpoint> = ParsedEndpointInput<E> & {
  context: ServerContext;
  user: E["access"] extends "public" ? null : UserRow;
  file: E extends { fileField: string } ? UploadedFile : undefined;
  request: FastifyRequest;
  reply: FastifyReply;
};

/** Without a `response` schema, return nothing for a 204, or `reply` after sending a file or page. */
export type Handler<E extends Endpoint> = (
  input: HandlerInput<E>,
) => Promise<E extends { response: object } ? EndpointResponse<E> : unknown>;

export interface EndpointOptions {
  /** For a JSON body. The default is 1 MB. */
  maxBodyBytes?: number;
  /** For the file of `fileField`. The default is 10 MB. */
  maxFileBytes?: number;
  /** Counted per user, or per IP address on a public endpoint. */
  rateLimit?: RateLimit;
}

const DEFAULT_MAX_FILE_BYTES = 10 * BYTES_PER_MEGABYTE;

export function registerEndpoint<E extends Endpoint>(
  app: FastifyInstance,
  endpoint: E,
  handler: Handler<E>,
  { maxBodyBytes, maxFileBytes = DEFAULT_MAX_FILE_BYTES, rateLimit }: EndpointOptions = {},
): void {
  const { context } = app;
  app.endpoints.push(endpoint);
  app.route({
    method: endpoint.method,
    url: endpoint.path,
    bodyLimit: maxBodyBytes,
    // This hook runs before the body is read, so a refused upload is never stored.
    async onRequest(request, reply) {
      reply.header("cache-control", "no-store");
      request.user = await authorizeRequest(
        context,
        request.headers.authorization,
        endpoint.access,
      );
      if (rateLimit) await consumeRateLimit(context, rateLimit, request.user?.id ?? request.ip);
    },
    async handler(request, reply) {
      const params = endpoint.params && parseInput(endpoint.params, request.params);
      const query = endpoint.query && parseInput(endpoint.query, request.query);
      const upload = endpoint.fileField
        ? await readUpload(request, endpoint.fileField, maxFileBytes)
        : undefined;
      const body = endpoint.body && parseInput(endpoint.body, upload?.fields ?? request.body);
      const { user } = request;
      const input = { params, query, body, file: upload?.file, user, context, request, reply };
      // TypeScript cannot resolve the conditional types while `E` is generic.
      const response = await handler(input as unknown as HandlerInput<E>);
      if (reply.sent || reply.raw.destroyed) return reply;
      return response === undefined ? reply.code(204).send() : reply.send(response);
    },
  });
}
