import { useQuery } from "@tanstack/react-query";
import { createWordToken } from "@tonada/core/chinese/tokens";
import type { Word } from "@tonada/core/contract/word";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { WordPlayer } from "@/src/components/audio/WordPlayer";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { Column, Row } from "@/src/components/kit/Layout";
import { useVideoPlayback } from "@/src/media/useVideoPlayback";
import { getVideoQuery, type PlayableVideo } from "@/src/media/videoQuery";
import { KaraokeVideo, Subtitles, type SubtitleText } from "./KaraokeVideo";
import { LoadingVideoFrame } from "./VideoFrame";

interface LoadedVideoProps {
  video: PlayableVideo;
  text: SubtitleText;
  onFailure: () => void;
}

function LoadedVideo({ video, text, onFailure }: LoadedVideoProps): ReactNode {
  const playback = useVideoPlayback(video.uri, { playsOnLoad: true });
  useEffect(() => {
    if (playback.hasFailed) onFailure();
  }, [playback.hasFailed, onFailure]);
  return <KaraokeVideo playback={playback} video={video} text={text} />;
}

/** A word's video. When it cannot be played, the word's audio and text take its place. */
export function WordVideo({ word, videoId }: { word: Word; videoId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useQuery(getVideoQuery(videoId));
  const [hasPlaybackFailed, setHasPlaybackFailed] = useState(false);
  const text = { tokens: [createWordToken(word)], spanish: word.spanishMeanings.join("; ") };

  if (query.isFetching) {
    return (
      <Column gap="tile">
        <LoadingVideoFrame />
        <Subtitles text={text} />
      </Column>
    );
  }
  if (query.isSuccess && !hasPlaybackFailed) {
    return (
      <LoadedVideo video={query.data} text={text} onFailure={() => setHasPlaybackFailed(true)} />
    );
  }

  const retryVideo = async (): Promise<void> => {
    await query.refetch();
    setHasPlaybackFailed(false);
  };
  return (
    <Column gap="tile">
      <WordPlayer word={word} playsOnMount />
      <Row justify="center" wraps>
        <AppText variant="small">{t("video.failed")}</AppText>
        <Button variant="secondary" label={t("common.retry")} onPress={retryVideo} />
      </Row>
    </Column>
  );
}
