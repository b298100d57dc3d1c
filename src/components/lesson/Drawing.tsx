import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SvgXml } from "react-native-svg";
import { LIGHT_COLORS, type ColorName, type Colors } from "@/constants/colors";
import { FONT_FACES } from "@/constants/latinFonts";
import { useColors } from "@/src/theme/useTheme";

const COLOR_NAMES = Object.keys(LIGHT_COLORS) as ColorName[];

function applyThemeColors(svg: string, colors: Colors): string {
  return svg.replace(/#[0-9a-f]{6}\b/gi, (lightColor) => {
    const name = COLOR_NAMES.find(
      (candidate) => LIGHT_COLORS[candidate] === lightColor.toUpperCase(),
    );
    return name ? colors[name] : lightColor;
  });
}

/** A course drawing. It is written in the light theme's colours and shown in the current ones. */
export function Drawing({
  svg,
  accessibilityLabel,
}: {
  svg: string;
  accessibilityLabel: string;
}): ReactNode {
  const xml = applyThemeColors(svg, useColors());
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.frame}>
      <SvgXml xml={xml} width="100%" height="100%" fontFamily={FONT_FACES.bold.fontFamily} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: "100%", maxWidth: 440, aspectRatio: 16 / 9, alignSelf: "center" },
});
