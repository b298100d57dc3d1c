import { useEffect, useState } from "react";
import { AppState } from "react-native";
import type { MicrophonePermission } from "./MicrophonePermission";
import { getMicrophonePermission, requestMicrophonePermission } from "./permissions";

interface MicrophoneAccess {
  /** Null until it has been read. */
  permission: MicrophonePermission | null;
  requestPermission: () => void;
}

export function useMicrophonePermission(): MicrophoneAccess {
  const [permission, setPermission] = useState<MicrophonePermission | null>(null);

  useEffect(() => {
    const refreshPermission = (): void => void getMicrophonePermission().then(setPermission);
    refreshPermission();
    // The learner may come back from the system's settings with another permission.
    const subscription = AppState.addEventListener("change", refreshPermission);
    return () => subscription.remove();
  }, []);

  return {
    permission,
    requestPermission: () => void requestMicrophonePermission().then(setPermission),
  };
}
