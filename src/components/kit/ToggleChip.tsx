import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GAPS } from "@/constants/layout";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { SinkingPressable } from "./SinkingPressable";

export interface ToggleChipProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function ToggleChip({ label, isOn, onChange }: ToggleChipProps): ReactNode {
  return (
    <SinkingPressable
      role="checkbox"
      aria-checked={isOn}
      aria-label={label}
      onPress={() => onChange(!isOn)}
      style={styles.chip}
    >
      <AppText variant="small" color="heading">
        {label}
      </AppText>
      <Icon
        name={isOn ? "checkmark-circle" : "ellipse-outline"}
        color={isOn ? "primary" : "label"}
      />
    </SinkingPressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    gap: GAPS.small,
    paddingHorizontal: GAPS.tile,
  },
});
