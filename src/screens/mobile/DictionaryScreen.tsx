import { useQuery } from "@tanstack/react-query";
import { isNumberedPinyin } from "@tonada/core/chinese/syllable";
import type { Token } from "@tonada/core/contract/text";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { getDictionaryEntryQuery } from "@/src/api/words";
import { ChineseText } from "@/src/components/chinese/ChineseText";
import { AddToReviewButton } from "@/src/components/dictionary/AddToReviewButton";
import { StrokeOrderCard } from "@/src/components/dictionary/StrokeOrderCard";
import { WordEntry } from "@/src/components/dictionary/WordEntry";
import { AppText } from "@/src/components/kit/AppText";
import { QueryView } from "@/src/components/kit/QueryView";
import { ScreenBody } from "@/src/components/kit/Screen";
import { Sheet } from "@/src/components/kit/Sheet";
import { Card } from "@/src/components/kit/Surface";
import { ReportButton } from "@/src/components/reports/ReportButton";

/** A word's id, or the forms of a character or component that is not a word. */
const paramsSchema = z.object({
  wordId: z.uuid().nullable().catch(null),
  characterIndex: z.coerce.number().catch(0),
  simplified: z.string().catch(""),
  traditional: z.string().catch(""),
  pinyinNumbered: z.string().refine(isNumberedPinyin).catch(""),
});

function WordBody({
  wordId,
  characterIndex,
}: {
  wordId: string;
  characterIndex: number;
}): ReactNode {
  const entryQuery = useQuery(getDictionaryEntryQuery(wordId));
  return (
    <ScreenBody footer={entryQuery.data && <AddToReviewButton wordId={wordId} />}>
      <QueryView query={entryQuery}>
        {(entry) => (
          <WordEntry entry={entry}>
            <StrokeOrderCard word={entry.word} characterIndex={characterIndex} />
          </WordEntry>
        )}
      </QueryView>
    </ScreenBody>
  );
}

function CharacterBody({
  token,
  characterIndex,
}: {
  token: Token;
  characterIndex: number;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenBody>
      <Card>
        <ChineseText tokens={[token]} size="huge" isCentered />
        <AppText isCentered>{t("dictionary.notAWord")}</AppText>
      </Card>
      <StrokeOrderCard word={token} characterIndex={characterIndex} />
    </ScreenBody>
  );
}

export function DictionaryScreen(): ReactNode {
  const { t } = useTranslation();
  const { characterIndex, ...token } = paramsSchema.parse(useLocalSearchParams());
  const subject = token.wordId
    ? { wordId: token.wordId }
    : { hanzi: [...token.simplified][characterIndex] };
  return (
    <Sheet title={t("dictionary.title")} action={<ReportButton subject={subject} />}>
      {token.wordId ? (
        <WordBody key={token.wordId} wordId={token.wordId} characterIndex={characterIndex} />
      ) : (
        <CharacterBody token={token} characterIndex={characterIndex} />
      )}
    </Sheet>
  );
}
