import type { Tone } from "@tonada/core/chinese/syllable";
import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { useColors } from "@/src/theme/useTheme";

const PITCH_PATHS: Record<Tone, string> = {
  1: "M5 7H35",
  2: "M5 21Q22 20 35 5",
  3: "M5 15Q17 37 35 9",
  4: "M7 5Q22 9 33 26",
  5: "M19 17H21",
};

export function ToneShape({ tone, width = 40 }: { tone: Tone; width?: number }): ReactNode {
  const color = useColors()[`tone${tone}`];
  return (
    <Svg width={width} height={width * 0.75} viewBox="0 0 40 30" aria-hidden>
      <Path
        d={PITCH_PATHS[tone]}
        stroke={color}
        strokeWidth={5}
        strokeLinecap="round"
        fill="none"
      />
    </Svg>
  );
}
