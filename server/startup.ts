/** A configuration error whose message is enough for the operator, without a stack trace. */
export class StartupError extends Error {}

/** Runs the body of an entry point or command, and exits with status 1 if it throws. */
export async function runMain(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}

const SHUTDOWN_TIMEOUT_MS = 20_000;

/** Calls `close` once and exits, on SIGINT, on SIGTERM, or when a parent's IPC channel closes. */
export function registerShutdown(close: () => Promise<void>): void {
  let isClosing = false;
  const shutDown = async (): Promise<void> => {
    if (isClosing) return;
    isClosing = true;
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
    await runMain(close);
    process.exit(0);
  };
  for (const event of ["SIGINT", "SIGTERM", "disconnect"]) process.on(event, shutDown);
}
