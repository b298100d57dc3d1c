import { findExamPlan } from "@tonada/core/practice/practiceRecords";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PlanSummary } from "@/src/components/examPlan/PlanSummary";
import { Button } from "@/src/components/kit/Button";
import { useLearnerState } from "@/src/sync/useLearnerState";

export function ExamPlanCard(): ReactNode {
  const { t } = useTranslation();
  const plan = findExamPlan(useLearnerState().practiceRecords);
  if (!plan) return null;
  return (
    <PlanSummary plan={plan}>
      <Button
        variant="secondary"
        label={t("examPlan.edit")}
        onPress={() => router.push("/exam-plan")}
      />
    </PlanSummary>
  );
}
