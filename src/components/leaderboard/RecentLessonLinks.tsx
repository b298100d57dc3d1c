import { useQueries } from "@tanstack/react-query";
import { indexByKey } from "@tonada/core/rules/learnerState";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getLessonListQuery } from "@/src/api/lessons";
import { AppText } from "@/src/components/kit/AppText";
import { LinkList, type LinkItem } from "@/src/components/kit/LinkList";
import { QueryView } from "@/src/components/kit/QueryView";
import { StatusCard } from "@/src/components/kit/StatusCard";
import { usePreferences } from "@/src/settings/preferences";
import { useLearnerState } from "@/src/sync/useLearnerState";
import { openLessonRanking } from "./openLessonRanking";

const RECENT_LESSON_COUNT = 30;

/** Links to the rankings of the lessons that the learner finished and studied last. */
export function RecentLessonLinks(): ReactNode {
  const { t } = useTranslation();
  const script = usePreferences((preferences) => preferences.script);
  const recentProgress = useLearnerState()
    .progress.filter(({ bestScore }) => bestScore > 0)
    .sort((a, b) => Date.parse(b.lastStudiedAt) - Date.parse(a.lastStudiedAt))
    .slice(0, RECENT_LESSON_COUNT);
  const levelIds = [...new Set(recentProgress.map(({ levelId }) => levelId))];
  const lessonLists = useQueries({ queries: levelIds.map(getLessonListQuery) });

  const missingList = lessonLists.find((list) => list.data === undefined);
  if (missingList) return <QueryView query={missingList}>{() => null}</QueryView>;

  const lessons = indexByKey(
    lessonLists.flatMap((list) => list.data ?? []),
    "id",
  );
  const links = recentProgress
    .flatMap(({ lessonId }) => lessons.get(lessonId) ?? [])
    .map((lesson): LinkItem => ({
      icon: "podium-outline",
      label: t("leaderboard.lesson.link", { levelId: lesson.levelId, order: lesson.order }),
      hint: script === "simplified" ? lesson.title : lesson.traditionalTitle,
      onPress: () => openLessonRanking(lesson),
    }));

  if (links.length === 0) {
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
    <>
      <AppText variant="label">{t("leaderboard.lesson.recent")}</AppText>
      <LinkList links={links} />
    </>
  );
}
