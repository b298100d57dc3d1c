import { expect, it } from "vitest";
import { getLogProbabilities } from "./acousticFrames";
import { runAcousticModel } from "./runAcousticModel";

it.each([16_000, 16_320])("classifies every frame of %i samples", async (sampleCount) => {
  const frames = await runAcousticModel(new Float32Array(sampleCount));
  expect(getLogProbabilities(frames, "state", "silence").filter(Number.isFinite)).toHaveLength(
    frames.frameCount,
  );
});

it("returns no frames for a recording shorter than one", async () => {
  expect((await runAcousticModel(new Float32Array(1))).frameCount).toBe(0);
});
