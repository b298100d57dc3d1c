import { useQuery } from "@tanstack/react-query";
import type { ReviewQueueEntry } from "@tonada/core/rules/reviewQueue";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getDictionaryEntryQuery } from "@/src/api/words";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { QueryView } from "@/src/components/kit/QueryView";
import { ScreenBody } from "@/src/components/kit/Screen";
import type { ReviewSession } from "@/src/review/useReviewSession";
import { CardBack, CardFront } from "./CardFaces";
import { RatingGrid } from "./RatingGrid";
import { StageTiles } from "./StageTiles";
import { UndoButton } from "./UndoButton";

interface ReviewCardViewProps extends ReviewQueueEntry {
  session: ReviewSession;
}

function AnswerActions({ card, isRepeat, session }: ReviewCardViewProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <AppText variant="small" isCentered>
        {t(isRepeat ? "review.repeatNote" : "review.ratingPrompt")}
      </AppText>
      {isRepeat ? (
        <Button label={t("common.continue")} onPress={session.skipCard} />
      ) : (
        <RatingGrid card={card} onRate={session.rateCard} />
      )}
    </>
  );
}

export function ReviewCardView(props: ReviewCardViewProps): ReactNode {
  const { card, session } = props;
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const entryQuery = useQuery(getDictionaryEntryQuery(card.wordId));
  const entry = entryQuery.data;
  const revealAnswer = (): void => setIsRevealed(true);

  if (!entry) {
    return (
      <ScreenBody
        footer={
          entryQuery.isError && (
            <Button variant="secondary" label={t("review.skip")} onPress={session.skipCard} />
          )
        }
      >
        <StageTiles queue={session.queue} />
        <QueryView query={entryQuery}>{() => null}</QueryView>
      </ScreenBody>
    );
  }
  if (!isRevealed) {
    return (
      <ScreenBody footer={<Button label={t("review.reveal")} onPress={revealAnswer} />}>
        <StageTiles queue={session.queue} />
        <CardFront word={entry.word} onReveal={revealAnswer} />
        <UndoButton session={session} />
      </ScreenBody>
    );
  }
  // The tiles give way, so that word, sentence and ratings fit a small phone.
  return (
    <ScreenBody footer={<AnswerActions {...props} />}>
      <CardBack entry={entry} />
    </ScreenBody>
  );
}
