import { getWordRecordingKey } from "@tonada/core/chinese/playbackPlan";
import { scorePronunciationEndpoint } from "@tonada/core/contract/pronunciation";
import { deleteAccountEndpoint } from "@tonada/core/contract/user";
import { recordings } from "@tonada/server/course/tables";
import { POINTS_PER_SYLLABLE } from "@tonada/server/pronunciation/scoring/pitchCurve";
import { pronunciationAttempts } from "@tonada/server/pronunciation/tables";
import { eq } from "drizzle-orm";
import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { readdir } from "node:fs/promises";
import { afterAll, beforeEach, describe, expect, it } from "vitest";
import { encodeWav } from "../support/encodeWav";
import { createLearner } from "../support/learners";
import {
  createNiHaoWav,
  createSpeechWav,
  SYNTHESIS_RATE,
  synthesizeRoomNoise,
} from "../support/syntheticSpeech";
import { startTestServer } from "../support/testServer";

const server = await startTestServer();
afterAll(() => server.close());
const { database, context } = server;
const learner = await createLearner(server);

const NI_HAO_WAV = createNiHaoWav();

function buildInput(file: Uint8Array = NI_HAO_WAV, pinyin = "ni3 hao3", fields = {}) {
  return { file, body: { targetText: "你好", pinyin, ...fields } };
}

function scoreFile(...input: Parameters<typeof buildInput>) {
  return learner.call(scorePronunciationEndpoint, buildInput(...input));
}

function uploadFile(...input: Parameters<typeof buildInput>) {
  return learner.request(scorePronunciationEndpoint, buildInput(...input));
}

describe("scoring", () => {
  it("passes 你好 said as ní hǎo", async () => {
    const attempt = await scoreFile();
    expect(attempt.overall).toBeGreaterThanOrEqual(80);
    expect(attempt.corrections).toEqual([]);
  });

  it("reports the syllables with their written tones", async () => {
    const { syllableScores } = await scoreFile();
    expect(syllableScores.map((score) => score.syllable)).toEqual(["ni3", "hao3"]);
  });

  it("corrects only the initial of bà said for pà", async () => {
    const { corrections } = await scoreFile(createSpeechWav("ba4"), "pa4");
    expect(corrections).toEqual([{ syllableIndex: 0, part: "initial" }]);
  });

  it.each([100, 200, 300])("tells the four tones apart in a voice at %d Hz", async (pitchHz) => {
    const toneScores = [];
    for (const spoken of ["ma1", "ma2", "ma3", "ma4"]) {
      const attempt = await scoreFile(createSpeechWav(spoken, { pitchHz }), "ma2");
      toneScores.push(...attempt.syllableScores.map(({ tone }) => tone));
    }
    expect(toneScores.map((score) => score >= 60)).toEqual([false, true, false, false]);
  });

  it.each([
    ["zhe4 r5 ne5", ["zhe4 r5", "ne5"]],
    ["you3 dian3 r5 leng3", ["you3", "dian3 r5", "leng3"]],
    ["nv3 er2", ["nv3", "er2"]],
  ])("splits %s into %j", async (pinyin, expected) => {
    const { syllableScores } = await scoreFile(NI_HAO_WAV, pinyin);
    expect(syllableScores.map((score) => score.syllable)).toEqual(expected);
  });

  it("passes an erhua syllable", async () => {
    const { overall } = await scoreFile(createSpeechWav("nar4"), "na4 r5");
    expect(overall).toBeGreaterThanOrEqual(80);
  });

  it("scores a recording of 15 seconds", async () => {
    const { syllableScores } = await scoreFile(createSpeechWav("ni2 hao3", { silenceSec: 7.1 }));
    expect(syllableScores[0]?.startSec).toBeCloseTo(7.1, 0);
  });
});

describe("refusals", () => {
  it.each([
    ["an empty file", new Uint8Array()],
    ["a file of 28 bytes", NI_HAO_WAV.subarray(0, 28)],
    ["0.2 s of speech", createSpeechWav("ma1", { syllableSec: 0.2, silenceSec: 0 })],
    ["silence", encodeWav(new Float32Array(2 * SYNTHESIS_RATE), SYNTHESIS_RATE)],
    ["room noise", encodeWav(synthesizeRoomNoise(3), SYNTHESIS_RATE)],
    ["a damaged m4a file", Buffer.from("\0\0\0\x20ftypM4A ".padEnd(4000, "x"))],
  ])("hears no speech in %s", async (_name, file) => {
    const response = await uploadFile(file);
    expect(response.statusCode).toBe(422);
    expect(response.json().message).toBe("No te escuchamos, inténtalo de nuevo");
  });

  it("refuses a file that is not audio", async () => {
    expect((await uploadFile(Buffer.from("hola ".repeat(100)))).statusCode).toBe(415);
  });

  it("refuses a recording of 20 seconds", async () => {
    expect((await uploadFile(createSpeechWav("ma1", { silenceSec: 10 }))).statusCode).toBe(413);
  });

  it.each(["", "nǐ hǎo", "ni7", "r5", "ma1 ".repeat(41)])(
    "refuses the pinyin “%s”",
    async (pinyin) => {
      expect((await uploadFile(NI_HAO_WAV, pinyin)).statusCode).toBe(400);
    },
  );

  it("refuses a visitor", async () => {
    const response = await server.visitor.request(scorePronunciationEndpoint, buildInput());
    expect(response.statusCode).toBe(401);
  });
});

describe("the native pitch curve", () => {
  beforeEach(async () => {
    await database.delete(recordings);
  });

  async function storeRecording(key: string, content: Uint8Array): Promise<void> {
    const fileName = await context.mediaStore.savePublicFile(content, "wav");
    await database.insert(recordings).values({ key, fileName, durationSec: 1, byteCount: 1 });
  }

  it("has the same points for each syllable as the learner's", async () => {
    const { nativePitch, userPitch } = await scoreFile();
    expect(nativePitch).toHaveLength(2 * POINTS_PER_SYLLABLE);
    expect(userPitch).toHaveLength(2 * POINTS_PER_SYLLABLE);
  });

  it("comes from the word's recording", async () => {
    const wordId = randomUUID();
    await storeRecording(getWordRecordingKey(wordId, "ni3 hao3"), NI_HAO_WAV);
    const attempt = await scoreFile(NI_HAO_WAV, "ni3 hao3", { wordId });
    expect(attempt).toMatchObject({
      nativePitchSource: "recording",
      nativePitch: attempt.userPitch,
    });
  });

  it("is joined from the recordings of the spoken syllables", async () => {
    for (const key of ["ni2", "hao3"]) await storeRecording(key, createSpeechWav(key));
    expect((await scoreFile()).nativePitchSource).toBe("joined");
  });

  it("has textbook shapes when a recording is missing", async () => {
    await storeRecording("ni2", createSpeechWav("ni2"));
    const attempt = await scoreFile(NI_HAO_WAV, "ni3 hao3", { sentenceId: randomUUID() });
    expect(attempt.nativePitchSource).toBe("textbook");
  });
});

describe("the stored recording", () => {
  it("is served unchanged to its owner", async () => {
    const { audioUrl } = await scoreFile();
    expect((await learner.get(audioUrl)).rawPayload.equals(NI_HAO_WAV)).toBe(true);
  });

  it("is hidden from other learners", async () => {
    const { audioUrl } = await scoreFile();
    const otherLearner = await createLearner(server);
    expect((await otherLearner.get(audioUrl)).statusCode).toBe(404);
  });

  it("is deleted with the account", async () => {
    const owner = await createLearner(server);
    const { id } = await owner.call(scorePronunciationEndpoint, buildInput());
    await owner.call(deleteAccountEndpoint);
    expect(await database.$count(pronunciationAttempts, eq(pronunciationAttempts.id, id))).toBe(0);
    expect(existsSync(context.mediaStore.getPrivateDirectory(owner.id))).toBe(false);
  });

  it("is removed when its attempt cannot be stored", async () => {
    const owner = await createLearner(server);
    const input = buildInput(NI_HAO_WAV, "ni3 hao3", { targetText: "你\0好" });
    await owner.request(scorePronunciationEndpoint, input);
    expect(await readdir(context.mediaStore.getPrivateDirectory(owner.id))).toEqual([]);
  });
});
