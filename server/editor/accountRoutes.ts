import {
  grantPremiumEndpoint,
  listAccountsEndpoint,
  revokePremiumEndpoint,
  setRoleEndpoint,
  type ManagedAccount,
} from "@tonada/core/contract/editor/account";
import { addDaysToDate, getLocalDate, getStartOfLocalDate } from "@tonada/core/rules/calendar";
import { addYears } from "date-fns/addYears";
import { and, eq, gt, type SQL } from "drizzle-orm";
import type { FastifyInstance } from "fastify";
import type { Queryable } from "../database/database";
import { getEntitlement, grantPremium } from "../entitlements/entitlements";
import { entitlementPeriods } from "../entitlements/tables";
import { ApiError } from "../http/ApiError";
import { registerEndpoint } from "../http/registerEndpoint";
import { users, type UserRow } from "../users/tables";

const MAX_GRANT_YEARS = 10;

function isGrantInForce(userId: string, now: Date): SQL | undefined {
  const { source, endsAt } = entitlementPeriods;
  return and(eq(entitlementPeriods.userId, userId), eq(source, "grant"), gt(endsAt, now));
}

/** The period is shortened, not deleted, because offline study is judged by the access at its time. */
async function endGrants(database: Queryable, userId: string, now: Date): Promise<void> {
  await database.update(entitlementPeriods).set({ endsAt: now }).where(isGrantInForce(userId, now));
}

async function serializeAccount(
  database: Queryable,
  user: UserRow,
  now: Date,
): Promise<ManagedAccount> {
  const { id, email, displayName, role, timeZone } = user;
  const [grant] = await database.select().from(entitlementPeriods).where(isGrantInForce(id, now));
  const grantLastDate = grant ? getLocalDate(new Date(grant.endsAt.getTime() - 1), timeZone) : null;
  const entitlement = await getEntitlement(database, id, now);
  return { id, email, displayName, role, entitlement, grantLastDate };
}

async function lockAccount(transaction: Queryable, id: string): Promise<UserRow> {
  const [user] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, id))
    .for("no key update");
  if (!user) throw new ApiError(404, "account_not_found", "Esa cuenta ya no existe.");
  return user;
}

/** The end of `lastDate` where the learner lives. Throws a 400 for a past or distant date. */
function getGrantEnd(lastDate: string, timeZone: string, now: Date): Date {
  const today = getLocalDate(now, timeZone);
  if (lastDate < today || lastDate > getLocalDate(addYears(now, MAX_GRANT_YEARS), timeZone)) {
    const message = `Elige una fecha entre hoy y dentro de ${MAX_GRANT_YEARS} años.`;
    throw new ApiError(400, "invalid_input", message);
  }
  return getStartOfLocalDate(addDaysToDate(lastDate, 1), timeZone);
}

export function registerAccountRoutes(app: FastifyInstance): void {
  const { database, clock } = app.context;

  registerEndpoint(app, listAccountsEndpoint, async ({ query: { email } }) => {
    const rows = await database
      .select()
      .from(users)
      .where(email === undefined ? eq(users.role, "editor") : eq(users.email, email))
      .orderBy(users.email);
    const accounts = rows.map((row) => serializeAccount(database, row, clock.now()));
    return { accounts: await Promise.all(accounts) };
  });

  registerEndpoint(app, grantPremiumEndpoint, ({ params, body, user }) =>
    database.transaction(async (transaction) => {
      const { id: userId, timeZone } = await lockAccount(transaction, params.id);
      const now = clock.now();
      const endsAt = getGrantEnd(body.lastDate, timeZone, now);
      await endGrants(transaction, userId, now);
      await grantPremium(transaction, { userId, sourceId: user.id, startsAt: now, endsAt });
    }),
  );

  registerEndpoint(app, revokePremiumEndpoint, ({ params }) =>
    endGrants(database, params.id, clock.now()),
  );

  registerEndpoint(app, setRoleEndpoint, async ({ params, body, user }) => {
    if (params.id.toLowerCase() === user.id) {
      throw new ApiError(
        409,
        "own_role",
        "No puedes cambiar tu propio acceso. Pídelo a otro editor.",
      );
    }
    const { id } = await lockAccount(database, params.id);
    await database.update(users).set({ role: body.role }).where(eq(users.id, id));
  });
}
