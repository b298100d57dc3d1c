import type { Token } from "@tonada/core/contract/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createThemedStyles } from "@/src/theme/useTheme";
import { LINE_HEIGHT_RATIO } from "./getSizeProps";
import { groupTokens, type PositionedToken } from "./groupTokens";
import { HanziRun } from "./HanziRun";
import { ReadingRun } from "./ReadingRun";
import { ScriptProvider } from "./ScriptProvider";
import { useHiddenReadings } from "./useHiddenReadings";
import { STATIC_POSITION } from "./staticPosition";

const FONT_SIZES = {
  small: { hanzi: 19, reading: 12, loneReading: 15 },
  medium: { hanzi: 26, reading: 14, loneReading: 20 },
  large: { hanzi: 36, reading: 18, loneReading: 28 },
  huge: { hanzi: 54, reading: 24, loneReading: 40 },
};

export type ChineseTextSize = keyof typeof FONT_SIZES;

export interface ChineseTextProps {
  tokens: readonly Token[];
  size?: ChineseTextSize;
  /** `preferred` is `both` without the readings that the learner hides or has mastered. */
  display?: "both" | "preferred" | "hanzi" | "reading";
  /** False in an open question, where a look-up would give the answer, and inside a button. */
  canLookUp?: boolean;
  /** Shows the reading with no tone marks or tone colours. */
  hidesTones?: boolean;
  /** The token to draw as a gap. */
  blankIndex?: number;
  /** The syllable to light up, counted over all tokens. */
  activeSyllableIndex?: number | null;
  isCentered?: boolean;
}

function Blank({ fontSize }: { fontSize: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const size = { width: fontSize * 2, height: fontSize * LINE_HEIGHT_RATIO };
  return <View accessible role="img" aria-label={t("common.blank")} style={[styles.blank, size]} />;
}

/** Chinese text word by word, each under its reading. It follows both header switches. */
export function ChineseText({
  tokens,
  size = "medium",
  display = "both",
  canLookUp = true,
  hidesTones,
  blankIndex,
  activeSyllableIndex,
  isCentered,
}: ChineseTextProps): ReactNode {
  const styles = useStyles();
  const sizes = FONT_SIZES[size];
  const hiddenReadings = useHiddenReadings(display === "preferred" ? tokens : []);

  const renderToken = ({ token, tokenIndex, firstSyllableIndex }: PositionedToken): ReactNode => {
    if (tokenIndex === blankIndex) return <Blank key={tokenIndex} fontSize={sizes.hanzi} />;
    const hasReading = token.pinyinNumbered !== "";
    const showsHanzi = token.simplified !== "" && (display !== "reading" || !hasReading);
    const isReadingHidden = display === "hanzi" || hiddenReadings[tokenIndex];
    const showsReading = hasReading && (!isReadingHidden || !showsHanzi);
    const readingSize = showsHanzi ? sizes.reading : sizes.loneReading;
    return (
      <View key={tokenIndex} style={styles.word}>
        {showsReading && (
          <ReadingRun
            token={token}
            canLookUp={canLookUp}
            hidesTones={hidesTones}
            activeSyllableIndex={(activeSyllableIndex ?? -1) - firstSyllableIndex}
            fontSize={readingSize}
          />
        )}
        {showsHanzi && <HanziRun token={token} canLookUp={canLookUp} fontSize={sizes.hanzi} />}
      </View>
    );
  };

  const isHanziOnly = display === "hanzi" && tokens.every((token) => token.simplified !== "");
  return (
    <View
      style={[
        styles.text,
        { columnGap: isHanziOnly ? 0 : sizes.reading / 2 },
        isCentered && styles.centered,
      ]}
    >
      <ScriptProvider>
        {groupTokens(tokens).map((group, groupIndex) => (
          <View key={groupIndex} style={styles.group}>
            {group.map(renderToken)}
          </View>
        ))}
      </ScriptProvider>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  text: {
    flexDirection: "row",
    flexWrap: "wrap",
    flexShrink: 1,
    alignItems: "flex-end",
    rowGap: 4,
  },
  centered: { justifyContent: "center" },
  group: { ...STATIC_POSITION, flexDirection: "row", alignItems: "flex-end", maxWidth: "100%" },
  word: { ...STATIC_POSITION, alignItems: "center", flexShrink: 1 },
  blank: { ...STATIC_POSITION, borderBottomWidth: 2, borderBottomColor: colors.heading },
}));
