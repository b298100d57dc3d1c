import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";

/** SQLSTATE prefixes: connection exception, insufficient resources, operator intervention. */
const UNAVAILABLE_SQL_STATE_PATTERN = /^(08|53|57)/;
const NETWORK_SYSCALLS = ["connect", "getaddrinfo"];
/** node-postgres gives these errors no code. */
const LOST_CONNECTION_PATTERN = /Connection terminated|not queryable|when trying to connect/;

/** The driver's error. Drizzle's wrapper has the query's parameters, so it must not be logged. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function getSqlState(error: unknown): string | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError ? cause.code : undefined;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof pg.DatabaseError) {
    return cause.severity === "FATAL" || UNAVAILABLE_SQL_STATE_PATTERN.test(cause.code ?? "");
  }
  if (cause instanceof AggregateError) return cause.errors.some(isDatabaseUnavailable);
  if (!(cause instanceof Error)) return false;
  const { syscall = "", code = "", message } = cause as NodeJS.ErrnoException;
  return (
    NETWORK_SYSCALLS.includes(syscall) ||
    ["ECONNRESET", "EPIPE", "ETIMEDOUT"].includes(code) ||
    LOST_CONNECTION_PATTERN.test(message)
  );
}
