import { expect, it } from "vitest";
import { isUsualConfusion } from "./confusions";

it.each([
  ["b", "p"],
  ["p", "b"],
])("expects %s to be said as %s", (expected, heard) => {
  expect(isUsualConfusion("initial", expected, heard)).toBe(true);
});

it("expects ü to be said as i", () => {
  expect(isUsualConfusion("final", "v", "i")).toBe(true);
});

it("does not expect i to be said as ü", () => {
  expect(isUsualConfusion("final", "i", "v")).toBe(false);
});
