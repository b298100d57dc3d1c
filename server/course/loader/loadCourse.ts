import { sql } from "drizzle-orm";
import type { Queryable } from "../../database/database";
import { courseLoads, lessons, levels, sentences, sentenceWords, words } from "../tables";
import { fingerprintCourse } from "./fingerprintCourse";
import { lockCourse, storeCourse } from "./storeCourse";

export interface CourseLoadResult {
  /** True when neither the course files nor the compiler changed since the last load. */
  isSkipped: boolean;
  newVersionCount: number;
  problemCount: number;
}

/** Loads `courseDirectory` in one transaction, so learners see the old course or the new one. */
export async function loadCourse(
  database: Queryable,
  courseDirectory: string,
  now: Date,
): Promise<CourseLoadResult> {
  const fingerprint = await fingerprintCourse(courseDirectory);
  return database.transaction(async (transaction) => {
    await lockCourse(transaction);
    const [lastLoad] = await transaction.select().from(courseLoads);
    if (lastLoad?.fingerprint === fingerprint) {
      return { isSkipped: true, newVersionCount: 0, problemCount: lastLoad.problemCount };
    }

    // Imported here so that a skipped load never holds the compiler's dictionaries in memory.
    const { readCourse } = await import("../readCourse");
    const course = await readCourse(courseDirectory);
    const newVersionCount = await storeCourse(transaction, course, now);
    // The planner would otherwise have no statistics on these tables until autovacuum runs.
    await transaction.execute(
      sql`analyze ${levels}, ${words}, ${lessons}, ${sentences}, ${sentenceWords}`,
    );

    const problemCount = course.problems.length;
    await transaction.delete(courseLoads);
    await transaction.insert(courseLoads).values({ fingerprint, problemCount, loadedAt: now });
    return { isSkipped: false, newVersionCount, problemCount };
  });
}
