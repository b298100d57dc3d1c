import { execFile, type ExecFileException } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";
import { ApiError } from "../../http/ApiError";
import { BYTES_PER_MEGABYTE } from "../../http/readUpload";
import { SAMPLE_RATE } from "../../pronunciation/audio/decodeSpeech";
import type { Settings } from "../../settings";

export type ProgramPaths = Pick<Settings, "FFMPEG_PATH" | "FFPROBE_PATH">;

interface RunOptions {
  signal?: AbortSignal;
  onOutput?: (text: string) => void;
}

export const PROGRAM_TIMEOUT_SEC = 900;
const MAX_OUTPUT_BYTES = 32 * BYTES_PER_MEGABYTE;

/** The accepted demuxers. Others, such as playlists, could make FFmpeg open further files. */
export const EXTENSIONS_BY_DEMUXER: Record<string, string> = {
  mov: "mp4",
  matroska: "webm",
  wav: "wav",
  mp3: "mp3",
  ogg: "ogg",
  flac: "flac",
};

/** Pads a late start and gaps with silence, so that sample positions match the video's clock. */
export const AUDIO_SYNC_FILTER = "aresample=async=1:first_pts=0";

const execFileAsync = promisify(execFile);

/** Runs ffmpeg or ffprobe and returns its standard output. Throws a 503 when it is not installed. */
export async function runProgram(
  programPath: string,
  args: readonly string[],
  { signal, onOutput }: RunOptions = {},
): Promise<Buffer> {
  const execution = execFileAsync(programPath, ["-loglevel", "error", ...args], {
    encoding: "buffer",
    maxBuffer: MAX_OUTPUT_BYTES,
    timeout: PROGRAM_TIMEOUT_SEC * 1000,
    killSignal: "SIGKILL",
    signal,
  });
  if (onOutput) execution.child.stdout?.on("data", (chunk: Buffer) => onOutput(chunk.toString()));
  const { stdout } = await execution.catch((cause: ExecFileException) => {
    if (cause.code !== "ENOENT") throw cause;
    const message = `Falta el programa ${path.basename(programPath)} en el servidor. Pide que instalen FFmpeg.`;
    throw new ApiError(503, "ffmpeg_missing", message, { cause });
  });
  return stdout;
}

export async function listMissingPrograms(paths: ProgramPaths): Promise<string[]> {
  const missingPaths: string[] = [];
  for (const programPath of [paths.FFMPEG_PATH, paths.FFPROBE_PATH]) {
    await runProgram(programPath, ["-version"]).catch(() => missingPaths.push(programPath));
  }
  return missingPaths.map((programPath) => path.basename(programPath));
}

export function buildInputArgs(filePath: string): string[] {
  const demuxers = Object.keys(EXTENSIONS_BY_DEMUXER).join();
  return ["-protocol_whitelist", "file", "-format_whitelist", demuxers, "-i", filePath];
}

/** The first `maxDurationSec` of the first audio track, as a mono WAV file for the aligner. */
export function extractWav(
  paths: ProgramPaths,
  filePath: string,
  maxDurationSec: number,
): Promise<Buffer> {
  const options = `-map 0:a:0 -af ${AUDIO_SYNC_FILTER} -t ${maxDurationSec} -ac 1 -ar ${SAMPLE_RATE}`;
  const args = [...buildInputArgs(filePath), ...options.split(" "), "-f", "wav", "pipe:1"];
  return runProgram(paths.FFMPEG_PATH, args);
}

export async function withTemporaryDirectory<Result>(
  action: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), "tonada-render-"));
  return action(directory).finally(() => rm(directory, { recursive: true, force: true }));
}
