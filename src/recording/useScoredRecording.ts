import { useMutation } from "@tanstack/react-query";
import type { PronunciationAttempt } from "@tonada/core/contract/pronunciation";
import { getSpeechVerdict } from "@tonada/core/rules/speechVerdict";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { getErrorMessage, getErrorStatus, isTemporaryError } from "@/src/api/errors";
import { deleteRecording } from "./recordingFile";
import { scoreRecording, type PronunciationTarget } from "./scoreRecording";
import { useRecorder, type Recorder } from "./useRecorder";

export interface BestAttempt {
  attemptId: string;
  overall: number;
}

export interface ScoredRecording {
  recorder: Recorder;
  isScoring: boolean;
  /** The latest recording's local file and scores. */
  result: { uri: string; attempt: PronunciationAttempt } | null;
  errorMessage: string | null;
  /** Uploads the same recording again. Null unless that could succeed. */
  retry: (() => void) | null;
  best: BestAttempt | null;
}

export function useScoredRecording(target: PronunciationTarget): ScoredRecording {
  const { t } = useTranslation();
  const [best, setBest] = useState<BestAttempt | null>(null);
  const [captureErrorMessage, setCaptureErrorMessage] = useState<string | null>(null);

  const scoring = useMutation({
    mutationFn: (recordingUri: string) => scoreRecording(recordingUri, target),
    onSuccess: (attempt) => {
      const { id: attemptId, overall } = attempt;
      setBest((current) =>
        current && current.overall > overall ? current : { attemptId, overall },
      );
      const { Success, Warning } = NotificationFeedbackType;
      void notificationAsync(getSpeechVerdict(attempt) === "passed" ? Success : Warning);
    },
  });
  const { variables: uri, data: attempt, error } = scoring;

  useEffect(() => (uri ? () => deleteRecording(uri) : undefined), [uri]);

  const recorder = useRecorder({
    onCapture: (capture) => {
      if (!capture.isTooShort) return scoring.mutate(capture.uri);
      deleteRecording(capture.uri);
      return setCaptureErrorMessage(t("pronunciation.noSpeech"));
    },
    onError: (captureError) => {
      console.warn("Audio recording failed", captureError);
      setCaptureErrorMessage(t("pronunciation.recordingFailed"));
    },
  });

  const start = (): void => {
    scoring.reset();
    setCaptureErrorMessage(null);
    recorder.start();
  };

  const isRefused = getErrorStatus(error) !== undefined && !isTemporaryError(error);
  const canRetry = uri && error && !isRefused;
  return {
    recorder: { ...recorder, start },
    isScoring: scoring.isPending,
    result: uri && attempt ? { uri, attempt } : null,
    errorMessage: error ? getErrorMessage(error) : captureErrorMessage,
    retry: canRetry ? () => scoring.mutate(uri) : null,
    best,
  };
}
