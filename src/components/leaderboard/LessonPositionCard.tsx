import { useQuery } from "@tanstack/react-query";
import type { LessonSummary } from "@tonada/core/contract/lesson";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getLeaderboardQuery } from "@/src/api/leaderboards";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { Card } from "@/src/components/kit/Surface";
import { openLessonRanking } from "./openLessonRanking";
import { OwnPosition } from "./OwnPosition";
import { StoredCopyNote } from "./StoredCopyNote";

/** For the summary of a run. The position is refetched when the run reaches the server. */
export function LessonPositionCard({ lesson }: { lesson: LessonSummary }): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(getLeaderboardQuery({ scope: "lesson", lessonId: lesson.id }));
  const waitingMessage = t("leaderboard.lesson.waiting");
  return (
    <Card gap="tile">
      <AppText variant="label">{t("leaderboard.lesson.label")}</AppText>
      {query.data ? (
        <>
          <OwnPosition leaderboard={query.data} unrankedMessage={waitingMessage} />
          <StoredCopyNote query={query} />
          <Button
            variant="secondary"
            label={t("leaderboard.lesson.open")}
            onPress={() => openLessonRanking(lesson)}
          />
        </>
      ) : (
        <AppText>{waitingMessage}</AppText>
      )}
    </Card>
  );
}
