import {
  getStudioStatusEndpoint,
  MAX_TAKE_BYTES,
  MAX_TAKE_SEC,
  type Render,
} from "@tonada/core/contract/editor/studio";
import { startRenderWorker } from "@tonada/server/studio/renderQueue";
import { renders } from "@tonada/server/studio/tables";
import { sql } from "drizzle-orm";
import { readdir, rename } from "node:fs/promises";
import path from "node:path";
import { beforeAll, describe, expect, it, onTestFinished } from "vitest";
import { encodeWav } from "../support/encodeWav";
import { createLearner } from "../support/learners";
import { NI_HAO_TWICE_WAV, startStudioServer, SubjectClient } from "../support/studio";
import { createSpeechWav, SYNTHESIS_RATE, synthesizeSpeech } from "../support/syntheticSpeech";
import { createVideo, inspectMedia, rotateVideo } from "../support/takeFiles";
import { getTestWordId, loadTestCourse } from "../support/testCourse";
import { startReplica, startTestServer } from "../support/testServer";

const CUE_TOLERANCE_SEC = 0.08;

const { server, worker, editor } = await startStudioServer();
const { protectedDirectory } = server.context.mediaStore;
const video = new SubjectClient(editor, getTestWordId("你好"));
const audio = new SubjectClient(editor, getTestWordId("你好"), "audio");

function expectCueStarts({ timing }: Render, expectedStarts: number[]) {
  expect(timing.cues).toHaveLength(expectedStarts.length);
  for (const [index, { startSec }] of timing.cues.entries()) {
    expect(Math.abs(startSec - expectedStarts[index])).toBeLessThanOrEqual(CUE_TOLERANCE_SEC);
  }
}

describe("a quiet, upright HDR phone video joined with a browser's WebM", () => {
  let render: Render;
  let mp4: Buffer;

  beforeAll(async () => {
    const speech = synthesizeSpeech("ma1 ba4 pa2 ma4", { syllableSec: 0.5, silenceSec: 2 });
    const quietWav = encodeWav(
      speech.map((sample) => sample / 8),
      SYNTHESIS_RATE,
    );
    await video.uploadTake("spanish", rotateVideo(await createVideo(quietWav, "phoneMov")));
    render = await video.renderTake("native", await createVideo(NI_HAO_TWICE_WAV, "browserWebm"));
    mp4 = (await editor.get(render.file.url)).rawPayload;
  });

  async function probeOutput() {
    return String(await inspectMedia("ffprobe", mp4, "-show_streams -show_format -of json"));
  }

  /** The share of the frame's width that the white picture fills. */
  async function measurePictureWidth(timeSec: number) {
    const options = `-ss ${timeSec} -frames:v 1 -vf scale=100:1 -pix_fmt gray -f rawvideo pipe:1`;
    return (await inspectMedia("ffmpeg", mp4, options)).filter((luma) => luma > 100).length / 100;
  }

  async function measureDecibels(startSec: number) {
    const pcm = await inspectMedia("ffmpeg", mp4, `-ss ${startSec} -t 1 -f f32le pipe:1`);
    const samples = new Float32Array(new Uint8Array(pcm).buffer);
    return 10 * Math.log10(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
  }

  it("is H.264 with AAC", async () => {
    expect(JSON.parse(await probeOutput()).streams).toMatchObject([
      { codec_name: "h264", pix_fmt: "yuv420p", width: 854, height: 480 },
      { codec_name: "aac", channels: 1 },
    ]);
  });

  it("has its index first, so that it streams", () => {
    expect(mp4.indexOf("moov")).toBeLessThan(mp4.indexOf("mdat"));
  });

  it("does not keep the phone's location or rotation", async () => {
    expect(await probeOutput()).not.toMatch(/40\.4168|rotation/);
  });

  it("shows each part in its own orientation", async () => {
    expect(await measurePictureWidth(1)).toBeCloseTo(270 / 854, 1);
    expect(await measurePictureWidth(4)).toBeCloseTo(1, 1);
  });

  it("trims the Spanish part to its speech and half a second on each side", () => {
    expect(render.timing.spanishEndSec).toBe(3);
  });

  it("levels parts that were 18 dB apart", async () => {
    expect(Math.abs((await measureDecibels(1)) - (await measureDecibels(3.5)))).toBeLessThan(3);
  });

  it("cues both repetitions", () => {
    expectCueStarts(render, [3.5, 4, 5, 5.5]);
  });
});

describe("alignment", () => {
  it("finds the native part of a whole video whose explanation quotes the word", async () => {
    const wav = createSpeechWav("ma1 ba4 ni2 hao3 pa2 ma4 _ _ ni2 hao3 _ ni2 hao3", {
      syllableSec: 0.5,
      silenceSec: 1,
    });
    const render = await video.renderTake("whole", await createVideo(wav));
    expectCueStarts(render, [5, 5.5, 6.5, 7]);
    expect(render.timing.spanishEndSec).toBeCloseTo(4.5, 0);
  });

  it("leaves a take of other words without cues", async () => {
    const render = await audio.renderTake("audio", createSpeechWav("pa4"));
    expect(render).toMatchObject({ status: "draft", hasCues: false });
  });
});

describe("an unusable file", () => {
  const createSilence = (durationSec: number) =>
    encodeWav(new Float32Array(durationSec * 8000), 8000);
  const createTruncatedVideo = async () => {
    const content = await createVideo(NI_HAO_TWICE_WAV);
    return content.subarray(0, content.length / 2);
  };

  it.each([
    ["an empty file", "native", () => Buffer.alloc(0), "unreadable_file"],
    ["a text file", "native", () => Buffer.from("Lista de palabras"), "unreadable_file"],
    ["half a video", "native", createTruncatedVideo, "unreadable_file"],
    ["audio as a video part", "native", () => NI_HAO_TWICE_WAV, "no_picture"],
    ["a muted microphone", "native", () => createVideo(createSilence(2)), "no_sound"],
    ["a recording left running", "audio", () => createSilence(MAX_TAKE_SEC + 30), "too_long"],
  ] as const)("refuses %s", async (_name, part, createFile, code) => {
    const response = await video.requestUpload(part, await createFile());
    expect([response.statusCode, response.json().code]).toEqual([422, code]);
  });

  it("refuses more than 500 MB by the declared length", async () => {
    const headers = { "content-length": String(2 * MAX_TAKE_BYTES) };
    const response = await video.requestUpload("whole", NI_HAO_TWICE_WAV, headers);
    expect([response.statusCode, response.json().message]).toEqual([
      413,
      "El archivo puede pesar hasta 500 MB.",
    ]);
  });

  it("leaves the earlier take in place", async () => {
    await video.uploadTake("native", await createVideo(NI_HAO_TWICE_WAV));
    const fileNames = await readdir(protectedDirectory);
    await video.requestUpload("native", Buffer.from("Lista de palabras"));
    expect(await readdir(protectedDirectory)).toEqual(fileNames);
    expect((await video.readDetail()).takes).toHaveLength(1);
  });
});

it("without FFmpeg, the status and an upload name the missing program", async () => {
  const FFMPEG_PATH = path.join(protectedDirectory, "absent", "ffmpeg");
  const bareServer = await startTestServer({ environment: { FFMPEG_PATH } });
  onTestFinished(() => bareServer.close());
  await loadTestCourse(bareServer);
  const client = await createLearner(bareServer, { role: "editor" });

  expect(await client.call(getStudioStatusEndpoint)).toEqual({ missingPrograms: ["ffmpeg"] });
  const response = await new SubjectClient(client, audio.id).requestUpload(
    "audio",
    NI_HAO_TWICE_WAV,
  );
  expect([response.statusCode, response.json().code]).toEqual([503, "ffmpeg_missing"]);
});

describe("after the worker stops", () => {
  beforeAll(() => worker.stop());

  async function startOtherWorker() {
    const replica = await startReplica(server);
    const otherWorker = await startRenderWorker(replica.app);
    onTestFinished(() => otherWorker.stop().then(replica.close));
  }

  it("the next worker repeats a render that a killed process left active", async () => {
    await audio.uploadTake("audio", NI_HAO_TWICE_WAV);
    await server.database.update(renders).set({ status: "processing", progress: 0.4 });
    await server.database.execute(
      sql`update pgboss.job set state = 'active', started_on = now() where state = 'created'`,
    );
    await startOtherWorker();
    expect(await audio.waitForRender()).toMatchObject({ status: "draft", progress: 1 });
  });

  it("a render fails while its take is unreadable, and a retry finishes it", async () => {
    await audio.uploadTake("audio", NI_HAO_TWICE_WAV);
    await rename(protectedDirectory, `${protectedDirectory}-unmounted`);
    await startOtherWorker();
    expect((await audio.waitForRender()).status).toBe("failed");

    await rename(`${protectedDirectory}-unmounted`, protectedDirectory);
    await audio.applyChange({ action: "retry" });
    expect((await audio.waitForRender()).status).toBe("draft");
  });
});
