import { ratingSchema, type Rating } from "@tonada/core/contract/fact";
import type { ReviewCard } from "@tonada/core/contract/sync";
import { calculateNextInterval } from "@tonada/core/rules/scheduler";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { GAPS } from "@/constants/layout";
import { AppText } from "@/src/components/kit/AppText";
import { Row } from "@/src/components/kit/Layout";
import { SinkingPressable } from "@/src/components/kit/SinkingPressable";

const RATING_COLORS = { again: "danger", hard: "tone2", good: "success", easy: "tone4" } as const;

interface RatingGridProps {
  card: ReviewCard;
  onRate: (rating: Rating) => void;
}

export function RatingGrid({ card, onRate }: RatingGridProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="small" align="stretch" wraps role="group" aria-label={t("review.ratingPrompt")}>
      {ratingSchema.options.map((rating) => {
        const name = t(`review.ratings.${rating}`);
        const interval = t("review.interval", { count: calculateNextInterval(card, rating) });
        return (
          <SinkingPressable
            key={rating}
            aria-label={`${name}: ${interval}`}
            onPress={() => onRate(rating)}
            style={styles.button}
          >
            <AppText variant="strong" color={RATING_COLORS[rating]}>
              {name}
            </AppText>
            <AppText variant="small">{interval}</AppText>
          </SinkingPressable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexBasis: "40%", flexGrow: 1, alignItems: "center", paddingVertical: GAPS.tight },
});
