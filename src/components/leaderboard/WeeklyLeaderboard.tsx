import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import type { Country } from "@tonada/core/contract/user";
import { formatDuration } from "date-fns/formatDuration";
import { intervalToDuration } from "date-fns/intervalToDuration";
import { es } from "date-fns/locale/es";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { getLeaderboardQuery } from "@/src/api/leaderboards";
import { useNow } from "@/src/clock/useNow";
import { AppText } from "@/src/components/kit/AppText";
import { Button } from "@/src/components/kit/Button";
import { QueryView } from "@/src/components/kit/QueryView";
import { Card } from "@/src/components/kit/Surface";
import { LeaderboardEntries } from "./LeaderboardEntries";
import { OwnPosition } from "./OwnPosition";
import { StoredCopyNote } from "./StoredCopyNote";

const REFRESH_INTERVAL_MS = 60_000;

function ResetCountdown({ resetsAt }: { resetsAt: string | null }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  if (resetsAt === null || new Date(resetsAt) <= now) return null;
  const remaining = intervalToDuration({ start: now, end: resetsAt });
  const duration = formatDuration(remaining, {
    locale: es,
    format: remaining.days ? ["days", "hours"] : ["hours", "minutes"],
    delimiter: t("leaderboard.durationDelimiter"),
  });
  return <AppText variant="small">{t("leaderboard.resetsIn", { duration })}</AppText>;
}

/** Across all countries when `country` is absent. */
export function WeeklyLeaderboard({ country }: { country?: Country }): ReactNode {
  const { t } = useTranslation();
  const [week, setWeek] = useState<"current" | "previous">("current");
  const otherWeek = week === "current" ? "previous" : "current";
  const query = useQuery({
    ...getLeaderboardQuery({ scope: "weekly", country, week }),
    refetchInterval: REFRESH_INTERVAL_MS,
    // A tab stays mounted behind a lesson, where every answer would otherwise refetch it.
    subscribed: useIsFocused(),
  });

  return (
    <>
      <QueryView query={query}>
        {(leaderboard) => (
          <>
            <Card gap="small">
              <AppText variant="label">{t(`leaderboard.weeks.${week}`)}</AppText>
              <OwnPosition
                leaderboard={leaderboard}
                unrankedMessage={t(`leaderboard.unranked.${week}`)}
              />
              <ResetCountdown resetsAt={leaderboard.resetsAt} />
              <StoredCopyNote query={query} />
            </Card>
            <LeaderboardEntries
              entries={leaderboard.entries}
              formatScore={(xp) => t("rewards.xp", { xp })}
            />
          </>
        )}
      </QueryView>
      <Button
        variant="secondary"
        label={t(`leaderboard.showWeek.${otherWeek}`)}
        onPress={() => setWeek(otherWeek)}
      />
    </>
  );
}
