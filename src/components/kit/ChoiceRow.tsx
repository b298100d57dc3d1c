import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GAPS } from "@/constants/layout";
import { AppText } from "./AppText";
import { ErrorText } from "./ErrorText";
import { Column, Row } from "./Layout";
import { SinkingPressable } from "./SinkingPressable";

interface ChoiceRowProps<Value> {
  label: string;
  values: readonly Value[];
  selectedValue: Value | null | undefined;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
  errorMessage?: string;
}

/** A group of radio buttons that wraps when it must. The chosen one is navy. */
export function ChoiceRow<Value extends string | number>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
  errorMessage,
}: ChoiceRowProps<Value>): ReactNode {
  return (
    <Column gap="small">
      <AppText variant="label">{label}</AppText>
      <ErrorText message={errorMessage} />
      <Row gap="small" wraps role="radiogroup" aria-label={label}>
        {values.map((value) => {
          const isSelected = value === selectedValue;
          return (
            <SinkingPressable
              key={value}
              role="radio"
              aria-checked={isSelected}
              aria-label={getLabel(value)}
              surface={isSelected ? "primary" : "secondary"}
              onPress={() => onSelect(value)}
              style={styles.choice}
            >
              <AppText variant="strong" color={isSelected ? "onPrimary" : "heading"} isCentered>
                {getLabel(value)}
              </AppText>
            </SinkingPressable>
          );
        })}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  choice: { flexGrow: 1, maxWidth: "100%", paddingHorizontal: GAPS.tile },
});
