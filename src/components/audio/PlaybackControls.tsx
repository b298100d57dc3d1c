import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { Column, Row } from "@/src/components/kit/Layout";
import { SLOW_PLAYBACK_RATE, type Playback } from "@/src/media/usePlayback";

interface PlaybackControlsProps {
  playback: Playback;
  /** False in an open question, where the notes would hint at the answer. */
  showsNotes?: boolean;
}

/** Replay and 0.75×, with a note when what plays is not a whole native word. */
export function PlaybackControls({
  playback,
  showsNotes = true,
}: PlaybackControlsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap="small">
      <Row wraps>
        <Button
          variant="secondary"
          icon={playback.isPlaying ? "volume-high" : "volume-high-outline"}
          label={t("audio.play")}
          onPress={playback.play}
          grows
        />
        <Button
          variant="secondary"
          icon="hourglass-outline"
          label={t("audio.slowRate")}
          accessibilityLabel={t("audio.playSlowly")}
          onPress={() => playback.play(SLOW_PLAYBACK_RATE)}
          grows
        />
      </Row>
      {showsNotes && playback.plan?.isSyllableBySyllable && (
        <AppText variant="caption" isCentered>
          {t("audio.syllableBySyllable")}
        </AppText>
      )}
      {showsNotes && playback.plan?.omitsErhua && (
        <AppText variant="small" isCentered>
          {t("audio.erhuaNote")}
        </AppText>
      )}
    </Column>
  );
}
