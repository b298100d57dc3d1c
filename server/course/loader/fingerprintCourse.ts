import { createHash } from "node:crypto";
import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { resolveProjectPath, resolveWorkerPath } from "../../paths";

/** The source of the compiler and the loader. The lockfile stands for their libraries. */
const COMPILER_DIRECTORIES = ["core", "server/course"].map(resolveProjectPath);
const LOCKFILE_PATH = resolveProjectPath("package-lock.json");

const INPUT_FILE_PATTERN = /\.(txt|svg|ts)$/;
const IGNORED_FILE_PATTERN = /node_modules|\.test\.ts$/;

/** A hash of every file that the loaded course depends on. */
export async function fingerprintCourse(courseDirectory: string): Promise<string> {
  const hash = createHash("sha256").update(await readFile(LOCKFILE_PATH));
  // A build may be older than the source. Its worker names each chunk by a content hash.
  hash.update(await readFile(resolveWorkerPath("course")));
  for (const directory of [courseDirectory, ...COMPILER_DIRECTORIES]) {
    const filePaths = (await readdir(directory, { recursive: true }))
      .filter((entry) => INPUT_FILE_PATTERN.test(entry) && !IGNORED_FILE_PATTERN.test(entry))
      .sort();
    for (const filePath of filePaths) {
      hash.update(`\0${filePath}\0`).update(await readFile(path.join(directory, filePath)));
    }
  }
  return hash.digest("hex");
}
