import type { Sound, SoundScore } from "@tonada/core/contract/sound";
import { findWeakestSound } from "@tonada/core/practice/soundScores";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { Column } from "@/src/components/kit/Layout";
import { StatusCard } from "@/src/components/kit/StatusCard";
import { Card } from "@/src/components/kit/Surface";
import { usePreferences } from "@/src/settings/preferences";
import { formatSoundName, formatSoundScore } from "./describeSound";
import { openSoundDrill } from "./SoundGroupCard";

const FIRST_DRILLED_SOUND: Sound = { kind: "tone", id: "2" };

export function WeakestSoundCard({ soundScores }: { soundScores: SoundScore[] }): ReactNode {
  const { t } = useTranslation();
  const phonetic = usePreferences((preferences) => preferences.phonetic);
  const sound = findWeakestSound(soundScores);
  const action = {
    label: t("sounds.startDrill"),
    onPress: (): void => openSoundDrill(sound ?? FIRST_DRILLED_SOUND),
  };
  if (!sound) {
    return (
      <StatusCard
        icon="mic-outline"
        title={t("sounds.emptyTitle")}
        message={t("sounds.emptyMessage")}
        action={action}
      />
    );
  }
  return (
    <Card>
      <Column gap="tight">
        <AppText variant="label">{t("sounds.weakest")}</AppText>
        <AppText variant="pageTitle">{formatSoundName(sound, phonetic)}</AppText>
        <AppText>{formatSoundScore(sound)}</AppText>
      </Column>
      <Button icon="mic-outline" {...action} />
    </Card>
  );
}
