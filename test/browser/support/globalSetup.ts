import { existsSync } from "node:fs";
import path from "node:path";
import { waitForExit } from "../../../dev/childProcesses";
import { spawnExpo } from "../../../dev/spawnExpo";
import { startBrowserServer, WEB_DIRECTORY } from "./browserServer";

async function exportWebApp(): Promise<void> {
  if (process.env.REUSE_WEB_EXPORT && existsSync(path.join(WEB_DIRECTORY, "index.html"))) return;
  const args = ["export", "--platform", "web", "--output-dir", WEB_DIRECTORY];
  const exitCode = await waitForExit(spawnExpo(args, ["ignore", "ignore", "inherit"]));
  if (exitCode !== 0) throw new Error(`expo export exited with status ${exitCode}`);
}

/** Exports and serves the web app. Returns the teardown. */
export default async function startTestStack(): Promise<() => Promise<void>> {
  await exportWebApp();
  const { info, stop } = await startBrowserServer();

  // Playwright's workers inherit this process's environment.
  process.env.DEV_SERVER_INFO = JSON.stringify(info);
  return stop;
}
