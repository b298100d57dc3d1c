import { XP_AMOUNTS } from "@tonada/core/rules/xp";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { Row } from "@/src/components/kit/Layout";
import { ScreenBody } from "@/src/components/kit/Screen";
import { StatTile } from "@/src/components/kit/StatTile";
import { Card } from "@/src/components/kit/Surface";
import { Mascot } from "@/src/components/mascots/Mascot";
import { goBack } from "@/src/components/navigation/goBack";
import { NewRewardsCard } from "@/src/components/rewards/NewRewardsCard";
import type { ReviewSession } from "@/src/review/useReviewSession";
import { useDueCards } from "@/src/sync/useLearnerState";
import { UndoButton } from "./UndoButton";
import { useNextReviewText } from "./useNextReviewText";

interface ReviewSummaryProps {
  /** A finished session with at least one rated card. */
  session: ReviewSession;
  onContinue: () => void;
}

export function ReviewSummary({ session, onContinue }: ReviewSummaryProps): ReactNode {
  const { t } = useTranslation();
  const nextReview = useNextReviewText();
  const remainingCount = useDueCards().length;
  const ratedCount = session.ratedCards.length;
  const recalledCount = session.ratedCards.filter(({ rating }) => rating !== "again").length;
  const percent = Math.round((100 * recalledCount) / ratedCount);

  const footer = (
    <>
      {remainingCount > 0 && <Button label={t("review.summary.continue")} onPress={onContinue} />}
      <Button
        variant={remainingCount > 0 ? "secondary" : "primary"}
        label={t("review.summary.exit")}
        onPress={goBack}
      />
    </>
  );

  return (
    <ScreenBody footer={footer}>
      <Card gap="small" align="center">
        <Mascot name="lichi" pose="celebrating" />
        <AppText variant="statistic" role="heading" isCentered>
          {t("review.summary.title")}
        </AppText>
        <AppText isCentered>
          {remainingCount > 0
            ? t("review.summary.remaining", { count: remainingCount })
            : nextReview.message}
        </AppText>
      </Card>
      <Row align="stretch" wraps>
        <StatTile label={t("review.summary.cards")} value={ratedCount} />
        <StatTile label={t("review.summary.recalled")} value={t("common.percent", { percent })} />
        <StatTile label={t("review.summary.xp")} value={`+${ratedCount * XP_AMOUNTS.review}`} />
      </Row>
      <NewRewardsCard />
      <UndoButton session={session} />
    </ScreenBody>
  );
}
