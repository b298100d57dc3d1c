import { useQuery } from "@tanstack/react-query";
import type { ExamOverview } from "@tonada/core/contract/exam";
import { listUnmetRequirements } from "@tonada/core/exams/diplomaRequirements";
import { EXAM_PASS_SCORE } from "@tonada/core/exams/gradeExam";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { diplomasQuery } from "@/src/api/diplomas";
import { getExamOverviewQuery } from "@/src/api/exams";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { Icon } from "@/src/components/kit/Icon";
import { Row } from "@/src/components/kit/Layout";
import { QueryView } from "@/src/components/kit/QueryView";
import { Card } from "@/src/components/kit/Surface";

function RequirementRow({ text, isMet }: { text: string; isMet: boolean }): ReactNode {
  const { t } = useTranslation();
  const status = t(isMet ? "diploma.requirements.met" : "diploma.requirements.unmet");
  return (
    <Row accessible role="group" aria-label={`${status}: ${text}`}>
      <Icon
        name={isMet ? "checkmark-circle" : "ellipse-outline"}
        color={isMet ? "success" : "label"}
      />
      <AppText variant="small" color="heading">
        {text}
      </AppText>
    </Row>
  );
}

function Requirements({ overview }: { overview: ExamOverview }): ReactNode {
  const { t } = useTranslation();
  const { doneLessonCount, lessonCount, bestScore } = overview;
  const unmet = listUnmetRequirements(overview);
  return (
    <>
      <RequirementRow
        text={t("diploma.requirements.lessons", { doneLessonCount, lessonCount })}
        isMet={lessonCount > 0 && !unmet.includes("lessons")}
      />
      <RequirementRow
        text={t("diploma.requirements.exam", { passScore: EXAM_PASS_SCORE })}
        isMet={!unmet.includes("exam")}
      />
      {bestScore !== null && (
        <AppText variant="small">{t("diploma.bestScore", { bestScore })}</AppText>
      )}
      {unmet.includes("finishedLevel") && (
        <AppText variant="small">{t("diploma.requirements.finishedLevel")}</AppText>
      )}
    </>
  );
}

/** What the level's diploma still needs, or the way to it. */
export function DiplomaProgressCard({ levelId }: { levelId: number }): ReactNode {
  const { t } = useTranslation();
  const overviewQuery = useQuery(getExamOverviewQuery(levelId));
  const isIssued = useQuery(diplomasQuery).data?.some((diploma) => diploma.levelId === levelId);
  return (
    <QueryView query={overviewQuery}>
      {(overview) => (
        <Card gap="tile">
          <AppText variant="cardTitle" role="heading">
            {t("diploma.title", { levelId })}
          </AppText>
          {isIssued || listUnmetRequirements(overview).length === 0 ? (
            <Button
              icon="ribbon-outline"
              label={t(isIssued ? "diploma.open" : "diploma.claim")}
              onPress={() => router.push(`/diploma/${levelId}`)}
            />
          ) : (
            <Requirements overview={overview} />
          )}
        </Card>
      )}
    </QueryView>
  );
}
