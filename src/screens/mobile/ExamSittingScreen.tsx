import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { getSittingQuery } from "@/src/api/exams";
import { ExamPlayer } from "@/src/components/exam/ExamPlayer";
import { ExamResultView } from "@/src/components/exam/ExamResultView";
import { LoadingCard, QueryView } from "@/src/components/kit/QueryView";
import { Screen } from "@/src/components/kit/Screen";
import { TopBar } from "@/src/components/kit/TopBar";
import { PremiumGate } from "@/src/components/premium/PremiumGate";
import { loadExamDraft } from "@/src/exams/examDrafts";

export function ExamSittingScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const sittingQuery = useQuery(getSittingQuery(id));
  const draftQuery = useQuery({
    queryKey: ["examDraft", id],
    queryFn: () => loadExamDraft(id),
    // The draft changes outside the query cache, so it is read again each time the screen opens.
    gcTime: 0,
    persister: undefined,
  });
  const sitting = sittingQuery.data;

  const renderSitting = (): ReactNode => {
    if (sitting?.result) return <ExamResultView sitting={sitting} result={sitting.result} />;
    if (sitting && draftQuery.data)
      return <ExamPlayer sitting={sitting} initialDraft={draftQuery.data} />;
    return (
      <Screen header={<TopBar exit="close" />} isCentered>
        <QueryView query={sittingQuery}>
          {() => <QueryView query={draftQuery}>{() => <LoadingCard />}</QueryView>}
        </QueryView>
      </Screen>
    );
  };

  return (
    <PremiumGate levelId={sitting?.levelId} error={sittingQuery.error}>
      {renderSitting()}
    </PremiumGate>
  );
}
