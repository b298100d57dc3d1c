import { useDeferredValue, useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import Svg, { G } from "react-native-svg";
import { MASCOT_COLORS } from "@/constants/colors";
import { LichiFigure } from "./LichiFigure";
import { MangoFigure } from "./MangoFigure";
import { PoseAccent } from "./parts";
import type { MascotName, MascotPose } from "./pose";

const REPEAT_FOREVER = -1;

const MOTIONS = {
  greeting: { liftRatio: 0, tiltDeg: 5, durationMs: 420, repeatCount: 3 },
  listening: { liftRatio: 0, tiltDeg: 6, durationMs: 800, repeatCount: REPEAT_FOREVER },
  celebrating: { liftRatio: 0.1, tiltDeg: 0, durationMs: 220, repeatCount: 3 },
  encouraging: { liftRatio: 0.03, tiltDeg: -4, durationMs: 380, repeatCount: 2 },
};

interface MascotProps {
  name: MascotName;
  pose: MascotPose;
  size?: number;
}

function MascotDrawing({ name, pose, size }: Required<MascotProps>): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 120 120">
      <G
        stroke={MASCOT_COLORS.outline}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {name === "mango" ? <MangoFigure pose={pose} /> : <LichiFigure pose={pose} />}
        <PoseAccent pose={pose} />
      </G>
    </Svg>
  );
}

function AnimatedMascot({ name, pose, size }: Required<MascotProps>): ReactNode {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const phase = useSharedValue(0);
  const { liftRatio, tiltDeg, durationMs, repeatCount } = MOTIONS[pose];

  useEffect(() => {
    if (isMotionReduced) return;
    const timing = { duration: durationMs };
    phase.set(withRepeat(withSequence(withTiming(1, timing), withTiming(0, timing)), repeatCount));
  }, [phase, isMotionReduced, durationMs, repeatCount]);

  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -phase.get() * liftRatio * size },
      { rotate: `${phase.get() * tiltDeg}deg` },
    ],
  }));

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t(`common.mascots.${pose}`, { name: t(`common.mascots.${name}`) })}
      style={[{ width: size, height: size }, motionStyle]}
    >
      <MascotDrawing name={name} pose={pose} size={size} />
    </Animated.View>
  );
}

export function Mascot({ name, pose, size = 96 }: MascotProps): ReactNode {
  // The drawing has about 40 shapes, so the verdict beside it is shown first.
  const drawnPose = useDeferredValue<MascotPose | null>(pose, null);
  if (!drawnPose) return <View style={{ width: size, height: size }} />;
  return <AnimatedMascot name={name} pose={drawnPose} size={size} />;
}
