import { MAX_TAKE_SEC } from "@tonada/core/contract/editor/studio";
import { useEffect, useState } from "react";

const CLOCK_INTERVAL_MS = 100;
/** A little under the server's limit, because timers run late. */
const MAX_RECORDING_SEC = MAX_TAKE_SEC - 2;

export interface TakeRecorder {
  isRecording: boolean;
  elapsedSec: number;
  /** The finished recording, and an object URL that plays it. */
  take: { content: Blob; url: string } | null;
  /** Discards the take or the recording in progress. */
  startRecording: () => void;
  stopRecording: () => void;
  clearTake: () => void;
}

export function useTakeRecorder(stream: MediaStream): TakeRecorder {
  const [recorder, setRecorder] = useState<MediaRecorder | null>(null);
  const [take, setTake] = useState<TakeRecorder["take"]>(null);
  const [elapsedSec, setElapsedSec] = useState(0);

  useEffect(() => {
    if (!recorder) return undefined;
    // Without a time slice, the one event comes at the stop and holds the whole recording.
    const handleDataAvailable = ({ data }: BlobEvent): void => {
      setTake({ content: data, url: URL.createObjectURL(data) });
      setRecorder(null);
    };
    recorder.addEventListener("dataavailable", handleDataAvailable);
    recorder.start();
    const startMs = performance.now();
    const interval = setInterval(() => {
      const recordedSec = (performance.now() - startMs) / 1000;
      setElapsedSec(recordedSec);
      if (recordedSec >= MAX_RECORDING_SEC) recorder.stop();
    }, CLOCK_INTERVAL_MS);
    return () => {
      clearInterval(interval);
      setElapsedSec(0);
      recorder.removeEventListener("dataavailable", handleDataAvailable);
      recorder.stop();
    };
  }, [recorder]);

  useEffect(() => (take ? () => URL.revokeObjectURL(take.url) : undefined), [take]);

  return {
    isRecording: recorder !== null,
    elapsedSec,
    take,
    startRecording() {
      setTake(null);
      setRecorder(new MediaRecorder(stream));
    },
    stopRecording: () => recorder?.stop(),
    clearTake: () => setTake(null),
  };
}
