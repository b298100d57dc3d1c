import { eq } from "drizzle-orm";
import type { Queryable } from "../database/database";
import { ApiError } from "../http/ApiError";
import { users, type UserRow } from "./tables";

/** Serializes the transactions that change a user. Throws a 401 if the user was just deleted. */
export async function lockUser(transaction: Queryable, userId: string): Promise<UserRow> {
  const [user] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for("no key update");
  if (!user) throw new ApiError(401, "unauthorized", "Esta cuenta ya no existe.");
  return user;
}
