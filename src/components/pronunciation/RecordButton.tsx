import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { GAPS } from "@/constants/layout";
import { AppText } from "@/src/components/kit/AppText";
import { Icon } from "@/src/components/kit/Icon";
import { Row } from "@/src/components/kit/Layout";
import { SinkingPressable } from "@/src/components/kit/SinkingPressable";
import { useGrowStyle } from "@/src/components/kit/useGrowStyle";
import type { Recorder } from "@/src/recording/useRecorder";
import { createThemedStyles } from "@/src/theme/useTheme";

/** How far the finger may drift from the button without ending the hold. */
const PRESS_RETENTION_OFFSET = 200;
/** A press event this soon after a hold is part of that hold. */
const HOLD_PRESS_WINDOW_MS = 500;

interface RecordButtonProps {
  recorder: Recorder;
  /** After a first result, recording is the secondary action. */
  isRepeat: boolean;
  isDisabled: boolean;
}

/** Records while a finger or a key holds it. A screen reader cannot hold, so its activation toggles. */
export function RecordButton({ recorder, isRepeat, isDisabled }: RecordButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const growStyle = useGrowStyle();
  const [stopGesture, setStopGesture] = useState<"release" | "tap">("release");
  const holdEndMsRef = useRef(-Infinity);

  const toggleRecording = (): void => {
    setStopGesture("tap");
    if (recorder.isActive) recorder.stop();
    else if (!isDisabled) recorder.start();
  };

  const handlePressIn = (): void => {
    holdEndMsRef.current = Infinity;
    setStopGesture("release");
    recorder.start();
  };

  const handlePressOut = (): void => {
    holdEndMsRef.current = Date.now();
    recorder.stop();
  };

  // TalkBack and browser screen readers send a press with no press-in before it.
  const handlePress = (): void => {
    if (Date.now() > holdEndMsRef.current + HOLD_PRESS_WINDOW_MS) toggleRecording();
  };

  const idleLabel = isRepeat ? "repeat" : "hold";
  const label = t(`pronunciation.record.${recorder.isActive ? stopGesture : idleLabel}`);
  const isFilled = recorder.isActive || !isRepeat;
  const color = isFilled ? "onPrimary" : "heading";
  return (
    <SinkingPressable
      surface={isFilled ? "primary" : "secondary"}
      aria-label={label}
      accessibilityHint={t("pronunciation.record.screenReaderHint")}
      disabled={isDisabled}
      cancelable={false}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={handlePressIn}
      onPressOut={handlePressOut}
      onPress={handlePress}
      onAccessibilityTap={toggleRecording}
      style={[
        styles.button,
        growStyle,
        recorder.isActive && styles.active,
        isDisabled && styles.disabled,
      ]}
    >
      <Row gap="small" justify="center" style={styles.content}>
        <Icon name={recorder.isActive ? "mic" : "mic-outline"} color={color} />
        <AppText variant="strong" color={color} isCentered>
          {label}
        </AppText>
      </Row>
    </SinkingPressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { minHeight: 56, paddingHorizontal: GAPS.small, userSelect: "none" },
  content: { pointerEvents: "none" },
  active: { backgroundColor: colors.danger, borderColor: colors.danger },
  disabled: { opacity: 0.45 },
}));
