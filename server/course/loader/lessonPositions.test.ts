import { expect, it } from "vitest";
import { mergeLessonOrder } from "./lessonPositions";

// Each letter is a lesson id.
it.each([
  { name: "follows the files", stored: "abc", moved: "", source: "cdab", expected: "cdab" },
  {
    name: "keeps an editor's lessons after their predecessor",
    stored: "axyb",
    moved: "",
    source: "ba",
    expected: "baxy",
  },
  {
    name: "keeps a moved lesson after its predecessor",
    stored: "acb",
    moved: "c",
    source: "dabc",
    expected: "dacb",
  },
  {
    name: "keeps a lesson that was moved to the start",
    stored: "cab",
    moved: "c",
    source: "abc",
    expected: "cab",
  },
])("$name", ({ stored, moved, source, expected }) => {
  const storedLessons = [...stored].map((id) => ({ id, isMoved: moved.includes(id) }));
  expect(mergeLessonOrder(storedLessons, [...source]).join("")).toBe(expected);
});
