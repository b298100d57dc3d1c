import { getTableName, like } from "drizzle-orm";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import type { ServerContext } from "../context";
import { hashWithSecret } from "../hashing";
import { ApiError } from "../http/ApiError";
import { rateLimits } from "./tables";

/** At most `maxCount` × RATE_LIMIT_FACTOR requests per subject in a fixed window. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowSec: number;
}

export class RateLimitError extends ApiError {
  constructor(readonly retryAfterSec: number) {
    const minutes = Math.ceil(retryAfterSec / 60);
    const delay = minutes > 1 ? `${minutes} minutos` : "un minuto";
    super(429, "rate_limited", `Demasiados intentos. Vuelve a intentarlo en ${delay}.`);
  }
}

function createLimiter(
  { database, settings }: ServerContext,
  limit: RateLimit,
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: "pool",
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: Math.ceil(limit.maxCount * settings.RATE_LIMIT_FACTOR),
    duration: limit.windowSec,
  });
}

/** Keeps e-mail and IP addresses out of the table. */
function hashSubject({ settings }: ServerContext, subject: string): string {
  return hashWithSecret(settings.TOKEN_SECRET, `rate-limit:${subject}`);
}

/** Counts one request of `subject`, and throws a 429 when it is over the limit. */
export async function consumeRateLimit(
  context: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  try {
    await createLimiter(context, limit).consume(hashSubject(context, subject));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new RateLimitError(Math.ceil(rejection.msBeforeNext / 1000));
  }
}

/** Reverts one `consumeRateLimit`. */
export async function refundRateLimit(
  context: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await createLimiter(context, limit).reward(hashSubject(context, subject));
}

/** Deletes the counters of `subject` for every limit. */
export async function deleteRateLimits(context: ServerContext, subject: string): Promise<void> {
  await context.database
    .delete(rateLimits)
    .where(like(rateLimits.key, `%:${hashSubject(context, subject)}`));
}
