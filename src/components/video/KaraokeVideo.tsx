import { listSyllables } from "@tonada/core/chinese/tokens";
import type { Timing } from "@tonada/core/contract/editor/studio";
import type { Video } from "@tonada/core/contract/media";
import type { Token } from "@tonada/core/contract/text";
import { findCuedSyllableIndex } from "@tonada/core/studio/timing";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChineseText } from "@/src/components/chinese/ChineseText";
import { SpokenToneNote } from "@/src/components/chinese/SpokenToneNote";
import { AppText } from "@/src/components/kit/AppText";
import { Column } from "@/src/components/kit/Layout";
import { ProgressBar } from "@/src/components/kit/ProgressBar";
import type { VideoPlayback } from "@/src/media/useVideoPlayback";
import { VideoControls } from "./VideoControls";
import { VideoFrame } from "./VideoFrame";

export interface SubtitleText {
  tokens: readonly Token[];
  spanish: string;
}

interface SubtitlesProps {
  text: SubtitleText;
  activeSyllableIndex?: number | null;
}

export function Subtitles({ text, activeSyllableIndex }: SubtitlesProps): ReactNode {
  return (
    <Column gap="tight" testID="subtitles">
      <ChineseText
        tokens={text.tokens}
        size="large"
        activeSyllableIndex={activeSyllableIndex}
        isCentered
      />
      <AppText variant="cardTitle" isCentered>
        {text.spanish}
      </AppText>
      <SpokenToneNote tokens={text.tokens} />
    </Column>
  );
}

interface KaraokeVideoProps {
  playback: VideoPlayback;
  video: Timing & Pick<Video, "posterUrl" | "durationSec">;
  text: SubtitleText;
}

/** A video with its subtitles, lit syllable by syllable, and its controls. */
export function KaraokeVideo({ playback, video, text }: KaraokeVideoProps): ReactNode {
  const { t } = useTranslation();
  const { timeSec } = playback;
  const syllableCount = listSyllables(text.tokens).length;
  return (
    <Column gap="tile">
      <VideoFrame playback={playback} posterUrl={video.posterUrl} />
      <ProgressBar
        fraction={Math.min(1, timeSec / video.durationSec)}
        accessibilityLabel={t("video.progress")}
      />
      <Subtitles
        text={text}
        activeSyllableIndex={findCuedSyllableIndex(video.cues, syllableCount, timeSec)}
      />
      <VideoControls playback={playback} spanishEndSec={video.spanishEndSec} />
    </Column>
  );
}
