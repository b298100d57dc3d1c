import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";
import pRetry from "p-retry";
import type { Settings } from "../settings";
import { StartupError } from "../startup";
import { getSourceUrl } from "./collections";

export interface VoiceSource {
  /** Null when the collection has no such file. Throws when the source is unreachable. */
  readFile(sourcePath: string): Promise<Uint8Array | null>;
}

const DOWNLOAD_TIMEOUT_MS = 20_000;

async function downloadFile(url: string): Promise<Uint8Array | null> {
  const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
  const content = new Uint8Array(await response.arrayBuffer());
  if (response.status === 404) return null;
  if (!response.ok) throw new Error(`HTTP status ${response.status}`);
  return content;
}

function downloadWithRetries(url: string): Promise<Uint8Array | null> {
  return pRetry(() => downloadFile(url), { retries: 2, minTimeout: 500 });
}

export function createHttpSource(baseUrl: string): VoiceSource {
  return {
    readFile: (sourcePath) =>
      downloadWithRetries(getSourceUrl(baseUrl, sourcePath)).catch((cause: Error) => {
        throw new StartupError(
          `Cannot download recordings from ${baseUrl} (${cause.message}); lessons work without ` +
            "them, and `npm run voices:import` resumes the import.",
          { cause },
        );
      }),
  };
}

export function createDirectorySource(directory: string): VoiceSource {
  if (!existsSync(directory)) throw new StartupError(`The directory ${directory} does not exist.`);
  return {
    async readFile(sourcePath) {
      const filePath = path.join(directory, sourcePath);
      return existsSync(filePath) ? readFile(filePath) : null;
    },
  };
}

export function createVoiceSource({
  VOICES_DIRECTORY,
  VOICES_BASE_URL,
}: Pick<Settings, "VOICES_DIRECTORY" | "VOICES_BASE_URL">): VoiceSource {
  return VOICES_DIRECTORY
    ? createDirectorySource(VOICES_DIRECTORY)
    : createHttpSource(VOICES_BASE_URL);
}
