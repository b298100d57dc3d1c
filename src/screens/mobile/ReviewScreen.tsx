import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScreenBody, ScreenFrame } from "@/src/components/kit/Screen";
import { StatusCard } from "@/src/components/kit/StatusCard";
import { TopBar } from "@/src/components/kit/TopBar";
import { ReportButton } from "@/src/components/reports/ReportButton";
import { ReviewCardView } from "@/src/components/review/ReviewCardView";
import { ReviewSummary } from "@/src/components/review/ReviewSummary";
import { useNextReviewText } from "@/src/components/review/useNextReviewText";
import { useReviewSession, type ReviewSession } from "@/src/review/useReviewSession";
import { useDueCards } from "@/src/sync/useLearnerState";

interface ReviewBodyProps {
  session: ReviewSession;
  onRestart: () => void;
}

function ReviewBody({ session, onRestart }: ReviewBodyProps): ReactNode {
  const { t } = useTranslation();
  const dueCards = useDueCards();
  const nextReview = useNextReviewText();
  const [entry] = session.queue;

  if (entry)
    return (
      <ReviewCardView key={`${entry.card.wordId}/${entry.isRepeat}`} {...entry} session={session} />
    );
  if (session.ratedCards.length > 0)
    return <ReviewSummary session={session} onContinue={onRestart} />;
  return (
    <ScreenBody isCentered>
      {dueCards.length === 0 ? (
        <StatusCard
          icon="checkmark-done-outline"
          {...nextReview}
          action={{ label: t("review.goHome"), onPress: () => router.dismissTo("/") }}
        />
      ) : (
        <StatusCard
          icon="albums-outline"
          title={t("review.today")}
          message={t("review.summary.remaining", { count: dueCards.length })}
          action={{ label: t("review.start"), onPress: onRestart }}
        />
      )}
    </ScreenBody>
  );
}

function ReviewSessionView({ onRestart }: { onRestart: () => void }): ReactNode {
  const { t } = useTranslation();
  const session = useReviewSession(useDueCards());
  const [entry] = session.queue;
  const reportButton = entry && <ReportButton subject={{ wordId: entry.card.wordId }} />;
  return (
    <ScreenFrame header={<TopBar title={t("review.title")} action={reportButton} exit="close" />}>
      <ReviewBody session={session} onRestart={onRestart} />
    </ScreenFrame>
  );
}

export function ReviewScreen(): ReactNode {
  const [sessionCount, setSessionCount] = useState(1);
  return (
    <ReviewSessionView key={sessionCount} onRestart={() => setSessionCount(sessionCount + 1)} />
  );
}
