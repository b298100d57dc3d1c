import { createPinyinToken } from "@tonada/core/chinese/tokens";
import type { PronunciationAttempt } from "@tonada/core/contract/pronunciation";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { GAPS, RADII } from "@/constants/layout";
import { ChineseText } from "@/src/components/chinese/ChineseText";
import { AppText } from "@/src/components/kit/AppText";
import { Column, Row } from "@/src/components/kit/Layout";
import { useColors } from "@/src/theme/useTheme";
import { fitPitchAxis, formatPitchPath, type PitchCurve } from "./pitchPath";

const CHART_HEIGHT = 110;
const MIN_SYLLABLE_WIDTH = 56;
const SPEAKERS = ["native", "user"] as const;
type Speaker = (typeof SPEAKERS)[number];

/** The native curve is a wide band, and the learner's is a line that should stay inside it. */
function PitchLine({
  speaker,
  ...pathProps
}: {
  speaker: Speaker;
  d: string;
  testID?: string;
}): ReactNode {
  const colors = useColors();
  const strokeProps =
    speaker === "native"
      ? { stroke: colors.label, strokeWidth: 12, strokeOpacity: 0.4 }
      : { stroke: colors.primary, strokeWidth: 3 };
  return (
    <Path
      {...pathProps}
      {...strokeProps}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function PitchLegend({ source }: { source: PronunciationAttempt["nativePitchSource"] }): ReactNode {
  const { t } = useTranslation();
  const labels = {
    native: t(`pronunciation.nativeCurve.${source}`),
    user: t("pronunciation.user"),
  };
  return (
    <Row gap="card" wraps>
      {SPEAKERS.map((speaker) => (
        <Row key={speaker} shrinks gap="tight">
          <Svg width={32} height={12} aria-hidden>
            <PitchLine speaker={speaker} d="M6 6H26" />
          </Svg>
          <AppText variant="small">{labels[speaker]}</AppText>
        </Row>
      ))}
    </Row>
  );
}

/** Both pitch curves over their syllables. A long sentence wraps into several rows. */
export function PitchChart({ attempt }: { attempt: PronunciationAttempt }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const { syllableScores, nativePitch, userPitch } = attempt;
  const curves: Record<Speaker, PitchCurve> = { native: nativePitch, user: userPitch };
  const axis = fitPitchAxis([nativePitch, userPitch]);
  const pointsPerSyllable = userPitch.length / syllableScores.length;
  const maxColumnCount = Math.floor(width / MIN_SYLLABLE_WIDTH);
  const rowCount = maxColumnCount > 0 ? Math.ceil(syllableScores.length / maxColumnCount) : 0;

  const renderRow = (rowIndex: number): ReactNode => {
    const columnCount = Math.ceil(syllableScores.length / rowCount);
    const columnWidth = width / columnCount;
    const startIndex = rowIndex * columnCount;
    const endIndex = startIndex + columnCount;
    const scores = syllableScores.slice(startIndex, endIndex);
    const formatRowPath = (curve: PitchCurve): string =>
      formatPitchPath(
        curve.slice(startIndex * pointsPerSyllable, endIndex * pointsPerSyllable),
        axis,
        [scores.length * columnWidth, CHART_HEIGHT],
      );

    return (
      <Column key={rowIndex} gap="tight">
        <View accessible role="img" aria-label={t("pronunciation.pitchChart")}>
          <Svg width={width} height={CHART_HEIGHT}>
            {scores.map((_score, index) => (
              <Rect
                key={index}
                x={index * columnWidth + GAPS.tight / 2}
                width={columnWidth - GAPS.tight}
                height={CHART_HEIGHT}
                rx={RADII.small}
                fill={colors.tile}
              />
            ))}
            {SPEAKERS.map((speaker) => (
              <PitchLine
                key={speaker}
                speaker={speaker}
                d={formatRowPath(curves[speaker])}
                testID={`${speaker}-pitch`}
              />
            ))}
          </Svg>
        </View>
        <View style={styles.labels}>
          {scores.map(({ syllable }, index) => (
            <View key={index} style={{ width: columnWidth }}>
              <ChineseText tokens={[createPinyinToken(syllable)]} size="small" isCentered />
            </View>
          ))}
        </View>
      </Column>
    );
  };

  return (
    <Column gap="small" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {Array.from({ length: rowCount }, (_item, rowIndex) => renderRow(rowIndex))}
      <PitchLegend source={attempt.nativePitchSource} />
    </Column>
  );
}

const styles = StyleSheet.create({ labels: { flexDirection: "row" } });
