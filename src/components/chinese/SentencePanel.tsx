import type { Token } from "@tonada/core/contract/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/src/components/kit/IconButton";
import { Column, Row } from "@/src/components/kit/Layout";
import { Panel } from "@/src/components/kit/Surface";
import { useNativeSpeech } from "@/src/media/useNativeSpeech";
import { ChineseText } from "./ChineseText";
import { Translation } from "./Translation";

interface SentencePanelProps {
  sentence: { id?: string; tokens: Token[]; spanish: string };
  /** Shown above the sentence, such as its speaker. */
  heading?: ReactNode;
  /** Overrides the learner's preference. */
  showsTranslation?: boolean;
  canLookUp?: boolean;
}

/** A playable sentence with its translation. It needs a `RecordingsContext` above it to sound. */
export function SentencePanel({
  sentence,
  heading,
  showsTranslation,
  canLookUp,
}: SentencePanelProps): ReactNode {
  const { t } = useTranslation();
  const speech = useNativeSpeech(sentence.tokens, sentence.id);
  return (
    <Panel>
      {heading}
      <Row align="flex-start">
        <Column gap="tight" grows>
          <ChineseText
            tokens={sentence.tokens}
            display="preferred"
            canLookUp={canLookUp}
            activeSyllableIndex={speech.activeSyllableIndex}
          />
          {showsTranslation !== false && sentence.spanish !== "" && (
            <Translation spanish={sentence.spanish} isRevealed={showsTranslation} />
          )}
        </Column>
        {speech.plan && (
          <IconButton
            icon={speech.isPlaying ? "volume-high" : "volume-high-outline"}
            accessibilityLabel={t("audio.playSentence")}
            onPress={speech.play}
          />
        )}
      </Row>
    </Panel>
  );
}
