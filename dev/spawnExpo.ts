import { spawn, type ChildProcess, type StdioOptions } from "node:child_process";

/** Runs the Expo CLI on dev/'s project. Without `apiUrl`, the web app calls its own origin. */
export function spawnExpo(args: string[], stdio: StdioOptions, apiUrl?: URL): ChildProcess {
  return spawn(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd: __dirname,
    stdio,
    env: {
      // The CLI exits when it cannot reach Expo's servers, and this project uses none of them.
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      ...process.env,
      EXPO_PUBLIC_API_URL: apiUrl?.origin,
      REACT_NATIVE_PACKAGER_HOSTNAME: apiUrl?.hostname,
    },
  });
}
