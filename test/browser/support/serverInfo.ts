import type { DevServerInfo } from "../../../dev/forkDevServer";

/** The server that the global setup started. */
export function getServerInfo(): DevServerInfo {
  const json = process.env.DEV_SERVER_INFO;
  if (!json) throw new Error("DEV_SERVER_INFO is not set; the global setup has not run");
  return JSON.parse(json);
}
