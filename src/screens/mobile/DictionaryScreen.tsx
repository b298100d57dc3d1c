import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getDictionaryEntryQuery } from "@/src/api/words";
import { WordEntry } from "@/src/components/dictionary/WordEntry";
import { QueryView } from "@/src/components/kit/QueryView";
import { ScreenBody } from "@/src/components/kit/Screen";
import { Sheet } from "@/src/components/kit/Sheet";

export function DictionaryScreen(): ReactNode {
  const { t } = useTranslation();
  const { wordId } = useLocalSearchParams<{ wordId: string }>();
  const entryQuery = useQuery(getDictionaryEntryQuery(wordId));
  return (
    <Sheet title={t("dictionary.title")}>
      <ScreenBody>
        <QueryView query={entryQuery}>{(entry) => <WordEntry entry={entry} />}</QueryView>
      </ScreenBody>
    </Sheet>
  );
}
