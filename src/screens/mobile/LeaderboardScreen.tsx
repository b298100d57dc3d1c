import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAccount } from "@/src/api/account";
import { ChoiceRow } from "@/src/components/kit/ChoiceRow";
import { PageHeader } from "@/src/components/kit/PageHeader";
import { Screen } from "@/src/components/kit/Screen";
import { RecentLessonLinks } from "@/src/components/leaderboard/RecentLessonLinks";
import { WeeklyLeaderboard } from "@/src/components/leaderboard/WeeklyLeaderboard";
import { PendingSyncNotice } from "@/src/components/sync/PendingSyncNotice";

const SCOPES = ["country", "global", "lessons"] as const;

export function LeaderboardScreen(): ReactNode {
  const { t } = useTranslation();
  const { country } = useAccount().user;
  const [scope, setScope] = useState<(typeof SCOPES)[number]>("country");
  return (
    <Screen>
      <PageHeader title={t("common.tabs.leaderboard")} />
      <ChoiceRow
        label={t("leaderboard.scope")}
        values={SCOPES}
        selectedValue={scope}
        getLabel={(value) => t(`leaderboard.scopes.${value}`)}
        onSelect={setScope}
      />
      <PendingSyncNotice />
      {scope === "country" && <WeeklyLeaderboard country={country ?? undefined} />}
      {scope === "global" && <WeeklyLeaderboard />}
      {scope === "lessons" && <RecentLessonLinks />}
    </Screen>
  );
}
