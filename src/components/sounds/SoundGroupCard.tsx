import { TONES } from "@tonada/core/chinese/syllable";
import { PRONUNCIATION_PASS_SCORE } from "@tonada/core/contract/pronunciation";
import type { Sound, SoundScore } from "@tonada/core/contract/sound";
import { SOUND_IDS, type SoundKind } from "@tonada/core/practice/soundCatalog";
import { getTrendDirection } from "@tonada/core/practice/soundScores";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ToneShape } from "@/src/components/chinese/ToneShape";
import { AppText } from "@/src/components/kit/AppText";
import { Grid } from "@/src/components/kit/Grid";
import { Row } from "@/src/components/kit/Layout";
import { TitledCard } from "@/src/components/kit/TitledCard";
import { SCORE_TILE_WIDTH, ScoreTile } from "@/src/components/practice/ScoreTile";
import { usePreferences } from "@/src/settings/preferences";
import {
  formatSoundName,
  formatSoundScore,
  formatSoundSymbol,
  listSoundTones,
} from "./describeSound";

const TREND_ICONS = { up: "arrow-up", down: "arrow-down", none: undefined } as const;

export function openSoundDrill({ kind, id }: Sound): void {
  router.push({ pathname: "/sounds/drill", params: { kind, id } });
}

function SoundTile({ sound, soundScore }: { sound: Sound; soundScore?: SoundScore }): ReactNode {
  const phonetic = usePreferences((preferences) => preferences.phonetic);
  return (
    <ScoreTile
      score={soundScore?.score ?? null}
      passScore={PRONUNCIATION_PASS_SCORE}
      trendIcon={soundScore && TREND_ICONS[getTrendDirection(soundScore)]}
      accessibilityLabel={`${formatSoundName(sound, phonetic)}: ${formatSoundScore(soundScore)}`}
      onPress={() => openSoundDrill(sound)}
    >
      <Row gap="tight">
        {listSoundTones(sound).map((tone, index) => (
          <ToneShape key={index} tone={tone} width={17} />
        ))}
      </Row>
      <AppText variant="strong">{formatSoundSymbol(sound, phonetic)}</AppText>
    </ScoreTile>
  );
}

export function SoundGroupCard({
  kind,
  soundScores,
}: {
  kind: SoundKind;
  soundScores: SoundScore[];
}): ReactNode {
  const { t } = useTranslation();
  // With one column per tone, the pairs read as a table of first tone by second tone.
  const maxColumnCount = kind === "tone" || kind === "tonePair" ? TONES.length : undefined;
  return (
    <TitledCard title={t(`sounds.groups.${kind}`)}>
      <Grid minCellWidth={SCORE_TILE_WIDTH} maxColumnCount={maxColumnCount}>
        {SOUND_IDS[kind].map((id) => (
          <SoundTile
            key={id}
            sound={{ kind, id }}
            soundScore={soundScores.find((sound) => sound.kind === kind && sound.id === id)}
          />
        ))}
      </Grid>
    </TitledCard>
  );
}
