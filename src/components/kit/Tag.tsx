import type { ReactNode } from "react";
import { GAPS, RADII } from "@/constants/layout";
import { createThemedStyles } from "@/src/theme/useTheme";
import type { ColorName } from "@/constants/colors";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Layout";

interface TagProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
}

export function Tag({ label, icon, color = "paragraph" }: TagProps): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="tight" style={styles.tag}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tag: {
    backgroundColor: colors.tile,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: RADII.small,
    paddingHorizontal: GAPS.small,
    paddingVertical: GAPS.tight,
  },
}));
