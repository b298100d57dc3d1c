import type { ErrorBody } from "@tonada/core/contract/endpoint";
import type { FastifyReply, FastifyRequest } from "fastify";
import { STATUS_CODES } from "node:http";
import type { Socket } from "node:net";
import { getSqlState, isDatabaseUnavailable, unwrapQueryError } from "../database/errors";
import { RateLimitError } from "../rateLimits/rateLimit";
import { ApiError } from "./ApiError";

const TOO_LARGE_BODY: ErrorBody = {
  code: "too_large",
  message: "Lo que enviaste es demasiado grande.",
};

/** For the 4xx errors of Fastify and its plugins, whose messages are English. */
const CLIENT_ERROR_BODIES: Record<number, ErrorBody> = {
  413: TOO_LARGE_BODY,
  414: TOO_LARGE_BODY,
  415: { code: "unsupported_format", message: "No aceptamos ese formato." },
  431: TOO_LARGE_BODY,
};
const DEFAULT_CLIENT_ERROR_BODY: ErrorBody = {
  code: "invalid_request",
  message: "No pudimos leer la solicitud.",
};

const STATUS_CODES_BY_PARSER_ERROR: Record<string, number> = {
  ERR_HTTP_REQUEST_TIMEOUT: 408,
  HPE_HEADER_OVERFLOW: 431,
};

/** The SQLSTATE class of values that PostgreSQL cannot store, such as text with a NUL character. */
const DATA_EXCEPTION_CLASS = "22";

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const statusCode = error instanceof Error && "statusCode" in error ? Number(error.statusCode) : 0;
  if (statusCode >= 400 && statusCode < 500) {
    const { code, message } = CLIENT_ERROR_BODIES[statusCode] ?? DEFAULT_CLIENT_ERROR_BODY;
    return new ApiError(statusCode, code, message);
  }
  if (getSqlState(error)?.startsWith(DATA_EXCEPTION_CLASS)) {
    return new ApiError(400, "invalid_input", "Algún dato tiene un valor que no podemos guardar.");
  }
  if (isDatabaseUnavailable(error)) {
    const message = "El servicio no está disponible ahora. Inténtalo de nuevo en un momento.";
    return new ApiError(503, "service_unavailable", message);
  }
  return new ApiError(500, "internal_error", "Algo falló de nuestro lado. Inténtalo de nuevo.");
}

export function handleError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message } = convertToApiError(error);
  if (statusCode >= 500 || getSqlState(error)) {
    request.log.error({ err: unwrapQueryError(error), req: request }, code);
  }
  if (error instanceof RateLimitError) reply.header("retry-after", error.retryAfterSec);
  reply.code(statusCode).type("application/json").header("cache-control", "no-store");
  reply.send({ code, message } satisfies ErrorBody);
}

export function handleNotFound(request: FastifyRequest, reply: FastifyReply): void {
  handleError(new ApiError(404, "not_found", "No encontramos lo que buscas."), request, reply);
}

/** For a request that Node's HTTP parser refused, so that there is a socket but no reply object. */
export function handleParserError(error: { code: string }, socket: Socket): void {
  const statusCode = STATUS_CODES_BY_PARSER_ERROR[error.code] ?? 400;
  const body = JSON.stringify(CLIENT_ERROR_BODIES[statusCode] ?? DEFAULT_CLIENT_ERROR_BODY);
  const headerLines = [
    `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}`,
    "Content-Type: application/json",
    `Content-Length: ${Buffer.byteLength(body)}`,
    "Connection: close",
  ];
  if (socket.writable) socket.write([...headerLines, "", body].join("\r\n"));
  socket.destroy();
}
