import type { WordSummary } from "@tonada/core/contract/word";
import { SYLLABUS } from "@tonada/core/course/syllabus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/components/kit/AppText";
import { Column, Row } from "@/src/components/kit/Layout";
import { ProgressBar } from "@/src/components/kit/ProgressBar";
import { TitledCard } from "@/src/components/kit/TitledCard";

const EXAM_LEVELS = SYLLABUS.filter(({ wordCount }) => wordCount > 0);

/** The share of each level's words that are among `knownWords`. */
export function SyllabusCard({ knownWords }: { knownWords: WordSummary[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <TitledCard title={t("statistics.syllabus.title")}>
      {EXAM_LEVELS.map(({ levelId, wordCount }) => {
        const knownCount = knownWords.filter((word) => word.levelId === levelId).length;
        // Editors can add words to a level beyond its syllabus.
        const percent = Math.min(Math.floor((100 * knownCount) / wordCount), 100);
        const levelName = t("common.level", { levelId });
        return (
          <Column key={levelId} gap="tight">
            <Row gap="tight" justify="space-between" wraps>
              <AppText variant="strong">{levelName}</AppText>
              <AppText variant="small">
                {t("statistics.syllabus.share", { knownCount, wordCount, percent })}
              </AppText>
            </Row>
            <ProgressBar fraction={percent / 100} accessibilityLabel={levelName} />
          </Column>
        );
      })}
    </TitledCard>
  );
}
