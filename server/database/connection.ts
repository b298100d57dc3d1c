import { userInfo } from "node:os";
import pg from "pg";
import { StartupError } from "../startup";
import { CONNECTION_TIMEOUT_MS } from "./database";

/** Runs `action` on a connection outside the pool. Closing it releases its session-level locks. */
export async function withConnection<T>(
  databaseUrl: string,
  action: (client: pg.Client) => Promise<T>,
): Promise<T> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((cause: NodeJS.ErrnoException) => {
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} ` +
        `(${cause.message || cause.code}); start it, or set DATABASE_URL to ` +
        "postgres://user:password@host:port/database.",
      { cause },
    );
  });
  try {
    return await action(client);
  } finally {
    await client.end();
  }
}

/**
 * For commands: DATABASE_URL, or the database `tonada` on localhost with psql's default role.
 * The production server has no such default.
 */
export function getDatabaseUrlOrLocal(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const role = encodeURIComponent(process.env.PGUSER || userInfo().username);
  return `postgres://${role}@127.0.0.1:5432/tonada`;
}
