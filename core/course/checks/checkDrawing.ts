import { listSourceLines, type ReportProblem, type SourceFile } from "../parsing/sourceLines";

const VIEW_BOX = 'viewBox="0 0 320 180"';

/** The light theme's colours. The app has a dark counterpart for these only. */
// prettier-ignore
export const DRAWING_COLORS = [
  "#FAFAFA", "#FFFFFF", "#F5F5F5", "#E5E7EB", "#102A43", "#486581", "#616E7C", "#17324D",
  "#4B7040", "#F3F7F1", "#A2433F", "#FCF3F2", "#C62828", "#B85300", "#2A7A30", "#1565C0", "#666D75",
];
const ALLOWED_PAINTS = new Set(["NONE", ...DRAWING_COLORS]);

const PAINT_PATTERN = /\b(?:fill|stroke|color)\s*(?:=\s*["']|:)\s*([^"';}]+)/g;

export function checkDrawing(file: SourceFile, report: ReportProblem): void {
  if (!file.text.includes(VIEW_BOX)) {
    report({ filePath: file.filePath, lineNumber: 1 }, `El dibujo necesita ${VIEW_BOX}.`);
  }
  for (const { location, text } of listSourceLines(file)) {
    for (const [, paint = ""] of text.matchAll(PAINT_PATTERN)) {
      if (ALLOWED_PAINTS.has(paint.trim().toUpperCase())) continue;
      report(location, `«${paint}» no es un color del tema claro, escrito como #RRGGBB.`);
    }
    if (/\p{Script=Han}/u.test(text.replace(/<[^<>]*>/g, ""))) {
      report(location, "Un dibujo no lleva hanzi como texto: dibújalos con trazados.");
    }
  }
}
