// `npm run dev`: runs the dev server, the import of recordings and Expo, and stops them together.
import type { ChildProcess } from "node:child_process";
import { existsSync } from "node:fs";
import { networkInterfaces } from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { PROJECT_DIRECTORY, stopProcess, waitForExit } from "./childProcesses";
import { findLanAddress } from "./findLanAddress";
import { forkDevServer, forkVoiceImport, waitForDevServer } from "./forkDevServer";
import { printBanner } from "./printBanner";
import { spawnExpo } from "./spawnExpo";

const APP_PORT = process.env.APP_PORT || "8081";
const LAN_ADDRESS = process.env.LAN_ADDRESS || findLanAddress(networkInterfaces());
const LOCAL_VOICES_DIRECTORY = path.resolve(PROJECT_DIRECTORY, "../shared/voices");
const POLL_INTERVAL_MS = 500;

const children: ChildProcess[] = [];

async function stopAndExit(exitCode: number): Promise<never> {
  // The first reason to stop decides the status; the children's exits follow from it.
  process.exitCode ??= exitCode;
  await Promise.all(children.map(stopProcess));
  process.exit();
}

/** Everything stops when `child` exits. On a terminal, Ctrl-C reaches only Expo. */
function superviseProcess(child: ChildProcess): ChildProcess {
  children.push(child);
  void waitForExit(child).then(stopAndExit);
  return child;
}

function findVoicesDirectory(): string | undefined {
  if (process.env.VOICES_DIRECTORY) return process.env.VOICES_DIRECTORY;
  return existsSync(LOCAL_VOICES_DIRECTORY) ? LOCAL_VOICES_DIRECTORY : undefined;
}

async function waitForMetro(webUrl: string): Promise<void> {
  while (!(await fetch(`${webUrl}/status`).catch(() => null))?.ok) await sleep(POLL_INTERVAL_MS);
}

async function startAll(): Promise<void> {
  console.log("Preparing the database and loading the course…");
  const appOrigins = ["localhost", "127.0.0.1", LAN_ADDRESS].map(
    (host) => `http://${host}:${APP_PORT}`,
  );
  const server = superviseProcess(
    forkDevServer({ HOST: "0.0.0.0", CORS_ORIGINS: appOrigins.join() }),
  );
  const info = await waitForDevServer(server);
  if (!info) return;

  children.push(forkVoiceImport(info, findVoicesDirectory()));
  const apiUrl = new URL(`http://${LAN_ADDRESS}:${info.apiPort}`);
  superviseProcess(spawnExpo(["start", "--port", APP_PORT], "inherit", apiUrl));

  const webUrl = `http://localhost:${APP_PORT}`;
  await waitForMetro(webUrl);
  await printBanner({
    web: webUrl,
    phone: `exp://${LAN_ADDRESS}:${APP_PORT}`,
    api: apiUrl.origin,
    mailbox: info.mailboxUrl,
  });
}

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => stopAndExit(0));
startAll().catch((error: unknown) => {
  console.error(error);
  return stopAndExit(1);
});
