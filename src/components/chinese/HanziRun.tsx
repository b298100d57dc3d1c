import { isPunctuation } from "@tonada/core/chinese/tokens";
import type { Token } from "@tonada/core/contract/text";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Text, type TextStyle } from "react-native";
import { HANZI_FONT_FAMILIES } from "@/constants/typography";
import { usePreferences } from "@/src/settings/preferences";
import { useColors } from "@/src/theme/useTheme";
import { getSizeProps } from "./getSizeProps";

interface HanziRunProps {
  token: Token;
  canLookUp: boolean;
  fontSize?: number;
}

/** One word's characters in the current script. Each opens the word's dictionary card. */
export function HanziRun({ token, canLookUp, fontSize }: HanziRunProps): ReactNode {
  const colors = useColors();
  const { style, maxFontSizeMultiplier } = getSizeProps(fontSize);
  const script = usePreferences((preferences) => preferences.script);
  const textStyle: TextStyle = {
    fontFamily: HANZI_FONT_FAMILIES[script],
    fontWeight: "normal",
    color: colors.heading,
  };

  const { wordId, ...forms } = token;
  // `navigate` swaps the word of an open sheet, where `push` would stack a second sheet on it.
  const openDictionary = (characterIndex: number): void =>
    router.navigate({
      pathname: "/dictionary",
      params: { ...(wordId ? { wordId } : forms), characterIndex },
    });

  return (
    <Text
      accessibilityLanguage="zh"
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[textStyle, style]}
    >
      {canLookUp && !isPunctuation(token)
        ? [...token[script]].map((character, characterIndex) => (
            <Text key={characterIndex} role="link" onPress={() => openDictionary(characterIndex)}>
              {character}
            </Text>
          ))
        : token[script]}
    </Text>
  );
}
