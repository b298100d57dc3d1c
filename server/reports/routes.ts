import {
  listReportsEndpoint,
  updateReportEndpoint,
} from "@tonada/core/contract/editor/reviewQueue";
import { createReportEndpoint } from "@tonada/core/contract/report";
import { secondsInHour } from "date-fns/constants";
import { and, eq } from "drizzle-orm";
import type { FastifyInstance } from "fastify";
import { lessons, words } from "../course/tables";
import type { Queryable } from "../database/database";
import { ApiError } from "../http/ApiError";
import { registerEndpoint } from "../http/registerEndpoint";
import type { RateLimit } from "../rateLimits/rateLimit";
import { listReports } from "./listReports";
import { reports } from "./tables";

const REPORT_RATE_LIMIT: RateLimit = { name: "reports", maxCount: 30, windowSec: secondsInHour };

async function requireSubject(
  database: Queryable,
  table: typeof lessons | typeof words,
  id: string | undefined,
): Promise<void> {
  if (id === undefined || (await database.$count(table, eq(table.id, id))) > 0) return;
  throw new ApiError(404, "subject_not_found", "No encontramos esa lección o esa palabra.");
}

export function registerReportRoutes(app: FastifyInstance): void {
  const { database, clock } = app.context;

  registerEndpoint(
    app,
    createReportEndpoint,
    async ({ body, user }) => {
      await requireSubject(database, lessons, body.lessonId);
      await requireSubject(database, words, body.wordId);
      await database.insert(reports).values({ ...body, userId: user.id, createdAt: clock.now() });
    },
    { rateLimit: REPORT_RATE_LIMIT },
  );

  registerEndpoint(app, listReportsEndpoint, ({ query }) => listReports(database, query));

  registerEndpoint(
    app,
    updateReportEndpoint,
    async ({ params, body: { baseStatus, ...changes } }) => {
      const { rowCount } = await database
        .update(reports)
        .set(changes)
        .where(and(eq(reports.id, params.id), eq(reports.status, baseStatus)));
      if (rowCount === 0)
        throw new ApiError(409, "edit_conflict", "Otra persona ya atendió este aviso.");
    },
  );
}
