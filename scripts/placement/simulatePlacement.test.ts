import { LEVEL_IDS } from "@tonada/core/contract/level";
import { expect, it } from "vitest";
import { simulatePlacement } from "./simulatePlacement";

it.each(LEVEL_IDS)("places nine in ten learners of HSK %i there", (levelId) => {
  const { accuracy } = simulatePlacement({ levelId, ownLevelPercent: 0 }, 300);
  expect(accuracy).toBeGreaterThanOrEqual(0.9);
});
