import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { GAPS, MIN_TARGET_SIZE, RADII } from "@/constants/layout";
import { Icon } from "@/src/components/kit/Icon";
import { SinkingPressable } from "@/src/components/kit/SinkingPressable";
import { createThemedStyles } from "@/src/theme/useTheme";

export type OptionMark = "none" | "selected" | "right" | "wrong";

const MARK_ICONS = {
  selected: { name: "radio-button-on", color: "primary" },
  right: { name: "checkmark-circle", color: "success" },
  wrong: { name: "close-circle", color: "danger" },
} as const;

interface OptionTileProps {
  children: ReactNode;
  mark?: OptionMark;
  /** Without it the tile is not a button, and its text can be tapped instead. */
  onPress?: () => void;
  /** Only for content that has no text of its own. */
  accessibilityLabel?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
}

function MarkIcon({ mark }: { mark: keyof typeof MARK_ICONS }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={t(`games.marks.${mark}`)} style={styles.mark}>
      <Icon {...MARK_ICONS[mark]} />
    </View>
  );
}

export function OptionTile({
  children,
  mark = "none",
  onPress,
  accessibilityLabel,
  testID,
  style,
}: OptionTileProps): ReactNode {
  const styles = useStyles();
  const tileStyle = [styles.tile, mark !== "none" && styles[mark], style];
  const markIcon = mark !== "none" && <MarkIcon mark={mark} />;

  if (!onPress) {
    return (
      <View testID={testID} style={tileStyle}>
        {children}
        {markIcon}
      </View>
    );
  }
  return (
    <SinkingPressable
      testID={testID}
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={tileStyle}
    >
      {children}
      {markIcon}
    </SinkingPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    minHeight: MIN_TARGET_SIZE + GAPS.tight,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: "100%",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: GAPS.tile,
    paddingVertical: GAPS.tight,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADII.tile,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.tile },
  right: { borderColor: colors.success, backgroundColor: colors.successTint },
  wrong: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  mark: {
    position: "absolute",
    top: -6,
    right: -4,
    borderRadius: RADII.small,
    backgroundColor: colors.page,
  },
}));
