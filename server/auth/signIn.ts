import type { TokenPair } from "@tonada/core/contract/auth";
import { eq } from "drizzle-orm";
import type { ServerContext } from "../context";
import { getFirstRow } from "../database/queries";
import { ApiError } from "../http/ApiError";
import { users } from "../users/tables";
import {
  CODE_FAILURE_LIMIT,
  limitFailures,
  PASSWORD_FAILURE_LIMIT,
  type Requester,
} from "./limits";
import { verifyPassword } from "./passwords";
import { createSession } from "./sessions";
import { consumeSignInCode } from "./signInCodes";

/** Creates the account if the address has none. */
export async function signInWithCode(
  context: ServerContext,
  requester: Requester,
  code: string,
): Promise<TokenPair> {
  const { email } = requester;
  await limitFailures(context, CODE_FAILURE_LIMIT, requester, () =>
    consumeSignInCode(context, email, code),
  );
  const rows = await context.database
    .insert(users)
    .values({ email, createdAt: context.clock.now() })
    // DO NOTHING would return no row for an existing account.
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning({ id: users.id });
  return createSession(context, getFirstRow(rows).id);
}

export function signInWithPassword(
  context: ServerContext,
  requester: Requester,
  password: string,
): Promise<TokenPair> {
  return limitFailures(context, PASSWORD_FAILURE_LIMIT, requester, async () => {
    const [user] = await context.database
      .select()
      .from(users)
      .where(eq(users.email, requester.email));
    const isValid = await verifyPassword(user?.passwordHash ?? null, password);
    if (!user || !isValid) {
      const message =
        "El correo o la contraseña no coinciden. También puedes entrar con un código.";
      throw new ApiError(401, "wrong_password", message);
    }
    return createSession(context, user.id);
  });
}
