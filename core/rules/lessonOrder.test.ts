import { describe, expect, it } from "vitest";
import type { LessonProgress } from "../contract/sync";
import type { Account } from "../contract/user";
import {
  findNextLesson,
  getCurrentLevel,
  getLessonStatus,
  listLessonStatuses,
} from "./lessonOrder";
import { createLessonProgress } from "./lessonProgress";

const lessons = ["a", "b", "c", "d"].map((id) => ({ id }));

function buildDoneProgress(lessonId: string, levelId = 1, at = "2026-03-01"): LessonProgress {
  return { ...createLessonProgress({ lessonId, at }, levelId), status: "done" };
}

function buildState(...doneLessonIds: string[]): { progress: LessonProgress[] } {
  return { progress: doneLessonIds.map((lessonId) => buildDoneProgress(lessonId)) };
}

describe("getLessonStatus", () => {
  it.each([[[]], [["a"]], [["b"]], [["a", "c"]]])(
    "agrees with the list when %j are done",
    (doneLessonIds) => {
      const state = buildState(...doneLessonIds);
      const statuses = lessons.map((_, index) => getLessonStatus(lessons, index, state));
      expect(statuses).toEqual(listLessonStatuses(lessons, state));
    },
  );
});

describe("listLessonStatuses", () => {
  it("opens only the first lesson for a new learner", () => {
    expect(listLessonStatuses(lessons, buildState())).toEqual([
      "available",
      "locked",
      "locked",
      "locked",
    ]);
  });

  it("opens the lesson after a done one", () => {
    expect(listLessonStatuses(lessons, buildState("a"))).toEqual([
      "done",
      "available",
      "locked",
      "locked",
    ]);
  });

  it("keeps the next lesson open when one is inserted earlier", () => {
    expect(listLessonStatuses(lessons, buildState("a", "c"))).toEqual([
      "done",
      "available",
      "done",
      "available",
    ]);
  });

  it("does not open the lessons that a done one was moved past", () => {
    expect(listLessonStatuses(lessons, buildState("d"))).toEqual([
      "available",
      "locked",
      "locked",
      "done",
    ]);
  });
});

describe("findNextLesson", () => {
  it.each([
    [["a", "b"], { id: "c" }],
    [["a", "c", "d"], { id: "b" }],
    [["a", "b", "c", "d"], null],
  ])("after %j is %j", (doneLessonIds, expected) => {
    expect(findNextLesson(lessons, buildState(...doneLessonIds))).toEqual(expected);
  });
});

describe("getCurrentLevel", () => {
  const now = new Date("2026-03-10");

  function buildFreeAccount(startLevel: number): Account {
    return { user: { startLevel }, entitlement: { status: "none", expiresAt: null } } as Account;
  }

  it("starts at startLevel", () => {
    expect(getCurrentLevel(buildState(), buildFreeAccount(0), now).levelId).toBe(0);
  });

  it("follows the level last studied", () => {
    const progress = [
      buildDoneProgress("a", 0, "2026-03-02"),
      buildDoneProgress("b", 1, "2026-03-01"),
    ];
    expect(getCurrentLevel({ progress }, buildFreeAccount(1), now).levelId).toBe(0);
  });

  it("falls back to a free level without Premium", () => {
    expect(getCurrentLevel(buildState(), buildFreeAccount(3), now)).toEqual({
      levelId: 1,
      lockedLevelId: 3,
    });
  });
});
