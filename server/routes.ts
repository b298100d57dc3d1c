import type { FastifyInstance } from "fastify";
import { registerAuthRoutes } from "./auth/routes";
import { registerCourseRoutes } from "./course/routes";
import { registerServiceRoutes } from "./http/routes";
import { registerMediaRoutes } from "./media/routes";
import { registerUserRoutes } from "./users/routes";

export function registerRoutes(app: FastifyInstance): void {
  registerServiceRoutes(app);
  registerAuthRoutes(app);
  registerUserRoutes(app);
  registerMediaRoutes(app);
  registerCourseRoutes(app);
}
