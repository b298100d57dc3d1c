import { parseSyllables } from "@tonada/core/chinese/syllable";
import { expect, it } from "vitest";
import { buildFrames } from "../../../test/support/acousticFrames";
import { findCues } from "./findCues";

const TARGET = parseSyllables("ni3 hao3");

it("returns each syllable's times with its written tone", () => {
  expect(findCues(buildFrames("_:25 ni2:20 hao3:30 _"), TARGET)).toEqual([
    { startSec: 0.5, endSec: 0.9, syllable: "ni", tone: 3 },
    { startSec: 0.9, endSec: 1.5, syllable: "hao", tone: 3 },
  ]);
});

it.each([
  ["the word is said twice", "ni2 hao3 _:50 ni2 hao3", [0, 0.3, 1.6, 1.9]],
  ["other speech comes first", "se4 di2 se3 _ ni2 hao3", [1.2, 1.5]],
  ["another word is said", "xie4 xie5", []],
  ["there is only silence", "_:100", []],
])("finds the starts when %s", (_name, spoken, expected) => {
  expect(findCues(buildFrames(spoken), TARGET).map((cue) => cue.startSec)).toEqual(expected);
});
