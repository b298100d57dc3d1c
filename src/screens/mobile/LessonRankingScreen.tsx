import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getLeaderboardQuery } from "@/src/api/leaderboards";
import { getLessonListQuery } from "@/src/api/lessons";
import { LessonTitle } from "@/src/components/course/LessonTitle";
import { AppText } from "@/src/components/kit/AppText";
import { QueryView } from "@/src/components/kit/QueryView";
import { Screen } from "@/src/components/kit/Screen";
import { Card } from "@/src/components/kit/Surface";
import { TopBar } from "@/src/components/kit/TopBar";
import { LeaderboardEntries } from "@/src/components/leaderboard/LeaderboardEntries";
import { OwnPosition } from "@/src/components/leaderboard/OwnPosition";
import { StoredCopyNote } from "@/src/components/leaderboard/StoredCopyNote";

export function LessonRankingScreen(): ReactNode {
  const { t } = useTranslation();
  const { lessonId, levelId } = useLocalSearchParams<{ lessonId: string; levelId: string }>();
  const query = useQuery(getLeaderboardQuery({ scope: "lesson", lessonId }));
  const lesson = useQuery(getLessonListQuery(Number(levelId))).data?.find(
    ({ id }) => id === lessonId,
  );
  return (
    <Screen header={<TopBar title={t("common.tabs.leaderboard")} />}>
      <QueryView query={query}>
        {(leaderboard) => (
          <>
            <Card gap="small">
              {lesson && <LessonTitle lesson={lesson} variant="cardTitle" />}
              <OwnPosition
                leaderboard={leaderboard}
                unrankedMessage={t("leaderboard.unranked.lesson")}
              />
              <AppText variant="small">{t("leaderboard.lesson.rule")}</AppText>
              <StoredCopyNote query={query} />
            </Card>
            <LeaderboardEntries
              entries={leaderboard.entries}
              formatScore={(score) => t("leaderboard.points", { score })}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
