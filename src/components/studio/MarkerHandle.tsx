import type { TimeRange } from "@tonada/core/contract/editor/studio";
import {
  useRef,
  type CSSProperties,
  type KeyboardEvent,
  type PointerEvent,
  type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";
import type { ColorName } from "@/constants/colors";
import { MIN_TARGET_SIZE, RADII } from "@/constants/layout";
import { useColors } from "@/src/theme/useTheme";

const STEPS_SEC_BY_KEY: Record<string, number> = {
  ArrowLeft: -0.01,
  ArrowRight: 0.01,
  PageDown: -0.1,
  PageUp: 0.1,
};

const HANDLE_STYLE: CSSProperties = {
  position: "absolute",
  display: "grid",
  placeItems: "center",
  width: MIN_TARGET_SIZE,
  height: MIN_TARGET_SIZE,
  transform: "translate(-50%, -50%)",
  cursor: "ew-resize",
  touchAction: "none",
  userSelect: "none",
};

export interface Timeline extends TimeRange {
  pixelsPerSec: number;
}

interface MarkerHandleProps {
  label: string;
  timeSec: number;
  timeline: Timeline;
  /** The vertical position of its centre. */
  top: number;
  color: ColorName;
  onMove: (timeSec: number) => void;
}

/** A slider thumb on the waveform, for the pointer and the keyboard. */
export function MarkerHandle({
  label,
  timeSec,
  timeline,
  top,
  color,
  onMove,
}: MarkerHandleProps): ReactNode {
  const colors = useColors();
  const { startSec, endSec, pixelsPerSec } = timeline;
  const grabOffsetSecRef = useRef(0);
  const moveTo = (targetSec: number): void => onMove(Math.max(startSec, targetSec));

  const startDrag = ({ currentTarget, pointerId, clientX }: PointerEvent): void => {
    currentTarget.setPointerCapture(pointerId);
    grabOffsetSecRef.current = timeSec - clientX / pixelsPerSec;
  };
  const continueDrag = ({ currentTarget, pointerId, clientX }: PointerEvent): void => {
    if (currentTarget.hasPointerCapture(pointerId))
      moveTo(grabOffsetSecRef.current + clientX / pixelsPerSec);
  };
  const handleKey = (event: KeyboardEvent): void => {
    const stepSec = STEPS_SEC_BY_KEY[event.key];
    if (!stepSec) return;
    event.preventDefault();
    moveTo(timeSec + stepSec);
  };

  return (
    <div
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={startSec}
      aria-valuemax={endSec}
      aria-valuenow={timeSec}
      onPointerDown={startDrag}
      onPointerMove={continueDrag}
      onKeyDown={handleKey}
      style={{ ...HANDLE_STYLE, top, left: (timeSec - startSec) * pixelsPerSec }}
    >
      <View style={[styles.grip, { backgroundColor: colors[color], borderColor: colors.card }]} />
    </div>
  );
}

const styles = StyleSheet.create({
  grip: { width: 14, height: 28, borderWidth: 2, borderRadius: RADII.small },
});
