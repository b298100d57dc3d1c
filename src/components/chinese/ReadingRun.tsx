import { formatPinyinSyllable, getPinyinSeparator } from "@tonada/core/chinese/pinyin";
import { NEUTRAL_TONE, parseSyllables, type Syllable } from "@tonada/core/chinese/syllable";
import { formatZhuyinSyllable } from "@tonada/core/chinese/zhuyin";
import type { Token } from "@tonada/core/contract/text";
import { router } from "expo-router";
import { Fragment, type ReactNode } from "react";
import { StyleSheet, Text } from "react-native";
import { FONT_FACES } from "@/constants/latinFonts";
import { HANZI_FONT_FAMILIES } from "@/constants/typography";
import { usePreferences } from "@/src/settings/preferences";
import { useColors } from "@/src/theme/useTheme";
import { getSizeProps } from "./getSizeProps";
import { STATIC_POSITION } from "./staticPosition";

interface ReadingRunProps {
  token: Token;
  canLookUp: boolean;
  hidesTones?: boolean;
  /** Counted from the token's first syllable. */
  activeSyllableIndex?: number;
  fontSize?: number;
}

function openPhonetics({ base, tone }: Syllable): void {
  router.push({ pathname: "/phonetics/[syllable]", params: { syllable: base, tone } });
}

/** One word's pinyin or zhuyin, coloured by tone. Each syllable opens Phonetics. */
export function ReadingRun({
  token,
  canLookUp,
  hidesTones,
  activeSyllableIndex,
  fontSize,
}: ReadingRunProps): ReactNode {
  const colors = useColors();
  const { style, maxFontSizeMultiplier } = getSizeProps(fontSize);
  const phonetic = usePreferences((preferences) => preferences.phonetic);

  // The unmarked tone is the neutral one in pinyin and the first one in zhuyin.
  const formatSyllable = (syllable: Syllable): string =>
    phonetic === "pinyin"
      ? formatPinyinSyllable(hidesTones ? { ...syllable, tone: NEUTRAL_TONE } : syllable)
      : formatZhuyinSyllable(hidesTones ? { ...syllable, tone: 1 } : syllable);

  return (
    <Text
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[styles.text, styles[phonetic], { color: colors.label }, style]}
    >
      {parseSyllables(token.pinyinNumbered).map((syllable, index) => {
        const color = hidesTones ? colors.heading : colors[`tone${syllable.tone}`];
        const isActive = index === activeSyllableIndex;
        return (
          <Fragment key={index}>
            {phonetic === "pinyin"
              ? getPinyinSeparator(syllable, index, token.simplified)
              : index > 0 && " "}
            <Text
              role={canLookUp ? "link" : undefined}
              onPress={canLookUp ? () => openPhonetics(syllable) : undefined}
              testID={isActive ? "active-syllable" : undefined}
              style={[
                styles.text,
                isActive ? { color: colors.card, backgroundColor: color } : { color },
              ]}
            >
              {formatSyllable(syllable)}
            </Text>
          </Fragment>
        );
      })}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: STATIC_POSITION,
  pinyin: FONT_FACES.bold,
  zhuyin: { fontFamily: HANZI_FONT_FAMILIES.traditional, fontWeight: "normal" },
});
