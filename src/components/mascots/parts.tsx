import type { ReactNode } from "react";
import { Circle, G, Path } from "react-native-svg";
import { MASCOT_COLORS } from "@/constants/colors";
import type { MascotPose } from "./pose";

// Both mascots are drawn on a 120 × 120 grid and centred on x = 60.

const { outline, blush, cream, mango, teal, rust } = MASCOT_COLORS;

const RESTING_LEFT_ARM = "M43 88Q35 96 38 104";
const ARM_PATHS: Record<MascotPose, string> = {
  greeting: `${RESTING_LEFT_ARM}M77 88Q94 86 100 68`,
  listening: `${RESTING_LEFT_ARM}M77 88Q99 82 96 58`,
  celebrating: "M43 88Q26 84 19 66M77 88Q94 84 101 66",
  encouraging: "M43 88Q28 94 39 103M77 89Q97 100 97 80",
};

export function Arms({ pose, color }: { pose: MascotPose; color: string }): ReactNode {
  return (
    <G fill="none">
      <Path d={ARM_PATHS[pose]} strokeWidth={14} />
      <Path d={ARM_PATHS[pose]} strokeWidth={9} stroke={color} />
    </G>
  );
}

function Eye({ x, y, isClosed }: { x: number; y: number; isClosed: boolean }): ReactNode {
  if (isClosed) return <Path d={`M${x - 4} ${y + 1}q4 -6 8 0`} fill="none" />;
  return (
    <G stroke="none">
      <Circle cx={x} cy={y} r={3.6} fill={outline} />
      <Circle cx={x + 1.2} cy={y - 1.3} r={1.2} fill={cream} />
    </G>
  );
}

interface FaceProps {
  pose: MascotPose;
  eyeY: number;
  eyeOffset: number;
  noseY: number;
}

export function Face({ pose, eyeY, eyeOffset, noseY }: FaceProps): ReactNode {
  const isMouthOpen = pose === "greeting" || pose === "celebrating";
  return (
    <G>
      <Eye x={60 - eyeOffset} y={eyeY} isClosed={pose === "celebrating"} />
      <Eye
        x={60 + eyeOffset}
        y={eyeY}
        isClosed={pose === "celebrating" || pose === "encouraging"}
      />
      <Path d={`M57.5 ${noseY}h5l-2.5 2.5z`} fill={outline} />
      {isMouthOpen ? (
        <Path d={`M55 ${noseY + 6}h10q-1 6 -5 6t-5 -6z`} fill={blush} strokeWidth={1.8} />
      ) : (
        <Path d={`M54 ${noseY + 6}q3 4 6 -1q3 5 6 1`} fill="none" strokeWidth={1.8} />
      )}
    </G>
  );
}

/** What floats beside the mascot: a wave's trail, sound, confetti or a heart. */
export function PoseAccent({ pose }: { pose: MascotPose }): ReactNode {
  switch (pose) {
    case "greeting":
      return <Path d="M108 57q4 4 4 10M113 52q5 6 5 14" stroke={teal} fill="none" />;
    case "listening":
      return <Path d="M108 40q-4 6 0 12M115 35q-7 11 0 22" stroke={teal} fill="none" />;
    case "celebrating":
      return (
        <G strokeWidth={4}>
          <Path d="M9 46l3 4M104 22l3 -4" stroke={teal} />
          <Path d="M14 24l-3 -4M112 47l-3 4" stroke={mango} />
          <Path d="M5 34h0.5M115 33h0.5" stroke={rust} />
        </G>
      );
    case "encouraging":
      return (
        <Path d="M107 66c-13 -8 -5 -17 0 -10c5 -7 13 2 0 10z" fill={blush} strokeWidth={1.8} />
      );
  }
}
