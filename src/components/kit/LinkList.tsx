import type { ReactNode } from "react";
import { View } from "react-native";
import { GAPS, PADDINGS, RADII } from "@/constants/layout";
import { createThemedStyles } from "@/src/theme/useTheme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Column } from "./Layout";
import { SinkingPressable } from "./SinkingPressable";

export interface LinkItem {
  icon: IconName;
  label: string;
  hint?: string;
  onPress: () => void;
}

export function LinkList({ links }: { links: readonly LinkItem[] }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      {links.map(({ icon, label, hint, onPress }, index) => (
        <SinkingPressable
          key={label}
          surface="plain"
          aria-label={label}
          accessibilityHint={hint}
          onPress={() => onPress()}
          style={[styles.row, index > 0 && styles.ruled]}
        >
          <Icon name={icon} />
          <Column gap="tight" grows>
            <AppText variant="strong">{label}</AppText>
            {hint !== undefined && <AppText variant="small">{hint}</AppText>}
          </Column>
          <Icon name="chevron-forward" size={18} color="label" />
        </SinkingPressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADII.panel,
  },
  row: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    gap: GAPS.card,
    paddingHorizontal: PADDINGS.panel,
    paddingVertical: GAPS.tile,
  },
  ruled: { borderTopWidth: 1, borderTopColor: colors.border },
}));
