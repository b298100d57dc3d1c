import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { resolveProjectPath } from "../paths";
import { withConnection } from "./connection";
import { ADVISORY_LOCK_KEYS } from "./locks";

export const MIGRATION_CONFIG = { migrationsFolder: resolveProjectPath("server/migrations") };

/** Safe when several processes start at once: one migrates while the others wait for the lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await withConnection(databaseUrl, async (client) => {
    await client.query("select pg_advisory_lock($1)", [ADVISORY_LOCK_KEYS.migration]);
    await migrate(drizzle(client), MIGRATION_CONFIG);
  });
}
