import { useMutation, useQuery } from "@tanstack/react-query";
import type { ExamOverview } from "@tonada/core/contract/exam";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage } from "@/src/api/errors";
import { getExamOverviewQuery, startSitting } from "@/src/api/exams";
import { isPremiumRequiredError, refreshEntitlement } from "@/src/api/subscription";
import { useLevelIdParam } from "@/src/components/course/useLevelIdParam";
import { DiplomaProgressCard } from "@/src/components/diploma/DiplomaProgressCard";
import { ExamFormatCard } from "@/src/components/exam/ExamFormatCard";
import { SittingHistory } from "@/src/components/exam/SittingHistory";
import { Button } from "@/src/components/kit/Button";
import { ErrorText } from "@/src/components/kit/ErrorText";
import { Screen } from "@/src/components/kit/Screen";
import { TopBar } from "@/src/components/kit/TopBar";
import { openPaywall } from "@/src/components/premium/openPaywall";
import { useLevelAccess } from "@/src/subscription/useLevelAccess";
import { NotFoundScreen } from "./NotFoundScreen";

function openSitting(id: string): void {
  router.push(`/exam/sitting/${id}`);
}

function StartButton({
  levelId,
  overview,
}: {
  levelId: number;
  overview?: ExamOverview;
}): ReactNode {
  const { t } = useTranslation();
  const hasAccess = useLevelAccess(levelId);
  const start = useMutation({
    mutationFn: startSitting,
    onError: (error) => isPremiumRequiredError(error) && refreshEntitlement(),
  });
  const openSittingId = overview?.openSittingId;

  if (!hasAccess) {
    return (
      <Button
        icon="lock-closed-outline"
        label={t("premium.seePlans")}
        onPress={() => openPaywall(levelId)}
      />
    );
  }
  if (openSittingId)
    return <Button label={t("exam.resume")} onPress={() => openSitting(openSittingId)} />;
  return (
    <>
      <ErrorText message={start.error && getErrorMessage(start.error)} />
      <Button
        label={t(overview?.recentSittings.length ? "exam.repeat" : "exam.start")}
        isBusy={start.isPending}
        onPress={() => start.mutate(levelId, { onSuccess: openSitting })}
      />
    </>
  );
}

function LevelExam({ levelId }: { levelId: number }): ReactNode {
  const { t } = useTranslation();
  const overview = useQuery(getExamOverviewQuery(levelId)).data;
  return (
    <Screen
      header={<TopBar title={t("exam.name")} />}
      footer={<StartButton levelId={levelId} overview={overview} />}
    >
      <ExamFormatCard levelId={levelId} />
      <DiplomaProgressCard levelId={levelId} />
      <SittingHistory sittings={overview?.recentSittings ?? []} />
    </Screen>
  );
}

export function ExamScreen(): ReactNode {
  const levelId = useLevelIdParam();
  return levelId === undefined ? <NotFoundScreen /> : <LevelExam levelId={levelId} />;
}
