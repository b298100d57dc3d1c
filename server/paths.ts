import { createRequire } from "node:module";
import path from "node:path";

/** Resolved through the package, because this module runs from server/ or, once built, server/dist/. */
const SERVER_MANIFEST_PATH = createRequire(import.meta.url).resolve("@tonada/server/package.json");

export const PROJECT_DIRECTORY = path.resolve(SERVER_MANIFEST_PATH, "../..");

export function resolveProjectPath(relativePath: string): string {
  return path.resolve(PROJECT_DIRECTORY, relativePath);
}

/**
 * The entry file of a worker thread. In the build it is the bundled worker. In the source it first
 * registers the TypeScript loader, which a thread does not inherit.
 */
export function resolveWorkerPath(name: "course" | "speech"): string {
  return path.join(import.meta.dirname, "workers", `${name}.js`);
}
