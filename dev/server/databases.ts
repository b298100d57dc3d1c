import { getDatabaseUrlOrLocal, withConnection } from "@tonada/server/database/connection";
import { getSqlState } from "@tonada/server/database/errors";
import { randomBytes } from "node:crypto";

const UNDEFINED_DATABASE_SQL_STATE = "3D000";
const MAINTENANCE_DATABASE_NAME = "postgres";

/** The URL of the database `name` on the PostgreSQL server of `serverUrl`. */
export function getDatabaseUrl(name: string, serverUrl = getDatabaseUrlOrLocal()): string {
  const url = new URL(serverUrl);
  url.pathname = name;
  return url.href;
}

export async function listDatabaseNames(): Promise<string[]> {
  const { rows } = await withConnection(getDatabaseUrl(MAINTENANCE_DATABASE_NAME), (client) =>
    client.query<{ datname: string }>("select datname from pg_database"),
  );
  return rows.map((row) => row.datname);
}

/** Runs a statement about the database of `databaseUrl` from the server's maintenance database. */
export async function runMaintenanceStatement(
  databaseUrl: string,
  buildStatement: (quotedName: string) => string,
): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  await withConnection(getDatabaseUrl(MAINTENANCE_DATABASE_NAME, databaseUrl), (client) =>
    client.query(buildStatement(client.escapeIdentifier(name))),
  );
}

function createDatabase(databaseUrl: string, templateName = "template0"): Promise<void> {
  return runMaintenanceStatement(
    databaseUrl,
    (name) => `create database ${name} template ${templateName} encoding 'UTF8'`,
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  await withConnection(databaseUrl, async () => {}).catch((error: Error) => {
    if (getSqlState(error.cause) !== UNDEFINED_DATABASE_SQL_STATE) throw error;
    return createDatabase(databaseUrl);
  });
}

/** Creates a database with a random name, empty or as a copy of `templateName`. Returns its URL. */
export async function createTemporaryDatabase(templateName?: string): Promise<string> {
  const databaseUrl = getDatabaseUrl(`tonada_test_${randomBytes(8).toString("hex")}`);
  await createDatabase(databaseUrl, templateName);
  return databaseUrl;
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceStatement(databaseUrl, (name) => `drop database ${name} with (force)`);
}
