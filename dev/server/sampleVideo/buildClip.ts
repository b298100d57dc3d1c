// Draws the sample clip: two title cards, and a falling whistle for each cue. It has no voice.
import type { Cue } from "@tonada/core/contract/media";
import { resolveProjectPath } from "@tonada/server/paths";
import { runProgram } from "@tonada/server/studio/processing/ffmpeg";
import { CLIP_CUES, CLIP_DURATION_SEC, CLIP_PATH, CLIP_SPANISH_END_SEC } from "./clip";

const FONT_PATH = resolveProjectPath("assets/fonts/Manrope-ExtraBold.ttf");
const START_PITCH_HZ = 520;
const PITCH_DROP_HZ = 240;

/** `condition` is an FFmpeg expression of the time `t`. */
function drawText(
  text: string,
  fontSize: number,
  top: number,
  condition = "1",
  color = "white",
): string {
  const position = `x=(w-text_w)/2:y=${top}`;
  return `drawtext=fontfile='${FONT_PATH}':text='${text}':fontsize=${fontSize}:fontcolor=${color}:${position}:enable='${condition}'`;
}

function buildWhistle({ startSec, endSec }: Cue): string {
  const [time, durationSec] = [`(t-${startSec})`, endSec - startSec];
  const phase = `${START_PITCH_HZ}*${time}-${PITCH_DROP_HZ / durationSec / 2}*${time}^2`;
  return `between(t,${startSec},${endSec})*0.15*sin(PI*${time}/${durationSec})*sin(2*PI*(${phase}))`;
}

const isSpanishPart = `lt(t,${CLIP_SPANISH_END_SEC})`;
const videoFilters = [
  `color=0x17324D:size=854x480:rate=10:duration=${CLIP_DURATION_SEC}`,
  drawText("CLIP DE MUESTRA", 64, 70, "1", "0xF5B14C"),
  drawText("Aquí irá la explicación en español", 42, 340, isSpanishPart),
  drawText("Aquí irá la pronunciación nativa", 42, 340, `not(${isSpanishPart})`),
  drawText("Solo para probar el reproductor. No lleva voz.", 30, 405),
];
const audioFilter = `aevalsrc='${CLIP_CUES.map(buildWhistle).join("+")}':duration=${CLIP_DURATION_SEC}`;
const outputOptions =
  "-y -c:v libx264 -crf 28 -pix_fmt yuv420p -c:a aac -b:a 32k -movflags +faststart";

await runProgram("ffmpeg", [
  ...["-filter_complex", `${videoFilters.join()};${audioFilter}`],
  ...outputOptions.split(" "),
  CLIP_PATH,
]);
