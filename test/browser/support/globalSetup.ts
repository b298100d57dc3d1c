import { existsSync } from "node:fs";
import path from "node:path";
import { PROJECT_DIRECTORY, stopProcess, waitForExit } from "../../../dev/childProcesses";
import { forkDevServer, forkVoiceImport, waitForDevServer } from "../../../dev/forkDevServer";
import { spawnExpo } from "../../../dev/spawnExpo";

const WEB_DIRECTORY = path.join(PROJECT_DIRECTORY, "dev/dist");

async function exportWebApp(): Promise<void> {
  if (process.env.REUSE_WEB_EXPORT && existsSync(path.join(WEB_DIRECTORY, "index.html"))) return;
  const args = ["export", "--platform", "web", "--output-dir", WEB_DIRECTORY];
  const exitCode = await waitForExit(spawnExpo(args, ["ignore", "ignore", "inherit"]));
  if (exitCode !== 0) throw new Error(`expo export exited with status ${exitCode}`);
}

/** Serves the web export from the dev server, on free ports and a new database. Returns the teardown. */
export default async function startTestStack(): Promise<() => Promise<void>> {
  await exportWebApp();
  const server = forkDevServer(
    { HOST: "127.0.0.1", PORT: "0", MAILBOX_PORT: "0", RATE_LIMIT_FACTOR: "1000", WEB_DIRECTORY },
    ["--temporary"],
  );
  const info = await waitForDevServer(server);
  if (!info) throw new Error("The dev server exited before it was listening");

  const voicesDirectory = process.env.VOICES_DIRECTORY;
  if (voicesDirectory) await waitForExit(forkVoiceImport(info, voicesDirectory));

  // Playwright's workers inherit this process's environment.
  process.env.DEV_SERVER_INFO = JSON.stringify(info);
  return () => stopProcess(server);
}
