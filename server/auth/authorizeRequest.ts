import type { Endpoint } from "@tonada/core/contract/endpoint";
import { eq, getTableColumns } from "drizzle-orm";
import type { ServerContext } from "../context";
import { ApiError } from "../http/ApiError";
import { users, type UserRow } from "../users/tables";
import { sessions } from "./tables";
import { verifyToken } from "./tokens";

/** Queried on every request, so sign-out, deletion and role changes take effect at once. */
async function findUser(context: ServerContext, accessToken: string): Promise<UserRow | undefined> {
  const claims = await verifyToken(context, accessToken, "access");
  if (!claims) return undefined;
  const [user] = await context.database
    .select(getTableColumns(users))
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, claims.sessionId));
  return user;
}

/** Returns the caller, or null when `access` is public. Throws a 401 or a 403. */
export async function authorizeRequest(
  context: ServerContext,
  authorizationHeader: string | undefined,
  access: Endpoint["access"],
): Promise<UserRow | null> {
  if (access === "public") return null;
  const accessToken = authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
  const user = accessToken ? await findUser(context, accessToken) : undefined;
  if (!user) throw new ApiError(401, "unauthorized", "Inicia sesión para continuar.");
  if (access === "editor" && user.role !== "editor") {
    throw new ApiError(
      403,
      "editor_required",
      "Esta sección es solo para el equipo de la escuela.",
    );
  }
  return user;
}
