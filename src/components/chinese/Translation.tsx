import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/components/kit/AppText";
import { Icon } from "@/src/components/kit/Icon";
import { Row } from "@/src/components/kit/Layout";
import { SinkingPressable } from "@/src/components/kit/SinkingPressable";
import { usePreferences } from "@/src/settings/preferences";

interface TranslationProps {
  spanish: string;
  isRevealed?: boolean;
}

/** A sentence's Spanish. While the learner hides translations, it takes a tap. */
export function Translation({ spanish, isRevealed }: TranslationProps): ReactNode {
  const { t } = useTranslation();
  const showsTranslation = usePreferences((preferences) => preferences.showsTranslation);
  const [revealedText, setRevealedText] = useState<string>();
  if (showsTranslation || isRevealed || revealedText === spanish)
    return <AppText>{spanish}</AppText>;
  return (
    <SinkingPressable surface="plain" onPress={() => setRevealedText(spanish)}>
      <Row gap="small">
        <Icon name="eye-outline" size={16} color="paragraph" />
        <AppText variant="small">{t("practice.display.revealTranslation")}</AppText>
      </Row>
    </SinkingPressable>
  );
}
