import type { Passage } from "@tonada/core/contract/exam";
import type { Token } from "@tonada/core/contract/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChineseText } from "@/src/components/chinese/ChineseText";
import { Tile } from "@/src/components/kit/Surface";

const COLON: Token = { wordId: null, simplified: "：", traditional: "：", pinyinNumbered: "" };

export function PassageView({
  passage,
  canLookUp,
}: {
  passage: Passage;
  canLookUp: boolean;
}): ReactNode {
  const { t } = useTranslation();
  if (passage.length === 0) return null;
  return (
    <Tile gap="card" role="group" aria-label={t("exam.passage")}>
      {passage.map(({ speaker, tokens }, index) => (
        <ChineseText
          key={index}
          tokens={speaker.length > 0 ? [...speaker, COLON, ...tokens] : tokens}
          size="small"
          display={tokens.some((token) => token.pinyinNumbered !== "") ? "both" : "hanzi"}
          canLookUp={canLookUp}
        />
      ))}
    </Tile>
  );
}
