import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/components/kit/AppText";
import { Screen } from "@/src/components/kit/Screen";
import { TopBar } from "@/src/components/kit/TopBar";
import { MistakeCard } from "@/src/components/practice/MistakeCard";
import { MixedPracticeCard } from "@/src/components/practice/PracticeStartCard";
import { MAX_LOADED_MISTAKE_COUNT, usePracticeSources } from "@/src/practice/mixedPractice";

export function MistakesScreen(): ReactNode {
  const { t } = useTranslation();
  const { mistakes } = usePracticeSources();
  return (
    <Screen header={<TopBar title={t("practice.mistakes.title")} />}>
      <MixedPracticeCard source="mistakes" />
      {mistakes.length > 0 && <AppText variant="label">{t("practice.mistakes.latest")}</AppText>}
      {mistakes.slice(0, MAX_LOADED_MISTAKE_COUNT).map((mistake) => (
        <MistakeCard key={mistake.key} mistake={mistake} />
      ))}
    </Screen>
  );
}
