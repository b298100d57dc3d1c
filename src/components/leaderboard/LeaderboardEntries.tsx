import type { LeaderboardEntry } from "@tonada/core/contract/leaderboard";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GAPS, RADII } from "@/constants/layout";
import { AppText } from "@/src/components/kit/AppText";
import { Column, Row } from "@/src/components/kit/Layout";
import { Card } from "@/src/components/kit/Surface";
import { createThemedStyles } from "@/src/theme/useTheme";

const PODIUM_SIZE = 3;
const POSITION_SIZE = 36;

function EntryRow({ entry, score }: { entry: LeaderboardEntry; score: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { position, country, isMe } = entry;
  const isOnPodium = position <= PODIUM_SIZE;
  const name = entry.displayName ?? t("leaderboard.anonymous");
  const details = [isMe && t("leaderboard.me"), country && t(`common.countries.${country}`)]
    .filter(Boolean)
    .join(" · ");
  return (
    <Row
      accessible
      role="listitem"
      aria-label={t("leaderboard.entryLabel", { position, name, details, score })}
      style={[styles.row, isMe && styles.ownRow]}
    >
      <View style={[styles.position, isOnPodium && styles.podium]}>
        <AppText variant="strong" color={isOnPodium ? "onPrimary" : "heading"}>
          {position}
        </AppText>
      </View>
      <Column gap="tight" grows>
        <AppText variant="strong" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="small" numberOfLines={2}>
          {details}
        </AppText>
      </Column>
      <AppText variant="strong">{score}</AppText>
    </Row>
  );
}

interface LeaderboardEntriesProps {
  entries: readonly LeaderboardEntry[];
  formatScore: (score: number) => string;
}

export function LeaderboardEntries({ entries, formatScore }: LeaderboardEntriesProps): ReactNode {
  const styles = useStyles();
  if (entries.length === 0) return null;
  return (
    <Card gap="tight" role="list" style={styles.card}>
      {entries.map((entry, index) => (
        <EntryRow key={index} entry={entry} score={formatScore(entry.score)} />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: GAPS.small },
  row: {
    paddingHorizontal: GAPS.tile,
    paddingVertical: GAPS.small,
    borderRadius: RADII.tile,
    borderWidth: 1,
    borderColor: colors.card,
  },
  ownRow: { backgroundColor: colors.page, borderColor: colors.primary },
  position: {
    minWidth: POSITION_SIZE,
    minHeight: POSITION_SIZE,
    paddingHorizontal: GAPS.small,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: POSITION_SIZE / 2,
    backgroundColor: colors.tile,
  },
  podium: { backgroundColor: colors.primary },
}));
