import { useQuery } from "@tanstack/react-query";
import type { LessonBundle } from "@tonada/core/contract/lesson";
import { router, useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getLessonQuery } from "@/src/api/lessons";
import { useLessonPosition } from "@/src/components/course/useLessonPosition";
import { QueryView } from "@/src/components/kit/QueryView";
import { Screen } from "@/src/components/kit/Screen";
import { StatusCard } from "@/src/components/kit/StatusCard";
import { TopBar } from "@/src/components/kit/TopBar";
import { RecordedLesson } from "@/src/components/lesson/RecordedLesson";
import { PremiumGate } from "@/src/components/premium/PremiumGate";

function LoadedLesson({ bundle }: { bundle: LessonBundle }): ReactNode {
  const { t } = useTranslation();
  const { status } = useLessonPosition(bundle.lesson);
  const [runCount, setRunCount] = useState(1);

  if (status === "locked") {
    return (
      <Screen header={<TopBar exit="close" />} isCentered>
        <StatusCard
          icon="lock-closed-outline"
          title={t("lesson.locked.title")}
          message={t("lesson.locked.message")}
          action={{ label: t("course.open"), onPress: () => router.dismissTo("/course") }}
        />
      </Screen>
    );
  }
  return (
    <RecordedLesson key={runCount} bundle={bundle} onRepeat={() => setRunCount(runCount + 1)} />
  );
}

export function LessonScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  // A new version restarts the run, so it is looked for only when the lesson opens.
  const query = useQuery({
    ...getLessonQuery(id),
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });

  return (
    <PremiumGate levelId={query.data?.lesson.levelId} error={query.error}>
      {query.data ? (
        <LoadedLesson key={`${id}/${query.data.lesson.version}`} bundle={query.data} />
      ) : (
        <Screen header={<TopBar exit="close" />} isCentered>
          <QueryView query={query}>{() => null}</QueryView>
        </Screen>
      )}
    </PremiumGate>
  );
}
