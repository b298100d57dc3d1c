import { describe, expect, it } from "vitest";
import { readMedians } from "../../scripts/handwriting/readMedians";
import { densifyPolyline } from "../../scripts/handwriting/strokeCases";
import type { Point } from "../contract/character";
import { judgeStroke, type StrokeFault } from "./judgeStroke";
import { GRID_SIZE, slicePolyline, type Polyline } from "./polyline";

function translateStroke(stroke: Polyline, offsetX: number, offsetY: number): Point[] {
  return stroke.map(([x, y]) => [x + offsetX, y + offsetY]);
}

/** The fault of each stroke in `strokes`, judged in order. */
function listFaults(
  strokes: Polyline[],
  medians: Polyline[],
  fromMemory = false,
): (StrokeFault | null)[] {
  return strokes.map((stroke, index) => {
    const earlier = strokes.slice(0, index);
    return judgeStroke({ drawn: densifyPolyline(stroke), medians, earlier, fromMemory }).fault;
  });
}

describe.each([
  { mode: "tracing", fromMemory: false },
  { mode: "writing from memory", fromMemory: true },
])("when $mode", ({ fromMemory }) => {
  it.each([..."中年生书麻申"])("passes every stroke of a perfect %s", async (hanzi) => {
    const medians = await readMedians(hanzi);
    expect(listFaults(medians, medians, fromMemory)).toEqual(medians.map(() => null));
  });

  it.each([
    { hanzi: "是", drawnNumber: 4, expectedNumber: 3 },
    { hanzi: "谢", drawnNumber: 7, expectedNumber: 6 },
    { hanzi: "好", drawnNumber: 2, expectedNumber: 1 },
    { hanzi: "人", drawnNumber: 2, expectedNumber: 1 },
  ])(
    "names the order for stroke $drawnNumber of $hanzi drawn as stroke $expectedNumber",
    async ({ hanzi, drawnNumber, expectedNumber }) => {
      const medians = await readMedians(hanzi);
      const earlier = medians.slice(0, expectedNumber - 1);
      const drawn = medians[drawnNumber - 1];
      expect(judgeStroke({ drawn, medians, earlier, fromMemory })).toEqual({
        passed: false,
        fault: "order",
      });
    },
  );

  it("refuses the top inner bar of 国 when all three are drawn at mid height", async () => {
    const medians = await readMedians("国");
    const strokes = medians.with(2, medians[3]).with(5, medians[3]);
    const faults = listFaults(strokes, medians, fromMemory);
    expect(faults[2]).not.toBeNull();
  });

  it("passes the first inner bar of 月 drawn a little low", async () => {
    const medians = await readMedians("月");
    const strokes = medians.with(2, translateStroke(medians[2], 0, 80));
    expect(listFaults(strokes, medians, fromMemory)).toEqual([null, null, null, null]);
  });

  it.each<{ name: string; distort: (stroke: Point[]) => Polyline; fault: StrokeFault }>([
    { name: "a reversed stroke", distort: (stroke) => stroke.toReversed(), fault: "direction" },
    { name: "half a stroke", distort: (stroke) => slicePolyline(stroke, 0.5), fault: "length" },
    { name: "a tap", distort: (stroke) => stroke.slice(0, 1), fault: "length" },
    { name: "no points", distort: () => [], fault: "length" },
    {
      name: "a scribble",
      distort: (stroke) => [...stroke, ...stroke.toReversed(), ...stroke],
      fault: "length",
    },
    {
      name: "a distant stroke",
      distort: (stroke) => translateStroke(stroke, 0, 300),
      fault: "position",
    },
  ])("names the $fault for $name", async ({ distort, fault }) => {
    const medians = await readMedians("一");
    expect(listFaults(medians.map(distort), medians, fromMemory)).toEqual([fault]);
  });

  it("refuses a stroke after the last one", async () => {
    const medians = await readMedians("一");
    expect(listFaults([...medians, ...medians], medians, fromMemory)).toEqual([null, "order"]);
  });
});

it.each([
  { distanceRatio: 0.119, fault: null },
  { distanceRatio: 0.121, fault: "position" },
])("gives fault $fault for a trace $distanceRatio of the grid away", async (row) => {
  const medians = await readMedians("一");
  const drawn = translateStroke(medians[0], 0, row.distanceRatio * GRID_SIZE);
  expect(listFaults([drawn], medians)).toEqual([row.fault]);
});

describe("from memory, a stroke 26% of the grid from its model", () => {
  it.each([
    { earlierOffsetX: 200, fault: null },
    { earlierOffsetX: 5, fault: "position" },
  ])("has fault $fault after a stroke shifted by $earlierOffsetX", async (row) => {
    const medians = await readMedians("十");
    const strokes = [
      translateStroke(medians[0], row.earlierOffsetX, 0),
      translateStroke(medians[1], 266, 0),
    ];
    expect(listFaults(strokes, medians, true)).toEqual([null, row.fault]);
  });
});
