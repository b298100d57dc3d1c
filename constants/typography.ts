import type { TextStyle } from "react-native";
import { FONT_FACES, LATIN_FONT_FILES } from "./latinFonts";

export const HANZI_FONT_FAMILIES = { simplified: "NotoSansSC", traditional: "NotoSansTC" } as const;

export const FONT_FILES: Record<string, number> = {
  ...LATIN_FONT_FILES,
  [HANZI_FONT_FAMILIES.simplified]: require("@/assets/fonts/NotoSansSC-Medium.ttf"),
  [HANZI_FONT_FAMILIES.traditional]: require("@/assets/fonts/NotoSansTC-Medium.ttf"),
};

export const TEXT_STYLES = {
  number: { ...FONT_FACES.heavy, fontSize: 44, lineHeight: 50, letterSpacing: -1 },
  pageTitle: { ...FONT_FACES.heavy, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  innerTitle: { ...FONT_FACES.heavy, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  statistic: { ...FONT_FACES.heavy, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  cardTitle: { ...FONT_FACES.heavy, fontSize: 18, lineHeight: 24 },
  paragraph: { ...FONT_FACES.regular, fontSize: 16, lineHeight: 24 },
  small: { ...FONT_FACES.regular, fontSize: 14, lineHeight: 20 },
  strong: { ...FONT_FACES.bold, fontSize: 15, lineHeight: 20 },
  caption: { ...FONT_FACES.bold, fontSize: 11, lineHeight: 16 },
  label: {
    ...FONT_FACES.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 2,
    textTransform: "uppercase",
  },
} satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TEXT_STYLES;

/**
 * The limit of the phone's text size setting for text of `fontSize`. As in the systems' own type
 * scales, text up to 16 doubles and larger text grows less: 24 becomes 36, and 32 becomes 40.
 */
export function getMaxFontScale(fontSize: number): number {
  const maxFontSize = 24 + fontSize / 2;
  return Math.min(Math.max(maxFontSize / fontSize, 1), 2);
}

/** The limit in the top bar, the tab bar and bar charts, whose labels cannot wrap. */
export const BAR_MAX_FONT_SCALE = 1.2;
