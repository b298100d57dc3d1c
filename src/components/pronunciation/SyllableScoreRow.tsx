import { formatWordPinyin } from "@tonada/core/chinese/pinyin";
import type { SyllableAudio } from "@tonada/core/chinese/syllableAudio";
import { createPinyinToken } from "@tonada/core/chinese/tokens";
import {
  PART_PASS_SCORE,
  syllablePartSchema,
  type SyllableScore,
} from "@tonada/core/contract/pronunciation";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GAPS, RADII } from "@/constants/layout";
import { ChineseText } from "@/src/components/chinese/ChineseText";
import { AppText } from "@/src/components/kit/AppText";
import { Icon } from "@/src/components/kit/Icon";
import { IconButton } from "@/src/components/kit/IconButton";
import { Column, Row } from "@/src/components/kit/Layout";
import { resolveMediaUri } from "@/src/media/resolveMediaUri";
import { useSegmentPlayback } from "@/src/media/useSegmentPlayback";
import { createThemedStyles } from "@/src/theme/useTheme";

const SOUND_CRITERIA = syllablePartSchema.options;
const TIMING_CRITERIA = ["fluency", "rhythm"] as const;

interface ScoreCellProps {
  criterion: (typeof SOUND_CRITERIA | typeof TIMING_CRITERIA)[number];
  value: number;
  isError?: boolean;
}

function ScoreCell({ criterion, value, isError }: ScoreCellProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`pronunciation.criteria.${criterion}`);
  const color = isError ? "danger" : undefined;
  return (
    <View
      accessible
      role="group"
      aria-label={t(isError ? "pronunciation.lowScore" : "pronunciation.score", { label, value })}
      style={[styles.cell, isError && styles.errorCell]}
    >
      <Row gap="tight">
        {isError && <Icon name="alert-circle" size={14} color="danger" />}
        <AppText variant="cardTitle" color={color}>
          {value}
        </AppText>
      </Row>
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </View>
  );
}

interface SyllableScoreRowProps {
  score: SyllableScore;
  recordingUri: string;
  nativeAudio: SyllableAudio | undefined;
}

export function SyllableScoreRow({
  score,
  recordingUri,
  nativeAudio,
}: SyllableScoreRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { play } = useSegmentPlayback();
  const { syllable, startSec, endSec } = score;
  const pinyin = formatWordPinyin(syllable);
  const playNativeAudio = async ({ url, ...timeRange }: SyllableAudio): Promise<void> =>
    play({ uri: await resolveMediaUri(url), ...timeRange });

  return (
    <Column gap="small" testID="syllable-scores" style={styles.row}>
      <Row gap="small">
        <Column grows>
          <ChineseText tokens={[createPinyinToken(syllable)]} size="large" />
        </Column>
        <IconButton
          icon="person-outline"
          accessibilityLabel={t("pronunciation.playUserSyllable", { pinyin })}
          isDisabled={endSec <= startSec}
          onPress={() => play({ uri: recordingUri, startSec, endSec })}
        />
        {nativeAudio && (
          <IconButton
            icon="volume-high-outline"
            accessibilityLabel={t("pronunciation.playNativeSyllable", { pinyin })}
            onPress={() => void playNativeAudio(nativeAudio)}
          />
        )}
      </Row>
      <Row gap="tight" wraps>
        {SOUND_CRITERIA.map((criterion) => (
          <ScoreCell
            key={criterion}
            criterion={criterion}
            value={score[criterion]}
            isError={score[criterion] < PART_PASS_SCORE}
          />
        ))}
        {TIMING_CRITERIA.map((criterion) => (
          <ScoreCell key={criterion} criterion={criterion} value={score[criterion]} />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { borderTopWidth: 1, borderTopColor: colors.border, paddingTop: GAPS.card },
  cell: {
    flexGrow: 1,
    minWidth: 52,
    alignItems: "center",
    paddingVertical: GAPS.tight,
    borderRadius: RADII.small,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  errorCell: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
}));
