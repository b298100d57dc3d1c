import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import pg from "pg";

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database or a transaction on it. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

export const CONNECTION_TIMEOUT_MS = 10_000;

/** Without these listeners, a connection that PostgreSQL closes is an uncaught exception. */
function discardBrokenConnections(pool: pg.Pool): void {
  const acquiredClients = new WeakSet<pg.PoolClient>();
  pool.on("acquire", (client) => acquiredClients.add(client));
  pool.on("release", (_error, client) => acquiredClients.delete(client));
  // The pool has already removed an idle client when it emits this.
  pool.on("error", () => {});
  pool.on("connect", (client) =>
    client.on("error", (error) => {
      if (!acquiredClients.has(client)) return;
      // Drizzle never releases a client whose BEGIN failed, which would leak a pool slot.
      // It does release one that fails later, and a second release throws.
      client.release(error);
      client.release = () => {};
    }),
  );
}

/** Connects lazily. A query on a lost connection fails, and the next one opens a new connection. */
export function openDatabase(databaseUrl: string, poolSize?: number): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  discardBrokenConnections(pool);
  return drizzle(pool, { casing: "snake_case" });
}

export async function closeDatabase(database: Database): Promise<void> {
  await database.$client.end();
}
