import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { createTemporaryDatabase, dropDatabase } from "./databases";

export interface TemporaryStorage {
  environment: { DATABASE_URL: string; MEDIA_DIRECTORY: string };
  remove(): Promise<void>;
}

/** An empty database and media directory, for one test run. */
export async function createTemporaryStorage(): Promise<TemporaryStorage> {
  const databaseUrl = await createTemporaryDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), "tonada-media-"));
  return {
    environment: { DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory },
    async remove() {
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}
