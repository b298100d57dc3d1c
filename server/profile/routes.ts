import { exportDataEndpoint, setPasswordEndpoint } from "@tonada/core/contract/profile";
import type { FastifyInstance } from "fastify";
import { registerEndpoint } from "../http/registerEndpoint";
import { exportUserData } from "./exportData";
import { setPassword } from "./setPassword";

export function registerProfileRoutes(app: FastifyInstance): void {
  registerEndpoint(app, setPasswordEndpoint, setPassword, {
    rateLimit: { name: "set-password", maxCount: 20, windowSec: 3600 },
  });

  registerEndpoint(app, exportDataEndpoint, ({ context, user }) => exportUserData(context, user), {
    rateLimit: { name: "export-data", maxCount: 5, windowSec: 3600 },
  });
}
