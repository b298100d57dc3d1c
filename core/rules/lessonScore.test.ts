import { describe, expect, it } from "vitest";
import { buildChoiceItem, buildGradableLesson } from "@/test/support/gradableLesson";
import type { RunResults } from "../contract/fact";
import type { Step } from "../contract/step";
import { scoreLesson } from "./lessonScore";

const NO_RESULTS: RunResults = { firstAnswers: {}, strokeResults: {}, speechResults: {} };

describe("scoreLesson", () => {
  it("takes the mean of items, characters and recordings", () => {
    const lesson = buildGradableLesson({
      itemIds: ["a", "b"],
      handwritingStepIds: ["c"],
      speechStepIds: ["d"],
    });
    const lessonScore = scoreLesson(lesson, {
      firstAnswers: { a: [0], b: [1] },
      strokeResults: { c: [true, false] },
      speechResults: { d: { attemptId: "attempt", overall: 90 } },
    });
    expect(lessonScore).toEqual({ score: 60, rankingScore: 60, passed: true });
  });

  it("counts skipped speech only in the ranking", () => {
    const lesson = buildGradableLesson({ itemIds: ["a"], speechStepIds: ["b"] });
    expect(scoreLesson(lesson, { ...NO_RESULTS, firstAnswers: { a: [0] } })).toEqual({
      score: 100,
      rankingScore: 50,
      passed: true,
    });
  });

  it("counts an unanswered item and an unwritten character as 0", () => {
    const lesson = buildGradableLesson({ itemIds: ["a"], handwritingStepIds: ["b"] });
    expect(scoreLesson(lesson, NO_RESULTS)).toMatchObject({ score: 0, passed: false });
  });

  it("grades a reading's questions like game items", () => {
    const questions = ["a", "b"].map(buildChoiceItem);
    const steps: Step[] = [{ id: "step", kind: "reading", title: [], lines: [], questions }];
    const results = { ...NO_RESULTS, firstAnswers: { a: [0], b: [1] } };
    expect(scoreLesson({ steps, games: [] }, results).score).toBe(50);
  });

  it("passes a lesson with nothing to grade", () => {
    expect(scoreLesson(buildGradableLesson({}), NO_RESULTS).passed).toBe(true);
  });
});
