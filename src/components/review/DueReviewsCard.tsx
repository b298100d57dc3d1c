import { REVIEW_SESSION_SIZE } from "@tonada/core/rules/reviewQueue";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { Column, Row } from "@/src/components/kit/Layout";
import { Card } from "@/src/components/kit/Surface";
import { useDueCards } from "@/src/sync/useLearnerState";
import { useNextReviewText } from "./useNextReviewText";

function NoDueReviews(): ReactNode {
  const { t } = useTranslation();
  const { message } = useNextReviewText();
  return (
    <Card>
      <Row gap="card">
        <AppText variant="number">0</AppText>
        <Column gap="tight" grows>
          <AppText variant="label">{t("review.today")}</AppText>
          <AppText variant="small">{message}</AppText>
        </Column>
      </Row>
    </Card>
  );
}

export function DueReviewsCard(): ReactNode {
  const { t } = useTranslation();
  const dueCount = useDueCards().length;
  if (dueCount === 0) return <NoDueReviews />;
  return (
    <Card gap="tile">
      <AppText variant="label">{t("review.today")}</AppText>
      <AppText variant="number">{t("review.cardCount", { count: dueCount })}</AppText>
      {dueCount > REVIEW_SESSION_SIZE && (
        <AppText>{t("review.backlog", { sessionSize: REVIEW_SESSION_SIZE })}</AppText>
      )}
      <Button label={t("review.start")} onPress={() => router.push("/review")} />
    </Card>
  );
}
