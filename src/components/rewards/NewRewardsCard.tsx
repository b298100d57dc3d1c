import { useIsFocused } from "@react-navigation/native";
import type { Reward } from "@tonada/core/contract/reward";
import { listNewRewards } from "@tonada/core/rules/badges";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useShallow } from "zustand/react/shallow";
import { AppText } from "@/src/components/kit/AppText";
import { Row } from "@/src/components/kit/Layout";
import { Card } from "@/src/components/kit/Surface";
import { useAnnouncement } from "@/src/components/kit/useAnnouncement";
import { Mascot } from "@/src/components/mascots/Mascot";
import { recordFact, showStorageFailure } from "@/src/sync/recordFact";
import { useSyncStore } from "@/src/sync/syncSession";
import { createThemedStyles } from "@/src/theme/useTheme";
import { isRank } from "./describeReward";
import { RewardRow } from "./RewardRow";

function Celebration(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const newRewards = useSyncStore(useShallow((store) => listNewRewards(store.learnerState)));
  const [shownRewards, setShownRewards] = useState<Reward[]>([]);
  const title = shownRewards.some(isRank)
    ? t("rewards.newRank")
    : t("rewards.newBadge", { count: shownRewards.length });
  useAnnouncement(shownRewards.length > 0 ? title : null);

  // The celebration is a fact, so it is not repeated on another device either.
  useEffect(() => {
    if (newRewards.length === 0) return;
    recordFact({ type: "rewardsCelebrated", rewards: newRewards }).then(() => {
      setShownRewards((rewards) => [...new Set([...rewards, ...newRewards])]);
      void notificationAsync(NotificationFeedbackType.Success);
    }, showStorageFailure);
  }, [newRewards]);

  if (shownRewards.length === 0) return null;
  return (
    <Card role="status" style={styles.card}>
      <Row justify="space-between">
        <AppText variant="cardTitle" role="heading">
          {title}
        </AppText>
        <Mascot name="mango" pose="celebrating" size={56} />
      </Row>
      {shownRewards.map((reward) => (
        <RewardRow key={reward} reward={reward} />
      ))}
    </Card>
  );
}

/** Celebrates each new rank or badge once, on the screen that is in front, until it is left. */
export function NewRewardsCard(): ReactNode {
  return useIsFocused() && <Celebration />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { backgroundColor: colors.successTint, borderColor: colors.success },
}));
