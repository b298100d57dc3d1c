import type { setPasswordEndpoint } from "@tonada/core/contract/profile";
import { and, eq, ne } from "drizzle-orm";
import { CODE_FAILURE_LIMIT, limitFailures } from "../auth/limits";
import { hashPassword } from "../auth/passwords";
import { consumeSignInCode } from "../auth/signInCodes";
import { sessions } from "../auth/tables";
import { verifyToken } from "../auth/tokens";
import { ApiError } from "../http/ApiError";
import type { HandlerInput } from "../http/registerEndpoint";
import { users } from "../users/tables";

type PasswordInput = HandlerInput<typeof setPasswordEndpoint>;

async function requireEmailedCode({ context, user, body, request }: PasswordInput): Promise<void> {
  const { code } = body;
  if (code === undefined) {
    throw new ApiError(403, "code_required", "Escribe el código que enviamos a tu correo.");
  }
  try {
    await limitFailures(context, CODE_FAILURE_LIMIT, { email: user.email, ip: request.ip }, () =>
      consumeSignInCode(context, user.email, code),
    );
  } catch (error) {
    // The app takes a 401 for an expired access token, and would send the wrong code again.
    if (error instanceof ApiError && error.statusCode === 401)
      throw new ApiError(403, error.code, error.message);
    throw error;
  }
}

async function revokeOtherSessions({ context, user, request }: PasswordInput): Promise<void> {
  const accessToken = request.headers.authorization?.split(" ")[1] ?? "";
  const claims = await verifyToken(context, accessToken, "access");
  const isOtherSession = claims ? ne(sessions.id, claims.sessionId) : undefined;
  await context.database.delete(sessions).where(and(eq(sessions.userId, user.id), isOtherSession));
}

export async function setPassword(input: PasswordInput): Promise<void> {
  const { context, user, body } = input;
  const replacesPassword = user.passwordHash !== null;
  if (replacesPassword) await requireEmailedCode(input);
  const passwordHash = await hashPassword(body.password);
  await context.database.update(users).set({ passwordHash }).where(eq(users.id, user.id));
  if (replacesPassword) await revokeOtherSessions(input);
}
