import type { ReactNode } from "react";
import { Pressable, StyleSheet, Switch } from "react-native";
import { LIGHT_COLORS } from "@/constants/colors";
import { GAPS, MIN_TARGET_SIZE } from "@/constants/layout";
import { useColors } from "@/src/theme/useTheme";
import { AppText } from "./AppText";
import { Row } from "./Layout";
import { Panel } from "./Surface";

// White in both themes. react-native-web reads `activeThumbColor` while the switch is on.
const THUMB_COLORS = { thumbColor: LIGHT_COLORS.card, activeThumbColor: LIGHT_COLORS.card };

interface SwitchRowProps {
  label: string;
  hint: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ label, hint, isOn, onChange }: SwitchRowProps): ReactNode {
  const colors = useColors();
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
          trackColor={{ false: LIGHT_COLORS.label, true: colors.success }}
          ios_backgroundColor={LIGHT_COLORS.label}
          {...THUMB_COLORS}
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: GAPS.tight, minHeight: MIN_TARGET_SIZE, justifyContent: "center" },
});
