import { RecordingPresets, useAudioRecorder } from "expo-audio";
import { useEffect, useRef, useState } from "react";
import { AppState } from "react-native";
import { captureRecording, type Capture } from "./captureRecording";

export interface Recorder {
  /** From `start` until the file is closed. */
  isActive: boolean;
  /** Input levels from 0 to 1, oldest first. Empty until the microphone is open. */
  levels: readonly number[];
  elapsedMs: number;
  start: () => void;
  stop: () => void;
}

interface RecorderCallbacks {
  onCapture: (capture: Capture) => void;
  onError: (error: unknown) => void;
}

const IDLE_STATE = { isActive: false, levels: [] as number[], elapsedMs: 0 };

/** Neither callback is called after unmounting. */
export function useRecorder({ onCapture, onError }: RecorderCallbacks): Recorder {
  // LOW_QUALITY is narrow-band AMR on Android, which loses the consonants.
  const recordingOptions = {
    ...RecordingPresets.HIGH_QUALITY,
    numberOfChannels: 1,
    isMeteringEnabled: true,
  };
  const audioRecorder = useAudioRecorder(recordingOptions);
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => {
    // A call or an app switch can end the hold without a release event.
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState !== "active") controllerRef.current?.abort();
    });
    return () => {
      subscription.remove();
      controllerRef.current?.abort();
      controllerRef.current = null;
    };
  }, []);

  const onProgress = (level: number, elapsedMs: number): void =>
    setState(({ levels }) => ({ isActive: true, levels: [...levels, level], elapsedMs }));

  const start = (): void => {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    const isMounted = (): boolean => controllerRef.current === controller;
    setState({ ...IDLE_STATE, isActive: true });
    captureRecording(audioRecorder, { recordingOptions, stopSignal: controller.signal, onProgress })
      .then((capture) => isMounted() && onCapture(capture))
      .catch((error: unknown) => isMounted() && onError(error))
      .finally(() => {
        controllerRef.current = null;
        setState(IDLE_STATE);
      });
  };

  return { ...state, start, stop: () => controllerRef.current?.abort() };
}
