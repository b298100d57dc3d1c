import type { TextProps } from "react-native";
import { getMaxFontScale } from "@/constants/typography";

export const LINE_HEIGHT_RATIO = 1.35;

/** Without `fontSize`, a run inherits the size of the text around it. */
export function getSizeProps(
  fontSize?: number,
): Pick<TextProps, "style" | "maxFontSizeMultiplier"> {
  if (fontSize === undefined) return {};
  return {
    style: { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO },
    maxFontSizeMultiplier: getMaxFontScale(fontSize),
  };
}
