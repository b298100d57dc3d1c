import type { Point } from "@tonada/core/contract/character";
import { GRID_SIZE } from "@tonada/core/handwriting/polyline";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, State } from "react-native-gesture-handler";
import Animated, { useAnimatedProps, useSharedValue } from "react-native-reanimated";
import Svg, { Path, type PathProps } from "react-native-svg";
import { scheduleOnRN } from "react-native-worklets";
import { useColors } from "@/src/theme/useTheme";
import { GRID_VIEW_BOX } from "./CharacterGrid";

const AnimatedPath = Animated.createAnimatedComponent(Path);

export const INK_PROPS = {
  fill: "none",
  strokeWidth: 46,
  strokeLinecap: "round",
  strokeLinejoin: "round",
} satisfies PathProps;

interface InkLayerProps {
  /** The side of the grid that the layer covers, in points. */
  size: number;
  onStrokeStart: () => void;
  onStrokeEnd: (drawn: Point[]) => void;
}

/** Draws the stroke under the finger on the UI thread, and reports it when the finger lifts. */
export function InkLayer({ size, onStrokeStart, onStrokeEnd }: InkLayerProps): ReactNode {
  const colors = useColors();
  const points = useSharedValue<Point[]>([]);
  const scale = GRID_SIZE / size;

  const animatedProps = useAnimatedProps(() => {
    const drawn = points.get();
    return { d: drawn.length > 1 ? `M${drawn.join("L")}` : "M0,0" };
  });

  // With no minimum distance the pan activates before the scroll view can claim the touch.
  const gesture = Gesture.Pan()
    .withTestId("ink")
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      "worklet";
      points.set([[x * scale, y * scale]]);
      scheduleOnRN(onStrokeStart);
    })
    .onUpdate(({ x, y }) => {
      "worklet";
      points.set([...points.get(), [x * scale, y * scale]]);
    })
    .onFinalize(({ x, y, state }) => {
      "worklet";
      const drawn: Point[] = [...points.get(), [x * scale, y * scale]];
      points.set([]);
      // A second finger or a system gesture cancels the stroke; that is not a miss.
      if (state !== State.CANCELLED) scheduleOnRN(onStrokeEnd, drawn);
    });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.layer}>
        <Svg width={size} height={size} viewBox={GRID_VIEW_BOX} aria-hidden>
          <AnimatedPath {...INK_PROPS} stroke={colors.heading} animatedProps={animatedProps} />
        </Svg>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", top: 0, left: 0, pointerEvents: "box-only" },
});
