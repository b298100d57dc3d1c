import path from "node:path";

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, "..");

export function resolveProjectPath(relativePath: string): string {
  return path.resolve(PROJECT_DIRECTORY, relativePath);
}
