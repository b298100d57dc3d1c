import { execFile } from "node:child_process";
import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

const CODEC_OPTIONS = {
  m4a: "-ac 1 -ar 44100 -c:a aac -b:a 64k",
  webm: "-ar 48000 -c:a libopus",
  opus: "-c:a libopus",
  ogg: "-ac 2 -ar 44100 -c:a libvorbis",
  mp3: "-ar 22050",
  wav: "-ac 2 -ar 48000 -c:a pcm_f32le",
};

/** Needs FFmpeg. */
export async function transcodeAudio(
  content: Uint8Array,
  extension: keyof typeof CODEC_OPTIONS,
): Promise<Buffer> {
  const directory = await mkdtemp(path.join(tmpdir(), "tonada-audio-"));
  const outputName = `output.${extension}`;
  try {
    await writeFile(path.join(directory, "input"), content);
    const args = ["-i", "input", ...CODEC_OPTIONS[extension].split(" "), outputName];
    await promisify(execFile)("ffmpeg", args, { cwd: directory });
    return await readFile(path.join(directory, outputName));
  } finally {
    await rm(directory, { recursive: true });
  }
}
