import path from "node:path";
import { compileCourse, formatProblem } from "@tonada/core/course/compileCourse";
import { createCharacterData } from "../course/characterData";
import { readCourseFiles } from "../course/readCourse";

const pathFragments = process.argv.slice(2);

function isSelected(filePath: string): boolean {
  if (pathFragments.length === 0) return true;
  return pathFragments.some((fragment) => `course/${filePath}`.includes(fragment));
}

const files = await readCourseFiles(path.join(import.meta.dirname, "../../course"));
const fileCount = files.filter((file) => isSelected(file.filePath)).length;
if (fileCount === 0) {
  console.error(`Ningún archivo del curso coincide con: ${pathFragments.join(" ")}`);
  process.exit(1);
}

const { lessons, problems } = compileCourse(files, createCharacterData(), isSelected);
for (const problem of problems) console.log(`course/${formatProblem(problem)}`);
console.log(`Archivos: ${fileCount}. Lecciones: ${lessons.length}. Problemas: ${problems.length}.`);
process.exitCode = problems.length > 0 ? 1 : 0;
