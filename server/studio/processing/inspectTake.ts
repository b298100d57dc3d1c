import { MAX_TAKE_SEC, type TakePart, type TimeRange } from "@tonada/core/contract/editor/studio";
import { roundToMilliseconds } from "@tonada/core/studio/timing";
import type { ExecFileException } from "node:child_process";
import { z } from "zod";
import { ApiError } from "../../http/ApiError";
import { decodeSpeech, SAMPLE_RATE } from "../../pronunciation/audio/decodeSpeech";
import type { TakeSource } from "../tables";
import {
  buildInputArgs,
  EXTENSIONS_BY_DEMUXER,
  extractWav,
  runProgram,
  type ProgramPaths,
} from "./ffmpeg";
import { findUtterances } from "./soundLevels";

/** The silence that is kept before and after the speech. */
const MARGIN_SEC = 0.5;
/** A file whose sound is this much shorter than its header says is truncated. */
const MAX_MISSING_SEC = 1;
const HDR_TRANSFERS = ["arib-std-b67", "smpte2084"];

const REFUSAL_MESSAGES = {
  unreadable_file:
    "El archivo está dañado o incompleto, o no es de un formato que aceptemos: MP4, MOV, WebM, WAV, MP3, M4A, OGG o FLAC.",
  no_picture: "El archivo no tiene imagen.",
  no_sound: "No se oye nada en la grabación. Revisa el micrófono y repítela.",
  too_long: `Una toma puede durar hasta ${MAX_TAKE_SEC / 60} minutos.`,
};

/** A browser's WebM has no duration. */
const durationSchema = z.coerce.number().optional();
const probeSchema = z.object({
  format: z.object({ format_name: z.string(), duration: durationSchema }),
  streams: z.array(
    z.object({
      codec_type: z.string().optional(),
      color_transfer: z.string().default(""),
      duration: durationSchema,
      disposition: z.object({ attached_pic: z.number() }),
    }),
  ),
});

function refuseTake(code: keyof typeof REFUSAL_MESSAGES): never {
  throw new ApiError(422, code, REFUSAL_MESSAGES[code]);
}

/** A numeric `code` is an exit status: the program ran, and could not read the file. */
function handleProgramError(error: ExecFileException): never {
  if (typeof error.code === "number") refuseTake("unreadable_file");
  throw error;
}

async function probeFile(
  paths: ProgramPaths,
  filePath: string,
): Promise<z.infer<typeof probeSchema>> {
  const args = ["-show_format", "-show_streams", "-of", "json", ...buildInputArgs(filePath)];
  const json = await runProgram(paths.FFPROBE_PATH, args).catch(handleProgramError);
  return probeSchema.parse(JSON.parse(json.toString()));
}

/** A whole video may be edited already, so it is not trimmed. */
function findKeptRange(samples: Float32Array, part: TakePart): TimeRange {
  const utterances = findUtterances(samples);
  const [first, last] = [utterances[0], utterances.at(-1)];
  if (!first || !last) refuseTake("no_sound");
  const marginSec = part === "whole" ? Infinity : MARGIN_SEC;
  return {
    startSec: roundToMilliseconds(Math.max(0, first.startSec - marginSec)),
    endSec: roundToMilliseconds(Math.min(samples.length / SAMPLE_RATE, last.endSec + marginSec)),
  };
}

/** Decodes only the sound, so it is quick for any file. Throws a 422 when the take is unusable. */
export async function inspectTake(
  paths: ProgramPaths,
  filePath: string,
  part: TakePart,
): Promise<Omit<TakeSource, "fileName"> & { extension: string }> {
  const { format, streams } = await probeFile(paths, filePath);
  const audio = streams.find((stream) => stream.codec_type === "audio");
  const video = streams.find(
    (stream) => stream.codec_type === "video" && !stream.disposition.attached_pic,
  );
  const extension = EXTENSIONS_BY_DEMUXER[format.format_name.split(",")[0] ?? ""];
  if (!extension) refuseTake("unreadable_file");
  if (!video && part !== "audio") refuseTake("no_picture");
  if (!audio) refuseTake("no_sound");

  const wav = await extractWav(paths, filePath, MAX_TAKE_SEC + 1).catch(handleProgramError);
  const samples = await decodeSpeech(wav);
  const durationSec = samples.length / SAMPLE_RATE;
  const declaredSec = audio.duration ?? format.duration ?? 0;
  if (durationSec > MAX_TAKE_SEC) refuseTake("too_long");
  if (declaredSec - durationSec > MAX_MISSING_SEC) refuseTake("unreadable_file");

  const isHdr = HDR_TRANSFERS.includes(video?.color_transfer ?? "");
  return { ...findKeptRange(samples, part), isHdr, extension };
}
