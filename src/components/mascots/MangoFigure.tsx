import type { ReactNode } from "react";
import { Circle, Ellipse, G, Path } from "react-native-svg";
import { MASCOT_COLORS } from "@/constants/colors";
import { Arms, Face } from "./parts";
import type { MascotPose } from "./pose";

const { wool, cream, mango, blush, teal } = MASCOT_COLORS;

export function MangoFigure({ pose }: { pose: MascotPose }): ReactNode {
  const rightEarAngle = pose === "listening" ? 32 : 0;
  return (
    <G>
      <Arms pose={pose} color={wool} />
      <Path
        d="M46 56v25q-9 3 -7 12q-6 6 -1 12q-2 11 10 11h24q12 0 10 -11q5 -6 -1 -12q2 -9 -7 -12v-25z"
        fill={wool}
      />
      <Path d="M52 100q2 4 6 2M62 106q3 3 7 0" fill="none" stroke={mango} />
      <Path d="M43 29q-11 -16 -2 -26q11 7 11 22z" fill={wool} />
      <Path d="M45 21q-3 -5 -2 -9" stroke={blush} strokeWidth={3} />
      <G transform={`rotate(${rightEarAngle} 72 28)`}>
        <Path d="M77 29q11 -16 2 -26q-11 7 -11 22z" fill={wool} />
        <Path d="M75 21q3 -5 2 -9" stroke={blush} strokeWidth={3} />
      </G>
      <Path d="M44 73q16 7 32 0v8l-16 13l-16 -13z" fill={teal} />
      <Path d="M51 81l4.5 4l4.5 -4l4.5 4l4.5 -4" fill="none" stroke={cream} strokeWidth={2} />
      <Ellipse cx={60} cy={45} rx={24} ry={22} fill={wool} />
      <Path
        d="M45 30q-4 -9 6 -10q3 -7 9 -4q6 -3 9 4q10 1 6 10q-4 5 -9 2q-6 5 -12 0q-5 3 -9 -2z"
        fill={mango}
      />
      <Ellipse cx={60} cy={55} rx={12} ry={10.5} fill={cream} stroke="none" />
      <Circle cx={43} cy={51} r={3.5} fill={blush} stroke="none" />
      <Circle cx={77} cy={51} r={3.5} fill={blush} stroke="none" />
      <Face pose={pose} eyeY={42} eyeOffset={12} noseY={50} />
    </G>
  );
}
