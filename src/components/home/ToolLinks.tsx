import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { levelsQuery } from "@/src/api/lessons";
import { soundScoresQuery } from "@/src/api/practice";
import { AppText } from "@/src/components/kit/AppText";
import { Column } from "@/src/components/kit/Layout";
import { LinkList, type LinkItem } from "@/src/components/kit/LinkList";
import { usePracticeSources } from "@/src/practice/mixedPractice";
import { useLearnerWords } from "@/src/practice/useLearnerWords";

/** `topic` is the prefix of the row's i18n keys. */
const TOOLS = [
  { topic: "dictionary", icon: "search-outline", href: "/search" },
  { topic: "practice.mistakes", icon: "refresh-outline", href: "/mistakes" },
  { topic: "practice.saved", icon: "bookmark-outline", href: "/saved" },
  { topic: "writing", icon: "brush-outline", href: "/writing" },
  { topic: "sounds", icon: "mic-outline", href: "/sounds" },
  { topic: "sounds.chart", icon: "grid-outline", href: "/sounds/chart" },
  { topic: "examPlan", icon: "calendar-outline", href: "/exam-plan" },
  { topic: "statistics", icon: "stats-chart-outline", href: "/statistics" },
] as const;

/** Stores the tools' server data on the device, so that they work offline from their first use. */
function useOfflineToolData(): void {
  useLearnerWords();
  useQuery(soundScoresQuery);
  useQuery(levelsQuery);
}

export function ToolLinks(): ReactNode {
  const { t } = useTranslation();
  const mistakeCount = usePracticeSources().mistakes.length;
  useOfflineToolData();
  const links = TOOLS.map(({ topic, icon, href }): LinkItem => ({
    icon,
    label: t(`${topic}.title`),
    hint:
      topic === "practice.mistakes" && mistakeCount > 0
        ? t("practice.mistakes.pending", { count: mistakeCount })
        : t(`${topic}.hint`),
    onPress: () => router.push(href),
  }));
  return (
    <Column gap="small">
      <AppText variant="label" role="heading">
        {t("practice.tools")}
      </AppText>
      <LinkList links={links} />
    </Column>
  );
}
