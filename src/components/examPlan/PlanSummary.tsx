import { useQuery } from "@tanstack/react-query";
import type { ExamPlan } from "@tonada/core/contract/practiceRecord";
import { calculatePlanProgress, type PlanProgress } from "@tonada/core/practice/examPlan";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { levelsQuery } from "@/src/api/lessons";
import { getDeviceTimeZone } from "@/src/clock/deviceTimeZone";
import { useToday } from "@/src/clock/useNow";
import { AppText } from "@/src/components/kit/AppText";
import { Column, Row } from "@/src/components/kit/Layout";
import { ProgressBar } from "@/src/components/kit/ProgressBar";
import { QueryView } from "@/src/components/kit/QueryView";
import { Card } from "@/src/components/kit/Surface";
import { Tag } from "@/src/components/kit/Tag";
import { formatCalendarDate } from "@/src/i18n/formatDate";
import { useLearnerState } from "@/src/sync/useLearnerState";

const MAX_COMFORTABLE_LESSONS_PER_DAY = 8;

function PlanPace({ planProgress, date }: { planProgress: PlanProgress; date: string }): ReactNode {
  const { t } = useTranslation();
  const { status, lessonsPerDay, doneTodayCount, overdueLessonCount } = planProgress;
  if (status === "finished" || status === "ended") {
    return <AppText>{t(`examPlan.${status}`, { date })}</AppText>;
  }
  const todayText = t("examPlan.today", { doneTodayCount, lessonsPerDay });
  return (
    <Column gap="small">
      <Row wraps>
        <AppText variant="number">{lessonsPerDay}</AppText>
        <AppText variant="cardTitle">{t("examPlan.pace", { count: lessonsPerDay })}</AppText>
      </Row>
      <AppText variant="small">
        {t("examPlan.remaining", {
          lessons: t("practice.saved.count", { count: planProgress.remainingLessonCount }),
          days: t("review.interval", { count: planProgress.remainingDayCount }),
          date,
        })}
      </AppText>
      {lessonsPerDay > MAX_COMFORTABLE_LESSONS_PER_DAY && (
        <AppText variant="small" color="danger">
          {t("examPlan.demanding")}
        </AppText>
      )}
      <Row justify="space-between" wraps>
        <AppText variant="strong">{todayText}</AppText>
        {status === "behind" ? (
          <Tag
            icon="alert-circle"
            color="danger"
            label={t("examPlan.behind", { count: overdueLessonCount })}
          />
        ) : (
          <Tag icon="checkmark-circle" color="success" label={t("examPlan.onCourse")} />
        )}
      </Row>
      <ProgressBar
        fraction={Math.min(doneTodayCount / lessonsPerDay, 1)}
        accessibilityLabel={todayText}
      />
    </Column>
  );
}

/** The lessons a day that `plan` takes, and whether the learner is on course. */
export function PlanSummary({
  plan,
  children,
}: {
  plan: ExamPlan;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { progress } = useLearnerState();
  const today = useToday();
  const timeZone = getDeviceTimeZone();
  return (
    <QueryView query={useQuery(levelsQuery)}>
      {(levels) => (
        <Card>
          <AppText variant="label">{t("examPlan.label", { levelId: plan.levelId })}</AppText>
          <PlanPace
            planProgress={calculatePlanProgress(plan, { levels, progress, today, timeZone })}
            date={formatCalendarDate(plan.examDate)}
          />
          {children}
        </Card>
      )}
    </QueryView>
  );
}
