import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createTemporaryDatabase, dropDatabase } from "./databases";

export interface TemporaryStorage {
  environment: { DATABASE_URL: string; MEDIA_DIRECTORY: string };
  remove(): Promise<void>;
}

/** A database, empty or copied from `templateName`, and an empty media directory for one test run. */
export async function createTemporaryStorage(templateName?: string): Promise<TemporaryStorage> {
  const databaseUrl = await createTemporaryDatabase(templateName);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), "tonada-media-"));
  return {
    environment: { DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory },
    async remove() {
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
