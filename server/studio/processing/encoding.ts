import type { RenderKind, TimeRange } from "@tonada/core/contract/editor/studio";
import { roundToMilliseconds } from "@tonada/core/studio/timing";
import { AUDIO_SYNC_FILTER, buildInputArgs, runProgram, type ProgramPaths } from "./ffmpeg";

export interface Segment extends TimeRange {
  filePath: string;
  isHdr: boolean;
}

export interface EncodingOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

const FRAME_SIZE = "854:480";
const FRAME_RATE = 30;
const PADDING_COLOR = "0x0B1622";
const TARGET_LOUDNESS_LUFS = -18;

/** Phones store their location in the metadata. */
const CONTAINER_ARGS = "-map_metadata -1 -map_chapters -1 -movflags +faststart".split(" ");
const AUDIO_ARGS = "-c:a aac -b:a 80k".split(" ");
const VIDEO_ARGS = [
  `-c:v libx264 -profile:v main -preset veryfast -crf 26 -maxrate 900k -bufsize 1800k`,
  `-r ${FRAME_RATE} -g ${2 * FRAME_RATE} -colorspace bt709 -color_primaries bt709 -color_trc bt709`,
].flatMap((options) => options.split(" "));

/** Recent phones film in HDR by default, which looks washed out unless it is tone-mapped. */
const TONE_MAPPING_FILTERS = [
  "zscale=transfer=linear:npl=100",
  "format=gbrpf32le",
  "zscale=primaries=bt709",
  "tonemap=hable:desat=0",
  "zscale=transfer=bt709:matrix=bt709:range=tv",
];

export function sumDurations(ranges: readonly TimeRange[]): number {
  return roundToMilliseconds(ranges.reduce((sum, range) => sum + range.endSec - range.startSec, 0));
}

/** FFmpeg has applied the file's rotation before these filters. */
function listVideoFilters({ startSec, endSec, isHdr }: Segment): string[] {
  const scale = `scale=${FRAME_SIZE}:force_original_aspect_ratio=decrease:force_divisible_by=2`;
  return [
    `fps=${FRAME_RATE}:start_time=0`,
    `trim=${startSec}:${endSec}`,
    "setpts=PTS-STARTPTS",
    ...(isHdr
      ? [scale, ...TONE_MAPPING_FILTERS]
      : [`${scale}:out_color_matrix=bt709:out_range=tv`]),
    "format=yuv420p",
    `pad=${FRAME_SIZE}:-1:-1:${PADDING_COLOR}`,
    "setsar=1",
  ];
}

function listAudioFilters({ startSec, endSec }: Segment): string[] {
  return [
    AUDIO_SYNC_FILTER,
    "aformat=channel_layouts=mono",
    `atrim=${startSec}:${endSec}`,
    `loudnorm=I=${TARGET_LOUDNESS_LUFS}:TP=-1.5`,
    "aformat=sample_rates=48000:channel_layouts=mono",
    "asetpts=N/SR/TB",
  ];
}

/** Each segment is levelled separately, because different people record them in different rooms. */
function buildFilterGraph(segments: readonly Segment[], kind: RenderKind): string {
  const chains = segments.flatMap((segment, index) => [
    ...(kind === "video" ? [`[${index}:V:0]${listVideoFilters(segment).join()}`] : []),
    `[${index}:a:0]${listAudioFilters(segment).join()}`,
  ]);
  const labels = chains.map((_, index) => `[stream${index}]`);
  const concat = `${labels.join("")}concat=n=${segments.length}:v=${kind === "video" ? 1 : 0}:a=1`;
  return [...chains.map((chain, index) => chain + labels[index]), concat].join(";");
}

/** Trims, levels and joins `segments` into one MP4 file. */
export async function joinSegments(
  paths: ProgramPaths,
  segments: readonly Segment[],
  kind: RenderKind,
  outputPath: string,
  { signal, onProgress }: EncodingOptions = {},
): Promise<void> {
  const args = [
    ...["-progress", "pipe:1"],
    ...segments.flatMap(({ filePath }) => buildInputArgs(filePath)),
    ...["-filter_complex", buildFilterGraph(segments, kind)],
    ...(kind === "video" ? VIDEO_ARGS : []),
    ...AUDIO_ARGS,
    ...CONTAINER_ARGS,
    outputPath,
  ];
  const onOutput = (text: string): void => {
    const microseconds = text.match(/out_time_us=(\d+)/)?.[1];
    if (microseconds)
      onProgress?.(Math.min(1, Number(microseconds) / 1e6 / sumDurations(segments)));
  };
  await runProgram(paths.FFMPEG_PATH, args, { signal, onOutput });
}

/** Writes the most representative frame of the first second as a JPEG file. */
export async function extractPoster(
  paths: ProgramPaths,
  videoPath: string,
  outputPath: string,
): Promise<void> {
  const options = `-vf thumbnail=${FRAME_RATE} -frames:v 1 -q:v 5`.split(" ");
  await runProgram(paths.FFMPEG_PATH, [...buildInputArgs(videoPath), ...options, outputPath]);
}

export async function cutAudio(
  paths: ProgramPaths,
  inputPath: string,
  { startSec, endSec }: TimeRange,
  outputPath: string,
): Promise<void> {
  const filters = `atrim=${startSec}:${endSec},asetpts=PTS-STARTPTS`;
  const options = ["-vn", "-af", filters, ...AUDIO_ARGS, ...CONTAINER_ARGS];
  await runProgram(paths.FFMPEG_PATH, [...buildInputArgs(inputPath), ...options, outputPath]);
}
