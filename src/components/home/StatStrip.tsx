import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { GAPS } from "@/constants/layout";
import { AppText } from "@/src/components/kit/AppText";
import { Column } from "@/src/components/kit/Layout";
import { Card } from "@/src/components/kit/Surface";
import { useLearnerState } from "@/src/sync/useLearnerState";
import { createThemedStyles } from "@/src/theme/useTheme";

export function StatStrip(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { xp, rank, streakDays } = useLearnerState();
  const cells = [
    { label: t("home.xp"), value: xp },
    { label: t("home.rank"), value: t(`common.ranks.${rank}`) },
    { label: t("home.streak", { count: streakDays }), value: streakDays },
  ];
  return (
    <Card style={styles.strip}>
      {cells.map(({ label, value }, index) => (
        <Column
          key={index}
          gap="tight"
          align="center"
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={[styles.cell, index > 0 && styles.ruled]}
        >
          <AppText variant="statistic">{value}</AppText>
          <AppText variant="small" isCentered>
            {label}
          </AppText>
        </Column>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 0,
    paddingHorizontal: 0,
    paddingVertical: GAPS.card,
  },
  cell: { flexGrow: 1, minWidth: "25%", paddingHorizontal: GAPS.small },
  ruled: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
