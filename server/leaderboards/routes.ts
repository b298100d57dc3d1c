import { getLeaderboardEndpoint } from "@tonada/core/contract/leaderboard";
import { addDaysToDate, getWeekEnd, getWeekStartDate } from "@tonada/core/rules/calendar";
import type { FastifyInstance } from "fastify";
import { ApiError } from "../http/ApiError";
import { registerEndpoint } from "../http/registerEndpoint";
import { getCountryBoard, getGlobalWeekBoard, getLessonBoard } from "./boards";
import { readLeaderboard } from "./readLeaderboard";

export function registerLeaderboardRoutes(app: FastifyInstance): void {
  const { database, clock } = app.context;

  registerEndpoint(app, getLeaderboardEndpoint, async ({ query, user }) => {
    if (query.scope === "lesson") {
      if (!query.lessonId) throw new ApiError(400, "invalid_input", "Falta el dato «lessonId».");
      const board = getLessonBoard(query.lessonId);
      return { ...(await readLeaderboard(database, board, user)), resetsAt: null };
    }
    const dayOffset = query.week === "previous" ? -7 : 0;
    const weekStartDate = addDaysToDate(getWeekStartDate(clock.now()), dayOffset);
    const globalBoard = getGlobalWeekBoard(weekStartDate);
    const board = query.country ? getCountryBoard(globalBoard, query.country) : globalBoard;
    const resetsAt = getWeekEnd(weekStartDate).toISOString();
    return { ...(await readLeaderboard(database, board, user)), resetsAt };
  });
}
