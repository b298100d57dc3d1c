import type { Syllable } from "@tonada/core/chinese/syllable";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { HANZI_FONT_FAMILIES } from "@/constants/typography";
import { AppText } from "@/src/components/kit/AppText";
import { Row } from "@/src/components/kit/Layout";
import { Panel } from "@/src/components/kit/Surface";
import { explainSound, formatSoundSymbol } from "@/src/components/sounds/describeSound";
import { usePreferences } from "@/src/settings/preferences";

const PARTS = ["initial", "final"] as const;

/** A panel each for the initial and the final, which compares its sound with Spanish. */
export function SyllableParts({ syllable }: { syllable: Syllable }): ReactNode {
  const { t } = useTranslation();
  const phonetic = usePreferences((preferences) => preferences.phonetic);

  return PARTS.map((part) => {
    const sound = { kind: part, id: syllable[part] };
    return (
      <Panel key={part} gap="tight">
        <Row justify="space-between">
          <AppText variant="label">{t(`pronunciation.criteria.${part}`)}</AppText>
          <AppText variant="cardTitle" style={phonetic === "zhuyin" && styles.zhuyin}>
            {formatSoundSymbol(sound, phonetic)}
          </AppText>
        </Row>
        <AppText variant="small">{explainSound(sound)}</AppText>
      </Panel>
    );
  });
}

const styles = StyleSheet.create({
  zhuyin: { fontFamily: HANZI_FONT_FAMILIES.traditional, fontWeight: "normal" },
});
