import type { FastifyInstance } from "fastify";
import { registerAuthRoutes } from "./auth/routes";
import { registerCourseRoutes } from "./course/routes";
import { registerDiplomaRoutes } from "./diplomas/routes";
import { registerExamRoutes } from "./exams/routes";
import { registerEditorRoutes } from "./editor/routes";
import { registerServiceRoutes } from "./http/routes";
import { registerLeaderboardRoutes } from "./leaderboards/routes";
import { registerMediaRoutes } from "./media/routes";
import { registerPracticeRoutes } from "./practice/routes";
import { registerProfileRoutes } from "./profile/routes";
import { registerPurchaseRoutes } from "./purchases/routes";
import { registerPronunciationRoutes } from "./pronunciation/routes";
import { registerReportRoutes } from "./reports/routes";
import { registerStudioRoutes } from "./studio/routes";
import { registerSyncRoutes } from "./sync/routes";
import { registerUserRoutes } from "./users/routes";

export function registerRoutes(app: FastifyInstance): void {
  registerServiceRoutes(app);
  registerAuthRoutes(app);
  registerUserRoutes(app);
  registerProfileRoutes(app);
  registerSyncRoutes(app);
  registerLeaderboardRoutes(app);
  registerPurchaseRoutes(app);
  registerExamRoutes(app);
  registerDiplomaRoutes(app);
  registerPronunciationRoutes(app);
  registerMediaRoutes(app);
  registerCourseRoutes(app);
  registerPracticeRoutes(app);
  registerReportRoutes(app);
  registerEditorRoutes(app);
  registerStudioRoutes(app);
}
