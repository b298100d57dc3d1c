import type { ServerContext } from "../context";
import { consumeRateLimit, refundRateLimit, type RateLimit } from "../rateLimits/rateLimit";

export interface Requester {
  email: string;
  ip: string;
}

export type AuthLimit = Record<keyof Requester, RateLimit>;

const WINDOW_SEC = 15 * 60;

function defineAuthLimit(name: string, maxCounts: Record<keyof Requester, number>): AuthLimit {
  return {
    email: { name: `${name}-email`, maxCount: maxCounts.email, windowSec: WINDOW_SEC },
    ip: { name: `${name}-ip`, maxCount: maxCounts.ip, windowSec: WINDOW_SEC },
  };
}

export const CODE_REQUEST_LIMIT = defineAuthLimit("code-request", { email: 5, ip: 60 });
// Separate counters, so guessing someone's password does not block their sign-in by code.
export const CODE_FAILURE_LIMIT = defineAuthLimit("code-failure", { email: 10, ip: 100 });
export const PASSWORD_FAILURE_LIMIT = defineAuthLimit("password-failure", { email: 10, ip: 100 });

export async function consumeAuthLimit(
  context: ServerContext,
  limit: AuthLimit,
  { email, ip }: Requester,
): Promise<void> {
  await consumeRateLimit(context, limit.ip, ip);
  try {
    await consumeRateLimit(context, limit.email, email);
  } catch (error) {
    // One blocked address that keeps retrying must not block a whole classroom.
    await refundRateLimit(context, limit.ip, ip);
    throw error;
  }
}

export async function refundAuthLimit(
  context: ServerContext,
  limit: AuthLimit,
  { email, ip }: Requester,
): Promise<void> {
  await refundRateLimit(context, limit.ip, ip);
  await refundRateLimit(context, limit.email, email);
}

/** Counts `attempt` before it runs, so concurrent guesses are limited too, and refunds a success. */
export async function limitFailures<T>(
  context: ServerContext,
  limit: AuthLimit,
  requester: Requester,
  attempt: () => Promise<T>,
): Promise<T> {
  await consumeAuthLimit(context, limit, requester);
  const result = await attempt();
  await refundAuthLimit(context, limit, requester);
  return result;
}
