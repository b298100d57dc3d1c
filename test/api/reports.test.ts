import {
  listReportsEndpoint,
  updateReportEndpoint,
} from "@tonada/core/contract/editor/reviewQueue";
import type { EndpointInput } from "@tonada/core/contract/endpoint";
import { createReportEndpoint } from "@tonada/core/contract/report";
import { deleteAccountEndpoint } from "@tonada/core/contract/user";
import { getWordId } from "@tonada/core/course/ids";
import { recordings } from "@tonada/server/course/tables";
import { queueDoubtfulSyllables } from "@tonada/server/reports/doubtfulRecordings";
import { getSyllableSourcePath, getWordSourcePath } from "@tonada/server/voices/collections";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { FIRST_LESSON_ID, startEditingServer } from "../support/editing";
import { createLearner } from "../support/learners";

const { server, editor, learner } = await startEditingServer();

const body = {
  lessonId: FIRST_LESSON_ID,
  wordId: getWordId("老师"),
  category: "spanish",
  comment: "Falta «profesora».",
} as const;

const listReports = (query: EndpointInput<typeof listReportsEndpoint>["query"] = {}) =>
  editor.call(listReportsEndpoint, { query });

async function createReport() {
  await learner.call(createReportEndpoint, { body });
  return (await listReports()).reports[0];
}

const resolveReport = (id: string | undefined) =>
  editor.request(updateReportEndpoint, {
    params: { id },
    body: { baseStatus: "open", status: "resolved", note: "Corregido" },
  });

test("a learner's report reaches the queue with its lesson and word", async () => {
  expect(await createReport()).toMatchObject({
    comment: body.comment,
    reporterName: "Ana",
    lesson: { title: "En clase" },
    word: { simplified: "老师" },
  });
});

test("a resolved report moves to its tab with the note", async () => {
  await resolveReport((await createReport())?.id);
  const { reports, countsByStatus } = await listReports({ status: "resolved" });
  expect(reports).toMatchObject([{ note: "Corregido" }]);
  expect(countsByStatus).toEqual({ resolved: 1 });
});

test("a report that another editor already handled is not overwritten", async () => {
  const report = await createReport();
  await resolveReport(report?.id);
  expect((await resolveReport(report?.id)).statusCode).toBe(409);
});

test("the queue is filtered by level", async () => {
  await createReport();
  expect((await listReports({ levelId: 2 })).reports).toHaveLength(1);
  expect((await listReports({ levelId: 1 })).reports).toEqual([]);
});

test.each([
  ["no subject", 400, { lessonId: undefined, wordId: undefined }],
  ["a comment that is too long", 400, { comment: "a".repeat(1001) }],
  ["an unknown lesson", 404, { lessonId: randomUUID() }],
])("a report with %s gets a %i", async (_description, expectedStatus, fields) => {
  const response = await learner.request(createReportEndpoint, { body: { ...body, ...fields } });
  expect(response.statusCode).toBe(expectedStatus);
});

test("deleting an account deletes its reports", async () => {
  const otherLearner = await createLearner(server);
  await otherLearner.call(createReportEndpoint, { body });
  await otherLearner.call(deleteAccountEndpoint);
  expect((await listReports()).reports).toEqual([]);
});

test("a doubtful syllable is queued once, unless another file replaced it", async () => {
  const file = { fileName: "a.mp3", durationSec: 1, byteCount: 1 };
  await server.database.insert(recordings).values([
    { ...file, key: "cang2", sourcePath: getSyllableSourcePath("cang2") },
    { ...file, key: "gai1", sourcePath: getWordSourcePath("该") },
  ]);
  await queueDoubtfulSyllables(server.database);
  await queueDoubtfulSyllables(server.database);

  expect((await listReports()).reports).toMatchObject([
    { comment: expect.stringContaining("cáng"), recording: { url: "/media/a.mp3" } },
  ]);
});
