import type { ExamResult, ExamSitting, SectionScore } from "@tonada/core/contract/exam";
import { EXAM_PASS_SCORE, isPassingScore } from "@tonada/core/exams/gradeExam";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DiplomaProgressCard } from "@/src/components/diploma/DiplomaProgressCard";
import { AppText } from "@/src/components/kit/AppText";
import { Column, Row } from "@/src/components/kit/Layout";
import { ProgressBar } from "@/src/components/kit/ProgressBar";
import { Screen } from "@/src/components/kit/Screen";
import { Card } from "@/src/components/kit/Surface";
import { TopBar } from "@/src/components/kit/TopBar";
import { MascotMessage } from "@/src/components/mascots/MascotMessage";
import { removeExamDraft } from "@/src/exams/examDrafts";
import { syncNow } from "@/src/sync/syncSession";
import { MissCard } from "./MissCard";

function SectionScoreRow({ section, ...counts }: SectionScore): ReactNode {
  const { t } = useTranslation();
  const title = t(`exam.sections.${section}`);
  return (
    <Column gap="tight">
      <AppText variant="strong">{title}</AppText>
      <ProgressBar fraction={counts.score / 100} accessibilityLabel={title} />
      <Row justify="space-between" wraps>
        <AppText variant="small">{t("exam.result.correctCount", counts)}</AppText>
        <AppText variant="strong">{t("exam.result.sectionScore", counts)}</AppText>
      </Row>
    </Column>
  );
}

interface ExamResultViewProps {
  sitting: ExamSitting;
  result: ExamResult;
}

export function ExamResultView({ sitting, result }: ExamResultViewProps): ReactNode {
  const { t } = useTranslation();
  const { id, levelId, answers } = sitting;
  const { score, sectionScores, misses } = result;
  const hasPassed = isPassingScore(score);

  useEffect(() => {
    void removeExamDraft(id);
    // Fetches the XP and the badge of a first pass.
    void syncNow();
  }, [id]);

  return (
    <Screen header={<TopBar title={t("exam.result.title")} exit="close" />}>
      <Card>
        <MascotMessage
          name={hasPassed ? "mango" : "lichi"}
          pose={hasPassed ? "celebrating" : "encouraging"}
          title={t(hasPassed ? "exam.result.passed" : "exam.result.failed", { levelId })}
          message={t("exam.result.message", { passScore: EXAM_PASS_SCORE })}
          color={hasPassed ? "success" : "heading"}
          score={score}
        />
        {sectionScores.map((sectionScore) => (
          <SectionScoreRow key={sectionScore.section} {...sectionScore} />
        ))}
      </Card>
      <DiplomaProgressCard levelId={levelId} />
      {misses.length > 0 && (
        <AppText variant="cardTitle" role="heading">
          {t("exam.result.misses", { count: misses.length })}
        </AppText>
      )}
      {misses.map((miss) => (
        <MissCard
          key={miss.questionIndex}
          levelId={levelId}
          miss={miss}
          answer={answers[miss.questionIndex] ?? {}}
        />
      ))}
    </Screen>
  );
}
