import type { TextStyle } from "react-native";

/** Phones use the system font, so there is nothing to load. */
export const LATIN_FONT_FILES: Record<string, number> = {};

export const FONT_FACES: Record<"regular" | "bold" | "heavy", TextStyle> = {
  regular: { fontWeight: "400" },
  bold: { fontWeight: "700" },
  heavy: { fontWeight: "800" },
};
