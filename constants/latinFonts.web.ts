import type { TextStyle } from "react-native";

export const LATIN_FONT_FILES: Record<string, number> = {
  InterRegular: require("@/assets/fonts/Inter-Regular.ttf"),
  InterBold: require("@/assets/fonts/Inter-Bold.ttf"),
  ManropeExtraBold: require("@/assets/fonts/Manrope-ExtraBold.ttf"),
};

const FALLBACK_FAMILIES = "NotoSansSC, system-ui, sans-serif";

export const FONT_FACES: Record<"regular" | "bold" | "heavy", TextStyle> = {
  regular: { fontFamily: `InterRegular, ${FALLBACK_FAMILIES}` },
  bold: { fontFamily: `InterBold, ${FALLBACK_FAMILIES}` },
  heavy: { fontFamily: `ManropeExtraBold, InterBold, ${FALLBACK_FAMILIES}` },
};
