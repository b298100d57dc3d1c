import type { Plan } from "@tonada/core/contract/user";
import type { EntitlementPeriod } from "@tonada/core/rules/entitlement";
import { index, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { users } from "../users/tables";

/** Ended periods are kept, because offline study is judged by the access at its own time. */
export const entitlementPeriods = pgTable(
  "entitlement_periods",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    source: text().$type<"purchase" | "grant">().notNull(),
    /** The store's subscription id, or the id of the editor who made the grant. */
    sourceId: text(),
    status: text().$type<EntitlementPeriod["status"]>().notNull(),
    plan: text().$type<Plan>(),
    startsAt: timestamp({ withTimezone: true }).notNull(),
    endsAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index("entitlement_periods_user_index").on(table.userId)],
);
export type EntitlementPeriodRow = typeof entitlementPeriods.$inferSelect;
