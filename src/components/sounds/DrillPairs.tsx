import { listSyllables } from "@tonada/core/chinese/tokens";
import type { Sound, SoundDrill } from "@tonada/core/contract/sound";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/components/kit/AppText";
import { Row } from "@/src/components/kit/Layout";
import { TitledCard } from "@/src/components/kit/TitledCard";
import { PlayButton } from "@/src/components/phonetics/SyllableButton";
import { usePreferences } from "@/src/settings/preferences";
import { explainSound, formatSoundName } from "./describeSound";

/** The drill's opening card: how to make the sound, and its minimal pairs to listen to. */
export function DrillPairs({ sound, drill }: { sound: Sound; drill: SoundDrill }): ReactNode {
  const { t } = useTranslation();
  const phonetic = usePreferences((preferences) => preferences.phonetic);
  return (
    <TitledCard title={formatSoundName(sound, phonetic)} hint={explainSound(sound)}>
      {drill.pairs.map((pair, index) => (
        <Row key={index} align="stretch" wraps>
          {pair.map((token) => (
            <PlayButton
              key={token.pinyinNumbered}
              token={token}
              recordings={drill.recordings}
              size={listSyllables([token]).length > 1 ? "small" : "medium"}
            />
          ))}
        </Row>
      ))}
      <AppText variant="small">{t("sounds.drill.pairs")}</AppText>
    </TitledCard>
  );
}
