import type { StudyDay } from "@tonada/core/contract/sync";
import { listStudyWeeks } from "@tonada/core/practice/statistics";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewStyle } from "react-native";
import type { Colors } from "@/constants/colors";
import { GAPS } from "@/constants/layout";
import { useToday } from "@/src/clock/useNow";
import { AppText } from "@/src/components/kit/AppText";
import { Column, Row } from "@/src/components/kit/Layout";
import { TitledCard } from "@/src/components/kit/TitledCard";
import { formatDayAndMonth } from "@/src/i18n/formatDate";
import { useColors, useIsWideLayout } from "@/src/theme/useTheme";

const WEEK_COUNTS = { narrow: 13, wide: 26 };
/** The XP from which a day gets each stronger shade. */
const SHADE_THRESHOLDS = [1, 150, 400];

function getShade(xp: number, colors: Colors): ViewStyle {
  const shadeNumber = SHADE_THRESHOLDS.filter((threshold) => xp >= threshold).length;
  if (shadeNumber === 0) return { backgroundColor: colors.border };
  return {
    backgroundColor: colors.primary,
    opacity: (shadeNumber + 1) / (SHADE_THRESHOLDS.length + 1),
  };
}

/** One column per week and one row per weekday, shaded by XP. */
export function StudyCalendarCard({ studyDays }: { studyDays: StudyDay[] }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const today = useToday();
  const weekCount = WEEK_COUNTS[useIsWideLayout() ? "wide" : "narrow"];
  const weeks = listStudyWeeks(studyDays, today, weekCount);
  const days = weeks.flat();
  const summary = t("statistics.calendar.summary", {
    count: days.filter(({ xp }) => xp > 0).length,
    weekCount,
  });
  return (
    <TitledCard title={t("statistics.calendar.title")} hint={summary}>
      <Column gap="tight" aria-hidden>
        {[...t("statistics.calendar.weekdayInitials")].map((initial, dayIndex) => (
          <Row key={dayIndex} gap="tight">
            <AppText variant="caption" allowFontScaling={false} style={styles.weekday}>
              {initial}
            </AppText>
            {weeks.map((week, weekIndex) => {
              const day = week[dayIndex];
              return <View key={weekIndex} style={[styles.day, day && getShade(day.xp, colors)]} />;
            })}
          </Row>
        ))}
      </Column>
      <Row justify="space-between" wraps aria-hidden>
        <AppText variant="caption">{`${formatDayAndMonth(days[0]?.date ?? today)} – ${formatDayAndMonth(today)}`}</AppText>
        <Row gap="tight">
          <AppText variant="caption">{t("statistics.calendar.less")}</AppText>
          {[0, ...SHADE_THRESHOLDS].map((xp) => (
            <View key={xp} style={[styles.swatch, getShade(xp, colors)]} />
          ))}
          <AppText variant="caption">{t("statistics.calendar.more")}</AppText>
        </Row>
      </Row>
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  weekday: { width: 14 },
  day: { flex: 1, aspectRatio: 1, borderRadius: GAPS.tight },
  swatch: { width: 12, height: 12, borderRadius: GAPS.tight },
});
