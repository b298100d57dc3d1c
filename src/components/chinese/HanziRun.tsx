import { isPunctuation } from "@tonada/core/chinese/tokens";
import type { Token } from "@tonada/core/contract/text";
import { router } from "expo-router";
import { use, type ReactNode } from "react";
import { Text } from "react-native";
import { HANZI_FONT_FAMILIES } from "@/constants/typography";
import { createThemedStyles } from "@/src/theme/useTheme";
import { getSizeProps } from "./getSizeProps";
import { ScriptContext } from "./ScriptProvider";
import { STATIC_POSITION } from "./staticPosition";

interface HanziRunProps {
  token: Token;
  canLookUp: boolean;
  fontSize?: number;
}

interface CharacterLinkProps {
  token: Token;
  character: string;
  characterIndex: number;
}

function openDictionary({ wordId, ...forms }: Token, characterIndex: number): void {
  // `navigate` swaps the word of an open sheet, where `push` would stack a second sheet on it.
  router.navigate({
    pathname: "/dictionary",
    params: { ...(wordId ? { wordId } : forms), characterIndex },
  });
}

/** A component of its own, so that a switch of script skips the characters that it leaves unchanged. */
function CharacterLink({ token, character, characterIndex }: CharacterLinkProps): ReactNode {
  const styles = useStyles();
  return (
    <Text role="link" onPress={() => openDictionary(token, characterIndex)} style={styles.link}>
      {character}
    </Text>
  );
}

/** One word's characters in the script of its `ScriptProvider`. Each opens the word's dictionary card. */
export function HanziRun({ token, canLookUp, fontSize }: HanziRunProps): ReactNode {
  const styles = useStyles();
  const script = use(ScriptContext);
  const { style, maxFontSizeMultiplier } = getSizeProps(fontSize);
  const hanzi = token[script];
  return (
    <Text
      accessibilityLanguage="zh"
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[styles.text, styles[script], style]}
    >
      {canLookUp && !isPunctuation(token)
        ? [...hanzi].map((character, index) => (
            <CharacterLink key={index} token={token} character={character} characterIndex={index} />
          ))
        : hanzi}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  link: STATIC_POSITION,
  text: { ...STATIC_POSITION, fontWeight: "normal", color: colors.heading },
  simplified: { fontFamily: HANZI_FONT_FAMILIES.simplified },
  traditional: { fontFamily: HANZI_FONT_FAMILIES.traditional },
}));
