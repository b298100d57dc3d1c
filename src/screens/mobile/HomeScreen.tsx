import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAccount } from "@/src/api/account";
import { getLessonListQuery } from "@/src/api/lessons";
import { LevelProgress } from "@/src/components/course/LevelProgress";
import { useCurrentLevel } from "@/src/components/course/useCurrentLevel";
import { CurrentLessonCard } from "@/src/components/home/CurrentLessonCard";
import { ExamPlanCard } from "@/src/components/home/ExamPlanCard";
import { StatStrip } from "@/src/components/home/StatStrip";
import { ToolLinks } from "@/src/components/home/ToolLinks";
import { Button } from "@/src/components/kit/Button";
import { Column } from "@/src/components/kit/Layout";
import { PageHeader } from "@/src/components/kit/PageHeader";
import { QueryView } from "@/src/components/kit/QueryView";
import { Screen } from "@/src/components/kit/Screen";
import { Card } from "@/src/components/kit/Surface";
import { PremiumOfferCard } from "@/src/components/premium/PremiumOfferCard";
import { DueReviewsCard } from "@/src/components/review/DueReviewsCard";
import { NewRewardsCard } from "@/src/components/rewards/NewRewardsCard";
import { PendingSyncNotice } from "@/src/components/sync/PendingSyncNotice";
import { useIsWideLayout } from "@/src/theme/useTheme";

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const firstName = useAccount().user.displayName?.split(" ")[0] ?? "";
  const { levelId } = useCurrentLevel();
  const lessonList = useQuery(getLessonListQuery(levelId));

  return (
    <Screen width={isWide ? "wide" : "column"}>
      <PageHeader title={t("home.greeting", { name: firstName })} subtitle={t("home.subtitle")} />
      <Column gap="page" style={isWide && styles.columns}>
        <Column gap="page" style={isWide && styles.mainColumn}>
          <PendingSyncNotice />
          <NewRewardsCard />
          <DueReviewsCard />
          <PremiumOfferCard />
          <QueryView query={lessonList}>
            {(lessons) => <CurrentLessonCard levelId={levelId} lessons={lessons} />}
          </QueryView>
          <ExamPlanCard />
        </Column>
        <Column gap="page" style={isWide && styles.sideColumn}>
          <StatStrip />
          {lessonList.data && (
            <Card>
              <LevelProgress levelId={levelId} lessons={lessonList.data} />
              <Button
                variant="secondary"
                label={t("course.open")}
                onPress={() => router.navigate("/course")}
              />
            </Card>
          )}
          <ToolLinks />
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row" },
  mainColumn: { flex: 3 },
  sideColumn: { flex: 1, minWidth: 330 },
});
