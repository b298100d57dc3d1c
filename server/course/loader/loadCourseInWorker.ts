import { Piscina } from "piscina";
import { resolveWorkerPath } from "../../paths";
import type { CourseLoadResult } from "./loadCourse";
import type { CourseLoadTask } from "./worker";

/** The compiler's heap takes hundreds of megabytes, which the system gets back when its thread ends. */
export async function loadCourseInWorker(task: CourseLoadTask): Promise<CourseLoadResult> {
  const pool = new Piscina({ filename: resolveWorkerPath("course"), minThreads: 0, maxThreads: 1 });
  try {
    return await pool.run(task);
  } finally {
    await pool.destroy();
  }
}
