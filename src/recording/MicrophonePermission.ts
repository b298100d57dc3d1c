/** `denied` can be requested again; `blocked` changes only in the system's or browser's settings. */
export type MicrophonePermission = "undetermined" | "granted" | "denied" | "blocked";
