import { formatPinyinSyllable } from "@tonada/core/chinese/pinyin";
import type { Syllable } from "@tonada/core/chinese/syllable";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ToneShape } from "@/src/components/chinese/ToneShape";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { Icon } from "@/src/components/kit/Icon";
import { Column, Row } from "@/src/components/kit/Layout";
import { Panel } from "@/src/components/kit/Surface";
import { useHasLargeText } from "@/src/theme/useTheme";
import { SyllableButton } from "./SyllableButton";

export function TonePanel({ syllable }: { syllable: Syllable }): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { base, tone } = syllable;
  const openPractice = (): void =>
    router.push({ pathname: "/phonetics/practice", params: { syllable: base, tone } });

  return (
    <Panel>
      <Row gap="small">
        <Icon name="ellipse" size={12} color={`tone${tone}`} />
        <Column grows>
          <AppText variant="cardTitle">{t(`common.tones.tone${tone}`)}</AppText>
        </Column>
        <ToneShape tone={tone} />
      </Row>
      <AppText variant="small">{t(`phonetics.tones.tone${tone}`)}</AppText>
      <Row align="stretch" wraps>
        <SyllableButton syllable={syllable} />
        <Button
          variant="secondary"
          icon="mic-outline"
          label={t("phonetics.practice")}
          accessibilityLabel={t("phonetics.practiceSyllable", {
            pinyin: formatPinyinSyllable(syllable),
          })}
          onPress={openPractice}
          grows={hasLargeText}
        />
      </Row>
    </Panel>
  );
}
