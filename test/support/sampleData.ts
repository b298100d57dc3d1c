import { requestCodeEndpoint } from "@tonada/core/contract/auth";
import { submitPurchaseEndpoint } from "@tonada/core/contract/subscription";
import { getWordId } from "@tonada/core/course/ids";
import type { DrawnTask } from "@tonada/core/exams/drawExam";
import { words } from "@tonada/server/course/tables";
import { diplomas } from "@tonada/server/diplomas/tables";
import { examSittings } from "@tonada/server/exams/tables";
import { getPublicFileUrl } from "@tonada/server/media/MediaStore";
import { signFileUrl } from "@tonada/server/media/signedUrls";
import { reports } from "@tonada/server/reports/tables";
import { renders } from "@tonada/server/studio/tables";
import { addHours } from "date-fns/addHours";
import { eq } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { afterAll } from "vitest";
import { localPurchaseVerifier } from "../../dev/server/localPurchaseVerifier";
import { FIRST_LESSON_ID } from "./editing";
import { buildChoiceItem } from "./gradableLesson";
import { createLearner } from "./learners";
import { buildProof } from "./proofs";
import { compileSampleCourse } from "./sampleCourse";
import { findSignInCode } from "./signInCode";
import { loadTestCourse } from "./testCourse";
import { startTestServer, type TestServer } from "./testServer";

export const PAID_CONTENT = { levelId: 2, lessonId: FIRST_LESSON_ID, wordId: getWordId("老师") };
const { levelId, lessonId, wordId } = PAID_CONTENT;

export type SampleData = Awaited<ReturnType<typeof createSampleData>>;

/** A server with the sample course and the local store, for one test file. */
export async function startSampleServer(): Promise<TestServer> {
  const server = await startTestServer({ overrides: { purchaseVerifier: localPurchaseVerifier } });
  afterAll(() => server.close());
  await loadTestCourse(server, compileSampleCourse());
  return server;
}

async function saveFiles({ context }: TestServer, userId: string) {
  const { mediaStore } = context;
  const content = Buffer.from("voz");
  const publicName = await mediaStore.savePublicFile(content, "mp3");
  const fileNames = {
    public: publicName,
    private: await mediaStore.savePrivateFile(userId, content, "pdf"),
    protected: await mediaStore.saveProtectedFile(mediaStore.getPublicFilePath(publicName), "mp4"),
  };
  const [, queryString] = signFileUrl(context, fileNames.protected).split("?");
  return { fileNames, signedQuery: Object.fromEntries(new URLSearchParams(queryString)) };
}

/** A published video of the paid word, and a draft of its successor. */
async function insertVideo({ database, clock }: TestServer, fileName: string) {
  const [videoId, renderId] = [randomUUID(), randomUUID()];
  const output = { fileName, posterFileName: null, byteCount: 3, durationSec: 4 };
  const columns = { subjectId: wordId, sources: [], output, updatedAt: clock.now() };
  await database.delete(renders);
  await database.insert(renders).values([
    { ...columns, kind: "video", status: "published" },
    { ...columns, kind: "video", status: "draft", id: renderId },
  ]);
  await database.update(words).set({ videoId }).where(eq(words.id, wordId));
  return { videoId, renderId };
}

async function insertOpenSitting(
  { database, clock }: TestServer,
  userId: string,
  fileName: string,
) {
  const id = randomUUID();
  const recording = { url: getPublicFileUrl(fileName), durationSec: 1, byteCount: 3, cues: [] };
  const task: DrawnTask = {
    section: "listening",
    topic: wordId,
    lessonId,
    passage: [],
    item: { ...buildChoiceItem(id), prompt: [{ kind: "recordings", recordings: [recording] }] },
  };
  const times = { startedAt: clock.now(), endsAt: addHours(clock.now(), 1) };
  await database.insert(examSittings).values({ id, userId, levelId, tasks: [task], ...times });
  return { sittingId: id };
}

async function insertDiploma({ database, clock }: TestServer, userId: string, fileName: string) {
  const [id, serial] = [randomUUID(), randomUUID().toUpperCase()];
  const scores = { average: 90, examScore: 75, sectionScores: [] };
  const issue = { fullName: "Ana", fileName, issuedAt: clock.now(), timeZone: "UTC" };
  await database.insert(diplomas).values({ id, serial, userId, levelId, ...scores, ...issue });
  return { diplomaId: id, serial };
}

async function insertReport({ database, clock }: TestServer, userId: string) {
  const id = randomUUID();
  const columns = { id, userId, wordId, comment: "No se oye.", createdAt: clock.now() };
  await database.insert(reports).values({ ...columns, category: "audio" });
  return { reportId: id };
}

/** Creates `owner`, an editor with a subscription, and one of each thing that a request can name. */
export async function createSampleData(server: TestServer) {
  const owner = await createLearner(server, { role: "editor" });
  const proof = buildProof(server.clock.now());
  await owner.call(submitPurchaseEndpoint, { body: { proof } });
  await owner.call(requestCodeEndpoint, { body: { email: owner.email } });
  const { fileNames, signedQuery } = await saveFiles(server, owner.id);
  return {
    owner,
    proof,
    signInCode: findSignInCode(server.mailbox, owner.email),
    fileNames,
    signedQuery,
    ...(await insertVideo(server, fileNames.protected)),
    ...(await insertOpenSitting(server, owner.id, fileNames.public)),
    ...(await insertDiploma(server, owner.id, fileNames.private)),
    ...(await insertReport(server, owner.id)),
  };
}
