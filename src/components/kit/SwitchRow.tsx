import type { KeyboardEvent, ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles } from "@/src/theme/useTheme";
import { AppText } from "./AppText";
import { Column, Row } from "./Layout";
import { SinkingPressable } from "./SinkingPressable";
import { Panel } from "./Surface";

const THUMB_SIZE = 22;
const TRACK_PADDING = 3;

interface SwitchRowProps {
  label: string;
  hint: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is one switch, for a finger and for a screen reader. */
export function SwitchRow({ label, hint, isOn, onChange }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  // react-native-web presses only a button with the space bar.
  const keyboardProps = {
    onKeyDown: (event: KeyboardEvent): void => {
      if (event.key !== " ") return;
      event.preventDefault();
      onChange(!isOn);
    },
  };
  return (
    <SinkingPressable
      role="switch"
      aria-checked={isOn}
      surface="plain"
      onPress={() => onChange(!isOn)}
      {...keyboardProps}
    >
      <Panel>
        <Row>
          <Column gap="tight" grows>
            <AppText variant="strong">{label}</AppText>
            <AppText variant="small">{hint}</AppText>
          </Column>
          <View style={[styles.track, isOn && styles.activeTrack]}>
            <View style={[styles.thumb, isOn && styles.activeThumb]} />
          </View>
        </Row>
      </Panel>
    </SinkingPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: 2 * (THUMB_SIZE + TRACK_PADDING),
    padding: TRACK_PADDING,
    borderRadius: THUMB_SIZE,
    backgroundColor: colors.border,
  },
  activeTrack: { alignItems: "flex-end", backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: colors.label,
  },
  activeThumb: { backgroundColor: colors.onPrimary },
}));
