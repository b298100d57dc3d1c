import type { ChildProcess } from "node:child_process";
import { forkScript } from "./childProcesses";

/** The IPC message that dev/server/main.ts sends when it is listening. */
export interface DevServerInfo {
  apiPort: number;
  mailboxUrl: string;
  databaseUrl: string;
  mediaDirectory: string;
}

export function forkDevServer(
  environment: Record<string, string>,
  args: string[] = [],
): ChildProcess {
  return forkScript("dev/server/main.ts", args, environment);
}

/** Null when the server exits first, in which case it has printed the reason. */
export function waitForDevServer(server: ChildProcess): Promise<DevServerInfo | null> {
  return new Promise((resolve) => {
    server.once("message", (info) => resolve(info as DevServerInfo));
    server.once("exit", () => resolve(null));
  });
}

/** Without `voicesDirectory`, the recordings are downloaded. */
export function forkVoiceImport(info: DevServerInfo, voicesDirectory?: string): ChildProcess {
  return forkScript("server/commands/importVoices.ts", [], {
    DATABASE_URL: info.databaseUrl,
    MEDIA_DIRECTORY: info.mediaDirectory,
    VOICES_DIRECTORY: voicesDirectory,
  });
}
