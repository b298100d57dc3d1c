import { MAX_RECORDING_SEC } from "@tonada/core/contract/pronunciation";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { BUTTON_HEIGHT } from "@/constants/layout";
import { AppText } from "@/src/components/kit/AppText";
import { Row } from "@/src/components/kit/Layout";
import type { Recorder } from "@/src/recording/useRecorder";
import { createThemedStyles } from "@/src/theme/useTheme";

const BAR_COUNT = 24;
const BAR_WIDTH = 4;

/** The latest input levels as moving bars, and the seconds that are left. */
export function LevelMeter({ recorder }: { recorder: Recorder }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const remainingSec = MAX_RECORDING_SEC - Math.floor(recorder.elapsedMs / 1000);
  return (
    <Row justify="center" style={styles.meter}>
      <Row gap="tight" accessible role="img" aria-label={t("pronunciation.levelMeter")}>
        {Array.from({ length: BAR_COUNT }, (_item, index) => {
          const level = recorder.levels.at(index - BAR_COUNT) ?? 0;
          return <View key={index} style={[styles.bar, { height: level * BUTTON_HEIGHT }]} />;
        })}
      </Row>
      <AppText variant="strong" style={styles.countdown}>
        {t("pronunciation.remainingTime", { remainingSec })}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  meter: { minHeight: BUTTON_HEIGHT },
  bar: {
    width: BAR_WIDTH,
    minHeight: BAR_WIDTH,
    borderRadius: BAR_WIDTH / 2,
    backgroundColor: colors.primary,
  },
  countdown: { minWidth: 40, textAlign: "right" },
}));
