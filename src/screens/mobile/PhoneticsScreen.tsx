import { useQuery } from "@tanstack/react-query";
import { getSyllableRecordingKey } from "@tonada/core/chinese/playbackPlan";
import { TONES, type Syllable } from "@tonada/core/chinese/syllable";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getSyllableQuery } from "@/src/api/syllables";
import { AppText } from "@/src/components/kit/AppText";
import { Row } from "@/src/components/kit/Layout";
import { QueryView } from "@/src/components/kit/QueryView";
import { Screen } from "@/src/components/kit/Screen";
import { Card } from "@/src/components/kit/Surface";
import { TopBar } from "@/src/components/kit/TopBar";
import { MinimalPairsCard } from "@/src/components/phonetics/MinimalPairsCard";
import { SyllableButton } from "@/src/components/phonetics/SyllableButton";
import { SyllableParts } from "@/src/components/phonetics/SyllableParts";
import { SyllableWordsCard } from "@/src/components/phonetics/SyllableWordsCard";
import { TonePanel } from "@/src/components/phonetics/TonePanel";
import { useSyllableParams } from "@/src/components/phonetics/useSyllableParams";
import { NotFoundScreen } from "./NotFoundScreen";

function SyllableGuide({ syllable }: { syllable: Syllable }): ReactNode {
  const { t } = useTranslation();
  const entryQuery = useQuery(getSyllableQuery(syllable.base));
  const recordings = entryQuery.data?.recordings;
  return (
    <Screen header={<TopBar title={t("phonetics.title")} />}>
      <Card>
        <Row>
          <SyllableButton syllable={syllable} size="huge" />
        </Row>
        {recordings && !recordings[getSyllableRecordingKey(syllable)] && (
          <AppText variant="small">{t("audio.unavailable")}</AppText>
        )}
        {entryQuery.isLoadingError && (
          <AppText variant="small">{t("phonetics.audioNotLoaded")}</AppText>
        )}
        <SyllableParts syllable={syllable} />
      </Card>
      <Card>
        <AppText variant="label">{t("phonetics.allTones")}</AppText>
        {TONES.map((tone) => (
          <TonePanel key={tone} syllable={{ ...syllable, tone }} />
        ))}
      </Card>
      <MinimalPairsCard syllable={syllable} />
      <QueryView query={entryQuery}>{(entry) => <SyllableWordsCard entry={entry} />}</QueryView>
    </Screen>
  );
}

export function PhoneticsScreen(): ReactNode {
  const syllable = useSyllableParams();
  return syllable ? <SyllableGuide syllable={syllable} /> : <NotFoundScreen />;
}
