import { createWordToken } from "@tonada/core/chinese/tokens";
import type { DictionaryEntry, Word } from "@tonada/core/contract/word";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { GAPS, PADDINGS, RADII } from "@/constants/layout";
import { WordPlayer } from "@/src/components/audio/WordPlayer";
import { ChineseText } from "@/src/components/chinese/ChineseText";
import { SentencePanel } from "@/src/components/chinese/SentencePanel";
import { AppText } from "@/src/components/kit/AppText";
import { SinkingPressable } from "@/src/components/kit/SinkingPressable";
import { Card } from "@/src/components/kit/Surface";
import { RecordingsContext } from "@/src/media/useNativeSpeech";
import { usePreferences } from "@/src/settings/preferences";

const MIN_FACE_HEIGHT = 220;

export function CardFront({ word, onReveal }: { word: Word; onReveal: () => void }): ReactNode {
  const { t } = useTranslation();
  const script = usePreferences((preferences) => preferences.script);
  return (
    <SinkingPressable
      aria-label={t("review.flip", { hanzi: word[script] })}
      onPress={onReveal}
      style={styles.front}
    >
      <ChineseText
        tokens={[createWordToken(word)]}
        size="huge"
        display="hanzi"
        canLookUp={false}
        isCentered
      />
      <AppText isCentered>{t("review.question")}</AppText>
    </SinkingPressable>
  );
}

export function CardBack({ entry }: { entry: DictionaryEntry }): ReactNode {
  const [sentence] = entry.sentences;
  return (
    <RecordingsContext value={entry.recordings}>
      <Card>
        <WordPlayer word={entry.word} playsOnMount />
        {sentence && <SentencePanel sentence={sentence} />}
      </Card>
    </RecordingsContext>
  );
}

const styles = StyleSheet.create({
  front: {
    flexGrow: 1,
    minHeight: MIN_FACE_HEIGHT,
    maxHeight: 2 * MIN_FACE_HEIGHT,
    gap: GAPS.card,
    padding: PADDINGS.card,
    borderRadius: RADII.card,
  },
});
