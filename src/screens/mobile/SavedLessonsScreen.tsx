import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "@/src/components/kit/Screen";
import { TopBar } from "@/src/components/kit/TopBar";
import { MixedPracticeCard } from "@/src/components/practice/PracticeStartCard";
import { SavedLessonRow } from "@/src/components/practice/SavedLessonRow";
import { usePracticeSources } from "@/src/practice/mixedPractice";

export function SavedLessonsScreen(): ReactNode {
  const { t } = useTranslation();
  const { saved } = usePracticeSources();
  return (
    <Screen header={<TopBar title={t("practice.saved.title")} />}>
      <MixedPracticeCard source="saved" />
      {saved.map((record) => (
        <SavedLessonRow key={record.key} record={record} />
      ))}
    </Screen>
  );
}
