import { SECTION_TITLES } from "@tonada/core/exams/sectionTitles";
import { buffer } from "node:stream/consumers";
import PdfDocument from "pdfkit";
import { toBuffer as renderQrCode } from "qrcode";
import type { Settings } from "../../settings";
import { DISCLAIMER, formatIssueDate, type DiplomaFacts } from "../diplomaFacts";
import { drawText, type TextStyle } from "./drawText";
import { drawFrame, drawRule, drawSeal, drawToneMarks } from "./ornaments";
import { INKS, PAGE } from "./page";

export type SchoolSettings = Pick<
  Settings,
  "SCHOOL_NAME" | "DIPLOMA_SIGNER_NAME" | "DIPLOMA_SIGNER_TITLE" | "DIPLOMA_SIGNATURE_FILE"
>;

const STYLES = {
  school: { font: "sans", size: 11, tracking: 0.36 },
  title: { font: "serif", size: 50, tracking: 0.2 },
  chineseTitle: { font: "simplified", size: 14, tracking: 0.9, color: INKS.cinnabar },
  sentence: { font: "italic", size: 16, color: INKS.slate },
  name: { font: "serif", size: 40 },
  level: { font: "serif", size: 24 },
  score: { font: "serif", size: 20 },
  signature: { font: "script", size: 28 },
  value: { font: "serif", size: 13 },
  serial: { font: "sans", size: 9, tracking: 0.04 },
  label: { font: "sans", size: 6.5, tracking: 0.14, color: INKS.slate },
  note: { font: "italic", size: 10.5, color: INKS.slate },
} satisfies Record<string, TextStyle>;

const SCORE_COLUMN_WIDTH = 120;
const FOOTER = { ruleY: 493, ruleWidth: 190, leftX: 205, rightX: 637 };
const SIGNATURE_HEIGHT = 54;
const QR_CODE_SIZE = 66;

function drawStatement(
  document: PDFKit.PDFDocument,
  facts: DiplomaFacts,
  schoolName: string,
): void {
  const achievement = "por completar todas las lecciones y aprobar el examen final del curso";
  drawToneMarks(document, 64);
  drawText(document, schoolName.toUpperCase(), STYLES.school, { baselineY: 91 });
  drawText(document, "DIPLOMA", STYLES.title, { baselineY: 143 });
  drawText(document, "结业证书", STYLES.chineseTitle, { baselineY: 169 });
  drawText(document, "que se otorga a", STYLES.sentence, { baselineY: 202 });
  drawText(document, facts.fullName, STYLES.name, { baselineY: 248 });
  drawRule(document, PAGE.centerX, 264, 460);
  drawText(document, achievement, STYLES.sentence, { baselineY: 288 });
  drawText(document, `Chino mandarín, nivel HSK ${facts.levelId}`, STYLES.level, {
    baselineY: 318,
  });
  drawText(document, formatIssueDate(facts), STYLES.value, { baselineY: 339 });
}

function drawScores(document: PDFKit.PDFDocument, facts: DiplomaFacts): void {
  const columns = [
    { label: "Nota del examen", score: facts.examScore },
    ...facts.sectionScores.map(({ section, score }) => ({ label: SECTION_TITLES[section], score })),
    { label: "Promedio del nivel", score: facts.average },
  ];
  columns.forEach(({ label, score }, index) => {
    const centerX = PAGE.centerX + (index - (columns.length - 1) / 2) * SCORE_COLUMN_WIDTH;
    drawText(document, `${score}/100`, STYLES.score, { centerX, baselineY: 380 });
    drawText(document, label.toUpperCase(), STYLES.label, { centerX, baselineY: 395 });
  });
}

/** Without a signature image, the signer's name is set in a script face. */
function drawSignature(document: PDFKit.PDFDocument, settings: SchoolSettings): void {
  const { ruleY, ruleWidth, leftX } = FOOTER;
  const signerName = settings.DIPLOMA_SIGNER_NAME ?? settings.SCHOOL_NAME;
  const column = { centerX: leftX, maxWidth: ruleWidth };
  if (settings.DIPLOMA_SIGNATURE_FILE) {
    document.image(
      settings.DIPLOMA_SIGNATURE_FILE,
      leftX - ruleWidth / 2,
      ruleY - SIGNATURE_HEIGHT,
      {
        fit: [ruleWidth, SIGNATURE_HEIGHT],
        align: "center",
        valign: "bottom",
      },
    );
  } else {
    drawText(document, signerName, STYLES.signature, { ...column, baselineY: ruleY - 10 });
  }
  drawRule(document, leftX, ruleY, ruleWidth);
  drawText(document, signerName, STYLES.value, { ...column, baselineY: ruleY + 15 });
  const signerTitle = settings.DIPLOMA_SIGNER_TITLE.toUpperCase();
  drawText(document, signerTitle, STYLES.label, { ...column, baselineY: ruleY + 27 });
}

async function drawVerification(
  document: PDFKit.PDFDocument,
  serial: string,
  verificationUrl: string,
): Promise<void> {
  const { ruleY, ruleWidth, rightX: centerX } = FOOTER;
  const color = { dark: INKS.navy, light: INKS.paper };
  const qrCode = await renderQrCode(verificationUrl, { margin: 0, scale: 12, color });
  const [x, y] = [centerX - QR_CODE_SIZE / 2, ruleY - QR_CODE_SIZE - 8];
  document.image(qrCode, x, y, { width: QR_CODE_SIZE });
  document.link(x, y, QR_CODE_SIZE, QR_CODE_SIZE, verificationUrl);
  drawRule(document, centerX, ruleY, ruleWidth);
  drawText(document, `N.º ${serial}`, STYLES.serial, { centerX, baselineY: ruleY + 15 });
  drawText(document, "ESCANEA EL CÓDIGO PARA VERIFICARLO", STYLES.label, {
    centerX,
    baselineY: ruleY + 27,
  });
}

export async function renderDiploma(
  facts: DiplomaFacts,
  verificationUrl: string,
  settings: SchoolSettings,
): Promise<Buffer> {
  const document = new PdfDocument({
    size: [PAGE.width, PAGE.height],
    margin: 0,
    lang: "es",
    info: {
      Title: `Diploma HSK ${facts.levelId}: ${facts.fullName}`,
      Subject: facts.serial,
      Author: settings.SCHOOL_NAME,
      CreationDate: facts.issuedAt,
    },
  });
  drawFrame(document);
  drawStatement(document, facts, settings.SCHOOL_NAME);
  drawScores(document, facts);
  drawSignature(document, settings);
  drawSeal(document, settings.SCHOOL_NAME, 472);
  await drawVerification(document, facts.serial, verificationUrl);
  drawText(document, DISCLAIMER, STYLES.note, { baselineY: 548 });
  document.end();
  return buffer(document);
}
