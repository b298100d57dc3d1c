import { getCardStage, type ReviewQueueEntry } from "@tonada/core/rules/reviewQueue";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row } from "@/src/components/kit/Layout";
import { StatTile } from "@/src/components/kit/StatTile";

const STAGES = [
  { stage: "new", color: "tone4" },
  { stage: "learning", color: "tone2" },
  { stage: "review", color: "success" },
] as const;

export function StageTiles({ queue }: { queue: readonly ReviewQueueEntry[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row align="stretch" wraps>
      {STAGES.map(({ stage, color }) => (
        <StatTile
          key={stage}
          label={t(`review.stages.${stage}`)}
          value={queue.filter((entry) => getCardStage(entry) === stage).length}
          color={color}
        />
      ))}
    </Row>
  );
}
