import { useQuery } from "@tanstack/react-query";
import { PRONUNCIATION_PASS_SCORE } from "@tonada/core/contract/pronunciation";
import type { SoundScore } from "@tonada/core/contract/sound";
import { SOUND_IDS, SOUND_KINDS } from "@tonada/core/practice/soundCatalog";
import { useFocusEffect } from "expo-router";
import { useCallback, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { soundScoresQuery } from "@/src/api/practice";
import { AppText } from "@/src/components/kit/AppText";
import { Row } from "@/src/components/kit/Layout";
import { QueryView } from "@/src/components/kit/QueryView";
import { Screen } from "@/src/components/kit/Screen";
import { StatTile } from "@/src/components/kit/StatTile";
import { TopBar } from "@/src/components/kit/TopBar";
import { SoundGroupCard } from "@/src/components/sounds/SoundGroupCard";
import { WeakestSoundCard } from "@/src/components/sounds/WeakestSoundCard";

const SOUND_COUNT = Object.values(SOUND_IDS).flat().length;

function SoundMap({ soundScores }: { soundScores: SoundScore[] }): ReactNode {
  const { t } = useTranslation();
  const strongCount = soundScores.filter(({ score }) => score >= PRONUNCIATION_PASS_SCORE).length;
  return (
    <>
      <WeakestSoundCard soundScores={soundScores} />
      <Row align="stretch" wraps>
        <StatTile label={t("sounds.strongCount")} value={strongCount} />
        <StatTile label={t("sounds.weakCount")} value={soundScores.length - strongCount} />
        <StatTile label={t("sounds.untriedCount")} value={SOUND_COUNT - soundScores.length} />
      </Row>
      <AppText variant="small">{t("sounds.legend")}</AppText>
      {SOUND_KINDS.map((kind) => (
        <SoundGroupCard key={kind} kind={kind} soundScores={soundScores} />
      ))}
    </>
  );
}

export function SoundsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(soundScoresQuery);
  const { refetch } = query;
  // Any recording, in a lesson or in a drill opened from here, changes the scores.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));
  return (
    <Screen header={<TopBar title={t("sounds.title")} />}>
      <QueryView query={query}>{(soundScores) => <SoundMap soundScores={soundScores} />}</QueryView>
    </Screen>
  );
}
