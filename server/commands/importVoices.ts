import { getDatabaseUrlOrLocal } from "../database/connection";
import { closeDatabase, openDatabase } from "../database/database";
import { migrateDatabase } from "../database/migrateDatabase";
import { loadCourse } from "../course/loader/loadCourse";
import { words } from "../course/tables";
import { MediaStore } from "../media/MediaStore";
import { SpeechPool } from "../pronunciation/SpeechPool";
import { parseSettings, settingsSchema } from "../settings";
import { runMain } from "../startup";
import { importVoices } from "../voices/importVoices";
import { createVoiceSource } from "../voices/voiceSource";

const PROGRESS_INTERVAL = 500;
const POOL_SIZE = 4;

const importSettingsSchema = settingsSchema.pick({
  DATABASE_URL: true,
  COURSE_DIRECTORY: true,
  MEDIA_DIRECTORY: true,
  SCORER_THREAD_COUNT: true,
  VOICES_DIRECTORY: true,
  VOICES_BASE_URL: true,
});

function printProgress(doneCount: number, totalCount: number): void {
  if (doneCount % PROGRESS_INTERVAL === 0) console.log(`Recordings: ${doneCount} of ${totalCount}`);
}

// Usage: npm run voices:import [-- <directory>]
await runMain(async () => {
  const settings = parseSettings(importSettingsSchema, {
    ...process.env,
    DATABASE_URL: getDatabaseUrlOrLocal(),
    VOICES_DIRECTORY: process.argv[2] ?? process.env.VOICES_DIRECTORY,
  });
  const source = createVoiceSource(settings);
  await migrateDatabase(settings.DATABASE_URL);
  const database = openDatabase(settings.DATABASE_URL, POOL_SIZE);
  // The import needs the words, and the server may never have run on this database.
  if ((await database.$count(words)) === 0) {
    await loadCourse(database, settings.COURSE_DIRECTORY, new Date());
  }

  const speechPool = new SpeechPool(settings.SCORER_THREAD_COUNT);
  const context = { database, speechPool, mediaStore: new MediaStore(settings.MEDIA_DIRECTORY) };
  const result = await importVoices(context, source, { onProgress: printProgress });
  console.log(
    `Recordings: ${result.importedCount} imported, ${result.missingCount} not in the source.`,
  );
  await speechPool.close();
  await closeDatabase(database);
});
