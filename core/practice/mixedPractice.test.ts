import { NIL as NIL_UUID } from "uuid";
import { expect, it } from "vitest";
import { buildGradableLesson } from "../../test/support/gradableLesson";
import type { LessonBundle } from "../contract/lesson";
import { listIndexes } from "../course/collections";
import { createRandom } from "../course/random";
import { drawMixedPractice } from "./mixedPractice";

const listItemIds = (lessonId: string) => listIndexes(12).map((index) => `${lessonId}${index}`);

const bundles = ["a", "b"].map((id) => {
  const { steps, games } = buildGradableLesson({ itemIds: listItemIds(id) });
  return { lesson: { id, steps }, games } as LessonBundle;
});

function drawItemIds(missedItemIds: string[], savedLessonIds: string[]): string[] {
  const tasks = drawMixedPractice(
    bundles,
    { missedItemIds, savedLessonIds },
    createRandom(NIL_UUID),
  );
  return tasks.map(({ item }) => item.id).sort();
}

it("mixes six mistakes with four items of saved lessons", () => {
  expect(
    drawItemIds(listItemIds("a"), ["b"])
      .map((id) => id[0])
      .join(""),
  ).toBe("aaaaaabbbb");
});

it("fills the session with mistakes when no lesson is saved", () => {
  expect(drawItemIds(listItemIds("a"), [])).toHaveLength(10);
});

it("asks a mistake of a saved lesson only once", () => {
  expect(new Set(drawItemIds(["a0", "a1"], ["a"])).size).toBe(10);
});

it("skips a mistake whose item no longer exists", () => {
  expect(drawItemIds(["removed", "a3"], [])).toEqual(["a3"]);
});
