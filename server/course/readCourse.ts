import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { compileCourse } from "@tonada/core/course/compileCourse";
import type { CompiledCourse } from "@tonada/core/course/compiledCourse";
import type { SourceFile } from "@tonada/core/course/parsing/sourceLines";
import pMap from "p-map";
import { createCharacterData } from "./characterData";

const MAX_OPEN_FILES = 32;

/** The course's text files and drawings, sorted by path. */
export async function readCourseFiles(directory: string): Promise<SourceFile[]> {
  const filePaths = (await readdir(directory, { recursive: true }))
    .filter((entry) => /\.(txt|svg)$/.test(entry))
    .map((entry) => entry.replaceAll(path.sep, "/"))
    .sort();
  return pMap(
    filePaths,
    async (filePath) => ({
      filePath,
      text: await readFile(path.join(directory, filePath), "utf8"),
    }),
    { concurrency: MAX_OPEN_FILES },
  );
}

/** Compiles the course in `directory`. Faults in its files are returned as `problems`. */
export async function readCourse(directory: string): Promise<CompiledCourse> {
  return compileCourse(await readCourseFiles(directory), createCharacterData());
}
