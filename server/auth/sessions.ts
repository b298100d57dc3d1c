import type { TokenPair } from "@tonada/core/contract/auth";
import { addDays } from "date-fns/addDays";
import { and, eq, lte } from "drizzle-orm";
import type { ServerContext } from "../context";
import { getFirstRow } from "../database/queries";
import { ApiError } from "../http/ApiError";
import { sessions } from "./tables";
import { signTokenPair, verifyToken } from "./tokens";

/** Counted from the latest refresh. */
export const SESSION_LIFETIME_DAYS = 90;

function createSessionExpiredError(): ApiError {
  return new ApiError(401, "session_expired", "Tu sesión terminó. Vuelve a entrar.");
}

export async function createSession(context: ServerContext, userId: string): Promise<TokenPair> {
  const expiresAt = addDays(context.clock.now(), SESSION_LIFETIME_DAYS);
  const rows = await context.database.insert(sessions).values({ userId, expiresAt }).returning();
  return signTokenPair(context, getFirstRow(rows));
}

/**
 * Exchanges generation n for n + 1. The exchange can be repeated until n + 1 is itself exchanged,
 * which covers a lost reply and a second tab. After that, n is a replay and revokes the session.
 */
export async function refreshSession(
  context: ServerContext,
  refreshToken: string,
): Promise<TokenPair> {
  const claims = await verifyToken(context, refreshToken, "refresh");
  if (!claims) throw createSessionExpiredError();

  const generation = claims.generation + 1;
  const [session] = await context.database
    .update(sessions)
    .set({ generation, expiresAt: addDays(context.clock.now(), SESSION_LIFETIME_DAYS) })
    .where(and(eq(sessions.id, claims.sessionId), lte(sessions.generation, generation)))
    .returning();
  if (session) return signTokenPair(context, session);

  await revokeSession(context, refreshToken);
  throw createSessionExpiredError();
}

/** Does nothing when `refreshToken` is invalid or already revoked. */
export async function revokeSession(context: ServerContext, refreshToken: string): Promise<void> {
  const claims = await verifyToken(context, refreshToken, "refresh");
  if (claims) await context.database.delete(sessions).where(eq(sessions.id, claims.sessionId));
}
