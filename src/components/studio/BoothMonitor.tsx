import { useEffect, useRef, type CSSProperties, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GAPS, RADII } from "@/constants/layout";
import { Icon } from "@/src/components/kit/Icon";
import { Column } from "@/src/components/kit/Layout";
import { Tag } from "@/src/components/kit/Tag";
import type { TakeRecorder } from "@/src/studio/useTakeRecorder";
import { createThemedStyles } from "@/src/theme/useTheme";

const VIDEO_STYLE: CSSProperties = { position: "absolute", width: "100%", height: "100%" };
const MIRRORED_VIDEO_STYLE: CSSProperties = { ...VIDEO_STYLE, transform: "scaleX(-1)" };

function LivePreview({ stream }: { stream: MediaStream }): ReactNode {
  const { t } = useTranslation();
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current) videoRef.current.srcObject = stream;
  }, [stream]);
  if (stream.getVideoTracks().length === 0) return <Icon name="mic-outline" size={48} />;
  return (
    <video
      ref={videoRef}
      aria-label={t("studio.booth.preview")}
      autoPlay
      muted
      playsInline
      style={MIRRORED_VIDEO_STYLE}
    />
  );
}

/** The camera's picture, or the finished take, which plays back at once. */
export function BoothMonitor({
  stream,
  recorder,
}: {
  stream: MediaStream;
  recorder: TakeRecorder;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { take, isRecording } = recorder;
  const elapsedSec = Math.floor(recorder.elapsedSec);
  return (
    <Column
      align="center"
      justify="center"
      style={[styles.monitor, isRecording && styles.recording]}
    >
      {take ? (
        <video
          src={take.url}
          aria-label={t("studio.booth.take")}
          autoPlay
          controls
          playsInline
          style={VIDEO_STYLE}
        />
      ) : (
        <LivePreview stream={stream} />
      )}
      {isRecording && (
        <View role="timer" style={styles.clock}>
          <Tag icon="ellipse" color="danger" label={t("studio.booth.recording", { elapsedSec })} />
        </View>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  monitor: {
    aspectRatio: 16 / 9,
    overflow: "hidden",
    backgroundColor: colors.tile,
    borderColor: colors.border,
    borderRadius: RADII.tile,
    borderWidth: 3,
  },
  recording: { borderColor: colors.danger },
  clock: { position: "absolute", top: GAPS.tile, left: GAPS.tile },
}));
