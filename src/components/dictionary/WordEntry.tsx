import type { DictionaryEntry } from "@tonada/core/contract/word";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { WordPlayer } from "@/src/components/audio/WordPlayer";
import { SentencePanel } from "@/src/components/chinese/SentencePanel";
import { AppText } from "@/src/components/kit/AppText";
import { Card } from "@/src/components/kit/Surface";
import { RecordingsContext } from "@/src/media/useNativeSpeech";
import { CharacterPartsCard } from "./CharacterPartsCard";
import { WordFacts } from "./WordFacts";
import { WordLinks } from "./WordLinks";

interface WordEntryProps {
  entry: DictionaryEntry;
  /** Shown between the word and its examples. */
  children?: ReactNode;
}

export function WordEntry({ entry, children }: WordEntryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordingsContext value={entry.recordings}>
      <Card>
        <WordPlayer word={entry.word} />
        <WordFacts word={entry.word} />
      </Card>
      {children}
      <CharacterPartsCard entry={entry} />
      {entry.sentences.length > 0 && (
        <Card>
          <AppText variant="label">{t("dictionary.examples")}</AppText>
          {entry.sentences.map((sentence) => (
            <SentencePanel key={sentence.id} sentence={sentence} />
          ))}
        </Card>
      )}
      {entry.relatedWords.length > 0 && (
        <Card gap="tight">
          <AppText variant="label">{t("dictionary.relatedWords")}</AppText>
          <WordLinks words={entry.relatedWords} />
        </Card>
      )}
    </RecordingsContext>
  );
}
