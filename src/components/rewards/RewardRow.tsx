import type { Reward } from "@tonada/core/contract/reward";
import type { ReactNode } from "react";
import { AppText } from "@/src/components/kit/AppText";
import { Column, Row } from "@/src/components/kit/Layout";
import { describeReward } from "./describeReward";
import { RewardMedal } from "./RewardMedal";

interface RewardRowProps {
  reward: Reward;
  isLocked?: boolean;
  /** Shown under the criteria. */
  children?: ReactNode;
}

export function RewardRow({ reward, isLocked, children }: RewardRowProps): ReactNode {
  const { title, criteria } = describeReward(reward);
  return (
    <Row gap="card">
      <RewardMedal reward={reward} isLocked={isLocked} />
      <Column gap="tight" grows>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="small">{criteria}</AppText>
        {children}
      </Column>
    </Row>
  );
}
