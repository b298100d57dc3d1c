import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { GAPS } from "@/constants/layout";
import { AppText } from "@/src/components/kit/AppText";
import { Tile } from "@/src/components/kit/Surface";

export function LevelBadge({ levelId }: { levelId: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Tile
      accessible
      role="img"
      aria-label={t("common.level", { levelId })}
      align="center"
      justify="center"
      style={styles.badge}
    >
      <AppText variant="caption">{t("course.levelPrefix")}</AppText>
      <AppText variant="statistic">{levelId}</AppText>
    </Tile>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 58, minHeight: 58, gap: 0, padding: GAPS.tight },
});
