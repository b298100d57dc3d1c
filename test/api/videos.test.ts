import { getOverviewEndpoint } from "@tonada/core/contract/editor/overview";
import { getVideoEndpoint } from "@tonada/core/contract/media";
import { getDictionaryEntryEndpoint } from "@tonada/core/contract/word";
import { words } from "@tonada/server/course/tables";
import { getNativePitch } from "@tonada/server/pronunciation/nativePitch";
import { startRenderWorker } from "@tonada/server/studio/renderQueue";
import { eq } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { afterAll, describe, expect, it, onTestFinished } from "vitest";
import { createLearner } from "../support/learners";
import { NI_HAO_TWICE_WAV, SubjectClient } from "../support/studio";
import { createVideo } from "../support/takeFiles";
import { buildTestCourse, getTestWordId, loadTestCourse } from "../support/testCourse";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(() => server.close());
await loadTestCourse(server);
const editor = await createLearner(server, { role: "editor" });
const learner = await createLearner(server);

const TIMING = {
  spanishEndSec: 1.7,
  cues: [
    { startSec: 2, endSec: 2.5 },
    { startSec: 2.5, endSec: 3 },
  ],
};

async function readWord(id: string) {
  return (await learner.call(getDictionaryEntryEndpoint, { params: { id } })).word;
}

async function filmWord(wordId: string) {
  const subject = new SubjectClient(editor, wordId);
  await subject.renderTake("whole", await createVideo(NI_HAO_TWICE_WAV));
  await subject.applyChange({ action: "publish", timing: TIMING });
  return readWord(wordId);
}

const worker = await startRenderWorker(server.app);
const freeWord = await filmWord(getTestWordId("你好"));
const paidWord = await filmWord(getTestWordId("头发"));
await worker.stop();

const FREE_VIDEO = { params: { id: freeWord.videoId } };
const PAID_VIDEO = { params: { id: paidWord.videoId } };

describe("a published video", () => {
  it("has the word's syllables and tones in its cues", async () => {
    expect(await learner.call(getVideoEndpoint, FREE_VIDEO)).toMatchObject({
      spanishEndSec: 1.7,
      cues: [
        { startSec: 2, syllable: "ni", tone: 3 },
        { startSec: 2.5, syllable: "hao", tone: 3 },
      ],
    });
  });

  it("gives the word its native pitch curve", async () => {
    const pitch = await getNativePitch(server.context, { pinyin: "ni3 hao3", wordId: freeWord.id });
    expect(pitch.nativePitchSource).toBe("recording");
  });

  it("counts as filmed and recorded in the overview", async () => {
    const { levels } = await editor.call(getOverviewEndpoint);
    const ratio = { count: 1, total: 3 };
    expect(levels[1]).toMatchObject({ filmedWords: ratio, recordedWords: ratio });
  });

  it("stays when the course files change its word", async () => {
    const course = buildTestCourse();
    course.words.forEach((word) => word.spanishMeanings.push("otro"));
    await loadTestCourse(server, course);
    expect((await readWord(freeWord.id)).videoId).toBe(freeWord.videoId);
  });
});

describe("access", () => {
  it.each([
    ["a free learner", {}, 403],
    ["a Premium learner", { isPremium: true }, 200],
    ["an editor", { role: "editor" }, 200],
  ] as const)("to a paid video by %s", async (_name, options, expectedStatus) => {
    const client = await createLearner(server, options);
    expect((await client.request(getVideoEndpoint, PAID_VIDEO)).statusCode).toBe(expectedStatus);
  });

  it("is free for a paid word that a free lesson teaches", async () => {
    const setLevel = async (levelId: number) => {
      await server.database.update(words).set({ levelId }).where(eq(words.id, freeWord.id));
    };
    await setLevel(3);
    onTestFinished(() => setLevel(1));
    expect((await learner.request(getVideoEndpoint, FREE_VIDEO)).statusCode).toBe(200);
  });

  it("to an unknown video is a 404", async () => {
    const response = await learner.request(getVideoEndpoint, { params: { id: randomUUID() } });
    expect(response.statusCode).toBe(404);
  });
});

describe("a signed URL", () => {
  it("serves ranges of the video without a token", async () => {
    const { url, byteCount } = await learner.call(getVideoEndpoint, FREE_VIDEO);
    expect((await server.visitor.get(url, { range: "bytes=0-99" })).headers).toMatchObject({
      "content-type": "video/mp4",
      "content-range": `bytes 0-99/${byteCount}`,
    });
  });

  it("serves the poster", async () => {
    const { posterUrl } = await learner.call(getVideoEndpoint, FREE_VIDEO);
    expect((await server.visitor.get(posterUrl)).headers["content-type"]).toBe("image/jpeg");
  });

  it.each([
    ["without its query", (url: string) => url.split("?")[0]],
    ["with a later expiry", (url: string) => url.replace("expires=", "expires=9")],
    ["for another file", (url: string) => url.replace(".mp4", ".jpg")],
  ])("is refused %s", async (_name, alterUrl) => {
    const { url } = await learner.call(getVideoEndpoint, FREE_VIDEO);
    expect((await server.visitor.get(alterUrl(url))).statusCode).toBe(403);
  });

  it("expires within two hours", async () => {
    const { url } = await learner.call(getVideoEndpoint, FREE_VIDEO);
    server.clock.advanceTime({ hours: 2 });
    expect((await server.visitor.get(url)).statusCode).toBe(403);
  });
});
