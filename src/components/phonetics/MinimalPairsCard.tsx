import type { Syllable } from "@tonada/core/chinese/syllable";
import { listConfusableSyllables } from "@tonada/core/course/games/sounds";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/components/kit/AppText";
import { Row } from "@/src/components/kit/Layout";
import { Card } from "@/src/components/kit/Surface";
import { SyllableButton } from "./SyllableButton";

const MAX_PAIR_COUNT = 4;

export function MinimalPairsCard({ syllable }: { syllable: Syllable }): ReactNode {
  const { t } = useTranslation();
  const confusableSyllables = listConfusableSyllables(syllable).slice(0, MAX_PAIR_COUNT);
  if (confusableSyllables.length === 0) return null;
  return (
    <Card>
      <AppText variant="label">{t("phonetics.minimalPairs")}</AppText>
      <AppText variant="small">{t("phonetics.minimalPairsHint")}</AppText>
      {confusableSyllables.map((confusable) => (
        <Row key={confusable.base} align="stretch">
          <SyllableButton syllable={syllable} />
          <SyllableButton syllable={confusable} />
        </Row>
      ))}
    </Card>
  );
}
