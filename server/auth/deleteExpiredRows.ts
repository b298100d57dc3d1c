import { lt } from "drizzle-orm";
import type { ServerContext } from "../context";
import { rateLimits } from "../rateLimits/tables";
import { sessions, signInCodes } from "./tables";

export async function deleteExpiredRows({ database, clock }: ServerContext): Promise<void> {
  const now = clock.now();
  await database.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
  await database.delete(sessions).where(lt(sessions.expiresAt, now));
  await database.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
}
