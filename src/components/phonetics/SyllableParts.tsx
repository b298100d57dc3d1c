import type { Syllable } from "@tonada/core/chinese/syllable";
import { ZHUYIN_FINALS, ZHUYIN_INITIALS } from "@tonada/core/chinese/zhuyin";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { HANZI_FONT_FAMILIES } from "@/constants/typography";
import { AppText } from "@/src/components/kit/AppText";
import { Row } from "@/src/components/kit/Layout";
import { Panel } from "@/src/components/kit/Surface";
import { usePreferences } from "@/src/settings/preferences";

const PARTS = ["initial", "final"] as const;
const ZHUYIN_SYMBOLS = { initial: ZHUYIN_INITIALS, final: ZHUYIN_FINALS };

/** A panel each for the initial and the final, which compares its sound with Spanish. */
export function SyllableParts({ syllable }: { syllable: Syllable }): ReactNode {
  const { t } = useTranslation();
  const isZhuyin = usePreferences((preferences) => preferences.phonetic === "zhuyin");

  return PARTS.map((part) => {
    const sound = syllable[part];
    const symbol = isZhuyin ? ZHUYIN_SYMBOLS[part][sound] : sound.replace("v", "ü");
    const descriptions: Record<string, string> = t(`phonetics.${part}s`, { returnObjects: true });
    return (
      <Panel key={part} gap="tight">
        <Row justify="space-between">
          <AppText variant="label">{t(`pronunciation.criteria.${part}`)}</AppText>
          <AppText variant="cardTitle" style={isZhuyin && styles.zhuyin}>
            {symbol}
          </AppText>
        </Row>
        <AppText variant="small">{descriptions[sound || "none"]}</AppText>
      </Panel>
    );
  });
}

const styles = StyleSheet.create({
  zhuyin: { fontFamily: HANZI_FONT_FAMILIES.traditional, fontWeight: "normal" },
});
