import type { FastifyInstance } from "fastify";
import type { AddressInfo } from "node:net";
import { StartupError } from "../startup";

/** Returns the bound port, which the system chooses when `port` is 0. */
export async function listenOnPort(
  app: FastifyInstance,
  host: string,
  port: number,
): Promise<number> {
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== "EADDRINUSE") throw error;
    throw new StartupError(`Port ${port} is in use by another process.`);
  });
  return (app.server.address() as AddressInfo).port;
}
