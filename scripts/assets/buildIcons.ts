import { writeFile } from "node:fs/promises";
import path from "node:path";
import { Resvg } from "@resvg/resvg-js";
import { DARK_COLORS, LIGHT_COLORS } from "../../constants/colors";

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, "../../assets/images");

/** A speech bubble that holds the four tone marks. */
const MARK = `
  <g fill="none" stroke-width="5.5" stroke-linecap="round" stroke-linejoin="round">
    <path d="M34 19h32a16 16 0 0 1 16 16v24a16 16 0 0 1 -16 16h-22l-14 10v-10.5a16 16 0 0 1 -12 -15.5v-24a16 16 0 0 1 16 -16z" stroke="${LIGHT_COLORS.card}" stroke-width="4.5"/>
    <path d="M32 37h13" stroke="${DARK_COLORS.tone1}"/>
    <path d="M56 42l12 -10" stroke="${DARK_COLORS.tone2}"/>
    <path d="M32 53l6.5 9l6.5 -9" stroke="${DARK_COLORS.tone3}"/>
    <path d="M56 53l12 10" stroke="${DARK_COLORS.tone4}"/>
  </g>`;

function drawOnNavy(cornerRadius: number): string {
  return `<rect width="100" height="100" rx="${cornerRadius}" fill="${LIGHT_COLORS.primary}"/>${MARK}`;
}

const IMAGES = [
  { fileName: "icon.png", width: 1024, body: drawOnNavy(0) },
  // Android masks an adaptive icon down to its middle two thirds.
  {
    fileName: "adaptive-icon.png",
    width: 1024,
    body: `<g transform="translate(18 18) scale(0.64)">${MARK}</g>`,
  },
  // Android draws a notification icon from its alpha channel alone.
  { fileName: "notification-icon.png", width: 96, body: MARK },
  { fileName: "splash.png", width: 512, body: drawOnNavy(50) },
  { fileName: "favicon.png", width: 96, body: drawOnNavy(24) },
];

for (const { fileName, width, body } of IMAGES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${body}</svg>`;
  const image = new Resvg(svg, { fitTo: { mode: "width", value: width } }).render();
  await writeFile(path.join(OUTPUT_DIRECTORY, fileName), image.asPng());
}
