import { createWordToken } from "@tonada/core/chinese/tokens";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { SyllableEntry } from "@/src/api/syllables";
import { SentencePanel } from "@/src/components/chinese/SentencePanel";
import { AppText } from "@/src/components/kit/AppText";
import { Card } from "@/src/components/kit/Surface";
import { RecordingsContext } from "@/src/media/useNativeSpeech";

export function SyllableWordsCard({ entry }: { entry: SyllableEntry }): ReactNode {
  const { t } = useTranslation();
  return (
    <RecordingsContext value={entry.recordings}>
      <Card>
        <AppText variant="label">{t("phonetics.words")}</AppText>
        {entry.words.length === 0 && <AppText variant="small">{t("phonetics.noWords")}</AppText>}
        {entry.words.map((word) => (
          <SentencePanel
            key={word.id}
            sentence={{ tokens: [createWordToken(word)], spanish: word.spanishMeanings.join("; ") }}
          />
        ))}
      </Card>
    </RecordingsContext>
  );
}
