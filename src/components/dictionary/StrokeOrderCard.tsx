import type { Token } from "@tonada/core/contract/text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StrokeOrderView } from "@/src/components/handwriting/StrokeOrderView";
import { AppText } from "@/src/components/kit/AppText";
import { Row } from "@/src/components/kit/Layout";
import { Card } from "@/src/components/kit/Surface";
import { usePreferences } from "@/src/settings/preferences";

const CHARACTER_SIZE = 132;

interface StrokeOrderCardProps {
  word: Pick<Token, "simplified" | "traditional">;
  /** The character that was tapped, which is shown first. */
  characterIndex: number;
}

export function StrokeOrderCard({ word, characterIndex }: StrokeOrderCardProps): ReactNode {
  const { t } = useTranslation();
  const characters = [...word[usePreferences((preferences) => preferences.script)]];
  const orderedCharacters = new Set([
    ...characters.slice(characterIndex, characterIndex + 1),
    ...characters,
  ]);
  return (
    <Card>
      <AppText variant="label">{t("dictionary.strokeOrder")}</AppText>
      <Row justify="center" wraps>
        {[...orderedCharacters].map((hanzi) => (
          <StrokeOrderView key={hanzi} hanzi={hanzi} size={CHARACTER_SIZE} />
        ))}
      </Row>
    </Card>
  );
}
