import type { Reward } from "@tonada/core/contract/reward";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { MASCOT_COLORS } from "@/constants/colors";
import { useColors } from "@/src/theme/useTheme";
import { REWARD_DRAWINGS } from "./rewardDrawings";

interface RewardMedalProps {
  reward: Reward;
  isLocked?: boolean;
  size?: number;
}

/** Decorative: the text beside it names the reward. A locked one is drawn in outline only. */
export function RewardMedal({ reward, isLocked, size = 60 }: RewardMedalProps): ReactNode {
  const colors = useColors();
  const getFill = (name: keyof typeof MASCOT_COLORS): string =>
    isLocked ? colors.tile : MASCOT_COLORS[name];
  const outline = isLocked ? colors.label : MASCOT_COLORS.outline;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Circle
          cx={32}
          cy={32}
          r={30.5}
          fill={getFill("mango")}
          stroke={isLocked ? colors.border : outline}
          strokeWidth={2}
        />
        <Circle cx={32} cy={32} r={26} fill={getFill("wool")} />
        <G stroke={outline} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          {REWARD_DRAWINGS[reward].map(([path, fill]) => (
            <Path key={path} d={path} fill={fill ? getFill(fill) : "none"} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
