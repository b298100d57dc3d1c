import path from "node:path";
import { PROJECT_DIRECTORY, waitForExit } from "../../../dev/childProcesses";
import { forkVoiceImport, type DevServerInfo } from "../../../dev/forkDevServer";
import { startWebServer, type WebServer } from "./startWebServer";

export const WEB_DIRECTORY = path.join(PROJECT_DIRECTORY, "dev/dist");

export async function startBrowserServer(): Promise<WebServer> {
  const server = await startWebServer(WEB_DIRECTORY);
  const voicesDirectory = process.env.VOICES_DIRECTORY;
  if (voicesDirectory) await waitForExit(forkVoiceImport(server.info, voicesDirectory));
  return server;
}

/** The server that the global setup started. */
export function getSharedServerInfo(): DevServerInfo {
  const json = process.env.DEV_SERVER_INFO;
  if (!json) throw new Error("DEV_SERVER_INFO is not set; the global setup has not run");
  return JSON.parse(json);
}
