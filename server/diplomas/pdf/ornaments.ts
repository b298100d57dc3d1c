import { drawText, type TextStyle } from "./drawText";
import { INKS, PAGE } from "./page";

const OUTER_INSET = 22;
const INNER_INSET = 31;

/** A fret knot that joins the inner border's two sides, 30 points from their corner. */
const CORNER_PATH = "M0 30V18H27V9H0V0H9V27H18V0H30";
const CORNER_SIZE = 30;

const SEAL_RADIUS = 45;
const SEAL_TEXT_RADIUS = 32;
const SEAL_MAX_ARC_DEGREES = 230;
const SEAL_LETTER_DEGREES = 14;
const SEAL_LETTER_SIZE = 8;

/** The marks of the four tones, centred on the origin. */
const TONE_MARKS_PATH = "M-33 0h12M-15 4l12 -8M3 -4l6 8l6 -8M21 -4l12 8";

export function drawRule(
  document: PDFKit.PDFDocument,
  centerX: number,
  y: number,
  width: number,
): void {
  document
    .path(`M${centerX - width / 2} ${y}h${width}`)
    .lineWidth(0.6)
    .stroke(INKS.gold);
}

export function drawToneMarks(document: PDFKit.PDFDocument, centerY: number): void {
  document.save().translate(PAGE.centerX, centerY);
  document.path(TONE_MARKS_PATH).lineWidth(2).lineCap("round").lineJoin("round").stroke(INKS.gold);
  document.restore();
}

/** Each quarter of the page is a mirror image of the top-left one. */
export function drawFrame(document: PDFKit.PDFDocument): void {
  const { width, height } = PAGE;
  document.rect(0, 0, width, height).fill(INKS.paper);
  document
    .rect(OUTER_INSET, OUTER_INSET, width - 2 * OUTER_INSET, height - 2 * OUTER_INSET)
    .lineWidth(5)
    .stroke(INKS.navy);

  const halfWidth = width / 2 - INNER_INSET;
  const halfHeight = height / 2 - INNER_INSET;
  const quarterPath = `${CORNER_PATH}M${CORNER_SIZE} 0H${halfWidth}M0 ${CORNER_SIZE}V${halfHeight}`;
  for (const scaleX of [1, -1]) {
    for (const scaleY of [1, -1]) {
      document
        .save()
        .translate(width / 2, height / 2)
        .scale(scaleX, scaleY);
      document.translate(-halfWidth, -halfHeight).path(quarterPath).lineWidth(1).stroke(INKS.gold);
      document.restore();
    }
  }
}

function drawSealLegend(document: PDFKit.PDFDocument, legend: string): void {
  const characters = [...legend.toUpperCase()];
  const stepDegrees = Math.min(SEAL_LETTER_DEGREES, SEAL_MAX_ARC_DEGREES / characters.length);
  const size = (SEAL_LETTER_SIZE * stepDegrees) / SEAL_LETTER_DEGREES;
  const style: TextStyle = { font: "sans", size, color: INKS.cinnabar };
  characters.forEach((character, index) => {
    document.save().rotate((index - (characters.length - 1) / 2) * stepDegrees);
    drawText(document, character, style, { centerX: 0, baselineY: -SEAL_TEXT_RADIUS });
    document.restore();
  });
}

/** A round seal with the school's name around 学, "to learn". */
export function drawSeal(document: PDFKit.PDFDocument, schoolName: string, centerY: number): void {
  document.save().translate(PAGE.centerX, centerY).rotate(-6);
  document.circle(0, 0, SEAL_RADIUS).lineWidth(2.2).stroke(INKS.cinnabar);
  document
    .circle(0, 0, SEAL_RADIUS - 3.2)
    .lineWidth(0.5)
    .stroke(INKS.cinnabar);
  document.circle(0, 0, SEAL_TEXT_RADIUS - 5).fill(INKS.cinnabar);
  drawSealLegend(document, schoolName);
  const style: TextStyle = { font: "simplified", size: 32, color: INKS.paper };
  drawText(document, "学", style, { centerX: 0, baselineY: 12 });
  document.translate(0, SEAL_TEXT_RADIUS + 2).scale(0.42);
  document.path(TONE_MARKS_PATH).lineWidth(3).lineCap("round").stroke(INKS.cinnabar);
  document.restore();
}
