import { fork, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

export const PROJECT_DIRECTORY = path.dirname(__dirname);

/** `scriptPath` is a TypeScript file, relative to the project. `environment` extends this process's. */
export function forkScript(
  scriptPath: string,
  args: string[],
  environment: Record<string, string | undefined>,
): ChildProcess {
  return fork(path.join(PROJECT_DIRECTORY, scriptPath), args, {
    cwd: PROJECT_DIRECTORY,
    execArgv: ["--import", "tsx"],
    env: { ...process.env, ...environment },
    stdio: ["ignore", "inherit", "inherit", "ipc"],
  });
}

/** Resolves with the exit status, which is 1 for a process that a signal ended. */
export async function waitForExit(child: ChildProcess): Promise<number> {
  if (child.exitCode === null && child.signalCode === null) await once(child, "exit");
  return child.exitCode ?? 1;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  child.kill("SIGTERM");
  await waitForExit(child);
}
