import { create as parseFont, type Font } from "fontkit";
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

const FONT_MODULES = {
  serif: "@expo-google-fonts/eb-garamond/500Medium/EBGaramond_500Medium.ttf",
  italic: "@expo-google-fonts/eb-garamond/400Regular_Italic/EBGaramond_400Regular_Italic.ttf",
  script: "@expo-google-fonts/great-vibes/400Regular/GreatVibes_400Regular.ttf",
  sans: "@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf",
  simplified: "@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf",
  traditional: "@expo-google-fonts/noto-sans-tc/400Regular/NotoSansTC_400Regular.ttf",
};
export type FontName = keyof typeof FONT_MODULES;

const FALLBACK_ORDER: readonly FontName[] = ["serif", "sans", "simplified", "traditional"];

interface LoadedFont {
  content: Buffer;
  font: Font;
}

export interface TextRun {
  text: string;
  fontName: FontName;
}

const loadedFonts = new Map<FontName, LoadedFont>();

/** Reads the file on first use. */
export function loadFont(fontName: FontName): LoadedFont {
  const cached = loadedFonts.get(fontName);
  if (cached) return cached;
  const content = readFileSync(createRequire(import.meta.url).resolve(FONT_MODULES[fontName]));
  const loaded = { content, font: parseFont(content) as Font };
  loadedFonts.set(fontName, loaded);
  return loaded;
}

function findFont(character: string, fontNames: readonly FontName[]): FontName | undefined {
  const codePoint = character.codePointAt(0) ?? 0;
  return fontNames.find((fontName) => loadFont(fontName).font.hasGlyphForCodePoint(codePoint));
}

/** The first character of `text` that no font can draw. */
export function findMissingGlyph(text: string): string | undefined {
  return [...text].find((character) => !findFont(character, FALLBACK_ORDER));
}

/** PDFKit has no font fallback, so text is split wherever `preferredFont` lacks a glyph. */
export function splitIntoRuns(text: string, preferredFont: FontName): TextRun[] {
  const runs: TextRun[] = [];
  for (const character of text) {
    const fontName = findFont(character, [preferredFont, ...FALLBACK_ORDER]) ?? preferredFont;
    const lastRun = runs.at(-1);
    if (lastRun?.fontName === fontName) lastRun.text += character;
    else runs.push({ text: character, fontName });
  }
  return runs;
}
