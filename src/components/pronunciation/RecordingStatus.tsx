import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "@/src/api/useIsOnline";
import { MascotMessage, type MascotMessageProps } from "@/src/components/mascots/MascotMessage";
import type { ScoredRecording } from "@/src/recording/useScoredRecording";

const POSES = {
  permission: "greeting",
  ready: "greeting",
  preparing: "listening",
  recording: "listening",
  scoring: "listening",
  offline: "encouraging",
} as const;

interface RecordingStatusProps {
  recording: ScoredRecording;
  needsPermission: boolean;
}

/** What the mascot says while there is no result to show. */
export function RecordingStatus({ recording, needsPermission }: RecordingStatusProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { recorder, isScoring, errorMessage, retry } = recording;

  const getStatus = (): keyof typeof POSES => {
    if (recorder.isActive) return recorder.levels.length > 0 ? "recording" : "preparing";
    if (isScoring) return "scoring";
    if (!isOnline) return "offline";
    return needsPermission ? "permission" : "ready";
  };

  const status = getStatus();
  const content: Omit<MascotMessageProps, "name"> = errorMessage
    ? {
        pose: "encouraging",
        color: "danger",
        title: errorMessage,
        message: t(retry ? "pronunciation.recordingKept" : "pronunciation.recordingTip"),
      }
    : {
        pose: POSES[status],
        title: t(`pronunciation.status.${status}.title`),
        message: t(`pronunciation.status.${status}.message`),
      };
  // A screen reader's announcement would end up in the recording.
  return <MascotMessage name="mango" isAnnounced={!recorder.isActive} {...content} />;
}
