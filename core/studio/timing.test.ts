import { describe, expect, it } from "vitest";
import {
  addRepetition,
  findCuedSyllableIndex,
  findTimingProblem,
  moveMarker,
  removeRepetition,
} from "./timing";

const DURATION_SEC = 10;

function buildCues(...ranges: [number, number][]) {
  return ranges.map(([startSec, endSec]) => ({ startSec, endSec }));
}

/** A word of two syllables, said twice. */
const TIMING = { spanishEndSec: 4, cues: buildCues([5, 5.5], [5.5, 6], [7, 7.5], [7.5, 8]) };

it.each([
  [4.9, null],
  [5, 0],
  [5.5, 1],
  [6.5, null],
  [7.2, 0],
  [7.9, 1],
  [8, null],
])("at %d s the cued syllable is %j", (timeSec, expected) => {
  expect(findCuedSyllableIndex(TIMING.cues, 2, timeSec)).toBe(expected);
});

describe("findTimingProblem", () => {
  it("accepts whole repetitions in order", () => {
    expect(findTimingProblem(TIMING, 2, DURATION_SEC)).toBeNull();
  });

  it.each([
    ["no cues", buildCues()],
    ["half a repetition", buildCues([5, 6])],
    ["overlapping cues", buildCues([5, 6], [5.9, 7])],
    ["an empty cue", buildCues([5, 5], [6, 7])],
    ["a cue in the Spanish part", buildCues([3, 5], [6, 7])],
    ["a cue past the end", buildCues([5, 6], [6, 11])],
  ])("refuses %s", (_name, cues) => {
    expect(findTimingProblem({ ...TIMING, cues }, 2, DURATION_SEC)).toMatch(/marca/);
  });
});

describe("moveMarker", () => {
  it("moves both sides of a shared boundary", () => {
    const { cues } = moveMarker(TIMING, { edge: "startSec", cueIndex: 1 }, 5.3, DURATION_SEC);
    expect(cues.slice(0, 2)).toEqual(buildCues([5, 5.3], [5.3, 6]));
  });

  it("opens a gap when a cue's end moves back", () => {
    const { cues } = moveMarker(TIMING, { edge: "endSec", cueIndex: 0 }, 5.3, DURATION_SEC);
    expect(cues.slice(0, 2)).toEqual(buildCues([5, 5.3], [5.5, 6]));
  });

  it.each([-5, 50])("keeps the timing valid when any marker is dragged to %d s", (timeSec) => {
    const cueMarkers = TIMING.cues.flatMap((_, cueIndex) =>
      (["startSec", "endSec"] as const).map((edge) => ({ edge, cueIndex })),
    );
    for (const marker of [{ edge: "spanishEndSec" } as const, ...cueMarkers]) {
      const timing = moveMarker(TIMING, marker, timeSec, DURATION_SEC);
      expect(findTimingProblem(timing, 2, DURATION_SEC)).toBeNull();
    }
  });
});

describe("repetitions", () => {
  it("adds one after the last cue", () => {
    expect(addRepetition(TIMING, 2, 8.6)?.cues.slice(4)).toEqual(buildCues([8, 8.3], [8.3, 8.6]));
  });

  it("adds none when there is no time left", () => {
    expect(addRepetition(TIMING, 2, 8)).toBeNull();
  });

  it("removes all cues of one", () => {
    expect(removeRepetition(TIMING, 2, 0).cues).toEqual(buildCues([7, 7.5], [7.5, 8]));
  });
});
