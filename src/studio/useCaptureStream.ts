import type { RenderKind } from "@tonada/core/contract/editor/studio";
import { useEffect, useState } from "react";

/** The processing for calls removes weak consonants. The server levels the sound instead. */
const AUDIO_CONSTRAINTS = {
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
};
const VIDEO_CONSTRAINTS = { width: 1280, height: 720, facingMode: "user" };

interface CaptureStream {
  /** Null until the devices are open. */
  stream: MediaStream | null;
  failure: "denied" | "unavailable" | null;
  reopenStream: () => void;
}

/** Async, so that it also rejects on a plain HTTP page, which has no `mediaDevices`. */
async function openStream(kind: RenderKind): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    audio: AUDIO_CONSTRAINTS,
    video: kind === "video" && VIDEO_CONSTRAINTS,
  });
}

/** Holds the microphone, and for a video the camera, while the component is mounted. */
export function useCaptureStream(kind: RenderKind): CaptureStream {
  const [stream, setStream] = useState<MediaStream | null>(null);
  const [failure, setFailure] = useState<CaptureStream["failure"]>(null);

  useEffect(() => {
    if (failure) return undefined;
    const openedTracks = openStream(kind).then(
      (openedStream) => {
        setStream(openedStream);
        const tracks = openedStream.getTracks();
        for (const track of tracks)
          track.addEventListener("ended", () => setFailure("unavailable"));
        return tracks;
      },
      (error: Error) => {
        setFailure(error.name === "NotAllowedError" ? "denied" : "unavailable");
        return [];
      },
    );
    return () => void openedTracks.then((tracks) => tracks.forEach((track) => track.stop()));
  }, [kind, failure]);

  const reopenStream = (): void => {
    setStream(null);
    setFailure(null);
  };
  return { stream, failure, reopenStream };
}
