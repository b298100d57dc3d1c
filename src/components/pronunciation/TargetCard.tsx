import { isPunctuation, listSyllables } from "@tonada/core/chinese/tokens";
import type { Token } from "@tonada/core/contract/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PlaybackControls } from "@/src/components/audio/PlaybackControls";
import { ChineseText, type ChineseTextSize } from "@/src/components/chinese/ChineseText";
import { SpokenToneNote } from "@/src/components/chinese/SpokenToneNote";
import { AppText } from "@/src/components/kit/AppText";
import { Column } from "@/src/components/kit/Layout";
import { Card } from "@/src/components/kit/Surface";
import { useNativeSpeech } from "@/src/media/useNativeSpeech";
import type { PronunciationTarget } from "@/src/recording/scoreRecording";
import type { Recorder } from "@/src/recording/useRecorder";
import { LevelMeter } from "./LevelMeter";

function chooseTextSize(tokens: readonly Token[]): ChineseTextSize {
  const glyphCount = listSyllables(tokens).length + tokens.filter(isPunctuation).length;
  if (glyphCount <= 4) return "huge";
  if (glyphCount <= 6) return "large";
  return glyphCount <= 20 ? "medium" : "small";
}

interface TargetCardProps {
  target: PronunciationTarget;
  recorder: Recorder;
}

/** What to say. While recording, the meter replaces playback, which would stop the recorder on iOS. */
export function TargetCard({ target, recorder }: TargetCardProps): ReactNode {
  const { t } = useTranslation();
  const { tokens, spanish, sentenceId } = target;
  const speech = useNativeSpeech(tokens, sentenceId);
  const playback = speech.plan ? (
    <PlaybackControls playback={speech} />
  ) : (
    <AppText variant="small" isCentered>
      {t("audio.unavailable")}
    </AppText>
  );

  return (
    <Card>
      <AppText variant="label">{t("pronunciation.title")}</AppText>
      <Column gap="tight">
        <ChineseText
          tokens={tokens}
          size={chooseTextSize(tokens)}
          activeSyllableIndex={speech.activeSyllableIndex}
          canLookUp={!recorder.isActive}
          isCentered
        />
        {spanish !== "" && <AppText isCentered>{spanish}</AppText>}
        <SpokenToneNote tokens={tokens} />
      </Column>
      {recorder.isActive ? <LevelMeter recorder={recorder} /> : playback}
    </Card>
  );
}
