import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { GAPS } from "@/constants/layout";
import { AppText } from "@/src/components/kit/AppText";
import { IconButton } from "@/src/components/kit/IconButton";
import { Row } from "@/src/components/kit/Layout";
import {
  SinkingPressable,
  type SinkingPressableProps,
} from "@/src/components/kit/SinkingPressable";
import type { VideoPlayback } from "@/src/media/useVideoPlayback";

/** After a seek, a player may report a time just before its target. */
const SEEK_TOLERANCE_SEC = 0.05;

interface VideoControlsProps {
  playback: VideoPlayback;
  /** 0 when there is no Spanish part. */
  spanishEndSec: number;
}

function ControlButton({
  isActive,
  children,
  ...pressableProps
}: SinkingPressableProps & { isActive: boolean }): ReactNode {
  return (
    <SinkingPressable
      {...pressableProps}
      aria-checked={isActive}
      surface={isActive ? "primary" : "secondary"}
      style={styles.button}
    >
      <AppText variant="strong" color={isActive ? "onPrimary" : "heading"} isCentered>
        {children}
      </AppText>
    </SinkingPressable>
  );
}

export function VideoControls({ playback, spanishEndSec }: VideoControlsProps): ReactNode {
  const { t } = useTranslation();
  const isInNativePart = playback.timeSec >= spanishEndSec - SEEK_TOLERANCE_SEC;
  const replayPart = (): void => playback.playFrom(isInNativePart ? spanishEndSec : 0);

  // Setting the rate starts a paused player on iOS, so it does on every platform.
  const changeRate = (): void => {
    playback.toggleRate();
    if (!playback.isPlaying) replayPart();
  };

  return (
    <Row gap="small" wraps>
      {spanishEndSec > 0 && (
        <Row gap="small" role="radiogroup" style={styles.parts}>
          <ControlButton
            role="radio"
            aria-label={t("video.playSpanishPart")}
            isActive={!isInNativePart}
            onPress={() => playback.playFrom(0)}
          >
            {t("video.spanishPart")}
          </ControlButton>
          <ControlButton
            role="radio"
            aria-label={t("video.playNativePart")}
            isActive={isInNativePart}
            onPress={() => playback.playFrom(spanishEndSec)}
          >
            {t("video.nativePart")}
          </ControlButton>
        </Row>
      )}
      <IconButton icon="refresh" accessibilityLabel={t("video.replay")} onPress={replayPart} />
      <ControlButton
        role="switch"
        aria-label={t("video.playSlowly")}
        isActive={playback.isSlow}
        onPress={changeRate}
      >
        {t("audio.slowRate")}
      </ControlButton>
    </Row>
  );
}

const styles = StyleSheet.create({
  parts: { flexGrow: 4 },
  button: { flexGrow: 1, paddingHorizontal: GAPS.small },
});
