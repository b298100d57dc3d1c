import type { ReactNode } from "react";
import { PADDINGS, RADII, SHADOWS } from "@/constants/layout";
import { createThemedStyles } from "@/src/theme/useTheme";
import { Column, type LayoutProps } from "./Layout";

export function Card({ style, ...layoutProps }: LayoutProps): ReactNode {
  const styles = useStyles();
  return <Column {...layoutProps} style={[styles.bordered, styles.card, style]} />;
}

/** An inset area of a card. */
export function Panel({ style, ...layoutProps }: LayoutProps): ReactNode {
  const styles = useStyles();
  return <Column gap="small" {...layoutProps} style={[styles.bordered, styles.panel, style]} />;
}

export function Tile({ style, ...layoutProps }: LayoutProps): ReactNode {
  const styles = useStyles();
  return <Column gap="tight" {...layoutProps} style={[styles.bordered, styles.tile, style]} />;
}

const useStyles = createThemedStyles((colors) => ({
  bordered: { borderWidth: 1, borderColor: colors.border },
  card: {
    backgroundColor: colors.card,
    borderRadius: RADII.card,
    padding: PADDINGS.card,
    boxShadow: SHADOWS.card,
  },
  panel: {
    backgroundColor: colors.page,
    borderRadius: RADII.panel,
    padding: PADDINGS.panel,
    boxShadow: SHADOWS.panel,
  },
  tile: {
    backgroundColor: colors.card,
    borderRadius: RADII.tile,
    padding: PADDINGS.tile,
    boxShadow: SHADOWS.panel,
  },
}));
