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
  // react-native-web reads `activeThumbColor` while the switch is on.
  const thumbColors = { thumbColor: colors.card, activeThumbColor: colors.card };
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
          aria-label={label}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ false: colors.label, true: colors.primary }}
          ios_backgroundColor={colors.label}
          {...thumbColors}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: GAPS.tight, minHeight: MIN_TARGET_SIZE, justifyContent: "center" },
});
