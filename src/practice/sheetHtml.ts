import { formatWordPinyin } from "@tonada/core/chinese/pinyin";
import { formatWordZhuyin } from "@tonada/core/chinese/zhuyin";
import type { Stroke } from "@tonada/core/contract/character";
import type { LessonSummary } from "@tonada/core/contract/lesson";
import type { Preferences } from "@tonada/core/contract/user";
import type { WordCharacter } from "@tonada/core/practice/writingPractice";
import { LIGHT_COLORS } from "@/constants/colors";
import { GRID_VIEW_BOX, GUIDE_LINES_PATH } from "@/src/components/handwriting/CharacterGrid";
import { i18n } from "@/src/i18n/i18n";

export type SheetCharacter = WordCharacter & { strokes: Stroke[] };
type Notation = Pick<Preferences, "script" | "phonetic">;

const CELLS_PER_ROW = 10;
const TRACING_CELL_COUNT = 4;
/** With the model and the tracing cells, they fill two rows. */
const EMPTY_CELL_COUNT = 2 * CELLS_PER_ROW - TRACING_CELL_COUNT - 1;
const HTML_ESCAPING = { interpolation: { escapeValue: true } };

// Paper is white in either theme.
const STYLE_SHEET = `
  @page { margin: 14mm; }
  body { margin: 0; font: 11pt sans-serif; color: ${LIGHT_COLORS.heading}; }
  h1 { margin: 0; font-size: 18pt; }
  p { margin: 0 0 1.5mm; }
  section { padding-top: 5mm; break-inside: avoid; }
  div { display: flex; flex-wrap: wrap; margin-bottom: 1.5mm; }
  svg { box-sizing: border-box; border: 0.5pt solid ${LIGHT_COLORS.label}; fill: currentColor; }
  .order svg { width: ${50 / CELLS_PER_ROW}%; }
  .cells svg { width: ${100 / CELLS_PER_ROW}%; }
  .guides { fill: none; stroke: currentColor; stroke-width: 6; stroke-dasharray: 30; opacity: 0.3; }
  .faint { opacity: 0.25; }`;

function renderCell(faintStrokes: Stroke[], solidStrokes: Stroke[]): string {
  const renderPaths = (strokes: Stroke[]): string =>
    strokes.map(({ path }) => `<path d="${path}"/>`).join("");
  return `<svg viewBox="${GRID_VIEW_BOX}">
    <path class="guides" d="${GUIDE_LINES_PATH}"/>
    <g class="faint">${renderPaths(faintStrokes)}</g>${renderPaths(solidStrokes)}
  </svg>`;
}

function renderCharacter({ word, spanish, strokes }: SheetCharacter, notation: Notation): string {
  const reading =
    notation.phonetic === "pinyin"
      ? formatWordPinyin(word.pinyinNumbered, word.simplified)
      : formatWordZhuyin(word.pinyinNumbered);
  const caption = { word: word[notation.script], reading, spanish, ...HTML_ESCAPING };
  const orderCells = strokes.map((stroke, index) => renderCell(strokes.slice(0, index), [stroke]));
  return `<section>
    <p>${i18n.t("writing.sheets.caption", caption)}</p>
    <div class="order">${orderCells.join("")}</div>
    <div class="cells">
      ${renderCell([], strokes)}
      ${renderCell(strokes, []).repeat(TRACING_CELL_COUNT)}
      ${renderCell([], []).repeat(EMPTY_CELL_COUNT)}
    </div>
  </section>`;
}

/** A printable page with each character's stroke order, cells to trace and empty cells. */
export function renderSheetHtml(
  lesson: Pick<LessonSummary, "levelId" | "order" | "title" | "traditionalTitle">,
  characters: readonly SheetCharacter[],
  notation: Notation,
): string {
  const { levelId, order } = lesson;
  const title = notation.script === "simplified" ? lesson.title : lesson.traditionalTitle;
  const subtitle = i18n.t("writing.sheets.subtitle", { levelId, order });
  return `<!doctype html>
    <html lang="es">
      <head><meta charset="utf-8"><title>${subtitle}</title><style>${STYLE_SHEET}</style></head>
      <body>
        <p>${subtitle}</p>
        <h1>${i18n.t("writing.sheets.heading", { title, ...HTML_ESCAPING })}</h1>
        ${characters.map((character) => renderCharacter(character, notation)).join("")}
      </body>
    </html>`;
}
