import type { ReactNode } from "react";
import { Pressable, StyleSheet, Switch } from "react-native";
import { GAPS, MIN_TARGET_SIZE } from "@/constants/layout";
import { useColors } from "@/src/theme/useTheme";
import { AppText } from "./AppText";
import { Row } from "./Layout";
import { Panel } from "./Surface";

interface SwitchRowProps {
  label: string;
  hint: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ label, hint, isOn, onChange }: SwitchRowProps): ReactNode {
  const colors = useColors();
  const thumbColor = isOn ? colors.onPrimary : colors.label;
  // react-native-web reads `activeThumbColor` while the switch is on.
  const thumbProps = { thumbColor, activeThumbColor: thumbColor };
  return (
    <Panel>
      <Row>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => onChange(!isOn)}
          style={styles.text}
        >
          <AppText variant="strong">{label}</AppText>
          <AppText variant="small">{hint}</AppText>
        </Pressable>
        <Switch
          // The native Switch ignores `aria-label`.
          accessibilityLabel={label}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ false: colors.border, true: colors.primary }}
          ios_backgroundColor={colors.border}
          {...thumbProps}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: GAPS.tight, minHeight: MIN_TARGET_SIZE, justifyContent: "center" },
});
