import { stopProcess } from "../../../dev/childProcesses";
import { forkDevServer, waitForDevServer, type DevServerInfo } from "../../../dev/forkDevServer";

export interface WebServer {
  info: DevServerInfo;
  stop: () => Promise<void>;
}

/** Serves the web export in `webDirectory` from the dev server, on free ports and a new database. */
export async function startWebServer(webDirectory: string): Promise<WebServer> {
  const server = forkDevServer(
    {
      HOST: "127.0.0.1",
      PORT: "0",
      MAILBOX_PORT: "0",
      RATE_LIMIT_FACTOR: "1000",
      WEB_DIRECTORY: webDirectory,
    },
    ["--temporary"],
  );
  const info = await waitForDevServer(server);
  if (!info) throw new Error("The dev server exited before it was listening");
  return { info, stop: () => stopProcess(server) };
}
