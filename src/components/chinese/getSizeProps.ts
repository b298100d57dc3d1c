import { StyleSheet, type TextProps } from "react-native";
import { getMaxFontScale } from "@/constants/typography";

export const LINE_HEIGHT_RATIO = 1.35;

type SizeProps = Pick<TextProps, "style" | "maxFontSizeMultiplier">;

/** Hundreds of words share a few sizes, and a shared style is resolved only once. */
const propsByFontSize = new Map<number, SizeProps>();

function createSizeProps(fontSize: number): SizeProps {
  const { style } = StyleSheet.create({
    style: { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO },
  });
  return { style, maxFontSizeMultiplier: getMaxFontScale(fontSize) };
}

/** Without `fontSize`, a run inherits the size of the text around it. */
export function getSizeProps(fontSize?: number): SizeProps {
  if (fontSize === undefined) return {};
  const props = propsByFontSize.get(fontSize) ?? createSizeProps(fontSize);
  propsByFontSize.set(fontSize, props);
  return props;
}
