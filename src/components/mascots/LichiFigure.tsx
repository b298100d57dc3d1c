import type { ReactNode } from "react";
import { Ellipse, G, Path } from "react-native-svg";
import { MASCOT_COLORS } from "@/constants/colors";
import { Arms, Face } from "./parts";
import type { MascotPose } from "./pose";

const { rust, darkRust, cream, wool } = MASCOT_COLORS;

const TAIL_PATH = "M44 108Q16 112 13 88";
const HEAD_PATH = "M60 27q26 0 31 25l4 8l-6 2q-6 18 -29 18t-29 -18l-6 -2l4 -8q5 -25 31 -25z";

export function LichiFigure({ pose }: { pose: MascotPose }): ReactNode {
  return (
    <G>
      <G fill="none">
        <Path d={TAIL_PATH} strokeWidth={20} />
        <Path d={TAIL_PATH} strokeWidth={15} stroke={rust} />
        <Path
          d={TAIL_PATH}
          strokeWidth={15}
          stroke={wool}
          strokeDasharray="5 8"
          strokeLinecap="butt"
        />
      </G>
      <Arms pose={pose} color={darkRust} />
      <Path d="M45 76q-9 18 -6 31q1 9 11 9h20q10 0 11 -9q3 -13 -6 -31z" fill={rust} />
      <Ellipse cx={60} cy={100} rx={12} ry={13} fill={darkRust} stroke="none" />
      <Path d="M31 46q-11 -16 -3 -29q16 1 22 14zM89 46q11 -16 3 -29q-16 1 -22 14z" fill={cream} />
      <Path
        d="M34 39q-5 -8 -2 -15q8 2 11 9zM86 39q5 -8 2 -15q-8 2 -11 9z"
        fill={darkRust}
        stroke="none"
      />
      <Path d={HEAD_PATH} fill={rust} stroke="none" />
      <G fill={cream} stroke="none">
        <Path d="M29 53q12 0 13 22q-9 -5 -11 -13l-6 -2zM91 53q-12 0 -13 22q9 -5 11 -13l6 -2z" />
        <Ellipse cx={60} cy={66} rx={13} ry={11} />
        <Ellipse cx={48} cy={42} rx={4.5} ry={3} />
        <Ellipse cx={72} cy={42} rx={4.5} ry={3} />
      </G>
      <Path d={HEAD_PATH} fill="none" />
      <Face pose={pose} eyeY={52} eyeOffset={13} noseY={60} />
    </G>
  );
}
