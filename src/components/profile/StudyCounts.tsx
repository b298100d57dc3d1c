import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Column, Row } from "@/src/components/kit/Layout";
import { StatTile } from "@/src/components/kit/StatTile";
import { useLearnerState } from "@/src/sync/useLearnerState";

export function StudyCounts(): ReactNode {
  const { t } = useTranslation();
  const { totals, streakDays, longestStreakDays } = useLearnerState();
  return (
    <Column gap="tile">
      <Row align="stretch" wraps>
        <StatTile label={t("profile.counts.lessons")} value={totals.lessonCount} />
        <StatTile label={t("profile.counts.words")} value={totals.cardCount} />
      </Row>
      <Row align="stretch" wraps>
        <StatTile
          label={t("profile.counts.streak")}
          value={t("review.interval", { count: streakDays })}
        />
        <StatTile
          label={t("profile.counts.longestStreak")}
          value={t("review.interval", { count: longestStreakDays })}
        />
      </Row>
    </Column>
  );
}
