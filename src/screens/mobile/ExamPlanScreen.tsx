import { LEVEL_IDS } from "@tonada/core/contract/level";
import { examPlanSchema, type ExamPlan } from "@tonada/core/contract/practiceRecord";
import { findExamPlan } from "@tonada/core/practice/practiceRecords";
import { addDaysToDate } from "@tonada/core/rules/calendar";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "@/src/clock/useNow";
import { useCurrentLevel } from "@/src/components/course/useCurrentLevel";
import { PlanSummary } from "@/src/components/examPlan/PlanSummary";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { ChoiceRow } from "@/src/components/kit/ChoiceRow";
import { DateTimeField } from "@/src/components/kit/DateTimeField";
import { ErrorText } from "@/src/components/kit/ErrorText";
import { Column, Row } from "@/src/components/kit/Layout";
import { Screen } from "@/src/components/kit/Screen";
import { Card } from "@/src/components/kit/Surface";
import { TopBar } from "@/src/components/kit/TopBar";
import { goBack } from "@/src/components/navigation/goBack";
import { recordFact, showStorageFailure } from "@/src/sync/recordFact";
import { useLearnerState } from "@/src/sync/useLearnerState";

/** HSK 0 has no official exam. */
const EXAM_LEVEL_IDS: number[] = LEVEL_IDS.slice(1);
const DEFAULT_PLAN_DAYS = 180;

function savePlan(plan: ExamPlan | null): void {
  recordFact({ type: "examPlanSet", plan }).then(goBack, showStorageFailure);
}

export function ExamPlanScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const savedPlan = findExamPlan(useLearnerState().practiceRecords);
  const currentLevel = useCurrentLevel();
  const currentLevelId = currentLevel.lockedLevelId ?? currentLevel.levelId;
  const [levelId, setLevelId] = useState(savedPlan?.levelId ?? Math.max(currentLevelId, 1));
  const [examDate, setExamDate] = useState(
    savedPlan?.examDate ?? addDaysToDate(today, DEFAULT_PLAN_DAYS),
  );
  const firstLevelId = Math.min(currentLevelId, levelId);
  const { data: plan, error } = examPlanSchema.safeParse({
    firstLevelId,
    levelId,
    startDate: today,
    examDate,
  });

  const footer = (
    <Row wraps>
      {savedPlan && (
        <Button
          variant="danger"
          label={t("examPlan.remove")}
          onPress={() => savePlan(null)}
          grows
        />
      )}
      <Button
        label={t("examPlan.save")}
        isDisabled={!plan}
        onPress={() => plan && savePlan(plan)}
        grows
      />
    </Row>
  );
  return (
    <Screen width="form" header={<TopBar title={t("examPlan.title")} />} footer={footer}>
      <Card>
        <ChoiceRow
          label={t("examPlan.level")}
          values={EXAM_LEVEL_IDS}
          selectedValue={levelId}
          getLabel={String}
          onSelect={setLevelId}
        />
        <Column gap="small">
          <AppText variant="label">{t("examPlan.date")}</AppText>
          <DateTimeField
            mode="date"
            label={t("examPlan.date")}
            value={examDate}
            onChange={setExamDate}
          />
          <ErrorText message={error?.issues[0]?.message} />
        </Column>
      </Card>
      {plan && (
        <PlanSummary plan={plan}>
          <AppText variant="small">{t("examPlan.scope", { levelId: firstLevelId })}</AppText>
        </PlanSummary>
      )}
    </Screen>
  );
}
