import { resolveProjectPath } from "@tonada/server/paths";
import type { Environment } from "@tonada/server/settings";
import { spawn, type ChildProcess } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { createInterface } from "node:readline";
import type { Readable } from "node:stream";
import type { TemporaryStorage } from "../../dev/server/temporaryStorage";
import manifest from "../../package.json";
import { createHttpClient, type HttpClient } from "./httpClient";

export const SERVER_ENTRY_PATH = resolveProjectPath("server/dist/main.js");

/** The heap options of `npm start`, which affect the memory that the benchmark measures. */
const HEAP_OPTIONS = manifest.scripts.start.split(" ").filter((word) => word.startsWith("--max-"));
const LISTENING_PATTERN = /"Server listening at (http:[^"]+)"/;

export interface ServerProcess {
  child: ChildProcess;
  origin: string;
  /** A client without a token. */
  visitor: HttpClient;
  /** Resolves with the exit status, which is null for a process that the signal killed. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** The required settings on `storage`, with a free port and no download of recordings. */
export function buildProcessEnvironment({ environment }: TemporaryStorage): Environment {
  return {
    ...environment,
    PORT: "0",
    TOKEN_SECRET: randomBytes(32).toString("hex"),
    // Never contacted: a test that sends mail sets its own.
    SMTP_URL: "smtp://mail.invalid",
    MAIL_FROM: "Escuela <hola@escuela.test>",
    VOICES_DIRECTORY: environment.MEDIA_DIRECTORY,
  };
}

/** Keeps reading `logStream` afterwards, because a full pipe would block the server. */
function readOrigin(logStream: Readable): Promise<string> {
  return new Promise((resolve, reject) => {
    createInterface(logStream)
      .on("line", (line) => {
        const origin = LISTENING_PATTERN.exec(line)?.[1];
        if (origin) resolve(origin);
      })
      .on("close", () => reject(new Error("The server exited before it was listening")));
  });
}

/** Runs the output of `npm run build:server`. It inherits no variable but PATH. */
export async function startServerProcess(environment: Environment): Promise<ServerProcess> {
  const child = spawn(process.execPath, [...HEAP_OPTIONS, SERVER_ENTRY_PATH], {
    env: { PATH: process.env.PATH, ...environment },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const exitEvent = once(child, "exit");
  process.once("exit", () => child.kill());
  const origin = await readOrigin(child.stdout);
  return {
    child,
    origin,
    visitor: createHttpClient(origin),
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      await exitEvent;
      return child.exitCode;
    },
  };
}
