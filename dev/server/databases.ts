import { getDatabaseUrlOrLocal, withConnection } from "@tonada/server/database/connection";
import { getSqlState } from "@tonada/server/database/errors";
import { randomBytes } from "node:crypto";

const UNDEFINED_DATABASE_SQL_STATE = "3D000";

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Runs a statement about the database of `databaseUrl` from the server's maintenance database. */
export async function runMaintenanceStatement(
  databaseUrl: string,
  buildStatement: (quotedName: string) => string,
): Promise<void> {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  await withConnection(replaceDatabaseName(databaseUrl, "postgres"), (client) =>
    client.query(buildStatement(client.escapeIdentifier(name))),
  );
}

function createDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceStatement(
    databaseUrl,
    (name) => `create database ${name} template template0 encoding 'UTF8'`,
  );
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  await withConnection(databaseUrl, async () => {}).catch((error: Error) => {
    if (getSqlState(error.cause) !== UNDEFINED_DATABASE_SQL_STATE) throw error;
    return createDatabase(databaseUrl);
  });
}

/** Creates an empty database with a random name on the dev server, and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const name = `tonada_test_${randomBytes(8).toString("hex")}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrlOrLocal(), name);
  await createDatabase(databaseUrl);
  return databaseUrl;
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runMaintenanceStatement(databaseUrl, (name) => `drop database ${name} with (force)`);
}
