import { isPunctuation } from "@tonada/core/chinese/tokens";
import type { Token } from "@tonada/core/contract/text";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Text } from "react-native";
import { HANZI_FONT_FAMILIES } from "@/constants/typography";
import { usePreferences } from "@/src/settings/preferences";
import { createThemedStyles } from "@/src/theme/useTheme";
import { getSizeProps } from "./getSizeProps";

interface HanziRunProps {
  token: Token;
  canLookUp: boolean;
  fontSize?: number;
}

/** A component of its own, so that a switch of script skips the words that it leaves unchanged. */
function CharacterLinks({ token, hanzi }: { token: Token; hanzi: string }): ReactNode {
  const { wordId, ...forms } = token;
  // `navigate` swaps the word of an open sheet, where `push` would stack a second sheet on it.
  const openDictionary = (characterIndex: number): void =>
    router.navigate({
      pathname: "/dictionary",
      params: { ...(wordId ? { wordId } : forms), characterIndex },
    });
  return [...hanzi].map((character, characterIndex) => (
    <Text key={characterIndex} role="link" onPress={() => openDictionary(characterIndex)}>
      {character}
    </Text>
  ));
}

/** One word's characters in the current script. Each opens the word's dictionary card. */
export function HanziRun({ token, canLookUp, fontSize }: HanziRunProps): ReactNode {
  const styles = useStyles();
  const script = usePreferences((preferences) => preferences.script);
  const { style, maxFontSizeMultiplier } = getSizeProps(fontSize);
  const hanzi = token[script];
  return (
    <Text
      accessibilityLanguage="zh"
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[styles.text, styles[script], style]}
    >
      {canLookUp && !isPunctuation(token) ? <CharacterLinks token={token} hanzi={hanzi} /> : hanzi}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  text: { fontWeight: "normal", color: colors.heading },
  simplified: { fontFamily: HANZI_FONT_FAMILIES.simplified },
  traditional: { fontFamily: HANZI_FONT_FAMILIES.traditional },
}));
