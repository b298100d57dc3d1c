import { countQuestionsBySection, getExamFormat } from "@tonada/core/exams/examFormats";
import { EXAM_PASS_SCORE } from "@tonada/core/exams/gradeExam";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/components/kit/AppText";
import { Column, Row } from "@/src/components/kit/Layout";
import { StatTile } from "@/src/components/kit/StatTile";
import { Card, Panel } from "@/src/components/kit/Surface";

export function ExamFormatCard({ levelId }: { levelId: number }): ReactNode {
  const { t } = useTranslation();
  const format = getExamFormat(levelId);
  return (
    <Card>
      <Column gap="tight">
        <AppText variant="label">{t("exam.label")}</AppText>
        <AppText variant="innerTitle">{t("exam.title", { levelId })}</AppText>
        <AppText variant="small">{t("exam.description")}</AppText>
      </Column>
      <Row align="stretch" wraps>
        <StatTile value={format.durationMinutes} label={t("exam.minutes")} />
        <StatTile value={EXAM_PASS_SCORE} label={t("exam.passScore")} />
      </Row>
      <Panel>
        {[...countQuestionsBySection(format)].map(([section, count]) => (
          <Row key={section} gap="tight" justify="space-between" wraps>
            <AppText variant="strong">{t(`exam.sections.${section}`)}</AppText>
            <AppText variant="small">{t("exam.questionCount", { count })}</AppText>
          </Row>
        ))}
      </Panel>
      <AppText variant="small">{t("exam.clockNote")}</AppText>
    </Card>
  );
}
