import type { Word } from "@tonada/core/contract/word";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ProseText } from "@/src/components/chinese/ProseText";
import { Row } from "@/src/components/kit/Layout";
import { Tag } from "@/src/components/kit/Tag";

/** A word's level, part of speech and measure words. */
export function WordFacts({ word }: { word: Word }): ReactNode {
  const { t } = useTranslation();
  const measureWords = word.measureWords.flatMap((token, index) => [
    index === 0 ? ": " : ", ",
    [token],
  ]);
  return (
    <Row gap="small" justify="center" wraps>
      {word.levelId !== null && <Tag label={t("common.level", { levelId: word.levelId })} />}
      <Tag label={word.partOfSpeech} />
      {measureWords.length > 0 && (
        <ProseText variant="small" text={[t("dictionary.measureWords"), ...measureWords]} />
      )}
    </Row>
  );
}
