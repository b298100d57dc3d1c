import { applySpokenToneChanges, hasSpokenToneChange } from "@tonada/core/chinese/spokenTones";
import { createPinyinToken } from "@tonada/core/chinese/tokens";
import type { Token } from "@tonada/core/contract/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ProseText } from "./ProseText";

/** "se pronuncia ní hǎo", when speech differs from the written tones. */
export function SpokenToneNote({ tokens }: { tokens: readonly Token[] }): ReactNode {
  const { t } = useTranslation();
  if (!hasSpokenToneChange(tokens)) return null;
  const spokenSyllables = applySpokenToneChanges(tokens)
    .flatMap((token) => token.pinyinNumbered.split(/ (?!r5)/))
    .map(createPinyinToken);
  return <ProseText variant="small" text={[t("audio.spokenAs"), spokenSyllables]} isCentered />;
}
