import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "@/src/api/useIsOnline";
import { Button } from "@/src/components/kit/Button";
import { Row } from "@/src/components/kit/Layout";
import { ScreenBody } from "@/src/components/kit/Screen";
import type { PronunciationTarget } from "@/src/recording/scoreRecording";
import { useMicrophonePermission } from "@/src/recording/useMicrophonePermission";
import { useScoredRecording, type BestAttempt } from "@/src/recording/useScoredRecording";
import { useHasLargeText } from "@/src/theme/useTheme";
import { AttemptResult } from "./AttemptResult";
import { MicrophoneDenied } from "./MicrophoneDenied";
import { RecordButton } from "./RecordButton";
import { RecordingStatus } from "./RecordingStatus";
import { TargetCard } from "./TargetCard";

interface PronunciationPracticeProps {
  target: PronunciationTarget;
  /** `best` is null when the learner skips without a scored recording. */
  onDone: (best: BestAttempt | null) => void;
}

/** Give it a new `key` for each target, and a `RecordingsContext` for the native audio. */
export function PronunciationPractice({ target, onDone }: PronunciationPracticeProps): ReactNode {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const isOnline = useIsOnline();
  const { permission, requestPermission } = useMicrophonePermission();
  const recording = useScoredRecording(target);
  const { recorder, isScoring, result, retry, best } = recording;
  const canRecord = permission === "granted" && isOnline && !isScoring;
  // The system's prompt would interrupt a hold, so a button of its own opens it.
  const canRequestPermission = permission === "undetermined" || permission === "denied";

  const renderContent = (): ReactNode => {
    if (permission === "denied" || permission === "blocked") return <MicrophoneDenied />;
    if (result) return <AttemptResult target={target} {...result} />;
    return (
      <>
        <TargetCard target={target} recorder={recorder} />
        <RecordingStatus recording={recording} needsPermission={canRequestPermission} />
      </>
    );
  };

  const renderMicrophoneButton = (): ReactNode => {
    if (permission === "blocked") return null;
    if (canRequestPermission) {
      const label = t("pronunciation.allowMicrophone");
      return <Button icon="mic-outline" label={label} onPress={requestPermission} grows />;
    }
    return (
      <RecordButton
        recorder={recorder}
        isRepeat={best !== null || retry !== null}
        isDisabled={!canRecord && !recorder.isActive}
      />
    );
  };

  const footer = (
    <>
      {retry && <Button icon="refresh-outline" label={t("common.retry")} onPress={retry} />}
      <Row align="stretch" wraps>
        {renderMicrophoneButton()}
        <Button
          variant={best ? "primary" : "secondary"}
          label={t(best ? "common.continue" : "pronunciation.skip")}
          isDisabled={recorder.isActive}
          onPress={() => onDone(best)}
          grows={hasLargeText || permission === "blocked"}
        />
      </Row>
    </>
  );

  return <ScreenBody footer={footer}>{renderContent()}</ScreenBody>;
}
