import type { Recording } from "@tonada/core/contract/media";
import type { Token } from "@tonada/core/contract/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { PlaybackControls } from "@/src/components/audio/PlaybackControls";
import { ChineseText } from "@/src/components/chinese/ChineseText";
import { AppText } from "@/src/components/kit/AppText";
import { Column, Row } from "@/src/components/kit/Layout";
import { Mascot } from "@/src/components/mascots/Mascot";
import { useAutoplay } from "@/src/media/useAutoplay";
import { useNativeSpeech } from "@/src/media/useNativeSpeech";
import { usePlayback } from "@/src/media/usePlayback";

function ListeningMascot(): ReactNode {
  return (
    <Row justify="center">
      <Mascot name="mango" pose="listening" size={72} />
    </Row>
  );
}

interface AudioPromptProps {
  tokens: Token[];
  isRevealed: boolean;
  /** Another part of the prompt already shows the text. */
  isBesideText?: boolean;
}

export function AudioPrompt({ tokens, isRevealed, isBesideText }: AudioPromptProps): ReactNode {
  const { t } = useTranslation();
  const speech = useNativeSpeech(tokens);
  useAutoplay(speech, !isRevealed);
  const canListen = speech.plan !== null && !speech.hasFailed;
  // Hanzi on screen are enough to answer by. Anything else needs the sound, or else its reading.
  const needsSound = !isBesideText || tokens.some((token) => token.simplified === "");
  const showsReadingInstead = !isRevealed && !canListen && needsSound;

  return (
    <Column gap="tile" style={styles.prompt}>
      {isRevealed && !isBesideText && <ChineseText tokens={tokens} size="large" isCentered />}
      {!isRevealed && !isBesideText && canListen && <ListeningMascot />}
      {showsReadingInstead && (
        <>
          <ChineseText
            tokens={tokens}
            size="large"
            display="reading"
            canLookUp={false}
            isCentered
          />
          <AppText variant="small" isCentered>
            {t("games.noRecording")}
          </AppText>
        </>
      )}
      {speech.plan && <PlaybackControls playback={speech} showsNotes={isRevealed} />}
    </Column>
  );
}

export function RecordingsPrompt({ recordings }: { recordings: Recording[] }): ReactNode {
  const clips = recordings.map((recording) => ({
    recording,
    firstSyllableIndex: 0,
    syllableCount: 1,
  }));
  const playback = usePlayback({ clips, isSyllableBySyllable: false, omitsErhua: false });
  useAutoplay(playback, true);
  return (
    <Column gap="tile" style={styles.prompt}>
      <ListeningMascot />
      <PlaybackControls playback={playback} />
    </Column>
  );
}

const styles = StyleSheet.create({ prompt: { alignSelf: "stretch" } });
