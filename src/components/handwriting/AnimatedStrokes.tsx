import type { Stroke } from "@tonada/core/contract/character";
import { formatSvgPath, measureLength } from "@tonada/core/handwriting/polyline";
import { useEffect, useId, useState, type ReactNode } from "react";
import Animated, {
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { ClipPath, Defs, G, Path } from "react-native-svg";
import type { ColorName } from "@/constants/colors";
import { useColors } from "@/src/theme/useTheme";
import { StrokeShapes } from "./StrokeShapes";

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Wide enough to cover any stroke's outline from its median. */
const BRUSH_WIDTH = 190;
const BASE_DURATION_MS = 220;
const DURATION_MS_PER_UNIT = 0.5;
const PAUSE_MS = 120;

function getDurationMs({ medianPoints }: Stroke): number {
  return BASE_DURATION_MS + measureLength(medianPoints) * DURATION_MS_PER_UNIT;
}

/** Fills one stroke in its writing direction, once per mount. */
export function AnimatedStroke({ stroke, color }: { stroke: Stroke; color: ColorName }): ReactNode {
  const colors = useColors();
  const clipId = useId();
  const length = measureLength(stroke.medianPoints);
  const durationMs = getDurationMs(stroke);
  const dashOffset = useSharedValue(length);
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: dashOffset.get() }));

  useEffect(() => {
    // The motion is the content here, so it also runs under reduced motion.
    dashOffset.set(withTiming(0, { duration: durationMs, reduceMotion: ReduceMotion.Never }));
  }, [dashOffset, durationMs]);

  return (
    <G>
      <Defs>
        <ClipPath id={clipId}>
          <Path d={stroke.path} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <AnimatedPath
          d={formatSvgPath(stroke.medianPoints)}
          fill="none"
          stroke={colors[color]}
          strokeWidth={BRUSH_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeDasharray={[length, length * 2]}
          animatedProps={animatedProps}
        />
      </G>
    </G>
  );
}

interface AnimatedStrokesProps {
  strokes: readonly Stroke[];
  color: ColorName;
  onEnd?: () => void;
}

/** Writes the strokes in order, once per mount. Change its `key` to replay. */
export function AnimatedStrokes({ strokes, color, onEnd }: AnimatedStrokesProps): ReactNode {
  const [strokeIndex, setStrokeIndex] = useState(0);
  const stroke = strokes[strokeIndex];

  useEffect(() => {
    const timeout = stroke
      ? setTimeout(() => setStrokeIndex(strokeIndex + 1), getDurationMs(stroke) + PAUSE_MS)
      : setTimeout(() => onEnd?.(), BASE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [stroke, strokeIndex, onEnd]);

  return (
    <G testID="stroke-order">
      <StrokeShapes strokes={strokes.slice(0, strokeIndex)} color={color} />
      {stroke && <AnimatedStroke key={strokeIndex} stroke={stroke} color={color} />}
    </G>
  );
}
