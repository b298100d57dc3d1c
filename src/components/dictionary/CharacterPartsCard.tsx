import { createHanziToken } from "@tonada/core/chinese/tokens";
import type { DictionaryEntry } from "@tonada/core/contract/word";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ChineseText } from "@/src/components/chinese/ChineseText";
import { ProseText } from "@/src/components/chinese/ProseText";
import { AppText } from "@/src/components/kit/AppText";
import { Column, Row } from "@/src/components/kit/Layout";
import { Card } from "@/src/components/kit/Surface";
import { usePreferences } from "@/src/settings/preferences";

export function CharacterPartsCard({ entry }: { entry: DictionaryEntry }): ReactNode {
  const { t } = useTranslation();
  const script = usePreferences((preferences) => preferences.script);
  if (entry.characterParts.length === 0) return null;
  return (
    <Card>
      <AppText variant="label">{t("dictionary.characterParts")}</AppText>
      {entry.characterParts.map(({ hanzi, parts }) => (
        <Row key={hanzi} gap="card">
          <ChineseText tokens={[createHanziToken(hanzi)]} size="large" canLookUp={false} />
          <Column gap="tight" grows>
            <ProseText text={parts} />
            {!entry.word[script].includes(hanzi) && (
              <AppText variant="caption">{t("dictionary.simplifiedForm")}</AppText>
            )}
          </Column>
        </Row>
      ))}
    </Card>
  );
}
