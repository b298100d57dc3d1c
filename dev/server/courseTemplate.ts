import { fingerprintCourse } from "@tonada/server/course/loader/fingerprintCourse";
import { loadCourse } from "@tonada/server/course/loader/loadCourse";
import { closeDatabase, openDatabase } from "@tonada/server/database/database";
import { migrateDatabase, MIGRATION_CONFIG } from "@tonada/server/database/migrateDatabase";
import { hashContent } from "@tonada/server/hashing";
import { resolveProjectPath } from "@tonada/server/paths";
import { readMigrationFiles } from "drizzle-orm/migrator";
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
  listDatabaseNames,
} from "./databases";

const COURSE_DIRECTORY = resolveProjectPath("course");

/** Each checkout has its own template, because several may share one PostgreSQL server. */
const TEMPLATE_PREFIX = `tonada_template_${hashContent(COURSE_DIRECTORY).slice(0, 8)}_`;

async function getTemplateName(): Promise<string> {
  const inputs = [await fingerprintCourse(COURSE_DIRECTORY), readMigrationFiles(MIGRATION_CONFIG)];
  return TEMPLATE_PREFIX + hashContent(JSON.stringify(inputs));
}

/**
 * Returns the name of a database that holds only the loaded course. Copying it is much faster than
 * compiling the course, so it is kept until the course, its compiler or the migrations change.
 */
export async function prepareCourseTemplate(): Promise<string> {
  const templateName = await getTemplateName();
  for (const name of await listDatabaseNames()) {
    if (name.startsWith(TEMPLATE_PREFIX) && name !== templateName)
      await dropDatabase(getDatabaseUrl(name));
  }

  const templateUrl = getDatabaseUrl(templateName);
  await createDatabaseIfMissing(templateUrl);
  await migrateDatabase(templateUrl);
  const database = openDatabase(templateUrl);
  await loadCourse(database, COURSE_DIRECTORY, new Date());
  await closeDatabase(database);
  return templateName;
}
