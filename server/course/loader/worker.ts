import { closeDatabase, openDatabase } from "../../database/database";
import { unwrapQueryError } from "../../database/errors";
import { loadCourse, type CourseLoadResult } from "./loadCourse";

export interface CourseLoadTask {
  databaseUrl: string;
  courseDirectory: string;
  now: Date;
}

export default async function runCourseLoad(task: CourseLoadTask): Promise<CourseLoadResult> {
  const database = openDatabase(task.databaseUrl);
  try {
    return await loadCourse(database, task.courseDirectory, task.now);
  } catch (error) {
    throw unwrapQueryError(error);
  } finally {
    await closeDatabase(database);
  }
}
