import { getWordRecordingKey } from "@tonada/core/chinese/playbackPlan";
import { getDictionaryEntryEndpoint } from "@tonada/core/contract/word";
import { recordings } from "@tonada/server/course/tables";
import { listenOnPort } from "@tonada/server/http/listenOnPort";
import { startVoiceImport } from "@tonada/server/voices/backgroundImport";
import { importVoices } from "@tonada/server/voices/importVoices";
import { createDirectorySource, createHttpSource } from "@tonada/server/voices/voiceSource";
import { eq } from "drizzle-orm";
import Fastify from "fastify";
import { mkdir, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { afterAll, beforeEach, describe, expect, it, onTestFinished } from "vitest";
import { encodeWav } from "../support/encodeWav";
import { createLearner } from "../support/learners";
import { createSpeechWav } from "../support/syntheticSpeech";
import { getTestWordId, loadTestCourse } from "../support/testCourse";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(() => server.close());
const { context, database } = server;
await loadTestCourse(server);
beforeEach(async () => {
  await database.delete(recordings);
});

const SAMPLE_RATE = 8000;
const WORD_PATH = "audio-cmn/64k/hsk/cmn-马.mp3";
const LAST_PATH = "audio-cmn/64k/syllabs/cmn-sun4.mp3";

function buildSilence(durationSec: number) {
  return encodeWav(new Float32Array(SAMPLE_RATE * durationSec), SAMPLE_RATE);
}

// The decoder detects the format from the content, so WAV can stand in for MP3.
const SOURCE_FILES: Record<string, Buffer> = {
  [WORD_PATH]: createSpeechWav("ma3"),
  [LAST_PATH]: buildSilence(0.4),
  "yali-voice/wav-syllables/ma5.wav": buildSilence(0.25),
  "audio-cmn/64k/syllabs/cmn-ma4.mp3": Buffer.from("not audio"),
};

async function findRecording(key: string) {
  const [row] = await database.select().from(recordings).where(eq(recordings.key, key));
  return row;
}

describe("from a directory", async () => {
  const directory = path.join(context.mediaStore.rootDirectory, "source");
  for (const [sourcePath, content] of Object.entries(SOURCE_FILES)) {
    await mkdir(path.join(directory, path.dirname(sourcePath)), { recursive: true });
    await writeFile(path.join(directory, sourcePath), content);
  }
  const source = createDirectorySource(directory);

  it("serves a word's file unchanged, under an opaque name", async () => {
    await importVoices(context, source);
    const learner = await createLearner(server);
    const { word } = await learner.call(getDictionaryEntryEndpoint, {
      params: { id: getTestWordId("马") },
    });
    expect(word.audioUrl).toMatch(/^\/media\/[0-9a-f]{32}\.mp3$/);
    expect((await learner.get(word.audioUrl ?? "")).rawPayload).toEqual(SOURCE_FILES[WORD_PATH]);
  });

  it("stores a word's karaoke cues", async () => {
    await importVoices(context, source);
    const recording = await findRecording(getWordRecordingKey(getTestWordId("马"), "ma3"));
    expect(recording?.cues).toMatchObject([
      { syllable: "ma", tone: 3, startSec: expect.closeTo(0.3, 1) },
    ]);
  });

  it("measures a recording's duration and size", async () => {
    await importVoices(context, source);
    expect(await findRecording("ma5")).toMatchObject({ durationSec: 0.25, byteCount: 4044 });
  });

  it("skips a file that does not decode", async () => {
    await importVoices(context, source);
    expect(await findRecording("ma4")).toBeUndefined();
  });

  it("restores files that the media directory lost", async () => {
    await importVoices(context, source);
    await rm(context.mediaStore.publicDirectory, { recursive: true });
    expect((await importVoices(context, source)).importedCount).toBe(3);
  });

  it("never replaces the school's own recording", async () => {
    await database
      .insert(recordings)
      .values({ key: "ma5", fileName: "own.m4a", durationSec: 1, byteCount: 1 });
    await importVoices(context, source);
    expect((await findRecording("ma5"))?.fileName).toBe("own.m4a");
  });
});

describe("over HTTP", async () => {
  const REVISION_PATTERN = /^\/(?:hugolpz|ssb22)\/([\w-]+)\/[0-9a-f]{40}/;
  let requestedPaths: string[] = [];
  let remainingFailureCount = 0;

  const mirror = Fastify();
  mirror.get("/*", (request, reply) => {
    const sourcePath = decodeURIComponent(request.url).replace(REVISION_PATTERN, "$1");
    requestedPaths.push(sourcePath);
    if (sourcePath === LAST_PATH && remainingFailureCount > 0) {
      remainingFailureCount -= 1;
      return reply.code(503).send();
    }
    const content = SOURCE_FILES[sourcePath];
    return reply.code(content ? 200 : 404).send(content);
  });
  const source = createHttpSource(`http://127.0.0.1:${await listenOnPort(mirror, "127.0.0.1", 0)}`);
  afterAll(() => mirror.close());

  it("retries a failed download", async () => {
    remainingFailureCount = 1;
    expect((await importVoices(context, source)).importedCount).toBe(3);
  });

  it("finishes the server's import by itself after an outage", async () => {
    remainingFailureCount = 3;
    onTestFinished(startVoiceImport(server.app, source).stop);
    await expect.poll(() => findRecording("sun4"), { timeout: 30_000 }).toBeDefined();
  });

  it("resumes an interrupted import without downloading stored files again", async () => {
    remainingFailureCount = 3;
    await expect(importVoices(context, source)).rejects.toThrow("Cannot download recordings");
    requestedPaths = [];
    await importVoices(context, source);
    expect(await findRecording("sun4")).toBeDefined();
    expect(requestedPaths).not.toContain(WORD_PATH);
  });
});
