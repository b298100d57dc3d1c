import type { ExamSection } from "../contract/exam";

/** Shared by the app's screens and the diploma that the server draws. */
export const SECTION_TITLES = {
  listening: "Comprensión auditiva",
  reading: "Lectura",
  writing: "Escritura",
  tones: "Tonos",
  pinyin: "Pinyin",
  strokes: "Trazos",
} as const satisfies Record<ExamSection, string>;
