import type { ExamOverview } from "@tonada/core/contract/exam";
import { isPassingScore } from "@tonada/core/exams/gradeExam";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/components/kit/AppText";
import { Column } from "@/src/components/kit/Layout";
import { LinkList, type LinkItem } from "@/src/components/kit/LinkList";
import { formatDateAndTime } from "@/src/i18n/formatDate";

export function SittingHistory({
  sittings,
}: {
  sittings: ExamOverview["recentSittings"];
}): ReactNode {
  const { t } = useTranslation();
  if (sittings.length === 0) return null;
  const links = sittings.map(({ id, score, startedAt }): LinkItem => ({
    icon: isPassingScore(score) ? "checkmark-circle-outline" : "close-circle-outline",
    label: t("exam.historyScore", { score }),
    hint: formatDateAndTime(startedAt),
    onPress: () => router.push(`/exam/sitting/${id}`),
  }));
  return (
    <Column gap="small">
      <AppText variant="label">{t("exam.history")}</AppText>
      <LinkList links={links} />
    </Column>
  );
}
