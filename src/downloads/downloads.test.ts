import { createWordToken } from "@tonada/core/chinese/tokens";
import { AxiosError } from "axios";
import { v4 as createUuid } from "uuid";
import { getCharacterQuery } from "@/src/api/characters";
import { callEndpoint } from "@/src/api/client";
import { getLessonQuery } from "@/src/api/lessons";
import { queryClient } from "@/src/api/queryClient";
import { resolveMediaUri } from "@/src/media/resolveMediaUri";
import { File, files } from "@/test/screens/memoryFileSystem";
import {
  downloadLessons,
  isLessonDownloaded,
  removeAllDownloads,
  removeLessonDownloads,
  useDownloadQueue,
} from "./downloads";
import { useManifests } from "./manifests";

jest.mock("expo-file-system", () => jest.requireActual("@/test/screens/memoryFileSystem"));
jest.mock("@/src/api/client", () => ({ callEndpoint: jest.fn(), getAbsoluteUrl: (url) => url }));

const MEDIA_CONTENT = "media bytes";
const byteCount = MEDIA_CONTENT.length;

const word = {
  id: createUuid(),
  simplified: "马",
  traditional: "馬",
  pinyinNumbered: "ma3",
  zhuyin: "ㄇㄚˇ",
  spanishMeanings: ["caballo"],
  partOfSpeech: "sustantivo",
  measureWords: [],
  levelId: 1,
  videoId: createUuid(),
  audioUrl: null,
};
const recordings = { ma3: { url: "/media/ma3.mp3", byteCount, durationSec: 1, cues: [] } };
const video = {
  id: word.videoId,
  url: "/media/horse.mp4?signature=1",
  posterUrl: null,
  byteCount,
  durationSec: 8,
  spanishEndSec: 5,
  cues: [],
};

function buildLesson(order: number) {
  return {
    id: createUuid(),
    levelId: 1,
    order,
    title: "马",
    traditionalTitle: "馬",
    skill: "vocab",
    published: true,
    version: 1,
    unitNumber: 1,
    unitTitle: "Animales",
    previewWords: [createWordToken(word)],
    steps: [{ id: createUuid(), kind: "word", wordId: word.id, sentenceIds: [] }],
  };
}

const lessons = [1, 2].map(buildLesson);
const [lesson, otherLesson] = lessons;

const RESPONSE_BUILDERS = {
  "/lessons/:id": ({ id }) => ({
    lesson: lessons.find((candidate) => candidate.id === id),
    sentences: [],
    games: [],
    words: [word],
    recordings,
  }),
  "/words/:id": () => ({ word, sentences: [], characterParts: [], relatedWords: [], recordings }),
  "/characters/:hanzi": ({ hanzi }) => ({ hanzi, strokes: [] }),
  "/videos/:id": () => video,
};

function truncateNextMediaFile() {
  File.downloadFileAsync.mockImplementationOnce(async (_url, file) => file.write("media"));
}

beforeEach(async () => {
  await removeAllDownloads();
  files.clear();
  callEndpoint.mockImplementation(async ({ path }, { params }) => RESPONSE_BUILDERS[path](params));
  File.downloadFileAsync.mockImplementation(async (_url, file) => file.write(MEDIA_CONTENT));
});

test("reads a downloaded lesson and the strokes of both scripts offline", async () => {
  await downloadLessons([lesson]);
  callEndpoint.mockRejectedValue(new AxiosError("Network Error"));
  const queries = [getLessonQuery(lesson.id), getCharacterQuery("马"), getCharacterQuery("馬")];
  const responses = await Promise.all(queries.map((query) => queryClient.fetchQuery(query)));
  expect(responses).toMatchObject([{ lesson }, { hanzi: "马" }, { hanzi: "馬" }]);
});

test.each(["/media/ma3.mp3", "/media/horse.mp4?signature=2"])(
  "plays %s from the device",
  async (url) => {
    await downloadLessons([lesson]);
    expect(files.get(await resolveMediaUri(url))).toBe(MEDIA_CONTENT);
  },
);

test("does not count a lesson with a truncated file as downloaded", async () => {
  truncateNextMediaFile();
  await downloadLessons([lesson]);
  expect(isLessonDownloaded(useManifests.getState(), lesson)).toBe(false);
  expect(useDownloadQueue.getState().failure.lessonIds).toEqual([lesson.id]);
});

test("fetches only the missing file on a retry", async () => {
  truncateNextMediaFile();
  await downloadLessons([lesson]);
  await downloadLessons([lesson]);
  expect(isLessonDownloaded(useManifests.getState(), lesson)).toBe(true);
  expect(File.downloadFileAsync).toHaveBeenCalledTimes(3);
});

test("offers a lesson for download again when it has a new version", async () => {
  await downloadLessons([lesson]);
  expect(isLessonDownloaded(useManifests.getState(), { ...lesson, version: 2 })).toBe(false);
});

test("keeps a shared file until its last lesson is removed", async () => {
  await downloadLessons(lessons);
  await removeLessonDownloads([lesson]);
  expect(files.size).toBe(2);
  await removeLessonDownloads([otherLesson]);
  expect(files.size).toBe(0);
});
