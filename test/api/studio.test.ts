import { getWordRecordingKey } from "@tonada/core/chinese/playbackPlan";
import { listStudioQueueEndpoint } from "@tonada/core/contract/editor/studio";
import { getLessonEndpoint } from "@tonada/core/contract/lesson";
import { recordings } from "@tonada/server/course/tables";
import { readdir } from "node:fs/promises";
import { describe, expect, it } from "vitest";
import { createLearner } from "../support/learners";
import { NI_HAO_TWICE_WAV, startStudioServer, SubjectClient } from "../support/studio";
import { createVideo } from "../support/takeFiles";
import { getTestLessonId, getTestWordId } from "../support/testCourse";

const { server, course, editor, learner } = await startStudioServer();

const WORD_ID = getTestWordId("你好");
const LESSON_ID = getTestLessonId("你好");
const SENTENCE_ID = course.lessons.find(({ id }) => id === LESSON_ID).content.sentences[0].id;
const RECORDING_KEY = getWordRecordingKey(WORD_ID, "ni3 hao3");
const VIDEO_FILE = await createVideo(NI_HAO_TWICE_WAV);
const MOVED_TIMING = {
  spanishEndSec: 0,
  cues: [
    { startSec: 2, endSec: 2.4 },
    { startSec: 2.4, endSec: 3 },
  ],
};

const video = new SubjectClient(editor, WORD_ID);
const audio = new SubjectClient(editor, WORD_ID, "audio");

async function listMeanings(query: object) {
  const { items } = await editor.call(listStudioQueueEndpoint, { query });
  return items.map(({ subject }) => subject.spanish);
}

function readLesson() {
  return learner.call(getLessonEndpoint, { params: { id: LESSON_ID } });
}

async function importRecording() {
  const file = { fileName: "imported.mp3", durationSec: 1, byteCount: 1, sourcePath: "a/你好.mp3" };
  await server.database.insert(recordings).values({ key: RECORDING_KEY, ...file });
}

describe("the queue", () => {
  it.each([
    [{}, ["mamá", "hola", "persona", "caballo", "pelo"]],
    [{ levelId: 2 }, ["pelo"]],
    [{ q: "nihao" }, ["hola"]],
    [{ afterId: getTestWordId("人") }, ["caballo", "pelo"]],
    [{ queue: "sentenceAudio", levelId: 1 }, ["hola", "persona", "caballo"]],
    [{ queue: "sentenceAudio", q: "馬" }, ["caballo"]],
  ])("with %j lists %j", async (query, expected) => {
    expect(await listMeanings(query)).toEqual(expected);
  });

  it("keeps a half-filmed word only for the teacher whose part is missing", async () => {
    await video.uploadTake("spanish", VIDEO_FILE);
    expect(await listMeanings({ stage: "lacksSpanish" })).not.toContain("hola");
    expect(await listMeanings({ stage: "lacksNative" })).toContain("hola");
  });

  it("continues after a word that has left the stage", async () => {
    await video.uploadTake("spanish", VIDEO_FILE);
    expect((await listMeanings({ stage: "lacksSpanish", afterId: WORD_ID }))[0]).toBe("persona");
  });

  it("asks for no audio of a word that has an imported recording", async () => {
    await importRecording();
    expect(await listMeanings({ queue: "wordAudio", levelId: 1 })).toEqual(["persona", "caballo"]);
  });
});

describe("takes", () => {
  it("joins parts that two people film on different days", async () => {
    const nativeTeacher = await createLearner(server, { role: "editor", displayName: "Li Na" });
    await new SubjectClient(nativeTeacher, WORD_ID).uploadTake("native", VIDEO_FILE);
    expect((await video.readDetail()).renders).toEqual([]);

    server.clock.advanceTime({ days: 3 });
    expect((await video.renderTake("spanish", VIDEO_FILE)).status).toBe("draft");
    expect((await video.readDetail()).takes).toMatchObject([
      { part: "native", editorName: "Li Na" },
      { part: "spanish", editorName: "Marta" },
    ]);
  });

  it("leaves no file behind after a retake and a discard", async () => {
    await audio.renderTake("audio", NI_HAO_TWICE_WAV);
    await audio.renderTake("audio", NI_HAO_TWICE_WAV);
    await audio.applyChange({ action: "discard" });
    expect(await audio.readDetail()).toMatchObject({ takes: [], renders: [] });
    expect(await readdir(server.context.mediaStore.protectedDirectory)).toEqual([]);
  });

  it("refuses a video of a sentence", async () => {
    const response = await new SubjectClient(editor, SENTENCE_ID).requestUpload(
      "whole",
      VIDEO_FILE,
    );
    expect(response.json().code).toBe("audio_only");
  });
});

describe("publication", () => {
  it("shows learners nothing of a draft", async () => {
    await video.renderTake("whole", VIDEO_FILE);
    expect((await readLesson()).words).toMatchObject([{ videoId: null, audioUrl: null }]);
  });

  it("gives a sentence its recording, with the cues of one repetition", async () => {
    await new SubjectClient(editor, SENTENCE_ID, "audio").publishTake("audio", NI_HAO_TWICE_WAV);
    const { cues } = (await readLesson()).recordings[SENTENCE_ID];
    expect(cues.map(({ syllable }) => syllable)).toEqual(["ni", "hao"]);
  });

  it("cuts the recording at the cues that the editor moved", async () => {
    await audio.renderTake("audio", NI_HAO_TWICE_WAV);
    await audio.applyChange({ action: "publish", timing: MOVED_TIMING });
    expect((await readLesson()).recordings[RECORDING_KEY]).toMatchObject({
      durationSec: 1.4,
      cues: [
        { startSec: 0.15, endSec: 0.55, syllable: "ni", tone: 3 },
        { startSec: 0.55, endSec: 1.15, syllable: "hao", tone: 3 },
      ],
    });
  });

  it("refuses cues that miss a syllable", async () => {
    const render = await audio.renderTake("audio", NI_HAO_TWICE_WAV);
    const timing = { ...MOVED_TIMING, cues: MOVED_TIMING.cues.slice(1) };
    expect((await audio.requestChange(render, { action: "publish", timing })).statusCode).toBe(422);
  });

  it("refuses a change over another editor's", async () => {
    const render = await audio.renderTake("audio", NI_HAO_TWICE_WAV);
    await audio.applyChange({ action: "save", timing: MOVED_TIMING });
    expect((await audio.requestChange(render, { action: "publish" })).statusCode).toBe(409);
  });

  it("restores the imported recording when the video is withdrawn", async () => {
    await importRecording();
    await video.publishTake("whole", VIDEO_FILE);
    await video.applyChange({ action: "publish", timing: MOVED_TIMING });
    await video.applyChange({ action: "withdraw" });
    expect((await readLesson()).words).toMatchObject([
      { videoId: null, audioUrl: "/media/imported.mp3" },
    ]);
  });

  it("can bring back the version that a retake replaced", async () => {
    await audio.publishTake("audio", NI_HAO_TWICE_WAV);
    await audio.publishTake("audio", NI_HAO_TWICE_WAV);
    await audio.applyChange({ action: "publish" }, 1);
    const { renders } = await audio.readDetail();
    expect(renders.map(({ status }) => status)).toEqual(["withdrawn", "published"]);
  });
});
