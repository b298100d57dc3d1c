import { LEVEL_IDS } from "@tonada/core/contract/level";
import { isFreeLevel } from "@tonada/core/rules/access";
import type { ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { GAPS, PADDINGS } from "@/constants/layout";
import { AppText } from "@/src/components/kit/AppText";
import { Column, Row } from "@/src/components/kit/Layout";
import { SinkingPressable } from "@/src/components/kit/SinkingPressable";
import type { ProfileValues } from "./IdentityFields";

export function StartLevelField({ control }: { control: Control<ProfileValues> }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: "startLevel" });
  return (
    <Column gap="small" role="radiogroup" aria-label={t("onboarding.level.title")}>
      {LEVEL_IDS.map((levelId) => {
        const isSelected = levelId === field.value;
        const color = isSelected ? "onPrimary" : undefined;
        return (
          <SinkingPressable
            key={levelId}
            role="radio"
            aria-checked={isSelected}
            surface={isSelected ? "primary" : "secondary"}
            onPress={() => field.onChange(levelId)}
            style={styles.option}
          >
            <Row justify="space-between">
              <AppText variant="strong" color={color}>
                {t("common.level", { levelId })}
              </AppText>
              <AppText variant="caption" color={color}>
                {t(isFreeLevel(levelId) ? "onboarding.level.free" : "onboarding.level.premium")}
              </AppText>
            </Row>
            <AppText variant="small" color={color}>
              {t(`onboarding.level.descriptions.level${levelId}`)}
            </AppText>
          </SinkingPressable>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: { paddingHorizontal: PADDINGS.tile, paddingVertical: GAPS.small },
});
