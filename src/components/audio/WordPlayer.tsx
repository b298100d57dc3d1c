import { createWordToken } from "@tonada/core/chinese/tokens";
import type { Word } from "@tonada/core/contract/word";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChineseText } from "@/src/components/chinese/ChineseText";
import { SpokenToneNote } from "@/src/components/chinese/SpokenToneNote";
import { AppText } from "@/src/components/kit/AppText";
import { Column } from "@/src/components/kit/Layout";
import { useAutoplay } from "@/src/media/useAutoplay";
import { useNativeSpeech } from "@/src/media/useNativeSpeech";
import { PlaybackControls } from "./PlaybackControls";

interface WordPlayerProps {
  word: Word;
  playsOnMount?: boolean;
}

/** A word with its meanings and its native recording, lit syllable by syllable. */
export function WordPlayer({ word, playsOnMount = false }: WordPlayerProps): ReactNode {
  const { t } = useTranslation();
  const tokens = [createWordToken(word)];
  const speech = useNativeSpeech(tokens);
  useAutoplay(speech, playsOnMount);

  return (
    <Column gap="tile">
      <Column gap="tight">
        <ChineseText
          tokens={tokens}
          size="huge"
          activeSyllableIndex={speech.activeSyllableIndex}
          isCentered
        />
        <AppText variant="cardTitle" isCentered>
          {word.spanishMeanings.join("; ")}
        </AppText>
        <SpokenToneNote tokens={tokens} />
      </Column>
      {speech.plan ? (
        <PlaybackControls playback={speech} />
      ) : (
        <AppText variant="small" isCentered>
          {t("audio.unavailable")}
        </AppText>
      )}
    </Column>
  );
}
