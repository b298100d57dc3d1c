import { secondsInMinute } from "date-fns/constants";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { BAR_MAX_FONT_SCALE } from "@/constants/typography";
import { AppText } from "@/src/components/kit/AppText";
import { Icon } from "@/src/components/kit/Icon";
import { Row } from "@/src/components/kit/Layout";
import { useRemainingSeconds } from "@/src/exams/countdown";

const WARNING_MINUTES = 5;

export function ExamTimer({ deadlineMs }: { deadlineMs: number }): ReactNode {
  const { t } = useTranslation();
  const remainingSec = useRemainingSeconds(deadlineMs);
  const minutes = Math.floor(remainingSec / secondsInMinute);
  const time = `${minutes}:${String(remainingSec % secondsInMinute).padStart(2, "0")}`;
  const color = minutes < WARNING_MINUTES ? "danger" : "heading";
  return (
    <Row
      gap="tight"
      justify="center"
      accessible
      role="timer"
      aria-label={t("exam.remainingTime", { time })}
    >
      <Icon name="time-outline" size={16} color={color} />
      <AppText
        variant="strong"
        color={color}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.time}
      >
        {time}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ time: { fontVariant: ["tabular-nums"] } });
