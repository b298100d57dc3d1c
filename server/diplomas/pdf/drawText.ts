import { loadFont, splitIntoRuns, type FontName } from "./fonts";
import { INKS, PAGE } from "./page";

export interface TextStyle {
  font: FontName;
  size: number;
  color?: string;
  /** Letter spacing, as a share of the size. */
  tracking?: number;
}

export interface TextPlacement {
  centerX?: number;
  baselineY: number;
  maxWidth?: number;
}

const DEFAULT_MAX_WIDTH = 680;

/** Draws one centred line. Its size shrinks as far as needed to fit `maxWidth`. */
export function drawText(
  document: PDFKit.PDFDocument,
  text: string,
  { font, size, color = INKS.navy, tracking = 0 }: TextStyle,
  { centerX = PAGE.centerX, baselineY, maxWidth = DEFAULT_MAX_WIDTH }: TextPlacement,
): void {
  const runs = splitIntoRuns(text, font).map((run) => {
    document.registerFont(run.fontName, loadFont(run.fontName).content).font(run.fontName, 1);
    return { ...run, unitWidth: document.widthOfString(run.text, { characterSpacing: tracking }) };
  });
  const unitWidth = runs.reduce((sum, run) => sum + run.unitWidth, 0);
  const fittedSize = Math.min(size, maxWidth / unitWidth);

  let x = centerX - (unitWidth * fittedSize) / 2;
  for (const run of runs) {
    document
      .font(run.fontName, fittedSize)
      .fillColor(color)
      .text(run.text, x, baselineY, {
        baseline: "alphabetic",
        characterSpacing: tracking * fittedSize,
        lineBreak: false,
      });
    x += run.unitWidth * fittedSize;
  }
}
