import { existsSync } from "node:fs";
import path from "node:path";
import { PROJECT_DIRECTORY, waitForExit } from "../../../dev/childProcesses";
import { forkVoiceImport } from "../../../dev/forkDevServer";
import { spawnExpo } from "../../../dev/spawnExpo";
import { startWebServer } from "./startWebServer";

const WEB_DIRECTORY = path.join(PROJECT_DIRECTORY, "dev/dist");

async function exportWebApp(): Promise<void> {
  if (process.env.REUSE_WEB_EXPORT && existsSync(path.join(WEB_DIRECTORY, "index.html"))) return;
  const args = ["export", "--platform", "web", "--output-dir", WEB_DIRECTORY];
  const exitCode = await waitForExit(spawnExpo(args, ["ignore", "ignore", "inherit"]));
  if (exitCode !== 0) throw new Error(`expo export exited with status ${exitCode}`);
}

/** Exports and serves the web app. Returns the teardown. */
export default async function startTestStack(): Promise<() => Promise<void>> {
  await exportWebApp();
  const { info, stop } = await startWebServer(WEB_DIRECTORY);

  const voicesDirectory = process.env.VOICES_DIRECTORY;
  if (voicesDirectory) await waitForExit(forkVoiceImport(info, voicesDirectory));

  // Playwright's workers inherit this process's environment.
  process.env.DEV_SERVER_INFO = JSON.stringify(info);
  return stop;
}
