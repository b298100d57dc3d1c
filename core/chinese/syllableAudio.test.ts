import { expect, it } from "vitest";
import type { Cue, Recording } from "../contract/media";
import { listSyllableAudio } from "./syllableAudio";

const TOKENS = [
  { wordId: "id", simplified: "你好", traditional: "你好", pinyinNumbered: "ni3 hao3" },
];

function createRecording(url: string, cues: Cue[] = []): Recording {
  return { url, cues, durationSec: 1, byteCount: 1 };
}

it("cuts each syllable from an aligned word recording", () => {
  const cues: Cue[] = [
    { startSec: 0.1, endSec: 0.4, syllable: "ni", tone: 2 },
    { startSec: 0.4, endSec: 0.9, syllable: "hao", tone: 3 },
  ];
  expect(listSyllableAudio(TOKENS, { "id/ni3 hao3": createRecording("/word", cues) })).toEqual([
    { url: "/word", startSec: 0.1, endSec: 0.4 },
    { url: "/word", startSec: 0.4, endSec: 0.9 },
  ]);
});

it("uses the syllable's recording in its spoken tone when the word has no cues", () => {
  const recordings = { "id/ni3 hao3": createRecording("/word"), ni2: createRecording("/ni2") };
  expect(listSyllableAudio(TOKENS, recordings)).toEqual([{ url: "/ni2" }, undefined]);
});
