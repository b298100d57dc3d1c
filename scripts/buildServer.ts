// Bundles the server and core to JavaScript in server/dist/. Libraries load from node_modules.
import { PROJECT_DIRECTORY, resolveProjectPath } from "@tonada/server/paths";
import { build } from "esbuild";
import { rm } from "node:fs/promises";
import serverManifest from "../server/package.json";

const OUTPUT_DIRECTORY = resolveProjectPath("server/dist");

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  absWorkingDir: PROJECT_DIRECTORY,
  entryPoints: {
    main: "server/main.ts",
    "workers/course": "server/course/loader/worker.ts",
    "workers/speech": "server/pronunciation/worker.ts",
  },
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  // Keeps dynamically imported modules, such as the editors' dictionaries, out of memory until used.
  splitting: true,
  format: "esm",
  platform: "node",
  target: "node20",
  external: Object.keys(serverManifest.dependencies).filter((name) => name !== "@tonada/core"),
});
