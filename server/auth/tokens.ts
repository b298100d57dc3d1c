import type { TokenPair } from "@tonada/core/contract/auth";
import { addMinutes } from "date-fns/addMinutes";
import { errors, jwtVerify, SignJWT } from "jose";
import type { ServerContext } from "../context";
import type { SessionRow } from "./tables";

export const ACCESS_TOKEN_LIFETIME_MINUTES = 15;

type TokenKind = "access" | "refresh";

export interface TokenClaims {
  sessionId: string;
  generation: number;
}

export async function signTokenPair(
  { settings, clock }: ServerContext,
  session: SessionRow,
): Promise<TokenPair> {
  const now = clock.now();
  const signToken = (kind: TokenKind, expiresAt: Date): Promise<string> =>
    new SignJWT({ sessionId: session.id, generation: session.generation } satisfies TokenClaims)
      .setProtectedHeader({ alg: "HS256" })
      .setSubject(session.userId)
      .setAudience(kind)
      .setIssuedAt(now)
      .setExpirationTime(expiresAt)
      .sign(Buffer.from(settings.TOKEN_SECRET));
  return {
    accessToken: await signToken("access", addMinutes(now, ACCESS_TOKEN_LIFETIME_MINUTES)),
    refreshToken: await signToken("refresh", session.expiresAt),
  };
}

/** Null when `token` is malformed, expired, wrongly signed or not of `kind`. */
export async function verifyToken(
  { settings, clock }: ServerContext,
  token: string,
  kind: TokenKind,
): Promise<TokenClaims | null> {
  try {
    const { payload } = await jwtVerify<TokenClaims>(token, Buffer.from(settings.TOKEN_SECRET), {
      algorithms: ["HS256"],
      audience: kind,
      currentDate: clock.now(),
    });
    return payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}
