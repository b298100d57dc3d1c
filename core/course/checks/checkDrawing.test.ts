import { expect, test } from "vitest";
import { LIGHT_COLORS } from "../../../constants/colors";
import { DRAWING_COLORS } from "./checkDrawing";

test("drawings may use exactly the opaque colours of the app's light theme", () => {
  const themeColors = Object.values(LIGHT_COLORS).filter((color) => color.startsWith("#"));
  expect(new Set(DRAWING_COLORS)).toEqual(new Set(themeColors));
});
