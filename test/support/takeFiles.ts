// Builds the files that teachers upload. Needs FFmpeg.
import { runProgram, withTemporaryDirectory } from "@tonada/server/studio/processing/ffmpeg";
import { readFile, writeFile } from "node:fs/promises";
import path from "node:path";

const OUTPUT_OPTIONS = {
  mp4: "-c:v libx264 -preset ultrafast -c:a aac -movflags +faststart -f mp4",
  /** As MediaRecorder writes it: without a duration or an index. */
  browserWebm: "-c:v libvpx -deadline realtime -c:a libopus -live 1 -f webm",
  /** 10-bit HDR HEVC with stereo sound and a location. */
  phoneMov: [
    "-vf zscale=tin=bt709:pin=bt709:min=bt709:t=arib-std-b67:p=bt2020:m=bt2020nc,format=yuv420p10le",
    "-c:v libx265 -preset ultrafast -x265-params log-level=none -tag:v hvc1",
    "-color_trc arib-std-b67 -color_primaries bt2020 -colorspace bt2020nc",
    "-c:a aac -ac 2 -ar 44100 -metadata location=+40.4168-003.7038/ -f mov",
  ].join(" "),
};

/** A white landscape picture with the sound of `wav`. */
export function createVideo(
  wav: Uint8Array,
  format: keyof typeof OUTPUT_OPTIONS = "mp4",
): Promise<Buffer> {
  return withTemporaryDirectory(async (directory) => {
    const wavPath = path.join(directory, "sound.wav");
    const videoPath = path.join(directory, "video");
    await writeFile(wavPath, wav);
    const inputArgs = ["-f", "lavfi", "-i", "color=white:size=160x90:rate=10", "-i", wavPath];
    const outputArgs = ["-shortest", ...OUTPUT_OPTIONS[format].split(" "), videoPath];
    await runProgram("ffmpeg", [...inputArgs, ...outputArgs]);
    return readFile(videoPath);
  });
}

/** From the type of a version 0 `tkhd` box to its display matrix. */
const MATRIX_OFFSET = 44;
const QUARTER_TURN_MATRIX = [0, 0x10000, 0, -0x10000, 0];

/** Marks the first track as rotated, as a phone held upright does. FFmpeg's option varies by version. */
export function rotateVideo(mov: Buffer): Buffer {
  const rotated = Buffer.from(mov);
  const matrixStart = rotated.indexOf("tkhd") + MATRIX_OFFSET;
  QUARTER_TURN_MATRIX.forEach((value, index) =>
    rotated.writeInt32BE(value, matrixStart + 4 * index),
  );
  return rotated;
}

/** Runs ffmpeg or ffprobe on `content`, and returns its standard output. */
export function inspectMedia(
  program: string,
  content: Uint8Array,
  options: string,
): Promise<Buffer> {
  return withTemporaryDirectory(async (directory) => {
    const filePath = path.join(directory, "media");
    await writeFile(filePath, content);
    return runProgram(program, ["-i", filePath, ...options.split(" ")]);
  });
}
