import type { Leaderboard } from "@tonada/core/contract/leaderboard";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/src/components/kit/AppText";
import { Row } from "@/src/components/kit/Layout";

interface OwnPositionProps {
  leaderboard: Leaderboard;
  unrankedMessage: string;
}

export function OwnPosition({ leaderboard, unrankedMessage }: OwnPositionProps): ReactNode {
  const { t } = useTranslation();
  const ownEntry = leaderboard.entries.find((entry) => entry.isMe);
  if (!ownEntry) return <AppText>{unrankedMessage}</AppText>;
  return (
    <Row align="baseline" wraps>
      <AppText variant="number">
        {t("leaderboard.position", { position: ownEntry.position })}
      </AppText>
      <AppText>
        {t("leaderboard.participantCount", { count: leaderboard.participantCount })}
      </AppText>
    </Row>
  );
}
