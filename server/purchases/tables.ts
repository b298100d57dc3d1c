import { boolean, index, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { users } from "../users/tables";

export const subscriptions = pgTable(
  "subscriptions",
  {
    /** The store's id. As the primary key, it binds a subscription to one account. */
    id: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    proof: text().notNull(),
    startedAt: timestamp({ withTimezone: true }).notNull(),
    willRenew: boolean().notNull(),
    managementUrl: text(),
    /** From this instant, the user's next request verifies `proof` again. */
    nextCheckAt: timestamp({ withTimezone: true }).notNull(),
    /** Null when the latest verification succeeded. */
    lastCheckError: text(),
  },
  (table) => [index("subscriptions_user_index").on(table.userId)],
);
export type SubscriptionRow = typeof subscriptions.$inferSelect;
