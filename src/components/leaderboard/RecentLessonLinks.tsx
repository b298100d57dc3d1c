import { useQueries } from "@tanstack/react-query";
import type { LessonSummary } from "@tonada/core/contract/lesson";
import { indexByKey } from "@tonada/core/rules/learnerState";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getLessonListQuery } from "@/src/api/lessons";
import { LessonTitle } from "@/src/components/course/LessonTitle";
import { AppText } from "@/src/components/kit/AppText";
import { Icon } from "@/src/components/kit/Icon";
import { Column, Row } from "@/src/components/kit/Layout";
import { QueryView } from "@/src/components/kit/QueryView";
import { SinkingPressable } from "@/src/components/kit/SinkingPressable";
import { StatusCard } from "@/src/components/kit/StatusCard";
import { Card } from "@/src/components/kit/Surface";
import { useLearnerState } from "@/src/sync/useLearnerState";
import { openLessonRanking } from "./openLessonRanking";

const RECENT_LESSON_COUNT = 30;

function LessonLink({ lesson }: { lesson: LessonSummary }): ReactNode {
  const { t } = useTranslation();
  const label = t("leaderboard.lesson.link", { levelId: lesson.levelId, order: lesson.order });
  return (
    <SinkingPressable surface="plain" aria-label={label} onPress={() => openLessonRanking(lesson)}>
      <Row>
        <Column gap="tight" grows>
          <LessonTitle lesson={lesson} variant="strong" />
          <AppText variant="small">{label}</AppText>
        </Column>
        <Icon name="chevron-forward" size={18} color="label" />
      </Row>
    </SinkingPressable>
  );
}

/** Links to the rankings of the lessons that the learner finished and studied last. */
export function RecentLessonLinks(): ReactNode {
  const { t } = useTranslation();
  const { progress } = useLearnerState();
  const recentProgress = progress
    .filter(({ bestScore }) => bestScore > 0)
    .sort((a, b) => Date.parse(b.lastStudiedAt) - Date.parse(a.lastStudiedAt))
    .slice(0, RECENT_LESSON_COUNT);
  const levelIds = [...new Set(recentProgress.map(({ levelId }) => levelId))];
  const lessonLists = useQueries({ queries: levelIds.map(getLessonListQuery) });

  const missingList = lessonLists.find((list) => list.data === undefined);
  if (missingList) return <QueryView query={missingList}>{() => null}</QueryView>;

  const lessonsById = indexByKey(
    lessonLists.flatMap((list) => list.data ?? []),
    "id",
  );
  const lessons = recentProgress.flatMap(({ lessonId }) => lessonsById.get(lessonId) ?? []);
  if (lessons.length === 0) {
    return (
      <StatusCard
        icon="podium-outline"
        title={t("leaderboard.lesson.emptyTitle")}
        message={t("leaderboard.lesson.emptyMessage")}
        action={{ label: t("course.open"), onPress: () => router.navigate("/course") }}
      />
    );
  }
  return (
    <Card>
      <AppText variant="label">{t("leaderboard.lesson.recent")}</AppText>
      {lessons.map((lesson) => (
        <LessonLink key={lesson.id} lesson={lesson} />
      ))}
    </Card>
  );
}
