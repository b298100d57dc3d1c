import { VideoView } from "expo-video";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Image, Pressable, StyleSheet, View } from "react-native";
import { RADII } from "@/constants/layout";
import { getAbsoluteUrl } from "@/src/api/client";
import { Icon } from "@/src/components/kit/Icon";
import type { VideoPlayback } from "@/src/media/useVideoPlayback";
import { createThemedStyles, useColors } from "@/src/theme/useTheme";

const BADGE_SIZE = 52;

interface VideoFrameProps {
  playback: VideoPlayback;
  posterUrl: string | null;
}

function LoadingBadge(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={useStyles().badge}>
      <ActivityIndicator color={useColors().heading} accessibilityLabel={t("common.loading")} />
    </View>
  );
}

export function LoadingVideoFrame(): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.frame, styles.centered]}>
      <LoadingBadge />
    </View>
  );
}

/** The picture. Tapping it plays or pauses. */
export function VideoFrame({ playback, posterUrl }: VideoFrameProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { player, timeSec, isPlaying, isLoading } = playback;
  return (
    <View style={styles.frame}>
      <VideoView
        player={player}
        nativeControls={false}
        contentFit="contain"
        playsInline
        allowsVideoFrameAnalysis={false}
        // Android does not clip a SurfaceView to rounded corners.
        surfaceType="textureView"
        style={styles.video}
      />
      {posterUrl !== null && timeSec === 0 && (
        <Image
          source={{ uri: getAbsoluteUrl(posterUrl) }}
          aria-hidden
          style={StyleSheet.absoluteFill}
        />
      )}
      <Pressable
        role="button"
        aria-label={t(isPlaying ? "video.pause" : "video.play")}
        onPress={playback.togglePlaying}
        style={({ pressed }) => [
          StyleSheet.absoluteFill,
          styles.centered,
          pressed && styles.pressed,
        ]}
      >
        {isLoading && <LoadingBadge />}
        {!isLoading && !isPlaying && (
          <View style={styles.badge}>
            <Icon name="play" size={24} />
          </View>
        )}
      </Pressable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    aspectRatio: 16 / 9,
    borderRadius: RADII.tile,
    backgroundColor: colors.tile,
    overflow: "hidden",
  },
  video: { position: "absolute", width: "100%", height: "100%" },
  centered: { alignItems: "center", justifyContent: "center" },
  pressed: { backgroundColor: colors.scrim },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.card,
    opacity: 0.92,
  },
}));
