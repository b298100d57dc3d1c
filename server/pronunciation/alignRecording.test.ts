import { expect, it } from "vitest";
import { createSpeechWav } from "../../test/support/syntheticSpeech";
import { alignRecording } from "./alignRecording";

const SAID_TWICE = createSpeechWav("ni2 hao3 _ ni2 hao3", { syllableSec: 0.5, silenceSec: 0.5 });

async function listStartTimes(startSec: number): Promise<number[]> {
  const cues = await alignRecording({ content: SAID_TWICE, pinyin: "ni3 hao3", startSec });
  return cues.map((cue) => Math.round(6 * cue.startSec) / 6);
}

it("finds both times that a word is said, to within 83 ms", async () => {
  expect(await listStartTimes(0)).toEqual([0.5, 1, 2, 2.5]);
});

it("searches from startSec, and times the cues from the file's start", async () => {
  expect(await listStartTimes(1.7)).toEqual([2, 2.5]);
});

it("returns no cues when startSec is past the end", async () => {
  expect(await listStartTimes(60)).toEqual([]);
});

it.each([
  ["hao3", "hao4", 0],
  ["hao4", "hao3", 1],
])(
  "aligns hào to %s, with %s as the other reading, as %d cues",
  async (pinyin, other, expected) => {
    const content = createSpeechWav("hao4");
    expect(await alignRecording({ content, pinyin, otherReadings: [other] })).toHaveLength(
      expected,
    );
  },
);
