import type { LaunchOptions } from "@playwright/test";
import { existsSync } from "node:fs";
import path from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

/** Undefined makes Playwright use the browser of `npx playwright install chromium`. */
function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? "").split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH || candidates.find((candidate) => existsSync(candidate));
}

/**
 * With `microphoneWavPath`, the microphone is allowed and plays that file in a loop; without it, a
 * request for the microphone is denied. Pass the result to `test.use` at the top level of a file.
 */
export function buildLaunchOptions(
  microphoneWavPath?: string,
  cameraY4mPath?: string,
): LaunchOptions {
  const microphoneArgs = microphoneWavPath
    ? ["--use-fake-ui-for-media-stream", `--use-file-for-fake-audio-capture=${microphoneWavPath}`]
    : ["--deny-permission-prompts"];
  const cameraArgs = cameraY4mPath ? [`--use-file-for-fake-video-capture=${cameraY4mPath}`] : [];
  return {
    executablePath: findChromium(),
    args: ["--use-fake-device-for-media-stream", ...microphoneArgs, ...cameraArgs],
  };
}
